import groupBy from 'lodash/groupBy'

import { sumMeasures, type LedgerTotals } from '@/domain/accounts/totals'
import { ADJUSTMENT_KINDS, GANG_PARTS, isOneOf, PAYMENT_MODES, type AdjustmentKind } from '@/domain/choices'
import { dayOfMonth, type Day } from '@/domain/days'
import { formatMoney, formatMoneyShort, unsigned, ZERO, type Paise } from '@/domain/money'
import type { Worker, WorkerAdjustment } from '@/domain/schema/workers'
import { isAlreadyPaid } from '@/domain/workers/account'
import {
  adjustmentHeading,
  DAYS_OFF,
  FIXED_PAY,
  UNNAMED_QUANTITY,
  WORK_HEADING,
  type WorkerDetail,
  type WorkerLedgerLine,
} from '@/domain/workers/movements'
import { isAway } from '@/domain/workers/rates'
import { payKindOf } from '@/domain/workers/wages'
import { balanceLabel, measuresLabel, type LineWords, type Wording } from '@/i18n/accountWording'
import { dayLabel, monthLabel, rangeLabel } from '@/i18n/dates'
import { daysLabel, joined, placeLabel, workLabelOf, type Directory } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'
import { kindLabel, namesakeHint, rateLabel, workerCaption } from '@/i18n/workerLabels'

/** 42 kg × ₹10; empty when there is no quantity. */
function pieceWorkLabel(t: Translate, piece: Pick<WorkerAdjustment, 'quantity' | 'unit' | 'ratePaise'>): string {
  if (piece.quantity === null) return ''
  const quantity = measuresLabel(t, [{ quantity: piece.quantity, unit: piece.unit }])
  return piece.ratePaise === null ? quantity : `${quantity} × ${formatMoneyShort(piece.ratePaise)}`
}

/** For a contract worker an extra is another job, and an opening advance is what was already paid. */
function adjustmentLabel(t: Translate, worker: Worker, kind: AdjustmentKind): string {
  if (isAlreadyPaid(worker, kind)) return t('ledger.lines.alreadyPaid')
  return t(kind === 'extra' && worker.kind === 'contract' ? 'ledger.lines.job' : `adjustmentKinds.${kind}`)
}

function workerLineWords(t: Translate, directory: Directory, worker: Worker, line: WorkerLedgerLine): LineWords {
  switch (line.type) {
    case 'attendance': {
      const { attendance } = line
      const [isHalf, hasOwnWage] = [attendance.status === 'half', attendance.ratePaise !== null]
      const rate = formatMoneyShort(line.ratePaise)
      return {
        title: joined(
          workLabelOf(t, directory, attendance.categoryId),
          isHalf && t(line.half === 'second' ? 'attendance.day.secondHalf' : 'statuses.half'),
        ),
        detail: joined(
          hasOwnWage ? t('ledger.lines.ownWage', { rate }) : isHalf && rateLabel(t, 'daily', line.ratePaise),
          placeLabel(t, directory, attendance, line.date),
        ),
      }
    }
    case 'salary': {
      const { span, days } = line
      const rate = !isAway(span) && rateLabel(t, payKindOf(worker), span.ratePaise)
      return {
        title: t(isAway(span) ? 'common.away' : 'ledger.lines.salary'),
        detail: joined(rangeLabel(t, span), daysLabel(t, days), rate),
      }
    }
    case 'contract':
      return { title: t('workerKinds.contract'), detail: joined(worker.note, placeLabel(t, directory, worker)) }
    case 'payment': {
      const { isAdvance, mode, note } = line.payment
      return {
        title: joined(t(isAdvance ? 'common.advance' : 'common.payment'), t(`modes.${mode}`)),
        detail: note ?? '',
      }
    }
    case 'adjustment': {
      const { adjustment } = line
      const heading = adjustmentHeading(worker, adjustment)
      const { gangPart, quantity, ratePaise } = adjustment
      return {
        title: joined(
          headingLabel(t, directory, worker, heading),
          quantity !== null && gangPart && t(`attendance.gang.${gangPart}`),
        ),
        detail: joined(
          pieceWorkLabel(t, adjustment),
          gangPart === 'commission' &&
            ratePaise !== null &&
            t('attendance.gang.oneRate', { amount: formatMoneyShort(ratePaise) }),
          !heading.startsWith(WORK_HEADING) && workLabelOf(t, directory, adjustment.categoryId),
          adjustment.note,
          placeLabel(t, directory, adjustment, line.date),
        ),
      }
    }
  }
}

