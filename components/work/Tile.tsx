import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Touch } from '@/components/controls/Touch'
import { Icon } from '@/components/icons/Icon'
import type { IconName } from '@/components/icons/icons'
import { Txt } from '@/components/text/Txt'
import { colors, radii, sizes, space, tones } from '@/constants/tokens'

interface TileProps {
  label: string
  icon?: IconName
  /** `empty` is something optional that is not set yet; `action` changes many rows at once. */
  look: 'empty' | 'set' | 'action'
  testID?: string
  onPress: () => void
}

/** Tiles share one line, and the sheet's rows matter more than their size. */
const MOST_SCALE = 1.15

export function Tile({ label, icon, look, ...touch }: TileProps): ReactElement {
  const tone = look === 'empty' ? 'slate' : 'teal'
  return (
    <Touch {...touch} aria-label={label} style={[styles.tile, styles[look]]}>
      {icon && <Icon name={icon} size={sizes.iconSmall} color={tones[tone].ink} />}
      <Txt variant="small" ink={tone} maxFontSizeMultiplier={MOST_SCALE} style={styles.label}>
        {label}
      </Txt>
    </Touch>
  )
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '28%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs + space.xxs,
    borderRadius: radii.chip,
    borderWidth: sizes.hairline,
  },
  empty: { borderStyle: 'dashed', borderColor: colors.outline },
  set: { borderColor: tones.teal.ink, backgroundColor: colors.card },
  action: { borderColor: tones.teal.border, backgroundColor: tones.teal.wash },
  label: { flexShrink: 1 },
})
