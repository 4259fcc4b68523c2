import { formatQuantity } from '@/domain/numbers'
import type { Translate } from '@/i18n/translator'

const LAKH = 100_000
const CRORE = 10_000_000

/** For the round values on a chart's axis: 50,000, 1.5 L, 2 Cr */
export function shortNumberLabel(t: Translate, value: number): string {
  if (value >= CRORE) return t('reports.crore', { figure: formatQuantity(value / CRORE) })
  return value >= LAKH ? t('reports.lakh', { figure: formatQuantity(value / LAKH) }) : formatQuantity(value)
}

/** ₹1.5 L, or −₹500 */
export function shortMoneyLabel(t: Translate, amountPaise: number): string {
  return `${amountPaise < 0 ? '−' : ''}₹${shortNumberLabel(t, Math.abs(amountPaise) / 100)}`
}

/** 42%. A share that is neither nothing nor everything never rounds to either. */
export function percentLabel(share: number): string {
  if (share < 0.01) return '<1%'
  return share > 0.99 && share < 1 ? '>99%' : `${Math.round(share * 100)}%`
}
