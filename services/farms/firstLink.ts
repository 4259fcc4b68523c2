import { prefer, type Change } from '@/db/engine/changes'
import type { Reader } from '@/db/engine/reader'
import { selectLastUsedLink } from '@/db/queries/farms/lastUsedLink'
import { ENTRY_KINDS } from '@/domain/choices'
import { firstOffered, offerable, withUse, type FirstLink, type Job, type LinkUse } from '@/domain/entries/firstLink'
import { linkOf, placeLink } from '@/domain/entries/links'
import { latestFirst } from '@/domain/farms/crops'
import type { Link } from '@/domain/schema/entries'
import { readDirectory } from '@/services/directory'

const EVERY_JOB: readonly Job[] = [...ENTRY_KINDS, 'attendance']

async function readOffered(db: Reader, job: Job, farmId: string | null): Promise<Link> {
  const [directory, { linkUses }] = await Promise.all([readDirectory(db), db.preferences()])
  const offer = offerable(directory, job, farmId)
  const jobs = farmId === null ? [job] : EVERY_JOB
  const used = linkUses.filter((use) => use.job === 'added' || jobs.includes(use.job)).map(({ link }) => link)
  // A restored book remembers no use, but its records show which link was last used.
  const found = firstOffered(used, offer) ?? (await selectLastUsedLink(db, jobs, offer))
  if (found) return found
  if (farmId !== null) return placeLink({ farmId, cropCycleId: latestFirst(offer.crops)[0]?.id ?? null })
  // With no crop open, someone who keeps the books by farm stays on the farm that they last used.
  const farm = directory.farms.find(({ id, archived }) => id === used[0]?.farmId && !archived)
  return placeLink({ farmId: farm?.id ?? null, cropCycleId: null })
}

/** What a new record's form starts on. `from` is the crop, animal or farm that it was opened from; null is Home. */
export async function readFirstLink(db: Reader, job: Job, from: Link | null = null): Promise<FirstLink> {
  if (from && (from.cropCycleId !== null || from.farmId === null)) return { link: linkOf(from), appChoseCrop: false }
  const link = await readOffered(db, job, from?.farmId ?? null)
  return { link, appChoseCrop: link.cropCycleId !== null }
}

/** The change that makes `link` the start of the job's next form. A plan adds it for a new record, not a correction. */
export async function rememberLink(db: Reader, job: LinkUse['job'], link: Link): Promise<Change[]> {
  if (link.scope === 'general') return []
  return [prefer({ linkUses: withUse((await db.preferences()).linkUses, job, link) })]
}
