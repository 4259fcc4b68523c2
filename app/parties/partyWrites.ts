import { confirm } from '@/components/overlays/ask'
import { newId } from '@/device/crypto'
import { formatMoney, unsigned, type Paise } from '@/domain/money'
import type { Unconfirmed } from '@/domain/refusals'
import type { Party, PartyPayment } from '@/domain/schema/parties'
import type { Write } from '@/hooks/useWrite'
import type { Translate } from '@/i18n/translator'
import type { Plan } from '@/services/book'
import { savePartyPayment, settleAccount } from '@/services/parties/payments'
import { currentDay } from '@/store/today'

/** Saves a payment, asking first if it turns the balance round. */
export function payWrite(t: Translate, payment: PartyPayment, name: string): Write<Paise> {
  const { direction } = payment
  const amount = formatMoney(payment.amountPaise)
  async function ask(overshoot: Paise): Promise<Plan<Unconfirmed<Paise>> | null> {
    const agreed = await confirm({
      title: t(`parties.payment.overTitles.${direction}`),
      message: t(`parties.payment.leaves.${direction}`, { name, amount: formatMoney(overshoot) }),
      label: t(`parties.payment.anyway.${direction}`, { amount }),
      cancelLabel: t('ledger.payment.changeAmount'),
    })
    return agreed ? savePartyPayment(payment, overshoot) : null
  }
  return { plan: savePartyPayment(payment), ask, message: t(`parties.payment.done.${direction}`, { name, amount }) }
}

/** Settles an account, with or without a last payment, once the farmer agrees to the amount that is forgiven. */
export function settleWrite(t: Translate, { id: partyId, name }: Party, payment: PartyPayment | null): Write<Paise> {
  const forgiving = {
    id: newId(),
    partyId,
    date: payment?.date ?? currentDay(),
    note: t('parties.forgive.note'),
    createdAt: new Date().toISOString(),
  }
  async function ask(rest: Paise): Promise<Plan<Unconfirmed<Paise>> | null> {
    const agreed = await confirm({
      title: t('parties.forgive.title', { name }),
      message: t(`parties.forgive.effects.${rest > 0 ? 'due' : 'advance'}`, { amount: formatMoney(unsigned(rest)) }),
      label: t('parties.forgive.confirm'),
    })
    return agreed ? settleAccount(forgiving, payment, rest) : null
  }
  return { plan: settleAccount(forgiving, payment), ask, message: t('parties.forgive.done', { name }), undoable: true }
}
