import { useState, type ReactElement } from 'react'

import type { RouteProps, Routes } from '@/app/routes'
import { BalanceBefore } from '@/components/accounts/BalanceBefore'
import { BalanceAfter } from '@/components/accounts/BalanceFact'
import { payAsking } from '@/components/accounts/confirmOverpayment'
import { ModeChips } from '@/components/accounts/ModeChips'
import { DayField } from '@/components/forms/DayField'
import { FormScreen, PendingScreen } from '@/components/forms/FormScreen'
import { SwitchField } from '@/components/forms/SwitchField'
import { AmountField, TextField } from '@/components/forms/TextField'
import { Card } from '@/components/layout/Card'
import { confirmDelete } from '@/components/overlays/ask'
import { newId } from '@/device/crypto'
import { balanceWith } from '@/domain/accounts/balances'
import { offeredPayment } from '@/domain/accounts/payments'
import { draftOf } from '@/domain/drafts'
import { amountText, formatMoney, parseAmount } from '@/domain/money'
import { sameData } from '@/domain/sameData'
import type { FormValues } from '@/domain/schema/parser'
import { SCHEMA } from '@/domain/schema/tables'
import type { WorkerPayment } from '@/domain/schema/workers'
import { useForm } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { useQueryOnce } from '@/hooks/useQuery'
import { dayLabel } from '@/i18n/dates'
import { joined } from '@/i18n/labels'
import { workerLabel } from '@/i18n/workerLabels'
import { deletePayment, readPaymentStart, type PaymentStart } from '@/services/accounts/payments'
import { currentDay } from '@/store/today'

function startingValues({ worker, payment, balancePaise }: PaymentStart): FormValues<WorkerPayment> {
  if (payment) return { ...payment, amountPaise: amountText(payment.amountPaise) }
  return {
    id: newId(),
    workerId: worker.id,
    amountPaise: amountText(offeredPayment(balancePaise)),
    date: currentDay(),
    mode: 'cash',
    isAdvance: false,
    note: null,
    createdAt: new Date().toISOString(),
  }
}

function PaymentForm(start: PaymentStart & Pick<Routes['PaymentForm'], 'typed'>): ReactElement {
  const { worker, everyone, payment, balancePaise } = start
  const t = useTranslate()
  const [fresh] = useState(() => startingValues(start))
  const form = useForm<FormValues<WorkerPayment>, WorkerPayment>({
    initial: () => ({ ...fresh, ...start.typed }),
    // What was carried over from an expense is typing too, and as easily lost.
    isDirty: (values) => !sameData(values, fresh),
    labels: {
      amountPaise: t('common.amount'),
      mode: t('ledger.payment.mode'),
      isAdvance: t('common.advance'),
      date: t('common.date'),
      note: t('common.note'),
    },
    parse: SCHEMA.workerPayments.parse,
    draft: (values) => draftOf('workerPayments', values, ['id', 'workerId']),
  })
  const typed = parseAmount(form.values.amountPaise)

  const save = (): Promise<void> =>
    form.submit((record) => ({
      ...payAsking(t, [record], everyone),
      message: payment
        ? undefined
        : t('ledger.payment.paid', { name: worker.name, amount: formatMoney(record.amountPaise) }),
      undoable: !payment,
    }))

  const remove = ({ id, amountPaise, mode, date }: WorkerPayment): Promise<void> =>
    form.finish(async () => {
      const which = joined(formatMoney(amountPaise), t(`modes.${mode}`), dayLabel(t, date))
      if (!(await confirmDelete(t('ledger.payment.deleteTitle'), which))) return null
      return { plan: deletePayment(id), message: t('ledger.payment.deleted'), undoable: true }
    })

  return (
    <FormScreen
      form={{ ...form, startAfresh: () => form.reset(fresh) }}
      accent="teal"
      title={t('common.payment')}
      subtitle={workerLabel(t, worker, everyone)}
      actions={payment ? [{ label: t('common.delete'), icon: 'delete', onPress: () => remove(payment) }] : undefined}
      summary={
        typed.ok && <BalanceAfter balance={balanceWith(balancePaise, { kind: 'payment', amountPaise: typed.paise })} />
      }
      onSave={save}
    >
      <Card>
        <BalanceBefore balance={balancePaise} correcting={payment !== null} />
        <AmountField large autoFocus={!payment} {...form.field('amountPaise')} />
        <ModeChips {...form.field('mode')} />
        <SwitchField {...form.field('isAdvance')} hint={t('ledger.payment.advanceHint')} />
        <DayField {...form.field('date')} />
        <TextField optional {...form.field('note')} />
      </Card>
    </FormScreen>
  )
}

export function PaymentFormScreen({ route }: RouteProps<'PaymentForm'>): ReactElement {
  const t = useTranslate()
  // Fixed, so that midnight does not start the form again.
  const [openedOn] = useState(currentDay)
  const start = useQueryOnce(readPaymentStart, route.params.workerId, route.params.id ?? null, openedOn)
  return start ? (
    <PaymentForm {...start} typed={route.params.typed} />
  ) : (
    <PendingScreen record={start} accent="teal" title={t('common.payment')} />
  )
}
