import { ALL_TIME } from '@/domain/periods'
import { TABLES } from '@/domain/schema/tables'
import { checkSafetyCopy } from '@/services/backup/check'
import { restoreBackup } from '@/services/backup/restore'
import { readTotals } from '@/services/reports/totals'
import { readAccounts } from '@/services/workers/accounts'
import { checked, fixture, SAMPLE } from '@/tests/support/backup'
import { createDisk, openTestBook } from '@/tests/support/book'
import { rupees } from '@/tests/support/records'

async function expectKnownFigures(book) {
  const accounts = await book.read((db) => readAccounts(db, '2025-03-31'))
  expect(Object.fromEntries(accounts.map(({ worker, balancePaise }) => [worker.id, balancePaise]))).toEqual({
    meera: rupees(100 + 300 + 350 / 2 + 500 + 12 * 15 - 600),
    dattu: rupees(30 * 200 - 200 - 7000 + 400),
    gang: rupees(8000 - 250 - 3000),
  })
  const wages = 300 + 350 / 2 + 500 + 12 * 15 + 30 * 200 + 8000 - 250
  expect(await book.read((db) => readTotals(db, { period: ALL_TIME, today: '2025-03-31' }))).toMatchObject({
    incomePaise: rupees(99_000 + 4560),
    expensePaise: rupees(6400.5 + 1300 + 750 + wages),
  })
}

test('the version 1 backup uses every field, and gives its known figures', async () => {
  const file = JSON.parse(SAMPLE)
  const { memory } = await createDisk(fixture('version-1.db'))
  const columns = await memory.all('SELECT t.name AS owner, c.name FROM sqlite_schema t, pragma_table_info(t.name) c')
  const fields = columns.filter(({ owner }) => TABLES.includes(owner))
  const unused = fields.filter(({ owner, name }) => !file[owner].some((row) => name in row))
  expect(fields.length).toBeGreaterThan(80)
  expect(unused).toEqual([])

  const { book } = await openTestBook()
  await restoreBackup(book, checked(SAMPLE), { now: new Date() })
  await expectKnownFigures(book)
})

test('the version 1 database opens whole, with its safety copy', async () => {
  const disk = await createDisk(fixture('version-1.db'))
  const book = disk.openBook()
  await expectKnownFigures(book)

  const fromFile = await openTestBook(checked(SAMPLE).tables)
  expect(await disk.dump()).toEqual(await fromFile.disk.dump())
  expect(await checkSafetyCopy(book, 1)).toMatchObject({ ok: true, backup: { tables: checked(SAMPLE).tables } })
})

test('the version 1 database migrates to the schema of a new install, so no released migration was edited', async () => {
  const [stored, fresh] = [await createDisk(fixture('version-1.db')), await createDisk()]
  const schemaOf = async (disk) => {
    await disk.openBook().open()
    return disk.memory.all('SELECT name, sql FROM sqlite_schema ORDER BY name')
  }
  expect(await schemaOf(stored)).toEqual(await schemaOf(fresh))
})
