import { save } from '@/db/engine/changes'
import { rivalCrops } from '@/domain/entries/firstLink'
import { animalLink, cropLink, NO_LINK, placeLink, speciesLink } from '@/domain/entries/links'
import { saveCrop } from '@/services/farms/farms'
import { readFirstLink, rememberLink } from '@/services/farms/firstLink'
import { saveAnimal } from '@/services/livestock/animals'
import { saveEntry } from '@/tests/support/bills'
import { committed, openTestBook } from '@/tests/support/book'
import { saving } from '@/tests/support/departure'
import { aCrop, aFarm, anAnimal, anAttendance, anEntry, aWorker } from '@/tests/support/records'

const NOW = new Date('2025-12-01')
const [farm, other] = [aFarm(), aFarm({ name: 'River field' })]
const rabi = { farmId: farm.id, season: 'rabi' }
const wheat = aCrop({ ...rabi, crop: 'Wheat', sowingDate: '2025-11-05' })
const mustard = aCrop({ ...rabi, crop: 'Mustard' })
const cow = anAnimal()
const land = { farms: [farm, other], cropCycles: [wheat, mustard], animals: [cow] }
const onFarm = ({ id }) => placeLink({ farmId: id, cropCycleId: null })
const first = async (book, job, from?) => (await book.read((db) => readFirstLink(db, job, from))).link
const spend = (book, link) => committed(book, saveEntry(anEntry({ ...link, category: 'other' }), NOW))
const milk = (link) => anEntry({ ...link, kind: 'income', category: 'milk' })

test('each job starts on its own last link: after diesel for wheat, milk opens on the cow', async () => {
  const { book } = await openTestBook(land)
  await committed(book, saveEntry(milk(animalLink(cow)), NOW))
  await committed(book, (db) => rememberLink(db, 'attendance', cropLink(mustard)))
  await spend(book, cropLink(wheat))
  await spend(book, NO_LINK)

  expect(await first(book, 'income')).toEqual(animalLink(cow))
  expect(await first(book, 'expense')).toEqual(cropLink(wheat))
  expect(await first(book, 'attendance')).toEqual(cropLink(mustard))
})

test('a crop or animal added since takes over, but attendance takes no animal', async () => {
  const { book } = await openTestBook(land)
  await spend(book, cropLink(wheat))
  const [gram, goat] = [aCrop({ ...rabi, crop: 'Gram' }), anAnimal({ species: 'goat' })]
  await committed(book, saveCrop(gram))
  expect(await first(book, 'expense')).toEqual(cropLink(gram))

  await committed(book, saveAnimal(goat, null, saving()))
  expect(await first(book, 'income')).toEqual(animalLink(goat))
  expect(await first(book, 'attendance')).toEqual(cropLink(gram))
})

test('no form starts on a planned or closed crop, or on an archived farm', async () => {
  const { book } = await openTestBook(land)
  const planned = aCrop({ farmId: other.id, status: 'planned' })
  await spend(book, cropLink(mustard))
  await spend(book, cropLink(wheat))
  await committed(book, saveCrop(planned))
  await spend(book, cropLink(planned))
  expect(await first(book, 'expense')).toEqual(cropLink(wheat))
  expect(await first(book, 'expense', onFarm(other))).toEqual(onFarm(other))

  await committed(book, saveCrop({ ...wheat, status: 'closed' }))
  expect(await first(book, 'expense')).toEqual(cropLink(mustard))

  await committed(book, [save('farms', { ...farm, archived: true })])
  expect(await first(book, 'expense')).toEqual(onFarm(other))

  await committed(book, saveCrop({ ...planned, status: 'growing' }))
  expect(await first(book, 'income')).toEqual(cropLink(planned))
})

test('a farm starts on the open crop last used there for any job, and a crop or animal on itself', async () => {
  const { book } = await openTestBook(land)
  await spend(book, cropLink(mustard))
  await spend(book, animalLink(cow))
  const start = (from) => book.read((db) => readFirstLink(db, 'income', from))

  expect(await start(onFarm(farm))).toEqual({ link: cropLink(mustard), appChoseCrop: true })
  expect(await start(cropLink(wheat))).toEqual({ link: cropLink(wheat), appChoseCrop: false })
  expect(await start(animalLink(cow))).toEqual({ link: animalLink(cow), appChoseCrop: false })
})

test('a restored book starts where its records left off', async () => {
  const worker = aWorker()
  const { book } = await openTestBook({
    ...land,
    workers: [worker],
    transactions: [anEntry({ ...cropLink(wheat), date: '2025-11-10' }), milk(speciesLink('buffalo'))],
    attendance: [anAttendance({ workerId: worker.id, farmId: farm.id, cropCycleId: mustard.id, date: '2025-11-12' })],
  })

  expect(await first(book, 'expense')).toEqual(cropLink(wheat))
  expect(await first(book, 'income')).toEqual(speciesLink('buffalo'))
  expect(await first(book, 'attendance')).toEqual(cropLink(mustard))
  expect(await first(book, 'expense', onFarm(farm))).toEqual(cropLink(mustard))
})

const soybean = aCrop({ farmId: farm.id, status: 'closed' })
const elsewhere = [aCrop({ farmId: other.id, year: 2020 }), aCrop({ farmId: farm.id, year: 2020, status: 'planned' })]

test.each`
  crop       | date            | rivals
  ${wheat}   | ${'2025-11-05'} | ${[]}
  ${wheat}   | ${'2025-11-04'} | ${[mustard, soybean]}
  ${wheat}   | ${'2025-10-28'} | ${[soybean]}
  ${mustard} | ${'2025-11-01'} | ${[]}
  ${mustard} | ${'2025-10-31'} | ${[soybean]}
  ${soybean} | ${'2025-05-20'} | ${[]}
`('$date on $crop.crop may be meant for $rivals.length other crops', ({ crop, date, rivals }) => {
  expect(rivalCrops([soybean, wheat, mustard, ...elsewhere], crop.id, date)).toEqual(rivals)
})

test.each`
  season         | later    | day             | asks
  ${'kharif'}    | ${true}  | ${'2025-05-31'} | ${false}
  ${'kharif'}    | ${true}  | ${'2025-06-01'} | ${true}
  ${'kharif'}    | ${false} | ${'2025-06-01'} | ${false}
  ${'rabi'}      | ${true}  | ${'2025-10-31'} | ${false}
  ${'perennial'} | ${true}  | ${'2026-06-01'} | ${false}
`('$day on a $season crop of 2024, with a later one: $later, asks: $asks', ({ season, later, day, asks }) => {
  const old = aCrop({ farmId: farm.id, season, year: 2024 })
  expect(rivalCrops(later ? [old, soybean] : [old], old.id, day)).toEqual(asks ? [soybean] : [])
})
