import type { money as english } from '@/i18n/en/money'

export const money: typeof english = {
  emptyHint: 'सेव्ह केलेले खर्च आणि उत्पन्न इथे दिसतील.',
  entry: 'खर्च किंवा उत्पन्न',
  link: 'शेत किंवा जनावर',
  wholeSpecies: 'या प्रकारची सर्व जनावरे',
  bareQuantity: 'प्रमाण: {{quantity}}',
  oldCrop: 'हे जुने पीक आहे. पीक आणि तारीख तपासा.',
  listedWorkerHint: 'हा खर्च फक्त यादीत नसलेल्या मजुरांसाठी.',
  payListedWorker: 'यादीतील मजुराला पैसे द्या',
  deleted: 'काढून टाकले: {{entry}}',
  allEntries: 'सर्व नोंदी',
  entries_one: '{{shown}} नोंद',
  entries_other: '{{shown}} नोंदी',
  filters: 'निवडक पहा',
  allCategories: 'सर्व प्रकार',
  showAll: 'सर्व नोंदी दाखवा',
  wagesElsewhere: 'यादीतील मजुरांना दिलेली मजुरी इथे नाही, त्यांच्या हिशोबात आहे.',
}
