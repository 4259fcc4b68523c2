import { createElement, memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { ICONS, type IconName } from '@/components/icons/icons'
import { radii, sizes, tones, type Tone } from '@/constants/tokens'

interface IconProps {
  name: IconName
  color: string
  size?: number
}

/** Always beside words or inside a labelled control, so screen readers skip it. */
export const Icon = memo(function Icon({ name, color, size = sizes.icon }: IconProps): ReactElement {
  return createElement(ICONS[name](), { 'aria-hidden': true, color, size, style: styles.icon })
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
