import type { ReactElement } from 'react'

import type { RouteProps } from '@/app/routes'
import { FormScreen, PendingScreen } from '@/components/forms/FormScreen'
import { Card } from '@/components/layout/Card'
import { MarkPay } from '@/components/work/MarkPay'
import { StatusSwitch } from '@/components/work/StatusSwitch'
import { WorkFields } from '@/components/work/WorkFields'
import { newId } from '@/device/crypto'
import type { Day } from '@/domain/days'
import { draftOf } from '@/domain/drafts'
import { parseMark, workValues } from '@/domain/work/markForm'
import { useForm } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { useQueryOnce } from '@/hooks/useQuery'
import { dayLabel, weekdayLabel } from '@/i18n/dates'
import { joined } from '@/i18n/labels'
import { namesakeHint } from '@/i18n/workerLabels'
import { readMarkStart, saveMark, type MarkStart } from '@/services/work/attendance'

function MarkForm({ worker, workers, directory, lastWages, mark, date }: MarkStart & { date: Day }): ReactElement {
  const t = useTranslate()
  const form = useForm({
    initial: () => ({ ...workValues(mark), status: mark.status, date }),
    labels: { date: t('common.date'), categoryId: t('common.workCategory'), ratePaise: t('attendance.sheet.wage') },
    parse: parseMark,
    draft: (typed) => draftOf('attendance', { ...typed, workerId: worker.id }, ['date', 'workerId']),
  })
  const { values } = form

  // No Undo: it would lie over the month sheet's cells and take the next tap. The cell itself corrects the day.
  const save = (): Promise<void> =>
    form.submit((record) => ({
      plan: saveMark({ workerId: worker.id, date, mark: record }, newId),
      message: t('attendance.sheet.saved'),
    }))

  return (
    <FormScreen
      title={worker.name}
      subtitle={joined(namesakeHint(t, worker, workers), `${weekdayLabel(t, date)}, ${dayLabel(t, date)}`)}
      accent="teal"
      form={form}
      onSave={save}
      summary={<MarkPay worker={worker} date={date} status={values.status} wage={values.ratePaise} />}
    >
      <Card>
        <StatusSwitch
          label={t('common.attendance')}
          value={values.status}
          onChange={(status) => form.set({ status })}
        />
        {values.status !== 'absent' && (
          <WorkFields
            worker={worker}
            date={date}
            directory={directory}
            lastWages={lastWages}
            values={values}
            problems={form.problems}
            onChange={form.set}
          />
        )}
      </Card>
    </FormScreen>
  )
}

export function MarkFormScreen({ route }: RouteProps<'MarkForm'>): ReactElement {
  const t = useTranslate()
  const { workerId, date } = route.params
  const start = useQueryOnce(readMarkStart, workerId, date)
  if (!start) return <PendingScreen title={t('common.attendance')} accent="teal" record={start} />
  return <MarkForm key={`${date}${workerId}`} {...start} date={date} />
}
