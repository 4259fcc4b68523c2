import type { ledger as english } from '@/i18n/en/ledger'

export const ledger: typeof english = {
  balances: {
    due: '{{amount}} बाकी',
    advance: '{{amount}} एडवांस',
  },
  lines: {
    salary: 'तनख़्वाह',
    away: 'काम पर नहीं',
    perDay: 'रोज़ के {{rate}}',
    perYear: 'साल के {{rate}}',
    ownWage: 'इस दिन की मज़दूरी {{rate}}',
  },
}
