import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { PayDayCaption } from '@/app/workers/PayDayCaption'
import type { PayDayLine } from '@/app/workers/usePayDay'
import { modeOptions } from '@/components/accounts/ModeChips'
import { useSumKeys, type SumKeys } from '@/components/controls/SumBox'
import { TextBox } from '@/components/controls/TextBox'
import { Tick } from '@/components/controls/Tick'
import { Touch } from '@/components/controls/Touch'
import { MODE_LOOKS } from '@/components/icons/looks'
import { pick } from '@/components/overlays/pick'
import { useTextScale } from '@/components/text/fonts'
import { STANDING_TONES } from '@/components/text/Money'
import { Txt } from '@/components/text/Txt'
import { colors, columnWidths, radii, shadows, signWidths, space, tones } from '@/constants/tokens'
import { tapFeedback } from '@/device/haptics'
import { formatMoney, paise } from '@/domain/money'
import type { LineChange } from '@/domain/workers/payLines'
import { useTranslate } from '@/hooks/useLanguage'
import { balanceLabel } from '@/i18n/accountWording'
import { joined } from '@/i18n/labels'

interface RupeeBoxProps {
  label: string
  wrong: boolean
  sum: SumKeys
}

/** The narrowest box holds this many signs. A longer amount widens it, so none is cut. */
const FEWEST_SIGNS = 4
/** The box's border, padding and ₹. */
const BOX_FRAME = 54

function RupeeBox({ label, wrong, sum }: RupeeBoxProps): ReactElement {
  const scale = useTextScale()
  const signs = Math.max(FEWEST_SIGNS, sum.box.value?.length ?? 0)
  return (
    <View style={[styles.box, { width: (BOX_FRAME + signs * signWidths.box) * scale }]}>
      <TextBox
        aria-label={label}
        variant="strong"
        {...sum.box}
        before={
          <Txt aria-hidden variant="strong" ink="secondary">
            ₹
          </Txt>
        }
        wrong={wrong}
      />
    </View>
  )
}

interface PayDayRowProps extends PayDayLine {
  /** What tells the worker from a namesake. */
  hint: string
  onChange: (change: LineChange, workerIds: readonly string[]) => void
}

/** Tick, name, amount and mode. Typing an amount ticks the line. */
export const PayDayRow = memo(function PayDayRow({ owed, read, hint, onChange }: PayDayRowProps): ReactElement {
  const t = useTranslate()
  const scale = useTextScale()
  const { line } = read
  const { worker, balancePaise } = owed
  const name = joined(worker.name, hint)
  const mode = t(`modes.${line.mode}`)
  const { tone } = MODE_LOOKS[line.mode]
  const wrong = line.ticked && read.problem !== undefined
  const change = (part: LineChange): void => onChange(part, [worker.id])
  const amount = useSumKeys(line.amount, (typed) => change({ amount: typed, ticked: true }))
  const keep = useSumKeys(line.recovery?.keep ?? '', (typed) => change({ keep: typed }))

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
      <View style={styles.line}>
        <Touch
          role="checkbox"
          aria-checked={line.ticked}
          onPress={flip}
          style={[styles.who, { flexBasis: columnWidths.narrow * scale ** 2 }]}
        >
          <Tick ticked={line.ticked} />
          <Txt variant="label" style={styles.words}>
            {name}
          </Txt>
        </Touch>
        <RupeeBox label={`${t('common.amount')}: ${name}`} sum={amount} wrong={wrong} />
        <Touch
          aria-label={`${name}: ${mode}`}
          onPress={chooseMode}
          style={[styles.mode, { backgroundColor: tones[tone].wash }]}
        >
          <Txt variant="small" ink={tone} align="center">
            {mode}
          </Txt>
        </Touch>
      </View>
      <View style={styles.line}>
        <View style={styles.words}>
          <PayDayCaption owed={owed} read={read} />
        </View>
        {amount.inUse && <View style={styles.spaced}>{amount.keys}</View>}
      </View>
      {line.balancePaise !== balancePaise && (
        <Txt variant="small" ink="amber">
          {t('workers.payDay.balanceWas', { amount: formatMoney(line.balancePaise) })}
        </Txt>
      )}
      {line.ticked && line.recovery && (
        <View style={[styles.line, styles.spaced]}>
          <View style={[styles.keep, { flexBasis: columnWidths.usual * scale }]}>
            <Txt variant="label">{t('workers.payDay.keep')}</Txt>
            <Txt variant="small" ink={STANDING_TONES.advance}>
              {joined(t('ledger.after'), balanceLabel(t, paise(balancePaise - (read.paise ?? 0))))}
            </Txt>
          </View>
          <RupeeBox label={`${t('workers.payDay.keep')}: ${name}`} sum={keep} wrong={wrong} />
          {keep.inUse && keep.keys}
        </View>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.sm,
    paddingTop: space.xs,
    paddingBottom: space.xxs,
    borderRadius: radii.row,
    backgroundColor: colors.card,
    boxShadow: shadows.row,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
  who: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  keep: { flexGrow: 1 },
  box: { maxWidth: '100%' },
  mode: { maxWidth: '33%', justifyContent: 'center', paddingHorizontal: space.xs, borderRadius: radii.field },
  spaced: { paddingVertical: space.xs },
})
