import { standingOf } from '@/domain/accounts/accounts'
import { formatMoney, unsigned, type Paise } from '@/domain/money'
import { namesakesOf, ownPartyHint } from '@/domain/parties/namesakes'
import type { Party, PartyPayment } from '@/domain/schema/parties'
import { joined } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'

/** What tells a party from others of the same name; empty when there are none. `everyone` is in the order added. */
export function partyHint(t: Translate, party: Party, everyone: readonly Party[]): string {
  const namesakes = namesakesOf(party, everyone)
  if (namesakes.length === 0) return ''
  const hint = ownPartyHint(party)
  // No form saves two that are wholly alike, but a backup may hold them.
  const alike = namesakes.filter((other) => ownPartyHint(other) === hint).map(({ id }) => id)
  const number =
    everyone.filter(({ id }) => id === party.id || alike.includes(id)).findIndex(({ id }) => id === party.id) + 1
  return joined(hint, alike.length > 0 && t('parties.number', { number }))
}

/** The name, and for a namesake what tells them apart. Empty when `id` names nobody. */
export function partyLabel(t: Translate, everyone: readonly Party[], id: string | null): string {
  const party = everyone.find((one) => one.id === id)
  return party ? joined(party.name, partyHint(t, party, everyone)) : ''
}

/** ₹400.00 to pay, Settled, or ₹600.00 to receive. */
export function partyBalanceLabel(t: Translate, balance: Paise): string {
  const standing = standingOf(balance)
  if (standing === 'settled') return t('parties.standings.settled')
  return t(`parties.balances.${standing}`, { amount: formatMoney(unsigned(balance)) })
}

/** Paid, Received, Loan given or Loan taken. */
export function partyPaymentLabel(
  t: Translate,
  { direction, isLoan }: Pick<PartyPayment, 'direction' | 'isLoan'>,
): string {
  return t(isLoan ? `parties.loans.${direction}` : `parties.directions.${direction}`)
}
