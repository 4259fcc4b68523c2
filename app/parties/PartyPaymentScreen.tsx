import type { ReactElement } from 'react'

import { AccountPayment } from '@/app/accounts/AccountPayment'
import { payWrite, settleWrite } from '@/app/parties/partyWrites'
import type { RouteProps } from '@/app/routes'
import { Button } from '@/components/controls/Button'
import { Segments } from '@/components/controls/Chips'
import { SwitchField } from '@/components/forms/SwitchField'
import { offeredPayment } from '@/domain/accounts/payments'
import { PAYMENT_DIRECTIONS } from '@/domain/choices'
import { amountText, parseAmount, unsigned, type Paise } from '@/domain/money'
import { dealingMovement } from '@/domain/parties/balances'
import { isPartPayment, settlingDirection } from '@/domain/parties/payments'
import type { FormValues } from '@/domain/schema/parser'
import type { PartyPayment } from '@/domain/schema/parties'
import type { Form } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { readPartyAccount } from '@/services/parties/accounts'
import { partySource } from '@/services/parties/accountSource'

type PaymentValues = FormValues<PartyPayment>

function OwnFields({ form, before }: { form: Form<PaymentValues, PartyPayment>; before: Paise }): ReactElement {
  const t = useTranslate()
  const { partyId, direction, isLoan } = form.values
  const amount = parseAmount(form.values.amountPaise)

  const settle = (): Promise<void> =>
    form.submit(async (payment, book) => {
      const account = await book.read((db) => readPartyAccount(db, partyId))
      return account && settleWrite(t, account.party, payment)
    })

  return (
    <>
      <Segments
        {...form.field('direction')}
        label={t('parties.payment.direction')}
        options={PAYMENT_DIRECTIONS.map((value) => ({ value, label: t(`parties.directions.${value}`) }))}
      />
      {amount.ok && !isLoan && isPartPayment(before, { direction, amountPaise: amount.paise }) && (
        <Button look="soft" icon="checkAll" label={t('parties.forgive.rest')} onPress={settle} />
      )}
      <SwitchField
        label={t('parties.payment.loan')}
        hint={t(`parties.payment.loanHints.${direction}`)}
        value={Boolean(isLoan)}
        onChange={(next) => form.set({ isLoan: next || null })}
      />
    </>
  )
}

export function PartyPaymentScreen({ route }: RouteProps<'PartyPaymentForm'>): ReactElement {
  const { partyId, id, direction, isLoan } = route.params
  const t = useTranslate()

  // What settles the account is offered, unless the money goes the other way or is a loan.
  function startingValues(balance: Paise): Partial<PaymentValues> {
    const settling = settlingDirection(balance)
    const settles = !isLoan && (direction ?? settling) === settling
    return {
      direction: direction ?? settling,
      isLoan: isLoan ?? null,
      amountPaise: settles ? amountText(offeredPayment(unsigned(balance))) : '',
      billId: null,
      createdAt: new Date().toISOString(),
    }
  }

  return (
    <AccountPayment
      source={partySource}
      accent="blue"
      table="partyPayments"
      holderField="partyId"
      holderId={partyId}
      id={id}
      wordsOf={(values) => ({
        title: t(values.isLoan ? `parties.loans.${values.direction}` : `parties.actions.${values.direction}`),
        mode: t(values.direction === 'paid' ? 'ledger.payment.mode' : 'parties.payment.receivedBy'),
      })}
      ownValues={(payment, balance) => (payment ? {} : startingValues(balance))}
      ownFields={(form, before) => <OwnFields form={form} before={before} />}
      movementOf={(amountPaise, payment) => dealingMovement(payment.direction, amountPaise)}
      write={(payment, { name }) => payWrite(t, payment, name)}
    />
  )
}
