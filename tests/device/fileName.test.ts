import fc from 'fast-check'

import { safeFileName } from '@/device/files/fileName'

test.each([
  ['सीता पाटील 2025-07.pdf', 'सीता पाटील 2025-07.pdf'],
  ['R. K. Yadav.pdf', 'R. K. Yadav.pdf'],
  ['../../farm.db', '-..-farm.db'],
  ['<b>&".pdf', '-b-&-.pdf'],
  ['.pdf', '-.pdf'],
])('%s is stored as %s', (typed, stored) => {
  expect(safeFileName(typed)).toBe(stored)
})

test('any text makes one visible file name that fits, and keeps its extension', () => {
  const texts = fc.oneof(fc.string(), fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' }))
  fc.assert(
    fc.property(texts, (text) => {
      const name = safeFileName(`${text}.pdf`)
      expect(name).toMatch(/^[^./\\][^/\\]*\.pdf$/)
      expect(Buffer.byteLength(`${name} (99)`)).toBeLessThanOrEqual(255)
      expect(() => encodeURI(name)).not.toThrow()
    }),
  )
})
