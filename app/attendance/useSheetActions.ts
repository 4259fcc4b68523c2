import { useMemo, useRef } from 'react'

import { askWhoMoves } from '@/app/attendance/askWhoMoves'
import { askRowWork } from '@/app/attendance/sheetDialogs'
import type { DatedSheet } from '@/app/attendance/useSheetForm'
import {
  allPresent,
  changeRows,
  movableRows,
  moveRows,
  setStatus,
  type SavedDay,
  type Sheet,
  type SheetRow,
} from '@/domain/attendanceSheet'
import type { AttendanceStatus } from '@/domain/choices'
import { chosenWork, rowsAtOdds, sameAsLastTime } from '@/domain/lastTime'
import type { Work } from '@/domain/marks'
import { useBook } from '@/hooks/useBook'
import { useTranslate } from '@/hooks/useLanguage'
import { useSteady } from '@/hooks/useSteady'
import { readSheet, type SheetFacts } from '@/services/attendance'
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
  const latest = useSteady(() => standing)
  // "Same as last time" fills an empty crew by itself, and that stays for the next date without being a choice.
  const crewIsAdopted = useRef(false)

  return useMemo(() => {
    // Marks take their date with them, so midnight cannot move them to another day. With none, today moves on.
    function edit(change: (day: SavedDay, sheet: Sheet) => Sheet, facts = latest().facts): void {
      if (!facts) return
      latest().set((sheet) => {
        const changed = change(facts.day, sheet)
        const unmarkedDate = sheet.date === currentDay() ? null : sheet.date
        return { ...changed, date: changed.changes.length > 0 ? facts.day.date : unmarkedDate }
      })
    }

    /** A category that was added a moment ago is in the book before it is on the screen. */
    async function factsFor({ categoryId }: Partial<Work>): Promise<SheetFacts | undefined> {
      const { facts } = latest()
      if (!facts || !categoryId || facts.day.choices.categoriesInUse.has(categoryId)) return facts
      return book.read((db) => readSheet(db, facts.day.date)).catch(() => facts)
    }

    return {
      setStatus: (workerId, status) => edit((day, sheet) => setStatus(day, sheet, workerId, status)),
      allPresent: () => edit(allPresent),
      async sameAsLastTime() {
        const { facts, sheet: before } = latest()
        if (!facts) return
        const came = new Set(facts.lastTime.map(({ workerId }) => workerId))
        if (!facts.day.listed.some(({ worker }) => came.has(worker.id))) {
          return showToast({ text: t('attendance.sheet.nobodyLastTime'), bad: true })
        }
        const chosen = crewIsAdopted.current ? {} : chosenWork(facts.day, before)
        crewIsAdopted.current = Object.keys(chosen).length === 0
        const repeat = (day: SavedDay, sheet: Sheet): Sheet => sameAsLastTime(day, sheet, facts.lastTime)
        edit(repeat)

        const after = repeat(facts.day, before)
        const rows = await askWhoMoves(t, facts, after, chosen, rowsAtOdds(facts.day, before, after, chosen))
        if (!rows) edit(() => before)
        else if (rows.length > 0) edit((day, sheet) => moveRows(day, sheet, chosen, rows))
      },
      async editRow(row) {
        const { facts } = latest()
        const work = facts && (await askRowWork(facts, row))
        if (work) edit((day, sheet) => changeRows(day, sheet, [row.worker.id], work))
      },
      async changeCrew(change) {
        const facts = await factsFor(change)
        if (!facts) return
        const before = latest().sheet
        const rows = await askWhoMoves(t, facts, before, change, movableRows(facts.day, before, change))
        if (!rows) return
        crewIsAdopted.current = false
        edit((day, sheet) => moveRows(day, sheet, change, rows), facts)
      },
    }
  }, [t, book, latest])
}
