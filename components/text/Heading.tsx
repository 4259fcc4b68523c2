import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import type { Action } from '@/components/controls/Button'
import { Touch } from '@/components/controls/Touch'
import { useAccent } from '@/components/layout/accent'
import { Spread } from '@/components/layout/Layout'
import { Txt } from '@/components/text/Txt'
import { space } from '@/constants/tokens'

/** A section's heading, with an optional link at the right. */
export function Heading({ title, link }: { title: string; link?: Action }): ReactElement {
  const accent = useAccent()
  return (
    <Spread
      style={!link && styles.alone}
      left={
        <Txt variant="heading" role="heading">
          {title}
        </Txt>
      }
      right={
        link && (
          <Touch onPress={link.onPress} testID={link.testID} style={styles.link}>
            <Txt variant="label" ink={accent} align="right">
              {link.label}
            </Txt>
          </Touch>
        )
      }
    />
  )
}

const styles = StyleSheet.create({
  alone: { paddingTop: space.sm },
  link: { justifyContent: 'center', paddingHorizontal: space.xs },
})
