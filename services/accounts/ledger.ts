import type { Reader } from '@/db/engine/reader'
import type { Account } from '@/domain/accounts/accounts'
import { ledgerOf, type Ledger } from '@/domain/accounts/ledger'
import { ledgerTotals, type Item, type LedgerTotals } from '@/domain/accounts/totals'
import { addDays, FIRST_DAY, laterDay, type Day } from '@/domain/days'
import { ALL_TIME, monthAround, type Period } from '@/domain/periods'
import type { Directory } from '@/i18n/labels'
import type { AccountHolder, AccountSource } from '@/services/accounts/source'
import { readDirectory } from '@/services/directory'

/** One account, and the day on which it is read. */
export interface AccountQuery<Holder extends AccountHolder, Detail> {
  source: AccountSource<Holder, Detail>
  holder: Holder
  today: Day
}

async function readBefore<Holder extends AccountHolder, Detail>(
  db: Reader,
  { source, holder, today }: AccountQuery<Holder, Detail>,
  { from }: Period,
): Promise<Item[]> {
  return from > FIRST_DAY ? source.sums(db, holder, { from: FIRST_DAY, to: addDays(from, -1) }, today) : []
}

/** Loads one period's lines and the balance before them. */
export async function readLedger<Holder extends AccountHolder, Detail>(
  db: Reader,
  account: AccountQuery<Holder, Detail>,
  period: Period,
): Promise<Ledger<Detail>> {
  const { source, holder, today } = account
  return ledgerOf<Detail>(
    ...(await Promise.all([readBefore(db, account, period), source.movements(db, holder, period, today)])),
  )
}

/** A period's sums, without loading its lines. */
export async function readLedgerTotals<Holder extends AccountHolder, Detail>(
  db: Reader,
  account: AccountQuery<Holder, Detail>,
  period: Period,
): Promise<LedgerTotals> {
  const { source, holder, today } = account
  return ledgerTotals(...(await Promise.all([readBefore(db, account, period), source.sums(db, holder, period, today)])))
}

/** The account of every saved record. */
export async function readAccount<Holder extends AccountHolder, Detail>(
  db: Reader,
  account: AccountQuery<Holder, Detail>,
): Promise<Account> {
  return (await readLedgerTotals(db, account, ALL_TIME)).movement
}

/** What the farmer has asked to see of a ledger. */
interface LedgerView {
  period: Period
  /** At least this many of the period's latest lines are loaded. */
  leastLines: number
  withTotals: boolean
}

export interface LedgerPage<Holder, Detail> {
  holder: Holder
  /** Of all time, whatever the period. */
  account: Account
  /** The latest whole months of the period, opening on the true balance before them. */
  latest: Ledger<Detail>
  hasEarlier: boolean
  totals: LedgerTotals | null
  directory: Directory
  everyone: readonly Holder[]
}

/** Null when the holder is gone. */
export async function readLedgerPage<Holder extends AccountHolder, Detail>(
  db: Reader,
  source: AccountSource<Holder, Detail>,
  holderId: string,
  { period, leastLines, withTotals }: LedgerView,
  today: Day,
): Promise<LedgerPage<Holder, Detail> | null> {
  const [everyone, directory, date] = await Promise.all([
    source.list(db),
    readDirectory(db),
    source.dateBehind(db, holderId, period, leastLines),
  ])
  const holder = everyone.find(({ id }) => id === holderId)
  if (!holder) return null
  const query = { source, holder, today }
  const from = date === null ? period.from : laterDay(monthAround(date).from, period.from)
  const [account, latest, totals] = await Promise.all([
    readAccount(db, query),
    readLedger(db, query, { from, to: period.to }),
    withTotals ? readLedgerTotals(db, query, period) : null,
  ])
  return { holder, account, latest, hasEarlier: from > period.from, totals, directory, everyone }
}
