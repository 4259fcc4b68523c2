import { useState, type ReactElement } from 'react'

import { ListSelector } from '@/components/controls/ListSelector'
import type { IconName } from '@/components/icons/icons'
import { Screen } from '@/components/layout/Screen'
import { DocumentScreen } from '@/components/reports/DocumentScreen'
import type { Accent } from '@/constants/tokens'
import { formatMoney } from '@/domain/money'
import { sortByName } from '@/domain/names'
import { formatQuantity } from '@/domain/numbers'
import type { NamedPeriod } from '@/domain/periods'
import { useLanguage, useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { statementFigures } from '@/i18n/accountWording'
import type { AccountHolder, AccountSource } from '@/services/accounts/source'
import {
  readStatementMessage,
  readStatementOutline,
  statementWriter,
  type StatementChoice,
} from '@/services/accounts/statements'
import { useToday } from '@/store/today'

interface AccountStatementProps<Holder extends AccountHolder, Detail> {
  source: AccountSource<Holder, Detail>
  accent: Accent
  icon: IconName
  title: string
  /** What the screen opens on: everyone, and the latest season, unless given. */
  holderId?: string
  period?: NamedPeriod
}

/** The screen that sends one account's statement, or everyone's. */
export function AccountStatement<Holder extends AccountHolder, Detail>(
  props: AccountStatementProps<Holder, Detail>,
): ReactElement {
  const { source, accent, icon, title } = props
  const t = useTranslate()
  const language = useLanguage()
  const today = useToday()
  const [choice, setChoice] = useState<StatementChoice>({
    holderId: props.holderId ?? null,
    // A ledger opens on all time, which on paper could run to many years.
    period: props.period && props.period.kind !== 'all' ? props.period : null,
  })
  const outline = useQuery(readStatementOutline<Holder, Detail>, source, choice, today)
  if (!outline) return <Screen title={title} accent={accent} />

  const { everyone, directory } = outline
  const wording = source.wording(t, directory, everyone)
  const period = choice.period ?? outline.period
  const holder = everyone.find(({ id }) => id === choice.holderId)
  const options = [
    { value: null, label: wording.labels.allHolders, caption: t('documents.ownPages') },
    ...sortByName(everyone, ({ name }) => name).map((one) => ({
      value: one.id,
      label: one.name,
      caption: wording.caption(one, today),
    })),
  ]
  const summary =
    'dues' in outline
      ? [
          { label: wording.labels.holders, value: formatQuantity(outline.holders.length) },
          { label: wording.standing('due'), value: formatMoney(outline.dues.owedPaise) },
          { label: wording.standing('advance'), value: formatMoney(outline.dues.advancesPaise) },
        ]
      : statementFigures({ t, holder: outline.holder, wording }, outline.summary)

  return (
    <DocumentScreen
      title={title}
      accent={accent}
      figures={summary}
      caveat={'dues' in outline ? '' : wording.caveat(outline.holder, outline.summary)}
      rows={outline.rows}
      period={period}
      onPeriod={(chosen) => setChoice({ ...choice, period: chosen })}
      write={statementWriter(source, choice)}
      readMessage={holder && ((db) => readStatementMessage(db, { source, holder, today }, period, language))}
    >
      <ListSelector
        label={wording.labels.holder}
        icon={icon}
        options={options}
        value={choice.holderId}
        onChange={(holderId) => setChoice({ ...choice, holderId })}
      />
    </DocumentScreen>
  )
}
