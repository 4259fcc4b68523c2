import type { workers as english } from '@/i18n/en/workers'

export const workers: typeof english = {
  add: 'मजूर जोडा',
  emptyTitle: 'अजून एकही मजूर नाही',
  emptyMessage: 'हजेरी आणि हिशोब ठेवण्यासाठी मजूर जोडा.',
  whoToPay: 'पैसे कोणाला द्यायचे?',
  left: 'काम सोडले',
  since: '{{date}} पासून',
  number: 'क्र. {{number}}',
  rateOf: {
    daily: '{{amount}} रोज',
    annual: '{{amount}} वार्षिक',
    contract: '{{amount}} उक्ते',
  },
}
