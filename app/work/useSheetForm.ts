import { useState } from 'react'

import { ask } from '@/components/overlays/ask'
import { newId } from '@/device/crypto'
import type { Day } from '@/domain/days'
import type { DraftScope } from '@/domain/drafts'
import { namedBy } from '@/domain/schema/references'
import type { Sheet } from '@/domain/work/attendanceSheet'
import { parseSheetDate } from '@/domain/work/markForm'
import { NO_WORK } from '@/domain/work/marks'
import { useForm, type Form } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { useStableCallback } from '@/hooks/useStableCallback'
import { dayLabel } from '@/i18n/dates'
import { saveSheet } from '@/services/work/attendance'
import { currentDay, useToday } from '@/store/today'

export interface DatedSheet extends Sheet {
  /** Null follows today, past midnight too, while the sheet has no marks. */
  date: Day | null
}

interface SheetForm {
  form: Form<DatedSheet, { date: Day }>
  date: Day
  save: () => void
  changeDate: (date: Day) => void
}

/** A sheet's draft belongs to its date, so it ends when that date is saved from any screen. */
function sheetScope({ date, crew, changes }: DatedSheet): DraftScope {
  const rows = [crew, ...changes.map(([workerId, mark]) => ({ ...mark, workerId }))]
  return {
    belongsTo: { table: 'attendance', where: { date: date ?? currentDay() } },
    names: rows.flatMap((row) => namedBy('attendance', row)),
  }
}

export function useSheetForm(openedOn: Day | undefined, onWorkMissing: () => void): SheetForm {
  const t = useTranslate()
  const today = useToday()
  const form = useForm<DatedSheet, { date: Day }>({
    initial: () => ({ date: openedOn ?? null, crew: NO_WORK, changes: [] }),
    labels: { date: t('common.date') },
    parse: (values, source) => parseSheetDate({ date: values.date ?? today }, source),
    isDirty: ({ changes }) => changes.length > 0,
    draft: sheetScope,
    onStopped: (_, reason) => reason?.cause === 'workMissing' && onWorkMissing(),
  })
  const date = form.values.date ?? today

  // A wage is for its own day, so it stays behind when the farmer or midnight moves the sheet on.
  const [wageDay, setWageDay] = useState(date)
  if (wageDay !== date) {
    setWageDay(date)
    form.set(({ crew }) => ({ crew: { ...crew, ratePaise: null } }))
  }

  function save(next?: () => void): Promise<void> {
    return form.submit((record) => {
      const message =
        record.date === currentDay()
          ? t('attendance.sheet.saved')
          : t('attendance.sheet.savedFor', { date: dayLabel(t, record.date) })
      // When the sheet stays open, Undo would lie over the next day's rows and take a tap meant for them.
      return { plan: saveSheet(record.date, form.values, newId), message, undoable: !next, next }
    })
  }

  const changeDate = useStableCallback(async (to: Day) => {
    if (to === date) return
    // The work and place stay, for catching up several days of one job.
    const { crew } = form.values
    const go = (): void => form.reset({ date: to === today ? null : to, crew, changes: [] })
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

  return { form, date, save: () => save(), changeDate }
}
