import type { Day } from '@/domain/days'
import { amountText, type Paise } from '@/domain/money'
import * as field from '@/domain/schema/fields'
import { optional } from '@/domain/schema/fields'
import { recordParser, type FormValues, type Parsed, type RecordParser, type Source } from '@/domain/schema/parser'
import type { Worker } from '@/domain/schema/workers'
import { linePiece } from '@/domain/work/attendanceSheet'
import { dayWorkOf, type Crew, type Pay } from '@/domain/work/crews'
import { usualPayOf, type Choices } from '@/domain/work/markChoices'
import {
  hasPieces,
  hasWorked,
  markOf,
  markPay,
  markProblem,
  needsWork,
  NO_WORK,
  workOf,
  type Mark,
  type Task,
  type Work,
} from '@/domain/work/marks'
import { isFilled } from '@/domain/work/piecePay'
import { atRate, isSaved, newMeasuredWork, type PieceWork } from '@/domain/work/pieceWork'
import type { SheetRow } from '@/domain/work/savedSheet'
import { USUAL_UNIT } from '@/domain/workers/adjustments'

export type WorkValues = FormValues<Work>

/** One worker's day in a form. */
export interface MarkValues extends WorkValues, Pick<Mark, 'status' | 'pieces'> {
  second: WorkValues | null
}

export const workValues = (work: Work): WorkValues => ({ ...workOf(work), ratePaise: amountText(work.ratePaise) })

function markValues(mark: Mark): MarkValues {
  const { status, second, pieces } = mark
  return { ...workValues(mark), status, second: second && workValues(second), pieces }
}

const wage = { ratePaise: optional(field.amount) }

/** How a work is paid, in a form. */
interface PayValues {
  ratePaise: string
  unit: string | null
}

export const payValues = ({ ratePaise, unit }: Pay): PayValues => ({ ratePaise: amountText(ratePaise), unit })

export const parsePay = recordParser<Pay>({ ...wage, unit: optional(field.name) }, ({ unit, ratePaise }) =>
  unit && ratePaise === null ? { ratePaise: 'required' } : null,
)

const place = { farmId: optional(field.id), cropCycleId: optional(field.id) }

/** The work of one person who came. */
export const parseWork = recordParser<Work>({ categoryId: field.id, ...place, ...wage })

const parseWorkSoFar = recordParser<Work>({ categoryId: optional(field.id), ...place, ...wage })

export const parseSheetDate = recordParser<{ date: Day }>({ date: field.pastDay })

/** What was typed for a work does not matter once the status has taken that work away. */
function readMark(values: MarkValues, source: Source, parse: RecordParser<Work>): Parsed<Mark> {
  const { status, pieces } = values
  const first = hasWorked(values) ? parse(values, source) : ({ ok: true, record: NO_WORK } as const)
  if (!first.ok) return first
  const second = status === 'present' && values.second ? parse(values.second, source) : null
  if (second && !second.ok) return { ok: false, problems: { second: Object.values(second.problems)[0] } }
  const problem = markProblem(values)?.problem
  if (problem) return { ok: false, problems: { pieces: problem } }
  const kept = pieces.filter((piece) => isFilled(piece) || isSaved(piece))
  return { ok: true, record: markOf({ ...first.record, status, second: second && second.record }, kept) }
}

export function parseMark(values: MarkValues, source: Source): Parsed<Mark> {
  const mark = readMark(values, source, parseWork)
  return mark.ok && values.pieces.some(needsWork) ? { ok: false, problems: { pieces: 'notChosen' } } : mark
}

/** What the day earns as it is typed so far; null while a figure cannot be read. */
export function typedPay(worker: Worker, date: Day, values: MarkValues): Paise | null {
  const mark = readMark(values, { from: 'form', today: date }, parseWorkSoFar)
  return mark.ok ? markPay(worker, date, mark.record) : null
}

/** Choosing a work for a day's wage gives it that work's usual wage, unless another has been typed. */
export function withWork(choices: Choices, values: WorkValues, categoryId: string): Partial<WorkValues> {
  const usualWage = (id: string | null): string =>
    amountText(dayWorkOf({ ...NO_WORK, ...usualPayOf(choices, id) }).ratePaise)
  const isTyped = values.ratePaise !== '' && values.ratePaise !== usualWage(values.categoryId)
  return { categoryId, ...(!isTyped && { ratePaise: usualWage(categoryId) }) }
}

/** Choosing a work that is usually paid by quantity gives a quantity its unit and rate. */
export function withPieceWork(choices: Choices, piece: PieceWork, categoryId: string): PieceWork {
  const { unit, ratePaise } = usualPayOf(choices, categoryId)
  if (unit === null || categoryId === piece.categoryId) return { ...piece, categoryId }
  return { ...piece, categoryId, lines: atRate(piece.lines, unit, ratePaise) }
}

/** An empty quantity of this work, at its usual rate if it has one. */
export function newQuantityOf(choices: Choices, worker: Worker, task: Task): PieceWork {
  const { unit, ratePaise } = usualPayOf(choices, task.categoryId)
  return newMeasuredWork(task, unit ?? USUAL_UNIT, unit === null ? null : ratePaise, worker)
}

/** A day that is given a work by quantity turns into that quantity, and earns no day's wage. */
export function withDayChange(
  choices: Choices,
  worker: Worker,
  values: MarkValues,
  change: Partial<WorkValues>,
): Partial<MarkValues> {
  const { categoryId } = change
  const hasOwnLine = values.pieces.some((piece) => !piece.isRemoved && piece.categoryId === categoryId)
  if (!categoryId || categoryId === values.categoryId || hasOwnLine || usualPayOf(choices, categoryId).unit === null)
    return change
  const piece = newQuantityOf(choices, worker, { ...values, categoryId })
  return { ...change, status: 'absent', second: null, pieces: [...values.pieces, piece] }
}

/** A row as its form opens. One that is not marked is ready with the crew's work, and with the boxes of its line. */
export function startingValues(row: SheetRow, crew: Crew, date: Day): MarkValues {
  const { mark } = row
  if (hasWorked(mark)) return markValues(mark)
  const piece = hasPieces(mark) ? null : linePiece(row, crew, date)
  const pieces = piece && !mark.pieces.includes(piece) ? [...mark.pieces, piece] : mark.pieces
  return markValues({ ...mark, ...dayWorkOf(crew), pieces })
}
