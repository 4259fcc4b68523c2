import keyBy from 'lodash/keyBy'

import { generateBook } from './generateBook'

const today = '2025-03-01'

test('the seed alone decides the book', () => {
  const book = (seed: number) => generateBook({ size: 'small', seed, today })
  expect(book(1)).toEqual(book(1))
  expect(book(1).attendance).not.toEqual(book(2).attendance)
})

describe.each([1, 2, 3])('the usual book from seed %i', (seed) => {
  const book = generateBook({ size: 'usual', seed, today })
  const { workers, attendance, transactions, workerPayments, workerAdjustments } = book

  test('has the stated size', () => {
    const sizes = [workers, attendance, transactions, workerPayments].map((rows) => rows.length)
    expect(sizes).toEqual([40, 15_000, 3_000, 1_500])
  })

  test('marks only daily workers, once a day, while they work here, up to yesterday', () => {
    const workerOf = keyBy(workers, 'id')
    const strays = attendance.filter(({ workerId, date }) => {
      const { kind, startDate, endDate } = workerOf[workerId]
      return kind !== 'daily' || date < startDate || date > (endDate ?? today)
    })
    expect(strays).toEqual([])
    expect(new Set(attendance.map(({ workerId, date }) => workerId + date)).size).toBe(attendance.length)
    expect(attendance.at(-1).date).toBe('2025-02-28')
  })

  test('has a gang, picking and second works', () => {
    const units = new Set(workerAdjustments.map(({ unit }) => unit))
    expect([units.has('person'), units.has('kg'), attendance.some(({ second }) => second)]).toEqual([true, true, true])
  })

  test('links rows to the farm of their crop and the species of their animal', () => {
    const cycleOf = keyBy(book.cropCycles, 'id')
    const animalOf = keyBy(book.animals, 'id')
    const rows = [...transactions, ...attendance, ...workerAdjustments, ...workers]
    expect(rows.filter((row) => row.farmId !== cycleOf[row.cropCycleId]?.farmId)).toEqual([])
    expect(rows.filter((row) => row.animalId && row.species !== animalOf[row.animalId].species)).toEqual([])
  })

  test('has credit, bills, money paid on the spot and loans', () => {
    const counts = [
      transactions.filter((entry) => entry.partyId),
      transactions.filter((entry) => entry.billId),
      book.partyPayments.filter((payment) => payment.billId),
      book.partyPayments.filter((payment) => payment.isLoan),
    ].map((rows) => rows.length)
    expect(Math.min(...counts)).toBeGreaterThanOrEqual(12)
  })

  test('has whole paise above zero, and nothing after today', () => {
    const rows = [...transactions, ...workerPayments, ...workerAdjustments, ...book.partyPayments]
    expect(rows.filter((row) => !Number.isInteger(row.amountPaise) || row.amountPaise <= 0)).toEqual([])
    expect(rows.filter((row) => row.date > today)).toEqual([])
  })
})
