import type { workers as english } from '@/i18n/en/workers'

export const workers: typeof english = {
  "add": "मजूर जोडा",
  "emptyTitle": "अजून एकही मजूर नाही",
  "emptyMessage": "हजेरी आणि हिशोब ठेवण्यासाठी मजूर जोडा.",
  "whoToPay": "पैसे कोणाला द्यायचे?",
  "left": "काम सोडले",
  "since": "{{date}} पासून",
  "number": "क्र. {{number}}",
  "rateOf": {
    "daily": "{{amount}} रोज",
    "annual": "{{amount}} वार्षिक",
    "contract": "{{amount}} उक्ते"
  },
  "until": "{{date}} पर्यंत",
  "totalDue": "एकूण देणे बाकी",
  "advancesOut": "उचल बाकी",
  "monthSheet": "महिन्याची हजेरी",
  "workCategories": "कामाचे प्रकार",
  "show": "कोणते मजूर दाखवायचे",
  "filters": {
    "all": "सर्व",
    "daily": "रोजंदारी",
    "fixedPay": "सालदार, उक्ते",
    "left": "सोडलेले"
  },
  "noMatchHint": "नावाची पहिली काही अक्षरे लिहून पहा.",
  "noneHere": "या यादीत कोणी नाही",
  "noneHereHint": "वरून दुसरी यादी निवडा.",
  "edit": "मजुराची माहिती",
  "kind": "मजुराचा प्रकार",
  "pay": {
    "daily": "रोजची मजुरी",
    "annual": "वार्षिक पगार",
    "contract": "उक्त्या कामाची रक्कम"
  },
  "startDate": "कामाचा पहिला दिवस",
  "lastDay": "कामाचा शेवटचा दिवस",
  "salaryStarts": "पगार या दिवसापासून मोजला जातो.",
  "phone": "फोन नंबर",
  "noteHint": "जसे गाव किंवा आडनाव",
  "contractNoteHint": "उक्ते काम कशाचे आहे",
  "namesake": "हे नाव यादीत आधीच आहे. ओळखण्यासाठी टीप लिहा.",
  "afterThis": "यानंतर",
  "opening": {
    "balance": "जुन्या वहीतील हिशोब",
    "alreadyPaid": "पहिल्या दिवसापासून आतापर्यंत दिले",
    "which": "देणे बाकी की उचल"
  },
  "rate": {
    "question": "{{old}} वरून {{new}}: काय करायचे?",
    "correct": "दराची चूक दुरुस्त करा",
    "correctHint": "{{old}} चे मागील दिवसही {{new}} चे होतील.",
    "newFrom": "एका तारखेपासून नवा दर",
    "newFromHint": "त्याआधीचे दिवस तसेच राहतील.",
    "firstDay": "नव्या दराचा पहिला दिवस",
    "reachesEarlier": "या तारखेपासूनचे जुने दरही {{new}} होतील."
  },
  "earlier": {
    "heading": "जुने दर",
    "title": "जुना दर",
    "away": "कामावर नाही",
    "removeRate": "हा दर काढून टाकायचा?",
    "removeAway": "कामावर नसल्याची ही नोंद काढून टाकायची?",
    "takesOver": "या दिवसांचा दर {{rate}} होईल.",
    "removed": "काढून टाकले"
  },
  "leftOn": "काम सोडले. शेवटचा दिवस {{date}} होता.",
  "leaving": {
    "mark": "काम सोडले",
    "question": "{{name}} यांनी काम कधी सोडले?",
    "message": "हिशोब तसाच राहील. तो पूर्ण होईपर्यंत नाव यादीत दिसेल.",
    "done": "{{name}} यांनी काम सोडले"
  },
  "back": {
    "mark": "पुन्हा कामावर",
    "question": "{{name}} पुन्हा कामावर कधीपासून?",
    "firstDay": "परतल्याचा पहिला दिवस",
    "unpaid": "{{dates}} चा पगार होणार नाही.",
    "noGap": "पगार खंड न पडता चालू राहील.",
    "done": "{{name}} पुन्हा कामावर"
  },
  "deleting": {
    "label": "मजूर काढून टाका",
    "question": "{{name}} यांना काढून टाकायचे?",
    "daysToo_one": "{{count}} दिवसाची हजेरी आणि मजुरीही जाईल.",
    "daysToo_other": "{{count}} दिवसांची हजेरी आणि मजुरीही जाईल.",
    "done": "{{name}} यांना काढून टाकले",
    "blocked": "{{name}} यांना काढून टाकता येत नाही",
    "blockedWhy": "हिशोबात दिलेले पैसे किंवा इतर रकमा आहेत. काम सोडल्यावर, हिशोब पूर्ण होताच नाव यादीतून जाते."
  },
  "payDay": {
    "title": "मजुरी वाटप"
  }
}
