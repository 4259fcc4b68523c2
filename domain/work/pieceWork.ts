// Work that is paid by the head or by quantity, as it is typed. Each line becomes one `extra` adjustment.
import groupBy from 'lodash/groupBy'
import sortBy from 'lodash/sortBy'
import sumBy from 'lodash/sumBy'

import { MAX_AMOUNT_PAISE } from '@/constants/limits'
import { GANG_PARTS, type GangPart } from '@/domain/choices'
import type { Day } from '@/domain/days'
import { amountText, paise, ZERO, type Paise } from '@/domain/money'
import { quantityText } from '@/domain/numbers'
import { sameData } from '@/domain/sameData'
import type { Place } from '@/domain/schema/farms'
import type { Worker, WorkerAdjustment } from '@/domain/schema/workers'
import { PERSON } from '@/domain/work/labour'
import { pieceWorkPay } from '@/domain/workers/adjustments'
import { rateOn } from '@/domain/workers/wages'

export interface PieceLine {
  /** The record that the line stands for, as it was when the line was opened. */
  saved: WorkerAdjustment | null
  gangPart: GangPart | null
  /** What `price` is for: one of `unit`, one of the gang's heads, or the whole line. */
  per: 'unit' | 'head' | 'line'
  price: string
  /** Null for a commission or a fare. */
  quantity: string | null
  unit: string | null
}

/** One worker's or gang's lines for one work and place on one day. */
export interface PieceWork extends Place {
  categoryId: string | null
  lines: readonly PieceLine[]
  /** The farmer has taken it off the day. It earns nothing, and saving deletes its records. */
  isRemoved?: boolean
}

export const isHeads = ({ unit }: Pick<PieceLine, 'unit'>): boolean => unit === PERSON

/** A gang's heads, commission or fare. */
export const isGangLine = (record: WorkerAdjustment): boolean =>
  record.kind === 'extra' && (record.gangPart !== null || (isHeads(record) && record.quantity !== null))

export const hasHeads = ({ lines }: PieceWork): boolean => lines.some(isHeads)

/** Kilos, bags or any other quantity that is not people. */
export const isMeasured = (line: PieceLine): boolean => line.quantity !== null && !isHeads(line)

export const hasCount = ({ lines }: PieceWork): boolean => lines.some(({ quantity }) => quantity !== null)

export const isSaved = ({ lines }: PieceWork): boolean => lines.some(({ saved }) => saved !== null)

const blankLine = (gangPart: GangPart | null, per: PieceLine['per'], price: Paise | null): PieceLine => ({
  saved: null,
  gangPart,
  per,
  price: amountText(price),
  quantity: null,
  unit: null,
})

const quantityLine = (unit: string, rate: Paise | null, gangPart: GangPart | null = null): PieceLine => ({
  ...blankLine(gangPart, 'unit', rate),
  quantity: '',
  unit,
})

function headLines(worker: Worker, date: Day): PieceLine[] {
  const [rate, menRate] = [rateOn(worker, date), worker.gang?.menRatePaise]
  if (!menRate) return [quantityLine(PERSON, rate)]
  return [quantityLine(PERSON, rate, 'women'), quantityLine(PERSON, menRate, 'men')]
}

/** The commission and the fare, at their usual amounts or else empty. */
function leaderLines({ gang }: Worker, amounts: 'usual' | 'empty'): PieceLine[] {
  const usual = amounts === 'usual' ? gang : null
  return [
    blankLine('commission', gang?.commissionPer === 'head' ? 'head' : 'line', usual?.commissionPaise ?? null),
    blankLine('fare', 'line', usual?.farePaise ?? null),
  ]
}

type Task = Pick<PieceWork, 'categoryId' | 'farmId' | 'cropCycleId'>

const taskOf = ({ categoryId, farmId, cropCycleId }: Task): Task => ({ categoryId, farmId, cropCycleId })

export const isSameTask = (one: Task, other: Task): boolean => sameData(taskOf(one), taskOf(other))

/** A gang's work on its usual terms, waiting for the head count. What is given by the day is given once, with `others`. */
export function newGangWork(task: Task, worker: Worker, date: Day, others: readonly PieceWork[] = []): PieceWork {
  const given = others.flatMap(({ lines, isRemoved }) => (isRemoved ? [] : lines.filter(({ price }) => price !== '')))
  const leader = leaderLines(worker, 'usual').map((line) =>
    line.per === 'line' && given.some(({ gangPart }) => gangPart === line.gangPart) ? { ...line, price: '' } : line,
  )
  return { ...taskOf(task), lines: [...headLines(worker, date), ...leader] }
}

