import sumBy from 'lodash/sumBy'

import { paise, sumPaise, type Paise } from '@/domain/money'
import type { Period } from '@/domain/periods'
import type { Worker } from '@/domain/schema/workers'
import { extrasPay, labourPricer, type Extra, type WorkTotal } from '@/domain/work/labour'

export interface LabourReport {
  work: readonly WorkTotal[]
  days: number
  extrasPaise: Paise
  contractsPaise: Paise
  /** For one farm this is its labour used. Yearly salaries belong to no work or farm, and are left out. */
  totalPaise: Paise
}

/** `work` and `extras` are already those of the period and farm. A null farm is all farms. */
export function labourReport(
  facts: { workers: readonly Worker[]; work: readonly WorkTotal[]; extras: readonly Extra[] },
  period: Period,
  farmId: string | null,
): LabourReport {
  const { workers, work, extras } = facts
  const extrasPaise = extrasPay(extras)
  const isHere = (contract: Worker): boolean => farmId === null || contract.farmId === farmId
  const contractsPaise = labourPricer(workers, period)({ days: [], extras: [], isHere })
  return {
    work,
    days: sumBy(work, 'days'),
    extrasPaise,
    contractsPaise,
    totalPaise: paise(sumPaise(work, (one) => one.earnedPaise) + extrasPaise + contractsPaise),
  }
}
