import fc from 'fast-check'

import { save } from '@/db/engine/changes'
import { countBackup, readBackupStatus } from '@/services/backup/backup'
import { checkSafetyCopy } from '@/services/backup/check'
import { readSafetyCopies, restoreBackup } from '@/services/backup/restore'
import { backUp, checked, SAMPLE } from '@/tests/support/backup'
import { openTestBook } from '@/tests/support/book'
import { anEntry, backupOf, rupees, TODAY } from '@/tests/support/records'

const now = new Date('2025-07-10T06:00:00Z')
const restore = (book, file, options = {}) => restoreBackup(book, checked(file), { now, ...options })
const copies = (book) => book.read(readSafetyCopies)
const status = (book) => book.read((db) => readBackupStatus(db, TODAY))
const spend = (book, amount) => book.commit([save('transactions', anEntry({ amountPaise: rupees(amount) }))])
const amounts = async (disk) =>
  (await disk.rows('transactions', 'position')).map(({ amountPaise }) => amountPaise / 100)

async function backUpByHand(book) {
  const { text, snapshot } = await backUp(book, { now })
  await countBackup(book, snapshot)
  return text
}

async function bringBack(book, { number }) {
  await restoreBackup(book, (await checkSafetyCopy(book, number)).backup, { now, from: number })
}

test('no copy is taken of a book that was never used, and one is of a book that was only restored', async () => {
  const { book } = await openTestBook()
  await restore(book, SAMPLE)
  expect(await copies(book)).toEqual([])
  expect(await status(book)).toEqual({ lastDay: '2025-03-31', behind: false, due: false })
  await restore(book, backupOf())
  expect(await copies(book)).toMatchObject([{ behind: false }])
})

test('₹777 entered after a backup outlasts a wrong restore, another entry and the right restore', async () => {
  const { book, disk } = await openTestBook()
  await spend(book, 100)
  const own = await backUpByHand(book)
  await spend(book, 777)
  await restore(book, backupOf())
  await spend(book, 5)
  await restore(book, own)
  expect(await amounts(disk)).toEqual([100])

  const [second, first] = await copies(book)
  await bringBack(book, first)
  expect(await amounts(disk)).toEqual([100, 777])
  expect(await status(book)).toMatchObject({ lastDay: TODAY, behind: true })
  await bringBack(book, second)
  expect(await amounts(disk)).toEqual([5])
})

test('records that a backup holds are still known to be backed up after their copy comes back', async () => {
  const { book } = await openTestBook()
  await spend(book, 100)
  await backUpByHand(book)
  await restore(book, SAMPLE)
  await bringBack(book, (await copies(book))[0])
  expect(await status(book)).toEqual({ lastDay: TODAY, behind: false, due: false })
})

test.each([
  ['a backup holds it', (book) => spend(book, 1).then(() => backUpByHand(book)), true],
  ['it has a change in no backup', (book) => spend(book, 1), false],
  ['it has a draft', (book) => book.keepDraft('form', { json: '{}', belongsTo: null }), false],
])('when %s, the oldest of three copies goes unasked: %#', async (_, use, goesUnasked) => {
  const { book, disk } = await openTestBook()
  await use(book)
  for (let restores = 0; restores < 3; restores += 1) await restore(book, SAMPLE)
  expect((await restore(book, backupOf())).restored).toBe(goesUnasked)
  if (!goesUnasked) await restore(book, backupOf(), { mayDrop: 1 })
  expect((await copies(book)).map(({ number }) => number)).toEqual([4, 3, 2])
  for (const table of ['safetyCopyPieces', 'safetyCopyDrafts']) {
    expect(await disk.memory.all(`SELECT * FROM ${table} WHERE copy = 1`)).toEqual([])
  }
})

test('through any run of entries and restores, no entry that is in no backup is lost without a question', async () => {
  const aStep = fc.record({
    does: fc.constantFrom('enter', 'enter', 'backUp', 'restore', 'restore', 'restore', 'bringBack'),
    which: fc.nat(),
    agrees: fc.boolean(),
  })
  const idsIn = ({ tables }) => tables.transactions.map(({ id }) => id)
  let questions = 0

  await fc.assert(
    fc.asyncProperty(fc.array(aStep, { minLength: 12, maxLength: 25 }), async (steps) => {
      const { book, disk } = await openTestBook()
      const files = [JSON.stringify(backupOf())]
      const idsInCopy = async ({ number }) => idsIn((await checkSafetyCopy(book, number)).backup)
      const entered = []
      const givenUp = []

      for (const { does, which, agrees } of steps) {
        const kept = await copies(book)
        if (does === 'enter') entered.push((await spend(book, 1)).receipt[0].id)
        if (does === 'backUp') files.push(await backUpByHand(book))
        if (does === 'bringBack' && kept.length > 0) await bringBack(book, kept[which % kept.length])
        if (does === 'restore') {
          const file = files[which % files.length]
          const { wouldDrop } = await restore(book, file)
          if (wouldDrop) questions += 1
          if (wouldDrop && agrees) {
            expect(wouldDrop.behind).toBe(true)
            givenUp.push(...(await idsInCopy(wouldDrop)))
            await restore(book, file, { mayDrop: wouldDrop.number })
          }
        }

        const inCopies = await Promise.all((await copies(book)).map(idsInCopy))
        const inBook = idsIn({ tables: await disk.dump() })
        const found = [...inBook, ...inCopies.flat(), ...files.map(checked).flatMap(idsIn), ...givenUp]
        expect(entered.filter((id) => !found.includes(id))).toEqual([])
        expect(inCopies.length).toBeLessThanOrEqual(3)
      }
    }),
    { seed: 28, numRuns: 25 },
  )
  expect(questions).toBeGreaterThan(10)
})
