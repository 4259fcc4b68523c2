import { AppState } from 'react-native'
import { create } from 'zustand'

import type { Book } from '@/db/engine/book'
import { logError } from '@/device/errors/errorLog'
import { discardExportFile, writeExportFile } from '@/device/files/exportFiles'
import { keptFolders } from '@/device/files/keptFolders'
import type { Language } from '@/domain/choices'
import { i18n } from '@/i18n/translator'
import { readChangeCount, writeDailyBackup, type DailyProblem } from '@/services/backup/dailyBackup'

/** Long enough for the first screen to be drawn and read. */
const AFTER_LAUNCH_MS = 5000

/** Entries come in runs, and one backup after the last of them is enough. */
const AFTER_WRITE_MS = 30_000

/** Why the last try failed. It is not stored, since a full disk could not note it: the next launch tries again. */
export const useDailyProblem = create<DailyProblem | null>(() => null)

const NO_TRY = Promise.resolve(true)

/** Each book's latest try, so that two never write at once. */
const lastTry = new WeakMap<Book, Promise<boolean>>()

async function tryDailyBackup(book: Book): Promise<boolean> {
  if (!keptFolders) return false
  const tools = { folders: keptFolders, writeFile: writeExportFile, discardFile: discardExportFile }
  const options = { now: new Date(), language: i18n.language as Language }
  const outcome = await writeDailyBackup(book, tools, options).catch((error) => {
    void logError('backup', error)
    return 'failed' as const
  })
  if (outcome !== 'interrupted') useDailyProblem.setState(outcome === 'done' ? null : outcome)
  return outcome === 'done'
}

/** Writes the daily backup now if one is due. It never rejects, and resolves to whether all is well. */
export function runDailyBackup(book: Book): Promise<boolean> {
  const next = (lastTry.get(book) ?? NO_TRY).then(() => tryDailyBackup(book))
  lastTry.set(book, next)
  return next
}

/** Runs the daily backup after a launch, after a pause in the writes, and when the farmer leaves or comes back. */
export function watchDailyBackup(book: Book): (() => void) | undefined {
  if (!keptFolders) return undefined
  let timer: ReturnType<typeof setTimeout> | undefined
  let seenCount: number | undefined
  let isStopped = false

  function runIn(ms: number): void {
    clearTimeout(timer)
    timer = setTimeout(() => void runDailyBackup(book), ms)
  }

  useDailyProblem.setState(null)
  runIn(AFTER_LAUNCH_MS)
  // Only a change to the records counts, or a failing backup's own notes would set off one try after another.
  const unsubscribe = book.subscribe(async () => {
    const changeCount = await book.read(readChangeCount).catch(() => seenCount)
    if (changeCount !== seenCount && !isStopped) runIn(AFTER_WRITE_MS)
    seenCount = changeCount
  })
  const appState = AppState.addEventListener('change', (state) => {
    // Android stops timers in the background.
    if (state === 'background') void runDailyBackup(book)
    else runIn(AFTER_LAUNCH_MS)
  })
  return () => {
    isStopped = true
    clearTimeout(timer)
    unsubscribe()
    appState.remove()
  }
}
