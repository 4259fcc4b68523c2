import type { backup as english } from '@/i18n/en/backup'

export const backup: typeof english = {
  restore: 'बॅकअप परत आणा',
  restored: 'बॅकअप परत आला',
  tables: {
    farms: 'शेते',
    cropCycles: 'पिके',
    animals: 'जनावरे',
    transactions: 'उत्पन्न आणि खर्चाच्या नोंदी',
    workers: 'मजूर',
    workCategories: 'कामाचे प्रकार',
    attendance: 'हजेरी',
    workerPayments: 'दिलेले पैसे',
    workerAdjustments: 'जादा काम आणि कपात',
  },
  faults: {
    tooLarge: 'फाइल 100 MB पेक्षा मोठी आहे.',
    unreadable: 'फाइल वाचता आली नाही.',
    cutShort: 'फाइल अपूर्ण किंवा खराब आहे.',
    notOurs: 'ही फाइल शेत वहीचा बॅकअप नाही.',
    newer: 'हा बॅकअप ॲपच्या नव्या आवृत्तीचा आहे. आधी ॲप अपडेट करा.',
    badSettings: 'या बॅकअपमधील सेटिंग गहाळ किंवा खराब आहे.',
    missingTable: 'बॅकअपचा एक भाग गहाळ आहे: {{table}}.',
    badValue: '{{table}}, ओळ {{row}}: “{{field}}” मधील माहिती चुकीची आहे.',
    danglingReference: '{{table}}, ओळ {{row}}: “{{field}}” मध्ये सांगितलेली नोंद बॅकअपमध्ये नाही.',
    repeatedId: '{{table}}, ओळ {{row}}: एकच id दोनदा आहे.',
    repeatedDay: '{{table}}, ओळ {{row}}: एका मजुराची एकाच दिवशी दोनदा हजेरी आहे.',
  },
}
