import type { Reader } from '@/db/engine/reader'
import type { Directory } from '@/i18n/labels'

const NAMED_TABLES = ['farms', 'cropCycles', 'animals', 'workCategories', 'entryCategories'] as const

/** The same object until one of its tables is written, so rows that name its records need not be redrawn. */
export function readDirectory(db: Reader): Promise<Directory> {
  return db.remember({ name: 'directory', from: NAMED_TABLES }, async () => {
    const [farms, cropCycles, animals, workCategories, entryCategories] = await Promise.all([
      db.list('farms'),
      db.list('cropCycles'),
      db.list('animals'),
      db.list('workCategories'),
      db.list('entryCategories'),
    ])
    return { farms, cropCycles, animals, workCategories, entryCategories }
  })
}
