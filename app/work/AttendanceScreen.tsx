import { useMemo, useRef, type ReactElement } from 'react'
import { Keyboard } from 'react-native'

import type { RouteProps } from '@/app/routes'
import { CrewBar } from '@/app/work/CrewBar'
import { SheetDate } from '@/app/work/SheetDate'
import { SheetFoot } from '@/app/work/SheetFoot'
import { SheetList, type SheetListHandle } from '@/app/work/SheetList'
import { useSheetActions } from '@/app/work/useSheetActions'
import { useSheetForm } from '@/app/work/useSheetForm'
import { Totals } from '@/app/work/WageTotals'
import { useNameSearch } from '@/components/controls/useNameSearch'
import { DraftNotice, FormScreen } from '@/components/forms/FormScreen'
import { EmptyState } from '@/components/layout/EmptyState'
import { Screen } from '@/components/layout/Screen'
import { crewOf, sheetRows } from '@/domain/work/attendanceSheet'
import { billOf } from '@/domain/work/bill'
import { lacksWork, markProblem } from '@/domain/work/marks'
import { useTranslate } from '@/hooks/useLanguage'
import { billLabel } from '@/i18n/workLabels'

export function AttendanceScreen({ route }: RouteProps<'Attendance'>): ReactElement {
  const t = useTranslate()
  const list = useRef<SheetListHandle>(null)
  const { form, date, facts, save, clear, changeDate } = useSheetForm(route.params?.date)
  const { crew: chosen, changes } = form.values
  const crew = useMemo(() => facts && crewOf(facts.saved, { crew: chosen }), [facts, chosen])
  const search = useNameSearch(facts?.saved.listed.length ?? 0)
  const rows = facts ? sheetRows(facts.saved, { changes }) : []
  const shown = search.matches ? rows.filter(({ worker }) => search.matches?.(worker.name)) : rows
  const actions = useSheetActions({
    facts: facts?.saved.date === date ? facts : undefined,
    sheet: form.values,
    shown,
    set: form.set,
  })

  /** A save that is refused says why in the footer, and this brings the place into view. */
  function saveOrShowWhyNot(): void {
    const index = rows.findIndex(({ mark }) => markProblem(mark))
    if (index >= 0) {
      // A line holds back its message about an unfinished sum while it has the keyboard.
      Keyboard.dismiss()
      search.close()
      list.current?.showRow(index)
    } else if (rows.some(({ mark }) => lacksWork(mark))) list.current?.showTop()
    save()
  }

  const frame = {
    title: t('common.attendance'),
    titleControl: search.box ?? <SheetDate date={date} onChange={changeDate} />,
    actions: search.actions,
    accent: 'teal',
    dense: true,
  } as const
  if (!facts || !crew) return <Screen {...frame} />
  if (rows.length === 0) {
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

  const bill = billOf(facts.saved, rows)
  const totals = <Totals narrow testID="wage-bill" work={billLabel(t, bill)} wagesPaise={bill.wagesPaise} />
  const header = (
    <>
      <DraftNotice form={form} />
      <CrewBar facts={facts} crew={crew} isChosen={Boolean(chosen.categoryId)} actions={actions} onClear={clear} />
    </>
  )
  return (
    <FormScreen {...frame} scroll={false} form={form} onSave={saveOrShowWhyNot} besideSave={totals}>
      <SheetList ref={list} rows={shown} facts={facts} crew={crew} actions={actions} header={header} />
    </FormScreen>
  )
}
