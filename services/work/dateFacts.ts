import type { Reader } from '@/db/engine/reader'
import { selectAttendanceOn } from '@/db/queries/work/attendance'
import { selectPieceWorkOn } from '@/db/queries/work/pieceWork'
import type { Day } from '@/domain/days'
import type { Worker } from '@/domain/schema/workers'
import type { DateRecords } from '@/domain/work/savedSheet'
import type { Directory } from '@/i18n/labels'
import { readDirectory } from '@/services/directory'

export interface DateFacts {
  directory: Directory
  /** In the order in which they were added. */
  workers: readonly Worker[]
  records: DateRecords
}

export async function readDateRecords(db: Reader, date: Day): Promise<DateRecords> {
  const [attendance, pieces] = await Promise.all([selectAttendanceOn(db, date), selectPieceWorkOn(db, date)])
  return { attendance, pieces }
}

export async function readDateFacts(db: Reader, date: Day): Promise<DateFacts> {
  const [directory, workers, records] = await Promise.all([
    readDirectory(db),
    db.list('workers'),
    readDateRecords(db, date),
  ])
  return { directory, workers, records }
}
