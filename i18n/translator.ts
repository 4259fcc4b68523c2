import { createInstance, type TFunction } from 'i18next'

import { LANGUAGES, type Language } from '@/domain/choices'
import { en } from '@/i18n/en'
import { hi } from '@/i18n/hi'
import { mr } from '@/i18n/mr'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

export type Translate = TFunction

/** Each in its own script, so that it can be found whichever is in use. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', hi: 'हिन्दी', mr: 'मराठी' }

export const i18n = createInstance()

void i18n.init({
  lng: 'en',
  supportedLngs: LANGUAGES,
  resources: { en: { translation: en }, hi: { translation: hi }, mr: { translation: mr } },
  initAsync: false,
  // React and the document templates escape text themselves.
  interpolation: { escapeValue: false },
})

export function translator(language: Language): Translate {
  return i18n.getFixedT(language)
}
