import fc from 'fast-check'
import sumBy from 'lodash/sumBy'

import { MAX_QUANTITY } from '@/constants/limits'
import { replaceAllRecords } from '@/db/backup/replaceAllRecords'
import { inTransaction } from '@/db/engine/driver'
import { plainBill } from '@/domain/entries/bills'
import { animalLink, speciesLink } from '@/domain/entries/links'
import { eventOf, isSale } from '@/domain/livestock/history'
import { profileOf } from '@/domain/livestock/profile'
import { saveAnimal } from '@/services/livestock/animals'
import { saveDeparture, takeBackDeparture } from '@/services/livestock/departures'
import { readHistory } from '@/services/livestock/history'
import { saveTrade, takeBackPurchase } from '@/services/livestock/trades'
import { readPartyAccount } from '@/services/parties/accounts'
import { backUp, checked } from '@/tests/support/backup'
import { committed, openTestBook, refusedFor } from '@/tests/support/book'
import { aDeparture, aPurchase, aSale, asTrade, saving } from '@/tests/support/departure'
import { anAnimal, aParty, rupees, tablesOf, TODAY } from '@/tests/support/records'

const flock = anAnimal({ id: 'flock', species: 'poultry', name: 'Hens', count: 200 })
const cow = anAnimal({ id: 'cow' })
const trader = aParty()
const BOUGHT = { id: 'bought', date: '2025-06-01', createdAt: '2025-06-01T06:00:00.000Z', partyId: null, spot: null }

const historyOf = (book, id = 'flock') => book.read((db) => readHistory(db, id))
const heads = async (disk) => (await disk.rows('animals')).map(({ count, status }) => `${count} ${status}`).sort()
const asks = (about) => refusedFor('unconfirmed', { question: expect.objectContaining({ about }) })
const sell = (book, fields, answers?) => committed(book, saveDeparture(aDeparture(fields), saving(answers)))

async function boughtFlock() {
  const { book, disk } = await openTestBook({ parties: [trader] })
  const animal = { ...flock, acquiredDate: BOUGHT.date, purchasePaise: rupees(8000) }
  await committed(book, saveAnimal(animal, BOUGHT, saving()))
  return { book, disk, animal }
}

test('of 200 birds with 20 dead, correcting 100 sold to 90 leaves 90, and moves the money to its new date', async () => {
  const { book, disk } = await openTestBook({ animals: [flock] })
  const sale = aDeparture({ count: 100, salePaise: rupees(15_000) })
  await sell(book, sale)
  await sell(book, { status: 'dead', count: 20 })

  await committed(book, saveDeparture({ ...sale, count: 90, date: '2025-06-28' }, saving(), true))

  expect(await heads(disk)).toEqual(['20 dead', '90 active', '90 sold'])
  expect(await disk.rows('transactions')).toMatchObject([{ id: sale.saleId, quantity: 90, date: '2025-06-28' }])
})

test('taking back a part sale leaves one flock, as it was', async () => {
  const { book, disk } = await openTestBook({ animals: [flock] })
  const before = await disk.dump()
  await sell(book, { partId: 'part', count: 100, salePaise: rupees(15_000) })

  await committed(book, takeBackDeparture('part', saving()))
  expect(await disk.dump()).toEqual(before)
})

test('a flock that has all gone comes back when an earlier sale is lowered, and its last sale stays whole', async () => {
  const { book, disk } = await openTestBook({ animals: [flock] })
  const first = aDeparture({ count: 120, salePaise: rupees(12_000) })
  await sell(book, first)
  await sell(book, { saleId: 'last', count: 80, salePaise: rupees(9000) })
  expect(await book.commit(saveDeparture({ ...first, count: 121 }, saving(), true))).toEqual(
    refusedFor('badFields', { problems: { count: 'moreThanKept' } }),
  )

  await committed(book, saveDeparture({ ...first, count: 110 }, saving(), true))

  expect(await heads(disk)).toEqual(['10 active', '110 sold', '80 sold'])
  expect(eventOf(await historyOf(book), 'last')).toMatchObject({ count: 80, sale: { amountPaise: rupees(9000) } })
})

test('the animal form moves a sale with its date, and asks before “With us” takes its ₹45,000 away', async () => {
  const { book, disk } = await openTestBook({ animals: [cow] })
  await sell(book, { animalId: cow.id, salePaise: rupees(45_000) })
  const sold = { ...cow, status: 'sold', statusDate: '2025-06-20', species: 'buffalo' }
  await committed(book, saveAnimal(sold, null, saving()))
  expect(await disk.rows('transactions')).toMatchObject([{ date: '2025-06-20', species: 'buffalo' }])

  expect(await book.commit(saveAnimal(cow, null, saving()))).toEqual(asks('dropsSale'))
  await committed(book, saveAnimal(cow, null, saving({ dropsSale: true })))
  expect(await disk.dump()).toMatchObject({ animals: [cow], transactions: [] })
})

