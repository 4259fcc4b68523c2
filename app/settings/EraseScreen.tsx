import { usePreventRemove } from '@react-navigation/native'
import type { ReactElement } from 'react'

import type { RouteProps } from '@/app/routes'
import { EraseControls, EraseWarning, useErase } from '@/app/settings/EraseForm'
import { Screen } from '@/components/layout/Screen'
import { useTranslate } from '@/hooks/useLanguage'

export function EraseScreen({ navigation }: RouteProps<'Erase'>): ReactElement {
  const t = useTranslate()
  const erase = useErase()
  const erasing = erase.stage === 'erasing'
  const backUp = { label: t('backup.makeFirst'), onPress: () => navigation.navigate('Backup') }
  usePreventRemove(erasing, () => undefined)
  return (
    <Screen title={t('settings.erase.title')} accent="teal" footer={<EraseControls erase={erase} />}>
      <EraseWarning actions={erasing ? undefined : [backUp]} />
    </Screen>
  )
}
