import type { ReactElement } from 'react'

import { Fact } from '@/components/layout/Row'
import { STANDING_TONES } from '@/components/text/Money'
import { Txt } from '@/components/text/Txt'
import { standingOf } from '@/domain/accounts/accounts'
import type { Paise } from '@/domain/money'
import { useTranslate } from '@/hooks/useLanguage'
import { balanceLabel } from '@/i18n/ledgerLines'

interface BalanceFactProps {
  label: string
  balance: Paise
  testID: string
}

/** A balance on one line, in words and colour. */
export function BalanceFact({ label, balance, testID }: BalanceFactProps): ReactElement {
  const t = useTranslate()
  return (
    <Fact label={label} testID={testID}>
      <Txt variant="amount" ink={STANDING_TONES[standingOf(balance)]} align="right">
        {balanceLabel(t, balance)}
      </Txt>
    </Fact>
  )
}

/** What a change would leave the balance at, shown before it is saved. */
export function BalanceAfter({ balance, testID = 'balance-after' }: { balance: Paise; testID?: string }): ReactElement {
  const t = useTranslate()
  return <BalanceFact label={t('ledger.after')} balance={balance} testID={testID} />
}
