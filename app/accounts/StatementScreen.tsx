import { useState, type ReactElement } from 'react'

import type { RouteProps } from '@/app/routes'
import { ListSelector } from '@/components/controls/ListSelector'
import { Screen } from '@/components/layout/Screen'
import { DocumentScreen } from '@/components/reports/DocumentScreen'
import { formatMoney } from '@/domain/money'
import { sortByName } from '@/domain/names'
import { formatQuantity } from '@/domain/numbers'
import { useLanguage, useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { statementFigures, type Figure } from '@/i18n/figures'
import type { Translate } from '@/i18n/translator'
import { workerCaption } from '@/i18n/workerLabels'
import {
  readStatementMessage,
  readStatementPage,
  statementWriter,
  type StatementChoice,
  type StatementOutline,
} from '@/services/accounts/statements'
import { useToday } from '@/store/today'

function figuresOf(t: Translate, outline: StatementOutline): Figure[] {
  if (outline.worker) return statementFigures(t, outline.summary)
  return [
    { label: t('tabs.Workers'), value: formatQuantity(outline.workers.length) },
    { label: t('standings.due'), value: formatMoney(outline.dues.owedPaise) },
    { label: t('standings.advance'), value: formatMoney(outline.dues.advancesPaise) },
  ]
}

export function StatementScreen({ route: { params } }: RouteProps<'Statement'>): ReactElement {
  const t = useTranslate()
  const language = useLanguage()
  const today = useToday()
  const [choice, setChoice] = useState<StatementChoice>({
    workerId: params?.workerId ?? null,
    // A ledger opens on all time, which on paper could run to many years.
    period: params?.period && params.period.kind !== 'all' ? params.period : null,
  })
  const page = useQuery(readStatementPage, choice, today)
  const heading = { title: t('documents.statement'), accent: 'teal' } as const
  if (!page) return <Screen {...heading} />

  const { everyone, outline } = page
  const period = choice.period ?? outline.period
  const worker = everyone.find(({ id }) => id === choice.workerId)
  const options = [
    { value: null, label: t('documents.allWorkers'), caption: t('documents.ownPages') },
    ...sortByName(everyone, ({ name }) => name).map((one) => ({
      value: one.id,
      label: one.name,
      caption: workerCaption(t, one, everyone),
    })),
  ]

  return (
    <DocumentScreen
      {...heading}
      figures={figuresOf(t, outline)}
      rows={outline.rows}
      period={period}
      onPeriod={(chosen) => setChoice({ ...choice, period: chosen })}
      write={statementWriter(choice)}
      readMessage={worker && ((db) => readStatementMessage(db, worker, period, { language, today }))}
    >
      <ListSelector
        label={t('documents.worker')}
        icon="workers"
        options={options}
        value={choice.workerId}
        onChange={(workerId) => setChoice({ ...choice, workerId })}
      />
    </DocumentScreen>
  )
}
