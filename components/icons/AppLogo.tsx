import type { ReactElement } from 'react'
import { Image, StyleSheet } from 'react-native'

import { radii, sizes, space } from '@/constants/tokens'

export function AppLogo(): ReactElement {
  return <Image aria-hidden source={require('@/assets/icon.png')} style={styles.mark} />
}

const SIDE = sizes.bigTouch + space.xxl

const styles = StyleSheet.create({
  mark: { width: SIDE, height: SIDE, alignSelf: 'center', borderRadius: radii.card },
})
