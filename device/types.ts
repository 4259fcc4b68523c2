// What each adapter promises. The phone's version and its browser twin are both declared with these types.

export type PickedFile = {
  /** In bytes, known before anything is read. */
  size: number
  /** The content as UTF-8, without a byte-order mark. Rejects with a TypeError if it is not valid UTF-8. */
  readText(): Promise<string>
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

/** Removes every temporary file that may hold records. Files saved to a folder stay. */
export type ClearExportFiles = () => Promise<void>

/** `name` includes its extension. */
export type MakePdf = (html: string, name: string) => Promise<ExportFile>

/** Opens the print dialog. Resolving does not mean that anything was printed. */
export type PrintDocument = (html: string) => Promise<void>

export type ShareText = (message: string) => Promise<'opened' | 'copied'>

/** Null means that there is no such secret. A rejection means that nothing is known. */
export type ReadSecret = (key: string) => Promise<string | null>
export type WriteSecret = (key: string, value: string) => Promise<void>
export type DeleteSecret = (key: string) => Promise<void>

/** Never throws. */
export type Feedback = () => void
