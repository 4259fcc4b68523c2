import { useState, type ReactElement } from 'react'

import { ComparisonChart, ComparisonTable } from '@/app/reports/ComparisonCards'
import type { RouteProps } from '@/app/routes'
import { ListSelector } from '@/components/controls/ListSelector'
import { FarmFilter } from '@/components/farms/FarmFilter'
import { ChoiceField } from '@/components/forms/Field'
import { EmptyState } from '@/components/layout/EmptyState'
import { Columns, Stack } from '@/components/layout/Layout'
import { Screen } from '@/components/layout/Screen'
import { missingCrop, type CompareChoice, type CompareSubject } from '@/domain/farms/compare'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { readComparison } from '@/services/farms/compare'
import { currentDay } from '@/store/today'

function CropAndSeason(props: CompareSubject & { onChange: (change: Partial<CompareChoice>) => void }): ReactElement {
  const { crop, crops, season, seasons, onChange } = props
  const t = useTranslate()
  return (
    <Columns>
      <ListSelector
        label={t('common.crop')}
        options={crops.map((name) => ({ value: name, label: name }))}
        value={crop}
        onChange={(chosen) => onChange({ crop: chosen })}
      />
      <ListSelector
        label={t('periods.season')}
        options={seasons.map((value) => ({ value, label: t(`seasons.${value}`) }))}
        value={season}
        onChange={(chosen) => onChange({ crop, season: chosen })}
      />
    </Columns>
  )
}

export function CompareScreen({ navigation }: RouteProps<'Compare'>): ReactElement {
  const t = useTranslate()
  const [choice, setChoice] = useState<CompareChoice>({ farmId: null })
  const page = useQuery(readComparison, choice)
  const compared = page?.compared
  const change = (some: Partial<CompareChoice>): void => setChoice({ ...choice, ...some })

  function addCrop(): void {
    const farmId = choice.farmId ?? compared?.cycles[0]?.farmId
    if (farmId)
      navigation.navigate('CropForm', { farmId, like: compared ? missingCrop(compared, currentDay()) : undefined })
    else navigation.popTo('Tabs', { screen: 'Farms' })
  }

  return (
    <Screen title={t('reports.compare.title')}>
      {page && (
        <>
          <Stack gap="sm">
            <FarmFilter
              farms={page.farms}
              value={choice.farmId}
              onChange={(farmId) => change({ farmId, crop: compared?.crop, season: compared?.season })}
            />
            {compared && <CropAndSeason {...compared} onChange={change} />}
          </Stack>
          {compared && compared.years.length > 1 ? (
            <ComparisonChart {...compared} />
          ) : (
            <EmptyState
              icon="compare"
              title={t('reports.compare.needsTwo')}
              message={t('reports.compare.needsTwoHint')}
              action={{ label: t('farms.addCrop'), onPress: addCrop }}
            />
          )}
          {compared && compared.years.length > 0 && <ComparisonTable {...compared} />}
          {compared && compared.years.length > 0 && compared.units.length > 1 && (
            <ChoiceField
              label={t('farms.yieldUnit')}
              options={compared.units.map((value) => ({ value, label: t(`units.${value}`) }))}
              value={compared.unit}
              onChange={(unit) => change({ unit })}
            />
          )}
        </>
      )}
    </Screen>
  )
}
