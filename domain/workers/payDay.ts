import { offeredPayment } from '@/domain/accounts/payments'
import type { PaymentMode } from '@/domain/choices'
import type { Day } from '@/domain/days'
import { amountText, type Paise } from '@/domain/money'
import { amount } from '@/domain/schema/fields'
import { Invalid, type Problem } from '@/domain/schema/parser'
import type { WorkerPayment } from '@/domain/schema/workers'
import type { WorkerAccount } from '@/domain/workers/account'

interface LastPayment {
  lastPaidOn: Day | null
  /** Days worked after it, or ever when there was none. A half day counts as 0.5. */
  daysWorked: number
}

/** A worker who is owed something. */
export type Owed = WorkerAccount & LastPayment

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
}

export type LineChange = Partial<Pick<PayLine, 'ticked' | 'amount' | 'mode'>>

/** Annual and contract workers are seldom paid in full on the daily workers' pay day, so they start unticked. */
export function offeredLine({ worker, balancePaise }: WorkerAccount, id: string): PayLine {
  const offer = amountText(offeredPayment(balancePaise))
  return { id, workerId: worker.id, ticked: worker.kind === 'daily', amount: offer, mode: 'cash', balancePaise }
}

/**
 * Holds a sheet that may have been filled in days ago against what is owed now, so that nothing is paid unseen.
 * Whoever is no longer owed drops out. Whoever is newly owed, or owed less and so perhaps paid since, is unticked.
 */
export function currentLines(offered: readonly PayLine[], filled: readonly PayLine[]): PayLine[] {
  const byWorker = new Map(filled.map((line) => [line.workerId, line]))
  return offered.map((offer) => {
    const line = byWorker.get(offer.workerId)
    if (!line) return { ...offer, ticked: false }
    return offer.balancePaise < line.balancePaise ? { ...line, ticked: false, amount: offer.amount } : line
  })
}

/** Whether any balance has changed since the sheet was filled in. */
export function isOutdated(offered: readonly PayLine[], filled: readonly PayLine[]): boolean {
  const seen = new Map(filled.map(({ workerId, balancePaise }) => [workerId, balancePaise]))
  return seen.size !== offered.length || offered.some((offer) => seen.get(offer.workerId) !== offer.balancePaise)
}

/** Changes one worker's line, or with no id every line. A touched line counts as checked against today's balance. */
export function changeLines(
  offered: readonly PayLine[],
  filled: readonly PayLine[],
  change: LineChange,
  workerId?: string,
): PayLine[] {
  return currentLines(offered, filled).map((line, index) =>
    workerId === undefined || workerId === line.workerId
      ? { ...line, ...change, balancePaise: (offered[index] as PayLine).balancePaise }
      : line,
  )
}

/** A line with its amount read. */
export type ReadLine = { line: PayLine } & ({ paise: Paise; problem?: never } | { paise?: never; problem: Problem })

// A keystroke changes one line of hundreds, so the others are not read again.
const alreadyRead = new WeakMap<PayLine, ReadLine>()

export function readLine(line: PayLine, today: Day): ReadLine {
  const known = alreadyRead.get(line)
  if (known) return known
  const value = amount(line.amount, { from: 'form', today })
  const read = value instanceof Invalid ? { line, problem: value.problem } : { line, paise: value }
  alreadyRead.set(line, read)
  return read
}

/** The payments of the ticked lines whose amounts can be read. */
export function payDayPayments(
  lines: readonly ReadLine[],
  when: Pick<WorkerPayment, 'date' | 'createdAt'>,
): WorkerPayment[] {
  return lines.flatMap(({ line: { id, workerId, mode, ticked }, paise: amountPaise }) =>
    ticked && amountPaise
      ? [{ id, workerId, amountPaise, mode, isAdvance: false, keptPaise: null, note: null, ...when }]
      : [],
  )
}
