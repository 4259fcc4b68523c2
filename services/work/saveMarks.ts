import isEqual from 'fast-deep-equal'

import { prefer, remove, save, type Change } from '@/db/engine/changes'
import type { Plan } from '@/db/engine/commit'
import type { Reader } from '@/db/engine/reader'
import type { Day, Moment } from '@/domain/days'
import { placeLink } from '@/domain/entries/links'
import { ZERO } from '@/domain/money'
import { askFirst, refuse, type Refusal, type Refused, type Unconfirmed } from '@/domain/refusals'
import { sameData } from '@/domain/sameData'
import { crewOf, sheetRows, withSavedPieces, type Sheet } from '@/domain/work/attendanceSheet'
import { hasAttendance } from '@/domain/work/bill'
import { crewsOf } from '@/domain/work/crews'
import { choicesOf } from '@/domain/work/markChoices'
import {
  attendanceOf,
  dropInPay,
  loweringsOf,
  pieceRecordsOf,
  type Lowering,
  type Remarking,
} from '@/domain/work/markRecords'
import {
  ABSENT,
  canBeMarked,
  filingCategory,
  hasCome,
  hasWorked,
  lacksWork,
  markOf,
  markProblem,
  tasksOf,
  type Mark,
  type Task,
} from '@/domain/work/marks'
import { savedMarks, savedSheet, withLastCrew, type DateRecords } from '@/domain/work/savedSheet'
import { byWorker } from '@/domain/workers/roster'
import { rememberLink } from '@/services/farms/firstLink'
import { readDateFacts, type DateFacts } from '@/services/work/dateFacts'
import { readAccounts } from '@/services/workers/accounts'

/** It asks first when a day that earns less than it was saved with would leave an advance, or a larger one. */
export type MarksPlan = Plan<Unconfirmed<Lowering[]>>

export interface Marking {
  date: Day
  today: Day
  createdAt: Moment
  newId: () => string
  /** The balances that the farmer has been told of and has accepted. */
  agreed?: readonly Lowering[]
}

async function askAboutAdvances(
  db: Reader,
  remarked: readonly Remarking[],
  { date, today, agreed = [] }: Marking,
): Promise<Refused<Unconfirmed<Lowering[]>> | null> {
  const lowered = remarked.filter((one) => dropInPay(one, date) > 0)
  if (lowered.length === 0) return null
  const balances = new Map((await readAccounts(db, today)).map(({ worker, balancePaise }) => [worker.id, balancePaise]))
  const lowerings = loweringsOf(lowered, date, ({ id }) => balances.get(id) ?? ZERO)
  const isAgreed = ({ worker, balancePaise }: Lowering): boolean =>
    agreed.some((one) => one.worker.id === worker.id && one.balancePaise <= balancePaise)
  return lowerings.every(isAgreed) ? null : askFirst(lowerings)
}

function pieceChanges({ worker, before, after }: Remarking, { pieces }: DateRecords, marking: Marking): Change[] {
  if (sameData(before.pieces, after.pieces)) return []
  const { date, createdAt, newId } = marking
  const own = pieces.filter(({ workerId }) => workerId === worker.id)
  const kept = pieceRecordsOf(after, own, () => ({ id: newId(), workerId: worker.id, date, createdAt }))
  return [
    ...kept.map((record) => save('workerAdjustments', record)),
    ...own.flatMap(({ id }) => (kept.some((record) => record.id === id) ? [] : remove('workerAdjustments', id))),
  ]
}

/** The place of newly marked work becomes the one that the next day opens on. */
async function rememberPlace(db: Reader, remarked: readonly Remarking[], chosen: Task): Promise<Change[]> {
  const fresh = remarked.flatMap(({ before, after }) => (hasCome(before) ? [] : tasksOf(after)))
  const task = fresh.find(({ cropCycleId }) => cropCycleId === chosen.cropCycleId) ?? fresh[0]
  return task ? rememberLink(db, 'attendance', placeLink(task)) : []
}

/**
 * Writes each mark over the record that the worker already has for the date, so that there is only ever one.
 * Absent rows are filed under the `chosen` work, if there is one.
 */
