import type { settings as english } from '@/i18n/en/settings'

export const settings: typeof english = {
  chooseLanguage: 'अपनी भाषा चुनें',
  general: 'सामान्य',
  onThisPhone: 'आपका हिसाब इसी फ़ोन में रहता है। ऐप अपने आप कुछ नहीं भेजता।',
  privacy: 'सुरक्षा',
  erase: {
    title: 'सारा डेटा हटाएँ',
    warning: 'हटाया हुआ वापस नहीं आएगा',
    what: 'इस फ़ोन से सारे खेत, पशु, एंट्री, मज़दूर, हाज़िरी और भुगतान हट जाएँगे। बचाई हुई कॉपी और पिन भी। भेजे या सेव किए हुए बैकअप बने रहेंगे।',
    word: 'हटाओ',
    typeWord: 'पक्का करने के लिए “हटाओ” या DELETE लिखें',
    confirm: 'सब कुछ हटाएँ',
    working: 'हट रहा है',
    failed: 'कुछ नहीं हटा। देखें कि फ़ोन में जगह है, और फिर कोशिश करें।',
  },
}
