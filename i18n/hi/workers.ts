import type { workers as english } from '@/i18n/en/workers'

export const workers: typeof english = {
  add: 'मज़दूर जोड़ें',
  emptyTitle: 'अभी कोई मज़दूर नहीं',
  emptyMessage: 'हाज़िरी और हिसाब रखने के लिए मज़दूर जोड़ें।',
  whoToPay: 'भुगतान किसे करना है?',
  left: 'काम छोड़ा',
  since: '{{date}} से',
  number: 'नं. {{number}}',
  rateOf: {
    daily: '{{amount}} रोज़',
    annual: '{{amount}} सालाना',
    contract: '{{amount}} का ठेका',
  },
}
