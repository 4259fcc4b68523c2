import { useState, type ReactElement } from 'react'

import { AmountField } from '@/components/forms/TextField'
import { Question } from '@/components/overlays/Question'
import { MarkPay } from '@/components/work/MarkPay'
import { WorkFields } from '@/components/work/WorkFields'
import { amountText, type Paise } from '@/domain/money'
import type { SheetRow } from '@/domain/work/attendanceSheet'
import { parseWage, parseWork, workValues } from '@/domain/work/markForm'
import type { Work } from '@/domain/work/marks'
import { useTranslate } from '@/hooks/useLanguage'
import { dayLabel } from '@/i18n/dates'
import { joined } from '@/i18n/labels'
import { namesakeHint } from '@/i18n/workerLabels'
import type { SheetFacts } from '@/services/work/attendance'
import { present } from '@/store/overlays'
import { useToday } from '@/store/today'

type Wage = Pick<Work, 'ratePaise'>

function WageDialog({ wage, close }: { wage: Paise | null; close: (wage: Wage | null) => void }): ReactElement {
  const t = useTranslate()
  const [typed, setTyped] = useState(amountText(wage))
  const [tried, setTried] = useState(false)
  const parsed = parseWage({ ratePaise: typed }, { from: 'form', today: useToday() })
  const submit = (): void => (parsed.ok ? close(parsed.record) : setTried(true))
  return (
    <Question
      title={t('attendance.sheet.wage')}
      message={t('attendance.sheet.crewWageMessage')}
      reveal={tried ? 'end' : undefined}
      answer={{ label: t('common.ok'), onPress: submit }}
      onCancel={() => close(null)}
    >
      <AmountField
        autoFocus
        label={t('common.amount')}
        hint={t('attendance.sheet.crewWageHint')}
        value={typed}
        problem={tried && !parsed.ok ? parsed.problems.ratePaise : undefined}
        onChange={setTyped}
        onSubmitEditing={submit}
      />
    </Question>
  )
}

export function askCrewWage(wage: Paise | null): Promise<Wage | null> {
  return present<Wage>((close) => <WageDialog wage={wage} close={close} />)
}

interface RowDialogProps extends SheetRow {
  facts: SheetFacts
  close: (work: Work | null) => void
}

function RowDialog({ worker, mark, facts, close }: RowDialogProps): ReactElement {
  const t = useTranslate()
  const { date } = facts.saved
  const [values, setValues] = useState(workValues(mark))
  const [tried, setTried] = useState(false)
  const parsed = parseWork(values, { from: 'form', today: useToday() })
  const problems = tried && !parsed.ok ? parsed.problems : {}
  return (
    <Question
      long
      title={worker.name}
      reveal={problems.categoryId ? 'start' : problems.ratePaise && 'end'}
      message={joined(namesakeHint(t, worker, facts.workers), t(`statuses.${mark.status}`), dayLabel(t, date))}
      answer={{ label: t('common.ok'), onPress: () => (parsed.ok ? close(parsed.record) : setTried(true)) }}
      onCancel={() => close(null)}
    >
      <WorkFields
        worker={worker}
        date={date}
        directory={facts.directory}
        lastWages={facts.lastWages}
        values={values}
        problems={problems}
        onChange={(change) => setValues((old) => ({ ...old, ...change }))}
      />
      <MarkPay worker={worker} date={date} status={mark.status} wage={values.ratePaise} />
    </Question>
  )
}

/** The work, place and wage of one row. */
export function askRowWork(facts: SheetFacts, row: SheetRow): Promise<Work | null> {
  return present<Work>((close) => <RowDialog {...row} facts={facts} close={close} />)
}
