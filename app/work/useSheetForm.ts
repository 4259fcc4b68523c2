import { useState } from 'react'

import { askAboutSheet, markingAsked } from '@/app/work/savingMarks'
import { ask, confirm } from '@/components/overlays/ask'
import type { Day } from '@/domain/days'
import type { DraftScope } from '@/domain/drafts'
import { formatMoneyShort } from '@/domain/money'
import { namedBy } from '@/domain/schema/references'
import { UNTOUCHED, type Sheet } from '@/domain/work/attendanceSheet'
import { clearedWages } from '@/domain/work/bill'
import { parseSheetDate } from '@/domain/work/markForm'
import { ABSENT, tasksOf } from '@/domain/work/marks'
import { useForm, type Form } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { useStableCallback } from '@/hooks/useStableCallback'
import { dayLabel } from '@/i18n/dates'
import { readSheet, type SheetFacts } from '@/services/work/attendance'
import { clearDate, saveSheet } from '@/services/work/saveMarks'
import { currentDay, useToday } from '@/store/today'

export interface DatedSheet extends Sheet {
  /** Null follows today, past midnight too, while the sheet has no marks. */
  date: Day | null
}

interface SheetForm {
  form: Form<DatedSheet, { date: Day }>
  date: Day
  /** After a change of date, those of the last one until the new one has been read. */
  facts: SheetFacts | undefined
  save: () => void
  clear: () => void
  changeDate: (date: Day) => void
}

/** A sheet's draft belongs to its date, so it ends when that date is saved from any screen. */
function sheetScope({ date, crew, changes }: DatedSheet): DraftScope {
  const rows = changes.flatMap(([workerId, mark]) => [{ workerId }, ...tasksOf({ ...ABSENT, ...mark })])
  return {
    belongsTo: { table: 'attendance', where: { date: date ?? currentDay() } },
    names: [crew, ...rows].flatMap((row) => namedBy('attendance', row)),
  }
}

export function useSheetForm(openedOn: Day | undefined): SheetForm {
  const t = useTranslate()
  const today = useToday()
  const form = useForm<DatedSheet, { date: Day }>({
    initial: () => ({ ...UNTOUCHED, date: openedOn ?? null }),
    labels: { date: t('common.date') },
    parse: (values, source) => parseSheetDate({ date: values.date ?? today }, source),
    isDirty: ({ changes }) => changes.length > 0,
    draft: sheetScope,
  })
  const date = form.values.date ?? today
  const facts = useQuery(readSheet, date)

  // What was chosen is for its own day, so it stays behind when midnight moves the sheet on.
  const [chosenOn, setChosenOn] = useState(date)
  if (chosenOn !== date) {
    setChosenOn(date)
    form.set(UNTOUCHED)
  }

  function save(next?: () => void): Promise<void> {
    return form.submit(async () => {
      const sheet = facts?.saved.date === date && (await askAboutSheet(t, facts, form.values))
      if (!facts || !sheet) return null
      const message =
        date === currentDay()
          ? t('attendance.sheet.saved')
          : t('attendance.sheet.savedFor', { date: dayLabel(t, date) })
      // When the sheet stays open on another day, Undo would take back what is no longer in view.
      return { ...markingAsked(t, facts, (marking) => saveSheet(sheet, marking)), message, undoable: !next, next }
    })
  }

  const clear = useStableCallback(() =>
    form.finish(async () => {
      if (facts?.saved.date !== date) return null
      const words = { date: dayLabel(t, date), amount: formatMoneyShort(clearedWages(facts.saved)) }
      const question = { title: t('attendance.clear.title', words), message: t('attendance.clear.message', words) }
      if (!(await confirm({ ...question, label: t('attendance.clear.confirm'), danger: true }))) return null
      return { ...markingAsked(t, facts, clearDate), message: t('attendance.clear.done', words), undoable: true }
    }),
  )

  const changeDate = useStableCallback(async (to: Day) => {
    if (to === date) return
    const go = (): void => form.reset({ ...UNTOUCHED, date: to === today ? null : to })
    if (!form.dirty) return go()
    const answer = await ask({
      title: t('attendance.sheet.unsavedTitle', { date: dayLabel(t, date) }),
      answers: [
        { value: 'save', label: t('attendance.sheet.saveAndGo') },
        { value: 'drop', label: t('attendance.sheet.dropAndGo'), danger: true },
      ],
      cancelLabel: t('form.stay'),
    })
    if (answer === 'save') await save(go)
    if (answer === 'drop') go()
  })

  return { form, date, facts, save: () => save(), clear, changeDate }
}
