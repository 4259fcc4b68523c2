import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/layout/Card'
import { Txt } from '@/components/text/Txt'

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
