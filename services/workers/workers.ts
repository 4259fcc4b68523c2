import { remove, save, type Change } from '@/db/engine/changes'
import type { Plan } from '@/db/engine/commit'
import type { Reader } from '@/db/engine/reader'
import { tallyWorkerMoney } from '@/db/queries/tallies'
import { countHistory, selectAttendanceIds, tallyAttendanceByDate } from '@/db/queries/workers/history'
import type { Day } from '@/domain/days'
import { refuse } from '@/domain/refusals'
import type { Worker } from '@/domain/schema/workers'
import { breaksEarlierRates, isKindLocked, type WorkerFile } from '@/domain/workers/workerEdits'
import type { TypedWorker } from '@/domain/workers/workerForm'
import type { Directory } from '@/i18n/labels'
import { readDirectory } from '@/services/directory'

export function readWorkers(db: Reader): Promise<readonly Worker[]> {
  return db.list('workers')
}

export async function readWorkerFile(db: Reader, workerId: string): Promise<WorkerFile | null> {
  const [worker, attendance, money, history] = await Promise.all([
    db.get('workers', workerId),
    tallyAttendanceByDate(db, workerId),
    tallyWorkerMoney(db, { workerId }),
    countHistory(db, workerId),
  ])
  return worker && { worker, tallies: { attendance, money }, history }
}

export interface WorkerFormFacts {
  /** Null for a new worker. */
  file: WorkerFile | null
  everyone: readonly Worker[]
  directory: Directory
}

/** Null when the worker is no longer there. */
export async function readWorkerForm(db: Reader, id: string | null): Promise<WorkerFormFacts | null> {
  const [file, everyone, directory] = await Promise.all([
    id === null ? null : readWorkerFile(db, id),
    db.list('workers'),
    readDirectory(db),
  ])
  return id !== null && !file ? null : { file, everyone, directory }
}

export function addWorker({ worker, opening }: TypedWorker): Plan {
  return [save('workers', worker), ...(opening ? [save('workerAdjustments', opening)] : [])]
}

async function removeAttendance(db: Reader, workerId: string): Promise<Change[]> {
  return (await selectAttendanceIds(db, workerId)).map((id) => remove('attendance', id))
}

/** `change` gets the worker as stored at the moment of writing, so a form left open overwrites no rate. */
export function changeWorker(id: string, change: (stored: Worker) => Worker, today: Day): Plan {
  return async (db) => {
    const stored = await db.get('workers', id)
    if (!stored) return refuse({ cause: 'gone', table: 'workers' })
    const changed = change(stored)
    if (breaksEarlierRates(stored, changed))
      return refuse({ cause: 'badFields', problems: { salaryPer: 'hasEarlierRates' } })
    if (changed.kind === stored.kind) return [save('workers', changed)]
    if (isKindLocked(stored, await countHistory(db, id), today)) return refuse({ cause: 'kindLocked' })
    // A worker with no history can still have Absent rows, which the attendance sheet wrote by itself.
    return [save('workers', changed), ...(await removeAttendance(db, id))]
  }
}

/** Takes the worker's attendance too. The commit is refused if a payment or adjustment names the worker. */
export function deleteWorker(id: string): Plan {
  return async (db) => [remove('workers', id), ...(await removeAttendance(db, id))]
}
