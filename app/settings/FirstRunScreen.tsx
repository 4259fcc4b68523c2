import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { isWorking, RestoreBody, RestoreButton } from '@/app/backup/RestoreSteps'
import { useRestore, type Restore } from '@/app/backup/useRestore'
import { chooseLanguage, showLanguage } from '@/app/language'
import { Button } from '@/components/controls/Button'
import { Segments } from '@/components/controls/Chips'
import { Touch } from '@/components/controls/Touch'
import { AppLogo } from '@/components/icons/AppLogo'
import { Icon } from '@/components/icons/Icon'
import { Stack } from '@/components/layout/Layout'
import { Notice } from '@/components/layout/Notice'
import { Page } from '@/components/layout/Page'
import { ScriptContext, scriptOf } from '@/components/text/fonts'
import { Txt } from '@/components/text/Txt'
import { colors, radii, shadows, sizes, space, tones } from '@/constants/tokens'
import { LANGUAGES, type Language } from '@/domain/choices'
import { useBackButton } from '@/hooks/useBackButton'
import { useLanguage, useTranslate } from '@/hooks/useLanguage'
import { LANGUAGE_NAMES, translator } from '@/i18n/translator'

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))

/** No language is chosen yet, so the words are in all three: English, and the other two beneath. */
function InEveryLanguage(props: { words: 'common.appName' | 'backup.restore'; large?: boolean }): ReactElement {
  const [english, ...others] = LANGUAGES.map((language) => translator(language)(props.words))
  return (
    <>
      <ScriptContext value="latin">
        <Txt variant={props.large ? 'title' : 'strong'} ink={props.large ? 'heading' : 'green'} align="center">
          {english}
        </Txt>
      </ScriptContext>
      <ScriptContext value="devanagari">
        <Txt variant={props.large ? 'strong' : 'label'} ink={props.large ? 'secondary' : 'green'} align="center">
          {others.join('  ·  ')}
        </Txt>
      </ScriptContext>
    </>
  )
}

function LanguageButton({ language }: { language: Language }): ReactElement {
  return (
    <ScriptContext value={scriptOf(language)}>
      <Touch aria-label={LANGUAGE_NAMES[language]} onPress={() => chooseLanguage(language)} style={styles.language}>
        <Txt variant="figure" ink="heading" style={styles.name}>
          {LANGUAGE_NAMES[language]}
        </Txt>
        <Icon name="next" color={tones.green.ink} size={sizes.iconLarge} />
      </Touch>
    </ScriptContext>
  )
}

function FirstRestore({ restore }: { restore: Restore }): ReactElement {
  const t = useTranslate()
  const language = useLanguage()
  useBackButton(() => !isWorking(restore) && restore.cancel())
  const footer = !isWorking(restore) && (
    <>
      <RestoreButton restore={restore} />
      <Button label={t('common.cancel')} look="plain" onPress={restore.cancel} />
    </>
  )
  return (
    <Page footer={footer}>
      <Segments label={t('common.language')} options={LANGUAGE_OPTIONS} value={language} onChange={showLanguage} />
      <Txt variant="heading" role="heading">
        {t('backup.restore')}
      </Txt>
      <RestoreBody restore={restore} />
    </Page>
  )
}

export function FirstRunScreen(): ReactElement {
  const t = useTranslate()
  const [restored, setRestored] = useState(false)
  const restore = useRestore('file', () => setRestored(true))

  async function check(): Promise<void> {
    const language = (await restore.check())?.language
    if (language) await showLanguage(language)
  }

  if (restore.step.at !== 'start') return <FirstRestore restore={restore} />
  return (
    <Page>
      <Stack gap="xxs">
        <AppLogo />
        <InEveryLanguage words="common.appName" large />
      </Stack>
      {restored && (
        <Notice
          testID="restore-done"
          tone="green"
          icon="check"
          title={t('backup.restored')}
          message={t('settings.chooseLanguage')}
        />
      )}
      {LANGUAGES.map((language) => (
        <LanguageButton key={language} language={language} />
      ))}
      {!restored && (
        <Touch testID="restore-backup" onPress={check} style={styles.restore}>
          <InEveryLanguage words="backup.restore" />
        </Touch>
      )}
    </Page>
  )
}

const styles = StyleSheet.create({
  language: {
    minHeight: sizes.dock,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xxl,
    borderRadius: radii.card,
    borderWidth: sizes.outline,
    borderColor: tones.green.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  name: { flex: 1 },
  restore: { marginTop: space.md, padding: space.md, borderRadius: radii.button, backgroundColor: tones.green.wash },
})
