import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Shortcuts } from '@/components/ui/Shortcuts'
import { useChooseWorkerToPay } from '@/components/workers/useChooseWorkerToPay'
import type { TransactionKind } from '@/domain/choices'

export const QuickAdds = memo(function QuickAdds(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const chooseWorker = useChooseWorkerToPay()
  const add = (kind: TransactionKind) => (): void => navigation.navigate('EntryForm', { kind })
  const mark = (): void => navigation.navigate('Attendance')
  return (
    <Shortcuts
      items={[
        { label: t('kinds.expense'), icon: 'expense', tone: 'red', onPress: add('expense') },
        { label: t('kinds.income'), icon: 'income', tone: 'green', onPress: add('income') },
        { label: t('common.attendance'), icon: 'attendance', tone: 'teal', onPress: mark },
        { label: t('common.payment'), icon: 'payment', tone: 'amber', onPress: chooseWorker },
      ]}
    />
  )
})
