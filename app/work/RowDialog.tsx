import { useState, type ReactElement } from 'react'

import { Question } from '@/components/overlays/Question'
import { Txt } from '@/components/text/Txt'
import { MarkFields } from '@/components/work/MarkFields'
import { MarkPay } from '@/components/work/MarkPay'
import type { Crew } from '@/domain/work/crews'
import { parseMark, startingValues } from '@/domain/work/markForm'
import { markProblem, type Mark } from '@/domain/work/marks'
import type { SheetRow } from '@/domain/work/savedSheet'
import { useTranslate } from '@/hooks/useLanguage'
import { dayLabel } from '@/i18n/dates'
import { joined } from '@/i18n/labels'
import { namesakeHint } from '@/i18n/workerLabels'
import type { MarkFacts } from '@/services/work/attendance'
import { present } from '@/store/overlays'

interface RowDialogProps {
  facts: MarkFacts
  row: SheetRow
  crew: Crew
  close: (mark: Mark | null) => void
}

function RowDialog({ facts, row, crew, close }: RowDialogProps): ReactElement {
  const t = useTranslate()
  const { worker } = row
  const { date } = facts.saved
  const [values, setValues] = useState(() => startingValues(row, crew, date))
  const [tried, setTried] = useState(markProblem(row.mark) !== null)
  const parsed = parseMark(values, { from: 'form', today: date })
  const problem = tried && !parsed.ok ? Object.values(parsed.problems)[0] : undefined
  const summary = problem ? (
    <Txt variant="label" ink="red">
      {t(`problems.${problem}`)}
    </Txt>
  ) : (
    <MarkPay worker={worker} date={date} values={values} />
  )
  return (
    <Question
      long
      title={worker.name}
      message={joined(namesakeHint(t, worker, facts.workers), dayLabel(t, date))}
      summary={summary}
      answer={{ label: t('common.ok'), onPress: () => (parsed.ok ? close(parsed.record) : setTried(true)) }}
      onCancel={() => close(null)}
    >
      <MarkFields
        worker={worker}
        facts={facts}
        tried={tried}
        values={values}
        onChange={(change) => setValues((old) => ({ ...old, ...change }))}
      />
    </Question>
  )
}

/** All of one row's day. */
export function askRowMark(facts: MarkFacts, row: SheetRow, crew: Crew): Promise<Mark | null> {
  return present<Mark>((close) => <RowDialog facts={facts} row={row} crew={crew} close={close} />)
}
