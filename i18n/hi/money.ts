import type { money as english } from '@/i18n/en/money'

export const money: typeof english = {
  emptyHint: 'सेव किए हुए खर्च और आमदनी यहाँ दिखेंगे।',
  entry: 'खर्च या आमदनी',
  link: 'खेत या पशु',
  wholeSpecies: 'इस तरह के सभी पशु',
  bareQuantity: 'मात्रा: {{quantity}}',
  oldCrop: 'यह पुरानी फसल है। फसल और तारीख देख लें।',
  listedWorkerHint: 'यह खर्च सिर्फ़ उनके लिए है जो आपकी मज़दूर सूची में नहीं हैं।',
  payListedWorker: 'सूची के मज़दूर को पैसे दें',
  deleted: 'हटाया: {{entry}}',
  allEntries: 'सभी एंट्री',
  entries_one: '{{shown}} एंट्री',
  entries_other: '{{shown}} एंट्री',
  filters: 'छाँटें',
  allCategories: 'सब चीज़ें',
  showAll: 'सभी एंट्री दिखाएँ',
  wagesElsewhere: 'सूची के मज़दूरों को दी गई मज़दूरी यहाँ नहीं, उनके हिसाब में है।',
}
