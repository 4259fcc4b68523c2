import fc from 'fast-check'
import sortBy from 'lodash/sortBy'

import { replaceAllRecords } from '@/db/backup/replaceAllRecords'
import { inTransaction } from '@/db/engine/driver'
import { orderColumn } from '@/db/engine/repository'
import { SCHEMA, TABLES } from '@/domain/schema/tables'
import { restoreBackup } from '@/services/backup/restore'
import { anyBook } from '@/tests/support/anyBook'
import { backUp, checked } from '@/tests/support/backup'
import { openTestBook } from '@/tests/support/book'

test('for any book, backup then restore gives every table back, in its order', async () => {
  const [old, fresh] = [await openTestBook(), await openTestBook()]
  const neverFilled = new Set(TABLES.flatMap((table) => SCHEMA[table].fields.map((field) => `${table}.${field}`)))
  await fc.assert(
    fc.asyncProperty(anyBook, async (tables) => {
      await old.book.rewriteAll((driver) => inTransaction(driver, () => replaceAllRecords(driver, tables)))
      await restoreBackup(fresh.book, checked((await backUp(old.book)).text), { now: new Date() })

      for (const table of TABLES) {
        const { storedByUnique, fields } = SCHEMA[table]
        const stored = await fresh.disk.rows(table, orderColumn(table))
        const inOrder = (rows) => (storedByUnique ? sortBy(rows, 'id') : rows)
        expect(inOrder(stored)).toEqual(inOrder(tables[table]))
        for (const field of fields)
          if (stored.some((row) => row[field] !== null)) neverFilled.delete(`${table}.${field}`)
      }
    }),
    { numRuns: 40, seed: 10 },
  )
  expect([...neverFilled]).toEqual([])
})
