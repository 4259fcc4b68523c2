import type { ReactElement } from 'react'
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'

import { sizes } from '@/constants/tokens'

export interface TouchProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

/** Anything that can be tapped: large enough for a thumb, and it gives under it. */
export function Touch({ style, role = 'button', disabled, ...rest }: TouchProps): ReactElement {
  return (
    <Pressable
      {...rest}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.touch, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  )
}

const styles = StyleSheet.create({
  touch: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: 0.75, transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.35 },
})
