import type { home as english } from '@/i18n/en/home'

export const home: typeof english = {
  firstFarm: 'तुमचे पहिले शेत जोडा',
  wagesInExpense: 'त्यात मजुरी',
  savedIn: '{{season}} मध्ये सेव्ह झाले',
  payWorker: 'पैसे द्या',
  dues: 'मजुरांना देणे बाकी',
  advances: 'उचल बाकी: {{amount}}',
  livestockNet: 'जनावरे: नफा',
  livestockLoss: 'जनावरे: तोटा',
  recent: 'अलीकडच्या नोंदी',
  noEntriesHint: 'पहिल्या नोंदीसाठी वर खर्च किंवा उत्पन्न दाबा.',
  continue: 'पुढे भरा',
  discard: 'पुसून टाका',
  discardTitle: 'भरलेले पुसून टाकायचे?',
  discardMessage: 'हे सेव्ह झाले नव्हते, आणि परत आणता येणार नाही.',
  editDraftTitle: 'ही नोंद सेव्ह आहे, पण तिच्यात केलेला बदल सेव्ह झालेला नाही',
  discardEditMessage: 'फक्त बदल पुसला जाईल. सेव्ह केलेली नोंद तशीच राहील.',
  discarded: 'पुसून टाकले',
  wrongDateTitle: 'फोनची तारीख चुकीची वाटते',
  wrongDateMessage:
    'तुमच्या नोंदी {{latest}} पर्यंत आहेत, पण फोनमध्ये तारीख {{today}} आहे. सगळ्या नोंदी मोजल्या जातात, पण पगार फोनच्या तारखेपर्यंतच मोजला जातो. फोनच्या सेटिंगमध्ये तारीख तपासा. ती बरोबर असेल, तर “आजच्या पुढची तारीख” असलेल्या नोंदी दुरुस्त करा.',
}