test('the profile and the purchase entry follow each other', async () => {
  const { book, disk, animal } = await boughtFlock()
  const corrected = { ...animal, acquiredDate: '2025-05-20', purchasePaise: rupees(8400), count: 210 }
  expect(await book.commit(saveAnimal(corrected, BOUGHT, saving()))).toEqual(asks('recount'))
  await committed(book, saveAnimal(corrected, BOUGHT, saving({ recounts: true })))
  await committed(book, saveAnimal({ ...corrected, count: 215 }, BOUGHT, saving({ recounts: false })))
  const [entry] = await disk.rows('transactions')
  expect(entry).toMatchObject({ date: '2025-05-20', amountPaise: rupees(8400), quantity: 210 })

  await committed(book, saveTrade(asTrade({ ...entry, date: '2025-05-25', amountPaise: rupees(9000) }, 220), saving()))
  expect(await disk.rows('animals')).toMatchObject([
    { acquiredDate: '2025-05-25', purchasePaise: rupees(9000), count: 225 },
  ])
})

test('a purchase cannot be lowered below those that have gone, nor dated after them', async () => {
  const { book, disk } = await boughtFlock()
  const [entry] = await disk.rows('transactions')
  await sell(book, { status: 'dead', count: 150, date: '2025-06-10' })

  expect((await book.commit(saveTrade(asTrade(entry, 149), saving()))).reason.problems).toEqual({
    count: 'fewerThanGone',
  })
  expect((await book.commit(saveTrade(asTrade({ ...entry, date: TODAY }), saving()))).reason.problems).toEqual({
    date: 'afterLeaving',
  })
  expect(await book.commit(takeBackPurchase(entry.id, true, saving()))).toEqual(refusedFor('inUse'))
})

test('more birds join the flock with their expense, and leave with it; the flock goes with its own purchase', async () => {
  const { book, disk } = await boughtFlock()
  const before = await disk.dump()
  const more = aPurchase(flock, { amountPaise: rupees(2000) })
  await committed(book, saveTrade(asTrade(more, 50, true), saving()))
  expect(await disk.rows('animals')).toMatchObject([
    { count: 250, purchasePaise: rupees(8000), acquiredDate: BOUGHT.date },
  ])

  await committed(book, takeBackPurchase(more.id, true, saving()))
  expect(await disk.dump()).toEqual(before)
  await committed(book, takeBackPurchase(BOUGHT.id, true, saving()))
  expect(await disk.dump()).toMatchObject({ animals: [], transactions: [] })
})

test.each([{ category: 'milk' }, speciesLink('cow'), animalLink(flock)])(
  'a sale’s entry cannot be turned into %j',
  async (change) => {
    const { book, disk } = await openTestBook({ animals: [cow, flock] })
    await sell(book, { animalId: cow.id, salePaise: rupees(45_000) })
    const [entry] = await disk.rows('transactions')
    expect(await book.commit(saveTrade(asTrade({ ...entry, ...change }, 1), saving()))).toEqual(
      refusedFor('partOfEvent'),
    )
  },
)

test('a price that is entered later goes to the birds that were marked as sold without one', async () => {
  const { book, disk } = await openTestBook({ animals: [flock] })
  await sell(book, { partId: 'part', count: 30 })
  const trade = asTrade(aSale(flock), 30)

  expect(await book.commit(saveTrade(trade, saving()))).toEqual(asks('twin'))
  await committed(book, saveTrade(trade, saving({ twinId: 'part' })))
  expect(await heads(disk)).toEqual(['170 active', '30 sold'])
  expect(await disk.rows('transactions')).toMatchObject([{ animalId: 'part', quantity: 30 }])
})

describe('a book that says nothing of events', () => {
  test('has each sale belong to the record that it names, and keeps a split flock apart', async () => {
    const part = { ...flock, id: 'part', count: 100, status: 'sold', statusDate: TODAY }
    const records = {
      animals: [{ ...flock, count: 100 }, part],
      transactions: [aSale(part, { quantity: 100, unit: 'count' })],
    }
    const { book, disk } = await openTestBook(records)
    expect((await historyOf(book)).departures).toEqual([])

    await committed(book, takeBackDeparture('part', saving()))
    expect(await heads(disk)).toEqual(['100 active', '100 active'])
    expect(await disk.rows('transactions')).toEqual([])
  })

  test.each([true, false])('asks whether a sale entry on a kept cow is this sale: %s', async (isSame) => {
    const written = aSale(cow, { amountPaise: rupees(45_000), date: '2025-03-01' })
    const { book, disk } = await openTestBook({ animals: [cow], transactions: [written] })
    expect(await book.commit(saveDeparture(aDeparture({ animalId: cow.id }), saving()))).toEqual(asks('twin'))

    await sell(book, { animalId: cow.id }, { twinId: isSame ? written.id : null })
    expect(await disk.dump()).toMatchObject({
      animals: [{ statusDate: isSame ? written.date : TODAY }],
      transactions: [written],
    })
    await committed(book, takeBackDeparture(cow.id, saving()))
    expect(await disk.rows('transactions')).toEqual(isSame ? [] : [written])
  })
})

