import { formatQuantity, parseCount } from '@/domain/numbers'
import type { Translate } from '@/i18n/translator'

/** How many of the `available` heads a typed number of sales or deaths leaves. */
export function stayingHint(t: Translate, available: number, typed: string): string {
  const going = parseCount(typed)
  const heads = formatQuantity(available)
  if (!going.ok || going.value > available) return t('livestock.outOf', { heads })
  return t('livestock.staying', { heads, staying: formatQuantity(available - going.value) })
}

export const willBeHint = (t: Translate, heads: number): string =>
  t('livestock.willBe', { heads: formatQuantity(heads) })
