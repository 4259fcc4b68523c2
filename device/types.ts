// What each adapter promises. The phone's version and its browser twin are both declared with these types.

export type PickedFile = {
  name: string
  /** In bytes, known before anything is read. */
  size: number
  /** Up to `length` bytes from `offset` on. The screen gets a turn first. */
  readBytes(offset: number, length: number): Promise<Uint8Array>
  /** Removes the app's temporary copy. Never throws, and never touches the original. */
  discard(): void
}

/** Resolves to null when the picker is closed without a choice. */
export type PickFile = () => Promise<PickedFile | null>

/** A finished file in the app's export cache. A later export of the same name replaces it. */
export type ExportFile = { readonly name: string; readonly mimeType: string }

/** `fill` hands the text over in pieces. If it or a write fails, no file is left. */
export type WriteExportFile = (
  name: string,
  mimeType: string,
  fill: (append: (text: string) => void) => Promise<void>,
) => Promise<ExportFile>

/** 'opened' is all that a phone tells: sending, closing the sheet and having no receiver look the same. */
export type ShareFile = (file: ExportFile, dialogTitle: string) => Promise<'opened' | 'unavailable'>

/** Never replaces a file that is already there. Rejects, leaving nothing behind, if the copy is not whole. */
export type SaveToFolder = (file: ExportFile) => Promise<'saved' | 'cancelled'>

/** Folders that the app may write to on later launches too. Folders and their files are known by address. */
export type KeptFolders = {
  /** Resolves to null when the picker is closed without a choice. */
  pick(): Promise<string | null>
  nameOf(folder: string): string
  /** False also once the permission to use it is gone. */
  exists(folder: string): boolean
  hasFile(address: string): boolean
  /** Makes an empty file, never in place of one that is there. */
  create(folder: string, file: ExportFile): string
  /** Copies `file` to the address and reads it back. Resolves to its size, or rejects and leaves nothing there. */
  fill(address: string, file: ExportFile): Promise<number>
  /** Leaves alone a file whose size is not the one given. */
  remove(file: { address: string; size?: number }): void
}

/** Removes one file from the export cache. */
export type DiscardExportFile = (file: ExportFile) => void

/** Removes every temporary file that may hold records. Files saved to a folder stay. */
export type ClearExportFiles = () => Promise<void>

/** `name` includes its extension. */
export type MakePdf = (html: string, name: string) => Promise<ExportFile>

/** Opens the print dialog for a file from `MakePdf`. Resolving does not mean that anything was printed. */
export type PrintDocument = (file: ExportFile) => Promise<void>

export type ShareText = (message: string) => Promise<'opened' | 'copied'>

/** Null means that there is no such secret. A rejection means that nothing is known. */
export type ReadSecret = (key: string) => Promise<string | null>
export type WriteSecret = (key: string, value: string) => Promise<void>
export type DeleteSecret = (key: string) => Promise<void>

/** Never throws. */
export type Feedback = () => void