async function planMarks(
  db: Reader,
  { directory, records }: DateFacts,
  remarked: readonly Remarking[],
  marking: Marking & { chosen: Task },
): Promise<Change[] | Refused<Refusal | Unconfirmed<Lowering[]>>> {
  const { date, newId, chosen } = marking
  const bad = remarked.map(({ after }) => markProblem(after)).find(Boolean)
  if (bad) return refuse({ cause: 'badFields', problems: { pieces: bad.problem } })
  const categoryId = filingCategory(directory.workCategories, chosen.categoryId)
  if (categoryId === null || remarked.some(({ after }) => lacksWork(after))) return refuse({ cause: 'workMissing' })
  const question = await askAboutAdvances(db, remarked, marking)
  if (question) return question

  const recordOf = new Map(records.attendance.map((record) => [record.workerId, record]))
  const changes = remarked.flatMap((one) => {
    const { worker, before, after } = one
    const record = recordOf.get(worker.id)
    const isAsSaved = sameData(markOf(before), markOf(after)) && (record !== undefined || !canBeMarked(worker, date))
    const base = (): Parameters<typeof attendanceOf>[0] =>
      record ?? { id: newId(), workerId: worker.id, date, categoryId }
    return [
      ...(isAsSaved ? [] : [save('attendance', attendanceOf(base(), after))]),
      ...pieceChanges(one, records, marking),
    ]
  })
  return [...changes, ...(await rememberPlace(db, remarked, chosen))]
}

/** One attendance row for each worker who can be marked on the date, and their heads and quantities. */
export function saveSheet(sheet: Sheet, marking: Marking): MarksPlan {
  const { date } = marking
  return async (db) => {
    const [facts, { lastCrews }] = await Promise.all([readDateFacts(db, date), db.preferences()])
    const lastCrew = lastCrews.find(([day]) => day === date)?.[1]
    const saved = savedSheet({ ...facts, date, choices: choicesOf(facts.directory), lastCrew })
    const remarked = sheetRows(saved, sheet).map(({ worker, mark }, index) => ({
      worker,
      before: saved.listed[index]?.mark ?? ABSENT,
      after: mark,
    }))
    const chosen = crewOf(saved, sheet)
    const changes = await planMarks(db, facts, remarked, { ...marking, chosen })
    const crews = remarked.flatMap(({ before, after }) => (before === after ? [] : crewsOf(after)))
    const last =
      crews.find((crew) => isEqual(crew, chosen)) ?? crews.find((crew) => crew.categoryId === chosen.categoryId)
    return 'reason' in changes || !last
      ? changes
      : [...changes, prefer({ lastCrews: withLastCrew(lastCrews, date, last) })]
  }
}

/** One worker's day. A day already worked can be corrected even after the worker has left. */
export function saveMark(workerId: string, mark: Mark, marking: Marking): MarksPlan {
  return async (db) => {
    const facts = await readDateFacts(db, marking.date)
    const worker = facts.workers.find(({ id }) => id === workerId)
    if (!worker) return refuse({ cause: 'gone', table: 'workers' })
    const before = savedMarks(facts.records)(worker)
    if (hasWorked(mark) && worker.kind !== 'daily') return refuse({ cause: 'notDaily' })
    if (hasCome(mark) && !hasCome(before) && !canBeMarked(worker, marking.date)) return refuse({ cause: 'notEmployed' })
    return planMarks(db, facts, [{ worker, before, after: withSavedPieces(mark, before) }], {
      ...marking,
      chosen: mark,
    })
  }
}

/** Takes a date back to "not marked", with the daily workers' heads and quantities. */
export function clearDate(marking: Marking): MarksPlan {
  return async (db) => {
    const { workers, records } = await readDateFacts(db, marking.date)
    const markFor = savedMarks(records)
    const [cleared, piecesOf] = [workers.filter(hasAttendance), byWorker(records.pieces)]
    const remarked = cleared.map((worker) => ({ worker, before: markFor(worker), after: ABSENT }))
    return (
      (await askAboutAdvances(db, remarked, marking)) ?? [
        ...records.attendance.map(({ id }) => remove('attendance', id)),
        ...cleared.flatMap((worker) => piecesOf(worker)).map(({ id }) => remove('workerAdjustments', id)),
      ]
    )
  }
}
