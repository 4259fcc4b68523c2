import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { BalanceFact } from '@/components/workers/BalanceFact'
import type { Paise } from '@/domain/money'

/** What a change would leave the balance at, shown before it is saved. */
export function BalanceAfter({ balance, testID = 'balance-after' }: { balance: Paise; testID?: string }): ReactElement {
  const { t } = useTranslation()
  return <BalanceFact label={t('ledger.after')} balance={balance} testID={testID} />
}
