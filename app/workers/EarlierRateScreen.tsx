import { useState, type ReactElement } from 'react'

import type { RouteProps } from '@/app/routes'
import { BalanceAfter } from '@/components/accounts/BalanceFact'
import { Button } from '@/components/controls/Button'
import { DayField } from '@/components/forms/DayField'
import { FormScreen, PendingScreen } from '@/components/forms/FormScreen'
import { AmountField } from '@/components/forms/TextField'
import { Card } from '@/components/layout/Card'
import { Fact } from '@/components/layout/Row'
import { Question } from '@/components/overlays/Question'
import { laterDay } from '@/domain/days'
import { amountText } from '@/domain/money'
import type { FormValues, Parsed, Source } from '@/domain/schema/parser'
import type { EarlierRate } from '@/domain/schema/workers'
import {
  canRemoveRate,
  datedRates,
  isAway,
  rateAfter,
  withEarlierRate,
  withoutEarlierRate,
  type DatedRate,
} from '@/domain/workers/rates'
import { balanceAs, type WorkerFile } from '@/domain/workers/workerEdits'
import { parseRateCorrection } from '@/domain/workers/workerForm'
import { useForm } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { useQueryOnce } from '@/hooks/useQuery'
import { dayLabel } from '@/i18n/dates'
import { rateLabel } from '@/i18n/workerLabels'
import { changeWorker, readWorkerFile } from '@/services/workers/workers'
import { present } from '@/store/overlays'
import { useToday } from '@/store/today'

function RateForm({ file, rate }: { file: WorkerFile; rate: DatedRate }): ReactElement {
  const t = useTranslate()
  const today = useToday()
  const { worker } = file
  const { lastDay } = rate
  const parse = (values: object, source: Source): Parsed<EarlierRate> => parseRateCorrection(rate, values, source)
  const form = useForm<FormValues<EarlierRate>, EarlierRate>({
    initial: () => ({ lastDay, ratePaise: amountText(rate.ratePaise) }),
    labels: {
      ratePaise: t(`workers.pay.${worker.kind}`),
      lastDay: t(isAway(rate) ? 'workers.earlier.lastDayAway' : 'workers.earlier.lastDay'),
    },
    parse,
  })
  const parsed = parse(form.values, { from: 'form', today })

  const save = (): Promise<void> =>
    form.submit((corrected) => ({
      undoable: true,
      plan: changeWorker(worker.id, (stored) => withEarlierRate(stored, lastDay, corrected), today),
    }))

  const remove = (): Promise<void> =>
    form.finish(async () => {
      const agreed = await present<true>((close) => (
        <Question
          danger
          title={t(isAway(rate) ? 'workers.earlier.removeAway' : 'workers.earlier.removeRate')}
          message={t('workers.earlier.takesOver', { rate: rateLabel(t, worker.kind, rateAfter(worker, lastDay)) })}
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
      summary={
        parsed.ok && <BalanceAfter balance={balanceAs(withEarlierRate(worker, lastDay, parsed.record), file, today)} />
      }
      onSave={save}
    >
      <Card>
        {!isAway(rate) && <AmountField {...form.field('ratePaise')} />}
        {rate.firstDay && <Fact label={t('periods.from')}>{dayLabel(t, rate.firstDay)}</Fact>}
        <DayField {...form.field('lastDay')} latest={laterDay(lastDay, rate.latestLastDay)} />
      </Card>
      {canRemoveRate(worker, rate) && (
        <Button look="soft" accent="red" icon="delete" label={t('common.delete')} onPress={remove} />
      )}
    </FormScreen>
  )
}

export function EarlierRateScreen({ route }: RouteProps<'EarlierRateForm'>): ReactElement {
  const t = useTranslate()
  const today = useToday()
  const { workerId, lastDay } = route.params
  const [openedOn] = useState(today)
  const file = useQueryOnce(readWorkerFile, workerId, openedOn)
  const rate = file && datedRates(file.worker, today).find((dated) => dated.lastDay === lastDay)
  if (file && rate) return <RateForm file={file} rate={rate} />
  return <PendingScreen record={file ? null : file} accent="teal" title={t('workers.earlier.title')} />
}
