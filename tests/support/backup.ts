import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { readBackup } from '@/domain/backup/readBackup'
import { writeBackup } from '@/services/backup/backup'

export const fixture = (name: string) => readFileSync(join(__dirname, '../fixtures', name))

/** A small backup that uses every table and every optional field. */
export const SAMPLE = fixture('version-1.json').toString()

/** The checked form of a backup that must be good. */
export function checked(file: string | object) {
  const reading = readBackup(typeof file === 'string' ? file : JSON.stringify(file))
  if (!reading.ok) throw new Error(`Refused: ${JSON.stringify(reading.fault)}`)
  return reading.backup
}

/** Backs a book up into memory. */
export async function backUp(book, { now = new Date(), onProgress = undefined } = {}) {
  const pieces: string[] = []
  const writeFile = async (name, mimeType, fill) => {
    await fill((text) => pieces.push(text))
    return { name, mimeType }
  }
  const snapshot = await writeBackup(book, writeFile, { now, language: 'en', onProgress })
  return { snapshot, pieces, text: pieces.join('') }
}
