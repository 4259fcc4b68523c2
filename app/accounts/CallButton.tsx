import type { ReactElement } from 'react'

import { IconButton } from '@/components/controls/Button'
import { callNumber } from '@/device/call'
import { useTranslate } from '@/hooks/useLanguage'
import { showToast } from '@/store/toasts'

export function CallButton({ phone }: { phone: string }): ReactElement {
  const t = useTranslate()
  async function call(): Promise<void> {
    if ((await callNumber(phone)) === 'unavailable') showToast({ text: t('ledger.cannotCall'), bad: true })
  }
  return <IconButton label={t('ledger.call', { phone })} icon="call" onPress={call} />
}
