import type { AttendanceStatus } from '@/domain/choices'
import type { Day } from '@/domain/days'
import type { Paise } from '@/domain/money'
import type { Attendance } from '@/domain/schema/attendance'
import { NO_PLACE, type Place } from '@/domain/schema/farms'
import type { WorkCategory } from '@/domain/schema/workCategories'
import type { Worker } from '@/domain/schema/workers'
import { attendancePay } from '@/domain/workers/wages'

/** What was done, where, and at what wage of its own. The category may still be unchosen. */
export interface Work extends Place {
  categoryId: string | null
  ratePaise: Paise | null
}

/** One worker's day while it is being marked. */
export interface Mark extends Work {
  status: AttendanceStatus
}

export const NO_WORK: Work = { categoryId: null, ...NO_PLACE, ratePaise: null }
export const ABSENT: Mark = { ...NO_WORK, status: 'absent' }

export const hasWorked = ({ status }: Mark): boolean => status !== 'absent'

export const lacksWork = (mark: Mark): boolean => hasWorked(mark) && mark.categoryId === null

export function workOf({ categoryId, farmId, cropCycleId, ratePaise }: Work): Work {
  return { categoryId, farmId, cropCycleId, ratePaise }
}

/** An absent day has no work, whatever its record says. */
export function markOf(record: Mark | undefined): Mark {
  return record && hasWorked(record) ? { ...workOf(record), status: record.status } : ABSENT
}

/** Whether `mark` already has everything that `change` would give it. */
export function hasAll(mark: Mark, change: Partial<Mark>): boolean {
  return (Object.keys(change) as (keyof Mark)[]).every((field) => mark[field] === change[field])
}

export function markPay(worker: Worker, date: Day, { status, ratePaise }: Mark): Paise {
  return attendancePay(worker, { date, status, ratePaise })
}

/** A day before the start date can be marked. A worker who left without an end date is never offered. */
export function canBeMarked({ kind, active, endDate }: Worker, date: Day): boolean {
  return kind === 'daily' && (endDate === null ? active : date <= endDate)
}

/** The work that most of these did, without its wage. */
export function commonestWork(marks: readonly Mark[]): Work {
  const heads = new Map<string, number>()
  let best = { work: NO_WORK, heads: 0 }
  for (const mark of marks) {
    if (mark.categoryId === null) continue
    const work = { ...workOf(mark), ratePaise: null }
    const key = JSON.stringify(work)
    const count = (heads.get(key) ?? 0) + 1
    heads.set(key, count)
    if (count > best.heads) best = { work, heads: count }
  }
  return best.work
}

/** Every record needs a category, so an absent day is filed under one that is in use. */
export function filingCategory(categories: readonly WorkCategory[], chosenId: string | null): string | null {
  return chosenId ?? (categories.find(({ archived }) => !archived) ?? categories[0])?.id ?? null
}

/** The record for a mark. `base` is the day's saved record, or the start of a new one. */
export function recordOf(base: Pick<Attendance, 'id' | 'workerId' | 'date' | 'categoryId'>, mark: Mark): Attendance {
  const own = markOf(mark)
  return { ...base, ...own, second: null, categoryId: own.categoryId ?? base.categoryId }
}
