import { confirm } from '@/components/overlays/ask'
import { totalPaid } from '@/domain/accounts/payments'
import { formatMoney } from '@/domain/money'
import type { Worker, WorkerPayment } from '@/domain/schema/workers'
import type { Overpayment } from '@/domain/workers/overpayments'
import type { Translate } from '@/i18n/translator'
import { workerLabel } from '@/i18n/workerLabels'
import type { AskingPlan } from '@/services/commitAsking'
import { savePayments } from '@/services/workers/payments'
import { currentDay } from '@/store/today'

/** Says, a line each, what advance these workers would be left with. */
export function advanceSentences(
  t: Translate,
  overpayments: readonly Overpayment[],
  everyone: readonly Worker[],
): string {
  const sentences = overpayments.map(({ worker, advancePaise }) =>
    t('ledger.payment.leavesAdvance', { name: workerLabel(t, worker, everyone), advance: formatMoney(advancePaise) }),
  )
  return sentences.join('\n')
}

export function confirmOverpayment(
  t: Translate,
  payments: readonly WorkerPayment[],
  overpayments: readonly Overpayment[],
  everyone: readonly Worker[],
): Promise<boolean> {
  return confirm({
    title: t('ledger.payment.overTitle'),
    message: advanceSentences(t, overpayments, everyone),
    // A crew's total under one worker's name would read as that worker's pay.
    label:
      payments.length > 1
        ? t('ledger.payment.goOn')
        : t('ledger.payment.payAnyway', { amount: formatMoney(totalPaid(payments)) }),
    cancelLabel: t('ledger.payment.changeAmount'),
  })
}

/** Saves the payments, and asks about each advance that they would leave beyond those already `agreed`. */
export function payAsking(
  t: Translate,
  payments: readonly WorkerPayment[],
  everyone: readonly Worker[],
  agreed: readonly Overpayment[] = [],
): AskingPlan<Overpayment[]> {
  return {
    plan: savePayments(payments, currentDay(), agreed),
    ask: async (over) =>
      (await confirmOverpayment(t, payments, over, everyone)) ? savePayments(payments, currentDay(), over) : null,
  }
}
