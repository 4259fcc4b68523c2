import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics'
import { Platform } from 'react-native'

import type { Feedback } from '@/device/types'

const FIRST_ANDROID_WITH_CONFIRM = 30

// Android's view feedback follows the phone's touch setting, and needs no VIBRATE permission as the other calls do.
function play(android: AndroidHaptics, ios: () => Promise<void>): void {
  const playing = Platform.OS === 'android' ? performAndroidHapticsAsync(android) : ios()
  playing.catch(() => undefined)
}

export const tapFeedback: Feedback = () => play(AndroidHaptics.Virtual_Key, selectionAsync)

export const successFeedback: Feedback = () =>
  play(
    Number(Platform.Version) >= FIRST_ANDROID_WITH_CONFIRM ? AndroidHaptics.Confirm : AndroidHaptics.Long_Press,
    () => notificationAsync(NotificationFeedbackType.Success),
  )
