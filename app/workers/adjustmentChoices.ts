import type { Routes } from '@/app/routes'
import { ADJUSTMENT_LOOKS } from '@/components/icons/looks'
import { pick } from '@/components/overlays/pick'
import type { AdjustmentKind } from '@/domain/choices'
import type { Worker } from '@/domain/schema/workers'
import { EVERYDAY_KINDS, isOpening, openingKindFor } from '@/domain/workers/adjustments'
import type { Translate } from '@/i18n/translator'

/** How a new adjustment is offered: its name, and what it is used for. */
export function adjustmentWords(
  t: Translate,
  worker: Worker,
  kind: AdjustmentKind,
): { title: string; caption: string } {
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
  const kinds = [...EVERYDAY_KINDS, openingKindFor(worker)]
  const options = kinds.map((kind) => {
    const { title, caption } = adjustmentWords(t, worker, kind)
    return { value: kind, label: title, caption, ...ADJUSTMENT_LOOKS[kind] }
  })
  const picked = await pick({ title: t('ledger.otherEntry'), options })
  if (!picked) return null
  const workerId = worker.id
  return isOpening(picked.value) && openingId !== null ? { workerId, id: openingId } : { workerId, kind: picked.value }
}
