import type { AttendanceStatus } from '@/domain/choices'
import type { Day } from '@/domain/days'
import { paise, sumPaise, type Paise } from '@/domain/money'
import { NO_PLACE, type Place } from '@/domain/schema/farms'
import type { WorkCategory } from '@/domain/schema/workCategories'
import type { Worker } from '@/domain/schema/workers'
import { isFilled, piecePay, type PiecePay } from '@/domain/work/piecePay'
import { isSaved, type PieceWork } from '@/domain/work/pieceWork'
import { workParts } from '@/domain/work/workParts'
import { attendancePay } from '@/domain/workers/wages'

/** What was done, where, and at what wage of its own. The category may still be unchosen. */
export interface Work extends Place {
  categoryId: string | null
  ratePaise: Paise | null
}

/** One worker's day while it is being marked. Its own work and status are those of the day's wage. */
export interface Mark extends Work {
  status: AttendanceStatus
  second: Work | null
  pieces: readonly PieceWork[]
}

export const NO_WORK: Work = { categoryId: null, ...NO_PLACE, ratePaise: null }
export const ABSENT: Mark = { ...NO_WORK, status: 'absent', second: null, pieces: [] }

/** Earns a day's wage, or half of one. */
export const hasWorked = ({ status }: Pick<Mark, 'status'>): boolean => status !== 'absent'

export const hasPieces = ({ pieces }: Pick<Mark, 'pieces'>): boolean => pieces.some(isFilled)

/** Was at work, however it is paid. */
export const hasCome = (mark: Mark): boolean => hasWorked(mark) || hasPieces(mark)

/** Piece work could once be saved without its work, and may stay so. */
export const needsWork = (piece: PieceWork): boolean => piece.categoryId === null && !isSaved(piece) && isFilled(piece)

export function lacksWork(mark: Mark): boolean {
  return workParts(mark).some(({ categoryId }) => categoryId === null) || mark.pieces.some(needsWork)
}

export function workOf({ categoryId, farmId, cropCycleId, ratePaise }: Work): Work {
  return { categoryId, farmId, cropCycleId, ratePaise }
}

/** An absent day has no work, whatever its record says, and only a present one has a second. */
export function markOf(worked: Omit<Mark, 'pieces'> | undefined, pieces: Mark['pieces'] = ABSENT.pieces): Mark {
  if (!worked || !hasWorked(worked)) return pieces.length === 0 ? ABSENT : { ...ABSENT, pieces }
  const second = worked.status === 'present' && worked.second ? workOf(worked.second) : null
  return { ...workOf(worked), status: worked.status, second, pieces }
}

/** What a day's wage, its second half and piece work all name. */
export type Task = Omit<Work, 'ratePaise'>

/** Each work that the mark is paid for. */
export const tasksOf = (mark: Mark): Task[] => [...workParts(mark), ...mark.pieces.filter(isFilled)]

/** Changes each work of a mark. The mark stays the same object when all of them do. */
export function mapTasks(mark: Mark, change: <Own extends Task>(task: Own) => Own): Mark {
  const worked = hasWorked(mark) ? change(mark) : mark
  const second = mark.second && change(mark.second)
  const pieces = mark.pieces.map(change)
  const isSame = worked === mark && second === mark.second && pieces.every((piece, at) => piece === mark.pieces[at])
  return isSame ? mark : { ...worked, second, pieces }
}

export function markPay(worker: Worker, date: Day, mark: Mark): Paise {
  const days = sumPaise(workParts(mark), ({ status, ratePaise }) => attendancePay(worker, { date, status, ratePaise }))
  return paise(days + sumPaise(mark.pieces, (piece) => piecePay(piece).amountPaise))
}

/** The first of the bad heads, weights and rates that a mark holds. */
export function markProblem({ pieces }: Pick<Mark, 'pieces'>): PiecePay['problem'] {
  return pieces.map((piece) => piecePay(piece).problem).find(Boolean) ?? null
}

/** A day before the start date can be marked. A worker who left without an end date is never offered. */
export function canBeMarked({ kind, active, endDate }: Worker, date: Day): boolean {
  return kind === 'daily' && (endDate === null ? active : date <= endDate)
}

/** Every record needs a category, so an absent day is filed under one that is in use. */
export function filingCategory(categories: readonly WorkCategory[], chosenId: string | null): string | null {
  return chosenId ?? (categories.find(({ archived }) => !archived) ?? categories[0])?.id ?? null
}
