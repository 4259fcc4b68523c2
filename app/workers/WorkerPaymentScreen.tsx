import type { ReactElement } from 'react'

import { AccountPayment } from '@/app/accounts/AccountPayment'
import type { RouteProps } from '@/app/routes'
import { SwitchField } from '@/components/forms/SwitchField'
import { payAsking } from '@/components/workers/confirmOverpayment'
import { offeredPayment } from '@/domain/accounts/payments'
import { amountText, formatMoney, type Paise } from '@/domain/money'
import type { FormValues } from '@/domain/schema/parser'
import type { WorkerPayment } from '@/domain/schema/workers'
import { useTranslate } from '@/hooks/useLanguage'
import { workerSource } from '@/services/workers/accountSource'

function ownValues(payment: WorkerPayment | null, balancePaise: Paise): Partial<FormValues<WorkerPayment>> {
  if (payment) return { keptPaise: amountText(payment.keptPaise) }
  const amountPaise = amountText(offeredPayment(balancePaise))
  return { amountPaise, isAdvance: false, keptPaise: '', createdAt: new Date().toISOString() }
}

export function WorkerPaymentScreen({ route }: RouteProps<'PaymentForm'>): ReactElement {
  const { workerId, id, typed } = route.params
  const t = useTranslate()
  return (
    <AccountPayment
      source={workerSource}
      accent="teal"
      table="workerPayments"
      holderField="workerId"
      holderId={workerId}
      id={id}
      typed={typed}
      ownValues={ownValues}
      ownFields={(form) => (
        <SwitchField {...form.field('isAdvance')} label={t('common.advance')} hint={t('ledger.payment.advanceHint')} />
      )}
      movementOf={(amountPaise) => ({ part: 'paid', amountPaise })}
      write={(payment, { name }, everyone) => ({
        ...payAsking(t, [payment], everyone),
        message: t('ledger.payment.paid', { name, amount: formatMoney(payment.amountPaise) }),
      })}
    />
  )
}