describe('on credit', () => {
  const balance = async (book) => (await book.read((db) => readPartyAccount(db, trader.id))).balancePaise
  const credit = (amount) => ({ partyId: trader.id, spot: { amountPaise: rupees(amount), mode: 'cash' } })

  test('a sale with money on the spot is corrected, deleted and undone as a whole', async () => {
    const { book, disk } = await openTestBook({ animals: [cow], parties: [trader] })
    await sell(book, { animalId: cow.id, salePaise: rupees(45_000), ...credit(20_000) })
    expect(await balance(book)).toBe(rupees(-25_000))

    await committed(book, saveAnimal({ ...cow, status: 'sold', statusDate: '2025-07-01' }, null, saving()))
    const sold = await disk.dump()
    expect(sold.partyPayments).toMatchObject([
      { date: '2025-07-01', direction: 'received', amountPaise: rupees(20_000) },
    ])

    const receipt = await committed(book, takeBackDeparture(cow.id, saving()))
    expect(await disk.dump()).toMatchObject({ animals: [cow], transactions: [], partyPayments: [] })
    await book.undo(receipt)
    expect(await disk.dump()).toEqual(sold)
  })

  test('a sale by weight keeps its weight and its cut when its heads are corrected', async () => {
    const { book, disk } = await openTestBook({ animals: [flock], parties: [trader] })
    const entry = aSale(flock, {
      quantity: 180,
      unit: 'kg',
      ratePaise: rupees(100),
      amountPaise: rupees(18_000),
      partyId: trader.id,
    })
    const cuts = [{ category: 'transport', amountPaise: rupees(600) }]
    await committed(book, saveTrade({ bill: { ...plainBill(entry), cuts }, count: '100' }, saving()))
    const [{ id: partId }] = (await historyOf(book)).departures
    const corrected = aDeparture({
      partId,
      count: 200,
      salePaise: rupees(18_000),
      date: '2025-07-02',
      partyId: trader.id,
    })
    expect(
      (await book.commit(saveDeparture({ ...corrected, salePaise: rupees(500) }, saving(), true))).reason.problems,
    ).toEqual({ salePaise: 'cutsAboveSale' })

    await committed(book, saveDeparture(corrected, saving(), true))

    expect(await heads(disk)).toEqual(['200 sold'])
    expect(await disk.rows('transactions', 'position')).toMatchObject([
      { animalId: 'flock', date: '2025-07-02', quantity: 180, ratePaise: rupees(100) },
      { animalId: 'flock', date: '2025-07-02', category: 'transport' },
    ])
    expect(await balance(book)).toBe(rupees(-17_400))
  })

  test('a purchase leaves the rest to pay, asks before more is paid than is owed, and takes its payment back', async () => {
    const { book, disk, animal } = await boughtFlock()
    await committed(book, saveAnimal(animal, { ...BOUGHT, ...credit(3000) }, saving()))
    expect(await balance(book)).toBe(rupees(5000))
    expect(
      (await book.commit(saveAnimal(animal, { ...BOUGHT, ...credit(9000) }, saving()))).reason.question.overPaise,
    ).toBe(rupees(1000))

    await committed(book, takeBackPurchase(BOUGHT.id, false, saving()))
    expect(await disk.dump()).toMatchObject({ animals: [animal], transactions: [], partyPayments: [] })
  })
})

