import type { Driver } from '@/db/engine/driver'
import { deleteRecords, IN_LIST, sameRecord, saveRecords, selectStoredRecords } from '@/db/engine/repository'
import type { Preferences } from '@/domain/preferences'
import { keepStoredTexts } from '@/domain/schema/shownTexts'
import { TABLES, type Records, type Table } from '@/domain/schema/tables'

/** A record as it should be; null when it should be gone. */
interface RecordChange {
  table: Table
  id: string
  after: Records[Table] | null
  /** Where a deleted record stood in the order of adding. Undo puts it back there. */
  position?: number
}

export type Change = RecordChange | { preferences: Partial<Preferences> }

export const save = <Name extends Table>(table: Name, record: Records[Name]): Change => ({
  table,
  id: record.id,
  after: record,
})

export const remove = (table: Table, id: string): Change => ({ table, id, after: null })

export const prefer = (preferences: Partial<Preferences>): Change => ({ preferences })

/** The records that a commit changed, with what each was before. Turned round, it is the undo. */
export type Receipt = readonly (RecordChange & { before: Records[Table] | null })[]

export function inverseOf(receipt: Receipt): Change[] {
  return receipt.map(({ table, id, before, position }) => ({ table, id, after: before, position }))
}

/** Reads what `changes` would replace, and leaves out those that would change nothing. */
export async function compare(driver: Driver, changes: readonly Change[]): Promise<Receipt> {
  const receipt: Receipt[number][] = []
  for (const table of TABLES) {
    const own = changes.filter((change): change is RecordChange => 'table' in change && change.table === table)
    if (own.length === 0) continue
    const ids = JSON.stringify(own.map(({ id }) => id))
    const stored = await selectStoredRecords(driver, table, `WHERE id ${IN_LIST}`, [ids])
    const byId = new Map(stored.map(({ position, ...before }) => [before.id, { before, position }]))
    for (const { id, after: asked, position: oldPlace } of own) {
      const { before = null, position = oldPlace } = byId.get(id) ?? {}
      const after = before && asked ? keepStoredTexts(table, before, asked) : asked
      if (!sameRecord(table, before, after)) receipt.push({ table, id, before, after, position })
    }
  }
  return receipt
}

export async function writeRecords(driver: Driver, changes: readonly RecordChange[]): Promise<void> {
  for (const table of [...TABLES].reverse()) {
    const gone = changes.flatMap((change) => (change.table === table && !change.after ? [change.id] : []))
    await deleteRecords(driver, table, gone)
  }
  for (const table of TABLES) {
    const kept = changes.flatMap(({ table: own, after, position }) =>
      own === table && after ? { ...after, position } : [],
    )
    await saveRecords(driver, table, kept)
  }
}

export async function writePreferences(driver: Driver, preferences: Partial<Preferences>): Promise<void> {
  const pairs = Object.entries(preferences).map(([key, value]) => [key, JSON.stringify(value)])
  if (pairs.length === 0) return
  await driver.run('INSERT OR REPLACE INTO preferences SELECT value ->> 0, value ->> 1 FROM json_each(?)', [
    JSON.stringify(pairs),
  ])
}
