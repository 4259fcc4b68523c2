import { useState, type ReactElement } from 'react'

import { BalanceAfter } from '@/components/accounts/BalanceFact'
import { DayField } from '@/components/forms/DayField'
import { SwitchField } from '@/components/forms/SwitchField'
import { Notice } from '@/components/layout/Notice'
import { Question } from '@/components/overlays/Question'
import { Txt } from '@/components/text/Txt'
import type { Day } from '@/domain/days'
import { afterComingBack, afterLeaving, offeredLastDay, startDateFor, timeAway } from '@/domain/workers/leaving'
import { balanceAs, type WorkerFile } from '@/domain/workers/workerEdits'
import { useTranslate } from '@/hooks/useLanguage'
import { rangeLabel } from '@/i18n/dates'
import { useToday } from '@/store/today'

interface DayQuestionProps {
  file: WorkerFile
  close: (day: Day | null) => void
}

export function LastDayQuestion({ file, close }: DayQuestionProps): ReactElement {
  const t = useTranslate()
  const today = useToday()
  const { worker } = file
  const [day, setDay] = useState(offeredLastDay(worker, today))
  const startDate = startDateFor(file, day)
  const tooEarly = day < startDate
  const laterDays = new Set(file.tallies.attendance.map(({ date }) => date).filter((date) => date > day)).size
  return (
    <Question
      title={t('workers.leaving.question', { name: worker.name })}
      message={t('workers.leaving.message')}
      answer={{ label: t('workers.leaving.mark'), disabled: tooEarly, onPress: () => close(day) }}
      onCancel={() => close(null)}
    >
      <DayField
        label={t('workers.lastDay')}
        value={day}
        onChange={setDay}
        problem={tooEarly ? 'endBeforeStart' : undefined}
      />
      {!tooEarly && laterDays > 0 && (
        <Notice icon="warning" title={t('workers.leaving.laterDays', { count: laterDays })} />
      )}
      {!tooEarly && (
        <BalanceAfter balance={balanceAs(afterLeaving(worker, day, startDate), file, today)} testID="balance-left" />
      )}
    </Question>
  )
}

/** For an annual worker, whose salary starts again on the day given. */
export function ComingBackQuestion(props: DayQuestionProps & { showsBalance: boolean }): ReactElement {
  const { file, showsBalance, close } = props
  const t = useTranslate()
  const today = useToday()
  const { worker } = file
  const [picked, setPicked] = useState(today)
  const [neverLeft, setNeverLeft] = useState(false)
  const day = neverLeft ? offeredLastDay(worker, today) : picked
  const away = timeAway(worker, day)
  return (
    <Question
      title={t('workers.back.question', { name: worker.name })}
      answer={{ label: t('workers.back.mark'), onPress: () => close(day) }}
      onCancel={() => close(null)}
    >
      {!neverLeft && <DayField label={t('workers.back.firstDay')} value={picked} onChange={setPicked} />}
      <SwitchField label={t('workers.back.neverLeft')} value={neverLeft} onChange={setNeverLeft} />
      <Txt ink="secondary">
        {away ? t('workers.back.unpaid', { dates: rangeLabel(t, away) }) : t('workers.back.noGap')}
      </Txt>
      {showsBalance && (
        <BalanceAfter balance={balanceAs(afterComingBack(worker, day), file, today)} testID="balance-back" />
      )}
    </Question>
  )
}
