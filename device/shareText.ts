import { Share } from 'react-native'

import { unlessBusy } from './dialogs'
import type { ShareText } from './types'

export const shareText: ShareText = unlessBusy('opened', async (message) => {
  await Share.share({ message })
  return 'opened' as const
})
