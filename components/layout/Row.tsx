import { Children, Fragment, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touch, type TouchProps } from '@/components/controls/Touch'
import { Icon, IconSquare } from '@/components/icons/Icon'
import type { IconName } from '@/components/icons/icons'
import { useAccent } from '@/components/layout/accent'
import { Spread } from '@/components/layout/Layout'
import { Txt } from '@/components/text/Txt'
import { colors, radii, shadows, sizes, space, type Tone } from '@/constants/tokens'

export interface RowProps extends Pick<TouchProps, 'role' | 'aria-checked' | 'testID'> {
  title: string
  caption?: string | null
  /** A longer caption, which runs on beneath what is at the right. */
  detail?: string
  icon?: IconName
  tone?: Tone
  /** In place of the icon square: an avatar, say. */
  leading?: ReactNode
  /** At the right: an amount, a balance, a switch. Without it, a row that can be tapped shows a chevron. */
  trailing?: ReactNode
  onPress?: () => void
  /** Inside a `RowGroup` or a sheet, where it needs no card of its own. */
  flat?: boolean
  /** As low as a row can be, for a dense `List`. */
  dense?: boolean
}

export function Row({
  title,
  caption,
  detail,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  flat,
  dense,
  ...rest
}: RowProps): ReactElement {
  const accent = useAccent()
  const style = [styles.row, !flat && styles.card, dense && styles.dense]
  const content = (
    <>
      {leading ?? (icon && <IconSquare name={icon} tone={tone ?? accent} />)}
      <Spread
        style={styles.words}
        left={
          <>
            <Txt variant="strong">{title}</Txt>
            {caption ? <Txt variant="caption">{caption}</Txt> : null}
          </>
        }
        right={trailing}
      >
        {detail ? (
          <Txt variant="caption" style={styles.detail}>
            {detail}
          </Txt>
        ) : null}
      </Spread>
      {onPress && trailing === undefined && <Icon name="next" color={colors.secondary} />}
    </>
  )
  return onPress ? (
    <Touch {...rest} onPress={onPress} style={style}>
      {content}
    </Touch>
  ) : (
    <View {...rest} style={style}>
      {content}
    </View>
  )
}

/** One white card of flat rows, divided by hairlines. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.card, styles.group]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <View style={styles.hairline} />}
          {row}
        </Fragment>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.bigTouch, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  card: { backgroundColor: colors.card, borderRadius: radii.row, boxShadow: shadows.row },
  dense: { gap: space.sm, paddingVertical: space.xs, paddingLeft: space.sm },
  group: { borderRadius: radii.tile },
  detail: { width: '100%' },
  words: { flex: 1 },
  hairline: { height: sizes.hairline, marginHorizontal: space.md, backgroundColor: colors.border },
})
