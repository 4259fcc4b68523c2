import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { BalanceAfter } from '@/components/accounts/BalanceFact'
import { Tick } from '@/components/controls/Tick'
import { Touch } from '@/components/controls/Touch'
import { DayField } from '@/components/forms/DayField'
import { Notice } from '@/components/layout/Notice'
import { Question } from '@/components/overlays/Question'
import { Txt } from '@/components/text/Txt'
import { colors, radii, sizes, space, tones } from '@/constants/tokens'
import type { Day } from '@/domain/days'
import { formatMoneyShort, type Paise } from '@/domain/money'
import type { Worker } from '@/domain/schema/workers'
import { reachesEarlierRates } from '@/domain/workers/rates'
import { currentRate } from '@/domain/workers/wages'
import { balanceAs, type WorkerFile } from '@/domain/workers/workerEdits'
import { useTranslate } from '@/hooks/useLanguage'
import { useToday } from '@/store/today'

interface MeaningProps {
  label: string
  caption: string
  balance: Paise
  chosen: boolean
  testID: string
  onPress: () => void
}

function Meaning({ label, caption, balance, chosen, testID, onPress }: MeaningProps): ReactElement {
  return (
    <Touch role="radio" aria-checked={chosen} onPress={onPress} style={[styles.meaning, chosen && styles.chosen]}>
      <View style={styles.heading}>
        <Tick round ticked={chosen} />
        <View style={styles.words}>
          <Txt variant="strong">{label}</Txt>
          <Txt variant="caption">{caption}</Txt>
        </View>
      </View>
      <BalanceAfter balance={balance} testID={testID} />
    </Touch>
  )
}

interface RateQuestionProps {
  file: WorkerFile
  /** The worker as the form has it, with the changed rate. */
  typed: Worker
  /** The first day of a new rate, until another is picked. */
  offeredDay: Day
  /** The worker as an answer would save them. */
  edit: (stored: Worker, rateFrom: Day | null) => Worker
  close: (answer: { from: Day | null } | null) => void
}

/** Asks whether a changed rate is a correction or a new rate. Neither is chosen for the farmer. */
export function RateQuestion({ file, typed, offeredDay, edit, close }: RateQuestionProps): ReactElement {
  const t = useTranslate()
  const today = useToday()
  const [meaning, setMeaning] = useState<'correction' | 'newRate' | null>(null)
  const [day, setDay] = useState(offeredDay)
  const amounts = { old: formatMoneyShort(currentRate(file.worker)), new: formatMoneyShort(currentRate(typed)) }
  const balanceWith = (from: Day | null): Paise => balanceAs(edit(file.worker, from), file, today)

  const answer = {
    label: t('common.save'),
    disabled: meaning === null,
    onPress: () => close({ from: meaning === 'newRate' ? day : null }),
  }
  return (
    <Question
      long
      title={t('workers.rate.question', amounts)}
      answer={answer}
      reveal={meaning === 'newRate' ? 'end' : undefined}
      onCancel={() => close(null)}
    >
      <Meaning
        label={t('workers.rate.correct')}
        caption={t('workers.rate.correctHint', amounts)}
        balance={balanceWith(null)}
        chosen={meaning === 'correction'}
        testID="balance-corrected"
        onPress={() => setMeaning('correction')}
      />
      <Meaning
        label={t('workers.rate.newFrom')}
        caption={t('workers.rate.newFromHint')}
        balance={balanceWith(day)}
        chosen={meaning === 'newRate'}
        testID="balance-new-rate"
        onPress={() => setMeaning('newRate')}
      />
      {meaning === 'newRate' && <DayField label={t('workers.rate.firstDay')} value={day} onChange={setDay} />}
      {meaning === 'newRate' && reachesEarlierRates(file.worker, day) && (
        <Notice icon="warning" title={t('workers.rate.reachesEarlier', amounts)} />
      )}
    </Question>
  )
}

const styles = StyleSheet.create({
  meaning: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radii.button,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
  },
  chosen: { borderColor: tones.teal.ink, backgroundColor: tones.teal.wash },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
})
