import { checkLinks } from '@/domain/backup/checkLinks'
import type { BackupFault } from '@/domain/backup/faults'
import { createJsonSplitter } from '@/domain/backup/splitJson'
import { rowUpgradeFrom, tablesRequiredIn } from '@/domain/backup/upgrade'
import { isOneOf, LANGUAGES, type Language } from '@/domain/choices'
import { dayAt, isDay, type Moment } from '@/domain/days'
import { moment } from '@/domain/schema/fields'
import { Invalid, type Source } from '@/domain/schema/parser'
import { SCHEMA, TABLES, type Table, type Tables } from '@/domain/schema/tables'

export interface Backup {
  exportedAt: Moment | null
  /** Of the phone that made it. */
  language: Language | null
  tables: Tables
}

export type BackupReading = { ok: true; backup: Backup } | { ok: false; fault: BackupFault }

/** Takes a backup's text piece by piece. After a fault it must be given no more. */
export interface BackupReader {
  add(text: string): BackupFault | null
  end(): BackupReading
}

const FROM_BACKUP: Source = { from: 'backup' }

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value)

/** When the file was made only informs, so one that makes no sense is dropped and does not cost the records. */
function stampOf(exportedAt: unknown): Moment | null {
  const stamp = moment(exportedAt, FROM_BACKUP)
  return stamp instanceof Invalid || !isDay(dayAt(new Date(stamp))) ? null : stamp
}

/** Upgrades and checks each row as it arrives, so the first bad one ends the reading. Throws as a `JsonSplitter` does. */
export function createRecordChecker(version: number): BackupReader {
  const splitter = createJsonSplitter()
  const upgradeRow = rowUpgradeFrom(version)
  const file = new Map<string, unknown>()

  function addRows(table: Table, rows: readonly unknown[]): BackupFault | null {
    const records = file.get(table) as object[]
    for (const row of rows) {
      const parsed = SCHEMA[table].parse(upgradeRow(table, isObject(row) ? row : {}), FROM_BACKUP)
      if (!parsed.ok) {
        return { cause: 'badValue', table, row: records.length + 1, field: Object.keys(parsed.problems)[0] ?? '' }
      }
      records.push(parsed.record)
    }
    return null
  }

  function add(text: string): BackupFault | null {
    for (const part of splitter.add(text)) {
      if ('value' in part) file.set(part.name, part.value)
      const fault = 'items' in part && isOneOf(TABLES, part.name) && addRows(part.name, part.items)
      if (fault) return fault
    }
    return null
  }

  function end(): BackupReading {
    splitter.end()
    const required = tablesRequiredIn(version)
    const arrays = TABLES.map((table) => [table, file.get(table) ?? (required.includes(table) ? null : [])] as const)
    const missing = arrays.find(([, records]) => !Array.isArray(records))
    if (missing) return { ok: false, fault: { cause: 'missingTable', table: missing[0] } }

    const settings = file.get('settings')
    const language = isObject(settings) && (settings.language ?? null)
    if (language !== null && !isOneOf(LANGUAGES, language)) return { ok: false, fault: { cause: 'badSettings' } }

    const tables = Object.fromEntries(arrays) as Tables
    const fault = checkLinks(tables)
    if (fault) return { ok: false, fault }
    return { ok: true, backup: { exportedAt: stampOf(file.get('exportedAt')), language, tables } }
  }

  return { add, end }
}
