import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Action } from '@/components/controls/Button'
import { Touch } from '@/components/controls/Touch'
import { withSteadyPress } from '@/components/controls/withSteadyPress'
import { Icon, IconSquare } from '@/components/icons/Icon'
import type { IconName } from '@/components/icons/icons'
import { Txt } from '@/components/text/Txt'
import { colors, MOST_LEAD_SCALE, radii, shadows, sizes, space, tones, type Tone } from '@/constants/tokens'

export interface Shortcut extends Action {
  icon: IconName
  tone: Tone
}

interface ShortcutsProps {
  items: readonly Shortcut[]
  /** Two a row. */
  pairs?: boolean
  /** No taller than a touch target, to stand above a list. */
  low?: boolean
}

type TileProps = Shortcut & Omit<ShortcutsProps, 'items'>

const Tile = withSteadyPress(function Tile({ label, icon, tone, pairs, low, ...rest }: TileProps): ReactElement {
  return (
    <Touch
      {...rest}
      aria-label={label}
      style={[
        styles.tile,
        pairs && styles.half,
        low && [styles.low, { backgroundColor: tones[tone].wash, borderColor: tones[tone].border }],
      ]}
    >
      {low ? <Icon name={icon} color={tones[tone].ink} /> : <IconSquare name={icon} tone={tone} />}
      <Txt variant="small" align="center" maxFontSizeMultiplier={low ? MOST_LEAD_SCALE : undefined}>
        {label}
      </Txt>
    </Touch>
  )
})

/** A row of white tiles, each a tinted icon above its word. They wrap when text is large. */
export function Shortcuts({ items, ...look }: ShortcutsProps): ReactElement {
  return (
    <View style={styles.row}>
      {items.map((item) => (
        <Tile key={item.label} {...item} {...look} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    minWidth: '21%',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingTop: space.md,
    paddingBottom: space.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
    boxShadow: shadows.row,
  },
  low: { gap: 0, paddingTop: space.xs, paddingBottom: 0, borderRadius: radii.field, borderWidth: sizes.hairline },
  half: { flexBasis: '40%' },
})