/** Beside a weight there are no heads, so a commission is a plain amount. */
const leaderLinesByWeight = ({ gang }: Worker): PieceLine[] =>
  gang ? [blankLine('commission', 'line', null), blankLine('fare', 'line', null)] : []

/** Waits for the quantity. A gang may be given a commission and a fare for it, but gets none unasked. */
export function newMeasuredWork(task: Task, unit: string, rate: Paise | null, worker: Worker): PieceWork {
  return { ...taskOf(task), lines: [quantityLine(unit, rate), ...leaderLinesByWeight(worker)] }
}

/** A line is priced by a rate only where that gives its saved amount back, so that opening it changes no figure. */
function savedLine(record: WorkerAdjustment, heads: number): PieceLine {
  const { quantity, unit, gangPart, amountPaise } = record
  const count = quantity ?? (gangPart === 'commission' && record.ratePaise !== null ? heads : 0)
  const rate = record.ratePaise ?? (count >= 0.001 ? paise(Math.round(amountPaise / count)) : ZERO)
  const pay = pieceWorkPay(count, rate)
  const byRate = pay.ok && pay.paise === amountPaise && rate <= MAX_AMOUNT_PAISE
  return {
    saved: record,
    gangPart,
    per: !byRate ? 'line' : quantity === null ? 'head' : 'unit',
    price: amountText(byRate ? rate : amountPaise),
    quantity: quantity === null ? null : quantityText(quantity),
    unit: quantity === null ? null : unit,
  }
}

const placeInOrder = ({ gangPart, quantity }: PieceLine): number =>
  gangPart === null ? (quantity === null ? GANG_PARTS.length : -1) : GANG_PARTS.indexOf(gangPart)

/** Adds the empty lines that a gang's day could still be given: men who came late, a forgotten fare. */
function withSpareLines(work: PieceWork, worker: Worker, date: Day): PieceWork {
  const has = (part: GangPart | null): boolean => work.lines.some(({ gangPart }) => gangPart === part)
  const heads = hasHeads(work) && (has('women') || has('men')) ? headLines(worker, date) : []
  const leader = hasHeads(work) ? leaderLines(worker, 'empty') : leaderLinesByWeight(worker)
  const spare = [...heads, ...leader].filter(({ gangPart }) => gangPart && !has(gangPart))
  return { ...work, lines: sortBy([...work.lines, ...spare], placeInOrder) }
}

/** One worker's saved piece work of one day, by work and place. */
export function savedPieceWork(records: readonly WorkerAdjustment[], worker: Worker, date: Day): PieceWork[] {
  return Object.values(groupBy(records, (record) => JSON.stringify(taskOf(record)))).flatMap((group) => {
    const heads = sumBy(group.filter(isHeads), ({ quantity }) => quantity ?? 0)
    const lines = group.map((record) => savedLine(record, heads))
    return group[0] ? withSpareLines({ ...taskOf(group[0]), lines }, worker, date) : []
  })
}

/** An earlier day's heads, commission and fare for a new day, at the gang's rates of that day. Weights are left empty. */
export function repeatedPieceWork(work: PieceWork, worker: Worker, date: Day): PieceWork {
  const usual = worker.gang ? headLines(worker, date) : []
  const heads = work.lines.filter(isHeads)
  const lines = work.lines.map((line): PieceLine => {
    const isOnlyOne = heads.filter(({ gangPart }) => gangPart === line.gangPart).length === 1
    const rate = isHeads(line) && isOnlyOne && usual.find(({ gangPart }) => gangPart === line.gangPart)
    return {
      ...line,
      saved: null,
      ...(rate && { per: 'unit', price: rate.price }),
      ...(isMeasured(line) && { quantity: '' }),
    }
  })
  return { ...work, lines }
}

export function withLine(work: PieceWork, index: number, change: Partial<PieceLine>): PieceWork {
  return { ...work, lines: work.lines.map((line, at) => (at === index ? { ...line, ...change } : line)) }
}

/** Gives a rate to the lines that are not heads, commission or fare. */
export function atRate(lines: readonly PieceLine[], unit: string, rate: Paise | null): PieceLine[] {
  return lines.map((line) => (isMeasured(line) ? { ...line, unit, per: 'unit', price: amountText(rate) } : line))
}
