// npx tsx scripts/store-database.ts tests/fixtures/version-N.json
// Writes the database that this version makes of a backup beside it, for later versions to be tested against.
import { readFileSync, writeFileSync } from 'node:fs'

import { createBook } from '@/db/engine/book'
import { openMemoryDriver } from '@/db/engine/memoryDriver'
import { readBackup } from '@/domain/backup/readBackup'
import { runCommand } from '@/scripts/command-line'
import { restoreBackup } from '@/services/backup/restore'

runCommand(async () => {
  const path = process.argv[2]
  if (!path?.endsWith('.json')) return ['Usage: npx tsx scripts/store-database.ts FILE.json']
  const reading = readBackup(readFileSync(path, 'utf8'))
  if (!reading.ok) return [`${path} is refused: ${JSON.stringify(reading.fault)}`]

  const now = new Date(reading.backup.exportedAt ?? 0)
  const driver = await openMemoryDriver()
  const book = createBook(
    async () => driver,
    () => now,
  )
  // The second restore leaves a safety copy, which later versions must read as well.
  await restoreBackup(book, reading.backup, { now })
  await restoreBackup(book, reading.backup, { now })
  writeFileSync(path.replace(/json$/, 'db'), driver.bytes())
  return []
})
