import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Spread } from '@/components/ui/Layout'
import { Txt } from '@/components/ui/Txt'
import { formatMoneyShort, type Paise } from '@/domain/money'
import { useTranslate } from '@/hooks/useLanguage'

interface TotalsProps {
  /** How much work it was, in words. */
  work: string
  wagesPaise: Paise
  testID: string
}

export function Totals({ work, wagesPaise, testID }: TotalsProps): ReactElement {
  const t = useTranslate()
  return (
    <View accessible testID={testID}>
      <Spread
        left={<Txt variant="strong">{work}</Txt>}
        right={
          <Txt variant="amount" ink="teal" align="right">
            {t('attendance.sheet.bill', { amount: formatMoneyShort(wagesPaise) })}
          </Txt>
        }
      />
    </View>
  )
}
