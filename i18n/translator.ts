import { createInstance, type TFunction } from 'i18next'
import memoize from 'lodash/memoize'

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

/** Each is a function, so that a launch builds only the table of the farmer's language. */
const TABLES = { en: () => en, hi: () => hi, mr: () => mr }

export const i18n = createInstance()

/** Gives i18next a language's table the first time that it is needed. */
const addTable = memoize((language: Language) =>
  i18n.addResourceBundle(language, 'translation', TABLES[language](), false, false, { silent: true, skipCopy: true }),
)

void i18n.init({
  lng: 'en',
  supportedLngs: LANGUAGES,
  resources: {},
  initAsync: false,
  // React and the document templates escape text themselves.
  interpolation: { escapeValue: false },
})

export async function changeLanguage(language: Language): Promise<void> {
  addTable(language)
  await i18n.changeLanguage(language)
}

/** i18next works through all its options for every text, so those that take no values are looked up once. */
export const translator = memoize((language: Language): Translate => {
  addTable(language)
  const t = i18n.getFixedT(language)
  const plain = memoize((key: string) => t(key as never))
  return ((key: string, values?: object) => (values ? t(key as never, values as never) : plain(key))) as Translate
})
