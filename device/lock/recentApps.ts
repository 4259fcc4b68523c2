import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture'
import { Platform } from 'react-native'

/**
 * Android takes its picture for the list of recent apps before a cover can be drawn, so the window is marked secure,
 * which also stops screenshots. iOS takes its picture later, and shows the cover.
 */
export async function hideFromRecentApps(hidden: boolean): Promise<void> {
  if (Platform.OS !== 'android') return
  // Allowing comes first either way: the library skips a second request, even one for a new activity's window.
  const allowing = allowScreenCaptureAsync()
  await Promise.all([allowing, hidden && preventScreenCaptureAsync()])
}
