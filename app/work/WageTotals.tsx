import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Spread } from '@/components/layout/Layout'
import { Txt } from '@/components/text/Txt'
import { formatMoneyShort, type Paise } from '@/domain/money'
import { useTranslate } from '@/hooks/useLanguage'

interface TotalsProps {
  /** How much work it was, in words. */
  work: string
  wagesPaise: Paise
  /** One under the other, to stand beside a button. */
  narrow?: boolean
  testID: string
}

export function Totals({ work, wagesPaise, narrow, testID }: TotalsProps): ReactElement {
  const t = useTranslate()
  const bill = (
    <Txt variant="amount" ink="teal" align={narrow ? undefined : 'right'}>
      {t('attendance.sheet.bill', { amount: formatMoneyShort(wagesPaise) })}
    </Txt>
  )
  const done = <Txt variant={narrow ? 'small' : 'label'}>{work}</Txt>
  return (
    <View accessible testID={testID} style={narrow && styles.narrow}>
      {narrow ? (
        <>
          {done}
          {bill}
        </>
      ) : (
        <Spread left={done} right={bill} />
      )}
    </View>
  )
}

// It takes the room beside the button and wraps within it, so that the button keeps its place as the bill grows.
const styles = StyleSheet.create({ narrow: { flexGrow: 1, flexBasis: '50%' } })
