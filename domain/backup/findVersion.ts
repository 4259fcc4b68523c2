import { createJsonSplitter } from '@/domain/backup/splitJson'
import { isOneOf } from '@/domain/choices'
import { TABLES } from '@/domain/schema/tables'

/** Another app may share a table's name or two with this one, such as `transactions`. */
const TELLING_TABLES = 3

/** A first table that runs on for this many characters is judged by its rows instead. */
const LONG_TABLE = 200_000

interface VersionFinder {
  /** The version, once enough has been read to take the text for a backup. Throws as a `JsonSplitter` does. */
  add(text: string): number | null
  /** Call it when the text has run out with no version found. */
  end(): void
}

export function createVersionFinder(): VersionFinder {
  const splitter = createJsonSplitter()
  const tables = new Set<string>()
  let version: unknown
  let length = 0
  return {
    add(text) {
      length += text.length
      for (const part of splitter.add(text)) {
        if (part.name === 'schemaVersion' && 'value' in part) version = part.value
        if (isOneOf(TABLES, part.name)) tables.add(part.name)
      }
      const isOurs = tables.size >= (length > LONG_TABLE ? 1 : TELLING_TABLES)
      return isOurs && typeof version === 'number' && Number.isInteger(version) && version >= 1 ? version : null
    },
    end: splitter.end,
  }
}
