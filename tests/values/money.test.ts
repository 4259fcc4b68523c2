import fc from 'fast-check'

import { MAX_AMOUNT_PAISE } from '@/constants/limits'
import { amountText, formatMoney, formatMoneyShort, paise, parseAmount } from '@/domain/money'
import { formatQuantity, parseCount, parseQuantity } from '@/domain/numbers'

const anAmount = fc.integer({ min: 1, max: MAX_AMOUNT_PAISE }).map(paise)
const inDevanagari = (text) => text.replace(/\d/g, (digit) => '०१२३४५६७८९'[digit])

describe('parseAmount', () => {
  test.each([
    ['750', 750],
    ['2,350', 2350],
    ['4,56,789.10', 456789.1],
    ['456,789', 456789],
    ['\u00a0750\n', 750],
    ['\u200e७५०\u200d', 750],
    ['７５０', 750],
    ['₹750', 750],
    ['₹. 750', 750],
    ['₨ 750', 750],
    ['RS 750', 750],
    ['Rs.75', 75],
    ['Rs: 750/-', 750],
    ['INR 2,350', 2350],
    ['रु.७५०', 750],
    ['रू ७५०', 750],
    ['750 रुपये', 750],
    ['750रुपए', 750],
    ['750 rs.', 750],
    ['750₹', 750],
    ['750 /=', 750],
    ['750/- only', 750],
    ['.75', 0.75],
    ['750.', 750],
    ['0075', 75],
    ['8.2', 8.2],
    ['1.15', 1.15],
    ['3 हज़ार', 3000],
    ['3 ह\u095bार', 3000],
    ['२.५हजार रुपये', 2500],
    ['3k', 3000],
    ['Rs 1.255 Lakhs', 125500],
    ['4 lac', 400000],
    ['1 कोटी', 10000000],
    ['1 करोड़', 10000000],
    ['1 लाख 20 हजार 500', 120500],
    ['5 सौ', 500],
    ['5 सौ 5', 505],
    ['2 lakh 500', 200500],
    ['3 हजार 50', 3050],
    ['750+250', 1000],
    ['750+0', 750],
    ['१२×₹३५०', 4200],
    ['12 X 350/-', 4200],
    ['3*1,250 + Rs 60', 3810],
    ['2×3×1.5k', 9000],
    ['12.125×4600', 55775],
    ['0.5×0.01 + 0.5×0.01', 0.02],
    ['1.005×1', 1.01],
  ])('reads %j as ₹%d', (text, rupees) => {
    expect(parseAmount(text)).toEqual({ ok: true, paise: Math.round(rupees * 100) })
  })

  test.each([
    ['  ', 'required'],
    ['₹', 'required'],
    ['0.00', 'zero'],
    ['-750', 'negative'],
    ['−₹750', 'negative'],
    ['₹-750', 'negative'],
    ['2.350', 'tooManyDecimals'],
    ['1.23456789 lakh', 'tooManyDecimals'],
    ['7,50', 'unclearComma'],
    ['0,750', 'unclearComma'],
    ['1,2345', 'unclearComma'],
    ['2.350,00', 'unclearComma'],
    ['750,', 'unclearComma'],
    ['1.2.3', 'unclearPoint'],
    ['₹.75', 'unclearPoint'],
    ['750 250', 'twoNumbers'],
    ['750, 250', 'twoNumbers'],
    ['2 hazar 5 lakh', 'twoNumbers'],
    ['1.5 lakh 20 thousand', 'twoNumbers'],
    ['2 lakh 40', 'unclearRest'],
    ['3 हजार 5', 'unclearRest'],
    ['750+', 'unfinishedSum'],
    ['×750', 'unfinishedSum'],
    ['750+×2', 'unfinishedSum'],
    ['750+-250', 'negative'],
    ['750-800', 'otherSign'],
    ['1/2', 'otherSign'],
    ['0x1f', 'notANumber'],
    ['3×1.250', 'tooManyDecimals'],
    ['750+1.125', 'tooManyDecimals'],
    ['0.01×0.01', 'zero'],
    ['5000×5000', 'tooLarge'],
    ['9999999999×'.repeat(20) + '9', 'tooLarge'],
    ['2e4', 'notANumber'],
    ['7S0', 'notANumber'],
    ['$750', 'notANumber'],
    ['साडे 3 हजार', 'notANumber'],
    ['75 paise', 'notANumber'],
    ['अडीच हजार', 'noDigits'],
    ['Infinity', 'noDigits'],
    ['10000000.01', 'tooLarge'],
    ['101 lakh', 'tooLarge'],
    ['9'.repeat(100_000), 'tooLarge'],
    [`5${' '.repeat(300)}00`, 'tooLarge'],
  ])('refuses %#: %s', (text, problem) => {
    expect(parseAmount(text)).toEqual({ ok: false, problem })
  })

  test('reads back whatever the app writes, in either script and with any currency mark', () => {
    const spellings = fc.tuple(
      fc.constantFrom(amountText, (amount) => formatMoney(amount).slice(1)),
      fc.constantFrom('', '₹', '₹ ', 'Rs.', 'rs ', 'रु. ', ' '),
      fc.constantFrom('', '/-', ' ', ' रुपये'),
      fc.constantFrom((text) => text, inDevanagari),
    )
    fc.assert(
      fc.property(anAmount, spellings, (amount, [write, before, after, script]) => {
        expect(parseAmount(before + script(write(amount)) + after)).toEqual({ ok: true, paise: amount })
      }),
      { numRuns: 1000 },
    )
  })

  test('a sum is its products, each rounded half up to the paisa', () => {
    const line = fc.tuple(fc.integer({ min: 10, max: 9999 }), fc.integer({ min: 100, max: 99_999 }))
    fc.assert(
      fc.property(fc.array(line, { minLength: 1, maxLength: 9 }), fc.constantFrom('×', ' x ', '*'), (lines, times) => {
        const text = lines.map(([tenths, rate]) => formatQuantity(tenths / 10) + times + amountText(paise(rate)))
        const total = lines.reduce((sum, [tenths, rate]) => sum + Math.floor((tenths * rate + 5) / 10), 0)
        expect(parseAmount(text.join('+'))).toEqual({ ok: true, paise: total })
      }),
    )
  })

  test('any text gives either a refusal or whole paise within the limit', () => {
    const pieces = fc.constantFrom(...'0159.,-/ ₹e५+×x', 'Rs', 'लाख', 'k')
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: pieces }), fc.string({ unit: 'binary' })), (text) => {
        const read = parseAmount(text)
        return !read.ok || (Number.isInteger(read.paise) && read.paise > 0 && read.paise <= MAX_AMOUNT_PAISE)
      }),
      { numRuns: 3000 },
    )
  })
})

