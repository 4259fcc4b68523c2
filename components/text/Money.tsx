import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTextScale } from '@/components/text/fonts'
import { Txt } from '@/components/text/Txt'
import { columnWidths, type TextVariant, type Tone } from '@/constants/tokens'
import { standingOf, type Standing } from '@/domain/accounts/accounts'
import { formatMoney, unsigned, type Paise } from '@/domain/money'
import { useTranslate } from '@/hooks/useLanguage'

export interface MoneyLook {
  /** `signed` colours a gain green and a loss red. */
  tone?: Tone | 'signed'
  variant?: TextVariant
}

export const moneyInk = (amount: Paise, tone: MoneyLook['tone']): Tone | undefined =>
  tone === 'signed' ? (amount < 0 ? 'red' : 'green') : tone

interface MoneyProps extends MoneyLook {
  amount: Paise
  testID?: string
}

export function Money({ amount, tone, variant = 'amount', testID }: MoneyProps): ReactElement {
  return (
    <Txt variant={variant} ink={moneyInk(amount, tone)} align="right" testID={testID}>
      {formatMoney(amount)}
    </Txt>
  )
}

export const STANDING_TONES: Record<Standing, Tone> = { due: 'amber', settled: 'green', advance: 'blue' }

/** A balance in words and colour, and so without a minus sign. Unless `words` are given, they are a worker's. */
export function Balance({ balance, words }: { balance: Paise; words?: string }): ReactElement {
  const t = useTranslate()
  const standing = standingOf(balance)
  const tone = STANDING_TONES[standing]
  return (
    <View style={styles.balance}>
      {standing !== 'settled' && <Money amount={unsigned(balance)} tone={tone} />}
      {/* Left on one line, "Advance outstanding" would push the whole balance under the name. */}
      <Txt variant="small" ink={tone} align="right" style={{ maxWidth: columnWidths.narrow * useTextScale() }}>
        {words ?? t(`standings.${standing}`)}
      </Txt>
    </View>
  )
}

const styles = StyleSheet.create({ balance: { alignItems: 'flex-end' } })
