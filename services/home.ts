import type { Book } from '@/db/engine/book'
import type { Reader } from '@/db/engine/reader'
import { selectLatestDay } from '@/db/queries/entries/entries'
import { totalDues, type Dues } from '@/domain/accounts/accounts'
import { laterDay, type Day } from '@/domain/days'
import type { DayBookLine } from '@/domain/entries/dayBook'
import type { Paise } from '@/domain/money'
import { totalCredit, type Credit } from '@/domain/parties/balances'
import { monthAround, type NamedPeriod } from '@/domain/periods'
import { hasFigures, type Totals } from '@/domain/reports/totals'
import type { DayBookNames } from '@/i18n/dayBookLines'
import { readDayBookNames, readDayBookPage } from '@/services/entries/dayBook'
import { readPartyAccounts } from '@/services/parties/accounts'
import { readSeasons } from '@/services/reports/seasons'
import { readLivestockTotals, readTotals } from '@/services/reports/totals'
import { readAccounts } from '@/services/workers/accounts'

const RECENT_LINES = 5
/** A bill's shares make one line, so more records are read than lines are shown. */
const RECENT_RECORDS = 3 * RECENT_LINES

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
  /** Null until there is a party. */
  credit: Credit | null
  hasFarm: boolean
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

type SeasonFigures = Pick<HomeFigures, 'season' | 'totals' | 'leading' | 'latestSeason' | 'second'>

async function addUpSeason(db: Reader, chosen: NamedPeriod | null, today: Day): Promise<SeasonFigures> {
  const { leading, others, latest: latestSeason } = await readSeasons(db, today)
  const season = chosen ?? leading
  const beside = [leading, ...others].filter(({ from }) => from !== season.from)
  const [totals, second] = await Promise.all([readTotals(db, { period: season, today }), readSecond(db, beside, today)])
  return { season, totals, leading, latestSeason, second }
}

/** For the `chosen` season, or else the leading one. */
export async function readHome(db: Reader, chosen: NamedPeriod | null, today: Day): Promise<HomeFigures> {
  const [seasonFigures, accounts, livestock, parties, farms, latestDay] = await Promise.all([
    addUpSeason(db, chosen, today),
    readAccounts(db, today),
    readLivestockTotals(db, monthAround(today)),
    readPartyAccounts(db),
    db.list('farms'),
    selectLatestDay(db),
  ])
  const latest = accounts.reduce((day, { worker }) => laterDay(day, worker.startDate), latestDay ?? today)
  return {
    ...seasonFigures,
    dues: totalDues(accounts),
    livestockNetPaise: livestock.all.netPaise,
    credit: parties.length > 0 ? totalCredit(parties) : null,
    hasFarm: farms.length > 0,
    futureDay: latest > today ? latest : null,
  }
}

/** The top of the day book, with the names that its lines need. */
export function readRecentLines(read: Book['read']): Promise<{ lines: DayBookLine[]; names: DayBookNames }> {
  return read(async (db) => {
    const [{ lines }, names] = await Promise.all([readDayBookPage(db, {}, RECENT_RECORDS), readDayBookNames(db)])
    return { lines: lines.slice(0, RECENT_LINES), names }
  })
}
