import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { LeadCard } from '@/components/layout/Card'
import { Txt } from '@/components/text/Txt'
import { MOST_LEAD_SCALE, space } from '@/constants/tokens'
import { standingOf, type Account } from '@/domain/accounts/accounts'
import { formatMoney, unsigned, type Paise } from '@/domain/money'
import type { Wording } from '@/i18n/accountWording'
import { joined } from '@/i18n/labels'

interface PartFigureProps {
  label: string
  amount: Paise
  /** Beside its label, not under it. */
  inline?: boolean
  testID: string
}

function PartFigure({ label, amount, inline, testID }: PartFigureProps): ReactElement {
  return (
    <View accessible testID={testID} style={inline ? styles.line : styles.part}>
      <Txt variant="small" ink="onDarkSoft" maxFontSizeMultiplier={MOST_LEAD_SCALE}>
        {label}
      </Txt>
      <Txt variant="label" ink="onDark" maxFontSizeMultiplier={MOST_LEAD_SCALE}>
        {formatMoney(amount)}
      </Txt>
    </View>
  )
}

interface AccountCardProps {
  account: Account
  wording: Pick<Wording<never, never>, 'parts' | 'standing'>
  terms: readonly string[]
}

/** The balance, above the figures that it is made of and the terms on which they were earned. */
export function AccountCard({ account, wording, terms }: AccountCardProps): ReactElement {
  const { openingPaise, earnedPaise, paidPaise, balancePaise } = account
  const { parts } = wording
  const opening = openingPaise < 0 ? parts.openingAdvance : parts.openingDue
  return (
    <LeadCard short>
      <View accessible testID="balance" style={styles.line}>
        <Txt variant="label" ink="onDarkSoft" maxFontSizeMultiplier={MOST_LEAD_SCALE}>
          {wording.standing(standingOf(balancePaise))}
        </Txt>
        <Txt variant="figure" ink="onDark" maxFontSizeMultiplier={MOST_LEAD_SCALE}>
          {formatMoney(unsigned(balancePaise))}
        </Txt>
      </View>
      {openingPaise !== 0 && <PartFigure inline label={opening} amount={unsigned(openingPaise)} testID="opening" />}
      <View style={styles.parts}>
        <PartFigure label={parts.earnedInAll} amount={earnedPaise} testID="earned" />
        <PartFigure label={parts.paidInAll} amount={paidPaise} testID="paid" />
      </View>
      <Txt variant="small" ink="onDarkSoft" testID="terms" maxFontSizeMultiplier={MOST_LEAD_SCALE}>
        {joined(...terms)}
      </Txt>
    </LeadCard>
  )
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  parts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  part: { maxWidth: '100%' },
})
