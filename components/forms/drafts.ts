import { useTranslation } from 'react-i18next'

import { confirm } from '@/components/ui/ask'
import type { Day } from '@/domain/days'
import { useQuery } from '@/hooks/useQuery'
import { dayLabel } from '@/i18n/dates'
import { joined } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'
import { workerLabel } from '@/i18n/workerLabels'
import { readWorkers } from '@/services/workers'

/** Whose a draft is and which day it is for, as far as its screen's params and its values say. */
export function useDraftCaption(params: object | null | undefined, values: object): string {
  const { t } = useTranslation()
  const { workerId, date }: { workerId?: string; date?: Day | null } = { ...params, ...values }
  const everyone = useQuery(readWorkers) ?? []
  const worker = everyone.find(({ id }) => id === workerId)
  return joined(worker && workerLabel(t, worker, everyone), date && dayLabel(t, date))
}

export function confirmDiscard(t: Translate): Promise<boolean> {
  const question = { title: t('home.discardTitle'), message: t('home.discardMessage'), label: t('home.discard') }
  return confirm({ ...question, danger: true })
}
