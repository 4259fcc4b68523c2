// Checks a backup on a computer: restores it in memory with the app's own code, and prints what the screens would show.
import { openAsBlob, statSync } from 'node:fs'
import { resolve } from 'node:path'
import { parseArgs } from 'node:util'

import { createBook } from '@/db/engine/book'
import { openMemoryDriver } from '@/db/engine/memoryDriver'
import type { Reader } from '@/db/engine/reader'
import { totalDues } from '@/domain/accounts/accounts'
import { SPECIES } from '@/domain/choices'
import { dayAt, isDay, type Day } from '@/domain/days'
import { costPerUnit } from '@/domain/farms/crops'
import { ALL_TIME, type Period } from '@/domain/periods'
import { backupFaultAdvice, backupFaultMessage } from '@/i18n/backupFaults'
import { translator } from '@/i18n/translator'
import { checkBackupFile } from '@/services/backup/check'
import { restoreBackup } from '@/services/backup/restore'
import { readCropTotals, readLabourByWork, readLivestockTotals, readTotals } from '@/services/reports/totals'
import { readAccounts } from '@/services/workers/accounts'

const USAGE = 'Usage: npm run -s inspect -- FILE [--today YYYY-MM-DD] [--from YYYY-MM-DD] [--to YYYY-MM-DD]'
const t = translator('en')

async function readFigures(db: Reader, period: Period, today: Day): Promise<object> {
  const { wagesPaise, ...totals } = await readTotals(db, period)
  const accounts = await readAccounts(db, today)
  const work = await readLabourByWork(db, period)
  const livestock = await readLivestockTotals(db, period)
  const cycles = await db.list('cropCycles')
  const cropTotals = await readCropTotals(
    db,
    cycles.map(({ id }) => id),
  )
  const crops = cycles.map(({ id, actualYield }) => {
    const own = cropTotals.get(id)
    return [id, own && { ...own, costPerUnitPaise: costPerUnit(own.expensePaise, actualYield) }]
  })
  return {
    period: { ...totals, wagesPaidPaise: wagesPaise },
    dues: totalDues(accounts),
    workers: Object.fromEntries(accounts.map(({ worker, ...account }) => [worker.id, account])),
    work: Object.fromEntries(work.map(({ categoryId, ...total }) => [categoryId, total])),
    crops: Object.fromEntries(crops),
    livestock: Object.fromEntries(SPECIES.map((species) => [species, livestock[species]])),
  }
}

async function inspect(): Promise<object> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { today: { type: 'string' }, from: { type: 'string' }, to: { type: 'string' } },
  })
  const { today = dayAt(new Date()), from = ALL_TIME.from, to = ALL_TIME.to } = values
  const [name, ...more] = positionals
  if (!name || more.length > 0 || ![today, from, to].every(isDay)) throw new Error(USAGE)
  if (to < from) throw new Error(`--to: ${t('problems.endBeforeStart')}`)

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
  return book.read((db) => readFigures(db, { from, to }, today))
}

inspect().then(
  (figures) => console.log(JSON.stringify(figures, null, 2)),
  (error: Error) => {
    console.error(error.message)
    process.exitCode = 1
  },
)
