import type { ReactElement } from 'react'

import { Segments } from '@/components/controls/Chips'
import { ListSelector } from '@/components/controls/ListSelector'
import { PeriodPicker } from '@/components/controls/PeriodPicker'
import { categoryOptions, kindOptions } from '@/components/entries/options'
import { FarmFilter } from '@/components/farms/FarmFilter'
import { Card } from '@/components/layout/Card'
import { CATEGORIES, categoriesFor, SCOPES, type Category, type EntryKind } from '@/domain/choices'
import type { Farm } from '@/domain/schema/farms'
import { useTranslate } from '@/hooks/useLanguage'
import { useEntryFilters } from '@/store/entryFilters'

const fits = (category: Category, kind: EntryKind | null): boolean =>
  kind === null || SCOPES.some((scope) => categoriesFor(scope, kind).includes(category))

export function EntryFilterFields({ farms }: { farms: readonly Farm[] }): ReactElement {
  const t = useTranslate()
  const { period, kind, category, farmId } = useEntryFilters()
  const set = useEntryFilters.setState
  const categories = categoryOptions(
    t,
    CATEGORIES.filter((one) => fits(one, kind)),
  )
  return (
    <Card>
      <Segments
        label={t('money.entry')}
        options={[{ value: null, label: t('common.all') }, ...kindOptions(t)]}
        value={kind}
        onChange={(next) => set({ kind: next, category: category && fits(category, next) ? category : null })}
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
