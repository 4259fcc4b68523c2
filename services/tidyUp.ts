import { logError } from '@/device/errors/errorLog'

/** Runs chores that the next launch repeats if they fail. So a failure is only logged, and stops none of the others. */
export async function tidyUp(chores: readonly Promise<unknown>[]): Promise<void> {
  await Promise.all(chores.map((chore) => chore.catch((error: unknown) => logError('tidying', error))))
}
