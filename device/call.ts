import { Linking } from 'react-native'

/** Opens the dialler with the number filled in, which needs no permission. A tablet may have no dialler. */
export async function callNumber(phone: string): Promise<'opened' | 'unavailable'> {
  try {
    await Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`)
    return 'opened'
  } catch {
    return 'unavailable'
  }
}
