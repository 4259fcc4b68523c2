import type { Book } from '@/db/engine/book'
import { prefer } from '@/db/engine/changes'
import { createQueue } from '@/db/engine/queue'
import type { DeleteSecret, ReadSecret, WriteSecret } from '@/device/types'
import { LOCK_OUT_MS, MAX_TRIES } from '@/domain/lock/lockRules'

interface PinTools {
  readSecret: ReadSecret
  writeSecret: WriteSecret
  deleteSecret: DeleteSecret
  sha256: (text: string) => Promise<string>
  newId: () => string
  /** Milliseconds on a clock that nobody can set. */
  steadyNow: () => number
}

/**
 * A PIN applies exactly while the database's `lockId` names it: setting one writes that last, and removing one clears
 * it first. A call rejects when it needs secure storage and that fails.
 */
export interface PinKeeper {
  /** Whether a PIN locks this book. With no PIN stored, it does not wait for the database. */
  load(): Promise<boolean>
  /** After `load`: the book names a PIN that the phone no longer has, as when Android loses the key to its secrets. */
  isLost(): Promise<boolean>
  attempt(pin: string): Promise<{ right: boolean; triesLeft: number }>
  secondsToWait(): number
  /** Notes that a lock-out has been sat out, so that a restart does not begin it again. */
  endWait(): Promise<void>
  set(pin: string): Promise<void>
  remove(): Promise<void>
}

/** One secret, so that no kill can part the hash from its salt or its count of tries. */
interface StoredPin {
  lockId: string
  salt: string
  hash: string
  failures: number
}

const KEY = 'pin'

export function createPinKeeper(book: Book, tools: PinTools): PinKeeper {
  const enqueue = createQueue()
  let stored: StoredPin | null = null
  let waitEnds = 0

  const readLockId = async (): Promise<string | null> => (await book.read((db) => db.preferences())).lockId
  const hashOf = (salt: string, pin: string): Promise<string> => tools.sha256(`${salt}:${pin}`)
  const secondsToWait = (): number => Math.max(0, Math.ceil((waitEnds - tools.steadyNow()) / 1000))

  function hold(pin: StoredPin | null): void {
    stored = pin
    // No clock can be trusted across a restart, so a lock-out that was cut off starts over.
    waitEnds = pin && pin.failures >= MAX_TRIES ? tools.steadyNow() + LOCK_OUT_MS : 0
  }

  async function store(pin: StoredPin): Promise<void> {
    await tools.writeSecret(KEY, JSON.stringify(pin))
    hold(pin)
  }

  async function clearLockId(): Promise<void> {
    if ((await readLockId()) !== null) await book.commit([prefer({ lockId: null })])
  }

  const clearSecret = (): Promise<void> => tools.deleteSecret(KEY).catch(() => undefined)

  async function load(): Promise<boolean> {
    const secret = await tools.readSecret(KEY).catch(async (error: unknown) => {
      if ((await readLockId()) !== null) throw error
      return null
    })
    const lockId = secret === null ? null : await readLockId()
    const pin: StoredPin | null = secret !== null && lockId !== null ? JSON.parse(secret) : null
    hold(pin?.lockId === lockId ? pin : null)
    // The iOS keychain outlives the app. A PIN of another database locks nothing, whether or not it can be cleared.
    if (secret !== null && !stored) await clearSecret()
    return stored !== null
  }

  async function attempt(pin: string): ReturnType<PinKeeper['attempt']> {
    if (!stored || secondsToWait() > 0) return { right: false, triesLeft: 0 }
    const failures = (stored.failures % MAX_TRIES) + 1
    // Counted before it is judged, so that killing the app cannot win a free guess.
    await store({ ...stored, failures })
    const right = (await hashOf(stored.salt, pin)) === stored.hash
    if (right) await store({ ...stored, failures: 0 })
    return { right, triesLeft: MAX_TRIES - stored.failures }
  }

  async function endWait(): Promise<void> {
    if (stored && stored.failures >= MAX_TRIES && secondsToWait() === 0) await store({ ...stored, failures: 0 })
  }

  async function set(pin: string): Promise<void> {
    const known = await readLockId()
    const salt = tools.newId()
    const chosen = { lockId: known ?? tools.newId(), salt, hash: await hashOf(salt, pin), failures: 0 }
    await tools.writeSecret(KEY, JSON.stringify(chosen))
    if (known === null) await book.commit([prefer({ lockId: chosen.lockId })])
    hold(chosen)
  }

  async function remove(): Promise<void> {
    await clearLockId()
    hold(null)
    await clearSecret()
  }

  return {
    secondsToWait,
    load: () => enqueue(load),
    isLost: () => enqueue(async () => !stored && (await readLockId()) !== null),
    attempt: (pin) => enqueue(() => attempt(pin)),
    endWait: () => enqueue(endWait),
    set: (pin) => enqueue(() => set(pin)),
    remove: () => enqueue(remove),
  }
}
