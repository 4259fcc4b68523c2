// What every write must respect, taken from the tables' definitions: it names nothing that is gone, chooses nothing
// that is archived, and deletes nothing that another record names.
import type { Receipt } from '@/db/engine/changes'
import type { Reader } from '@/db/engine/reader'
import { IN_LIST } from '@/db/engine/repository'
import type { Refusal, Unusable } from '@/domain/refusals'
import { namedBy, referencesTo, type Named, type RecordKey } from '@/domain/schema/references'
import { SCHEMA, type Records, type Table } from '@/domain/schema/tables'

type Target = Readonly<Record<string, unknown>> | undefined

/** Records as they will be once `pending` is written. */
async function lookUp(db: Reader, keys: readonly RecordKey[], pending: Receipt): Promise<(key: RecordKey) => Target> {
  const found = new Map<string, Target>()
  for (const table of new Set(keys.map((key) => key.table))) {
    const ids = new Set(keys.filter((key) => key.table === table).map(({ id }) => id))
    for (const record of await db.getAll(table, [...ids])) found.set(`${table} ${record.id}`, record)
  }
  for (const { table, id, after } of pending) found.set(`${table} ${id}`, after ?? undefined)
  return ({ table, id }) => found.get(`${table} ${id}`)
}

function whyUnusable({ table }: RecordKey, target: Target): Unusable | null {
  if (!target) return { cause: 'gone', table }
  return target.archived ? ({ cause: 'archived', table, record: target } as Unusable) : null
}

/** Those of `keys` that have been deleted or archived. */
export async function findUnusable(db: Reader, keys: readonly RecordKey[]): Promise<Unusable[]> {
  const targetOf = await lookUp(db, keys, [])
  return keys.flatMap((key) => whyUnusable(key, targetOf(key)) ?? [])
}

/** What the farmer chose for a row, leaving out what it is only filed under. */
function chosenIn<Name extends Table>(table: Name, row: Records[Name] | null): Named[] {
  return !row || SCHEMA[table].isOnlyFiled?.(row) ? [] : namedBy(table, row)
}

/** A saved record may go on naming what has been archived since, so only a new choice is held to this. */
export async function checkNewChoices(db: Reader, receipt: Receipt): Promise<Refusal | null> {
  const fresh = receipt.flatMap(({ table, before, after }) => {
    const earlier = chosenIn(table, before)
    return chosenIn(table, after).filter(
      (key) => !earlier.some(({ table, id }) => table === key.table && id === key.id),
    )
  })
  const targetOf = await lookUp(db, fresh, receipt)
  return fresh.map((key) => whyUnusable(key, targetOf(key))).find(Boolean) ?? null
}

/** Whether a record that `changes` leave alone names one that they delete. */
export async function deletesNamedRecord(
  db: Reader,
  changes: readonly Pick<Receipt[number], 'table' | 'id' | 'after'>[],
): Promise<boolean> {
  const idsIn = (some: typeof changes, table: Table): string =>
    JSON.stringify(some.filter((change) => change.table === table).map(({ id }) => id))
  const deleted = changes.filter(({ after }) => after === null)
  for (const target of new Set(deleted.map(({ table }) => table))) {
    for (const { table, path } of referencesTo(target)) {
      const column = path.map((field, depth) => (depth === 0 ? field : `'${field}'`)).join(' ->> ')
      const sql = `SELECT 1 FROM ${table} WHERE ${column} ${IN_LIST} AND id NOT ${IN_LIST} LIMIT 1`
      if ((await db.all(sql, [idsIn(deleted, target), idsIn(changes, table)])).length > 0) return true
    }
  }
  return false
}

/** Refuses a write that would leave a reference to nothing, or to a record that no longer fits it. */
export async function checkReferences(db: Reader, receipt: Receipt): Promise<Refusal | null> {
  const named = receipt.flatMap(({ table, after }) => (after ? namedBy(table, after) : []))
  const targetOf = await lookUp(db, named, receipt)
  const broken = named.find((key) => {
    const [target, { shares }] = [targetOf(key), key.reference]
    return !target || (shares !== undefined && key.holder[shares] !== target[shares])
  })
  if (broken) return { cause: 'gone', table: broken.table }
  return (await deletesNamedRecord(db, receipt)) ? { cause: 'inUse' } : null
}
