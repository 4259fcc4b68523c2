import fc from 'fast-check'

import { SCHEMA } from '@/domain/schema/tables'
import { quantityLabel } from '@/i18n/labels'
import { i18n } from '@/i18n/translator'
import { anAnimal, aWorker, TODAY } from '@/tests/support/records'

const FORM = { from: 'form', today: TODAY } as const
const typed = (fields) => SCHEMA.workers.parse(aWorker(fields), FORM)

test.each([
  ['\u202eRam\u202c Patil', 'Ram Patil'],
  ['Su\u200bni\u00adta\ufeff', 'Sunita'],
  ['Su\u200dnita', 'Sunita'],
  ['Ram\nPatil', 'Ram Patil'],
  ['गोर्\u200dया', 'गोर्\u200dया'],
  ['लक्\u200c\u200b\u200cष्मी', 'लक्\u200cष्मी'],
  ['\u200dराम\u200d पाटील', 'राम पाटील'],
])('the typed name %j is saved as %j', (name, saved) => {
  expect(typed({ name })).toMatchObject({ record: { name: saved } })
})

test.each(['\u200b', '\u202e \u200d', '\u3164\u2800'])('%j is no name', (name) => {
  expect(typed({ name })).toEqual({ ok: false, problems: { name: 'required' } })
  expect(SCHEMA.animals.parse(anAnimal({ name }), FORM)).toMatchObject({ record: { name: null } })
})

test('a typed note loses direction marks, and keeps its lines and joiners', () => {
  expect(typed({ note: '\u202e500\u2066\n👨\u200d🌾' })).toMatchObject({ record: { note: '500\n👨\u200d🌾' } })
})

test('a form takes any shown name back unchanged', () => {
  const unit = fc.constantFrom('a', ' ', '\n', 'र', '्', '\u200d', '\u200b', '\u202e', '🌾')
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 120, size: 'max' }), (stored) => {
      const name = SCHEMA.workers.rules.name.shown(stored)
      expect(typed({ name })).toMatchObject({ record: { name } })
    }),
    { seed: 9, numRuns: 500 },
  )
})

test('a unit that SQL summed by, and so gave as it is stored, is shown cleaned and shortened', () => {
  expect(quantityLabel(i18n.t, 5, 'bag\u202e')).toBe('5 bag')
  expect(quantityLabel(i18n.t, 5, 'x'.repeat(10_000))).toBe(`5 ${'x'.repeat(39)}…`)
})
