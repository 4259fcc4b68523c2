import AsyncStorage from '@react-native-async-storage/async-storage'
import { Platform } from 'react-native'

import appConfig from '@/app.json'
import { errorTrace } from '@/domain/errorTrace'

// Kept outside the database, since the error may be that the database is full or will not open.
const KEY = 'errors'
const MOST_KEPT = 20

/** What the app was doing. */
type Doing =
  | 'action'
  | 'backup'
  | 'crash'
  | 'tidying'
  | 'document'
  | 'draft'
  | 'erase'
  | 'open'
  | 'pin'
  | 'promise'
  | 'restore'
  | 'screen'
  | 'share'

interface LoggedError {
  lastAt: string
  times: number
  text: string
}

/** The whole log while storage will not take it, as on a full disk. It can still be sent until the app closes. */
let unsaved: LoggedError[] | null = null
let lastChange: Promise<unknown> = Promise.resolve()

async function readKept(): Promise<LoggedError[]> {
  try {
    return unsaved ?? JSON.parse((await AsyncStorage.getItem(KEY)) ?? '[]')
  } catch {
    return []
  }
}

function change(edit: (kept: LoggedError[]) => LoggedError[]): Promise<void> {
  const changed = lastChange.then(async () => {
    unsaved = edit(await readKept())
    await (unsaved.length > 0 ? AsyncStorage.setItem(KEY, JSON.stringify(unsaved)) : AsyncStorage.removeItem(KEY))
    unsaved = null
  })
  return (lastChange = changed.catch(() => undefined))
}

/** Keeps a trace of the error, with nothing of the book in it. A repeated error is counted. Never rejects. */
export function logError(doing: Doing, error: unknown): Promise<void> {
  const { kind, calls } = errorTrace(error)
  const text = [`${appConfig.expo.version} ${doing}: ${kind}`, ...calls].join('\n  ')
  const lastAt = new Date().toISOString()
  return change((kept) => {
    const times = (kept.find((each) => each.text === text)?.times ?? 0) + 1
    return [{ lastAt, times, text }, ...kept.filter((each) => each.text !== text)].slice(0, MOST_KEPT)
  })
}

export const clearErrorLog = (): Promise<void> => change(() => [])

/** Newest first. */
export const readErrorLog = (): Promise<LoggedError[]> => lastChange.then(readKept)

/** The text that the farmer sends. It is for whoever maintains the app, so it is not translated. */
export function errorReport(errors: readonly LoggedError[]): string {
  const { name, version } = appConfig.expo
  const model = Platform.OS === 'android' ? `${Platform.constants.Brand} ${Platform.constants.Model}` : ''
  const heading = `${name} ${version}, ${Platform.OS} ${Platform.Version} ${model}`.trim()
  return [heading, ...errors.map(({ lastAt, times, text }) => `${lastAt} ×${times}\n${text}`)].join('\n\n')
}
