import difference from 'lodash/difference'

import { checkLinks, type RowFault } from '@/domain/backup/checkLinks'
import { BACKUP_VERSION, tablesRequiredIn, upgradeRow } from '@/domain/backup/upgrade'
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

/** Why a file is refused. `row` counts from 1. */
export type BackupFault =
  | { cause: 'tooLarge' | 'unreadable' | 'notText' | 'cutShort' | 'notOurs' | 'newer' | 'badSettings' }
  | { cause: 'missingTable'; table: Table }
  | RowFault

export type BackupReading = { ok: true; backup: Backup } | { ok: false; fault: BackupFault }

const FROM_BACKUP: Source = { from: 'backup' }

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value)

type Row = Record<string, unknown>

/** Replaces each row by its record where it stands, so that a large file is not held twice. */
function checkTable(table: Table, rows: unknown[], version: number): BackupFault | null {
  for (const [index, input] of rows.entries()) {
    const parsed = SCHEMA[table].parse(upgradeRow(table, isObject(input) ? input : {}, version), FROM_BACKUP)
    if (!parsed.ok) return { cause: 'badValue', table, row: index + 1, field: Object.keys(parsed.problems)[0] ?? '' }
    rows[index] = parsed.record
  }
  return null
}

function faultIn(file: Row): BackupFault | null {
  const { schemaVersion, settings } = file
  if (typeof schemaVersion !== 'number' || !Number.isInteger(schemaVersion) || schemaVersion < 1) {
    return { cause: 'notOurs' }
  }
  if (schemaVersion > BACKUP_VERSION) return { cause: 'newer' }

  if (!TABLES.some((table) => Array.isArray(file[table]))) return { cause: 'notOurs' }
  for (const table of difference(TABLES, tablesRequiredIn(schemaVersion))) file[table] ??= []
  const missing = TABLES.filter((table) => !Array.isArray(file[table]))
  if (missing[0]) return { cause: 'missingTable', table: missing[0] }
  if (!isObject(settings) || !isOneOf(LANGUAGES, settings.language ?? 'en')) return { cause: 'badSettings' }

  for (const table of TABLES) {
    const fault = checkTable(table, file[table] as unknown[], schemaVersion)
    if (fault) return fault
  }
  return checkLinks(file as Tables)
}

/** When the file was made only informs, so one that makes no sense is dropped and does not cost the records. */
function stampOf(file: Row): Moment | null {
  const stamp = moment(file.exportedAt, FROM_BACKUP)
  return stamp instanceof Invalid || !isDay(dayAt(new Date(stamp))) ? null : stamp
}

/** Checks every value and reference of a backup's text. Nothing is taken from a file with any fault. */
export function readBackup(text: string): BackupReading {
  let file: unknown
  try {
    file = JSON.parse(text)
  } catch {
    return { ok: false, fault: { cause: /^\s*(\{|$)/.test(text) ? 'cutShort' : 'notOurs' } }
  }
  if (!isObject(file)) return { ok: false, fault: { cause: 'notOurs' } }
  const fault = faultIn(file)
  if (fault) return { ok: false, fault }

  const tables = Object.fromEntries(TABLES.map((table) => [table, file[table]])) as Tables
  const { language = null } = file.settings as { language?: Language | null }
  return { ok: true, backup: { exportedAt: stampOf(file), language, tables } }
}
