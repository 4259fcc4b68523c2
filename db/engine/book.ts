import type { Receipt } from '@/db/engine/changes'
import { undoPlan, writePlan, type Check, type Outcome, type Plan } from '@/db/engine/commit'
import { deleteDrafts, saveDraft, selectDrafts, type Drafts } from '@/db/engine/drafts'
import { inTransaction, type Driver } from '@/db/engine/driver'
import { createQueue } from '@/db/engine/queue'
import { createReader, type Forget, type Reader } from '@/db/engine/reader'
import { checkNewChoices, checkReferences } from '@/db/engine/referenceChecks'
import { checkValues } from '@/db/engine/valueCheck'
import { failWrite, notingFailures } from '@/db/engine/writeFailure'
import { migrate } from '@/db/migrations/migrate'
import { isEndedBy, type Draft } from '@/domain/drafts'

/** The farmer's records: one connection, one queue, and one way to write. */
export interface Book {
  /** Settles when the database is open and up to date. After a failure, calling it tries again. */
  open(): Promise<void>
  read<Result>(query: (db: Reader) => Promise<Result>): Promise<Result>
  /** Saves all of the plan or none of it. The draft under `draftKey` goes with a save, and stays after a refusal. */
  commit<Asks = never>(plan: Plan<Asks>, draftKey?: string): Promise<Outcome<Asks>>
  undo(receipt: Receipt): Promise<Outcome>
  /** Hands over the bare connection for work on the whole book, such as a restore, and then reads everything anew. */
  rewriteAll<Result>(work: (driver: Driver, db: Reader) => Promise<Result>): Promise<Result>
  /** Empty until the book is open. */
  drafts(): Drafts
  /** Null drops the draft. */
  keepDraft(key: string, draft: Draft | null): Promise<void>
  /** Rises with each write to the records or preferences. */
  revision(): number
  /** The listener hears of every write, a draft's too. */
  subscribe(listener: () => void): () => void
}

interface Connection {
  driver: Driver
  reader: Reader
  forget: Forget
}

export function createBook(openDriver: () => Promise<Driver>, now: () => Date): Book {
  const enqueue = createQueue()
  const listeners = new Set<() => void>()
  let connection: Promise<Connection> | null = null
  let failed = false
  let drafts: Drafts = new Map()
  let revision = 0

  async function connect(): Promise<Connection> {
    const driver = notingFailures(await openDriver())
    try {
      await migrate(driver)
      drafts = await selectDrafts(driver)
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

  async function inTurn<Result>(job: (opened: Connection) => Promise<Result>): Promise<Result> {
    const opened = await (connection ?? open())
    return enqueue(() => job(opened))
  }

  function announce(): void {
    for (const listener of listeners) listener()
  }

  async function write<Asks>(
    opened: Connection,
    plan: Plan<Asks>,
    checks: readonly Check[],
    draftKey?: string,
  ): Promise<Outcome<Asks>> {
    const { driver, reader, forget } = opened
    const [outcome, draftsLeft] = await inTransaction(driver, async () => {
      const written = await writePlan(driver, reader, { plan, checks, now: now() })
      const isOver = (key: string, draft: Draft): boolean =>
        written.saved && (key === draftKey || isEndedBy(draft, written.receipt))
      return [written, await deleteDrafts(driver, drafts, isOver)] as const
    }).catch(failWrite)
    if (!outcome.saved) return outcome
    drafts = draftsLeft
    forget(outcome)
    revision += 1
    announce()
    return { saved: true, receipt: outcome.receipt }
  }

  return {
    open: async () => void (await open()),
    read: (query) => inTurn(({ reader }) => query(reader)),
    commit: (plan, draftKey) =>
      inTurn((opened) => write(opened, plan, [checkReferences, checkNewChoices, checkValues], draftKey)),
    // Undo chooses nothing anew, so it may bring back a record that names something archived.
    undo: (receipt) => inTurn((opened) => write(opened, undoPlan(opened.driver, receipt), [checkReferences])),
    rewriteAll: (work) =>
      inTurn(async ({ driver, reader, forget }) => {
        try {
          return await work(driver, reader)
        } finally {
          drafts = await selectDrafts(driver).catch(() => new Map())
          forget()
          revision += 1
          announce()
        }
      }),
    drafts: () => drafts,
    keepDraft: (key, draft) =>
      inTurn(async ({ driver }) => {
        drafts = await (draft
          ? saveDraft(driver, drafts, key, draft)
          : deleteDrafts(driver, drafts, (one) => one === key))
        announce()
      }),
    revision: () => revision,
    subscribe: (listener) => {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
