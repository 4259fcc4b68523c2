import sumBy from 'lodash/sumBy'

import { sumMeasures, type Measure } from '@/domain/accounts/totals'
import { sumPaise, type Paise } from '@/domain/money'
import type { Worker } from '@/domain/schema/workers'
import { hasCome, hasWorked, markPay } from '@/domain/work/marks'
import { measuresOf, piecePay } from '@/domain/work/piecePay'
import type { SavedSheet, SheetRow } from '@/domain/work/savedSheet'

/** What one day's marks come to. */
export interface Bill {
  /** Everyone at work: each named worker once, and a gang by its heads. */
  heads: number
  /** Those of them who are marked for half a day. */
  halves: number
  measures: Measure[]
  wagesPaise: Paise
}

/** A leader counts beside the gang's heads only with a day's wage of their own. */
export const headsAtWork = (gangHeads: number, hasDay: boolean): number =>
  gangHeads === 0 ? 1 : gangHeads + Number(hasDay)

/** Everyone who worked that day, given the listed `rows` as they stand. */
export function billOf({ date, hidden }: Pick<SavedSheet, 'date' | 'hidden'>, rows: readonly SheetRow[]): Bill {
  const came = [...rows, ...hidden].filter(({ mark }) => hasCome(mark))
  return {
    heads: sumBy(came, ({ mark }) =>
      headsAtWork(
        sumBy(mark.pieces, (piece) => piecePay(piece).heads),
        hasWorked(mark),
      ),
    ),
    halves: came.filter(({ mark }) => mark.status === 'half').length,
    measures: sumMeasures(came.flatMap(({ mark }) => mark.pieces.flatMap(measuresOf))),
    wagesPaise: sumPaise(came, ({ worker, mark }) => markPay(worker, date, mark)),
  }
}

/** A contractor's job and an annual hand's overtime show beside the sheet, but were never marked on it. */
export const hasAttendance = ({ kind }: Worker): boolean => kind === 'daily'

/** The wages that clearing a saved date takes away. */
export function clearedWages({ date, listed, hidden }: SavedSheet): Paise {
  return billOf({ date, hidden: hidden.filter(({ worker }) => hasAttendance(worker)) }, listed).wagesPaise
}
