import type { Receipt } from '@/db/engine/changes'
import type { Reader } from '@/db/engine/reader'
import type { Refusal } from '@/domain/refusals'
import { SCHEMA } from '@/domain/schema/tables'

/**
 * Refuses a record that a restore would refuse. A form parses what was typed, but not what a service works out from
 * it, such as a sum of heads, and one such value would make every later backup and safety copy useless.
 */
export async function checkValues(_db: Reader, receipt: Receipt): Promise<Refusal | null> {
  for (const { table, after } of receipt) {
    const parsed = after && SCHEMA[table].parse(after, { from: 'backup' })
    if (parsed?.ok === false) return { cause: 'badFields', problems: parsed.problems }
  }
  return null
}
