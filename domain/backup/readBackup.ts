import { isOneOf, LANGUAGES, type Language } from '@/domain/choices'
import { dayAt, isDay, type Moment } from '@/domain/days'
import { moment } from '@/domain/schema/fields'
import { Invalid, type Source } from '@/domain/schema/parser'
import { SCHEMA, TABLES, type Records, type Table, type Tables } from '@/domain/schema/tables'

export const BACKUP_VERSION = 1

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
  | { cause: 'badValue' | 'danglingReference'; table: Table; row: number; field: string }
  | { cause: 'repeatedId' | 'repeatedDay'; table: Table; row: number }

export type BackupReading = { ok: true; backup: Backup } | { ok: false; fault: BackupFault }

const FROM_BACKUP: Source = { from: 'backup' }

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value)

type Row = Record<string, unknown>
type RowsById = Partial<Record<Table, Map<unknown, Row>>>

/** `shares` is a field that a row takes from what it refers to: a crop's farm, an animal's species. */
const REFERENCES: readonly { field: string; table: Table; shares?: string }[] = [
  { field: 'cropCycleId', table: 'cropCycles', shares: 'farmId' },
  { field: 'farmId', table: 'farms' },
  { field: 'animalId', table: 'animals', shares: 'species' },
  { field: 'workerId', table: 'workers' },
  { field: 'categoryId', table: 'workCategories' },
]

function followReferences(
  record: Row,
  known: RowsById,
): { cause: 'badValue' | 'danglingReference'; field: string } | null {
  for (const { field, table, shares } of REFERENCES) {
    if (record[field] === undefined || record[field] === null) continue
    const target = known[table]?.get(record[field])
    if (!target) return { cause: 'danglingReference', field }
    if (shares && (record[shares] ??= target[shares]) !== target[shares]) return { cause: 'badValue', field: shares }
  }
  return null
}

/** Replaces each row by its record where it stands, so that a large file is not held twice. */
function checkTable(table: Table, rows: unknown[], known: RowsById): BackupFault | null {
  const byId = new Map<unknown, Row>()
  const markedDays = new Set<string>()
  for (const [index, input] of rows.entries()) {
    const row = index + 1
    const parsed = SCHEMA[table].parse(isObject(input) ? input : {}, FROM_BACKUP)
    if (!parsed.ok) return { cause: 'badValue', table, row, field: Object.keys(parsed.problems)[0] ?? '' }
    const record = parsed.record as Records[Table] & Row
    const broken = followReferences(record, known)
    if (broken) return { ...broken, table, row }
    if (byId.has(record.id)) return { cause: 'repeatedId', table, row }
    if (table === 'attendance' && markedDays.add(`${record.date}${record.workerId}`).size < row) {
      return { cause: 'repeatedDay', table, row }
    }
    byId.set(record.id, record)
    rows[index] = record
  }
  if (REFERENCES.some((reference) => reference.table === table)) known[table] = byId
  return null
}

function faultIn(file: Row): BackupFault | null {
  const { schemaVersion, settings } = file
  if (typeof schemaVersion !== 'number' || !Number.isInteger(schemaVersion) || schemaVersion < 1) {
    return { cause: 'notOurs' }
  }
  if (schemaVersion > BACKUP_VERSION) return { cause: 'newer' }

  const missing = TABLES.filter((table) => !Array.isArray(file[table]))
  if (missing.length === TABLES.length) return { cause: 'notOurs' }
  if (missing[0]) return { cause: 'missingTable', table: missing[0] }
  if (!isObject(settings) || !isOneOf(LANGUAGES, settings.language ?? 'en')) return { cause: 'badSettings' }

  const known: RowsById = {}
  for (const table of TABLES) {
    const fault = checkTable(table, file[table] as unknown[], known)
    if (fault) return fault
  }
  return null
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
