import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Txt } from '@/components/ui/Txt'
import { space } from '@/constants/tokens'

interface ChartCardProps {
  title: string
  caption?: string
  testID: string
  children?: ReactNode
}

export function ChartCard({ title, caption, testID, children }: ChartCardProps): ReactElement {
  return (
    <Card testID={testID}>
      <View>
        <Txt variant="heading" role="heading">
          {title}
        </Txt>
        {caption ? <Txt variant="caption">{caption}</Txt> : null}
      </View>
      {children}
    </Card>
  )
}

/** Flat rows in a card, which line up with its text despite their own padding. */
export function CardRows({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.rows}>{children}</View>
}

const styles = StyleSheet.create({
  rows: { margin: -space.md },
})