export function headingLabel(t: Translate, directory: Directory, worker: Worker, heading: string): string {
  if (heading === FIXED_PAY) return t(worker.kind === 'contract' ? 'workerKinds.contract' : 'ledger.lines.salary')
  if (heading === DAYS_OFF) return t('ledger.lines.daysOff')
  if (heading === UNNAMED_QUANTITY) return t('ledger.extra.piece')
  if (isOneOf(GANG_PARTS, heading)) return t(`attendance.gang.${heading}`)
  if (isOneOf(PAYMENT_MODES, heading)) return t(`modes.${heading}`)
  if (isOneOf(ADJUSTMENT_KINDS, heading)) return adjustmentLabel(t, worker, heading)
  return workLabelOf(t, directory, heading.slice(WORK_HEADING.length))
}

/** Whether only what was already paid takes a balance below zero. It may not have been handed over by then. */
const isPaidAhead = (balancePaise: Paise, alreadyPaidPaise: Paise): boolean =>
  balancePaise < 0 && balancePaise + alreadyPaidPaise >= 0

function paidAheadCaveat(t: Translate, worker: Worker, totals: LedgerTotals): string {
  const { broughtForwardPaise, closingPaise, undatedPaise } = totals
  if (
    !isPaidAhead(closingPaise, undatedPaise.closing) &&
    !isPaidAhead(broughtForwardPaise, undatedPaise.broughtForward)
  )
    return ''
  return t('ledger.paidAheadWhy', { amount: formatMoney(undatedPaise.closing), date: dayLabel(t, worker.startDate) })
}

function isWork(line: WorkerLedgerLine): boolean {
  if (line.type !== 'adjustment') return line.type === 'attendance'
  const { kind, quantity, categoryId } = line.adjustment
  return kind === 'extra' && (quantity !== null || categoryId !== null)
}

/** What sets one date's work apart from a plain full day: Half day, 14 people, 37.5 kg. */
function dateNote(t: Translate, lines: readonly WorkerLedgerLine[]): string {
  const isHalf = lines.some((line) => line.type === 'attendance' && line.attendance.status === 'half' && !line.half)
  const counted = lines.flatMap((line) => (line.type === 'adjustment' && line.measure) || [])
  return joined(isHalf && t('statuses.half'), measuresLabel(t, sumMeasures(counted)))
}

/** A line for each month: July 2025: 1, 2 (Half day), 4 (37.5 kg) */
function datesWorked(t: Translate, lines: readonly WorkerLedgerLine[]): string[] {
  const dates = Object.entries(groupBy(lines.filter(isWork), 'date')) as [Day, WorkerLedgerLine[]][]
  const dateOf = ([date, own]: (typeof dates)[number]): string => {
    const note = dateNote(t, own)
    return note ? `${dayOfMonth(date)} (${note})` : String(dayOfMonth(date))
  }
  const months = Object.entries(groupBy(dates, ([date]) => monthLabel(t, date))).map(
    ([month, days]) => `${month}: ${days.map(dateOf).join(', ')}`,
  )
  return months.length > 0 ? [t('ledger.datesWorked'), ...months] : []
}

export function workerWording(
  t: Translate,
  directory: Directory,
  everyone: readonly Worker[],
): Wording<Worker, WorkerDetail> {
  return {
    labels: {
      holder: t('documents.worker'),
      holders: t('tabs.Workers'),
      allHolders: t('documents.allWorkers'),
      statement: t('documents.statement'),
      signs: t('documents.workerSigns'),
      nothingYet: t('ledger.nothingYet'),
    },
    parts: {
      earned: t('common.earned'),
      paid: t('common.paid'),
      earnedInAll: t('ledger.earnedInAll'),
      paidInAll: t('ledger.paidInAll'),
      openingDue: t('ledger.dueAtStart'),
      openingAdvance: t('ledger.advanceAtStart'),
    },
    standing: (standing) => t(`standings.${standing}`),
    balance: (balancePaise, undatedPaise = ZERO) =>
      isPaidAhead(balancePaise, undatedPaise)
        ? t('ledger.balances.paidAhead', { amount: formatMoney(unsigned(balancePaise)) })
        : balanceLabel(t, balancePaise),
    hint: (worker) => namesakeHint(t, worker, everyone),
    caption: (worker, today) => workerCaption(t, worker, everyone, today),
    about: (worker) =>
      joined(kindLabel(t, worker), t('workers.since', { date: dayLabel(t, worker.startDate) }), worker.phone),
    line: (worker, line) => workerLineWords(t, directory, worker, line),
    heading: (worker, heading) => headingLabel(t, directory, worker, heading),
    caveat: (worker, totals) => paidAheadCaveat(t, worker, totals),
    postscript: (lines) => datesWorked(t, lines),
  }
}
