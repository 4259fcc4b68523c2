import { useState, type ReactElement, type ReactNode } from 'react'

import { BalanceAfter, BalanceBefore } from '@/components/accounts/BalanceFact'
import { ModeChips } from '@/components/accounts/ModeChips'
import { DayField } from '@/components/forms/DayField'
import { FormScreen, PendingScreen } from '@/components/forms/FormScreen'
import { AmountField, TextField } from '@/components/forms/TextField'
import { Card } from '@/components/layout/Card'
import { Later } from '@/components/layout/Later'
import { confirmDelete } from '@/components/overlays/ask'
import type { Accent } from '@/constants/tokens'
import { newId } from '@/device/crypto'
import { balanceWith, balanceWithout, type Movement } from '@/domain/accounts/accounts'
import type { Payment, PaymentTable } from '@/domain/accounts/payments'
import { draftOf } from '@/domain/drafts'
import { amountText, formatMoney, parseAmount, type Paise } from '@/domain/money'
import { sameData } from '@/domain/sameData'
import type { FormValues, RecordParser } from '@/domain/schema/parser'
import { SCHEMA, type Records } from '@/domain/schema/tables'
import { useForm, type Form } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { useQueryOnce } from '@/hooks/useQuery'
import type { Write } from '@/hooks/useWrite'
import { holderLabel } from '@/i18n/accountWording'
import { dayLabel } from '@/i18n/dates'
import { joined } from '@/i18n/labels'
import { deletePayment, readPaymentStart, type PaymentStart } from '@/services/accounts/payments'
import type { AccountHolder, AccountSource } from '@/services/accounts/source'
import { currentDay } from '@/store/today'

type Values<Name extends PaymentTable> = FormValues<Records[Name]>

interface AccountPaymentProps<Holder extends AccountHolder, Detail, Name extends PaymentTable, Question> {
  source: AccountSource<Holder, Detail>
  accent: Accent
  table: Name
  /** The field of `table` that holds `holderId`. */
  holderField: keyof Values<Name>
  holderId: string
  /** The payment to correct. */
  id?: string
  /** The fields that this kind of payment has of its own, and the amount to offer: for a new one, or from a saved one. */
  ownValues: (payment: Records[Name] | null, balancePaise: Paise) => Partial<Values<Name>>
  /** What was already entered for it on another form. */
  typed?: Partial<Values<Name>>
  /** The form's title and its name for the mode, where "Payment" and "Paid by" will not do. */
  wordsOf?: (values: Values<Name>) => { title: string; mode: string }
  /** `before` is the balance without this payment. */
  ownFields: (form: Form<Values<Name>, Records[Name]>, before: Paise) => ReactNode
  /** What a payment of this amount does to the account. */
  movementOf: (amountPaise: Paise, payment: Values<Name> | Records[Name]) => Movement
  /** The plan that saves it, with its question and the toast for a new one. */
  write: (payment: Records[Name], holder: Holder, everyone: readonly Holder[]) => Write<Question>
}

function commonValues(payment: Payment | null): FormValues<Payment> {
  if (payment) return { ...payment, amountPaise: amountText(payment.amountPaise) }
  return { id: newId(), amountPaise: '', date: currentDay(), mode: 'cash', note: null }
}

function PaymentForm<Holder extends AccountHolder, Detail, Name extends PaymentTable, Question>(
  props: AccountPaymentProps<Holder, Detail, Name, Question> & PaymentStart<Holder, Records[Name]>,
): ReactElement {
  const { table, holderField, holder, everyone, payment, movementOf } = props
  const t = useTranslate()
  const wording = props.source.wording(t, props.directory, everyone)
  const before = payment
    ? balanceWithout(props.balancePaise, movementOf(payment.amountPaise, payment))
    : props.balancePaise
  const [fresh] = useState(
    () => ({ ...commonValues(payment), [holderField]: holder.id, ...props.ownValues(payment, before) }) as Values<Name>,
  )
  const form = useForm<Values<Name>, Records[Name]>({
    initial: () => ({ ...fresh, ...props.typed }),
    // What was carried over from an expense is typing too, and as easily lost.
    isDirty: (values) => !sameData(values, fresh),
    labels: {
      amountPaise: t('common.amount'),
      mode: t('ledger.payment.mode'),
      date: t('common.date'),
      note: t('common.note'),
    } as Record<keyof Values<Name>, string>,
    parse: SCHEMA[table].parse as RecordParser<Records[Name]>,
    draft: (values) => draftOf<Values<Name>>(table, values, ['id', holderField]),
  })
  const { field, values } = form as unknown as Form<FormValues<Payment>, Payment>
  const words = props.wordsOf?.(form.values)
  const amount = parseAmount(values.amountPaise)
  const after = amount.ok ? balanceWith(before, movementOf(amount.paise, form.values)) : null

  const save = (): Promise<void> =>
    form.submit((record) => ({
      ...props.write(record, holder, everyone),
      ...(payment ? { message: undefined } : { undoable: true }),
    }))

  const remove = ({ id, amountPaise, mode, date }: Payment): Promise<void> =>
    form.finish(async () => {
      const which = joined(formatMoney(amountPaise), t(`modes.${mode}`), dayLabel(t, date))
      if (!(await confirmDelete(t('ledger.payment.deleteTitle'), which))) return null
      return { plan: deletePayment(table, id), message: t('ledger.payment.deleted'), undoable: true }
    })

  return (
    <FormScreen
      form={{ ...form, startAfresh: () => form.reset(fresh) }}
      accent={props.accent}
      title={words?.title ?? t('common.payment')}
      subtitle={holderLabel({ t, holder, wording })}
      actions={payment ? [{ label: t('common.delete'), icon: 'delete', onPress: () => remove(payment) }] : undefined}
      summary={after !== null && <BalanceAfter balance={after} words={wording.balance(after)} />}
      onSave={save}
    >
      <Card>
        <BalanceBefore balance={before} words={wording.balance(before)} correcting={payment !== null} />
        <AmountField large autoFocus={!payment} {...field('amountPaise')} />
        <ModeChips {...field('mode')} {...(words && { label: words.mode })} />
        <Later>
          {props.ownFields(form, before)}
          <DayField {...field('date')} />
          <TextField optional {...field('note')} />
        </Later>
      </Card>
    </FormScreen>
  )
}

/** The payment form of any account, for a new payment or a saved one. */
export function AccountPayment<Holder extends AccountHolder, Detail, Name extends PaymentTable, Question>(
  props: AccountPaymentProps<Holder, Detail, Name, Question>,
): ReactElement {
  const { source, table, holderId, id } = props
  const t = useTranslate()
  // Fixed, so that midnight does not start the form again.
  const [openedOn] = useState(currentDay)
  const start = useQueryOnce(readPaymentStart<Holder, Detail, Name>, source, { table, holderId, id }, openedOn)
  if (!start) return <PendingScreen record={start} accent={props.accent} title={t('common.payment')} />
  return <PaymentForm {...props} {...start} />
}
