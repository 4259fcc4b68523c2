import type { Walk } from '@/scripts/screenshots/walk'
import { LANGUAGE_NAMES } from '@/tests/browser/support/app'

export const startsAtFirstRun = true

export default async function firstRun({ app, shot }: Walk): Promise<void> {
  await app.see(LANGUAGE_NAMES[app.language])
  await shot('languages')
}
