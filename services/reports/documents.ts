import { MAX_PDF_ROWS } from '@/constants/limits'
import type { Reader } from '@/db/engine/reader'
import type { Context, Printable } from '@/documents/page'
import type { Language } from '@/domain/choices'
import type { Day } from '@/domain/days'
import { translator } from '@/i18n/translator'
import { readDirectory } from '@/services/directory'

/** How one document is to be written. */
interface DocumentJob {
  language: Language
  today: Day
  repeatsHeaders: boolean
  /** From 0 to 1. The screen gets its turn at each read between two calls. */
  onProgress: (done: number) => void
}

/** It runs as one read, so that no write can fall between a document's lines and its totals. */
export type WriteDocument = (db: Reader, job: DocumentJob) => Promise<Printable | 'tooLong'>

export const isTooLong = (rows: number): boolean => rows > MAX_PDF_ROWS

export async function readContext(db: Reader, { language, today, repeatsHeaders }: DocumentJob): Promise<Context> {
  return { t: translator(language), language, today, repeatsHeaders, directory: await readDirectory(db) }
}
