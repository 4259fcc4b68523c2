import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Txt } from '@/components/ui/Txt'
import type { TextVariant, Tone } from '@/constants/tokens'
import { standingOf, type Standing } from '@/domain/accounts'
import { formatMoney, unsigned, type Paise } from '@/domain/money'
import { useTranslate } from '@/hooks/useLanguage'

interface MoneyProps {
  amount: Paise
  /** `signed` colours a gain green and a loss red. */
  tone?: Tone | 'signed'
  variant?: TextVariant
  testID?: string
}

export function Money({ amount, tone, variant = 'amount', testID }: MoneyProps): ReactElement {
  const ink = tone === 'signed' ? (amount < 0 ? 'red' : 'green') : tone
  return (
    <Txt variant={variant} ink={ink} align="right" testID={testID}>
      {formatMoney(amount)}
    </Txt>
  )
}

export const STANDING_TONES: Record<Standing, Tone> = { due: 'amber', settled: 'green', advance: 'blue' }

/** A worker's balance in words and colour, and so without a minus sign. */
export function Balance({ balance }: { balance: Paise }): ReactElement {
  const t = useTranslate()
  const standing = standingOf(balance)
  const tone = STANDING_TONES[standing]
  return (
    <View>
      {standing !== 'settled' && <Money amount={unsigned(balance)} tone={tone} />}
      <Txt variant="small" ink={tone} align="right">
        {t(`standings.${standing}`)}
      </Txt>
    </View>
  )
}
