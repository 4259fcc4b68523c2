import type { ReactElement } from 'react'
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'

import { useSingleTap } from '@/components/controls/singleTap'
import { opacities, sizes } from '@/constants/tokens'

export interface TouchProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
  /** Is tapped quickly again on purpose, from one screen to the next: Back. */
  repeats?: boolean
}

/** Anything that can be tapped: large enough for a thumb, and it gives under it. */
export function Touch({ style, role = 'button', disabled, onPress, repeats, ...rest }: TouchProps): ReactElement {
  const tap = useSingleTap(onPress, repeats)
  return (
    <Pressable
      {...rest}
      role={role}
      onPress={tap}
      disabled={disabled}
      style={({ pressed }) => [styles.touch, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  )
}

const styles = StyleSheet.create({
  touch: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: opacities.pressed, transform: [{ scale: 0.97 }] },
  disabled: { opacity: opacities.disabled },
})
