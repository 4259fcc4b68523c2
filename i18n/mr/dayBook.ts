import type { dayBook as en } from '@/i18n/en/dayBook'

export const dayBook: typeof en = {
  title: 'रोजकीर्द',
  searchHint: 'नाव, टीप, खर्चाचा प्रकार, पीक, हंगाम, तारीख किंवा रक्कम लिहून शोधा.',
  searching: 'शोध चालू आहे',
  payments: 'देवाणघेवाण',
  allCrops: 'सर्व पिके',
  moneyIn: 'पैसे आले',
  moneyOut: 'पैसे गेले',
  difference: 'फरक',
  incomeOnCredit: 'उधारीवर उत्पन्न',
  expenseOnCredit: 'उधारीवर खर्च',
  wagesPaid: 'दिलेली मजुरी',
  afterCuts: '{{amount}} कपात वजा जाता',
  partOfBill: '{{amount}} च्या बिलाचा भाग',
  onTheSpot: { paid: '{{amount}} जागेवर दिले', received: '{{amount}} जागेवर मिळाले' },
}
