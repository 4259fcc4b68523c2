import { animalLink, speciesLink } from '@/domain/entries/links'
import { ALL_TIME, monthAround } from '@/domain/periods'
import { deleteUnused } from '@/services/deleteUnused'
import { readFirstLink } from '@/services/farms/firstLink'
import { saveAnimal } from '@/services/livestock/animals'
import { saveDeparture } from '@/services/livestock/departures'
import { readHerd, readLivestockResult } from '@/services/livestock/livestock'
import { committed, openTestBook, refusedFor } from '@/tests/support/book'
import { aDeparture, saving } from '@/tests/support/departure'
import { anAnimal, anEntry, rupees, TODAY } from '@/tests/support/records'

const flock = anAnimal({ id: 'flock', species: 'poultry', name: 'Hens', count: 50 })
const feed = anEntry({ ...animalLink(flock), category: 'feed' })
const records = { animals: [flock], transactions: [feed] }
const purchase = (id) => ({ id, partyId: null, spot: null, date: TODAY, createdAt: `${TODAY}T06:00:00.000Z` })
const lastLink = async (book) => (await book.read((db) => readFirstLink(db, 'expense'))).link

test('of 50 hens 3 die and 10 are sold: 37 keep the past entries, and the sold part takes the sale', async () => {
  const { book, disk } = await openTestBook(records)
  const sale = aDeparture({ count: 10, salePaise: rupees(4500) })

  await committed(book, saveDeparture(aDeparture({ status: 'dead', count: 3 }), saving()))
  await committed(book, saveDeparture(sale, saving()))

  const herd = await book.read((db) => readHerd(db, ALL_TIME))
  expect(herd.kept).toEqual([{ species: 'poultry', heads: 37, animals: [{ ...flock, count: 37 }] }])
  expect(herd.gone.map(({ status, count }) => `${count} ${status}`)).toEqual(['10 sold', '3 dead'])
  expect(herd.totals.netPaise).toBe(rupees(4000))
  expect(await disk.rows('transactions')).toMatchObject([
    { animalId: sale.partId, category: 'animalSale', quantity: 10, amountPaise: rupees(4500) },
    feed,
  ])
})

test('one undo takes back the split and its sale', async () => {
  const { book, disk } = await openTestBook(records)
  const before = await disk.dump()

  const receipt = await committed(book, saveDeparture(aDeparture({ count: 10, salePaise: rupees(4500) }), saving()))

  expect(await book.undo(receipt)).toMatchObject({ saved: true })
  expect(await disk.dump()).toEqual(before)
})

test.each([10, 50])('the same sale of %i, saved twice, counts once', async (count) => {
  const { book, disk } = await openTestBook(records)
  const sale = aDeparture({ count, salePaise: rupees(4500) })
  await committed(book, saveDeparture(sale, saving()))
  const once = await disk.dump()

  expect(await book.commit(saveDeparture(sale, saving()))).toEqual(refusedFor('alreadyGone'))
  expect(await disk.dump()).toEqual(once)
})

test('when the sale cannot be written, the flock stays whole', async () => {
  const { book, disk } = await openTestBook(records)
  const before = await disk.dump()
  disk.failWhen((sql) => sql.includes('INSERT INTO transactions'))

  await expect(
    book.commit(saveDeparture(aDeparture({ count: 10, salePaise: rupees(4500) }), saving())),
  ).rejects.toThrow()
  expect(await disk.dump()).toEqual(before)
})

test('a purchase price counts only once it is recorded, and a corrected one is still one expense', async () => {
  const { book } = await openTestBook()
  const cow = anAnimal({ purchasePaise: rupees(55_000) })
  const expense = async () => (await book.read((db) => readLivestockResult(db, ALL_TIME))).all.totals.expensePaise

  await committed(book, saveAnimal(cow, null, saving()))
  expect(await expense()).toBe(0)

  await committed(book, saveAnimal(cow, purchase('first'), saving()))
  await committed(book, saveAnimal({ ...cow, purchasePaise: rupees(60_000) }, purchase('second'), saving()))
  expect(await expense()).toBe(rupees(60_000))
})

test('a corrected species takes the entries and the last link along', async () => {
  const { book, disk } = await openTestBook(records)
  const cow = anAnimal({ purchasePaise: rupees(55_000) })
  await committed(book, saveAnimal(cow, purchase('bought'), saving()))
  expect(await lastLink(book)).toEqual(animalLink(cow))

  await committed(book, saveAnimal({ ...cow, species: 'buffalo' }, null, saving()))

  expect(await disk.rows('transactions')).toMatchObject([{ animalId: cow.id, species: 'buffalo' }, feed])
  expect(await lastLink(book)).toMatchObject({ animalId: cow.id, species: 'buffalo' })
})

test('profit and loss takes the livestock entries of its period, with or without an animal', async () => {
  const { book } = await openTestBook({
    animals: [{ ...flock, status: 'sold' }],
    transactions: [
      { ...feed, date: '2025-07-01' },
      anEntry({ ...speciesLink('cow'), kind: 'income', category: 'milk', amountPaise: rupees(900) }),
      anEntry({ ...speciesLink('cow'), category: 'vet', date: '2025-06-30' }),
      anEntry({ category: 'other' }),
    ],
  })

  const { all, bySpecies } = await book.read((db) => readLivestockResult(db, monthAround(TODAY)))

  expect(all.totals.netPaise).toBe(rupees(400))
  expect(bySpecies).toMatchObject([
    { species: 'cow', lines: [{ category: 'milk', amountPaise: rupees(900) }] },
    { species: 'poultry', lines: [{ category: 'feed', amountPaise: rupees(500) }] },
  ])
})

test('an animal that an entry names is not deleted', async () => {
  const { book, disk } = await openTestBook(records)

  expect(await book.commit(deleteUnused('animals', flock.id))).toEqual(refusedFor('inUse'))
  expect(await disk.rows('animals')).toEqual([flock])
})
