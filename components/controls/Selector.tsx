import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touch } from '@/components/controls/Touch'
import { Icon } from '@/components/icons/Icon'
import type { IconName } from '@/components/icons/icons'
import { useAccent } from '@/components/layout/accent'
import { Txt } from '@/components/text/Txt'
import { radii, sizes, space, tones } from '@/constants/tokens'

export interface SelectorFaceProps {
  label: string
  value: string
  icon?: IconName
  /** Shows the value alone, where height is scarce. */
  short?: boolean
}

/** The tinted look of a prefilled choice: its label over its value. */
export function SelectorFace({ label, value, icon, short }: SelectorFaceProps): ReactElement {
  const { ink, wash, border } = tones[useAccent()]
  return (
    <View style={[styles.face, short && styles.short, { backgroundColor: wash, borderColor: border }]}>
      {icon && <Icon name={icon} color={ink} />}
      <View style={styles.words}>
        {!short && (
          <Txt variant="small" ink="secondary">
            {label}
          </Txt>
        )}
        <Txt variant={short ? 'label' : 'strong'}>{value}</Txt>
      </View>
      <Icon name="down" color={ink} size={sizes.iconSmall} />
    </View>
  )
}

/** Its accessible name is `label: value`. */
export function Selector({
  onPress,
  testID,
  ...face
}: SelectorFaceProps & { onPress: () => void; testID?: string }): ReactElement {
  return (
    <Touch onPress={onPress} testID={testID} aria-label={`${face.label}: ${face.value}`} style={styles.touch}>
      <SelectorFace {...face} />
    </Touch>
  )
}

const styles = StyleSheet.create({
  touch: { flexGrow: 1 },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.bigTouch,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.field,
    borderWidth: sizes.hairline,
  },
  short: { minHeight: sizes.touch, paddingVertical: 0 },
  words: { flex: 1 },
})
