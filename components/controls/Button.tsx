import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { useSingleTap } from '@/components/controls/singleTap'
import { ThemedButton } from '@/components/controls/ThemedButton'
import { Touch } from '@/components/controls/Touch'
import { withSteadyPress } from '@/components/controls/withSteadyPress'
import { Icon } from '@/components/icons/Icon'
import type { IconName } from '@/components/icons/icons'
import { useAccent } from '@/components/layout/accent'
import { inkColor, Txt } from '@/components/text/Txt'
import { colors, gradients, opacities, radii, shadows, sizes, tones, type Accent } from '@/constants/tokens'

export interface Action {
  label: string
  onPress: () => void
  icon?: IconName
  disabled?: boolean
  testID?: string
}

interface ButtonProps extends Action {
  /** `main` is a screen's one gradient button; `soft` is tinted; `plain` is words alone. */
  look?: 'main' | 'soft' | 'plain'
  accent?: Accent
  /** As tall as a main button or a selector, to stand beside one. */
  tall?: boolean
}

const RIPPLE = { color: colors.shade, foreground: true }

export const Button = withSteadyPress(function Button({
  label,
  icon,
  look = 'main',
  accent,
  tall,
  disabled,
  onPress,
  ...rest
}: ButtonProps): ReactElement {
  const tap = useSingleTap(onPress)
  const screenAccent = useAccent()
  const tone = accent ?? screenAccent
  const ink = look === 'main' ? 'onDark' : tone
  const fill =
    look === 'main'
      ? {
          ViewComponent: LinearGradient as never,
          linearGradientProps: { colors: gradients[tone].button, start: { x: 0, y: 0 }, end: { x: 1, y: 0 } },
          buttonStyle: styles.main,
        }
      : { buttonStyle: [tall && styles.main, { backgroundColor: look === 'soft' ? tones[tone].wash : colors.clear }] }
  return (
    <ThemedButton
      {...rest}
      {...fill}
      color={tones[tone].ink}
      onPress={tap}
      // The library's own ripple is white, which does not show on a pale button.
      android_ripple={RIPPLE}
      disabled={disabled}
      aria-label={label}
      containerStyle={disabled ? styles.disabled : undefined}
    >
      {icon && <Icon name={icon} color={inkColor(ink)} />}
      <Txt variant={look === 'main' ? 'amount' : 'strong'} ink={ink} align="center" style={styles.label}>
        {label}
      </Txt>
    </ThemedButton>
  )
})

/** A round button with no words of its own, for headers and steppers. */
export const IconButton = withSteadyPress(function IconButton({
  label,
  icon,
  onDark,
  ...rest
}: Action & { icon: IconName; onDark?: boolean; repeats?: boolean }): ReactElement {
  return (
    <Touch {...rest} aria-label={label} style={[styles.round, onDark ? styles.onDark : styles.onLight]}>
      <Icon name={icon} color={onDark ? colors.onDark : colors.heading} />
    </Touch>
  )
})

const styles = StyleSheet.create({
  main: { minHeight: sizes.bigTouch },
  label: { flexShrink: 1 },
  disabled: { opacity: opacities.disabledButton },
  round: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  onLight: { backgroundColor: colors.card, boxShadow: shadows.row },
  onDark: { backgroundColor: colors.glass },
})
