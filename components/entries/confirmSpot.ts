import { confirm } from '@/components/overlays/ask'
import { formatMoney } from '@/domain/money'
import type { Translate } from '@/i18n/translator'
import type { SpotQuestion } from '@/services/entries/bills'

/** Asks before money on the spot turns a party's balance round. */
export function confirmSpot(
  t: Translate,
  { party, direction, amountPaise, overPaise }: SpotQuestion,
): Promise<boolean> {
  return confirm({
    title: t(`parties.payment.overTitles.${direction}`),
    message: t(`parties.payment.leaves.${direction}`, { name: party.name, amount: formatMoney(overPaise) }),
    label: t(`parties.payment.anyway.${direction}`, { amount: formatMoney(amountPaise) }),
  })
}
