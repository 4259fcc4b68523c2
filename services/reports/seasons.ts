import sortBy from 'lodash/sortBy'
import uniqBy from 'lodash/uniqBy'

import type { Receipt } from '@/db/engine/changes'
import type { Reader } from '@/db/engine/reader'
import { selectCropsNamedWithin } from '@/db/queries/reports/recentCrops'
import type { Day } from '@/domain/days'
import { holds, type NamedPeriod } from '@/domain/periods'
import {
  hasOpenCropNow,
  recentDays,
  seasonOfRecord,
  seasonsInView,
  type Counted,
  type Seasons,
} from '@/domain/reports/seasons'
import type { Records, Table } from '@/domain/schema/tables'
import { contractWages } from '@/domain/work/labour'
import { workParts } from '@/domain/work/workParts'

export async function readSeasons(db: Reader, today: Day): Promise<Seasons> {
  const [cycles, workers] = await Promise.all([db.list('cropCycles'), db.list('workers')])
  if (cycles.length === 0 || hasOpenCropNow(cycles, today)) return seasonsInView(cycles, [], today)
  const recent = recentDays(today)
  const memo = {
    name: 'recentCrops',
    variant: today,
    from: ['transactions', 'attendance', 'workerAdjustments'],
  } as const
  const named = await db.remember(memo, () => selectCropsNamedWithin(db, recent))
  const contracted = contractWages(workers).flatMap(
    ({ date, cropCycleId }) => (holds(recent, date) && cropCycleId) || [],
  )
  return seasonsInView(cycles, [...named, ...contracted], today)
}

/** The income, expense and work that a write added or corrected. */
function countedIn(receipt: Receipt): Counted[] {
  const saved = <Name extends Table>(name: Name): Records[Name][] =>
    receipt.flatMap(({ table, after }) => (table === name && after ? [after as Records[Name]] : []))
  return [
    ...saved('transactions'),
    ...saved('attendance').flatMap(workParts),
    ...saved('workerAdjustments').filter(({ kind }) => kind === 'extra' || kind === 'deduction'),
  ]
}

/** The seasons that a write's records count in, oldest first. Empty when Home leads with the only one. */
export async function readSeasonsToName(db: Reader, receipt: Receipt, today: Day): Promise<NamedPeriod[]> {
  const records = uniqBy(countedIn(receipt), ({ date, cropCycleId }) => `${date} ${cropCycleId}`)
  if (records.length === 0) return []
  const [cycles, { leading }] = await Promise.all([db.list('cropCycles'), readSeasons(db, today)])
  const seasons = uniqBy(
    records.map((record) => seasonOfRecord(record, cycles)),
    'from',
  )
  return seasons.every(({ from }) => from === leading.from) ? [] : sortBy(seasons, 'from')
}
