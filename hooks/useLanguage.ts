import { createContext, useContext } from 'react'

import type { Language } from '@/domain/choices'
import { translator, type Translate } from '@/i18n/translator'

/** react-i18next's hook copies the whole i18next instance for each part that mounts, so only the root calls it. */
export const LanguageContext = createContext<Language>('en')

export const useLanguage = (): Language => useContext(LanguageContext)

export const useTranslate = (): Translate => translator(useLanguage())
