import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { roomForWords, spreadStyles } from '@/components/layout/Layout'
import { useTextScale } from '@/components/text/fonts'
import { moneyInk, type MoneyLook } from '@/components/text/Money'
import { Txt } from '@/components/text/Txt'
import { space, type TextVariant, type Tone } from '@/constants/tokens'
import { formatMoney, type Paise } from '@/domain/money'

interface FactProps {
  label: string
  children: string
  variant?: TextVariant
  ink?: Tone
  testID?: string
}

/** A line of a summary: a label, and its figure at the right. It is laid out as a `Spread` is, in one view. */
export const Fact = memo(function Fact({ label, children, variant = 'strong', ink, testID }: FactProps): ReactElement {
  const textScale = useTextScale()
  return (
    <View accessible testID={testID} style={[spreadStyles.spread, textScale > 1 && styles.apart]}>
      <Txt ink="secondary" style={[spreadStyles.left, { flexBasis: roomForWords([label], textScale) }]}>
        {label}
      </Txt>
      <Txt variant={variant} ink={ink} align="right" style={spreadStyles.right}>
        {children}
      </Txt>
    </View>
  )
})

interface MoneyFactProps extends Pick<FactProps, 'label' | 'testID'>, MoneyLook {
  /** Null is a sum that cannot be worked out yet. */
  amount: Paise | null
}

export function MoneyFact({ amount, tone, variant = 'amount', ...fact }: MoneyFactProps): ReactElement {
  return amount === null ? (
    <Fact {...fact}>—</Fact>
  ) : (
    <Fact {...fact} variant={variant} ink={moneyInk(amount, tone)}>
      {formatMoney(amount)}
    </Fact>
  )
}

// A figure that drops under its label stays nearer to it than to the next one.
const styles = StyleSheet.create({ apart: { paddingVertical: space.xs } })
