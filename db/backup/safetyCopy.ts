import { forEachPiece } from '@/db/backup/backupText'
import type { Driver } from '@/db/engine/driver'
import type { Reader } from '@/db/engine/reader'
import type { Moment } from '@/domain/days'

/** Puts the records as they stand in place of the last copy. Run it in the restore's transaction. */
export async function writeSafetyCopy(
  driver: Driver,
  db: Reader,
  takenAt: Moment,
  onCopied: (rows: number) => void,
): Promise<void> {
  await driver.exec('DELETE FROM safetyCopy')
  await forEachPiece(db, { exportedAt: takenAt }, async ({ sql, values, rows }) => {
    await driver.run(`INSERT INTO safetyCopy (text) ${sql}`, values)
    onCopied(rows)
  })
}

export async function selectSafetyCopy(db: Reader): Promise<string> {
  const pieces = await db.all<{ text: string }>('SELECT text FROM safetyCopy ORDER BY piece')
  return pieces.map(({ text }) => text).join('')
}
