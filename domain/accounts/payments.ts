import { MAX_AMOUNT_PAISE } from '@/constants/limits'
import { standingOf } from '@/domain/accounts/accounts'
import { PAYMENT_MODES, type PaymentMode } from '@/domain/choices'
import type { Day } from '@/domain/days'
import { paise, sumPaise, type Paise } from '@/domain/money'
import type { Records, Table } from '@/domain/schema/tables'

/** What every account's payments have. */
export interface Payment {
  id: string
  amountPaise: Paise
  date: Day
  mode: PaymentMode
  note: string | null
}

export type PaymentTable = { [Name in Table]: Records[Name] extends Payment ? Name : never }[Table]

export const totalPaid = (payments: readonly Payment[]): Paise => sumPaise(payments, (one) => one.amountPaise)

/** Leaves out the modes that were not used. */
export function paidByMode(payments: readonly Payment[]): { mode: PaymentMode; paidPaise: Paise }[] {
  return PAYMENT_MODES.map((mode) => ({
    mode,
    paidPaise: totalPaid(payments.filter((payment) => payment.mode === mode)),
  })).filter(({ paidPaise }) => paidPaise > 0)
}

/** What a payment form offers: all that is due, as far as one payment can hold it. */
export function offeredPayment(balance: Paise): Paise | null {
  return standingOf(balance) === 'due' ? paise(Math.min(balance, MAX_AMOUNT_PAISE)) : null
}
