import type { Reader } from '@/db/engine/reader'
import { LAST_DAY, type Day } from '@/domain/days'
import type { PartyAccount } from '@/domain/parties/balances'
import { seasonOfPeriod, type Period } from '@/domain/periods'
import type { WorkerAccount } from '@/domain/workers/account'
import { readPartyAccounts } from '@/services/parties/accounts'
import { readSeasons } from '@/services/reports/seasons'
import { readAccounts } from '@/services/workers/accounts'

/** Everyone's balance at the end of a period. */
interface ClosingBalances {
  /** The period's last day, or today while it is under way. */
  day: Day
  /** The last date that counts. Today's balances hold every saved record, as Home's do. */
  through: Day
  workers: readonly WorkerAccount[]
  parties: readonly PartyAccount[]
}

/** The season that Home leads with is still under way, though its dates may be over. */
export async function readClosingBalances(db: Reader, period: Period, today: Day): Promise<ClosingBalances> {
  const isLeading = seasonOfPeriod(period) !== null && (await readSeasons(db, today)).leading.from === period.from
  const [day, through] = isLeading || period.to >= today ? [today, LAST_DAY] : [period.to, period.to]
  const [workers, parties] = await Promise.all([readAccounts(db, today, through), readPartyAccounts(db, through)])
  return { day, through, workers, parties }
}
