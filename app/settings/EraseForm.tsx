import { useRef, useState, type ReactElement } from 'react'
import { Keyboard } from 'react-native'

import { forgetLanguage } from '@/app/language'
import { useLock } from '@/app/lock/lockState'
import { Button, type Action } from '@/components/controls/Button'
import { TextBox } from '@/components/controls/TextBox'
import { Notice } from '@/components/layout/Notice'
import { Txt } from '@/components/text/Txt'
import { clearErrorLog, logError } from '@/device/errors/errorLog'
import { clearExportFiles } from '@/device/files/exportFiles'
import { LANGUAGES } from '@/domain/choices'
import { nameKey } from '@/domain/names'
import { useBook } from '@/hooks/useBook'
import { useTranslate } from '@/hooks/useLanguage'
import { translator } from '@/i18n/translator'
import { eraseEverything } from '@/services/backup/erase'
import { forgetReplacedBook } from '@/store/bookReplaced'

interface Erase {
  typed: string
  setTyped: (typed: string) => void
  stage: 'asking' | 'unconfirmed' | 'erasing' | 'failed'
  run: () => Promise<void>
}

/** Any language's word will do, since a phone may have no keyboard for the one in use. */
function confirms(typed: string): boolean {
  return LANGUAGES.some((language) => nameKey(translator(language)('settings.erase.word')) === nameKey(typed))
}

/** Deleting all data, which Settings and a forgotten PIN both lead to. It ends on the first run. */
export function useErase(): Erase {
  const book = useBook()
  const { keeper, open, setHasPin } = useLock()
  const [typed, setTyped] = useState('')
  const [stage, setStage] = useState<Erase['stage']>('asking')
  const erasing = useRef(false)

  async function run(): Promise<void> {
    if (erasing.current) return
    if (!confirms(typed)) return setStage('unconfirmed')
    erasing.current = true
    setStage('erasing')
    Keyboard.dismiss()
    try {
      await eraseEverything(book, { removePin: keeper.remove, clearExportFiles })
    } catch (error) {
      void logError('erase', error)
      erasing.current = false
      return setStage('failed')
    }
    await clearErrorLog()
    await forgetLanguage()
    forgetReplacedBook()
    setHasPin(false)
    open()
  }

  return { typed, setTyped, stage, run }
}

export function EraseWarning({ actions }: { actions?: readonly Action[] }): ReactElement {
  const t = useTranslate()
  return (
    <Notice
      tone="red"
      icon="warning"
      title={t('settings.erase.warning')}
      message={t('settings.erase.what')}
      actions={actions}
    />
  )
}

/** The box and its button, pinned together so that large text cannot push the box out of sight. */
export function EraseControls({ erase: { typed, setTyped, stage, run } }: { erase: Erase }): ReactElement {
  const t = useTranslate()
  const label = t('settings.erase.typeWord')
  const unconfirmed = stage === 'unconfirmed' && !confirms(typed)
  return (
    <>
      {unconfirmed || stage === 'failed' ? (
        <Txt key="complaint" variant="label" ink="red" role="alert" testID="complaint">
          {unconfirmed ? label : t('settings.erase.failed')}
        </Txt>
      ) : (
        <Txt variant="label" ink="secondary">
          {label}
        </Txt>
      )}
      <TextBox
        aria-label={label}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        wrong={unconfirmed}
        onChangeText={setTyped}
      />
      <Button
        label={t(stage === 'erasing' ? 'settings.erase.working' : 'settings.erase.confirm')}
        icon="delete"
        accent="red"
        disabled={stage === 'erasing'}
        onPress={run}
      />
    </>
  )
}
