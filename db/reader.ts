import type { Driver, SqlValue } from '@/db/driver'
import { selectRecords } from '@/db/repository'
import { NO_PREFERENCES, type Preferences } from '@/domain/preferences'
import type { Records, Table } from '@/domain/records'

/** The tables that stay small however long the book is kept. Only these may be read whole. */
export type SmallTable = 'farms' | 'cropCycles' | 'animals' | 'workers' | 'workCategories'

export type Subject = Table | 'preferences'

/** What a query may do. Results can be shared between screens, so nobody changes them. */
export interface Reader {
  all: Driver['all']
  get<Name extends Table>(table: Name, id: string): Promise<Records[Name] | null>
  /** In the order in which they were added. */
  list<Name extends SmallTable>(table: Name): Promise<readonly Records[Name][]>
  /** `clause` follows `FROM table`. */
  select<Name extends Table>(table: Name, clause: string, values?: readonly SqlValue[]): Promise<Records[Name][]>
  preferences(): Promise<Preferences>
  /** Keeps the latest result under `name` until `variant` differs or one of `subjects` is written. */
  remember<Result>(
    memo: { name: string; variant?: string; subjects: readonly Subject[] },
    load: () => Promise<Result>,
  ): Promise<Result>
}

interface Memo {
  variant: string | undefined
  subjects: readonly Subject[]
  result: Promise<unknown>
}

export function createReader(driver: Driver): { reader: Reader; forget: (written: readonly Subject[]) => void } {
  const memos = new Map<string, Memo>()

  const reader: Reader = {
    all: (sql, values) => driver.all(sql, values),
    select: (table, clause, values) => selectRecords(driver, table, clause, values),
    get: async (table, id) => (await reader.select(table, 'WHERE id = ?', [id]))[0] ?? null,
    list: (table) => reader.remember({ name: table, subjects: [table] }, () => reader.select(table, 'ORDER BY rowid')),
    preferences: () =>
      reader.remember({ name: 'preferences', subjects: ['preferences'] }, async () => {
        const rows = await driver.all<{ key: string; json: string }>('SELECT key, json FROM preferences')
        return { ...NO_PREFERENCES, ...Object.fromEntries(rows.map(({ key, json }) => [key, JSON.parse(json)])) }
      }),
    remember: <Result>({ name, variant, subjects }: Parameters<Reader['remember']>[0], load: () => Promise<Result>) => {
      const kept = memos.get(name)
      if (kept && kept.variant === variant) return kept.result as Promise<Result>
      const result = load()
      memos.set(name, { variant, subjects, result })
      result.catch(() => memos.delete(name))
      return result
    },
  }

  function forget(written: readonly Subject[]): void {
    for (const [name, memo] of memos) {
      if (memo.subjects.some((subject) => written.includes(subject))) memos.delete(name)
    }
  }

  return { reader, forget }
}
