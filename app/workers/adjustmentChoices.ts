import type { Routes } from '@/app/routes'
import { ADJUSTMENT_LOOKS } from '@/components/icons/looks'
import { confirm } from '@/components/overlays/ask'
import { pick } from '@/components/overlays/pick'
import type { PickerOption } from '@/components/overlays/PickerSheet'
import type { AdjustmentKind } from '@/domain/choices'
import { formatMoney } from '@/domain/money'
import type { Worker, WorkerAdjustment } from '@/domain/schema/workers'
import { isAlreadyPaid, type Excess } from '@/domain/workers/account'
import { EVERYDAY_KINDS, isOpening, openingKindFor } from '@/domain/workers/adjustments'
import type { Translate } from '@/i18n/translator'
import type { AskingPlan } from '@/services/commitAsking'
import { saveAdjustment } from '@/services/workers/adjustments'
import { currentDay } from '@/store/today'

/** How a new adjustment is offered: its name, and what it is used for. */
export function adjustmentWords(
  t: Translate,
  worker: Worker,
  kind: AdjustmentKind,
): { title: string; caption: string } {
  if (isAlreadyPaid(worker, kind))
    return { title: t('ledger.lines.alreadyPaid'), caption: t('ledger.uses.alreadyPaid') }
  if (isOpening(kind)) return { title: t('ledger.opening.title'), caption: t('ledger.uses.opening') }
  if (kind === 'extra' && worker.kind === 'contract')
    return { title: t('ledger.anotherJob'), caption: t('ledger.uses.job') }
  return { title: t(`adjustmentKinds.${kind}`), caption: t(`ledger.uses.${kind}`) }
}

/** Asks what is to be written besides a payment. A balance already carried over is opened, so it never counts twice. */
export async function chooseAdjustment(
  t: Translate,
  worker: Worker,
  openingId: string | null,
): Promise<Routes['AdjustmentForm'] | null> {
  const workerId = worker.id
  const options = [...EVERYDAY_KINDS, openingKindFor(worker)].map((kind): PickerOption<Routes['AdjustmentForm']> => {
    const { title, caption } = adjustmentWords(t, worker, kind)
    const value = isOpening(kind) && openingId !== null ? { workerId, id: openingId } : { workerId, kind }
    return { value, label: title, caption, ...ADJUSTMENT_LOOKS[kind] }
  })
  const daysOff: PickerOption<Routes['AdjustmentForm']> = {
    value: { workerId, kind: 'deduction', pricing: 'daysOff' },
    label: t('ledger.lines.daysOff'),
    caption: t('ledger.uses.daysOff'),
    icon: 'calendar',
    tone: 'red',
  }
  const picked = await pick({
    title: t('ledger.otherEntry'),
    options: worker.kind === 'annual' ? [daysOff, ...options] : options,
  })
  return picked?.value ?? null
}

/** Saves an adjustment, and asks first if it takes away more than there is. */
export function adjustAsking(t: Translate, adjustment: WorkerAdjustment): AskingPlan<Excess> {
  async function ask({ kind, totalPaise }: Excess): Promise<ReturnType<typeof saveAdjustment> | null> {
    const amounts = { amount: formatMoney(adjustment.amountPaise), total: formatMoney(totalPaise) }
    const agreed = await confirm({
      title: t(`ledger.excess.${kind}Title`),
      message: t(`ledger.excess.${kind}`, amounts),
      label: t('ledger.excess.save', amounts),
      cancelLabel: t('ledger.payment.changeAmount'),
    })
    return agreed ? saveAdjustment(adjustment, currentDay(), true) : null
  }
  return { plan: saveAdjustment(adjustment, currentDay()), ask }
}
