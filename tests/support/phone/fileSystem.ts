import { createHash } from 'node:crypto'

import { Platform } from 'react-native'

import { CACHE, codedError, failIf, occupy, state } from './state'

type Part = string | { uri: string }

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' }

export const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1)
const parentOf = (path: string) => path.slice(0, path.lastIndexOf('/'))

/** Android answers for a folder that the app may no longer use as if it were not there. */
const isRevoked = (path: string) => state.faults.has('folderPermission') && path.startsWith('content:')

class Entry {
  path: string

  constructor(first: Part, ...names: string[]) {
    this.path = [decodeURI(typeof first === 'string' ? first : first.uri), ...names].join('/')
  }

  get uri() {
    return encodeURI(this.path)
  }
}

function store(path: string, bytes: Buffer) {
  if (!state.directories.has(parentOf(path)) || isRevoked(path)) throw new Error(`No folder for ${path}`)
  if (Buffer.byteLength(nameOf(path)) > 255) throw new Error('File name too long')
  const inCache = path.startsWith(CACHE)
  const { mimeType } = state.files.get(path) ?? {}
  const fault = inCache ? 'writeCache' : 'writeFolder'
  // A full disk leaves the part that fitted.
  const isCut = state.faults.has(fault) || (!inCache && state.faults.has('shortWrite'))
  const written = !inCache && state.faults.has('garbledWrite') ? Buffer.alloc(bytes.length) : bytes
  state.files.set(path, { bytes: isCut ? bytes.subarray(0, bytes.length >> 1) : written, mimeType })
  if (bytes.length > 0) failIf(fault)
}

export class File extends Entry {
  get content() {
    const file = state.files.get(this.path)
    if (!file) throw new Error(`No such file: ${this.path}`)
    return file.bytes
  }

  get exists() {
    return state.files.has(this.path) && !isRevoked(this.path)
  }

  get size() {
    return this.exists ? this.content.length : null
  }

  create({ overwrite = false } = {}) {
    if (this.path.startsWith('content:')) throw new Error('Use Directory.createFile for a content address')
    if (this.exists && !overwrite) throw new Error(`Already exists: ${this.path}`)
    store(this.path, Buffer.alloc(0))
  }

  write(content: string | Uint8Array, { append = false } = {}) {
    const added = typeof content === 'string' ? Buffer.from(content) : content
    store(this.path, Buffer.concat(append ? [this.content, added] : [added]))
  }

  /** Null if the file cannot be read. */
  get md5() {
    return this.exists ? createHash('md5').update(this.content).digest('hex') : null
  }

  open(mode: string) {
    let position = 0
    let isOpen = true
    const requireMode = (needed: string) => {
      if (!isOpen || mode !== needed) throw new Error('The handle is closed, or open in another mode')
    }
    if (!this.exists) throw new Error(`No such file: ${this.path}`)
    state.openHandles++
    return {
      set offset(to: number) {
        position = to
      },
      readBytes: (length: number) => {
        requireMode(FileMode.ReadOnly)
        failIf('readFile')
        state.fileReads++
        return this.content.subarray(position, (position += length))
      },
      writeBytes: (bytes: Uint8Array) => {
        requireMode(FileMode.WriteOnly)
        this.write(bytes, { append: true })
      },
      close: () => {
        isOpen = false
        state.openHandles--
      },
    }
  }

  async copy(target: File, { overwrite = false } = {}) {
    await Promise.resolve()
    target.create({ overwrite })
    target.write(this.content)
  }

  async move(target: File, { overwrite = false } = {}) {
    await Promise.resolve()
    target.create({ overwrite })
    state.files.set(target.path, { bytes: this.content })
    this.delete()
    this.path = target.path
  }

  delete() {
    if (isRevoked(this.path) || !state.files.delete(this.path)) throw new Error(`No such file: ${this.path}`)
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    await occupy('pickFolder')
    failIf('pickFolder')
    if (state.folderToPick) {
      state.faults.delete('folderPermission')
      return new Directory(state.folderToPick)
    }
    throw codedError(Platform.OS === 'android' ? 'ERR_PICKER_CANCELLED' : 'ERR_FILE_PICKING_CANCELLED')
  }

  get exists() {
    return state.directories.has(this.path) && !isRevoked(this.path)
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`Already exists: ${this.path}`)
    state.directories.add(this.path)
  }

  /** Android's document provider numbers a repeated name; a plain folder refuses it. */
  createFile(name: string, mimeType: string) {
    if (!this.exists) throw new Error('file could not be created')
    let file = new File(this, name)
    if (file.exists && !this.path.startsWith('content:')) throw new Error(`Already exists: ${file.path}`)
    for (let copy = 1; file.exists; copy++) file = new File(this, name.replace(/(\.\w+)?$/, ` (${copy})$1`))
    state.files.set(file.path, { bytes: Buffer.alloc(0), mimeType })
    return file
  }

  delete() {
    if (!state.directories.delete(this.path)) throw new Error(`No such folder: ${this.path}`)
    for (const path of state.files.keys()) if (path.startsWith(`${this.path}/`)) state.files.delete(path)
  }
}

export const Paths = { cache: new Directory(CACHE) }
