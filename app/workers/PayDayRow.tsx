import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Tick } from '@/app/workers/Tick'
import { modeOptions } from '@/components/accounts/ModeChips'
import { TextBox } from '@/components/controls/TextBox'
import { Touch } from '@/components/controls/Touch'
import { Icon } from '@/components/icons/Icon'
import { MODE_LOOKS } from '@/components/icons/looks'
import { Spread } from '@/components/layout/Layout'
import { pick } from '@/components/overlays/pick'
import { Balance, STANDING_TONES } from '@/components/text/Money'
import { Txt } from '@/components/text/Txt'
import { colors, radii, shadows, sizes, space, tones } from '@/constants/tokens'
import { tapFeedback } from '@/device/haptics'
import { balanceWith, standingOf } from '@/domain/accounts/accounts'
import { yearOf, type Day } from '@/domain/days'
import { formatMoney, unsigned } from '@/domain/money'
import type { LineChange, Owed, ReadLine } from '@/domain/workers/payDay'
import { hasLeft } from '@/domain/workers/roster'
import { useTranslate } from '@/hooks/useLanguage'
import { dayLabel, shortDayLabel } from '@/i18n/dates'
import { daysLabel, joined } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'
import { kindLabel } from '@/i18n/workerLabels'
import { useToday } from '@/store/today'

interface PayDayRowProps {
  owed: Owed
  read: ReadLine
  /** What tells the worker from a namesake. */
  mark: string
  onChange: (change: LineChange, workerId: string) => void
}

function sinceLabel(t: Translate, { worker, lastPaidOn, daysWorked }: Owed, today: Day): string {
  const date = lastPaidOn && (yearOf(lastPaidOn) === yearOf(today) ? shortDayLabel : dayLabel)(t, lastPaidOn)
  if (worker.kind === 'daily' && daysWorked > 0) {
    const days = daysLabel(t, daysWorked)
    return date ? t('workers.payDay.workedSince', { days, date }) : t('workers.payDay.workedUnpaid', { days })
  }
  const paid = date ? t('workers.payDay.lastPaid', { date }) : t('workers.payDay.neverPaid')
  return joined(worker.kind !== 'daily' && kindLabel(t, worker), paid)
}

/** What is wrong with the amount, or else how it was understood and what it leaves. Nothing for a payment in full. */
function Outcome({ owed, read }: Pick<PayDayRowProps, 'owed' | 'read'>): ReactElement | null {
  const t = useTranslate()
  if (read.problem) {
    return (
      <Txt variant="label" ink="red" role="alert">
        {t(`problems.${read.problem}`)}
      </Txt>
    )
  }
  const left = balanceWith(owed.balancePaise, { part: 'paid', amountPaise: read.paise })
  const standing = standingOf(left)
  if (standing === 'settled') return null
  const amounts = { amount: formatMoney(read.paise), left: formatMoney(unsigned(left)) }
  return (
    <Txt variant="label" ink={STANDING_TONES[standing]}>
      {t(standing === 'due' ? 'workers.payDay.leavesDue' : 'workers.payDay.leavesAdvance', amounts)}
    </Txt>
  )
}

export const PayDayRow = memo(function PayDayRow({ owed, read, mark, onChange }: PayDayRowProps): ReactElement {
  const t = useTranslate()
  const { line } = read
  const { worker, balancePaise } = owed
  const today = useToday()
  const left = hasLeft(worker, today)
  const name = joined(worker.name, mark)
  const mode = t(`modes.${line.mode}`)
  const { ink, wash } = tones[MODE_LOOKS[line.mode].tone]
  const change = (part: LineChange): void => onChange(part, worker.id)

  function flip(): void {
    tapFeedback()
    change({ ticked: !line.ticked })
  }

  async function chooseMode(): Promise<void> {
    const options = modeOptions(t).map((option) => ({ ...option, chosen: option.value === line.mode }))
    const picked = await pick({ title: name, options })
    if (picked) change({ mode: picked.value })
  }

  return (
    <View testID={`pay-${worker.id}`} style={styles.card}>
      <Touch role="checkbox" aria-checked={line.ticked} onPress={flip} style={styles.worker}>
        <Tick ticked={line.ticked} />
        <View style={styles.words}>
          <Spread
            left={
              <>
                <Txt variant="strong">{worker.name}</Txt>
                <Txt variant="caption">{joined(mark, left && t('workers.left'), sinceLabel(t, owed, today))}</Txt>
              </>
            }
            right={<Balance balance={balancePaise} />}
          />
        </View>
      </Touch>
      {line.balancePaise !== balancePaise && (
        <Txt variant="label" ink="amber">
          {t('workers.payDay.balanceWas', { amount: formatMoney(line.balancePaise) })}
        </Txt>
      )}
      {line.ticked && (
        <View style={styles.payment}>
          <View style={styles.amount}>
            <TextBox
              aria-label={`${t('common.amount')}: ${name}`}
              variant="strong"
              inputMode="decimal"
              selectTextOnFocus
              before={
                <Txt aria-hidden variant="strong" ink="secondary">
                  ₹
                </Txt>
              }
              value={line.amount}
              onChangeText={(amount) => change({ amount })}
              wrong={read.problem !== undefined}
            />
          </View>
          <Touch aria-label={`${name}: ${mode}`} onPress={chooseMode} style={[styles.mode, { backgroundColor: wash }]}>
            <Txt variant="label" style={{ color: ink }}>
              {mode}
            </Txt>
            <Icon name="down" color={ink} size={sizes.iconSmall} />
          </Touch>
        </View>
      )}
      {line.ticked && <Outcome owed={owed} read={read} />}
    </View>
  )
})

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.row,
    backgroundColor: colors.card,
    boxShadow: shadows.row,
  },
  worker: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  payment: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingBottom: space.xs },
  amount: { flexGrow: 1, flexBasis: '55%' },
  mode: {
    minWidth: '34%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radii.field,
  },
})
