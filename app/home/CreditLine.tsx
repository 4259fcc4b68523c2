import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touch } from '@/components/controls/Touch'
import { Icon } from '@/components/icons/Icon'
import { STANDING_TONES } from '@/components/text/Money'
import { Txt } from '@/components/text/Txt'
import { colors, radii, shadows, sizes, space, tones } from '@/constants/tokens'
import { formatMoneyShort, type Paise } from '@/domain/money'
import type { Credit } from '@/domain/parties/balances'
import { useTranslate } from '@/hooks/useLanguage'

function Side({ standing, amount }: { standing: 'due' | 'advance'; amount: Paise }): ReactElement {
  const t = useTranslate()
  return (
    <View testID={`home-credit-${standing}`} style={styles.side}>
      <Txt variant="small" ink="heading">
        {t(`parties.standings.${standing}`)}
      </Txt>
      <Txt variant="amount" ink={STANDING_TONES[standing]}>
        {formatMoneyShort(amount)}
      </Txt>
    </View>
  )
}

/** What shops, traders and lenders are owed and owe. It opens their list. */
export const CreditLine = memo(function CreditLine({ toPayPaise, toReceivePaise }: Credit): ReactElement {
  const navigation = useNavigation()
  return (
    <Touch testID="home-credit" onPress={() => navigation.navigate('Parties')} style={styles.line}>
      <Icon name="shop" color={tones.blue.ink} />
      <View style={styles.sides}>
        <Side standing="due" amount={toPayPaise} />
        <Side standing="advance" amount={toReceivePaise} />
      </View>
      <Icon name="next" size={sizes.iconSmall} color={colors.secondary} />
    </Touch>
  )
})

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.row,
    backgroundColor: colors.card,
    boxShadow: shadows.row,
  },
  sides: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  side: { flexGrow: 1, minWidth: '45%' },
})
