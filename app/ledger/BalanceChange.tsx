import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { BalanceFact } from '@/components/workers/BalanceFact'
import type { MovementKind } from '@/domain/accounts'
import { balanceWith } from '@/domain/balances'
import type { Paise } from '@/domain/money'

/** The balance that a form starts from. A correction starts from the balance without the line being corrected. */
export function BalanceBefore({ balance, correcting }: { balance: Paise; correcting: boolean }): ReactElement {
  const { t } = useTranslation()
  return (
    <BalanceFact label={t(correcting ? 'ledger.without' : 'ledger.now')} balance={balance} testID="balance-before" />
  )
}

interface BalanceAfterProps {
  balance: Paise
  kind: MovementKind
  /** Null while there is no amount that can be read. */
  amountPaise: Paise | null
}

export function BalanceAfter({ balance, kind, amountPaise }: BalanceAfterProps): ReactElement | null {
  const { t } = useTranslation()
  if (amountPaise === null) return null
  return (
    <BalanceFact
      label={t('ledger.after')}
      balance={balanceWith(balance, { kind, amountPaise })}
      testID="balance-after"
    />
  )
}