test.each([
  [0, '₹0.00', '₹0'],
  [5, '₹0.05', '₹0.05'],
  [99_950, '₹999.50', '₹999.50'],
  [-450_000, '−₹4,500.00', '−₹4,500'],
  [12_345_600, '₹1,23,456.00', '₹1,23,456'],
  [123_456_789_012, '₹1,23,45,67,890.12', '₹1,23,45,67,890.12'],
])('%d paise shows as %s, and on a tile as %s', (amount, full, short) => {
  expect([formatMoney(paise(amount)), formatMoneyShort(paise(amount))]).toEqual([full, short])
})

test('a fraction of a paisa cannot be made', () => {
  expect(() => paise(0.5)).toThrow(RangeError)
})

test('quantities and counts are read as amounts are', () => {
  expect(parseQuantity(' १,२५०.१२५ ')).toEqual({ ok: true, value: 1250.125 })
  expect(parseQuantity('2,5')).toEqual({ ok: false, problem: 'unclearComma' })
  expect(parseQuantity('0.1+0.2')).toEqual({ ok: true, value: 0.3 })
  expect(parseQuantity('3×12.5+0.125×0.1')).toEqual({ ok: true, value: 37.513 })
  expect(parseCount('2×12+3')).toEqual({ ok: true, value: 27 })
  expect(parseCount('५०')).toEqual({ ok: true, value: 50 })
  expect(parseCount('2.5')).toEqual({ ok: false, problem: 'tooManyDecimals' })
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e10 }), (grams) => {
      expect(parseQuantity(formatQuantity(grams / 1000))).toEqual({ ok: true, value: grams / 1000 })
    }),
  )
})
