import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/controls/Button'
import { ProgressBar } from '@/components/layout/ProgressBar'
import { sizes } from '@/constants/tokens'

interface ShareFooterProps {
  label: string
  /** What the progress bar says. */
  making: string
  progress: number | null
  disabled: boolean
  onPress: () => void
}

/** The button that shares a file. A progress bar takes its place while the file is being made. */
export function ShareFooter({ making, progress, ...button }: ShareFooterProps): ReactElement {
  if (progress === null) return <Button icon="share" {...button} />
  return (
    <View style={styles.progress}>
      <ProgressBar label={making} done={progress} />
    </View>
  )
}

const styles = StyleSheet.create({
  progress: { minHeight: sizes.bigTouch, justifyContent: 'center' },
})
