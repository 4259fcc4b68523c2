export const workers = {
  add: 'Add worker',
  emptyTitle: 'No workers yet',
  emptyMessage: 'Add a worker to mark attendance and keep the ledger.',
  whoToPay: 'Who is being paid?',
  left: 'Left',
  since: 'Since {{date}}',
  number: 'No. {{number}}',
  rateOf: {
    daily: '{{amount}} a day',
    annual: '{{amount}} a year',
    contract: '{{amount}} contract',
  },
}
