export const ledger = {
  balances: {
    due: '{{amount}} due',
    advance: '{{amount}} advance',
  },
  lines: {
    salary: 'Salary',
    away: 'Away',
    perDay: '{{rate}} a day',
    perYear: '{{rate}} a year',
    ownWage: 'This day’s wage {{rate}}',
  },
}
