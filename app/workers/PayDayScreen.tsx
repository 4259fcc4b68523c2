import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react'
import type { FlatList } from 'react-native'

import { PayDayRow } from '@/app/workers/PayDayRow'
import { ModeTotals, PayDayQuestion } from '@/app/workers/PayDayTotals'
import { Button } from '@/components/controls/Button'
import { DayField } from '@/components/forms/DayField'
import { DraftNotice, FormScreen } from '@/components/forms/FormScreen'
import { EmptyState } from '@/components/layout/EmptyState'
import { Spread } from '@/components/layout/Layout'
import { List } from '@/components/layout/List'
import { Notice } from '@/components/layout/Notice'
import { Screen } from '@/components/layout/Screen'
import { confirmOverpayment, payAsking } from '@/components/workers/confirmOverpayment'
import { newId } from '@/device/crypto'
import { totalPaid } from '@/domain/accounts/payments'
import type { Day } from '@/domain/days'
import { formatMoneyShort } from '@/domain/money'
import { parseSheetDate } from '@/domain/work/markForm'
import { overpaymentsOf } from '@/domain/workers/overpayments'
import {
  changeLines,
  currentLines,
  isOutdated,
  offeredLine,
  payDayPayments,
  readLine,
  type LineChange,
  type Owed,
  type PayLine,
  type ReadLine,
} from '@/domain/workers/payDay'
import { useForm } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { useQueryOnce } from '@/hooks/useQuery'
import { namesakeHint, workerLabel } from '@/i18n/workerLabels'
import { readPayDay, type PayDay } from '@/services/workers/payDay'
import { present } from '@/store/overlays'
import { currentDay, useToday } from '@/store/today'

interface Values {
  date: Day
  lines: readonly PayLine[]
}

const isWrong = ({ line, problem }: ReadLine): boolean => line.ticked && problem !== undefined

function PayDaySheet({ owed, everyone }: PayDay): ReactElement {
  const t = useTranslate()
  const today = useToday()
  const list = useRef<FlatList<Owed>>(null)
  const [offered] = useState(() => owed.map((account) => offeredLine(account, newId())))
  const readLines = useCallback(
    (typed: Pick<Values, 'lines'>) => currentLines(offered, typed.lines).map((line) => readLine(line, today)),
    [offered, today],
  )

  function complaintAbout(read: readonly ReadLine[]): string | null {
    const index = read.findIndex(isWrong)
    const [problem, worker] = [read[index]?.problem, owed[index]?.worker]
    if (!problem || !worker) return read.some(({ line }) => line.ticked) ? null : t('workers.payDay.nobodyTicked')
    return t('form.problemAt', { field: workerLabel(t, worker, everyone), problem: t(`problems.${problem}`) })
  }

  const form = useForm<Values, { date: Day }>({
    initial: () => ({ date: today, lines: offered }),
    labels: { date: t('common.date') },
    parse: (typed, source) => {
      const complaint = complaintAbout(readLines(typed))
      return complaint ? { ok: false, problems: {}, complaint } : parseSheetDate(typed, source)
    },
    // Each line is held against the balance of the moment, so no other write ends this draft.
    draft: () => ({ belongsTo: null, names: [] }),
    onStopped: (typed) => {
      const index = readLines(typed).findIndex(isWrong)
      if (index >= 0) list.current?.scrollToIndex({ index })
    },
  })
  const { values, set } = form
  const lines = useMemo(() => readLines({ lines: values.lines }), [readLines, values.lines])
  const payments = payDayPayments(lines, { date: values.date, createdAt: null })
  const allTicked = lines.every(({ line }) => line.ticked)
  const change = useCallback(
    (part: LineChange, workerId?: string) => set((old) => ({ lines: changeLines(offered, old.lines, part, workerId) })),
    [offered, set],
  )

  const pay = (): Promise<void> =>
    form.submit(async ({ date }) => {
      const paying = payDayPayments(lines, { date, createdAt: new Date().toISOString() })
      // Asked before the totals: asked after them, a double tap on their button would answer it unread.
      const over = overpaymentsOf(paying, owed)
      if (over.length > 0 && !(await confirmOverpayment(t, paying, over, everyone))) return null
      if (!(await present<true>((close) => <PayDayQuestion payments={paying} date={date} close={close} />))) return null
      return {
        ...payAsking(t, paying, everyone, over),
        message: t('workers.payDay.done', { count: paying.length, amount: formatMoneyShort(totalPaid(paying)) }),
        undoable: true,
      }
    })

  const header = (
    <>
      <DraftNotice form={form} />
      {isOutdated(offered, values.lines) && <Notice icon="warning" title={t('workers.payDay.outdated')} />}
      <Spread
        left={<DayField {...form.field('date')} />}
        right={
          <Button
            look="soft"
            label={t(allTicked ? 'workers.payDay.untickAll' : 'workers.payDay.tickAll')}
            onPress={() => change({ ticked: !allTicked })}
          />
        }
      />
    </>
  )
  return (
    <FormScreen
      form={form}
      accent="teal"
      scroll={false}
      title={t('workers.payDay.title')}
      subtitle={t('workers.payDay.ticked', {
        ticked: lines.filter(({ line }) => line.ticked).length,
        all: owed.length,
      })}
      summary={payments.length > 0 && <ModeTotals payments={payments} />}
      saveLabel={
        payments.length === 0
          ? t('ledger.pay')
          : t('workers.payDay.pay', { amount: formatMoneyShort(totalPaid(payments)) })
      }
      onSave={pay}
    >
      <List
        ref={list}
        header={header}
        data={owed}
        extraData={lines}
        initialNumToRender={4}
        keyExtractor={({ worker }) => worker.id}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          list.current?.scrollToOffset({ offset: index * averageItemLength })
        }
        renderItem={({ item, index }) => (
          <PayDayRow
            owed={item}
            read={lines[index] as ReadLine}
            mark={namesakeHint(t, item.worker, everyone)}
            onChange={change}
          />
        )}
      />
    </FormScreen>
  )
}

export function PayDayScreen(): ReactElement {
  const t = useTranslate()
  // Midnight must not empty a sheet that is being filled in.
  const [openedOn] = useState(currentDay)
  const payDay = useQueryOnce(readPayDay, openedOn)
  if (payDay && payDay.owed.length > 0) return <PayDaySheet {...payDay} />
  return (
    <Screen accent="teal" title={t('workers.payDay.title')}>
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
