import { Platform } from 'react-native'
import { create } from 'zustand'

import { loadFonts, scriptOf } from '@/components/text/fonts'
import { clearLanguageChoice, readLanguageChoice, writeLanguageChoice } from '@/device/languageChoice'
import { isOneOf, LANGUAGES, type Language } from '@/domain/choices'
import { changeLanguage, i18n } from '@/i18n/translator'
import { showToast } from '@/store/toasts'

/** `unchosen` is the first run. */
export const useLanguageStage = create<'loading' | 'unchosen' | 'chosen'>(() => 'loading')

/** Changes the words on screen without storing a choice. */
export async function showLanguage(language: Language): Promise<void> {
  await loadFonts(scriptOf(language))
  await changeLanguage(language)
  if (Platform.OS === 'web') document.documentElement.lang = language
}

async function showFirstRun(): Promise<void> {
  // Its screen shows all three languages.
  await Promise.all([showLanguage('en'), loadFonts('devanagari')])
  useLanguageStage.setState('unchosen')
}

export async function loadLanguage(): Promise<void> {
  const stored = await readLanguageChoice().catch(() => null)
  if (!isOneOf(LANGUAGES, stored)) return showFirstRun()
  await showLanguage(stored)
  useLanguageStage.setState('chosen')
}

export async function forgetLanguage(): Promise<void> {
  // If this fails, the next choice overwrites it.
  await clearLanguageChoice().catch(() => undefined)
  await showFirstRun()
}

export async function chooseLanguage(language: Language): Promise<void> {
  await showLanguage(language)
  await writeLanguageChoice(language).catch(() => showToast({ text: i18n.t('common.writeFailed'), bad: true }))
  useLanguageStage.setState('chosen')
}
