import { useState, type ReactElement } from 'react'
import { Platform } from 'react-native'

import { useLock } from '@/app/lock/lockState'
import { NewPin } from '@/app/lock/NewPin'
import { PinCheck } from '@/app/lock/PinCheck'
import type { RouteProps } from '@/app/routes'
import { Button } from '@/components/controls/Button'
import { Card } from '@/components/layout/Card'
import { Notice } from '@/components/layout/Notice'
import { Screen } from '@/components/layout/Screen'
import { Txt } from '@/components/text/Txt'
import { useAction } from '@/hooks/useAction'
import { useTranslate } from '@/hooks/useLanguage'
import { showToast } from '@/store/toasts'

export function PinScreen({ navigation, route }: RouteProps<'Pin'>): ReactElement {
  const { to } = route.params
  const t = useTranslate()
  const { keeper, setHasPin } = useLock()
  const [step, setStep] = useState<'warning' | 'current' | 'new'>(to === 'set' ? 'warning' : 'current')
  const fail = (): void => showToast({ text: t('lock.notChanged'), bad: true })
  const run = useAction(fail)

  /** Null removes the PIN. */
  async function keep(pin: string | null): Promise<void> {
    const done = await run(async () => {
      await (pin === null ? keeper.remove() : keeper.set(pin))
      setHasPin(pin !== null)
      return { message: t(pin === null ? 'lock.wasRemoved' : 'lock.wasSet') }
    })
    if (done && navigation.isFocused()) navigation.goBack()
  }

  const footer = step === 'warning' && (
    <>
      <Button label={t('backup.makeFirst')} icon="upload" look="soft" onPress={() => navigation.navigate('Backup')} />
      <Button label={t('lock.choose')} icon="lock" onPress={() => setStep('new')} />
    </>
  )
  return (
    <Screen title={t(`lock.${to}`)} accent="teal" footer={footer}>
      {step === 'warning' && (
        <>
          <Card>
            <Txt>{t('lock.when')}</Txt>
            {Platform.OS === 'android' && <Txt>{t('lock.noScreenshots')}</Txt>}
          </Card>
          <Notice icon="warning" title={t('lock.warningTitle')} message={t('lock.warning')} />
        </>
      )}
      {step === 'current' && (
        <PinCheck
          title={t('lock.enterCurrent')}
          onRight={() => (to === 'remove' ? keep(null) : setStep('new'))}
          onFailure={fail}
        />
      )}
      {step === 'new' && (
        <>
          <NewPin onChosen={keep} />
          <Txt variant="caption" align="center">
            {t('lock.warningTitle')}
          </Txt>
        </>
      )}
    </Screen>
  )
}
