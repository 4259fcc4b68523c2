import type { ReactElement } from 'react'

import { PlaceSelector } from '@/components/farms/PlaceSelector'
import { Field } from '@/components/forms/Field'
import { AmountField } from '@/components/forms/TextField'
import { Later } from '@/components/layout/Later'
import { lastWageOf, LastWageOffer } from '@/components/work/LastWageOffer'
import { WorkChips } from '@/components/work/WorkChips'
import { amountText, formatMoneyShort } from '@/domain/money'
import type { Place } from '@/domain/schema/farms'
import type { Problem } from '@/domain/schema/parser'
import type { Worker } from '@/domain/schema/workers'
import { parseWork, withWork, type WorkValues } from '@/domain/work/markForm'
import type { Task } from '@/domain/work/marks'
import { rateOn } from '@/domain/workers/wages'
import { useTranslate } from '@/hooks/useLanguage'
import type { MarkFacts } from '@/services/work/attendance'

export interface DayOfWorker {
  worker: Worker
  facts: MarkFacts
  /** A save has been tried, so what is missing is pointed out. */
  tried: boolean
}

interface TaskFieldsProps {
  facts: MarkFacts
  task: Task
  problem?: Problem
  onWork: (categoryId: string) => void
  onPlace: (place: Place) => void
}

/** What was done, and where. */
export function TaskFields({ facts, task, problem, onWork, onPlace }: TaskFieldsProps): ReactElement {
  const t = useTranslate()
  const { directory, categories } = facts
  return (
    <>
      <Field label={t('common.workCategory')} problem={problem}>
        <WorkChips categories={categories} value={task.categoryId} onChange={onWork} />
      </Field>
      {directory.farms.length > 0 && <PlaceSelector directory={directory} value={task} onChange={onPlace} />}
    </>
  )
}

interface WorkFieldsProps extends DayOfWorker {
  values: WorkValues
  wageLabel: string
  onChange: (change: Partial<WorkValues>) => void
}

/** One work of a day, with its place and wage. */
export function WorkFields({ worker, facts, tried, values, wageLabel, onChange }: WorkFieldsProps): ReactElement {
  const t = useTranslate()
  const { date, choices } = facts.saved
  const parsed = parseWork(values, { from: 'form', today: date })
  const lastWage = values.ratePaise === '' ? lastWageOf(facts.lastWages, values.categoryId) : null
  const problems = tried && !parsed.ok ? parsed.problems : {}
  return (
    <>
      <TaskFields
        facts={facts}
        task={values}
        problem={problems.categoryId}
        onWork={(categoryId) => onChange(withWork(choices, values, categoryId))}
        onPlace={onChange}
      />
      <Later>
        <AmountField
          optional
          label={wageLabel}
          hint={t('attendance.sheet.ownWageHint', { amount: formatMoneyShort(rateOn(worker, date)) })}
          value={values.ratePaise}
          problem={problems.ratePaise}
          onChange={(ratePaise) => onChange({ ratePaise })}
        />
        {lastWage && <LastWageOffer wage={lastWage} onUse={() => onChange({ ratePaise: amountText(lastWage) })} />}
      </Later>
    </>
  )
}
