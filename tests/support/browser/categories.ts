import type { Locator } from '@playwright/test'

import type { App } from './app'

/** The entry form's most used category, which is always a chip, whatever the book and the language. */
export function firstCategory(app: App): Locator {
  return app.page
    .getByRole('radiogroup', { name: app.t('common.category') })
    .getByRole('radio')
    .first()
}
