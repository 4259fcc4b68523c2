import { useState, type ReactElement } from 'react'

import { useLock } from '@/app/lock/lockState'
import { NewPin } from '@/app/lock/NewPin'
import { Button } from '@/components/controls/Button'
import { AppLogo } from '@/components/icons/AppLogo'
import { Notice } from '@/components/layout/Notice'
import { Page } from '@/components/layout/Page'
import { logError } from '@/device/errors/errorLog'
import { useTranslate } from '@/hooks/useLanguage'
import { showToast } from '@/store/toasts'

export function LostPinScreen(): ReactElement {
  const t = useTranslate()
  const { keeper, open, setHasPin } = useLock()
  const [isChoosing, setChoosing] = useState(false)
  const [failed, setFailed] = useState(false)

  async function setAgain(pin: string): Promise<void> {
    try {
      await keeper.set(pin)
    } catch (error) {
      void logError('pin', error)
      return setFailed(true)
    }
    setHasPin(true)
    open()
    showToast({ text: t('lock.wasSet') })
  }

  function goWithout(): void {
    // If this cannot be written, the next start asks again.
    keeper.remove().catch((error) => logError('pin', error))
    open()
  }

  const footer = (
    <>
      {!isChoosing && <Button label={t('lock.setAgain')} icon="lock" accent="teal" onPress={() => setChoosing(true)} />}
      <Button label={t('lock.goWithout')} look="plain" accent="teal" onPress={goWithout} />
    </>
  )
  return (
    <Page testID="lost-pin" footer={footer}>
      {failed && <Notice tone="red" icon="warning" title={t('lock.notChanged')} />}
      {isChoosing ? (
        <NewPin onChosen={setAgain} />
      ) : (
        <>
          <AppLogo />
          <Notice icon="warning" title={t('lock.lostTitle')} message={t('lock.lost')} />
        </>
      )}
    </Page>
  )
}
