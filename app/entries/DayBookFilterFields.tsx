import type { ReactElement } from 'react'

import { Chips } from '@/components/controls/Chips'
import { ListSelector } from '@/components/controls/ListSelector'
import { PeriodPicker } from '@/components/controls/PeriodPicker'
import { categoryOptions, kindOptions } from '@/components/entries/options'
import { FarmFilter } from '@/components/farms/FarmFilter'
import { Card } from '@/components/layout/Card'
import { allCategories } from '@/domain/entries/categories'
import { latestFirst } from '@/domain/farms/crops'
import type { CropCycle } from '@/domain/schema/farms'
import { useTranslate } from '@/hooks/useLanguage'
import { cropLabel, type Directory } from '@/i18n/labels'
import { useDayBookFilters } from '@/store/dayBookFilters'

export function DayBookFilterFields({ directory }: { directory: Directory }): ReactElement {
  const t = useTranslate()
  const { farms, cropCycles, entryCategories } = directory
  const { period, kind, category, farmId, cropCycleId } = useDayBookFilters()
  const set = useDayBookFilters.setState
  const cropsOn = (farm: string | null): CropCycle[] =>
    cropCycles.filter((cycle) => cycle.farmId === (farm ?? cycle.farmId))
  const crops = latestFirst(cropsOn(farmId)).map((cycle) => ({
    value: cycle.id,
    label: cropLabel(t, cycle),
    caption: farms.find(({ id }) => id === cycle.farmId)?.name,
  }))

  function setKind(next: typeof kind): void {
    if (next === 'payment') return set({ kind: next, category: null, farmId: null, cropCycleId: null })
    set({ kind: next, category: category && allCategories(entryCategories, next).includes(category) ? category : null })
  }

  function setFarm(next: string | null): void {
    set({ farmId: next, cropCycleId: cropsOn(next).some(({ id }) => id === cropCycleId) ? cropCycleId : null })
  }

  return (
    <Card>
      <Chips<typeof kind>
        label={t('money.entry')}
        options={[
          { value: null, label: t('common.all') },
          ...kindOptions(t),
          { value: 'payment', label: t('dayBook.payments') },
        ]}
        value={kind}
        onChange={setKind}
      />
      <PeriodPicker value={period} onChange={(next) => set({ period: next })} />
      {kind !== 'payment' && (
        <>
          <ListSelector
            label={t('common.category')}
            icon="tag"
            options={[
              { value: null, label: t('money.allCategories'), icon: 'list', tone: 'slate' },
              ...categoryOptions(t, directory, allCategories(entryCategories, kind)),
            ]}
            value={category}
            onChange={(next) => set({ category: next })}
          />
          {farms.length > 0 && <FarmFilter farms={farms} value={farmId} onChange={setFarm} />}
          {crops.length > 0 && (
            <ListSelector
              label={t('common.crop')}
              icon="sprout"
              options={[{ value: null, label: t('dayBook.allCrops') }, ...crops]}
              value={cropCycleId}
              onChange={(next) => set({ cropCycleId: next })}
            />
          )}
        </>
      )}
    </Card>
  )
}
