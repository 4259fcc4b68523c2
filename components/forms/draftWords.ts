import { confirm } from '@/components/overlays/ask'
import type { Day } from '@/domain/days'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { dayLabel } from '@/i18n/dates'
import { animalLabel, joined } from '@/i18n/labels'
import { partyLabel } from '@/i18n/partyLabels'
import type { Translate } from '@/i18n/translator'
import { workerLabel } from '@/i18n/workerLabels'
import { readAnimal } from '@/services/livestock/animals'
import { readParties } from '@/services/parties/parties'
import { readWorkers } from '@/services/workers/workers'

/** A form with these params corrects a saved record. */
function isCorrection(params: object | null | undefined): boolean {
  const { id, workerId, date, lastDay }: { id?: string; workerId?: string; date?: Day; lastDay?: Day } = { ...params }
  return Boolean(id ?? (workerId && (date ?? lastDay)))
}

/** Whose a draft is and which day it is for, as far as its screen's params and its values say. */
export function useDraftCaption(params: object | null | undefined, values: object): string {
  const t = useTranslate()
  const {
    workerId,
    partyId = null,
    date,
  }: { workerId?: string; partyId?: string | null; date?: Day | null } = { ...params, ...values }
  const parties = useQuery(readParties) ?? []
  const everyone = useQuery(readWorkers) ?? []
  const worker = everyone.find(({ id }) => id === workerId)
  const { animalId = '' }: { animalId?: string } = { ...params }
  const animal = useQuery(readAnimal, animalId)
  return joined(
    worker && workerLabel(t, worker, everyone),
    partyLabel(t, parties, partyId),
    animal && animalLabel(t, animal),
    date && dayLabel(t, date),
  )
}

/** A draft of a correction must not read as a lost entry, or the entry gets made a second time. */
export function draftTitle(t: Translate, params: object | null | undefined): string {
  return t(isCorrection(params) ? 'home.editDraftTitle' : 'form.draftTitle')
}

export function confirmDiscard(t: Translate, params: object | null | undefined): Promise<boolean> {
  const message = t(isCorrection(params) ? 'home.discardEditMessage' : 'home.discardMessage')
  const question = { title: t('home.discardTitle'), message, label: t('home.discard') }
  return confirm({ ...question, danger: true })
}
