// Checks a backup on a computer: restores it in memory with the app's own code, and prints what the screens would show.
import { openAsBlob, statSync } from 'node:fs'
import { resolve } from 'node:path'
import { parseArgs } from 'node:util'

import groupBy from 'lodash/groupBy'
import mapValues from 'lodash/mapValues'
import pick from 'lodash/pick'

import { createBook } from '@/db/engine/book'
import { openMemoryDriver } from '@/db/engine/memoryDriver'
import type { Reader } from '@/db/engine/reader'
import { tallyEntries } from '@/db/queries/tallies'
import { totalDues } from '@/domain/accounts/accounts'
import { SPECIES } from '@/domain/choices'
import { dayAt, isDay, type Day } from '@/domain/days'
import { costPerUnit } from '@/domain/farms/crops'
import { totalCredit } from '@/domain/parties/balances'
import { ALL_TIME, namedSeason, type Period, type SeasonOfYear } from '@/domain/periods'
import { totalsOf, type Coverage } from '@/domain/reports/totals'
import { backupFaultAdvice, backupFaultMessage } from '@/i18n/backupFaults'
import { translator } from '@/i18n/translator'
import { checkBackupFile } from '@/services/backup/check'
import { restoreBackup } from '@/services/backup/restore'
import { findDayBookTotals } from '@/services/entries/dayBook'
import { readPartyAccounts } from '@/services/parties/accounts'
import { readCropTotals, readLivestockTotals, readTotals, readWagesPaid } from '@/services/reports/totals'
import { filterOf } from '@/services/reports/wages'
import { readLabourReport } from '@/services/work/labourReport'
import { readAccounts } from '@/services/workers/accounts'

const USAGE =
  'Usage: npm run -s inspect -- FILE [--today YYYY-MM-DD] [--from YYYY-MM-DD] [--to YYYY-MM-DD]\n' +
  '   or: npm run -s inspect -- FILE [--today YYYY-MM-DD] --season kharif-2026'
const t = translator('en')

async function readCrops(db: Reader): Promise<object> {
  const cycles = await db.list('cropCycles')
  const totals = await readCropTotals(
    db,
    cycles.map(({ id }) => id),
  )
  const crops = cycles.map(({ id, actualYield }) => {
    const own = totals.get(id)
    return [id, own && { ...own, costPerUnitPaise: costPerUnit(own.expensePaise, actualYield) }]
  })
  return Object.fromEntries(crops)
}

async function readCategories(db: Reader, coverage: Coverage): Promise<object> {
  const byCategory = groupBy(await tallyEntries(db, filterOf(coverage), ['category']), 'category')
  return mapValues(byCategory, (sums) => pick(totalsOf(sums), 'incomePaise', 'expensePaise'))
}

async function readWork(db: Reader, coverage: Coverage): Promise<object> {
  const works = (await readLabourReport(db, coverage)).lines.flatMap(
    ({ categoryId, days, earnedPaise, quantities }) => {
      const byUnit = Object.fromEntries(quantities.map(({ unit, quantity }) => [unit ?? '', quantity]))
      return categoryId === null ? [] : [[categoryId, { days, earnedPaise, quantities: byUnit }]]
    },
  )
  return Object.fromEntries(works)
}

async function readFigures(db: Reader, period: Period, today: Day): Promise<object> {
  const coverage = { period, today }
  const accounts = await readAccounts(db, today)
  const parties = await readPartyAccounts(db)
  const { inPaise, outPaise } = await findDayBookTotals((query) => query(db), { period })
  return {
    period: { ...(await readTotals(db, coverage)), wagesPaidPaise: await readWagesPaid(db, period) },
    categories: await readCategories(db, coverage),
    work: await readWork(db, coverage),
    livestock: pick(await readLivestockTotals(db, period), SPECIES),
    dues: totalDues(accounts),
    cash: { inPaise, outPaise },
    credit: totalCredit(parties),
    parties: Object.fromEntries(parties.map(({ party, balancePaise }) => [party.id, { balancePaise }])),
    workers: Object.fromEntries(accounts.map(({ worker, ...account }) => [worker.id, account])),
    crops: await readCrops(db),
  }
}

function periodAsked(asked: { from?: string; to?: string; season?: string }): Period {
  if (asked.season !== undefined) {
    const [, season, year] = /^(kharif|rabi|zaid)-(\d{4})$/.exec(asked.season) ?? []
    if (!season || asked.from || asked.to) throw new Error(USAGE)
    return namedSeason({ season: season as SeasonOfYear['season'], year: Number(year) })
  }
  const { from = ALL_TIME.from, to = ALL_TIME.to } = asked
  if (!isDay(from) || !isDay(to)) throw new Error(USAGE)
  if (to < from) throw new Error(`--to: ${t('problems.endBeforeStart')}`)
  return { from, to }
}

async function inspect(): Promise<object> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      today: { type: 'string' },
      from: { type: 'string' },
      to: { type: 'string' },
      season: { type: 'string' },
    },
  })
  const { today = dayAt(new Date()) } = values
  const [name, ...more] = positionals
  if (!name || more.length > 0 || !isDay(today)) throw new Error(USAGE)
  const period = periodAsked(values)

  // npm runs scripts in the project's folder, and says here where the command was typed.
  const path = resolve(process.env.INIT_CWD ?? '.', name)
  const { size } = statSync(path)
  const blob = await openAsBlob(path)
  const reading = await checkBackupFile({
    size,
    readBytes: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  })
  if (!reading.ok) throw new Error(`${backupFaultMessage(t, reading.fault)} ${backupFaultAdvice(t, reading.fault)}`)

  const book = createBook(openMemoryDriver, () => new Date())
  await restoreBackup(book, reading.backup, { now: new Date() })
  return book.read((db) => readFigures(db, period, today))
}

inspect().then(
  (figures) => console.log(JSON.stringify(figures, null, 2)),
  (error: Error) => {
    console.error(error.message)
    process.exitCode = 1
  },
)
