import type { backup as english } from '@/i18n/en/backup'

export const backup: typeof english = {
  restore: 'बैकअप वापस लाएँ',
  restored: 'बैकअप वापस आ गया',
  tables: {
    farms: 'खेत',
    cropCycles: 'फसलें',
    animals: 'पशु',
    transactions: 'आमदनी और खर्च की एंट्री',
    workers: 'मज़दूर',
    workCategories: 'काम के प्रकार',
    attendance: 'हाज़िरी',
    workerPayments: 'भुगतान',
    workerAdjustments: 'अलग काम और कटौती',
  },
  faults: {
    tooLarge: 'फ़ाइल 100 MB से बड़ी है।',
    unreadable: 'फ़ाइल पढ़ी नहीं जा सकी।',
    cutShort: 'फ़ाइल अधूरी या खराब है।',
    notOurs: 'यह फ़ाइल खेत बही का बैकअप नहीं है।',
    newer: 'यह बैकअप ऐप के नए वर्ज़न का है। पहले ऐप अपडेट करें।',
    badSettings: 'इस बैकअप की सेटिंग गायब या खराब है।',
    missingTable: 'बैकअप का एक हिस्सा गायब है: {{table}}।',
    badValue: '{{table}}, लाइन {{row}}: “{{field}}” में गलत जानकारी है।',
    danglingReference: '{{table}}, लाइन {{row}}: “{{field}}” में लिखी एंट्री बैकअप में नहीं है।',
    repeatedId: '{{table}}, लाइन {{row}}: एक ही id दो बार है।',
    repeatedDay: '{{table}}, लाइन {{row}}: एक मज़दूर की एक ही दिन दो हाज़िरी हैं।',
  },
}
