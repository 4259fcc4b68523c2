import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { AreaCard, CategoryCard, HarvestCard } from '@/app/farms/CropCards'
import type { RouteProps } from '@/app/routes'
import { Shortcuts } from '@/components/controls/Shortcuts'
import { EntryList } from '@/components/entries/EntryList'
import { entryShortcuts } from '@/components/entries/entryShortcuts'
import { PendingScreen } from '@/components/forms/FormScreen'
import { LeadCard, LeadFigure, LeadFigures } from '@/components/layout/Card'
import { Later } from '@/components/layout/Later'
import { Screen } from '@/components/layout/Screen'
import { LabourRows } from '@/components/reports/LabourRows'
import { Heading } from '@/components/text/Heading'
import { placeLink } from '@/domain/entries/links'
import { formatMoney } from '@/domain/money'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { seasonLabel } from '@/i18n/dates'
import { netLabel } from '@/i18n/figures'
import { farmLabel, joined } from '@/i18n/labels'
import { readCropPage, type CropPage } from '@/services/reports/cropPage'

function CropFigures(page: CropPage): ReactElement {
  const { cycle, farm, totals, labour, directory } = page
  const t = useTranslate()
  const navigation = useNavigation()
  const link = placeLink({ farmId: farm.id, cropCycleId: cycle.id })
  return (
    <>
      <LeadCard>
        <LeadFigure label={netLabel(t, totals.netPaise)} value={formatMoney(totals.netPaise)} testID="crop-page-net" />
        <LeadFigures
          figures={[
            { label: t('kinds.income'), value: formatMoney(totals.incomePaise), testID: 'crop-page-income' },
            { label: t('kinds.expense'), value: formatMoney(totals.expensePaise), testID: 'crop-page-expense' },
          ]}
        />
      </LeadCard>
      {!farm.archived && (
        <Shortcuts items={entryShortcuts(t, (kind) => navigation.navigate('EntryForm', { kind, link }))} />
      )}
      <CategoryCard {...page} kind="expense" />
      <Later>
        {labour.lines.length > 0 && (
          <>
            <Heading title={t('reports.labour.byWork')} />
            <LabourRows lines={labour.lines} directory={directory} />
          </>
        )}
        <CategoryCard {...page} kind="income" />
        <HarvestCard {...page} />
        <AreaCard {...page} />
        <Heading title={t('common.entries')} />
      </Later>
    </>
  )
}

export function CropScreen({ navigation, route }: RouteProps<'Crop'>): ReactElement {
  const t = useTranslate()
  const { id } = route.params
  const page = useQuery(readCropPage, id)
  if (!page) return <PendingScreen title={t('common.crop')} record={page} />

  const { cycle, farm, directory } = page
  return (
    <Screen
      title={joined(cycle.crop, cycle.variety)}
      subtitle={joined(seasonLabel(t, cycle), t(`farms.statuses.${cycle.status}`), farmLabel(t, farm, directory.farms))}
      actions={[{ label: t('farms.editCrop'), icon: 'edit', onPress: () => navigation.navigate('CropForm', { id }) }]}
      scroll={false}
      testID="crop-ready"
    >
      <EntryList rowFilter={{ cropCycleId: id }} header={<CropFigures {...page} />} />
    </Screen>
  )
}
