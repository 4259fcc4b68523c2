import { standingOf } from '@/domain/accounts/accounts'
import type { LedgerLine } from '@/domain/accounts/ledger'
import { formatMoney, formatMoneyShort, unsigned, type Paise } from '@/domain/money'
import type { Worker, WorkerAdjustment } from '@/domain/schema/workers'
import { isAway } from '@/domain/workers/rates'
import { rangeLabel } from '@/i18n/dates'
import { daysLabel, joined, placeLabel, quantityLabel, workLabelOf, type Directory } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'
import { rateLabel } from '@/i18n/workerLabels'

/** What a line is, and how its amount came about. Neither holds the line's own date, amount or balance. */
interface LineWords {
  title: string
  /** May be empty. */
  detail: string
}

/** ₹400.00 due, Settled, or ₹600.00 advance: never a bare minus. */
export function balanceLabel(t: Translate, balance: Paise): string {
  const standing = standingOf(balance)
  if (standing === 'settled') return t('standings.settled')
  return t(`ledger.balances.${standing}`, { amount: formatMoney(unsigned(balance)) })
}

/** 42 kg × ₹10; empty when there is no quantity. */
function pieceWorkLabel(t: Translate, piece: Pick<WorkerAdjustment, 'quantity' | 'unit' | 'ratePaise'>): string {
  if (piece.quantity === null) return ''
  const quantity = quantityLabel(t, piece.quantity, piece.unit)
  return piece.ratePaise === null ? quantity : `${quantity} × ${formatMoneyShort(piece.ratePaise)}`
}

export function lineWords(t: Translate, directory: Directory, worker: Worker, line: LedgerLine): LineWords {
  switch (line.type) {
    case 'day': {
      const { day } = line
      const [isHalf, hasOwnWage] = [day.status === 'half', day.ratePaise !== null]
      const rate = formatMoneyShort(line.ratePaise)
      return {
        title: joined(workLabelOf(t, directory, day.categoryId), isHalf && t('statuses.half')),
        detail: joined(
          hasOwnWage ? t('ledger.lines.ownWage', { rate }) : isHalf && rateLabel(t, 'daily', line.ratePaise),
          placeLabel(directory, day),
        ),
      }
    }
    case 'salary': {
      const { span, days } = line
      const rate = !isAway(span) && rateLabel(t, 'annual', span.ratePaise)
      return {
        title: t(isAway(span) ? 'common.away' : 'ledger.lines.salary'),
        detail: joined(rangeLabel(t, span), daysLabel(t, days), rate),
      }
    }
    case 'contract':
      return { title: t('workerKinds.contract'), detail: joined(worker.note, placeLabel(directory, worker)) }
    case 'payment': {
      const { isAdvance, mode, note } = line.payment
      return {
        title: joined(t(isAdvance ? 'common.advance' : 'common.payment'), t(`modes.${mode}`)),
        detail: note ?? '',
      }
    }
    case 'adjustment': {
      const { adjustment } = line
      return {
        title: t(`adjustmentKinds.${adjustment.kind}`),
        detail: joined(
          pieceWorkLabel(t, adjustment),
          workLabelOf(t, directory, adjustment.categoryId),
          adjustment.note,
          placeLabel(directory, adjustment),
        ),
      }
    }
  }
}
