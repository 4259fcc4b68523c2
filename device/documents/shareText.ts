import { Share } from 'react-native'

import type { ShareText } from '@/device/types'
import { unlessBusy } from '@/device/unlessBusy'

export const shareText: ShareText = unlessBusy('opened', async (message) => {
  await Share.share({ message })
  return 'opened' as const
})
