import { planPieces } from '@/db/backup/backupText'
import type { Driver } from '@/db/engine/driver'
import type { Reader } from '@/db/engine/reader'
import type { SafetyCopy } from '@/domain/backup/safetyCopies'
import { isBehind } from '@/domain/backup/status'
import type { Moment } from '@/domain/days'

const DRAFT_COLUMNS = 'key, json, belongsTo'

/** Newest first. */
export async function selectSafetyCopies(db: Reader): Promise<SafetyCopy[]> {
  const rows = await db.all<Omit<SafetyCopy, 'behind'> & { behind: number }>(
    `SELECT *, (SELECT count(*) FROM safetyCopyDrafts WHERE copy = number) AS drafts
     FROM safetyCopies ORDER BY number DESC`,
  )
  return rows.map((row) => ({ ...row, behind: row.behind === 1 }))
}

/** Keeps the records and drafts as they stand. Run it in the restore's transaction. */
export async function writeSafetyCopy(
  driver: Driver,
  db: Reader,
  takenAt: Moment,
  onCopied: (rows: number) => void,
): Promise<void> {
  const preferences = await db.preferences()
  await driver.run('INSERT INTO safetyCopies (takenAt, lastBackupAt, behind) VALUES (?, ?, ?)', [
    takenAt,
    preferences.lastBackupAt,
    Number(isBehind(preferences)),
  ])
  const copy = '(SELECT max(number) FROM safetyCopies)'
  await driver.exec(`INSERT INTO safetyCopyDrafts SELECT ${copy}, ${DRAFT_COLUMNS} FROM drafts ORDER BY rowid`)
  for (const { sql, values, rows } of await planPieces(db, { exportedAt: takenAt })) {
    await driver.run(`INSERT INTO safetyCopyPieces (copy, text) SELECT ${copy}, text FROM (${sql})`, values)
    onCopied(rows)
  }
}

/** The numbers of the pieces of a copy's text, in order. */
export async function selectPieceNumbers(db: Reader, copy: number): Promise<number[]> {
  const rows = await db.all<{ piece: number }>('SELECT piece FROM safetyCopyPieces WHERE copy = ? ORDER BY piece', [
    copy,
  ])
  return rows.map(({ piece }) => piece)
}

export async function selectCopiedPiece(db: Reader, piece: number): Promise<string> {
  const [row] = await db.all<{ text: string }>('SELECT text FROM safetyCopyPieces WHERE piece = ?', [piece])
  return row?.text ?? ''
}

export function restoreDrafts(driver: Driver, copy: number): Promise<void> {
  return driver.run(
    `INSERT INTO drafts (${DRAFT_COLUMNS}) SELECT ${DRAFT_COLUMNS} FROM safetyCopyDrafts WHERE copy = ? ORDER BY rowid`,
    [copy],
  )
}

export function deleteSafetyCopy(driver: Driver, copy: number): Promise<void> {
  return driver.run('DELETE FROM safetyCopies WHERE number = ?', [copy])
}
