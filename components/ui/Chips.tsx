import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useAccent } from '@/components/ui/accent'
import { Icon } from '@/components/ui/Icon'
import type { IconName } from '@/components/ui/icons'
import { Touch, type TouchProps } from '@/components/ui/Touch'
import { Txt } from '@/components/ui/Txt'
import { colors, radii, sizes, space, tones, type Tone } from '@/constants/tokens'

export interface Option<Value> {
  value: Value
  label: string
  icon?: IconName
  tone?: Tone
}

interface ChipProps extends Omit<Option<never>, 'value'>, Pick<TouchProps, 'role' | 'testID'> {
  chosen?: boolean
  onPress: () => void
}

/** Outlined; solid when chosen, so that the choice shows in sunlight and without colour vision. */
export function Chip({ label, icon, tone, chosen, ...rest }: ChipProps): ReactElement {
  const accent = useAccent()
  const { ink } = tones[tone ?? accent]
  return (
    <Touch
      {...rest}
      aria-label={label}
      aria-checked={chosen}
      style={[styles.chip, icon && styles.withIcon, chosen && { backgroundColor: ink, borderColor: ink }]}
    >
      {icon && <Icon name={icon} size={sizes.iconSmall} color={chosen ? colors.onDark : ink} />}
      <Txt variant="label" ink={chosen ? 'onDark' : 'heading'} style={styles.label}>
        {label}
      </Txt>
    </Touch>
  )
}

interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string
  options: readonly Option<Value>[]
  value: Value | null
  onChange: (value: Value) => void
}

/** One of a few choices, all in view. `children` follow them: a "New" chip, say. */
export function Chips<Value>(props: ChoiceProps<Value> & { children?: ReactNode }): ReactElement {
  const { label, options, value, onChange, children } = props
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map(({ value: own, ...option }) => (
        <Chip key={String(own)} {...option} role="radio" chosen={own === value} onPress={() => onChange(own)} />
      ))}
      {children}
    </View>
  )
}

/** Two or three choices that share one track. `big` is for the attendance switch. */
export function Segments<Value>(props: ChoiceProps<Value> & { big?: boolean }): ReactElement {
  const { label, options, value, onChange, big } = props
  const accent = useAccent()
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value
        return (
          <Touch
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, big && styles.big, chosen && { backgroundColor: tones[option.tone ?? accent].ink }]}
          >
            <Txt variant="label" align="center" ink={chosen ? 'onDark' : 'secondary'}>
              {option.label}
            </Txt>
          </Touch>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs + space.xxs },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm + space.xxs,
    borderRadius: radii.chip,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  withIcon: { paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.field, backgroundColor: colors.track },
  segment: {
    flexGrow: 1,
    minWidth: '30%',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.field,
  },
  big: { minHeight: sizes.bigTouch },
})
