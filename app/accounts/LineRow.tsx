import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touch } from '@/components/controls/Touch'
import { ADJUSTMENT_LOOKS } from '@/components/icons/looks'
import { STANDING_TONES } from '@/components/text/Money'
import { Txt } from '@/components/text/Txt'
import { colors, radii, shadows, sizes, space, tones, type Tone } from '@/constants/tokens'
import { standingOf } from '@/domain/accounts/accounts'
import type { LedgerLine } from '@/domain/accounts/ledger'
import { dayOfMonth } from '@/domain/days'
import { formatMoney } from '@/domain/money'
import { sameData } from '@/domain/sameData'
import type { Worker } from '@/domain/schema/workers'
import { useTranslate } from '@/hooks/useLanguage'
import { weekdayLabel } from '@/i18n/dates'
import type { Directory } from '@/i18n/labels'
import { balanceLabel, lineWords } from '@/i18n/ledgerLines'

function toneOf({ kind }: LedgerLine): Tone {
  if (kind === 'work') return 'teal'
  return kind === 'payment' ? 'red' : ADJUSTMENT_LOOKS[kind].tone
}

interface LineRowProps {
  line: LedgerLine
  worker: Worker
  directory: Directory
  onOpen: (line: LedgerLine) => void
}

/** A line as a notebook has it: the date, what it was, what it added or took, and the balance that it left. */
function Line({ line, worker, directory, onOpen }: LineRowProps): ReactElement {
  const t = useTranslate()
  const { date, changePaise, balancePaise } = line
  const { title, detail } = lineWords(t, directory, worker, line)
  const change = `${changePaise > 0 ? '+' : ''}${formatMoney(changePaise)}`
  const balance = balanceLabel(t, balancePaise)
  const tone = toneOf(line)
  return (
    <Touch testID="ledger-line" onPress={() => onOpen(line)} style={styles.row}>
      <View style={[styles.date, { backgroundColor: tones[tone].wash }]}>
        <Txt variant="amount" ink={tone}>
          {dayOfMonth(date)}
        </Txt>
        <Txt variant="small" ink={tone}>
          {weekdayLabel(t, date)}
        </Txt>
      </View>
      <View style={styles.words}>
        <View style={styles.pair}>
          <Txt variant="strong" style={styles.title}>
            {title}
          </Txt>
          <Txt variant="amount" ink={changePaise < 0 ? 'red' : 'green'} align="right" style={styles.figure}>
            {change}
          </Txt>
        </View>
        <View style={styles.pair}>
          {detail ? (
            <Txt variant="caption" style={styles.detail}>
              {detail}
            </Txt>
          ) : null}
          <Txt variant="small" ink={STANDING_TONES[standingOf(balancePaise)]} align="right" style={styles.figure}>
            {balance}
          </Txt>
        </View>
      </View>
    </Touch>
  )
}

// Each save reads the lines anew, so they are compared by what they hold.
export const LineRow = memo(
  Line,
  (a, b) => a.directory === b.directory && sameData([a.line, a.worker], [b.line, b.worker]),
)

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingRight: space.sm + space.xxs,
    borderRadius: radii.row,
    backgroundColor: colors.card,
    boxShadow: shadows.row,
  },
  date: { minWidth: sizes.iconSquare + space.xs, alignItems: 'center', padding: space.xs, borderRadius: radii.icon },
  words: { flex: 1 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  title: { flexGrow: 1000, flexBasis: '45%' },
  detail: { maxWidth: '100%' },
  figure: { flexGrow: 1, maxWidth: '100%' },
})
