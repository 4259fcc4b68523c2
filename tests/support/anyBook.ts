// Random books made from the table definitions alone, so that a new table or field is covered as soon as it is defined.
// Each field takes whichever of `VALUES` its rule accepts.
import fc from 'fast-check'
import set from 'lodash/set'

import { checkLinks } from '@/domain/backup/checkLinks'
import * as choices from '@/domain/choices'
import { Invalid } from '@/domain/schema/parser'
import { SCHEMA, TABLES, type Tables } from '@/domain/schema/tables'

const BACKUP = { from: 'backup' } as const

const TEXTS = [
  '"}],',
  "'); --",
  '\\u0000',
  'a\r\nb\t',
  '\u2028x',
  '{"id":1}',
  '007',
  'वऱ्\u200dहाड 🌾',
  '\u202e12',
  '\u200b',
  '',
]

/** A field of a new kind needs one value here that its rule accepts. */
const VALUES = [
  ...TEXTS,
  'ल'.repeat(10_000),
  ...Object.values(choices).filter(Array.isArray).flat(),
  ...[true, false, -2500, 0, 0.001, 0.1 + 0.2, 1, 37.5, 2025, 9_999_999.999, 1_000_000_000],
  ...['2024-02-29', '2025-07-09', '2025-07-10', '2150-01-01', '2025-07-10T06:00:00.000Z'],
  [{ lastDay: '2025-07-09', ratePaise: 30_001 }],
  { menRatePaise: 40_000, commissionPaise: 1_000, commissionPer: 'head', farePaise: null },
]

const accepted = new Map()

/** Text fields take the awkward texts, and not the many choices that are also text. */
function valuesFor(rule) {
  const accepts = (value) => !(rule(value, BACKUP) instanceof Invalid)
  if (!accepted.has(rule)) {
    const values = accepts(TEXTS[0]) ? VALUES.slice(0, TEXTS.length + 1) : VALUES
    accepted.set(rule, values.filter(accepts))
  }
  return accepted.get(rule)
}

function aRecord(table, id, tables, pick) {
  const { rules, references, parse } = SCHEMA[table]
  const isLeftOut = (rule) => !(rule(null, BACKUP) instanceof Invalid) && pick([true, false])
  const given = Object.keys(rules).filter((field) => !isLeftOut(rules[field]))
  const row = Object.fromEntries(given.map((field) => [field, pick(valuesFor(rules[field]))]))
  for (const { path, target, shares } of references.filter(({ path }) => given.includes(path[0]))) {
    const named = pick(tables[target.name])
    set(row, path, named?.id)
    if (named && shares) set(row, [...path.slice(0, -1), shares], named[shares])
  }
  const parsed = parse({ ...row, id }, BACKUP)
  return parsed.ok ? parsed.record : null
}

/** Up to about a dozen records in each table, with ids that are in no order. */
export const anyBook = fc.noShrink(fc.infiniteStream(fc.noBias(fc.nat()))).map((numbers) => {
  const pick = (values) => values[numbers.next().value % values.length]
  const tables = Object.fromEntries(TABLES.map((table) => [table, []])) as Tables
  for (const table of TABLES) {
    for (let tries = pick([0, 4, 12, 24]); tries > 0; tries -= 1) {
      const record = aRecord(table, `${pick(TEXTS)}${pick(['a', 'b', 'c'])}${tries}`, tables, pick)
      if (record && tables[table].push(record) && checkLinks(tables)) tables[table].pop()
    }
  }
  return tables
})
