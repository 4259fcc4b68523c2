import { chooseInCalendar, moveAppTo, newProcess, newWindow, setTextScale } from './activity'
import { nameOf } from './fileSystem'
import { setKeyboardHeight } from './keyboard'
import { CACHE, FOLDERS, state, type Fault, type FileSeen, type Slow } from './state'

function filesWhere(matches: (path: string) => boolean): FileSeen[] {
  return [...state.files]
    .filter(([path]) => matches(path))
    .map(([path, { bytes, mimeType }]) => ({ name: nameOf(path), mimeType, text: bytes.toString() }))
}

/**
 * The phone around the app, new for each test: the file picker is cancelled, the folder picker chooses an Android
 * folder, and nothing fails. It follows the libraries' source, so it shows how the app takes each outcome,
 * not that a real phone behaves so.
 */
export const phone = {
  /** The file that the farmer chooses from now on, or null to close the picker. */
  willPick(content: string | Uint8Array | null, name = 'backup.json') {
    state.fileToPick =
      content === null
        ? null
        : { name, bytes: typeof content === 'string' ? Buffer.from(content) : Buffer.from(content) }
  },
  /** The kind of folder that the farmer chooses from now on, or null to close the picker. */
  willPickFolder(kind: keyof typeof FOLDERS | null) {
    state.folderToPick = kind && FOLDERS[kind]
  },
  /** Makes something fail until it is mended. */
  fail(fault: Fault) {
    state.faults.add(fault)
  },
  mend(fault: Fault) {
    state.faults.delete(fault)
  },
  /** Keeps a dialog open, or a PDF rendering, until the returned function is called. */
  hold(part: Slow) {
    let release = () => {}
    const released = new Promise<void>((resolve) => (release = resolve))
    state.holds.set(part, { released, release })
    return release
  },
  moveAppTo,
  chooseInCalendar,
  newProcess,
  newWindow,
  setKeyboardHeight,
  setTextScale,

  /** Whether Android's list of recent apps would show a picture of the screen. */
  get showsInRecentApps() {
    return !state.isWindowSecure
  },
  get showsCalendar() {
    return state.calendar !== null
  },
  /** Files given to the share sheet. A PDF's `text` is the HTML that it was made from. */
  get shared() {
    return state.shared
  },
  get sharedTexts() {
    return state.sharedTexts
  },
  /** Files in the folder that the farmer chose. */
  get saved() {
    return filesWhere((path) => !path.startsWith(CACHE))
  },
  get cached() {
    return filesWhere((path) => path.startsWith(CACHE))
  },
  /** The HTML of each PDF made. */
  get pdfs() {
    return state.pdfs
  },
  /** The HTML of each page given to the print dialog. */
  get printed() {
    return state.printed
  },
  /** Addresses handed to other apps, such as `tel:9876543210`. */
  get opened() {
    return state.opened
  },
  get haptics() {
    return state.haptics
  },
  /** The keychain, which a test may also fill. */
  get secrets() {
    return state.secrets
  },
  /** AsyncStorage, which a test may also fill. */
  get storage() {
    return state.storage
  },
  /** How many times a piece of a file was read. */
  get fileReads() {
    return state.fileReads
  },
  get openHandles() {
    return state.openHandles
  },
}
