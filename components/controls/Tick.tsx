import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/icons/Icon'
import { colors, radii, sizes, space, tones } from '@/constants/tokens'

/** The picture of a checkbox, or when `round` of a radio button. The control around it takes the tap. */
export function Tick({ ticked, round }: { ticked: boolean; round?: boolean }): ReactElement {
  return (
    <View style={[styles.box, round && styles.round, ticked && styles.ticked]}>
      {ticked && <Icon name="check" color={colors.onDark} size={sizes.iconSmall} />}
    </View>
  )
}

const styles = StyleSheet.create({
  box: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.sm,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  round: { borderRadius: radii.round },
  ticked: { borderColor: tones.teal.ink, backgroundColor: tones.teal.ink },
})
