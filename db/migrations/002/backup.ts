import { flag } from '@/db/migrations/002/columns'
import type { Step } from '@/db/migrations/steps'

const OF_COPY = 'copy INTEGER NOT NULL REFERENCES safetyCopies (number) ON DELETE CASCADE'

/** Version 1's only safety copy becomes the first of several. Nobody noted whether a backup holds it all. */
export const BACKUP_STEPS: readonly Step[] = [
  `CREATE TABLE safetyCopies (
     number INTEGER PRIMARY KEY AUTOINCREMENT,
     takenAt TEXT NOT NULL,
     lastBackupAt TEXT,
     ${flag('behind')}
   ) STRICT`,
  // The text of a backup, in pieces, so that it opens as any backup does whatever later migrations change.
  `CREATE TABLE safetyCopyPieces (piece INTEGER PRIMARY KEY, ${OF_COPY}, text TEXT NOT NULL) STRICT`,
  // A migration that changes drafts must change these too.
  `CREATE TABLE safetyCopyDrafts (${OF_COPY}, key TEXT NOT NULL, json TEXT NOT NULL, belongsTo TEXT NOT NULL) STRICT`,
  `INSERT INTO safetyCopies
   SELECT 1, json ->> 'takenAt', json ->> 'lastBackupAt', 1 FROM preferences WHERE key = 'safetyCopy' AND json <> 'null'`,
  'INSERT INTO safetyCopyPieces SELECT piece, number, text FROM safetyCopy, safetyCopies',
  'DROP TABLE safetyCopy',
  "DELETE FROM preferences WHERE key IN ('safetyCopy', 'restoredCount')",
]
