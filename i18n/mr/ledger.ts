import type { ledger as english } from '@/i18n/en/ledger'

export const ledger: typeof english = {
  balances: {
    due: '{{amount}} बाकी',
    advance: '{{amount}} उचल',
  },
  lines: {
    salary: 'पगार',
    away: 'कामावर नाही',
    perDay: 'रोजचे {{rate}}',
    perYear: 'वर्षाचे {{rate}}',
    ownWage: 'या दिवसाची मजुरी {{rate}}',
  },
}
