import { compare, writePreferences, writeRecords, type Change, type Receipt } from '@/db/engine/changes'
import { inTransaction, type Driver } from '@/db/engine/driver'
import { createQueue } from '@/db/engine/queue'
import { createReader, type Reader, type Written } from '@/db/engine/reader'
import { traced } from '@/db/engine/traced'
import { migrate } from '@/db/migrations/migrate'
import type { Preferences } from '@/domain/preferences'

/** The changes to make, or a function that works them out inside the same transaction. */
type Plan = readonly Change[] | ((db: Reader) => Promise<readonly Change[]>)

/** Told the records that changed: none when only a draft did, and null when any of them may have. */
type Listener = (receipt: Receipt | null) => void

/** The farmer's records: one connection, one queue, and one way to write. */
export interface Book {
  /** Settles when the database is open and up to date. After a failure, calling it tries again. */
  open(): Promise<void>
  read<Result>(query: (db: Reader) => Promise<Result>, name?: string): Promise<Result>
  /** All of the plan or none of it. `draftKey` names a draft to clear in the same transaction. */
  commit(plan: Plan, draftKey?: string): Promise<Receipt>
  /** False, with nothing changed, when the records have moved on or the write fails. */
  undo(receipt: Receipt): Promise<boolean>
  /** Hands over the bare connection for work on the whole book, such as a restore, and then reads everything anew. */
  rewriteAll<Result>(work: (driver: Driver, db: Reader) => Promise<Result>): Promise<Result>
  /** Half-filled forms, by key. Empty until the book is open. */
  drafts(): ReadonlyMap<string, string>
  keepDraft(key: string, json: string | null): Promise<void>
  /** Rises with each write to the records or preferences. */
  revision(): number
  subscribe(listener: Listener): () => void
}

interface Connection extends ReturnType<typeof createReader> {
  driver: Driver
}

async function readDrafts(driver: Driver): Promise<Map<string, string>> {
  const rows = await driver.all<{ key: string; json: string }>('SELECT key, json FROM drafts ORDER BY rowid')
  return new Map(rows.map(({ key, json }) => [key, json]))
}

export function createBook(openDriver: () => Promise<Driver>, now: () => Date): Book {
  const enqueue = createQueue()
  const listeners = new Set<Listener>()
  let connection: Promise<Connection> | null = null
  let failed = false
  let drafts = new Map<string, string>()
  let revision = 0

  async function connect(): Promise<Connection> {
    const driver = await openDriver()
    try {
      await migrate(driver)
      drafts = await readDrafts(driver)
      return { driver, ...createReader(driver) }
    } catch (error) {
      await driver.close().catch(() => undefined)
      throw error
    }
  }

  function open(): Promise<Connection> {
    if (!connection || failed) {
      failed = false
      connection = connect()
      connection.catch(() => (failed = true))
    }
    return connection
  }

  async function withConnection<Result>(name: string, job: (opened: Connection) => Promise<Result>): Promise<Result> {
    const opened = await (connection ?? open())
    return enqueue(() => traced(name, () => job(opened)))
  }

  function announce({ outdate }: Connection, written: Written | null): void {
    outdate(written)
    revision += 1
    for (const listener of listeners) listener(written && written.receipt)
  }

  async function write(opened: Connection, plan: Plan, draftKey?: string): Promise<Receipt> {
    const { driver, reader } = opened
    const written = await inTransaction(driver, async (): Promise<Written> => {
      const changes = typeof plan === 'function' ? await plan(reader) : plan
      const [receipt, before] = await Promise.all([compare(driver, changes), reader.preferences()])
      await writeRecords(driver, receipt)
      const stamp = { changeCount: before.changeCount + 1, firstChangeAt: before.firstChangeAt ?? now().toISOString() }
      const asked = changes.map((change) => ('preferences' in change ? change.preferences : null))
      const preferred: Partial<Preferences> = Object.assign(receipt.length > 0 ? stamp : {}, ...asked)
      await writePreferences(driver, preferred)
      if (draftKey && drafts.has(draftKey)) await driver.run('DELETE FROM drafts WHERE key = ?', [draftKey])
      return { receipt, preferences: { ...before, ...preferred } }
    })
    if (draftKey) drafts.delete(draftKey)
    announce(opened, written)
    return written.receipt
  }

  async function undo(opened: Connection, receipt: Receipt): Promise<boolean> {
    const movedOn = (await compare(opened.driver, receipt)).length > 0
    if (movedOn) return false
    const inverse = receipt.map(({ table, id, before }) => ({ table, id, after: before }))
    // The constraints refuse a record whose worker or farm has gone since.
    return write(opened, inverse).then(
      () => true,
      () => false,
    )
  }

  return {
    open: async () => void (await open()),
    read: (query, name = 'read') => withConnection(name, ({ reader }) => query(reader)),
    commit: (plan, draftKey) => withConnection('commit', (opened) => write(opened, plan, draftKey)),
    undo: (receipt) => withConnection('undo', (opened) => undo(opened, receipt)),
    rewriteAll: (work) =>
      withConnection('rewriteAll', async (opened) => {
        try {
          return await work(opened.driver, opened.reader)
        } finally {
          drafts = await readDrafts(opened.driver).catch(() => new Map())
          announce(opened, null)
        }
      }),
    drafts: () => drafts,
    keepDraft: (key, json) =>
      withConnection('draft', async ({ driver }) => {
        if (json === null) {
          await driver.run('DELETE FROM drafts WHERE key = ?', [key])
          drafts.delete(key)
        } else {
          await driver.run('INSERT OR REPLACE INTO drafts VALUES (?, ?)', [key, json])
          drafts.set(key, json)
        }
        for (const listener of listeners) listener([])
      }),
    revision: () => revision,
    subscribe: (listener) => {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
