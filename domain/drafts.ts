import { namedBy, type RecordKey } from '@/domain/schema/references'
import type { Table } from '@/domain/schema/tables'

/** The rows of a table whose fields have the values in `where`: one record, say, or one date's attendance. */
interface RowMatch {
  table: Table
  where: Readonly<Record<string, unknown>>
}

/** A half-filled form as it is stored. */
export interface Draft {
  json: string
  /** What the form would save. Null when that is no one record or day. */
  belongsTo: RowMatch | null
}

/** How a form's values relate to the book. */
export interface DraftScope extends Pick<Draft, 'belongsTo'> {
  /** The records chosen in the form, which may have been archived or deleted by the time that it is opened again. */
  names: readonly RecordKey[]
}

/** The scope of a form that edits one row of `table`, which the fields in `identity` tell from the other rows. */
export function draftOf<Values extends object>(
  table: Table,
  row: Values,
  identity: readonly (keyof Values)[],
): DraftScope {
  return {
    belongsTo: { table, where: Object.fromEntries(identity.map((field) => [field, row[field]])) },
    names: namedBy(table, row),
  }
}

type Row = Readonly<Record<string, unknown>>

/** One record before and after a write; null where it does not exist. */
interface Written extends RecordKey {
  before: Row | null
  after: Row | null
}

/** A draft ends when its record or day is saved or deleted from anywhere, or when whoever it is for is deleted. */
export function isEndedBy({ belongsTo }: Draft, written: readonly Written[]): boolean {
  if (!belongsTo) return false
  const fields = Object.entries(belongsTo.where)
  const isOwn = (row: Row | null): boolean => row !== null && fields.every(([field, value]) => row[field] === value)
  const owners = namedBy(belongsTo.table, belongsTo.where)
  return written.some(
    ({ table, id, before, after }) =>
      (table === belongsTo.table && (isOwn(before) || isOwn(after))) ||
      (after === null && owners.some((owner) => owner.table === table && owner.id === id)),
  )
}
