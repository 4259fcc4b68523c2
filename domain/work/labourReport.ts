import groupBy from 'lodash/groupBy'
import sortBy from 'lodash/sortBy'

import { sumMeasures, type Measure } from '@/domain/accounts/totals'
import type { Paise } from '@/domain/money'
import { PERSON, totalWages, WAGE_SOURCES, type WageSource, type WageSum } from '@/domain/work/labour'

/** One work's days and extras together, or all the wages of one source that name no work. */
export interface LabourLine {
  categoryId: string | null
  /** `day` for a work. */
  source: WageSource
  /** A half day counts as 0.5, and each head of a gang as 1. */
  days: number
  /** Work paid by any other unit. */
  quantities: Measure[]
  earnedPaise: Paise
}

export interface LabourReport {
  /** The works first, the costliest leading. */
  lines: LabourLine[]
  days: number
  /** The wages in the expense of the same period and place. */
  totalPaise: Paise
}

function measuresOf(sums: readonly WageSum[]): Pick<LabourLine, 'days' | 'quantities'> {
  const measures = sumMeasures(sums.flatMap(({ measure }) => (measure?.quantity ? measure : [])))
  return {
    days: measures.find(({ unit }) => unit === PERSON)?.quantity ?? 0,
    quantities: measures.filter(({ unit }) => unit !== PERSON),
  }
}

/** `sums` must be split by `categoryId`. */
export function labourReport(sums: readonly WageSum[]): LabourReport {
  const groups = groupBy(sums, ({ source, categoryId }) => (categoryId ? `work ${categoryId}` : source))
  const lines = Object.values(groups).map((group): LabourLine => {
    const { categoryId = null, source } = group[0] as WageSum
    return {
      categoryId,
      source: categoryId ? 'attendance' : source,
      ...measuresOf(group),
      earnedPaise: totalWages(group),
    }
  })
  return {
    lines: sortBy(
      lines.filter(({ days, earnedPaise }) => days > 0 || earnedPaise !== 0),
      [({ source }) => WAGE_SOURCES.indexOf(source), ({ earnedPaise }) => -earnedPaise],
    ),
    days: measuresOf(sums).days,
    totalPaise: totalWages(sums),
  }
}
