import { compare, inverseOf, writePreferences, writeRecords, type Change, type Receipt } from '@/db/engine/changes'
import type { Driver } from '@/db/engine/driver'
import type { Reader } from '@/db/engine/reader'
import type { Preferences } from '@/domain/preferences'
import { refuse, type Refusal, type Refused } from '@/domain/refusals'

/**
 * What a service makes of something that the farmer does: the changes, or a function that works them out, or refuses,
 * inside the write's own transaction. `Asks` is the kind of question that it may want answered first.
 */
export type Plan<Asks = never> =
  readonly Change[] | ((db: Reader) => Promise<readonly Change[] | Refused<Refusal | Asks>>)

interface Saved {
  saved: true
  receipt: Receipt
}

/** The answer to every write. An exception means that something broke, such as a full disk. */
export type Outcome<Asks = never> = Saved | Refused<Refusal | Asks>

/** A check of the records that a write is about to change. */
export type Check = (db: Reader, receipt: Receipt) => Promise<Refusal | null>

interface Writing<Asks> {
  plan: Plan<Asks>
  checks: readonly Check[]
  now: Date
}

interface Written extends Saved {
  /** As they now stand, so that they need not be read back. */
  preferences: Preferences
}

/** Writes the plan, with the count of changes that backups go by, or nothing if it is refused. Run it in a transaction. */
export async function writePlan<Asks>(
  driver: Driver,
  db: Reader,
  { plan, checks, now }: Writing<Asks>,
): Promise<Written | Refused<Refusal | Asks>> {
  const changes = typeof plan === 'function' ? await plan(db) : plan
  if ('reason' in changes) return changes
  const [receipt, before] = await Promise.all([compare(driver, changes), db.preferences()])
  for (const check of checks) {
    const refusal = await check(db, receipt)
    if (refusal) return refuse(refusal)
  }
  await writeRecords(driver, receipt)
  const stamp = { changeCount: before.changeCount + 1, firstChangeAt: before.firstChangeAt ?? now.toISOString() }
  const asked = changes.map((change) => ('preferences' in change ? change.preferences : null))
  const changed: Partial<Preferences> = Object.assign(receipt.length > 0 ? stamp : {}, ...asked)
  await writePreferences(driver, changed)
  return { saved: true, receipt, preferences: { ...before, ...changed } }
}

/** The plan that takes a write back, unless one of its records has changed since. */
export function undoPlan(driver: Driver, receipt: Receipt): Plan {
  return async () => {
    if ((await compare(driver, receipt)).length > 0) return refuse({ cause: 'movedOn' })
    return inverseOf(receipt)
  }
}
