import { createHash, randomUUID } from 'node:crypto'

import { Directory, File, nameOf, Paths } from './fileSystem'
import { failIf, occupy, state } from './state'

function temporaryFile(folderName: string, extension: string, content: string | Uint8Array) {
  const folder = new Directory(Paths.cache, folderName)
  folder.create({ idempotent: true })
  const file = new File(folder, `${randomUUID()}${extension}`)
  file.write(content)
  return file
}

export const documentPicker = {
  async getDocumentAsync({ type = '*/*' } = {}) {
    await occupy('pickFile')
    failIf('pickFile')
    // As after a messenger: no size, and a type that only `*/*` lets the farmer choose.
    if (!state.fileToPick || type !== '*/*') return { canceled: true, assets: null }
    const { name, bytes } = state.fileToPick
    const { uri } = temporaryFile('DocumentPicker', '', bytes)
    return { canceled: false, assets: [{ name, uri, mimeType: 'application/octet-stream' }] }
  },
}

export const sharing = {
  /** Resolves alike whether the file was sent or the sheet was closed. */
  async shareAsync(uri: string, { mimeType, dialogTitle }: { mimeType?: string; dialogTitle?: string } = {}) {
    failIf('share')
    if (!uri.startsWith('file://')) throw new Error('Only local files can be shared')
    const { shared } = state
    const file = new File(uri)
    const seen = { name: nameOf(file.path), mimeType, dialogTitle, text: file.exists ? file.content.toString() : '' }
    await occupy('share')
    shared.push(seen)
  },
}

export const print = {
  /** The "PDF" holds its HTML, so a test reads a shared or saved one as text. */
  async printToFileAsync({ html }: { html: string }) {
    await occupy('pdf')
    failIf('pdf')
    state.pdfs.push(html)
    return { uri: temporaryFile('Print', '.pdf', html).uri, numberOfPages: 1 }
  },
  async printAsync({ html, uri }: { html?: string; uri?: string }) {
    if (html && state.faults.has('printHtml')) await new Promise(() => {})
    await occupy('print')
    failIf('print')
    state.printed.push(html ?? new File(uri).content.toString())
  },
}

function checkKey(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Not a valid key for secure storage: ${key}`)
}

export const secureStore = {
  async getItemAsync(key: string) {
    checkKey(key)
    failIf('readSecret')
    return state.secrets.get(key) ?? null
  },
  async setItemAsync(key: string, value: string) {
    checkKey(key)
    failIf('writeSecret')
    state.secrets.set(key, value)
  },
  async deleteItemAsync(key: string) {
    checkKey(key)
    failIf('deleteSecret')
    state.secrets.delete(key)
  },
}

export const crypto = {
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => randomUUID(),
  digestStringAsync: async (algorithm: string, text: string) => createHash(algorithm).update(text).digest('hex'),
}

async function feel(effect: string) {
  failIf('haptics')
  state.haptics.push(effect)
}

export const haptics = {
  AndroidHaptics: { Confirm: 'confirm', Long_Press: 'long-press', Virtual_Key: 'virtual-key' },
  NotificationFeedbackType: { Success: 'success' },
  performAndroidHapticsAsync: feel,
  notificationAsync: feel,
  selectionAsync: () => feel('selection'),
}

export const asyncStorage = {
  async getItem(key: string) {
    failIf('storage')
    return state.storage.get(key) ?? null
  },
  async setItem(key: string, value: string) {
    failIf('storage')
    failIf('writeStorage')
    state.storage.set(key, value)
  },
  async removeItem(key: string) {
    failIf('storage')
    state.storage.delete(key)
  },
}
