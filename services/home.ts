import type { Reader } from '@/db/engine/reader'
import { selectEntries, selectLatestDay } from '@/db/queries/entries/entries'
import { totalDues, type Dues } from '@/domain/accounts/accounts'
import { laterDay, type Day } from '@/domain/days'
import type { Paise } from '@/domain/money'
import { monthAround, type NamedPeriod } from '@/domain/periods'
import type { Totals } from '@/domain/reports/totals'
import type { Entry } from '@/domain/schema/entries'
import { TABLES } from '@/domain/schema/tables'
import type { Directory } from '@/i18n/labels'
import { readDirectory } from '@/services/directory'
import { readLivestockTotals, readTotals } from '@/services/reports/totals'
import { readAccounts } from '@/services/workers/accounts'

const RECENT_ENTRIES = 5

export interface HomeFigures {
  /** The season that `totals` are for. */
  season: NamedPeriod
  totals: Totals
  dues: Dues
  /** This month's. */
  livestockNetPaise: Paise
  recent: readonly Entry[]
  directory: Directory
  /** No form takes a day after today, so one in the book means that the phone's date has gone back. */
  futureDay: Day | null
}

async function addUpHome(db: Reader, season: NamedPeriod, today: Day): Promise<HomeFigures> {
  const [totals, accounts, livestock, recent, directory, latestDay] = await Promise.all([
    readTotals(db, season),
    readAccounts(db, today),
    readLivestockTotals(db, monthAround(today)),
    selectEntries(db, {}, RECENT_ENTRIES),
    readDirectory(db),
    selectLatestDay(db),
  ])
  const latest = accounts.reduce((day, { worker }) => laterDay(day, worker.startDate), latestDay ?? today)
  return {
    season,
    totals,
    dues: totalDues(accounts),
    livestockNetPaise: livestock.all.netPaise,
    recent,
    directory,
    futureDay: latest > today ? latest : null,
  }
}

/** Remembered, so that a launch can ask for it before there is a screen to show it. */
export function readHome(db: Reader, season: NamedPeriod, today: Day): Promise<HomeFigures> {
  const memo = { name: 'home', variant: `${season.from} ${today}`, from: TABLES }
  return db.remember(memo, () => addUpHome(db, season, today))
}
