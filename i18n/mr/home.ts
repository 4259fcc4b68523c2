import type { home as english } from '@/i18n/en/home'

export const home: typeof english = {
  firstFarm: 'तुमचे पहिले शेत जोडा',
  wagesInExpense: 'खर्चापैकी दिलेली मजुरी',
  dues: 'मजुरांचे देणे बाकी',
  advances: 'उचल बाकी: {{amount}}',
  livestockNet: 'जनावरांची शिल्लक',
  recent: 'अलीकडच्या नोंदी',
  noEntriesHint: 'पहिल्या नोंदीसाठी वर खर्च किंवा उत्पन्न दाबा.',
  continue: 'पुढे भरा',
  discard: 'पुसून टाका',
  discardTitle: 'भरलेले पुसून टाकायचे?',
  discardMessage: 'हे सेव्ह झाले नव्हते, आणि परत आणता येणार नाही.',
  discarded: 'पुसून टाकले',
  wrongDateTitle: 'फोनची तारीख चुकीची वाटते',
  wrongDateMessage:
    'तुमच्या हिशोबात {{latest}} पर्यंतच्या नोंदी आहेत, पण फोनमध्ये {{today}} आहे. बाकी फक्त फोनच्या तारखेपर्यंत मोजली जाते, म्हणून फोनच्या सेटिंगमध्ये तारीख तपासा.',
}
