import type { Locator } from '@playwright/test'

import type { App } from '@/tests/support/browser/app'
import type { Backup } from '@/tests/support/generateBook'

/** What the default export of a file in tests/gallery/ is given. It starts on Home, on an install of its own. */
export interface Walk {
  app: App
  /** The small generated book, or undefined on the walk through an empty app. */
  book: Backup | undefined
  /** Photographs and checks the screen at each text size, and leaves it as it was. */
  shot: (name: string, inView?: InView) => Promise<void>
}

/** What must be whole in view, with nothing over it. */
export interface InView {
  rows: Locator
  /** How many, at the usual text size. */
  least: number
  /** How many with large text. Half, unless given. */
  leastIfLarge?: number
}

/** Photographs the sheet that the selector with this label opens, and closes it. */
export async function shootList({ app, shot }: Walk, label: string, name: string): Promise<void> {
  await app.tap(app.page.getByRole('button', { name: `${label}: ` }))
  await app.page.getByRole('dialog').waitFor()
  await shot(name)
  await app.tap(app.t('common.close'))
}

export interface Feature {
  name: string
  default: (walk: Walk) => Promise<void>
  /** A file exports this as true to start on the first-run screen, with nothing restored. */
  startsAtFirstRun?: boolean
  /** A file exports this to walk through a changed copy of the small book. */
  changeBook?: (small: Backup) => Backup
}
