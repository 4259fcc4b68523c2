import * as field from '@/domain/schema/fields'
import {
  Invalid,
  recordParser,
  type CrossCheck,
  type FieldRule,
  type FieldRules,
  type RecordParser,
  type Reference,
} from '@/domain/schema/parser'

interface TableOptions<Row> {
  /** The format version that added the table; 1 unless given. A backup of an earlier version gets it empty. */
  since?: number
  /** A backup of any version may lack the table, which is then empty. */
  mayBeMissing?: boolean
  /** Checks fields against each other. */
  together?: CrossCheck<Row>
  /** Fields whose values, taken together, no two rows share. */
  unique?: readonly (keyof Row & string)[]
  /** The table is stored in the order of `unique`, and has no `position` column for the order of adding. */
  storedByUnique?: boolean
  /** True for a row that is only filed under what it refers to, and so may name something archived. */
  isOnlyFiled?: (row: Row) => boolean
}

/** All that the app knows about a table. Storage, backups and the checks of a write follow from it. */
export interface TableDefinition<Row> extends TableOptions<Row> {
  name: string
  rules: FieldRules<Row>
  fields: readonly (keyof Row & string)[]
  parse: RecordParser<Row>
  references: readonly Reference[]
  /** Above that of every table that it refers to, which is the order in which tables are written. */
  depth: number
}

type RowFrom<Rules> = { [Field in keyof Rules]: Rules[Field] extends FieldRule<infer Value> ? Value : never }

export type RowOf<Definition> = Definition extends TableDefinition<infer Row> ? Row : never

type AnyRules = Record<string, FieldRule<unknown>>

function referencesIn(rules: AnyRules): Reference[] {
  return Object.entries(rules).flatMap(([name, { references = [] }]) =>
    references.map((reference) => ({ ...reference, path: [name, ...reference.path] })),
  )
}

/** Defines a table by its fields. Every table has an `id` besides. */
export function defineTable<Name extends string, Rules extends AnyRules>(
  name: Name,
  own: Rules,
  options: TableOptions<RowFrom<Rules & { id: FieldRule<string> }>> = {},
): TableDefinition<RowFrom<Rules & { id: FieldRule<string> }>> & { name: Name } {
  type Row = RowFrom<Rules & { id: FieldRule<string> }>
  const rules = { id: field.id, ...own } as unknown as FieldRules<Row>
  const references = referencesIn(own)
  return {
    ...options,
    name,
    rules,
    fields: Object.keys(rules) as (keyof Row & string)[],
    parse: recordParser<Row>(rules, options.together),
    references,
    depth: Math.max(0, ...references.map(({ target }) => target.depth + 1)),
  }
}

/** The id of a record in `target`. `shares` is a field that both rows have and must agree on, such as a crop's farm. */
export function refersTo<Row>(target: TableDefinition<Row>, shares?: keyof Row & string): FieldRule<string> {
  return field.withTraits(field.id, { references: [{ path: [], target, shares }] })
}

/** The id of a record in `target`, or one of the `builtIn` values, which need none. */
export function refersToOrIs<Row>(target: TableDefinition<Row>, builtIn: readonly string[]): FieldRule<string> {
  return field.withTraits(field.id, { references: [{ path: [], target, builtIn }] })
}

/** Several fields that are stored together, as JSON in one column. */
export function nested<Rules extends AnyRules>(rules: Rules): FieldRule<RowFrom<Rules>> {
  const parse = recordParser<RowFrom<Rules>>(rules as unknown as FieldRules<RowFrom<Rules>>)
  const rule: FieldRule<RowFrom<Rules>> = (value, source) => {
    const parsed = parse(Object(value), source)
    return parsed.ok ? parsed.record : new Invalid('badValue')
  }
  return field.withTraits(rule, { stored: 'json', references: referencesIn(rules) })
}
