import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Stack } from '@/components/ui/Layout'
import { Screen } from '@/components/ui/Screen'
import { Shortcuts } from '@/components/ui/Shortcuts'

function ReportLinks(): ReactElement {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  return (
    <Stack gap="sm">
      <Shortcuts
        items={[
          { label: t('reports.statement'), icon: 'document', tone: 'teal', onPress: () => navigate('Statement') },
          { label: t('reports.financial'), icon: 'rupee', tone: 'green', onPress: () => navigate('FinancialReport') },
          { label: t('reports.labour.title'), icon: 'work', tone: 'amber', onPress: () => navigate('LabourByWork') },
        ]}
      />
    </Stack>
  )
}

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen tab title={t('tabs.Reports')}>
      <ReportLinks />
    </Screen>
  )
}
