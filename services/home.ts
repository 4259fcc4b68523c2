import type { Reader } from '@/db/reader'
import { totalDues, type Dues } from '@/domain/accounts'
import type { Day } from '@/domain/days'
import type { Period } from '@/domain/periods'
import type { Totals } from '@/domain/totals'
import { readAccounts } from '@/services/accounts'
import { readTotals } from '@/services/totals'

export interface HomeFigures {
  season: Totals
  dues: Dues
}

export async function readHome(db: Reader, season: Period, today: Day): Promise<HomeFigures> {
  const [totals, accounts] = await Promise.all([readTotals(db, season), readAccounts(db, today)])
  return { season: totals, dues: totalDues(accounts) }
}
