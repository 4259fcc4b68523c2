import type { ReactElement, ReactNode } from 'react'

import type { RouteProps } from '@/app/routes'
import { BalanceAfter } from '@/components/accounts/BalanceFact'
import { Button } from '@/components/controls/Button'
import { DayField } from '@/components/forms/DayField'
import { FormScreen, PendingScreen } from '@/components/forms/FormScreen'
import { AmountField } from '@/components/forms/TextField'
import { Card } from '@/components/layout/Card'
import { Fact } from '@/components/layout/Fact'
import { Question } from '@/components/overlays/Question'
import { laterDay } from '@/domain/days'
import { draftOf } from '@/domain/drafts'
import { amountText } from '@/domain/money'
import type { Period } from '@/domain/periods'
import type { FormValues, Parsed, Source } from '@/domain/schema/parser'
import type { EarlierRate, Worker } from '@/domain/schema/workers'
import {
  canRemoveRate,
  datedRates,
  isAway,
  rateAfter,
  withAwayMoved,
  withEarlierRate,
  withoutEarlierRate,
  type DatedRate,
} from '@/domain/workers/rates'
import { payKindOf } from '@/domain/workers/wages'
import { balanceAs, type WorkerFile } from '@/domain/workers/workerEdits'
import { parseRateCorrection, parseTimeAway } from '@/domain/workers/workerForm'
import { useForm, type Form } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { useQueryOnce } from '@/hooks/useQuery'
import { dayLabel } from '@/i18n/dates'
import { rateLabel } from '@/i18n/workerLabels'
import { changeWorker, readWorkerFile } from '@/services/workers/workers'
import { present } from '@/store/overlays'
import { useToday } from '@/store/today'

interface RateProps {
  file: WorkerFile
  rate: DatedRate
}

interface RateFrameProps<Values, Row> extends RateProps {
  form: Form<Values, Row>
  /** The values as they stand. */
  parsed: Parsed<Row>
  correct: (worker: Worker, row: Row) => Worker
  children: ReactNode
}

/** What correcting a rate and a time away share: the balance that it would leave, Save and Delete. */
function RateFrame<Values extends object, Row>({
  file,
  rate,
  form,
  parsed,
  correct,
  children,
}: RateFrameProps<Values, Row>): ReactElement {
  const t = useTranslate()
  const today = useToday()
  const { worker } = file
  const { lastDay } = rate

  const save = (): Promise<void> =>
    form.submit((row) => ({ undoable: true, plan: changeWorker(worker.id, (stored) => correct(stored, row), today) }))

  const remove = (): Promise<void> =>
    form.finish(async () => {
      const agreed = await present<true>((close) => (
        <Question
          danger
          title={t(isAway(rate) ? 'workers.earlier.removeAway' : 'workers.earlier.removeRate')}
          message={t('workers.earlier.takesOver', {
            rate: rateLabel(t, payKindOf(worker), rateAfter(worker, lastDay)),
          })}
          answer={{ label: t('common.delete'), onPress: () => close(true) }}
          onCancel={() => close(null)}
        >
          <BalanceAfter
            balance={balanceAs(withoutEarlierRate(worker, lastDay), file, today)}
            testID="balance-without"
          />
        </Question>
      ))
      if (!agreed) return null
      const plan = changeWorker(worker.id, (stored) => withoutEarlierRate(stored, lastDay), today)
      return { message: t('workers.earlier.removed'), plan, undoable: true }
    })

  return (
    <FormScreen
      form={form}
      accent="teal"
      title={t(isAway(rate) ? 'common.away' : 'workers.earlier.title')}
      subtitle={worker.name}
      summary={parsed.ok && <BalanceAfter balance={balanceAs(correct(worker, parsed.record), file, today)} />}
      onSave={save}
    >
      <Card>{children}</Card>
      {canRemoveRate(worker, rate) && (
        <Button look="soft" accent="red" icon="delete" label={t('common.delete')} onPress={remove} />
      )}
    </FormScreen>
  )
}

function RateForm({ file, rate }: RateProps): ReactElement {
  const t = useTranslate()
  const { lastDay } = rate
  const parse = (values: object, source: Source): Parsed<EarlierRate> => parseRateCorrection(rate, values, source)
  const form = useForm<FormValues<EarlierRate>, EarlierRate>({
    initial: () => ({ lastDay, ratePaise: amountText(rate.ratePaise) }),
    labels: { ratePaise: t(`workers.pay.${payKindOf(file.worker)}`), lastDay: t('workers.earlier.lastDay') },
    parse,
    draft: () => draftOf('workers', file.worker, ['id']),
  })
  return (
    <RateFrame
      file={file}
      rate={rate}
      form={form}
      parsed={parse(form.values, form.source)}
      correct={(worker, corrected) => withEarlierRate(worker, lastDay, corrected)}
    >
      <AmountField {...form.field('ratePaise')} />
      {rate.firstDay && <Fact label={t('periods.from')}>{dayLabel(t, rate.firstDay)}</Fact>}
      <DayField {...form.field('lastDay')} latest={laterDay(lastDay, rate.latestLastDay)} />
    </RateFrame>
  )
}

function AwayForm({ file, rate }: RateProps): ReactElement {
  const t = useTranslate()
  const { startDate } = file.worker
  const parse = (values: object, source: Source): Parsed<Period> => parseTimeAway(file.worker, values, source)
  const form = useForm<Period, Period>({
    initial: () => ({ from: laterDay(rate.firstDay ?? startDate, startDate), to: rate.lastDay }),
    labels: { from: t('workers.earlier.firstDayAway'), to: t('workers.earlier.lastDayAway') },
    parse,
    draft: () => draftOf('workers', file.worker, ['id']),
  })
  return (
    <RateFrame
      file={file}
      rate={rate}
      form={form}
      parsed={parse(form.values, form.source)}
      correct={(worker, dates) => withAwayMoved(worker, rate.lastDay, dates)}
    >
      <DayField {...form.field('from')} />
      <DayField {...form.field('to')} />
    </RateFrame>
  )
}

export function EarlierRateScreen({ route }: RouteProps<'EarlierRateForm'>): ReactElement {
  const t = useTranslate()
  const today = useToday()
  const { workerId, lastDay } = route.params
  const file = useQueryOnce(readWorkerFile, workerId)
  const rate = file && datedRates(file.worker, today).find((dated) => dated.lastDay === lastDay)
  if (file && rate) return isAway(rate) ? <AwayForm file={file} rate={rate} /> : <RateForm file={file} rate={rate} />
  return <PendingScreen record={file ? null : file} accent="teal" title={t('workers.earlier.title')} />
}
