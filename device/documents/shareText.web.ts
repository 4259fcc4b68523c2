import { openShareSheet } from '@/device/files/browserShare'
import type { ShareText } from '@/device/types'

export const shareText: ShareText = async (message) => {
  if (await openShareSheet({ text: message })) return 'opened'
  await navigator.clipboard.writeText(message)
  return 'copied'
}
