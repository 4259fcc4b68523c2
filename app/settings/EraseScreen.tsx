import { usePreventRemove } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { RouteProps } from '@/app/routes'
import { EraseButton, EraseWarning, useErase } from '@/app/settings/erase'
import { Screen } from '@/components/ui/Screen'

export function EraseScreen({ navigation }: RouteProps<'Erase'>): ReactElement {
  const { t } = useTranslation()
  const erase = useErase()
  const erasing = erase.stage === 'erasing'
  const backUp = { label: t('backup.makeFirst'), onPress: () => navigation.navigate('Backup') }
  usePreventRemove(erasing, () => undefined)
  return (
    <Screen title={t('settings.erase.title')} accent="teal" footer={<EraseButton erase={erase} />}>
      <EraseWarning erase={erase} actions={erasing ? undefined : [backUp]} />
    </Screen>
  )
}
