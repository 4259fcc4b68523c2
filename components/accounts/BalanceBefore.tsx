import type { ReactElement } from 'react'

import { BalanceFact } from '@/components/accounts/BalanceFact'
import type { Paise } from '@/domain/money'
import { useTranslate } from '@/hooks/useLanguage'

/** The balance that a form starts from. A correction starts from the balance without the line being corrected. */
export function BalanceBefore({ balance, correcting }: { balance: Paise; correcting: boolean }): ReactElement {
  const t = useTranslate()
  return (
    <BalanceFact label={t(correcting ? 'ledger.without' : 'ledger.now')} balance={balance} testID="balance-before" />
  )
}
