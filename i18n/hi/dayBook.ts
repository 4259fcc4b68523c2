import type { dayBook as en } from '@/i18n/en/dayBook'

export const dayBook: typeof en = {
  title: 'रोज़नामचा',
  searchHint: 'नाम, नोट, खर्च का प्रकार, फसल, सीज़न, तारीख या रकम से खोजें।',
  searching: 'खोज जारी है',
  payments: 'भुगतान',
  allCrops: 'सभी फसलें',
  moneyIn: 'पैसा आया',
  moneyOut: 'पैसा गया',
  difference: 'अंतर',
  incomeOnCredit: 'उधार पर आमदनी',
  expenseOnCredit: 'उधार पर खर्च',
  wagesPaid: 'दी गई मज़दूरी',
  afterCuts: '{{amount}} की कटौती के बाद',
  partOfBill: '{{amount}} के बिल का हिस्सा',
  onTheSpot: { paid: '{{amount}} उसी समय दिए', received: '{{amount}} उसी समय मिले' },
}
