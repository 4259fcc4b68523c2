import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Touch } from '@/components/controls/Touch'
import { Icon } from '@/components/icons/Icon'
import type { IconName } from '@/components/icons/icons'
import { Txt } from '@/components/text/Txt'
import { colors, radii, sizes, space, tones } from '@/constants/tokens'

interface TileProps {
  label: string
  icon: IconName
  /** `empty` is something optional that is not set yet; `action` marks many rows at once. */
  look: 'empty' | 'set' | 'action'
  testID?: string
  onPress: () => void
}

export function Tile({ label, icon, look, ...touch }: TileProps): ReactElement {
  const tone = look === 'empty' ? 'slate' : 'teal'
  return (
    <Touch {...touch} aria-label={label} style={[styles.tile, styles[look]]}>
      <Icon name={icon} size={sizes.iconSmall} color={tones[tone].ink} />
      <Txt variant="label" ink={tone} style={styles.label}>
        {label}
      </Txt>
    </Touch>
  )
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + space.xxs,
    paddingHorizontal: space.sm,
    borderRadius: radii.chip,
    borderWidth: sizes.hairline,
  },
  empty: { borderStyle: 'dashed', borderColor: colors.outline },
  set: { borderColor: tones.teal.ink, backgroundColor: colors.card },
  action: { borderColor: tones.teal.border, backgroundColor: tones.teal.wash },
  label: { flexShrink: 1 },
})
