import type { Reader } from '@/db/engine/reader'
import { tallyEntries } from '@/db/queries/tallies'
import { herdOf, type Herd } from '@/domain/livestock/herd'
import { livestockResult, type LivestockResult } from '@/domain/livestock/livestockResult'
import type { Period } from '@/domain/periods'
import type { Totals } from '@/domain/reports/totals'
import { readLivestockTotals } from '@/services/reports/totals'

export async function readHerd(db: Reader, period: Period): Promise<Herd & { totals: Totals }> {
  // Sorting a large herd by name is slow, so it is done once until an animal is written.
  const herd = db.remember({ name: 'herd', from: ['animals'] }, async () => herdOf(await db.list('animals')))
  const totals = await readLivestockTotals(db, period)
  return { ...(await herd), totals: totals.all }
}

export async function readLivestockResult(db: Reader, period: Period): Promise<LivestockResult> {
  return livestockResult(await tallyEntries(db, { period, scope: 'livestock' }, ['species', 'category']))
}
