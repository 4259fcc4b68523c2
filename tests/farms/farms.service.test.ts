import { placeLink } from '@/domain/entries/links'
import { deleteUnused } from '@/services/deleteUnused'
import { readCropStart, readFarmPage, readFarms, saveCrop } from '@/services/farms/farms'
import { readFirstLink } from '@/services/farms/firstLink'
import { committed, openTestBook, refusedFor } from '@/tests/support/book'
import { aCrop, aFarm, anAdjustment, anAttendance, anEntry, aWorker, rupees } from '@/tests/support/records'

const farm = aFarm()
const crop = aCrop({ farmId: farm.id })
const place = { farmId: farm.id, cropCycleId: crop.id }
const worker = aWorker()
const land = { farms: [farm], cropCycles: [crop], workers: [worker] }
const contract = aWorker({ kind: 'contract', dailyRatePaise: null, salaryPaise: rupees(2000), ...place })

test('a farm shows its open crop, with days, extras and contracts in its expense', async () => {
  const [earlier, planned] = [
    aCrop({ farmId: farm.id, year: 2024, status: 'closed' }),
    aCrop({ farmId: farm.id, season: 'rabi', status: 'planned' }),
  ]
  const { book } = await openTestBook({
    farms: [aFarm({ name: 'A given-up field', archived: true }), farm],
    cropCycles: [earlier, crop, planned],
    workers: [worker, contract],
    attendance: [anAttendance({ workerId: worker.id, ...place })],
    workerAdjustments: [anAdjustment({ workerId: worker.id, ...place })],
    transactions: [anEntry(placeLink(place)), anEntry(placeLink({ ...place, cropCycleId: earlier.id }))],
  })

  expect(await book.read((db) => readFarms(db, '', 1))).toMatchObject({ found: [{ farm }], hasMore: true })
  expect((await book.read((db) => readFarms(db, '', 2))).found).toMatchObject([
    { farm, crops: [{ cycle: crop, totals: { wagesPaise: rupees(2500), netPaise: rupees(-3000) } }] },
    { farm: { archived: true }, crops: [] },
  ])
  expect(await book.read((db) => readFarmPage(db, farm.id, 2))).toMatchObject({
    crops: [{ cycle: planned }, { cycle: crop }],
    hasEarlier: true,
  })
})

test('a new crop is where the next entry starts; a corrected one is not, and keeps its farm', async () => {
  const other = aFarm()
  const { book, disk } = await openTestBook({ ...land, farms: [farm, other] })
  const cotton = aCrop({ farmId: other.id, crop: 'Cotton' })

  await committed(book, saveCrop(cotton))
  await committed(book, saveCrop({ ...crop, farmId: other.id, variety: 'JS 335' }))

  expect((await book.read((db) => readFirstLink(db, 'expense'))).link).toMatchObject({ cropCycleId: cotton.id })
  expect(await disk.rows('cropCycles')).toContainEqual({ ...crop, variety: 'JS 335' })
})

test('earlier crop names are offered once each, as last spelt', async () => {
  const older = [
    aCrop({ farmId: farm.id, crop: 'soy bean', year: 2023 }),
    aCrop({ farmId: farm.id, crop: 'Tur', year: 2024 }),
  ]
  const { book } = await openTestBook({ ...land, cropCycles: [...older, crop] })

  expect((await book.read((db) => readCropStart(db, { farmId: farm.id }))).earlierNames).toEqual(['Soybean', 'Tur'])
})

test.each([
  ['an entry', { transactions: [anEntry(placeLink(place))] }],
  ['a day', { attendance: [anAttendance({ workerId: worker.id, ...place })] }],
  ['an extra', { workerAdjustments: [anAdjustment({ workerId: worker.id, ...place })] }],
  ['a contract', { workers: [contract] }],
])('a farm and crop that %s names are not deleted', async (_, naming) => {
  const { book, disk } = await openTestBook({ ...land, ...naming })
  const before = await disk.dump()

  expect(await book.commit(deleteUnused('farms', farm.id))).toEqual(refusedFor('inUse'))
  expect(await book.commit(deleteUnused('cropCycles', crop.id))).toEqual(refusedFor('inUse'))
  expect(await disk.dump()).toEqual(before)
})

test('an unused farm takes its own crops with it, and undo brings them back', async () => {
  const other = aFarm()
  const otherCrop = aCrop({ farmId: other.id })
  const { book, disk } = await openTestBook({ farms: [farm, other], cropCycles: [crop, otherCrop] })
  const before = await disk.dump()

  const receipt = await committed(book, deleteUnused('farms', farm.id))
  expect(await disk.dump()).toMatchObject({ farms: [other], cropCycles: [otherCrop] })

  await book.undo(receipt)
  expect(await disk.dump()).toEqual(before)
})