test('after any run of purchases, sales, deaths, corrections and takings-back, heads add up and each sale has its money once', async () => {
  const step = fc.record({
    act: fc.constantFrom(
      'sell',
      'sell',
      'die',
      'buy',
      'enter',
      'correct',
      'recount',
      'takeBack',
      'takeBack',
      'rename',
      'undo',
    ),
    which: fc.nat(20),
    count: fc.integer({ min: 1, max: 6 }),
    price: fc.integer({ min: 101, max: 999 }),
    day: fc.integer({ min: 1, max: 9 }),
    onCredit: fc.boolean(),
  })
  const { book, disk } = await openTestBook()
  const first = aPurchase(flock, { quantity: 8, unit: 'count', date: '2025-06-01' })
  const start = tablesOf({ animals: [{ ...flock, count: 8 }], transactions: [first], parties: [trader] })
  const signed = ({ what, count }) => (what === 'bought' ? count : -count)

  const run = async (steps) => {
    await book.rewriteAll((driver) => inTransaction(driver, () => replaceAllRecords(driver, start)))
    // What a notebook would hold: one line an event, known by its entry or, for a death, by its count and date.
    let lines = [{ what: 'bought', id: first.id, count: 8, date: first.date, price: 500, paid: 0 }]
    let undo = null
    for (const { act, which, count, price, day, onCredit } of steps) {
      const date = `2025-07-0${day}`
      const history = await historyOf(book)
      const old = lines[1 + (which % (lines.length - 1))]
      const event =
        old &&
        ((old.id && eventOf(history, old.id)) ??
          history.departures.find((one) => !one.sale && one.count === old.count && one.date === old.date))
      const others = lines.filter((line) => line !== old)
      const paid = onCredit ? 100 : 0
      const terms = {
        partyId: onCredit ? trader.id : null,
        spot: onCredit ? { amountPaise: rupees(paid), mode: 'cash' } : null,
      }
      const money = { amountPaise: rupees(price), date, partyId: terms.partyId }
      const trade = (entry, more?) =>
        saveTrade({ bill: plainBill(entry, terms.spot), count: String(count), more }, saving())
      let plan, next
      if (act === 'undo' && undo) {
        expect(await book.undo(undo.receipt)).toMatchObject({ saved: true })
        ;[lines, undo] = [undo.lines, null]
      } else if (act === 'rename') {
        const species = history.animal.species === 'goat' ? 'sheep' : 'goat'
        ;[plan, next] = [saveAnimal({ ...profileOf(history), species }, null, saving()), lines]
      } else if (act === 'sell' || act === 'die' || (act === 'correct' && old && old.what !== 'bought')) {
        const corrects = act === 'correct'
        const what = (corrects ? which % 3 > 0 : act === 'sell') ? 'sold' : 'dead'
        const sale = what === 'sold' && { salePaise: rupees(price), ...terms }
        const input = aDeparture({ status: what, count, date, ...sale, ...(corrects && { partId: event.id }) })
        const id = (corrects && event.sale?.id) || input.saleId
        plan = saveDeparture(input, saving({ dropsSale: true }), corrects)
        next = [...(corrects ? others : lines), { what, count, date, ...(sale && { id, price, paid }) }]
      } else if (act === 'buy' || act === 'enter') {
        const entry = (act === 'buy' ? aPurchase : aSale)(history.animal, money)
        plan = trade(entry, true)
        next = [...lines, { what: act === 'buy' ? 'bought' : 'sold', id: entry.id, count, date, price, paid }]
      } else if (act === 'recount' && old?.id) {
        plan = trade({ ...(event.entry ?? event.sale), ...money })
        next = [...others, { ...old, count, date, price, paid }]
      } else if (act === 'takeBack' && old) {
        plan = old.what === 'bought' ? takeBackPurchase(old.id, true, saving()) : takeBackDeparture(event.id, saving())
        next = others
      }
      if (plan) {
        const outcome = await book.commit(plan)
        expect(outcome.saved).toBe(sumBy(next, signed) >= 0)
        if (outcome.saved) [undo, lines] = [{ receipt: outcome.receipt, lines }, next]
      }

      const { animals, transactions, partyPayments } = await disk.dump()
      const counted = (status) =>
        sumBy(
          animals.filter((one) => one.status === status),
          'count',
        )
      const written = (what) =>
        sumBy(
          lines.filter((line) => line.what === what),
          'count',
        )
      expect(['active', 'sold', 'dead'].map(counted)).toEqual([sumBy(lines, signed), written('sold'), written('dead')])
      expect(animals.filter(({ groupId }) => groupId === null)).toMatchObject([{ id: 'flock' }])
      expect(
        transactions.map(({ id, amountPaise, quantity, date }) => [id, amountPaise, quantity, date]).sort(),
      ).toEqual(lines.flatMap((line) => (line.id ? [[line.id, rupees(line.price), line.count, line.date]] : [])).sort())
      expect(sumBy(partyPayments, 'amountPaise')).toBe(rupees(sumBy(lines, (line) => line.paid ?? 0)))
      for (const sale of transactions.filter(isSale)) {
        expect(animals.find(({ id }) => id === sale.animalId)).toMatchObject({
          status: 'sold',
          count: sale.quantity,
          statusDate: sale.date,
        })
      }
    }
  }
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 20 }), run), { seed: 7, numRuns: 40 })
})

test('heads that add up to more than a backup may hold are refused, so the book stays restorable', async () => {
  const { book } = await boughtFlock()
  const outcome = await book.commit(saveTrade(asTrade(aPurchase(flock), MAX_QUANTITY, true), saving()))
  expect(checked((await backUp(book)).text).tables.animals).toMatchObject([{ count: 200 }])
  expect(outcome).toEqual(refusedFor('badFields', { problems: { count: 'tooLarge' } }))
})
