import type { ReactElement } from 'react'

import type { RouteProps } from '@/app/routes'
import { EarlierRates } from '@/app/workers/EarlierRates'
import { useWorkerActions } from '@/app/workers/useWorkerActions'
import { newWorker, useWorkerForm, type WorkerForm } from '@/app/workers/useWorkerForm'
import { MainFields, OtherFields } from '@/app/workers/WorkerFields'
import { BalanceAfter } from '@/components/accounts/BalanceFact'
import { Button } from '@/components/controls/Button'
import { FormScreen, PendingScreen } from '@/components/forms/FormScreen'
import { Later } from '@/components/layout/Later'
import { Notice } from '@/components/layout/Notice'
import { Row } from '@/components/layout/Row'
import type { Day } from '@/domain/days'
import { hasLeft } from '@/domain/workers/roster'
import { movedBalance, type WorkerFile } from '@/domain/workers/workerEdits'
import { parseWorkerForm } from '@/domain/workers/workerForm'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { dayLabel } from '@/i18n/dates'
import { addWorker, readWorkerForm, type WorkerFormFacts } from '@/services/workers/workers'
import { useToday } from '@/store/today'

function MovedBalance({ form, file }: { form: WorkerForm; file: WorkerFile | null }): ReactElement | null {
  const today = useToday()
  const parsed = parseWorkerForm(form.values, form.source, file)
  const balance = parsed.ok ? movedBalance(file, parsed.record, today) : null
  return balance === null ? null : <BalanceAfter balance={balance} />
}

function NewWorker({ startDate, ...facts }: WorkerFormFacts & { startDate: Day }): ReactElement {
  const t = useTranslate()
  const form = useWorkerForm(() => newWorker(facts.everyone, startDate))
  const save = (): Promise<void> => form.submit((typed) => ({ plan: addWorker(typed) }))
  const summary = <MovedBalance form={form} file={null} />
  return (
    <FormScreen form={form} accent="teal" title={t('workers.add')} summary={summary} onSave={save}>
      <MainFields {...facts} form={form} />
      <Later>
        <OtherFields {...facts} form={form} />
      </Later>
    </FormScreen>
  )
}

function SavedWorker(facts: WorkerFormFacts & { file: WorkerFile }): ReactElement {
  const { file } = facts
  const { worker } = file
  const t = useTranslate()
  const left = hasLeft(worker, useToday())
  const form = useWorkerForm(() => worker, file)
  const { save, leave, comeBack, remove } = useWorkerActions(form, file)
  const summary = <MovedBalance form={form} file={file} />
  return (
    <FormScreen form={form} accent="teal" title={t('workers.edit')} summary={summary} onSave={save}>
      {left && (
        <Notice
          tone="slate"
          title={worker.endDate ? t('workers.leftOn', { date: dayLabel(t, worker.endDate) }) : t('workers.left')}
          actions={[{ label: t('workers.back.mark'), onPress: comeBack }]}
        />
      )}
      <MainFields {...facts} form={form} />
      {!left && <Row icon="leave" title={t('workers.leaving.mark')} onPress={leave} />}
      <EarlierRates worker={worker} />
      <Later>
        <OtherFields {...facts} form={form} />
        <Button look="soft" accent="red" icon="delete" label={t('workers.deleting.label')} onPress={remove} />
      </Later>
    </FormScreen>
  )
}

export function WorkerFormScreen({ route }: RouteProps<'WorkerForm'>): ReactElement {
  const t = useTranslate()
  const today = useToday()
  const { id = null, startDate = today } = route.params ?? {}
  // Live, because an earlier rate can be corrected on top of this screen.
  const facts = useQuery(readWorkerForm, id)
  if (!facts) return <PendingScreen record={facts} accent="teal" title={t(id ? 'workers.edit' : 'workers.add')} />
  return facts.file ? <SavedWorker {...facts} file={facts.file} /> : <NewWorker {...facts} startDate={startDate} />
}
