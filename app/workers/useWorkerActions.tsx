import { StackActions, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { ComingBackQuestion, LastDayQuestion } from '@/app/workers/LeavingQuestions'
import { RateQuestion } from '@/app/workers/RateQuestion'
import type { WorkerForm } from '@/app/workers/useWorkerForm'
import { explain } from '@/components/askToDelete'
import { confirm, confirmDelete } from '@/components/ui/ask'
import type { Day } from '@/domain/days'
import { afterComingBack, afterLeaving } from '@/domain/rates'
import type { Worker } from '@/domain/records'
import { hasLeft } from '@/domain/roster'
import { canDelete, editedWorker, rateNeedsAsking, type WorkerFile } from '@/domain/workerEdits'
import { changeWorker, deleteWorker } from '@/services/workers'
import { present } from '@/store/overlays'
import { currentDay } from '@/store/today'

/** Something done on top of the form's edits, and its toast. */
interface Step {
  change: (worker: Worker) => Worker
  message?: string
}

/** What can be done to a saved worker. Leaving and coming back save the form's edits too, so none is lost. */
export function useWorkerActions(
  form: WorkerForm,
  file: WorkerFile,
): Record<'save' | 'leave' | 'comeBack' | 'remove', () => Promise<void>> {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id, name } = file.worker

  function saveWith(askStep: (edited: WorkerFile) => Promise<Step | null>): Promise<void> {
    return form.submit(async ({ worker: typed }, book) => {
      const rate = rateNeedsAsking(file, typed)
        ? await present<{ from: Day | null }>((close) => <RateQuestion file={file} typed={typed} close={close} />)
        : { from: null }
      if (!rate) return null
      const edit = (stored: Worker): Worker => editedWorker(stored, typed, rate.from, currentDay())
      const step = await askStep({ ...file, worker: edit(file.worker) })
      return (
        step && { message: step.message, undo: await changeWorker(book, id, (stored) => step.change(edit(stored))) }
      )
    })
  }

  async function askLastDay(edited: WorkerFile): Promise<Step | null> {
    const day = await present<Day>((close) => <LastDayQuestion file={edited} close={close} />)
    return day ? { change: (worker) => afterLeaving(worker, day), message: t('workers.leaving.done', { name }) } : null
  }

  async function askDayBack(edited: WorkerFile): Promise<Step | null> {
    const day =
      edited.worker.kind === 'annual'
        ? await present<Day>((close) => <ComingBackQuestion file={edited} close={close} />)
        : currentDay()
    return day ? { change: (worker) => afterComingBack(worker, day), message: t('workers.back.done', { name }) } : null
  }

  function closeWorkersScreens(): void {
    const routes = navigation.getState()?.routes ?? []
    const first = routes.findIndex(({ params }) => params && 'workerId' in params && params.workerId === id)
    navigation.dispatch(StackActions.pop(first < 0 ? 1 : routes.length - first))
  }

  async function offerLeaving(): Promise<void> {
    const [title, message] = [t('workers.deleting.blocked', { name }), t('workers.deleting.blockedWhy')]
    if (hasLeft(file.worker, currentDay())) await explain(title, message)
    else if (await confirm({ title, message, label: t('workers.leaving.mark') })) await saveWith(askLastDay)
  }

  function remove(): Promise<void> {
    if (!canDelete(file.history)) return offerLeaving()
    return form.finish(async (book) => {
      const count = file.history.daysMarked
      const daysToo = count > 0 ? t('workers.deleting.daysToo', { count }) : undefined
      if (!(await confirmDelete(t('workers.deleting.question', { name }), daysToo))) return null
      const undo = await deleteWorker(book, id)
      return { message: t('workers.deleting.done', { name }), undo, next: closeWorkersScreens }
    })
  }

  return {
    save: () => saveWith(async () => ({ change: (worker) => worker })),
    leave: () => saveWith(askLastDay),
    comeBack: () => saveWith(askDayBack),
    remove,
  }
}
