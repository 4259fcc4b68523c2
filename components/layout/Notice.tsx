import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Action } from '@/components/controls/Button'
import { Touch } from '@/components/controls/Touch'
import { Icon } from '@/components/icons/Icon'
import type { IconName } from '@/components/icons/icons'
import { Wrap } from '@/components/layout/Layout'
import { Txt } from '@/components/text/Txt'
import { colors, radii, sizes, space, stripes, tones, type Tone } from '@/constants/tokens'

interface NoticeProps {
  title: string
  message?: string
  tone?: Tone
  icon?: IconName
  actions?: readonly Action[]
  testID?: string
}

/** A striped strip that says something true right now, and what can be done about it. */
export function Notice({ title, message, tone = 'amber', icon = 'info', actions, testID }: NoticeProps): ReactElement {
  const { ink, wash, border } = tones[tone]
  return (
    <View testID={testID} style={[styles.notice, { backgroundColor: wash, borderLeftColor: stripes[tone] ?? ink }]}>
      <Icon name={icon} color={ink} />
      <View style={styles.words}>
        <Txt variant="label" ink={tone}>
          {title}
        </Txt>
        {message ? <Txt variant="caption">{message}</Txt> : null}
        {actions && (
          <Wrap>
            {actions.map(({ label, onPress, testID }) => (
              <Touch key={label} onPress={onPress} testID={testID} style={[styles.action, { borderColor: border }]}>
                <Txt variant="label" ink={tone}>
                  {label}
                </Txt>
              </Touch>
            ))}
          </Wrap>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.row,
    borderLeftWidth: sizes.stripe,
  },
  words: { flex: 1, gap: space.xs },
  action: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radii.chip,
    borderWidth: sizes.hairline,
    backgroundColor: colors.card,
  },
})
