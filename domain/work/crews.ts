import groupBy from 'lodash/groupBy'
import maxBy from 'lodash/maxBy'

import { amountText } from '@/domain/money'
import { sameData } from '@/domain/sameData'
import { ABSENT, hasWorked, needsWork, NO_WORK, workOf, type Mark, type Work } from '@/domain/work/marks'
import { isFilled, piecePay } from '@/domain/work/piecePay'
import { atRate, hasHeads, isMeasured, type PieceLine, type PieceWork } from '@/domain/work/pieceWork'

/** What the next lines to be marked take. With a `unit` each takes a quantity, and the rate is for one unit. */
export interface Crew extends Work {
  unit: string | null
}

export type Pay = Pick<Crew, 'ratePaise' | 'unit'>

const OWN_RATE: Pay = { ratePaise: null, unit: null }
export const NO_CREW: Crew = { ...NO_WORK, unit: null }

export function usualPay(category: Pay | undefined): Pay {
  return category ? { ratePaise: category.ratePaise, unit: category.unit } : OWN_RATE
}

/** What a crew gives a day's wage. A rate for a kilo is no wage for a day. */
export const dayWorkOf = (crew: Crew): Work => ({
  ...workOf(crew),
  ratePaise: crew.unit === null ? crew.ratePaise : null,
})

function pieceCrew(piece: PieceWork): Crew {
  const { categoryId, farmId, cropCycleId, lines } = piece
  const index = hasHeads(piece) ? -1 : lines.findIndex(isMeasured)
  const unit = lines[index]?.unit ?? null
  return {
    categoryId,
    farmId,
    cropCycleId,
    unit,
    ratePaise: unit ? (piecePay(piece).lines[index]?.ratePaise ?? null) : null,
  }
}

/** The crews that a line was marked with. */
export function crewsOf(mark: Mark): Crew[] {
  const byWage = hasWorked(mark) ? [{ ...workOf(mark), unit: null }] : []
  return [...byWage, ...mark.pieces.filter(isFilled).map(pieceCrew)]
}

/** The crew that most of these belong to. Work by the day comes before work by quantity, whose lines show it anyway. */
export function commonestCrew(crews: readonly Crew[]): Crew {
  const named = crews.filter(({ categoryId }) => categoryId !== null)
  const byTheDay = named.filter(({ unit }) => unit === null)
  const groups = groupBy(byTheDay.length > 0 ? byTheDay : named, (crew) => JSON.stringify([workOf(crew), crew.unit]))
  return maxBy(Object.values(groups), 'length')?.[0] ?? NO_CREW
}

/**
 * Gives a line part of a crew's work. A crew by quantity moves only quantities; any other moves the day's wage and a
 * gang's heads, which keep the gang's own rates.
 */
export function withCrew(mark: Mark, change: Partial<Crew>, { unit }: Pick<Crew, 'unit'>): Mark {
  const { unit: _unit, ...work } = change
  const { ratePaise: _rate, ...task } = work
  const pieces = mark.pieces.map((piece) => {
    if (hasHeads(piece) !== (unit === null)) return piece
    return {
      ...piece,
      ...task,
      lines: unit && change.ratePaise ? atRate(piece.lines, unit, change.ratePaise) : piece.lines,
    }
  })
  const byWage = unit === null && hasWorked(mark) && work
  const moved = { ...mark, ...byWage, pieces }
  return sameData(moved, mark) ? mark : moved
}

/** Gives a line what it was marked without: the work, and the rate of a quantity. */
export function completed(mark: Mark, crew: Crew): Mark {
  const { categoryId, ratePaise, unit } = crew
  const needsRate = (line: PieceLine): boolean => isMeasured(line) && line.unit === unit && line.price === ''
  const pieces = mark.pieces.map((piece) => ({
    ...piece,
    ...(needsWork(piece) && { categoryId }),
    lines: piece.lines.map((line) => (needsRate(line) ? { ...line, price: amountText(ratePaise) } : line)),
  }))
  const isNameless = hasWorked(mark) && mark.categoryId === null && categoryId !== null
  // Those who were marked before a work by quantity was chosen wait for their quantity, and earn no day's wage.
  const byWage = isNameless && (unit === null ? { categoryId, ratePaise: mark.ratePaise ?? ratePaise } : ABSENT)
  const second = mark.second && { ...mark.second, categoryId: mark.second.categoryId ?? categoryId }
  const whole = { ...mark, second, ...byWage, pieces }
  return sameData(whole, mark) ? mark : whole
}
