export const workers = {
  "add": "Add worker",
  "emptyTitle": "No workers yet",
  "emptyMessage": "Add a worker to mark attendance and keep the ledger.",
  "whoToPay": "Who is being paid?",
  "left": "Left",
  "since": "Since {{date}}",
  "number": "No. {{number}}",
  "rateOf": {
    "daily": "{{amount}} a day",
    "annual": "{{amount}} a year",
    "contract": "{{amount}} contract"
  },
  "until": "Until {{date}}",
  "totalDue": "Total due",
  "advancesOut": "Advances out",
  "monthSheet": "Month sheet",
  "workCategories": "Work categories",
  "show": "Workers to show",
  "filters": {
    "all": "All",
    "daily": "Daily wage",
    "fixedPay": "Annual, contract",
    "left": "Left"
  },
  "noMatchHint": "Try the first few letters of the name.",
  "noneHere": "Nobody in this list",
  "noneHereHint": "Choose another list above.",
  "edit": "Edit worker",
  "kind": "Kind of worker",
  "pay": {
    "daily": "Daily rate",
    "annual": "Yearly salary",
    "contract": "Contract amount"
  },
  "startDate": "Start date",
  "lastDay": "Last day",
  "salaryStarts": "The salary counts from this day.",
  "phone": "Phone",
  "noteHint": "Such as the village or the family name",
  "contractNoteHint": "What the contract is for",
  "namesake": "This name is already in the list. Add a note to tell them apart.",
  "afterThis": "After this",
  "opening": {
    "balance": "Balance in the old notebook",
    "alreadyPaid": "Already paid since the start date",
    "which": "Due or advance"
  },
  "rate": {
    "question": "{{old}} to {{new}}: which do you mean?",
    "correct": "Correct the rate",
    "correctHint": "Past days at {{old}} become {{new}} too.",
    "newFrom": "New rate from a date",
    "newFromHint": "Days before it stay as they are.",
    "firstDay": "First day of the new rate",
    "reachesEarlier": "From this date on, earlier rates become {{new}} too."
  },
  "earlier": {
    "heading": "Earlier rates",
    "title": "Earlier rate",
    "away": "Away",
    "removeRate": "Delete this rate?",
    "removeAway": "Delete this time away?",
    "takesOver": "These days will count at {{rate}}.",
    "removed": "Deleted"
  },
  "leftOn": "Left. The last day was {{date}}.",
  "leaving": {
    "mark": "Mark as left",
    "question": "When did {{name}} leave?",
    "message": "The ledger is kept. The name stays in the list until it is settled.",
    "done": "{{name}} has left"
  },
  "back": {
    "mark": "Back at work",
    "question": "When did {{name}} come back?",
    "firstDay": "First day back",
    "unpaid": "No salary for {{dates}}.",
    "noGap": "The salary goes on without a break.",
    "done": "{{name}} is back at work"
  },
  "deleting": {
    "label": "Delete worker",
    "question": "Delete {{name}}?",
    "daysToo_one": "{{count}} day of attendance goes too, with its wages.",
    "daysToo_other": "{{count}} days of attendance go too, with their wages.",
    "done": "{{name}} deleted",
    "blocked": "{{name}} cannot be deleted",
    "blockedWhy": "The ledger has payments or other amounts. A worker marked as left goes from the list once it is settled."
  },
  "payDay": {
    "title": "Pay day"
  }
}
