import type { Reader } from '@/db/engine/reader'
import { IN_LIST } from '@/db/engine/repository'
import { LAST_DAY } from '@/domain/days'
import type { Job, Offerable } from '@/domain/entries/firstLink'
import { linkOf, placeLink } from '@/domain/entries/links'
import type { Attendance } from '@/domain/schema/attendance'
import type { Entry, Link } from '@/domain/schema/entries'

const ids = (records: readonly { id: string }[]): string => JSON.stringify(records.map(({ id }) => id))

async function selectLastEntry(db: Reader, kinds: readonly Job[], offer: Offerable): Promise<Entry | undefined> {
  const livestock = offer.animals ? `OR animalId ${IN_LIST} OR (animalId IS NULL AND species IS NOT NULL)` : ''
  // Left to itself, SQLite reads and sorts the whole table.
  const clause = `INDEXED BY transactionsByDate WHERE kind ${IN_LIST} AND (cropCycleId ${IN_LIST} ${livestock})
    ORDER BY date DESC, createdAt DESC LIMIT 1`
  const values = [JSON.stringify(kinds), ids(offer.crops), ...(offer.animals ? [ids(offer.animals)] : [])]
  return (await db.select('transactions', clause, values))[0]
}

async function selectLastWorked(db: Reader, { crops }: Offerable): Promise<Attendance | undefined> {
  // `coalesce` makes SQLite walk back from the latest date, rather than sort every day of these crops. When they
  // have no day at all, the first test is of a null, and it does not start.
  const clause = `WHERE date <= (SELECT '${LAST_DAY}' FROM attendance WHERE cropCycleId ${IN_LIST} LIMIT 1)
    AND coalesce(cropCycleId, '') ${IN_LIST} AND status <> 'absent' ORDER BY date DESC LIMIT 1`
  return (await db.select('attendance', clause, [ids(crops), ids(crops)]))[0]
}

/** The link of the latest record of these jobs that names something on offer. */
export async function selectLastUsedLink(db: Reader, jobs: readonly Job[], offer: Offerable): Promise<Link | null> {
  if (offer.crops.length === 0 && !offer.animals) return null
  const kinds = jobs.filter((job) => job !== 'attendance')
  const entry = kinds.length > 0 ? await selectLastEntry(db, kinds, offer) : undefined
  const worked = jobs.includes('attendance') ? await selectLastWorked(db, offer) : undefined
  if (worked && (!entry || worked.date > entry.date)) return placeLink(worked)
  return entry ? linkOf(entry) : null
}
