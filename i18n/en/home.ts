export const home = {
  firstFarm: 'Create your first farm',
  wagesInExpense: 'Wages paid, in the expense',
  dues: 'Due to workers',
  advances: 'Advances: {{amount}}',
  livestockNet: 'Livestock net',
  recent: 'Recent entries',
  noEntriesHint: 'Tap Expense or Income above to write the first one.',
  continue: 'Continue',
  discard: 'Discard',
  discardTitle: 'Discard what was entered?',
  discardMessage: 'It was never saved, and cannot be brought back.',
  editDraftTitle: 'This entry is saved, but your change to it is not',
  discardEditMessage: 'Only the change is discarded. The saved entry stays as it is.',
  discarded: 'Discarded',
  wrongDateTitle: 'The phone’s date looks wrong',
  wrongDateMessage:
    'Your records go up to {{latest}}, but the phone says {{today}}. Balances count only up to the phone’s date, so check it in the phone’s settings.',
}
