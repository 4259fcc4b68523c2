import type { Reader } from '@/db/engine/reader'
import { selectEntries, selectLatestDay } from '@/db/queries/entries/entries'
import { totalDues, type Dues } from '@/domain/accounts/accounts'
import { laterDay, type Day } from '@/domain/days'
import type { Paise } from '@/domain/money'
import { monthAround, type NamedPeriod } from '@/domain/periods'
import { hasFigures, type Totals } from '@/domain/reports/totals'
import type { Entry } from '@/domain/schema/entries'
import { TABLES } from '@/domain/schema/tables'
import type { Directory } from '@/i18n/labels'
import { readDirectory } from '@/services/directory'
import { readSeasons } from '@/services/reports/seasons'
import { readLivestockTotals, readTotals } from '@/services/reports/totals'
import { readAccounts } from '@/services/workers/accounts'

const RECENT_ENTRIES = 5

export interface HomeFigures {
  /** The season that `totals` are for. */
  season: NamedPeriod
  totals: Totals
  /** What Home opens on. */
  leading: NamedPeriod
  /** The last that the arrows reach. */
  latestSeason: NamedPeriod
  /** Another season that is under way. */
  second: { season: NamedPeriod; netPaise: Paise } | null
  dues: Dues
  /** This month's. */
  livestockNetPaise: Paise
  recent: readonly Entry[]
  directory: Directory
  /** No form takes a day after today, so one in the book means that the phone's date has gone back. */
  futureDay: Day | null
}

/** The first of `seasons` that has figures. */
async function readSecond(db: Reader, seasons: readonly NamedPeriod[], today: Day): Promise<HomeFigures['second']> {
  for (const season of seasons) {
    const totals = await readTotals(db, { period: season, today })
    if (hasFigures(totals)) return { season, netPaise: totals.netPaise }
  }
  return null
}

async function addUpHome(db: Reader, chosen: NamedPeriod | null, today: Day): Promise<HomeFigures> {
  const { leading, others, latest: latestSeason } = await readSeasons(db, today)
  const season = chosen ?? leading
  const beside = [leading, ...others].filter(({ from }) => from !== season.from)
  const [totals, second, accounts, livestock, recent, directory, latestDay] = await Promise.all([
    readTotals(db, { period: season, today }),
    readSecond(db, beside, today),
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
    leading,
    latestSeason,
    second,
    dues: totalDues(accounts),
    livestockNetPaise: livestock.all.netPaise,
    recent,
    directory,
    futureDay: latest > today ? latest : null,
  }
}

/** For the `chosen` season, or else the leading one. Remembered, so that a launch can ask before there is a screen. */
export function readHome(db: Reader, chosen: NamedPeriod | null, today: Day): Promise<HomeFigures> {
  const memo = { name: 'home', variant: `${chosen?.from} ${today}`, from: TABLES }
  return db.remember(memo, () => addUpHome(db, chosen, today))
}
