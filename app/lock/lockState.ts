import { createContext, useContext } from 'react'
import { AppState } from 'react-native'
import { createStore, useStore, type StoreApi } from 'zustand'

import { newId, sha256 } from '@/device/crypto'
import { logError } from '@/device/errors/errorLog'
import { hideFromRecentApps } from '@/device/lock/recentApps'
import { deleteSecret, readSecret, writeSecret } from '@/device/lock/secrets'
import { locksOnReturn, type Clocks } from '@/domain/lock/lockRules'
import type { Book } from '@/services/book'
import { createPinKeeper, type PinKeeper } from '@/services/lock/pin'

interface Lock {
  /** `failed`: secure storage did not answer, so the app stays shut. `lost`: it no longer has this book's PIN. */
  stage: 'checking' | 'failed' | 'locked' | 'lost' | 'open'
  hasPin: boolean
  /** It has been open, so there are screens to keep. */
  wasOpen: boolean
  /** In the background with a PIN set. The cover goes up on leaving, to be there in the first frame on return. */
  away: boolean
  keeper: PinKeeper
  check: () => Promise<void>
  open: () => void
  fail: () => void
  setHasPin: (hasPin: boolean) => void
}

const OPEN = { stage: 'open', wasOpen: true } as const

const readClocks = (): Clocks => ({ wall: Date.now(), steady: performance.now() })

export function createLock(book: Book): StoreApi<Lock> {
  const steadyNow = (): number => readClocks().steady
  const keeper = createPinKeeper(book, { readSecret, writeSecret, deleteSecret, sha256, newId, steadyNow })
  return createStore<Lock>((set, get) => ({
    stage: 'checking',
    hasPin: false,
    wasOpen: false,
    away: false,
    keeper,
    check: () => {
      set({ stage: 'checking' })
      async function found(hasPin: boolean): Promise<void> {
        if (hasPin) return set({ hasPin, stage: 'locked' })
        // The app opens at once, since asking the database first would slow every start that has no PIN.
        set({ hasPin, ...OPEN })
        if (await keeper.isLost().catch(() => false)) set({ stage: 'lost' })
      }
      return keeper.load().then(found, (error) => {
        void logError('pin', error)
        get().fail()
      })
    },
    open: () => set(OPEN),
    fail: () => set({ stage: 'failed' }),
    setHasPin: (hasPin) => set({ hasPin }),
  }))
}

/** Looks for a PIN, and locks again after time away. Timers sleep in the background, so it compares clocks. */
export function startLock(lock: StoreApi<Lock>): () => void {
  let left: Clocks | null = null
  const unsubscribe = lock.subscribe(({ hasPin }, before) => {
    if (hasPin !== before.hasPin) hideFromRecentApps(hasPin).catch((error) => logError('pin', error))
  })
  void lock.getState().check()
  const appState = AppState.addEventListener('change', (state) => {
    const { hasPin, stage } = lock.getState()
    if (state !== 'active') {
      left ??= readClocks()
      if (hasPin) lock.setState({ away: true })
    } else if (left) {
      const locks = hasPin && stage === 'open' && locksOnReturn(left, readClocks())
      left = null
      lock.setState({ away: false, stage: locks ? 'locked' : stage })
    }
  })
  return () => {
    unsubscribe()
    appState.remove()
  }
}

export const LockContext = createContext<StoreApi<Lock> | null>(null)

export function useLock(): Lock {
  const lock = useContext(LockContext)
  if (!lock) throw new Error('No lock is provided')
  return useStore(lock)
}
