import type { FieldTraits } from '@/domain/schema/parser'
import { SCHEMA, type Records, type Table } from '@/domain/schema/tables'

type Shown = NonNullable<FieldTraits['shown']>

function textFieldsOf(table: Table): [field: string, shown: Shown][] {
  return Object.entries<FieldTraits>(SCHEMA[table].rules).flatMap(([field, { shown }]) =>
    shown ? [[field, shown]] : [],
  )
}

/** Cleans and shortens the names and notes of records that were just read, in place. */
export function showTexts<Name extends Table>(table: Name, records: Records[Name][]): Records[Name][] {
  for (const [field, shown] of textFieldsOf(table)) {
    for (const record of records as Record<string, unknown>[]) {
      const stored = record[field]
      if (typeof stored === 'string') record[field] = shown(stored)
    }
  }
  return records
}

/** A text that comes back just as it was shown was not edited, so the stored one stays whole. */
export function keepStoredTexts<Name extends Table>(
  table: Name,
  stored: Records[Name],
  edited: Records[Name],
): Records[Name] {
  const kept: Record<string, unknown> = { ...edited }
  for (const [field, shown] of textFieldsOf(table)) {
    const text = (stored as Record<string, unknown>)[field]
    if (typeof text === 'string' && kept[field] === shown(text)) kept[field] = text
  }
  return kept as Records[Name]
}
