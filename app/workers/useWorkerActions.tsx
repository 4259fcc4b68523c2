import { StackActions, useNavigation } from '@react-navigation/native'

import { ComingBackQuestion, LastDayQuestion } from '@/app/workers/LeavingQuestions'
import { RateQuestion } from '@/app/workers/RateQuestion'
import type { WorkerForm } from '@/app/workers/useWorkerForm'
import { confirm, confirmDelete, explain } from '@/components/overlays/ask'
import { standingOf } from '@/domain/accounts/accounts'
import type { Day } from '@/domain/days'
import { formatMoney } from '@/domain/money'
import type { Worker } from '@/domain/schema/workers'
import { afterLeaving, startDateFor } from '@/domain/workers/leaving'
import { hasLeft } from '@/domain/workers/roster'
import {
  balanceAs,
  beforeReturn,
  canDelete,
  editedWorker,
  rateNeedsAsking,
  returnedWorker,
  returnNeedsAsking,
  type WorkerFile,
} from '@/domain/workers/workerEdits'
import { useTranslate } from '@/hooks/useLanguage'
import { changeWorker, deleteWorker } from '@/services/workers/workers'
import { present } from '@/store/overlays'
import { currentDay } from '@/store/today'

type Intent = 'save' | 'leave' | 'comeBack'

/** What can be done to a saved worker. Leaving and coming back save the form's edits too, so none is lost. */
export function useWorkerActions(form: WorkerForm, file: WorkerFile): Record<Intent | 'remove', () => Promise<void>> {
  const t = useTranslate()
  const navigation = useNavigation()
  const { id, name } = file.worker

  async function askDayBack(typed: Worker, today: Day): Promise<Day | null> {
    if (typed.kind !== 'annual') return today
    const worker = beforeReturn(file.worker, editedWorker(file.worker, typed, null, today), today)
    const showsBalance = !rateNeedsAsking(file, typed)
    return present<Day>((close) => (
      <ComingBackQuestion file={{ ...file, worker }} showsBalance={showsBalance} close={close} />
    ))
  }

  // The day back is asked before the rate, whose choices each show a balance that depends on it.
  function saveWith(intent: Intent): Promise<void> {
    return form.submit(async ({ worker: typed }) => {
      const today = currentDay()
      const returns = intent === 'comeBack' || returnNeedsAsking(file.worker, typed, today)
      const backOn = returns ? await askDayBack(typed, today) : null
      if (returns && !backOn) return null

      function edit(stored: Worker, rateFrom: Day | null): Worker {
        const edited = editedWorker(stored, typed, rateFrom, today)
        return backOn ? returnedWorker(stored, edited, backOn, today) : edited
      }

      const rate = rateNeedsAsking(file, typed)
        ? await present<{ from: Day | null }>((close) => (
            <RateQuestion file={file} typed={typed} offeredDay={backOn ?? today} edit={edit} close={close} />
          ))
        : { from: null }
      if (!rate) return null
      if (intent !== 'leave') {
        const plan = changeWorker(id, (stored) => edit(stored, rate.from), today)
        return { message: returns ? t('workers.back.done', { name }) : undefined, plan, undoable: true }
      }

      const edited = { ...file, worker: edit(file.worker, rate.from) }
      const lastDay = await present<Day>((close) => <LastDayQuestion file={edited} close={close} />)
      if (!lastDay) return null
      const plan = changeWorker(
        id,
        (stored) => afterLeaving(edit(stored, rate.from), lastDay, startDateFor(edited, lastDay)),
        today,
      )
      return { message: t('workers.leaving.done', { name }), plan, undoable: true }
    })
  }

  function closeWorkersScreens(): void {
    const routes = navigation.getState()?.routes ?? []
    const first = routes.findIndex(({ params }) => params && 'workerId' in params && params.workerId === id)
    navigation.dispatch(StackActions.pop(first < 0 ? 1 : routes.length - first))
  }

  async function offerLeaving(): Promise<void> {
    const [title, message] = [t('workers.deleting.blocked', { name }), t('workers.deleting.blockedWhy')]
    if (hasLeft(file.worker, currentDay())) await explain(title, message)
    else if (await confirm({ title, message, label: t('workers.leaving.mark') })) await saveWith('leave')
  }

  function remove(): Promise<void> {
    if (!canDelete(file.history)) return offerLeaving()
    return form.finish(async () => {
      const count = file.history.daysMarked
      const balance = balanceAs(file.worker, file, currentDay())
      const losses = [
        standingOf(balance) === 'due' && t('workers.deleting.stillDue', { amount: formatMoney(balance) }),
        count > 0 && t('workers.deleting.daysToo', { count }),
      ]
      if (!(await confirmDelete(t('workers.deleting.question', { name }), losses.filter(Boolean).join('\n'))))
        return null
      return {
        message: t('workers.deleting.done', { name }),
        plan: deleteWorker(id),
        undoable: true,
        next: closeWorkersScreens,
      }
    })
  }

  return {
    save: () => saveWith('save'),
    leave: () => saveWith('leave'),
    comeBack: () => saveWith('comeBack'),
    remove,
  }
}
