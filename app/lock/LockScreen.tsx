import { useState, type ReactElement } from 'react'

import { useLock } from '@/app/lock/lockState'
import { PinCheck } from '@/app/lock/PinCheck'
import { EraseControls, EraseWarning, useErase } from '@/app/settings/EraseForm'
import { Button } from '@/components/controls/Button'
import { AppLogo } from '@/components/icons/AppLogo'
import { Page } from '@/components/layout/Page'
import { Txt } from '@/components/text/Txt'
import { useBackButton } from '@/hooks/useBackButton'
import { useTranslate } from '@/hooks/useLanguage'

/** Offers no backup, which would hand the records to whoever holds the phone. */
function ForgottenPin({ onBack }: { onBack: () => void }): ReactElement {
  const t = useTranslate()
  const erase = useErase()
  useBackButton(() => erase.stage !== 'erasing' && onBack())
  const footer = (
    <>
      <EraseControls erase={erase} />
      <Button label={t('common.cancel')} look="plain" disabled={erase.stage === 'erasing'} onPress={onBack} />
    </>
  )
  return (
    <Page footer={footer}>
      <Txt variant="figure" ink="heading" role="heading">
        {t('lock.warningTitle')}
      </Txt>
      <Txt>{t('lock.onlyWay')}</Txt>
      <EraseWarning />
    </Page>
  )
}

export function LockScreen(): ReactElement {
  const t = useTranslate()
  const { open, fail } = useLock()
  const [forgotten, setForgotten] = useState(false)
  if (forgotten) return <ForgottenPin onBack={() => setForgotten(false)} />
  return (
    <Page testID="lock">
      <AppLogo />
      <PinCheck title={t('lock.enter')} onRight={open} onFailure={fail} />
      <Button label={t('lock.forgot')} look="plain" accent="teal" onPress={() => setForgotten(true)} />
    </Page>
  )
}
