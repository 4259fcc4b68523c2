import type { ReactElement } from 'react'

import { AccountStatement } from '@/app/accounts/AccountStatement'
import type { RouteProps } from '@/app/routes'
import { useTranslate } from '@/hooks/useLanguage'
import { partySource } from '@/services/parties/accountSource'

export function PartyStatementScreen({ route: { params } }: RouteProps<'PartyStatement'>): ReactElement {
  const t = useTranslate()
  return (
    <AccountStatement
      source={partySource}
      accent="blue"
      icon="shop"
      title={t('parties.statement')}
      holderId={params?.partyId}
      period={params?.period}
    />
  )
}
