// The figures that head a document, in the words that its screen, its PDF and its message all use.
import type { WorkerLedger } from '@/domain/accounts/ledger'
import { formatMoney, type Paise } from '@/domain/money'
import type { Totals } from '@/domain/reports/totals'
import { balanceLabel } from '@/i18n/ledgerLines'
import type { Translate } from '@/i18n/translator'

export interface Figure {
  label: string
  value: string
}

/** Not "Settled" for zero, which would speak of a past that a new worker does not have. */
export function broughtForwardLabel(t: Translate, balance: Paise): string {
  return balance === 0 ? formatMoney(balance) : balanceLabel(t, balance)
}

export function statementFigures(
  t: Translate,
  summary: Pick<WorkerLedger, 'broughtForwardPaise' | 'movement' | 'closingPaise'>,
): Figure[] {
  const { openingPaise, earnedPaise, paidPaise } = summary.movement
  return [
    { label: t('common.broughtForward'), value: broughtForwardLabel(t, summary.broughtForwardPaise) },
    ...(openingPaise === 0 ? [] : [{ label: t('documents.fromNotebook'), value: balanceLabel(t, openingPaise) }]),
    { label: t('common.earned'), value: formatMoney(earnedPaise) },
    { label: t('common.paid'), value: formatMoney(paidPaise) },
    { label: t('documents.closingBalance'), value: balanceLabel(t, summary.closingPaise) },
  ]
}

/** The Hindi and Marathi for "net" mean money left over, which a figure below zero is not. */
export function netLabel(t: Translate, net: Paise): string {
  return t(net < 0 ? 'common.netEitherWay' : 'common.net')
}

export function totalsFigures(t: Translate, totals: Totals): Figure[] {
  return [
    { label: t('kinds.income'), value: formatMoney(totals.incomePaise) },
    { label: t('kinds.expense'), value: formatMoney(totals.expensePaise) },
    { label: netLabel(t, totals.netPaise), value: formatMoney(totals.netPaise) },
  ]
}
