import { useMemo } from 'react'

import { askWhoMoves, askWhoStaysOut } from '@/app/work/askWhoMoves'
import { askRowMark } from '@/app/work/RowDialog'
import type { DatedSheet } from '@/app/work/useSheetForm'
import { askPay } from '@/components/work/PayDialog'
import type { AttendanceStatus } from '@/domain/choices'
import {
  awaitsStatus,
  crewOf,
  setMark,
  setQuantity,
  setStatus,
  type Sheet,
  type TypedQuantity,
} from '@/domain/work/attendanceSheet'
import { movableRows, moveRows, workChoice } from '@/domain/work/crewChanges'
import { usualPay, type Crew } from '@/domain/work/crews'
import { chosenWork, newlyMarked, rowsAtOdds, sameAsLastTime } from '@/domain/work/lastTime'
import { canBeMarked } from '@/domain/work/marks'
import type { SavedSheet, SheetRow } from '@/domain/work/savedSheet'
import { useBook } from '@/hooks/useBook'
import { useTranslate } from '@/hooks/useLanguage'
import { useStableCallback } from '@/hooks/useStableCallback'
import { useWrite } from '@/hooks/useWrite'
import { readSheet, type SheetFacts } from '@/services/work/attendance'
import { saveUsualPay } from '@/services/work/workCategories'
import { showToast } from '@/store/toasts'
import { currentDay } from '@/store/today'

export interface SheetActions {
  setStatus: (workerId: string, status: AttendanceStatus) => void
  setQuantity: (typed: TypedQuantity) => void
  editRow: (row: SheetRow) => void
  chooseWork: (categoryId: string) => void
  choosePay: () => void
  changeCrew: (change: Partial<Crew>) => void
  allPresent: () => void
  sameAsLastTime: () => void
}

interface Standing {
  /** Undefined until the day that the sheet shows has been read. */
  facts: SheetFacts | undefined
  sheet: Sheet
  /** The rows that the search shows. */
  shown: readonly SheetRow[]
  set: (change: (sheet: DatedSheet) => DatedSheet) => void
}

/** The actions never change, so a mark redraws its own row and the totals, and nothing else. */
export function useSheetActions(standing: Standing): SheetActions {
  const t = useTranslate()
  const book = useBook()
  const write = useStableCallback(useWrite())
  const latest = useStableCallback(() => standing)

  return useMemo(() => {
    // Marks take their date with them, so midnight cannot move them to another day. With none, today moves on.
    function edit(change: (saved: SavedSheet, sheet: Sheet) => Sheet, facts = latest().facts): void {
      if (!facts) return
      latest().set((sheet) => {
        const changed = change(facts.saved, sheet)
        const unmarkedDate = sheet.date === currentDay() ? null : sheet.date
        return { ...changed, date: changed.changes.length > 0 ? facts.saved.date : unmarkedDate }
      })
    }

    async function changeCrew(change: Partial<Crew>, facts = latest().facts): Promise<boolean> {
      if (!facts) return false
      const before = latest().sheet
      const rows = await askWhoMoves(t, facts, before, change, movableRows(facts.saved, before, change))
      if (rows) edit((saved, sheet) => moveRows(saved, sheet, change, rows), facts)
      return rows !== null
    }

    return {
      changeCrew,
      setStatus: (workerId, status) => edit((saved, sheet) => setStatus(saved, sheet, [workerId], status)),
      setQuantity: (typed) => edit((saved, sheet) => setQuantity(saved, sheet, typed)),
      async editRow(row) {
        const { facts, sheet: before } = latest()
        const mark = facts && (await askRowMark(facts, row, crewOf(facts.saved, before)))
        if (mark) edit((saved, sheet) => setMark(saved, sheet, row.worker.id, () => mark))
      },
      async chooseWork(categoryId) {
        const { facts: shown, sheet } = latest()
        if (!shown) return
        // A category that was added a moment ago is in the book before it is on the screen.
        const facts = shown.saved.choices.categoriesInUse.has(categoryId)
          ? shown
          : await book.read((db) => readSheet(db, shown.saved.date)).catch(() => shown)
        await changeCrew(workChoice(facts.saved, sheet, categoryId), facts)
      },
      async choosePay() {
        const { facts, sheet } = latest()
        if (!facts) return
        const crew = crewOf(facts.saved, sheet)
        const category = facts.saved.choices.categoriesInUse.get(crew.categoryId ?? '')
        const answer = await askPay({ title: t('attendance.pay.title'), pay: usualPay(crew), category })
        if (!answer || !(await changeCrew(answer.pay)) || !answer.isUsual || !category) return
        await write(() => ({ plan: saveUsualPay(category.id, answer.pay), message: t('attendance.pay.saved') }))
      },
      async allPresent() {
        const { facts, shown } = latest()
        const rows = shown.filter(awaitsStatus)
        const out = facts && (await askWhoStaysOut(t, facts, rows, shown))
        if (!out) return
        const ids = rows.flatMap(({ worker }) => (out.includes(worker) ? [] : worker.id))
        edit((saved, sheet) => setStatus(saved, sheet, ids, 'present'))
      },
      async sameAsLastTime() {
        const { facts, sheet: before } = latest()
        if (!facts) return
        const { saved } = facts
        const came = facts.lastTime.filter(({ worker }) => canBeMarked(worker, saved.date))
        if (came.length === 0) return showToast({ text: t('attendance.sheet.nobodyLastTime'), bad: true })
        const out = await askWhoStaysOut(
          t,
          facts,
          newlyMarked(saved, before, sameAsLastTime(saved, before, came)),
          came,
        )
        if (!out) return
        const after = sameAsLastTime(
          saved,
          before,
          came.filter(({ worker }) => !out.includes(worker)),
        )
        edit(() => after)

        const chosen = chosenWork(saved, before)
        const rows = await askWhoMoves(t, facts, after, chosen, rowsAtOdds(saved, before, after, chosen))
        if (!rows) edit(() => before)
        else if (rows.length > 0) edit(() => moveRows(saved, after, chosen, rows))
      },
    }
  }, [t, book, write, latest])
}
