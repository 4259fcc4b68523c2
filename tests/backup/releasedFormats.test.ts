import { ALL_TIME } from '@/domain/periods'
import { TABLES } from '@/domain/schema/tables'
import { checkSafetyCopy } from '@/services/backup/check'
import { restoreBackup } from '@/services/backup/restore'
import { readPartyAccounts } from '@/services/parties/accounts'
import { readTotals } from '@/services/reports/totals'
import { readAccounts } from '@/services/workers/accounts'
import { checked, fixture } from '@/tests/support/backup'
import { createDisk, openTestBook } from '@/tests/support/book'

const TODAY = '2025-03-31'

const VERSION_1 = {
  version: 1,
  workers: {
    meera: 100 + 300 + 350 / 2 + 500 + 12 * 15 - 600,
    dattu: 30 * 200 - 200 - 7000 + 400,
    gang: 8000 - 250 - 3000,
  },
  parties: {},
  income: 99_000 + 4560,
  expense: 6400.5 + 1300 + 750 + (300 + 350 / 2 + 500 + 12 * 15 + 30 * 200 + 8000 - 250),
}

// Version 1's book with a split day, a gang, two months of salary, a bill on credit, a loan and two more sales.
const [SPLIT_DAY, GANG_DAY, SALARY] = [350 / 2 + 600 / 2, 8 * 250 + 2 * 350 + 10 * 10 + 300, 2 * 9000]
const VERSION_2 = {
  version: 2,
  workers: { ...VERSION_1.workers, meera: VERSION_1.workers.meera + SPLIT_DAY, toli: GANG_DAY - 2500, raju: SALARY },
  parties: { shop: 1200 + 4 * 266 - 500, uncle: -500 + 20_000 },
  income: VERSION_1.income + 9000 + 300,
  expense: VERSION_1.expense + 4 * 266 + SPLIT_DAY + GANG_DAY + SALARY,
}

async function figuresOf(book) {
  const inRupees = (accounts, holder) =>
    Object.fromEntries(accounts.map((one) => [one[holder].id, one.balancePaise / 100]))
  const totals = await book.read((db) => readTotals(db, { period: ALL_TIME, today: TODAY }))
  return {
    workers: inRupees(await book.read((db) => readAccounts(db, TODAY)), 'worker'),
    parties: inRupees(await book.read((db) => readPartyAccounts(db)), 'party'),
    income: totals.incomePaise / 100,
    expense: totals.expensePaise / 100,
  }
}

describe.each([VERSION_1, VERSION_2])('version $version', ({ version, ...known }) => {
  const backup = fixture(`version-${version}.json`).toString()
  const database = () => createDisk(fixture(`version-${version}.db`))

  test('its backup uses every field, and gives its known figures', async () => {
    const file = JSON.parse(backup)
    const { memory } = await database()
    const columns = await memory.all('SELECT t.name AS owner, c.name FROM sqlite_schema t, pragma_table_info(t.name) c')
    const fields = columns.filter(({ owner, name }) => TABLES.includes(owner) && name !== 'position')
    const unused = fields.filter(({ owner, name }) => !file[owner].some((row) => name in row))
    expect(fields.length).toBeGreaterThan(80)
    expect(unused).toEqual([])

    const { book } = await openTestBook()
    await restoreBackup(book, checked(backup), { now: new Date() })
    expect(await figuresOf(book)).toEqual(known)
  })

  test('its database opens whole, with its safety copy', async () => {
    const disk = await database()
    const book = disk.openBook()
    expect(await figuresOf(book)).toEqual(known)

    const fromFile = await openTestBook(checked(backup).tables)
    expect(await disk.dump()).toEqual(await fromFile.disk.dump())
    expect(await checkSafetyCopy(book, 1)).toMatchObject({ ok: true, backup: { tables: checked(backup).tables } })
  })

  test('its database migrates to the schema of a new install, so no released migration was edited', async () => {
    const [stored, fresh] = [await database(), await createDisk()]
    const schemaOf = async (disk) => {
      await disk.openBook().open()
      return disk.memory.all('SELECT name, sql FROM sqlite_schema ORDER BY name')
    }
    expect(await schemaOf(stored)).toEqual(await schemaOf(fresh))
  })
})
