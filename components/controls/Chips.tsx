import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { CHIP_GAP, DENSE_CHIP_GAP } from '@/components/controls/chipRows'
import { Touch, type TouchProps } from '@/components/controls/Touch'
import { withSteadyPress } from '@/components/controls/withSteadyPress'
import { Icon } from '@/components/icons/Icon'
import type { IconName } from '@/components/icons/icons'
import { useAccent } from '@/components/layout/accent'
import { Txt } from '@/components/text/Txt'
import { colors, radii, sizes, space, tones, type Tone } from '@/constants/tokens'

export interface Option<Value> {
  value: Value
  label: string
  icon?: IconName
  tone?: Tone
}

interface ChipProps extends Omit<Option<never>, 'value'>, Pick<TouchProps, 'role' | 'testID'> {
  chosen?: boolean
  dense?: boolean
  /** Round and tinted, for a chip that opens something and must not be taken for one of the choices beside it. */
  pill?: boolean
  onPress: () => void
}

/** Outlined; solid when chosen, so that the choice shows in sunlight and without colour vision. */
export const Chip = withSteadyPress(function Chip({
  label,
  icon,
  tone,
  chosen,
  dense,
  pill,
  ...rest
}: ChipProps): ReactElement {
  const accent = useAccent()
  const { ink, wash, border } = tones[tone ?? accent]
  return (
    <Touch
      {...rest}
      aria-label={label}
      aria-checked={chosen}
      style={[
        styles.chip,
        icon && styles.withIcon,
        pill && { borderRadius: radii.round, backgroundColor: wash, borderColor: border },
        dense && styles.denseChip,
        chosen && { backgroundColor: ink, borderColor: ink },
      ]}
    >
      {icon && <Icon name={icon} size={sizes.iconSmall} color={chosen ? colors.onDark : ink} />}
      <Txt variant={dense ? 'small' : 'label'} ink={chosen ? 'onDark' : 'heading'} style={styles.label}>
        {label}
      </Txt>
    </Touch>
  )
})

interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string
  options: readonly Option<Value>[]
  value: Value | null
  onChange: (value: Value) => void
}

export interface ChipsProps<Value> extends ChoiceProps<Value> {
  /** Smaller words and gaps, for one row that has to hold as many as it can. The chips then fill it. */
  dense?: boolean
}

/** One of a few choices, all in view. `children` follow them: a "New" chip, say. */
export function Chips<Value>(props: ChipsProps<Value> & { children?: ReactNode }): ReactElement {
  const { label, options, value, onChange, dense, children } = props
  return (
    <View role="radiogroup" aria-label={label} style={[styles.chips, dense && styles.denseChips]}>
      {options.map(({ value: own, ...option }) => (
        <Chip
          key={String(own)}
          {...option}
          dense={dense}
          role="radio"
          chosen={own === value}
          onPress={() => onChange(own)}
        />
      ))}
      {children}
    </View>
  )
}

interface SegmentProps extends Pick<ChipProps, 'label' | 'tone' | 'onPress'> {
  chosen: boolean
  big?: boolean
}

const Segment = withSteadyPress(function Segment({ label, tone, chosen, big, onPress }: SegmentProps): ReactElement {
  const accent = useAccent()
  // Slate is for a choice that means "nothing". It stays hollow, so that the others stand out from it in glare.
  const hollow = tone === 'slate'
  const fill = hollow ? styles.hollow : { backgroundColor: tones[tone ?? accent].ink }
  return (
    <Touch
      role="radio"
      aria-checked={chosen}
      aria-label={label}
      onPress={onPress}
      style={[styles.segment, big && styles.big, chosen && fill]}
    >
      <Txt variant="label" align="center" ink={chosen ? (hollow ? 'heading' : 'onDark') : 'secondary'}>
        {label}
      </Txt>
    </Touch>
  )
})

/** Two or three choices that share one track. `big` is for the attendance switch. */
export function Segments<Value>(props: ChoiceProps<Value> & { big?: boolean }): ReactElement {
  const { label, options, value, onChange, big } = props
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(({ value: own, ...option }) => (
        <Segment key={String(own)} {...option} big={big} chosen={own === value} onPress={() => onChange(own)} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: CHIP_GAP },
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
  denseChips: { gap: DENSE_CHIP_GAP },
  denseChip: { flexGrow: 1, paddingHorizontal: space.xs },
  withIcon: { paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.field, backgroundColor: colors.track },
  segment: {
    flexGrow: 1,
    minWidth: '30%',
    justifyContent: 'center',
    paddingHorizontal: space.xxs,
    borderRadius: radii.field,
    borderWidth: 2 * sizes.hairline,
    borderColor: colors.clear,
  },
  hollow: { borderColor: tones.slate.ink, backgroundColor: colors.card },
  big: { minHeight: sizes.bigTouch },
})
