import type { ReactElement } from 'react'

import type { RouteProps } from '@/app/routes'
import { FormScreen, PendingScreen } from '@/components/forms/FormScreen'
import { Card } from '@/components/ui/Card'
import { DayPay } from '@/components/work/DayPay'
import { StatusSwitch } from '@/components/work/StatusSwitch'
import { WorkFields } from '@/components/work/WorkFields'
import { newId } from '@/device/crypto'
import type { Day } from '@/domain/days'
import { parseMark, workValues } from '@/domain/parse/work'
import { useForm } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { useQueryOnce } from '@/hooks/useQuery'
import { dayLabel, weekdayLabel } from '@/i18n/dates'
import { joined } from '@/i18n/labels'
import { namesakeMark } from '@/i18n/workerLabels'
import { readWorkerDay, saveWorkerDay, type WorkerDay } from '@/services/attendance'

function DayForm({ worker, workers, directory, lastWages, mark, date }: WorkerDay & { date: Day }): ReactElement {
  const t = useTranslate()
  const form = useForm({
    initial: () => ({ ...workValues(mark), status: mark.status, date }),
    labels: { date: t('common.date'), categoryId: t('common.workCategory'), ratePaise: t('attendance.sheet.wage') },
    parse: parseMark,
    keepDraft: true,
  })
  const { values } = form

  const save = (): Promise<void> =>
    form.submit(async (record, book) => {
      const saved = await saveWorkerDay(book, { workerId: worker.id, date, mark: record }, newId)
      // No Undo: it would lie over the month sheet's cells and take the next tap. The cell itself corrects the day.
      return saved ? { message: t('attendance.sheet.saved') } : { complaint: t('attendance.sheet.workMissing') }
    })

  return (
    <FormScreen
      title={worker.name}
      subtitle={joined(namesakeMark(t, worker, workers), `${weekdayLabel(t, date)}, ${dayLabel(t, date)}`)}
      accent="teal"
      form={form}
      onSave={save}
      summary={<DayPay worker={worker} date={date} status={values.status} wage={values.ratePaise} />}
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

export function DayFormScreen({ route }: RouteProps<'DayForm'>): ReactElement {
  const t = useTranslate()
  const { workerId, date } = route.params
  const day = useQueryOnce(readWorkerDay, workerId, date)
  if (!day) return <PendingScreen title={t('common.attendance')} accent="teal" record={day} />
  return <DayForm key={`${date}${workerId}`} {...day} date={date} />
}
