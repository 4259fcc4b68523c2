import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { useAccent } from '@/components/layout/accent'
import { Stack } from '@/components/layout/Layout'
import { Txt } from '@/components/text/Txt'
import { colors, radii, space, tones } from '@/constants/tokens'

/** `done` runs from 0 to 1. */
export function ProgressBar({ label, done }: { label: string; done: number }): ReactElement {
  const percent = Math.round(done * 100)
  return (
    <Stack gap="sm">
      <Txt variant="label">{`${label} ${percent}%`}</Txt>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[useAccent()].ink }]} />
      </View>
    </Stack>
  )
}

const styles = StyleSheet.create({
  track: { height: space.sm, borderRadius: radii.round, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: radii.round },
})
