import { offeredPayment } from '@/domain/accounts/payments'
import type { PaymentMode } from '@/domain/choices'
import { LAST_DAY } from '@/domain/days'
import { amountText, paise, type Paise } from '@/domain/money'
import * as field from '@/domain/schema/fields'
import { Invalid, type Problem } from '@/domain/schema/parser'
import type { WorkerPayment } from '@/domain/schema/workers'
import type { WorkerAccount } from '@/domain/workers/account'
import { holdsAdvance, type Owed } from '@/domain/workers/payDay'

/** One worker's line of the pay day sheet, as it is being filled in. */
export interface PayLine {
  /** The payment's id, made up front so that it can be saved only once. */
  id: string
  workerId: string
  ticked: boolean
  amount: string
  mode: PaymentMode
  /** The balance that the farmer saw when the line was last touched. */
  balancePaise: Paise
  /** The amount that was offered. While `amount` is still that, it follows the sheet's date. */
  offer?: string
  /** For one who holds an advance: the wages since the last payment, and the part of them that is kept back. */
  recovery?: { earnedPaise: Paise; keep: string }
}

export type LineChange = Partial<Pick<PayLine, 'ticked' | 'amount' | 'mode'> & { keep: string }>

const readAmount = (text: string): Paise | Invalid => field.amount(text, { from: 'form', today: LAST_DAY })

/** Nothing typed keeps nothing. */
const readKeep = (text: string): number | Invalid =>
  field.optional(field.orZero(field.amount))(text, { from: 'form', today: LAST_DAY }) ?? 0

/** What `part` leaves of `whole`, as a box shows it. Empty while `part` cannot be read. */
const restOf = (whole: Paise, part: number | Invalid): string =>
  part instanceof Invalid ? '' : amountText(paise(Math.max(whole - part, 0)))

/** What is paid and what is kept add up to the wages, so typing either gives the other. */
function withChange(line: PayLine, { keep, ...change }: LineChange): PayLine {
  if (!line.recovery) return { ...line, ...change }
  const { earnedPaise } = line.recovery
  if (keep !== undefined)
    return { ...line, ...change, amount: restOf(earnedPaise, readKeep(keep)), recovery: { earnedPaise, keep } }
  if (change.amount === undefined) return { ...line, ...change }
  return { ...line, ...change, recovery: { earnedPaise, keep: restOf(earnedPaise, readAmount(change.amount)) } }
}

/** Only daily workers who are owed start ticked. The others are seldom paid in full on the same day. */
export function offeredLine(owed: Owed, id: string): PayLine {
  const { worker, balancePaise, duePaise, earnedSincePaise: earnedPaise, lastKeptPaise } = owed
  const line = { id, workerId: worker.id, mode: 'cash', balancePaise } as const
  if (!holdsAdvance(owed)) {
    const offer = amountText(offeredPayment(duePaise))
    return { ...line, ticked: worker.kind === 'daily', amount: offer, offer }
  }
  const keptPaise = paise(Math.min(lastKeptPaise ?? 0, earnedPaise))
  const offer = restOf(earnedPaise, keptPaise)
  return { ...line, ticked: false, amount: offer, offer, recovery: { earnedPaise, keep: amountText(keptPaise) } }
}

/** A filled line against what is offered now, whether the sheet's date has changed or the book has. */
function currentLine(offered: PayLine, line: PayLine): PayLine {
  const afresh = { ...offered, id: line.id, mode: line.mode, balancePaise: line.balancePaise }
  // One who is owed less may have been paid since.
  if (offered.balancePaise < line.balancePaise || !offered.recovery !== !line.recovery)
    return { ...afresh, ticked: false }
  if (offered.balancePaise !== line.balancePaise || offered.offer === line.offer) return line
  const redated = { ...afresh, ticked: line.ticked }
  if (line.recovery) return withChange(redated, { keep: line.recovery.keep })
  return line.amount === line.offer ? redated : line
}

/**
 * Holds a sheet that may have been filled in days ago against what is owed now, so that nothing is paid unseen.
 * Whoever is no longer owed drops out, and whoever is newly owed is unticked.
 */
export function currentLines(offered: readonly PayLine[], filled: readonly PayLine[]): PayLine[] {
  const filledFor = new Map(filled.map((line) => [line.workerId, line]))
  return offered.map((offer) => {
    const line = filledFor.get(offer.workerId)
    return line ? currentLine(offer, line) : { ...offer, ticked: false }
  })
}

/** Gives whether a line was filled in at its worker's present balance. */
function freshnessAgainst(accounts: readonly WorkerAccount[]): (line: PayLine) => boolean {
  const balances = new Map(accounts.map(({ worker, balancePaise }) => [worker.id, balancePaise]))
  return (line) => balances.get(line.workerId) === line.balancePaise
}

/** What is offered on the sheet's date, and everyone's account as it stands. */
interface PayDayOffer {
  offered: readonly PayLine[]
  accounts: readonly WorkerAccount[]
}

/** Whether any balance has changed since the sheet was filled in. */
export function isOutdated({ offered, accounts }: PayDayOffer, filled: readonly PayLine[]): boolean {
  const seen = new Set(filled.map(({ workerId }) => workerId))
  return !filled.every(freshnessAgainst(accounts)) || offered.some(({ workerId }) => !seen.has(workerId))
}

/**
 * Changes these workers' lines, which then count as checked against the present balance. The lines that only the
 * sheet's date hides are kept, for when it changes back.
 */
export function changeLines(
  { offered, accounts }: PayDayOffer,
  filled: readonly PayLine[],
  change: LineChange,
  workerIds: readonly string[],
): PayLine[] {
  const [changing, listed] = [new Set(workerIds), new Set(offered.map(({ workerId }) => workerId))]
  const lines = currentLines(offered, filled).map((line, index) =>
    changing.has(line.workerId)
      ? { ...withChange(line, change), balancePaise: (offered[index] as PayLine).balancePaise }
      : line,
  )
  return [...lines, ...filled.filter(({ workerId }) => !listed.has(workerId)).filter(freshnessAgainst(accounts))]
}

/** A line with its amount read. */
export type ReadLine = { line: PayLine } & ({ paise: Paise; problem?: never } | { paise?: never; problem: Problem })

// A keystroke changes one line of hundreds, so the others are not read again.
const alreadyRead = new WeakMap<PayLine, ReadLine>()

export function readLine(line: PayLine): ReadLine {
  const known = alreadyRead.get(line)
  if (known) return known
  const keep = readKeep(line.recovery?.keep ?? '')
  const value = keep instanceof Invalid ? keep : readAmount(line.amount)
  const read = value instanceof Invalid ? { line, problem: value.problem } : { line, paise: value }
  alreadyRead.set(line, read)
  return read
}

/** The payments of the ticked lines whose amounts can be read. One that is above the wages keeps nothing back. */
export function payDayPayments(
  lines: readonly ReadLine[],
  when: Pick<WorkerPayment, 'date' | 'createdAt'>,
): WorkerPayment[] {
  return lines.flatMap(({ line: { id, workerId, mode, ticked, recovery }, paise: amountPaise }) => {
    if (!ticked || !amountPaise) return []
    const keptPaise = recovery && amountPaise <= recovery.earnedPaise ? paise(recovery.earnedPaise - amountPaise) : null
    return [{ id, workerId, amountPaise, mode, isAdvance: false, keptPaise, note: null, ...when }]
  })
}
