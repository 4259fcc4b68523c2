import type { workers as english } from '@/i18n/en/workers'

export const workers: typeof english = {
  "add": "मज़दूर जोड़ें",
  "emptyTitle": "अभी कोई मज़दूर नहीं",
  "emptyMessage": "हाज़िरी और हिसाब रखने के लिए मज़दूर जोड़ें।",
  "whoToPay": "भुगतान किसे करना है?",
  "left": "काम छोड़ा",
  "since": "{{date}} से",
  "number": "नं. {{number}}",
  "rateOf": {
    "daily": "{{amount}} रोज़",
    "annual": "{{amount}} सालाना",
    "contract": "{{amount}} का ठेका"
  },
  "until": "{{date}} तक",
  "totalDue": "कुल देना बाकी",
  "advancesOut": "एडवांस बाकी",
  "monthSheet": "महीने की हाज़िरी",
  "workCategories": "काम के प्रकार",
  "show": "कौन से मज़दूर दिखें",
  "filters": {
    "all": "सब",
    "daily": "दिहाड़ी",
    "fixedPay": "सालाना, ठेका",
    "left": "छोड़ चुके"
  },
  "noMatchHint": "नाम के शुरू के कुछ अक्षर लिखकर देखें।",
  "noneHere": "इस सूची में कोई नहीं",
  "noneHereHint": "ऊपर से दूसरी सूची चुनें।",
  "edit": "मज़दूर की जानकारी",
  "kind": "मज़दूर का प्रकार",
  "pay": {
    "daily": "रोज़ की मज़दूरी",
    "annual": "सालाना तनख़्वाह",
    "contract": "ठेके की रकम"
  },
  "startDate": "काम का पहला दिन",
  "lastDay": "काम का आखिरी दिन",
  "salaryStarts": "तनख़्वाह इसी दिन से गिनी जाती है।",
  "phone": "फ़ोन नंबर",
  "noteHint": "जैसे गाँव या घर का नाम",
  "contractNoteHint": "ठेका किस काम का है",
  "namesake": "यह नाम सूची में पहले से है। पहचान के लिए नोट लिखें।",
  "afterThis": "इसके बाद",
  "opening": {
    "balance": "पुरानी बही का हिसाब",
    "alreadyPaid": "पहले दिन से अब तक दिए",
    "which": "देना बाकी या एडवांस"
  },
  "rate": {
    "question": "{{old}} से {{new}}: क्या करना है?",
    "correct": "दर की गलती सुधारें",
    "correctHint": "{{old}} वाले पिछले दिन भी {{new}} के हो जाएँगे।",
    "newFrom": "किसी तारीख से नई दर",
    "newFromHint": "उससे पहले के दिन वैसे ही रहेंगे।",
    "firstDay": "नई दर का पहला दिन",
    "reachesEarlier": "इस तारीख से आगे की पुरानी दरें भी {{new}} हो जाएँगी।"
  },
  "earlier": {
    "heading": "पुरानी दरें",
    "title": "पुरानी दर",
    "away": "काम पर नहीं",
    "removeRate": "यह दर हटाएँ?",
    "removeAway": "काम पर न होने की यह एंट्री हटाएँ?",
    "takesOver": "इन दिनों की दर {{rate}} हो जाएगी।",
    "removed": "हटा दिया"
  },
  "leftOn": "काम छोड़ा। आखिरी दिन {{date}} था।",
  "leaving": {
    "mark": "काम छोड़ दिया",
    "question": "{{name}} ने काम कब छोड़ा?",
    "message": "हिसाब बना रहेगा। हिसाब बराबर होने तक नाम सूची में दिखेगा।",
    "done": "{{name}} ने काम छोड़ा"
  },
  "back": {
    "mark": "फिर से काम पर",
    "question": "{{name}} फिर से काम पर कब से?",
    "firstDay": "वापसी का पहला दिन",
    "unpaid": "{{dates}} की तनख़्वाह नहीं बनेगी।",
    "noGap": "तनख़्वाह बिना रुके चलती रहेगी।",
    "done": "{{name}} फिर से काम पर"
  },
  "deleting": {
    "label": "मज़दूर हटाएँ",
    "question": "{{name}} को हटाएँ?",
    "daysToo_one": "{{count}} दिन की हाज़िरी और उसकी मज़दूरी भी हट जाएगी।",
    "daysToo_other": "{{count}} दिन की हाज़िरी और उसकी मज़दूरी भी हट जाएगी।",
    "done": "{{name}} को हटा दिया",
    "blocked": "{{name}} को हटाया नहीं जा सकता",
    "blockedWhy": "हिसाब में भुगतान या दूसरी रकम लिखी है। काम छोड़ने के बाद, हिसाब बराबर होते ही नाम सूची से हट जाता है।"
  },
  "payDay": {
    "title": "मज़दूरी बाँटें"
  }
}
