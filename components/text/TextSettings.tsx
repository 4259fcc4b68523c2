import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ScriptContext, scriptOf, TextScaleContext } from '@/components/text/fonts'
import { useSystemTextScale } from '@/device/textScale'
import type { Language } from '@/domain/choices'
import { LanguageContext } from '@/hooks/useLanguage'
import { i18n } from '@/i18n/translator'

/** Gives all text beneath it the language, script and size in force, and follows a change of any of them. */
export function TextSettings({ children }: { children: ReactNode }): ReactElement {
  const language = useTranslation(undefined, { i18n }).i18n.language as Language
  return (
    <LanguageContext value={language}>
      <ScriptContext value={scriptOf(language)}>
        <TextScaleContext value={useSystemTextScale()}>{children}</TextScaleContext>
      </ScriptContext>
    </LanguageContext>
  )
}
