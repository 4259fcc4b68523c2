import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, type Action } from '@/components/controls/Button'
import { IconSquare } from '@/components/icons/Icon'
import type { IconName } from '@/components/icons/icons'
import { useAccent } from '@/components/layout/accent'
import { Card } from '@/components/layout/Card'
import { Txt } from '@/components/text/Txt'
import { space } from '@/constants/tokens'

interface EmptyStateProps {
  icon: IconName
  title: string
  message?: string
  action?: Action
}

/** Says that there is nothing here, and what to do next. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Card>
      <View style={styles.words}>
        <View style={styles.icon}>
          <IconSquare name={icon} tone={useAccent()} />
        </View>
        <Txt variant="heading" align="center">
          {title}
        </Txt>
        {message ? (
          <Txt variant="caption" align="center">
            {message}
          </Txt>
        ) : null}
      </View>
      {action && <Button {...action} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  words: { gap: space.xs, paddingTop: space.sm },
  icon: { alignSelf: 'center', marginBottom: space.xs },
})
