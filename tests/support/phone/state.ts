/** What a test can break with `phone.fail`. */
export type Fault =
  | 'pickFile'
  | 'readFile'
  | 'writeCache'
  | 'pickFolder'
  | 'writeFolder'
  /** The write reports success, and only part of it arrives. */
  | 'shortWrite'
  /** The write reports success and has the right size, but other bytes. */
  | 'garbledWrite'
  /** Android has taken back the folder, until the farmer picks it again. */
  | 'folderPermission'
  | 'share'
  | 'shareText'
  | 'pdf'
  | 'print'
  /** Android loses the page that it was given as HTML, and never answers. */
  | 'printHtml'
  | 'call'
  | 'readSecret'
  | 'writeSecret'
  | 'deleteSecret'
  | 'haptics'
  | 'storage'
  /** AsyncStorage can be read, and not written. */
  | 'writeStorage'

/** What a test can keep open or unfinished with `phone.hold`. */
export type Slow = 'pickFile' | 'pickFolder' | 'share' | 'pdf' | 'print'

export type FileSeen = { name: string; mimeType: string | undefined; text: string }

export const CACHE = 'file:///app/cache'
export const FOLDERS = { android: 'content://documents/tree/Documents', ios: 'file:///icloud/Documents' }

const fresh = () => ({
  /** By decoded address. */
  files: new Map<string, { bytes: Buffer; mimeType?: string }>(),
  directories: new Set([CACHE, ...Object.values(FOLDERS)]),
  openHandles: 0,
  fileReads: 0,
  fileToPick: null as { name: string; bytes: Buffer } | null,
  folderToPick: FOLDERS.android as string | null,
  shared: [] as (FileSeen & { dialogTitle: string | undefined })[],
  sharedTexts: [] as string[],
  pdfs: [] as string[],
  printed: [] as string[],
  opened: [] as string[],
  haptics: [] as string[],
  secrets: new Map<string, string>(),
  storage: new Map<string, string>(),
  appState: 'active',
  appStateListeners: new Set<(appState: string) => void>(),
  /** The options of the calendar on show. */
  calendar: null,
  isCalendarStuck: false,
  /** FLAG_SECURE, which belongs to the window, and the keys that expo-screen-capture's JavaScript holds for it. */
  isWindowSecure: false,
  captureKeys: new Set<string>(),
  keyboardHeight: 0,
  keyboardListeners: new Set<() => void>(),
  faults: new Set<Fault>(),
  holds: new Map<Slow, { released: Promise<void>; release: () => void }>(),
  busy: new Set<Slow>(),
})

export const state = fresh()

export function resetState() {
  for (const { release } of state.holds.values()) release()
  Object.assign(state, fresh())
}

export const codedError = (code: string) => Object.assign(new Error(code), { code })

export function failIf(fault: Fault) {
  if (state.faults.has(fault)) throw new Error(`The phone failed: ${fault}`)
}

/** A native call that takes a while, and refuses a second one meanwhile. */
export async function occupy(part: Slow) {
  const { busy, holds } = state
  if (busy.has(part)) throw new Error(`Another request is in progress: ${part}`)
  busy.add(part)
  await holds.get(part)?.released
  busy.delete(part)
}
