import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touch } from '@/components/controls/Touch'
import { useIsLargeText } from '@/components/text/fonts'
import { STANDING_TONES } from '@/components/text/Money'
import { Txt } from '@/components/text/Txt'
import { colors, radii, shadows, sizes, space, tones, type Tone } from '@/constants/tokens'
import type { Standing } from '@/domain/accounts/accounts'
import { dayOfMonth, type Day } from '@/domain/days'
import { formatMoney, type Paise } from '@/domain/money'
import { useTranslate } from '@/hooks/useLanguage'
import type { LineWords } from '@/i18n/accountWording'
import { weekdayLabel } from '@/i18n/dates'

/** How a line shows: the colour of its date, and the amount that it adds or takes, in a colour of its own. */
export interface LineLook {
  tone: Tone
  changePaise: Paise
  changeTone: Tone
}

interface LineRowProps extends LineWords, LineLook {
  lineKey: string
  date: Day
  /** The balance that the line left, in words. */
  balance: string
  standing: Standing
  onOpen: (lineKey: string) => void
}

/** A detail of up to this many letters wraps beside the balance. A longer one takes the whole width. */
const MOST_BESIDE = 48

/** A line as a notebook has it: the date, what it was, what it added or took, and the balance that it left. */
export const LineRow = memo(function LineRow(props: LineRowProps): ReactElement {
  const { lineKey, date, tone, title, detail, changePaise, changeTone, balance, standing, onOpen } = props
  const t = useTranslate()
  const isLargeText = useIsLargeText()
  const change = `${changePaise > 0 ? '+' : ''}${formatMoney(changePaise)}`
  const left = (
    <Txt variant="small" ink={STANDING_TONES[standing]} align="right">
      {balance}
    </Txt>
  )
  return (
    <Touch testID="ledger-line" onPress={() => onOpen(lineKey)} style={styles.row}>
      <View style={[styles.date, { backgroundColor: tones[tone].wash }]}>
        <Txt variant="amount" ink={tone}>
          {dayOfMonth(date)}
        </Txt>
        <Txt variant="small" ink={tone}>
          {weekdayLabel(t, date)}
        </Txt>
      </View>
      <View style={styles.words}>
        <View style={[styles.pair, !detail && styles.centred]}>
          <Txt variant="strong" style={styles.title}>
            {title}
          </Txt>
          <View style={styles.figure}>
            <Txt variant="amount" ink={changeTone} align="right">
              {change}
            </Txt>
            {/* With no detail to stand beside, it shares the height of a long title. */}
            {!detail && left}
          </View>
        </View>
        {detail ? (
          <View style={styles.pair}>
            <Txt
              variant="small"
              ink="secondary"
              style={isLargeText || detail.length > MOST_BESIDE ? styles.longDetail : styles.title}
            >
              {detail}
            </Txt>
            <View style={styles.figure}>{left}</View>
          </View>
        ) : null}
      </View>
    </Touch>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: sizes.hairline,
    paddingRight: space.sm + space.xxs,
    borderRadius: radii.row,
    backgroundColor: colors.card,
    boxShadow: shadows.row,
  },
  date: {
    minWidth: sizes.iconSquare,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.field,
    alignSelf: 'stretch',
    justifyContent: 'center',
  },
  words: { flex: 1 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  centred: { alignItems: 'center' },
  title: { flexGrow: 1000, flexBasis: '40%' },
  longDetail: { maxWidth: '100%' },
  figure: { flexGrow: 1, maxWidth: '100%' },
})
