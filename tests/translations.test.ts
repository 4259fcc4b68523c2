import { en } from '@/i18n/en'
import { hi } from '@/i18n/hi'
import { mr } from '@/i18n/mr'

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
