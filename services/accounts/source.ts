import type { Reader } from '@/db/engine/reader'
import type { DatedMovement } from '@/domain/accounts/ledger'
import type { Item } from '@/domain/accounts/totals'
import type { Day } from '@/domain/days'
import type { Paise } from '@/domain/money'
import type { Period } from '@/domain/periods'
import type { Wording } from '@/i18n/accountWording'
import type { Directory } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'

/** Whoever an account is kept with. */
export interface AccountHolder {
  id: string
  name: string
  phone: string | null
}

/**
 * What one kind of account supplies to get a ledger, a payment form and a statement. Every saved record counts,
 * whatever `today` is, and an opening balance counts as dated `FIRST_DAY`.
 */
export interface AccountSource<Holder extends AccountHolder, Detail> {
  /** In the order added. */
  list: (db: Reader) => Promise<readonly Holder[]>
  /** A period's movements, one for each line. */
  movements: (db: Reader, holder: Holder, period: Period, today: Day) => Promise<(Detail & DatedMovement)[]>
  /** The same movements added up by SQL, for when there are too many to read. */
  sums: (db: Reader, holder: Holder, period: Period, today: Day) => Promise<Item[]>
  /** The date of the record that has `count` later ones in the period. Null when there are no more than `count`. */
  dateBehind: (db: Reader, holderId: string, period: Period, count: number) => Promise<Day | null>
  /** The date of the last line, in one ledger or else in any. */
  lastDate: (db: Reader, holder: Holder | null, today: Day) => Promise<Day | null>
  /** Counts the period's lines in one ledger or else in all, and then gives any holder's count. */
  countLines: (db: Reader, holder: Holder | null, period: Period, today: Day) => Promise<(holder: Holder) => number>
  /** Everyone's balance at the end of `day`, in the order of `list`. */
  balances: (db: Reader, day: Day, today: Day) => Promise<readonly { balancePaise: Paise }[]>
  wording: (t: Translate, directory: Directory, everyone: readonly Holder[]) => Wording<Holder, Detail>
}
