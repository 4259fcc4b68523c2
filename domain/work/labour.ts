import groupBy from 'lodash/groupBy'
import sumBy from 'lodash/sumBy'

import { paise, sumPaise, type Paise } from '@/domain/money'
import { holds, type Period } from '@/domain/periods'
import type { Worker } from '@/domain/schema/workers'
import { currentRate, DAYS_WORKED, tallyPay, type AttendanceTally } from '@/domain/workers/wages'

/** Prices the tallies of many workers, each at that worker's own rates. */
function tallyPricer(workers: readonly Worker[]): (tally: AttendanceTally) => Paise {
  const byId = new Map(workers.map((worker) => [worker.id, worker]))
  return (tally) => {
    const worker = byId.get(tally.workerId)
    if (!worker) throw new Error(`No worker ${tally.workerId}`)
    return tallyPay(worker, tally)
  }
}

export interface WorkTotal {
  categoryId: string
  /** A half day counts as 0.5. */
  days: number
  earnedPaise: Paise
}

/** Days and wages from attendance for each work category, the costliest first. */
export function labourByWork(
  workers: readonly Worker[],
  tallies: readonly (AttendanceTally & { categoryId: string })[],
): WorkTotal[] {
  const price = tallyPricer(workers)

  return Object.entries(groupBy(tallies, (tally) => tally.categoryId))
    .map(([categoryId, group]) => ({
      categoryId,
      days: sumBy(group, (tally) => DAYS_WORKED[tally.status] * tally.count),
      earnedPaise: sumPaise(group, price),
    }))
    .sort((a, b) => b.earnedPaise - a.earnedPaise)
}

/** Piece work, overtime or a bonus, or the sum of several. */
export interface Extra {
  amountPaise: Paise
}

export const extrasPay = (extras: readonly Extra[]): Paise => sumPaise(extras, (extra) => extra.amountPaise)

/** The work that names one farm or crop. */
interface LabourFacts {
  days: readonly AttendanceTally[]
  extras: readonly Extra[]
  isHere: (contract: Worker) => boolean
}

/** Gives what days, extras and contracts cost in a place, whether they have been paid yet or not. */
export function labourPricer(workers: readonly Worker[], period: Period): (facts: LabourFacts) => Paise {
  const price = tallyPricer(workers)
  const contracts = workers.filter((worker) => worker.kind === 'contract' && holds(period, worker.startDate))
  return ({ days, extras, isHere }) =>
    paise(sumPaise(days, price) + extrasPay(extras) + sumPaise(contracts.filter(isHere), currentRate))
}
