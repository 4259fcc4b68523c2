export const settings = {
  chooseLanguage: 'Choose your language',
  general: 'General',
  onThisPhone: 'Your records stay on this phone. The app sends nothing by itself.',
}
