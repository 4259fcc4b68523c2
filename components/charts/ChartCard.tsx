import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Txt } from '@/components/ui/Txt'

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
