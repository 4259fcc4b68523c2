// When a save closes a form, the screen beneath reads first and the form reads no more. So the farmer never sees an
// old figure, and the screen is drawn once.

/** A screen, known by its `navigation`. */
type ScreenKey = object

/** Reads if the book has been written since. The result puts the answer on the screen. */
export type Reread = () => Promise<() => void>

/** The queries of each covered screen. The screen that was covered last comes last, and is the next to be uncovered. */
const covered = new Map<ScreenKey, Set<Reread>>()

/** For each form that is being saved, the reads that it has put off. */
const saving = new Map<ScreenKey, Set<() => void>>()

export function noteCovered(screen: ScreenKey, reread: Reread): void {
  covered.set(screen, (covered.get(screen) ?? new Set<Reread>()).add(reread))
}

export function forgetCovered(screen: ScreenKey, reread: Reread): void {
  covered.get(screen)?.delete(reread)
  if (covered.get(screen)?.size === 0) covered.delete(screen)
}

/** Brings the screen that was covered last up to date. */
export async function readBeneath(): Promise<void> {
  const rereads = [...([...covered.values()].at(-1) ?? [])]
  for (const show of await Promise.all(rereads.map((reread) => reread()))) show()
}

/** Runs `read` now, or after the save that this screen is making. */
export function unlessSaving(screen: ScreenKey | undefined, read: () => void): void {
  const putOff = screen && saving.get(screen)
  if (putOff) putOff.add(read)
  else read()
}

export async function whileSaving(screen: ScreenKey, save: () => Promise<unknown>): Promise<void> {
  const putOff = new Set<() => void>()
  saving.set(screen, putOff)
  try {
    await save()
  } finally {
    saving.delete(screen)
    for (const read of putOff) read()
  }
}
