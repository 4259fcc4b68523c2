import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { AccountLedger } from '@/app/accounts/AccountLedger'
import type { LineLook } from '@/app/accounts/LineRow'
import type { RouteProps } from '@/app/routes'
import { chooseAdjustment } from '@/app/workers/adjustmentChoices'
import { Button } from '@/components/controls/Button'
import { ADJUSTMENT_LOOKS } from '@/components/icons/looks'
import { Columns } from '@/components/layout/Layout'
import type { Tone } from '@/constants/tokens'
import type { Day } from '@/domain/days'
import type { Worker } from '@/domain/schema/workers'
import { isGangLine } from '@/domain/work/pieceWork'
import type { WorkerDetail, WorkerLedgerLine } from '@/domain/workers/movements'
import { hasLeft } from '@/domain/workers/roster'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { dayLabel } from '@/i18n/dates'
import { placeLabel } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'
import { kindLabel, payLabel } from '@/i18n/workerLabels'
import type { LedgerPage } from '@/services/accounts/ledger'
import { workerSource } from '@/services/workers/accountSource'
import { readOpeningId } from '@/services/workers/adjustments'
import { useToday } from '@/store/today'

function termsOf(t: Translate, { holder: worker, directory }: LedgerPage<Worker, WorkerDetail>, today: Day): string[] {
  const { kind, endDate, note } = worker
  return [
    // A contract's amount says its kind already.
    kind === 'contract' ? '' : kindLabel(t, worker),
    payLabel(t, worker, today),
    note ?? '',
    placeLabel(t, directory, worker),
    hasLeft(worker, today) ? t('workers.left') : '',
    endDate ? t('ledger.lastDay', { date: dayLabel(t, endDate) }) : '',
  ]
}

function toneOf(line: WorkerLedgerLine): Tone {
  if (line.type === 'adjustment') return ADJUSTMENT_LOOKS[line.adjustment.kind].tone
  return line.type === 'payment' ? 'red' : 'teal'
}

function lookOf(line: WorkerLedgerLine): LineLook {
  const { changePaise } = line
  return { tone: toneOf(line), changePaise, changeTone: changePaise < 0 ? 'red' : 'green' }
}

function OtherEntryButton({ worker }: { worker: Worker }): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const openingId = useQuery(readOpeningId, worker.id) ?? null

  async function choose(): Promise<void> {
    const params = await chooseAdjustment(t, worker, openingId)
    if (params) navigation.navigate('AdjustmentForm', params)
  }
  return <Button tall look="soft" icon="plus" label={t('ledger.otherEntry')} onPress={choose} />
}

export function WorkerLedgerScreen({ route, navigation }: RouteProps<'Ledger'>): ReactElement {
  const { workerId } = route.params
  const t = useTranslate()
  const today = useToday()
  const edit = (): void => navigation.navigate('WorkerForm', { id: workerId })

  function open(line: WorkerLedgerLine): void {
    // A gang's lines are corrected together, since its commission may follow its heads.
    const isOfDay = line.type === 'attendance' || (line.type === 'adjustment' && isGangLine(line.adjustment))
    if (isOfDay) navigation.navigate('MarkForm', { workerId, date: line.date })
    else if (line.type === 'payment') navigation.navigate('PaymentForm', { workerId, id: line.payment.id })
    else if (line.type === 'adjustment') navigation.navigate('AdjustmentForm', { workerId, id: line.adjustment.id })
    else edit()
  }

  return (
    <AccountLedger
      source={workerSource}
      holderId={workerId}
      accent="teal"
      terms={(page) => termsOf(t, page, today)}
      lookOf={lookOf}
      onOpen={open}
      onShare={(period) => navigation.navigate('Statement', { workerId, period })}
      onEdit={edit}
      footer={(worker) => (
        <Columns least="narrow">
          <OtherEntryButton worker={worker} />
          <Button
            icon="payment"
            label={t('ledger.pay')}
            onPress={() => navigation.navigate('PaymentForm', { workerId })}
          />
        </Columns>
      )}
    />
  )
}
