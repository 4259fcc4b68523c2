import { Share } from 'react-native'

import { unlessBusy } from '@/device/dialogs'
import type { ShareText } from '@/device/types'

export const shareText: ShareText = unlessBusy('opened', async (message) => {
  await Share.share({ message })
  return 'opened' as const
})
