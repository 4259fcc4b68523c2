import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'

import { useChooseWhoToPay } from '@/app/home/useChooseWhoToPay'
import { Shortcuts } from '@/components/controls/Shortcuts'
import { entryShortcuts } from '@/components/entries/entryShortcuts'
import { useTranslate } from '@/hooks/useLanguage'

export const QuickAdds = memo(function QuickAdds(): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const chooseWhoToPay = useChooseWhoToPay()
  const mark = (): void => navigation.navigate('Attendance')
  return (
    <Shortcuts
      items={[
        ...entryShortcuts(t, (kind) => navigation.navigate('EntryForm', { kind })),
        { label: t('common.attendance'), icon: 'attendance', tone: 'teal', onPress: mark },
        { label: t('home.payWorker'), icon: 'payment', tone: 'amber', onPress: chooseWhoToPay },
      ]}
    />
  )
})
