import { spokenUnit } from '@/domain/entries/categories'
import { dayLabel } from '@/i18n/dates'
import { entriesQuantityLabel } from '@/i18n/dayBookLines'
import { en } from '@/i18n/en'
import { netLabel } from '@/i18n/figures'
import { hi } from '@/i18n/hi'
import { unitLabel } from '@/i18n/labels'
import { mr } from '@/i18n/mr'
import { translator } from '@/i18n/translator'
import { anEntry } from '@/tests/support/records'

const flatten = (table, path = '') =>
  Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  )

const blanks = (text) => [...new Set(text.match(/{{\w+}}/g))].sort()
const english = Object.fromEntries(flatten(en))

// Names that stay as they are in every language.
const KEPT_IN_LATIN = /{{\w+}}|GPay|PhonePe|Paytm|WhatsApp|Google|Drive|Documents|PDF|MB|DELETE|khet-bahi-backup|id\b/g

describe.each([
  ['Hindi', hi],
  ['Marathi', mr],
])('%s', (_, table) => {
  const lines = flatten(table)

  test('fills the same blanks as English', () => {
    const differs = ([key, text]) => String(blanks(text)) !== String(blanks(english[key]))
    // A singular may spell out its number in one language and not in another.
    expect(lines.filter(([key]) => !key.endsWith('_one')).filter(differs)).toEqual([])
  })

  test('leaves no word in English, and writes numbers in Latin digits', () => {
    expect(lines.filter(([, text]) => text === '' || /[a-z०-९]/i.test(text.replace(KEPT_IN_LATIN, '')))).toEqual([])
  })
})

test.each([
  ['hi', '5\u00a0जनवरी 2025', 'मुनाफ़ा', 'घाटा'],
  ['mr', '5\u00a0जानेवारी 2025', 'नफा', 'तोटा'],
])(
  '%s spells out a date’s month, and has one word for a profit and another for a loss',
  (language, date, above, below) => {
    const t = translator(language)
    expect([dayLabel(t, '2025-01-05'), netLabel(t, 1), netLabel(t, -1)]).toEqual([date, above, below])
  },
)

test.each([
  ['Hindi', hi, /मुनाफ़|घाट/],
  ['Marathi', mr, /नफ|तोट/],
])('%s says profit or loss wherever English says net, and counts no people as pieces', (_, table, profitOrLoss) => {
  const where = (said) => flatten(table).filter(([key]) => said.test(english[key]))
  const [nets, people] = [where(/\bnet\b/i), where(/\b(people|person|heads?|workers?|women|men|labour)\b/i)]
  expect(Math.min(nets.length, people.length)).toBeGreaterThan(5)
  expect(nets.filter(([, text]) => !profitOrLoss.test(text) || /बचत|शिल्लक/.test(text))).toEqual([])
  expect(people.filter(([, text]) => /(^|\s)नग/.test(text))).toEqual([])
})

test.each([
  ['en', '8 people × ₹300', 'People', '8 count × ₹300'],
  ['hi', '8 मज़दूर × ₹300', 'मज़दूर', '8 नग × ₹300'],
  ['mr', '8 मजूर × ₹300', 'मजूर', '8 नग × ₹300'],
])('in %s, a count of outside labour is people, and a count of eggs is pieces', (language, labour, unit, eggs) => {
  const t = translator(language)
  const eight = (category) =>
    entriesQuantityLabel(t, [anEntry({ category, quantity: 8, unit: 'count', ratePaise: 30000 })])
  expect([eight('labour'), unitLabel(t, spokenUnit('labour', 'count')), eight('eggs')]).toEqual([labour, unit, eggs])
})
