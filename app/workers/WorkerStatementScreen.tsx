import type { ReactElement } from 'react'

import { AccountStatement } from '@/app/accounts/AccountStatement'
import type { RouteProps } from '@/app/routes'
import { useTranslate } from '@/hooks/useLanguage'
import { workerSource } from '@/services/workers/accountSource'

export function WorkerStatementScreen({ route: { params } }: RouteProps<'Statement'>): ReactElement {
  const t = useTranslate()
  return (
    <AccountStatement
      source={workerSource}
      accent="teal"
      icon="workers"
      title={t('documents.statement')}
      holderId={params?.workerId}
      period={params?.period}
    />
  )
}
