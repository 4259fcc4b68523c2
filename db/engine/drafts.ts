import partition from 'lodash/partition'

import type { Driver } from '@/db/engine/driver'
import { IN_LIST } from '@/db/engine/repository'
import type { Draft } from '@/domain/drafts'

/** Half-filled forms by key, oldest first. Each change makes a new map. */
export type Drafts = ReadonlyMap<string, Draft>

export async function selectDrafts(driver: Driver): Promise<Drafts> {
  const rows = await driver.all<{ key: string; json: string; belongsTo: string }>('SELECT * FROM drafts ORDER BY rowid')
  return new Map(rows.map(({ key, json, belongsTo }) => [key, { json, belongsTo: JSON.parse(belongsTo) }]))
}

export async function saveDraft(driver: Driver, drafts: Drafts, key: string, draft: Draft): Promise<Drafts> {
  await driver.run('INSERT OR REPLACE INTO drafts (key, json, belongsTo) VALUES (?, ?, ?)', [
    key,
    draft.json,
    JSON.stringify(draft.belongsTo),
  ])
  return new Map(drafts).set(key, draft)
}

/** Deletes the drafts that `isOver` picks, and gives the rest. */
export async function deleteDrafts(
  driver: Driver,
  drafts: Drafts,
  isOver: (key: string, draft: Draft) => boolean,
): Promise<Drafts> {
  const [over, kept] = partition([...drafts], ([key, draft]) => isOver(key, draft))
  if (over.length === 0) return drafts
  await driver.run(`DELETE FROM drafts WHERE key ${IN_LIST}`, [JSON.stringify(over.map(([key]) => key))])
  return new Map(kept)
}
