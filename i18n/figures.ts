// The figures that head a document, in the words that its screen, its PDF and its message all use.
import { formatMoney, type Paise } from '@/domain/money'
import type { Totals } from '@/domain/reports/totals'
import type { Translate } from '@/i18n/translator'

export interface Figure {
  label: string
  value: string
}

/** Hindi and Marathi have one word for a profit and another for a loss. */
export function netLabel(t: Translate, net: Paise): string {
  return t(net < 0 ? 'common.netBelowZero' : 'common.net')
}

export function totalsFigures(t: Translate, totals: Totals): Figure[] {
  return [
    { label: t('kinds.income'), value: formatMoney(totals.incomePaise) },
    { label: t('kinds.expense'), value: formatMoney(totals.expensePaise) },
    { label: netLabel(t, totals.netPaise), value: formatMoney(totals.netPaise) },
  ]
}
