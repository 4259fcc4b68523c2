export const settings = {
  chooseLanguage: 'Choose your language',
  general: 'General',
  onThisPhone: 'Your records stay on this phone. The app sends nothing by itself.',
  privacy: 'Privacy',
  erase: {
    title: 'Delete all data',
    warning: 'This cannot be undone',
    what: 'All farms, animals, entries, workers, attendance and payments on this phone will go, with the safety copy and the PIN. Backups that you sent or saved stay.',
    word: 'DELETE',
    typeWord: 'Type DELETE to confirm',
    confirm: 'Delete everything',
    working: 'Deleting',
    failed: 'Nothing was deleted. Check that the phone has free space, then try again.',
  },
}
