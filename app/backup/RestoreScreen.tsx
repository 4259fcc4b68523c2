import { usePreventRemove } from '@react-navigation/native'
import { useEffect, type ReactElement } from 'react'

import { isWorking, RestoreBody, RestoreButton } from '@/app/backup/RestoreSteps'
import { useRestore } from '@/app/backup/useRestore'
import type { RouteProps } from '@/app/routes'
import { Screen } from '@/components/layout/Screen'
import { useTranslate } from '@/hooks/useLanguage'
import { useStableCallback } from '@/hooks/useStableCallback'
import { showToast } from '@/store/toasts'

export function RestoreScreen({ route }: RouteProps<'Restore'>): ReactElement {
  const { from } = route.params
  const t = useTranslate()
  const restore = useRestore(from, () =>
    showToast({ text: t(from === 'file' ? 'backup.restored' : 'backup.safetyCopyBack') }),
  )
  const check = useStableCallback(restore.check)

  useEffect(() => {
    if (from !== 'file') void check()
  }, [from, check])
  // A form opened meanwhile would hold records that are about to go.
  usePreventRemove(restore.step.at === 'restoring', () => undefined)

  return (
    <Screen
      title={t(from === 'file' ? 'backup.restore' : 'backup.safetyCopy')}
      accent="teal"
      footer={!isWorking(restore) && <RestoreButton restore={restore} />}
    >
      <RestoreBody restore={restore} />
    </Screen>
  )
}
