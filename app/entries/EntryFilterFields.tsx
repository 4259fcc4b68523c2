import type { ReactElement } from 'react'

import { Segments } from '@/components/controls/Chips'
import { ListSelector } from '@/components/controls/ListSelector'
import { PeriodPicker } from '@/components/controls/PeriodPicker'
import { categoryOptions, kindOptions } from '@/components/entries/options'
import { FarmFilter } from '@/components/farms/FarmFilter'
import { Card } from '@/components/layout/Card'
import { allCategories } from '@/domain/entries/categories'
import { useTranslate } from '@/hooks/useLanguage'
import type { Directory } from '@/i18n/labels'
import { useEntryFilters } from '@/store/entryFilters'

export function EntryFilterFields({ directory }: { directory: Directory }): ReactElement {
  const { farms, entryCategories } = directory
  const t = useTranslate()
  const { period, kind, category, farmId } = useEntryFilters()
  const set = useEntryFilters.setState
  const categories = categoryOptions(t, directory, allCategories(entryCategories, kind))
  return (
    <Card>
      <Segments
        label={t('money.entry')}
        options={[{ value: null, label: t('common.all') }, ...kindOptions(t)]}
        value={kind}
        onChange={(next) =>
          set({
            kind: next,
            category: category && allCategories(entryCategories, next).includes(category) ? category : null,
          })
        }
      />
      <PeriodPicker value={period} onChange={(next) => set({ period: next })} />
      <ListSelector
        label={t('common.category')}
        icon="tag"
        options={[{ value: null, label: t('money.allCategories'), icon: 'list', tone: 'slate' }, ...categories]}
        value={category}
        onChange={(next) => set({ category: next })}
      />
      {farms.length > 0 && <FarmFilter farms={farms} value={farmId} onChange={(next) => set({ farmId: next })} />}
    </Card>
  )
}
