import type { Receipt } from '@/db/engine/changes'
import type { Driver, SqlValue } from '@/db/engine/driver'
import { selectRecords } from '@/db/engine/repository'
import { NO_PREFERENCES, type Preferences } from '@/domain/preferences'
import type { Records, Table } from '@/domain/schema/tables'

/** The tables that stay small however long the book is kept. Only these may be read whole. */
type SmallTable = 'farms' | 'cropCycles' | 'animals' | 'workers' | 'workCategories'

/** What a query may do. Results can be shared between screens, so nobody changes them. */
export interface Reader {
  all: Driver['all']
  get<Name extends Table>(table: Name, id: string): Promise<Records[Name] | null>
  /** In the order in which they were added. */
  list<Name extends SmallTable>(table: Name): Promise<readonly Records[Name][]>
  /** `clause` follows `FROM table`. */
  select<Name extends Table>(table: Name, clause: string, values?: readonly SqlValue[]): Promise<Records[Name][]>
  preferences(): Promise<Preferences>
  /**
   * Keeps the latest result under `name` until `variant` differs or one of `subjects` is written.
   * After a write, `load` is given the old result and the changes since, so that it can read only what they touch.
   */
  remember<Result>(
    memo: { name: string; variant?: string; subjects: readonly Table[] },
    load: (outdated?: { result: Result; changes: Receipt }) => Promise<Result>,
  ): Promise<Result>
}

interface Memo {
  variant: string | undefined
  subjects: readonly Table[]
  result: Promise<unknown>
  /** Since `result` was read. */
  changes: Receipt
}

/** Past this, reading everything anew costs no more, and the changes need not be held. */
const MOST_CHANGES = 1000

/** What a write changed, and the preferences as it left them. */
export interface Written {
  receipt: Receipt
  preferences: Preferences
}

/** Told after each write; null when anything may have changed. */
type Outdate = (written: Written | null) => void

async function selectPreferences(driver: Driver): Promise<Preferences> {
  const rows = await driver.all<{ key: string; json: string }>('SELECT key, json FROM preferences')
  return { ...NO_PREFERENCES, ...Object.fromEntries(rows.map(({ key, json }) => [key, JSON.parse(json)])) }
}

export function createReader(driver: Driver): { reader: Reader; outdate: Outdate } {
  const memos = new Map<string, Memo>()
  let preferences: Preferences | undefined

  const reader: Reader = {
    all: (sql, values) => driver.all(sql, values),
    select: (table, clause, values) => selectRecords(driver, table, clause, values),
    get: async (table, id) => (await reader.select(table, 'WHERE id = ?', [id]))[0] ?? null,
    list: (table) => reader.remember({ name: table, subjects: [table] }, () => reader.select(table, 'ORDER BY rowid')),
    preferences: async () => (preferences ??= await selectPreferences(driver)),
    remember: <Result>(
      { name, variant, subjects }: Parameters<Reader['remember']>[0],
      load: (outdated?: { result: Result; changes: Receipt }) => Promise<Result>,
    ) => {
      const found = memos.get(name)
      const kept = found?.variant === variant ? found : undefined
      const old = kept?.result as Promise<Result> | undefined
      if (old && kept?.changes.length === 0) return old
      const result = old && kept ? old.then((result) => load({ result, changes: kept.changes })) : load()
      memos.set(name, { variant, subjects, result, changes: [] })
      result.catch(() => memos.delete(name))
      return result
    },
  }

  const outdate: Outdate = (written) => {
    preferences = written?.preferences
    for (const [name, memo] of memos) {
      memo.changes = memo.changes.concat(written?.receipt.filter(({ table }) => memo.subjects.includes(table)) ?? [])
      if (!written || memo.changes.length > MOST_CHANGES) memos.delete(name)
    }
  }

  return { reader, outdate }
}
