import { withSavedPieces } from '@/domain/work/attendanceSheet'
import { ABSENT, markPay } from '@/domain/work/marks'
import { newMeasuredWork, savedPieceWork, withLine } from '@/domain/work/pieceWork'
import { anAdjustment, aWorker, rupees, TODAY } from '@/tests/support/records'

const asha = aWorker({ id: 'asha' })
const PICKING = { categoryId: 'picking', farmId: null, cropCycleId: null }
const kilos = (id, quantity, fields = {}) =>
  anAdjustment({
    id,
    workerId: 'asha',
    ...PICKING,
    quantity,
    unit: 'kg',
    ratePaise: rupees(10),
    amountPaise: rupees(10 * quantity),
    ...fields,
  })
const dayOf = (records) => ({ ...ABSENT, pieces: savedPieceWork(records, asha, TODAY) })
const thirty = kilos('one', 30)

test.each`
  since                                | was         | now                                            | earned
  ${'nothing has changed'}             | ${[thirty]} | ${[thirty]}                                    | ${350}
  ${'other work was saved'}            | ${[]}       | ${[kilos('two', 5, { categoryId: 'sowing' })]} | ${400}
  ${'the same picking was saved'}      | ${[]}       | ${[thirty]}                                    | ${300}
  ${'it was corrected'}                | ${[thirty]} | ${[kilos('one', 32)]}                          | ${320}
  ${'a second weighing was saved'}     | ${[thirty]} | ${[thirty, kilos('two', 8)]}                   | ${380}
  ${'it was deleted, or moved a date'} | ${[thirty]} | ${[]}                                          | ${0}
`('a draft of 35 kg earns ₹$earned when $since', ({ was, now, earned }) => {
  const [opened = newMeasuredWork(PICKING, 'kg', rupees(10), asha)] = dayOf(was).pieces
  const draft = JSON.parse(JSON.stringify({ ...ABSENT, pieces: [withLine(opened, 0, { quantity: '35' })] }))
  expect(markPay(asha, TODAY, withSavedPieces(draft, dayOf(now)))).toBe(rupees(earned))
})
