import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react'
import type { FlatList } from 'react-native'

import type { RouteProps } from '@/app/routes'
import { CrewBar } from '@/app/work/CrewBar'
import { MarkRow } from '@/app/work/MarkRow'
import { SheetDate } from '@/app/work/SheetDate'
import { SheetFoot } from '@/app/work/SheetFoot'
import { useSheetActions } from '@/app/work/useSheetActions'
import { useSheetForm } from '@/app/work/useSheetForm'
import { Totals } from '@/app/work/WageTotals'
import { SearchBox } from '@/components/controls/SearchBox'
import { DraftNotice, FormScreen } from '@/components/forms/FormScreen'
import { EmptyState } from '@/components/layout/EmptyState'
import { List } from '@/components/layout/List'
import { Screen } from '@/components/layout/Screen'
import { Txt } from '@/components/text/Txt'
import { SEARCH_FROM } from '@/constants/limits'
import { nameMatches } from '@/domain/names'
import { billOf, crewOf, sheetRows, type SheetRow } from '@/domain/work/attendanceSheet'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { readSheet } from '@/services/work/attendance'

const keyOf = ({ worker }: SheetRow): string => worker.id

export function AttendanceScreen({ route }: RouteProps<'Attendance'>): ReactElement {
  const t = useTranslate()
  const list = useRef<FlatList<SheetRow>>(null)
  const showChips = (): void => list.current?.scrollToOffset({ offset: 0 })
  const { form, date, save, changeDate } = useSheetForm(route.params?.date, showChips)
  const { crew: chosen, changes } = form.values
  const facts = useQuery(readSheet, date)
  const actions = useSheetActions({
    facts: facts?.saved.date === date ? facts : undefined,
    sheet: form.values,
    set: form.set,
  })

  const [typed, setTyped] = useState('')
  const canSearch = (facts?.saved.listed.length ?? 0) >= SEARCH_FROM
  const search = canSearch ? typed : ''
  const found = useMemo(
    () => facts?.saved.listed.map(({ worker }) => !search || nameMatches(worker.name, search)),
    [facts, search],
  )
  const searchBox = useMemo(() => canSearch && <SearchBox value={typed} onChange={setTyped} />, [canSearch, typed])
  const crew = useMemo(() => facts && crewOf(facts.saved, { crew: chosen }), [facts, chosen])
  const renderRow = useCallback(
    ({ item }: { item: SheetRow }) => (facts ? <MarkRow {...item} facts={facts} actions={actions} /> : null),
    [facts, actions],
  )

  const frame = {
    title: t('common.attendance'),
    titleControl: <SheetDate date={date} onChange={changeDate} />,
    accent: 'teal',
  } as const
  if (!facts || !crew) return <Screen {...frame} />
  if (facts.saved.listed.length === 0) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon="workers"
          title={t('attendance.sheet.noWorkers')}
          message={t('attendance.sheet.noWorkersHint')}
        />
        <SheetFoot facts={facts} />
      </Screen>
    )
  }

  const rows = sheetRows(facts.saved, { changes })
  const { heads, wagesPaise } = billOf(facts.saved, rows)
  const totals = (
    <Totals narrow testID="wage-bill" work={t('attendance.sheet.heads', { heads })} wagesPaise={wagesPaise} />
  )
  return (
    <FormScreen {...frame} scroll={false} form={form} onSave={save} besideSave={totals}>
      <List
        ref={list}
        data={rows.filter((_, index) => found?.[index])}
        keyExtractor={keyOf}
        renderItem={renderRow}
        strictMode
        initialNumToRender={4}
        maxToRenderPerBatch={3}
        header={
          <>
            <DraftNotice form={form} />
            <CrewBar facts={facts} crew={crew} actions={actions} />
            {searchBox}
          </>
        }
        ListEmptyComponent={
          <Txt variant="caption" align="center">
            {t('common.noMatches')}
          </Txt>
        }
        ListFooterComponent={<SheetFoot facts={facts} />}
      />
    </FormScreen>
  )
}
