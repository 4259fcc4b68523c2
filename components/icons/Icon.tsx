import memoize from 'lodash/memoize'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { ICONS, type IconName } from '@/components/icons/icons'
import { radii, sizes, tones, type Tone } from '@/constants/tokens'

interface IconProps {
  name: IconName
  color: string
  size?: number
}

const pathOf = memoize((name: IconName): string => ICONS[name]())

/** Always beside words or inside a labelled control, so screen readers skip it. */
export const Icon = memo(function Icon({ name, color, size = sizes.icon }: IconProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={styles.icon}>
      <Path d={pathOf(name)} fill="none" stroke={color} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" />
    </Svg>
  )
})

export const IconSquare = memo(function IconSquare({ name, tone }: { name: IconName; tone: Tone }): ReactElement {
  return (
    <View style={[styles.square, { backgroundColor: tones[tone].wash }]}>
      <Icon name={name} color={tones[tone].ink} />
    </View>
  )
})

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  square: {
    width: sizes.iconSquare,
    height: sizes.iconSquare,
    borderRadius: radii.icon,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
