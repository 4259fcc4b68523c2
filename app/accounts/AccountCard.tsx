import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touch } from '@/components/controls/Touch'
import { Icon } from '@/components/icons/Icon'
import { LeadCard, LeadFigure, LeadFigures } from '@/components/layout/Card'
import { Spread } from '@/components/layout/Layout'
import { Txt } from '@/components/text/Txt'
import { colors, radii, sizes, space } from '@/constants/tokens'
import { callNumber } from '@/device/call'
import { standingOf, type Account } from '@/domain/accounts/accounts'
import { formatMoney, unsigned, type Paise } from '@/domain/money'
import type { Worker } from '@/domain/schema/workers'
import { hasLeft } from '@/domain/workers/roster'
import { currentRate } from '@/domain/workers/wages'
import { useTranslate } from '@/hooks/useLanguage'
import { dayLabel } from '@/i18n/dates'
import { joined, placeLabel, type Directory } from '@/i18n/labels'
import { rateLabel } from '@/i18n/workerLabels'
import { showToast } from '@/store/toasts'
import { useToday } from '@/store/today'

const bareAmount = (amount: Paise): string => formatMoney(unsigned(amount))

function CallButton({ phone }: { phone: string }): ReactElement {
  const t = useTranslate()
  async function call(): Promise<void> {
    if ((await callNumber(phone)) === 'unavailable') showToast({ text: t('ledger.cannotCall'), bad: true })
  }
  return (
    <Touch aria-label={t('ledger.call', { phone })} onPress={call} style={styles.call}>
      <Icon name="call" color={colors.onDark} size={sizes.iconSmall} />
      <Txt variant="label" ink="onDark" style={styles.phone}>
        {phone}
      </Txt>
    </Touch>
  )
}

function Terms({ worker, directory }: Omit<AccountCardProps, 'account'>): ReactElement {
  const t = useTranslate()
  const today = useToday()
  const { kind, endDate, note, phone } = worker
  // A contract's amount says its kind already.
  const kindName = kind !== 'contract' && t(`workerKinds.${kind}`)
  const rate = rateLabel(t, kind, currentRate(worker))
  const lastDay = endDate && t('ledger.lastDay', { date: dayLabel(t, endDate) })
  const line = (text: string | false): ReactElement | null =>
    text ? (
      <Txt variant="caption" ink="onDarkSoft">
        {text}
      </Txt>
    ) : null
  return (
    <View testID="terms">
      {phone ? (
        <Spread
          left={
            <>
              {line(kindName)}
              {line(rate)}
            </>
          }
          right={<CallButton phone={phone} />}
        />
      ) : (
        line(joined(kindName, rate))
      )}
      {line(joined(note, placeLabel(directory, worker)))}
      {line(joined(hasLeft(worker, today) && t('workers.left'), lastDay))}
    </View>
  )
}

interface AccountCardProps {
  worker: Worker
  account: Account
  directory: Directory
}

/** Today's balance, above the figures that it is made of and the terms on which they were earned. */
export function AccountCard({ account, ...terms }: AccountCardProps): ReactElement {
  const t = useTranslate()
  const { openingPaise, earnedPaise, paidPaise, balancePaise } = account
  const opening = t(openingPaise < 0 ? 'ledger.advanceAtStart' : 'ledger.dueAtStart')
  return (
    <LeadCard>
      <LeadFigure
        label={t(`standings.${standingOf(balancePaise)}`)}
        value={bareAmount(balancePaise)}
        testID="balance"
      />
      <View style={styles.parts}>
        {openingPaise !== 0 && (
          <LeadFigures figures={[{ label: opening, value: bareAmount(openingPaise), testID: 'opening' }]} />
        )}
        <LeadFigures
          figures={[
            { label: t('ledger.earnedInAll'), value: formatMoney(earnedPaise), testID: 'earned' },
            { label: t('ledger.paidInAll'), value: formatMoney(paidPaise), testID: 'paid' },
          ]}
        />
      </View>
      <Terms {...terms} />
    </LeadCard>
  )
}

const styles = StyleSheet.create({
  parts: { gap: space.sm },
  call: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.round,
    backgroundColor: colors.shade,
  },
  phone: { flexShrink: 1 },
})
