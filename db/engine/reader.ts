import type { Receipt } from '@/db/engine/changes'
import type { Driver, SqlValue } from '@/db/engine/driver'
import { IN_LIST, selectRecords } from '@/db/engine/repository'
import type { Day } from '@/domain/days'
import { NO_PREFERENCES, type Preferences } from '@/domain/preferences'
import { SCHEMA, type Records, type Table } from '@/domain/schema/tables'

/** The tables whose rows have no date, and so stay small however long the book is kept. */
type SmallTable = { [Name in Table]: 'date' extends keyof Records[Name] ? never : Name }[Table]

const isSmall = (table: Table): table is SmallTable => !('date' in SCHEMA[table].rules)

/** What a query may do. Results can be shared between screens, so nobody changes them. */
export interface Reader {
  all: Driver['all']
  get<Name extends Table>(table: Name, id: string): Promise<Records[Name] | null>
  /** Leaves out the ids that name nothing. */
  getAll<Name extends Table>(table: Name, ids: readonly string[]): Promise<Records[Name][]>
  /** A whole table, in the order in which its records were added. */
  list<Name extends SmallTable>(table: Name): Promise<readonly Records[Name][]>
  /** `clause` follows `FROM table`. */
  select<Name extends Table>(table: Name, clause: string, values?: readonly SqlValue[]): Promise<Records[Name][]>
  preferences(): Promise<Preferences>
  /** Keeps the latest result under `name`, until `variant` differs or one of the tables in `from` is written. */
  remember<Result>(memo: MemoKey, load: () => Promise<Result>): Promise<Result>
}

interface MemoKey {
  name: string
  variant?: string
  from: readonly Table[]
  /** The result counts only records dated before this day, so a write to later ones leaves it true. */
  before?: Day
}

function isOutdated({ from, before: day }: MemoKey, receipt: Receipt): boolean {
  const counts = (record: Records[Table] | null): boolean =>
    record !== null && !(day && 'date' in record && record.date >= day)
  return receipt.some(({ table, before, after }) => from.includes(table) && (counts(before) || counts(after)))
}

/** Drops what a save has outdated, or with no argument everything. */
export type Forget = (saved?: { receipt: Receipt; preferences: Preferences }) => void

const PREFERENCES: MemoKey = { name: 'preferences', from: [] }

async function selectPreferences(driver: Driver): Promise<Preferences> {
  const rows = await driver.all<{ key: string; json: string }>('SELECT key, json FROM preferences')
  return { ...NO_PREFERENCES, ...Object.fromEntries(rows.map(({ key, json }) => [key, JSON.parse(json)])) }
}

export function createReader(driver: Driver): { reader: Reader; forget: Forget } {
  const memos = new Map<string, MemoKey & { result: Promise<unknown> }>()

  function remember<Result>(key: MemoKey, load: () => Promise<Result>): Promise<Result> {
    const kept = memos.get(key.name)
    if (kept && kept.variant === key.variant) return kept.result as Promise<Result>
    const result = load()
    memos.set(key.name, { ...key, result })
    result.catch(() => memos.delete(key.name))
    return result
  }

  async function getAll<Name extends Table>(table: Name, ids: readonly string[]): Promise<Records[Name][]> {
    if (!isSmall(table)) return reader.select(table, `WHERE id ${IN_LIST}`, [JSON.stringify(ids)])
    const wanted = new Set(ids)
    return (await reader.list(table)).filter(({ id }) => wanted.has(id))
  }

  const reader: Reader = {
    remember,
    getAll,
    all: driver.all,
    select: (table, clause, values) => selectRecords(driver, table, clause, values),
    get: async (table, id) => (await getAll(table, [id]))[0] ?? null,
    list: (table) => remember({ name: table, from: [table] }, () => reader.select(table, 'ORDER BY rowid')),
    preferences: () => remember(PREFERENCES, () => selectPreferences(driver)),
  }

  const forget: Forget = (saved) => {
    if (!saved) return memos.clear()
    for (const memo of memos.values()) if (isOutdated(memo, saved.receipt)) memos.delete(memo.name)
    memos.set(PREFERENCES.name, { ...PREFERENCES, result: Promise.resolve(saved.preferences) })
  }

  return { reader, forget }
}
