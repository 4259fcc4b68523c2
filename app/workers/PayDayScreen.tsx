import groupBy from 'lodash/groupBy'
import maxBy from 'lodash/maxBy'
import partition from 'lodash/partition'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import type { FlatList } from 'react-native'

import { PayDayRow } from '@/app/workers/PayDayRow'
import { ModeTotals, PayDayQuestion } from '@/app/workers/PayDayTotals'
import { isWrong, usePayDay, type PayDayLine } from '@/app/workers/usePayDay'
import { modeOptions } from '@/components/accounts/ModeChips'
import { ListSelector } from '@/components/controls/ListSelector'
import { SearchBox } from '@/components/controls/SearchBox'
import { searchButton } from '@/components/controls/useNameSearch'
import { DayField } from '@/components/forms/DayField'
import { DraftNotice, FormScreen } from '@/components/forms/FormScreen'
import { EmptyState } from '@/components/layout/EmptyState'
import { Columns } from '@/components/layout/Layout'
import { List } from '@/components/layout/List'
import { Notice } from '@/components/layout/Notice'
import { Screen } from '@/components/layout/Screen'
import { useIsLargeText } from '@/components/text/fonts'
import { advanceSentences, confirmOverpayment, payAsking } from '@/components/workers/confirmOverpayment'
import { totalPaid } from '@/domain/accounts/payments'
import { formatMoneyShort } from '@/domain/money'
import { overpaymentsOf } from '@/domain/workers/overpayments'
import { payDayPayments } from '@/domain/workers/payLines'
import { workerMatches } from '@/domain/workers/roster'
import { useTranslate } from '@/hooks/useLanguage'
import { useQueryOnce } from '@/hooks/useQuery'
import { useStableCallback } from '@/hooks/useStableCallback'
import { namesakeHint } from '@/i18n/workerLabels'
import { readPayDay, type PayDay } from '@/services/workers/payDay'
import { present } from '@/store/overlays'
import { currentDay } from '@/store/today'

/** More workers than this get a search button. */
const MOST_WITHOUT_SEARCH = 8

function PayDaySheet({ first }: { first: PayDay }): ReactElement {
  const t = useTranslate()
  const isLargeText = useIsLargeText()
  const list = useRef<FlatList<PayDayLine>>(null)
  const [search, setSearch] = useState<string | null>(null)
  const [stops, setStops] = useState(0)
  const { form, payDay, lines, outdated, change } = usePayDay(first, () => {
    setSearch(null)
    setStops(stops + 1)
  })
  const showWrongLine = useStableCallback(() => {
    const index = lines.findIndex(isWrong)
    if (index >= 0) list.current?.scrollToIndex({ index })
  })
  // After the redraw, since the search may have hidden that line.
  useEffect(() => void (stops > 0 && showWrongLine()), [stops, showWrongLine])

  const { everyone, accounts } = payDay
  const shown = search ? lines.filter(({ owed }) => workerMatches(owed.worker, search)) : lines
  const idsOf = (some: readonly PayDayLine[]): string[] => some.map(({ owed }) => owed.worker.id)
  const reads = lines.map(({ read }) => read)
  const payments = payDayPayments(reads, { date: payDay.date, createdAt: null })
  const allTicked = shown.every(({ read }) => read.line.ticked)
  const usualMode = maxBy(Object.values(groupBy(reads, ({ line }) => line.mode)), 'length')?.[0]?.line.mode ?? 'cash'

  const pay = (): Promise<void> =>
    form.submit(async ({ date }) => {
      if (date !== payDay.date) return null
      const paying = payDayPayments(reads, { date, createdAt: new Date().toISOString() })
      const [recovering, others] = partition(paying, ({ keptPaise }) => keptPaise !== null)
      const [over, advances] = [overpaymentsOf(others, accounts), overpaymentsOf(recovering, accounts)]
      // Asked before the totals: asked after them, a double tap on their button would answer it unread.
      if (over.length > 0 && !(await confirmOverpayment(t, paying, over, everyone))) return null
      const agreed = await present<true>((close) => (
        <PayDayQuestion
          payments={paying}
          date={date}
          advances={advanceSentences(t, advances, everyone)}
          close={close}
        />
      ))
      const message = t('workers.payDay.done', { count: paying.length, amount: formatMoneyShort(totalPaid(paying)) })
      return agreed && { ...payAsking(t, paying, everyone, [...over, ...advances]), message, undoable: true }
    })

  const header = (
    <>
      <DraftNotice form={form} />
      {outdated && <Notice icon="warning" title={t('workers.payDay.outdated')} />}
      {search === null ? (
        <Columns>
          <DayField short={isLargeText} {...form.field('date')} />
          <ListSelector
            short={isLargeText}
            label={t('ledger.payment.mode')}
            options={modeOptions(t)}
            value={usualMode}
            onChange={(mode) => change({ mode }, idsOf(lines))}
          />
        </Columns>
      ) : (
        <SearchBox autoFocus value={search} onChange={setSearch} />
      )}
    </>
  )
  const tickAll = {
    label: t(allTicked ? 'workers.payDay.untickAll' : 'workers.payDay.tickAll'),
    icon: 'checkAll',
    onPress: () => change({ ticked: !allTicked }, idsOf(shown)),
  } as const
  const searchToggle = searchButton(t, search !== null, setSearch)

  return (
    <FormScreen
      dense
      form={form}
      accent="teal"
      scroll={false}
      title={t('workers.payDay.title')}
      subtitle={t('workers.payDay.ticked', {
        ticked: reads.filter(({ line }) => line.ticked).length,
        all: lines.length,
      })}
      actions={lines.length > MOST_WITHOUT_SEARCH || search !== null ? [searchToggle, tickAll] : [tickAll]}
      besideSave={payments.length > 0 && <ModeTotals payments={payments} />}
      saveLabel={
        payments.length === 0
          ? t('ledger.pay')
          : t('workers.payDay.pay', { amount: formatMoneyShort(totalPaid(payments)) })
      }
      onSave={pay}
    >
      <List
        dense
        ref={list}
        header={header}
        data={shown}
        keyExtractor={({ owed }) => owed.worker.id}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          list.current?.scrollToOffset({ offset: index * averageItemLength })
        }
        renderItem={({ item }) => (
          <PayDayRow {...item} hint={namesakeHint(t, item.owed.worker, everyone)} onChange={change} />
        )}
        ListEmptyComponent={
          <EmptyState icon="search" title={t(search ? 'common.noMatches' : 'workers.payDay.nobodyOwed')} />
        }
      />
    </FormScreen>
  )
}

export function PayDayScreen(): ReactElement {
  const t = useTranslate()
  // Midnight must not empty a sheet that is being filled in.
  const [openedOn] = useState(currentDay)
  const payDay = useQueryOnce(readPayDay, openedOn, openedOn)
  if (payDay && payDay.owed.length > 0) return <PayDaySheet first={payDay} />
  return (
    <Screen dense accent="teal" title={t('workers.payDay.title')}>
      {payDay && (
        <EmptyState
          icon="checkAll"
          title={t('workers.payDay.nobodyOwed')}
          message={t('workers.payDay.nobodyOwedHint')}
        />
      )}
    </Screen>
  )
}
