import { useState, type ReactElement } from 'react'

import type { RouteProps } from '@/app/routes'
import { askAboutGuessedCrop, markingAsked } from '@/app/work/savingMarks'
import { FormScreen, PendingScreen } from '@/components/forms/FormScreen'
import { Card } from '@/components/layout/Card'
import { MarkFields } from '@/components/work/MarkFields'
import { MarkPay } from '@/components/work/MarkPay'
import type { Day } from '@/domain/days'
import { draftOf } from '@/domain/drafts'
import { withSavedPieces } from '@/domain/work/attendanceSheet'
import { parseMark, parseSheetDate, startingValues, type MarkValues } from '@/domain/work/markForm'
import type { Mark } from '@/domain/work/marks'
import { useForm } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { useQueryOnce } from '@/hooks/useQuery'
import { dayLabel, weekdayLabel } from '@/i18n/dates'
import { joined } from '@/i18n/labels'
import { namesakeHint } from '@/i18n/workerLabels'
import { readMarkStart, type MarkStart } from '@/services/work/attendance'
import { saveMark } from '@/services/work/saveMarks'

function MarkForm(facts: MarkStart): ReactElement {
  const { worker, workers, saved } = facts
  const { date } = saved
  const t = useTranslate()
  const form = useForm<MarkValues & { date: Day }, Mark>({
    initial: () => ({ ...startingValues(facts, saved.crew, date), date }),
    labels: {
      date: t('common.date'),
      categoryId: t('common.workCategory'),
      ratePaise: t('attendance.sheet.wage'),
      second: t('attendance.day.second'),
    },
    parse: (values, source) => {
      const dated = parseSheetDate(values, source)
      return dated.ok ? parseMark(withSavedPieces(values, facts.mark), source) : dated
    },
    draft: (typed) => draftOf('attendance', { ...typed, workerId: worker.id }, ['date', 'workerId']),
  })
  const values = withSavedPieces(form.values, facts.mark)
  const [placeIsChosen, setPlaceIsChosen] = useState(false)

  function change(typed: Partial<MarkValues>): void {
    if ('farmId' in typed) setPlaceIsChosen(true)
    form.set(typed)
  }

  const save = (): Promise<void> =>
    form.submit(async (mark) => {
      const placed = await askAboutGuessedCrop(t, facts, placeIsChosen ? [] : [mark])
      if (!placed) return null
      const asking = markingAsked(t, facts, (marking) => saveMark(worker.id, placed(mark), marking))
      return { ...asking, message: t('attendance.sheet.saved'), undoable: true }
    })

  return (
    <FormScreen
      title={worker.name}
      subtitle={joined(namesakeHint(t, worker, workers), `${weekdayLabel(t, date)}, ${dayLabel(t, date)}`)}
      accent="teal"
      form={form}
      onSave={save}
      summary={<MarkPay worker={worker} date={date} values={values} />}
    >
      <Card>
        <MarkFields worker={worker} facts={facts} tried={form.complaint !== null} values={values} onChange={change} />
      </Card>
    </FormScreen>
  )
}

export function MarkFormScreen({ route }: RouteProps<'MarkForm'>): ReactElement {
  const t = useTranslate()
  const { workerId, date } = route.params
  const start = useQueryOnce(readMarkStart, workerId, date)
  if (!start) return <PendingScreen title={t('common.attendance')} accent="teal" record={start} />
  return <MarkForm key={`${date}${workerId}`} {...start} />
}
