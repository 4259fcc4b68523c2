import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { settleWrite } from '@/app/parties/partyWrites'
import { Button } from '@/components/controls/Button'
import { Columns } from '@/components/layout/Layout'
import { pick } from '@/components/overlays/pick'
import type { EntryKind, PaymentDirection } from '@/domain/choices'
import { NO_LINK } from '@/domain/entries/links'
import type { Paise } from '@/domain/money'
import { settlingDirection } from '@/domain/parties/payments'
import type { Party } from '@/domain/schema/parties'
import { useTranslate } from '@/hooks/useLanguage'
import { useWrite, type Write } from '@/hooks/useWrite'
import { saveParty } from '@/services/parties/parties'

/** The foot of a party's ledger: the payment that would settle it, and everything else one tap away. */
export function PartyButtons({ party, balance }: { party: Party; balance: Paise }): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const write = useWrite()
  const partyId = party.id
  const settling = settlingDirection(balance)

  if (party.archived) {
    const bringBack = (): Write => ({
      plan: saveParty({ ...party, archived: false }),
      message: t('parties.broughtBack'),
    })
    return <Button icon="undo" label={t('parties.bringBack')} onPress={() => write(bringBack)} />
  }

  async function chooseOther(): Promise<void> {
    const enter =
      (kind: EntryKind, start = {}) =>
      (): void =>
        navigation.navigate('EntryForm', { kind, partyId, ...start })
    const pay = (direction: PaymentDirection, isLoan?: true) => (): void =>
      navigation.navigate('PartyPaymentForm', { partyId, direction, isLoan })
    const otherWay = settling === 'paid' ? 'received' : 'paid'
    const interest =
      balance < 0
        ? { label: t('parties.actions.interestEarned'), value: enter('income', { category: 'other', link: NO_LINK }) }
        : { label: t('parties.actions.interest'), value: enter('expense', { category: 'interest', link: NO_LINK }) }
    const forgive = {
      label: t('parties.forgive.rest'),
      icon: 'checkAll',
      value: () => write(() => settleWrite(t, party, null)),
    } as const
    const picked = await pick<() => void>({
      title: t('ledger.otherEntry'),
      options: [
        { label: t('parties.actions.bought'), icon: 'expense', tone: 'red', value: enter('expense') },
        { label: t('parties.actions.sold'), icon: 'income', tone: 'green', value: enter('income') },
        { label: t(`parties.actions.${otherWay}`), icon: 'payment', value: pay(otherWay) },
        { label: t('parties.loans.received'), icon: 'bank', value: pay('received', true) },
        { label: t('parties.loans.paid'), icon: 'bank', value: pay('paid', true) },
        { ...interest, icon: 'percent' },
        ...(balance === 0 ? [] : [forgive]),
      ],
    })
    picked?.value()
  }

  return (
    <Columns least="narrow">
      <Button tall look="soft" icon="plus" label={t('ledger.otherEntry')} onPress={chooseOther} />
      <Button
        icon="payment"
        label={t(settling === 'paid' ? 'ledger.pay' : 'parties.receive')}
        onPress={() => navigation.navigate('PartyPaymentForm', { partyId })}
      />
    </Columns>
  )
}
