import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Balance } from '@/components/Money'
import { Fact } from '@/components/ui/Row'
import type { Paise } from '@/domain/money'

/** What a change would leave the balance at, shown before it is saved. */
export function BalanceAfter({ balance, testID = 'balance-after' }: { balance: Paise; testID?: string }): ReactElement {
  const { t } = useTranslation()
  return (
    <Fact label={t('workers.afterThis')} testID={testID}>
      <Balance balance={balance} />
    </Fact>
  )
}
