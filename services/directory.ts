import type { Reader } from '@/db/reader'
import type { Directory } from '@/i18n/labels'

export async function readDirectory(db: Reader): Promise<Directory> {
  const [farms, cropCycles, animals, workCategories] = await Promise.all([
    db.list('farms'),
    db.list('cropCycles'),
    db.list('animals'),
    db.list('workCategories'),
  ])
  return { farms, cropCycles, animals, workCategories }
}
