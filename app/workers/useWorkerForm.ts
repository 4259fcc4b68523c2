import findLast from 'lodash/findLast'

import { newId } from '@/device/crypto'
import type { Day } from '@/domain/days'
import { draftOf } from '@/domain/drafts'
import { amountText } from '@/domain/money'
import { NO_PLACE } from '@/domain/schema/farms'
import type { Worker } from '@/domain/schema/workers'
import { gangValues } from '@/domain/workers/gangForm'
import { payKindOf } from '@/domain/workers/wages'
import type { WorkerFile } from '@/domain/workers/workerEdits'
import { parseWorkerForm, type TypedWorker, type WorkerValues } from '@/domain/workers/workerForm'
import { useForm, type Form } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'

export type WorkerForm = Form<WorkerValues, TypedWorker>

/** A daily labourer at the rate of the last one added, since a crew is mostly paid alike. */
export function newWorker(everyone: readonly Worker[], startDate: Day): Worker {
  return {
    id: newId(),
    name: '',
    kind: 'daily',
    dailyRatePaise: findLast(everyone, ({ kind, gang }) => kind === 'daily' && !gang)?.dailyRatePaise ?? null,
    salaryPaise: null,
    salaryPer: null,
    gang: null,
    earlierRates: [],
    startDate,
    endDate: null,
    phone: null,
    note: null,
    ...NO_PLACE,
    active: true,
  }
}

export function useWorkerForm(start: () => Worker, file: WorkerFile | null = null): WorkerForm {
  const t = useTranslate()
  return useForm<WorkerValues, TypedWorker>({
    initial: () => {
      const worker = start()
      return {
        ...worker,
        dailyRatePaise: amountText(worker.dailyRatePaise),
        salaryPaise: amountText(worker.salaryPaise),
        gang: worker.gang && gangValues(worker.gang),
        openingId: newId(),
        openingPaise: '',
        openingKind: 'openingDue',
      }
    },
    labels: (values) => ({
      kind: t('workers.kind'),
      name: t('common.name'),
      dailyRatePaise: values.gang
        ? t(`attendance.gang.rateFor.${values.gang.menRatePaise ? 'women' : 'all'}`)
        : t('workers.pay.daily'),
      gang: t('attendance.gang.title'),
      salaryPer: t('workers.salaryPer.label'),
      salaryPaise: t(`workers.pay.${payKindOf(values)}`),
      startDate: t('workers.startDate'),
      openingPaise: t(values.kind === 'daily' ? 'workers.opening.balance' : 'workers.opening.alreadyPaid'),
      openingKind: t('workers.opening.which'),
      endDate: t('workers.lastDay'),
      phone: t('workers.phone'),
      note: t('common.note'),
    }),
    parse: (values, source) => parseWorkerForm(values, source, file),
    draft: (values) => draftOf('workers', values, ['id']),
  })
}
