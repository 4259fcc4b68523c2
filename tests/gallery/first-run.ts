import { LANGUAGE_NAMES } from '@/i18n/translator'
import type { Walk } from '@/scripts/screenshots/walk'

export const startsAtFirstRun = true

export default async function firstRun({ app, shot }: Walk): Promise<void> {
  await app.see(LANGUAGE_NAMES[app.language])
  await shot('languages')
}
