import { useState, type ReactElement } from 'react'

import { TopChips, type TopChipsProps } from '@/components/controls/TopChips'
import { askWorkName } from '@/components/work/WorkNameDialog'
import type { WorkCategory } from '@/domain/schema/workCategories'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { workLabel } from '@/i18n/labels'
import { workPayLabel } from '@/i18n/workLabels'
import { readWorkCategories } from '@/services/work/workCategories'

interface WorkChipsProps extends Partial<Pick<TopChipsProps<string>, 'rows' | 'inset' | 'dense'>> {
  categories: readonly WorkCategory[]
  value: string | null
  onChange: (categoryId: string) => void
}

/** The first work categories, and "More" with the rest and "New". An archived one shows only for its own record. */
export function ListedWorkChips({ categories, rows = 2, ...chips }: WorkChipsProps): ReactElement {
  const t = useTranslate()
  const [cameWith] = useState(chips.value)
  const options = categories
    .filter(({ id, archived }) => !archived || id === cameWith)
    .map((category) => ({
      value: category.id,
      label: workLabel(t, category),
      caption: category.ratePaise === null ? undefined : workPayLabel(t, category),
    }))

  async function add(): Promise<void> {
    const id = await askWorkName()
    if (id !== null) chips.onChange(id)
  }

  const actions = [{ label: t('attendance.work.new'), icon: 'plus', onPress: add }] as const
  return <TopChips {...chips} label={t('common.workCategory')} rows={rows} options={options} actions={actions} />
}

/** For a form that has read its `categories` once: the chips go on to read their own, which follow every change. */
export function WorkChips({ categories, ...chips }: WorkChipsProps): ReactElement {
  const added = useQuery(readWorkCategories)?.filter(({ id }) => !categories.some((known) => known.id === id)) ?? []
  return <ListedWorkChips {...chips} categories={[...categories, ...added]} />
}
