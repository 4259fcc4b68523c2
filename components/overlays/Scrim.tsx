import type { ReactElement } from 'react'
import { Pressable, StyleSheet } from 'react-native'

import { useSingleTap } from '@/components/controls/singleTap'
import { colors } from '@/constants/tokens'

/** Dims the screen behind a dialog or sheet, and closes it when tapped. Screen readers use Cancel or Close. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  return <Pressable aria-hidden tabIndex={-1} onPress={useSingleTap(onPress)} style={styles.scrim} />
}

const styles = StyleSheet.create({ scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim } })
