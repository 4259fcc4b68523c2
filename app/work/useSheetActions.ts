import { useMemo, useRef } from 'react'

import { askWhoMoves } from '@/app/work/askWhoMoves'
import { askRowWork } from '@/app/work/sheetDialogs'
import type { DatedSheet } from '@/app/work/useSheetForm'
import type { AttendanceStatus } from '@/domain/choices'
import {
  allPresent,
  changeRows,
  movableRows,
  moveRows,
  setStatus,
  type SavedSheet,
  type Sheet,
  type SheetRow,
} from '@/domain/work/attendanceSheet'
import { chosenWork, rowsAtOdds, sameAsLastTime } from '@/domain/work/lastTime'
import type { Work } from '@/domain/work/marks'
import { useBook } from '@/hooks/useBook'
import { useTranslate } from '@/hooks/useLanguage'
import { useStableCallback } from '@/hooks/useStableCallback'
import { readSheet, type SheetFacts } from '@/services/work/attendance'
import { showToast } from '@/store/toasts'
import { currentDay } from '@/store/today'

export interface SheetActions {
  setStatus: (workerId: string, status: AttendanceStatus) => void
  editRow: (row: SheetRow) => void
  changeCrew: (change: Partial<Work>) => void
  allPresent: () => void
  sameAsLastTime: () => void
}

interface Standing {
  /** Undefined until the day that the sheet shows has been read. */
  facts: SheetFacts | undefined
  sheet: Sheet
  set: (change: (sheet: DatedSheet) => DatedSheet) => void
}

/** The actions never change, so a mark redraws its own row and the totals, and nothing else. */
export function useSheetActions(standing: Standing): SheetActions {
  const t = useTranslate()
  const book = useBook()
  const latest = useStableCallback(() => standing)
  // "Same as last time" fills an empty crew by itself, and that stays for the next date without being a choice.
  const crewIsAdopted = useRef(false)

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

    /** A category that was added a moment ago is in the book before it is on the screen. */
    async function factsFor({ categoryId }: Partial<Work>): Promise<SheetFacts | undefined> {
      const { facts } = latest()
      if (!facts || !categoryId || facts.saved.choices.categoriesInUse.has(categoryId)) return facts
      return book.read((db) => readSheet(db, facts.saved.date)).catch(() => facts)
    }

    return {
      setStatus: (workerId, status) => edit((saved, sheet) => setStatus(saved, sheet, workerId, status)),
      allPresent: () => edit(allPresent),
      async sameAsLastTime() {
        const { facts, sheet: before } = latest()
        if (!facts) return
        const came = new Set(facts.lastTime.map(({ workerId }) => workerId))
        if (!facts.saved.listed.some(({ worker }) => came.has(worker.id))) {
          return showToast({ text: t('attendance.sheet.nobodyLastTime'), bad: true })
        }
        const chosen = crewIsAdopted.current ? {} : chosenWork(facts.saved, before)
        crewIsAdopted.current = Object.keys(chosen).length === 0
        const repeat = (saved: SavedSheet, sheet: Sheet): Sheet => sameAsLastTime(saved, sheet, facts.lastTime)
        edit(repeat)

        const after = repeat(facts.saved, before)
        const rows = await askWhoMoves(t, facts, after, chosen, rowsAtOdds(facts.saved, before, after, chosen))
        if (!rows) edit(() => before)
        else if (rows.length > 0) edit((saved, sheet) => moveRows(saved, sheet, chosen, rows))
      },
      async editRow(row) {
        const { facts } = latest()
        const work = facts && (await askRowWork(facts, row))
        if (work) edit((saved, sheet) => changeRows(saved, sheet, [row.worker.id], work))
      },
      async changeCrew(change) {
        const facts = await factsFor(change)
        if (!facts) return
        const before = latest().sheet
        const rows = await askWhoMoves(t, facts, before, change, movableRows(facts.saved, before, change))
        if (!rows) return
        crewIsAdopted.current = false
        edit((saved, sheet) => moveRows(saved, sheet, change, rows), facts)
      },
    }
  }, [t, book, latest])
}
