import { useState, type ReactElement } from 'react'

import { Chip, Chips } from '@/components/controls/Chips'
import { askWorkName } from '@/components/work/WorkNameDialog'
import type { WorkCategory } from '@/domain/schema/workCategories'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { workLabel } from '@/i18n/labels'
import { readWorkCategories } from '@/services/work/workCategories'

interface WorkChipsProps {
  /** What the screen has read already, shown until the chips have read their own, which follow every change. */
  categories?: readonly WorkCategory[]
  value: string | null
  onChange: (categoryId: string) => void
}

/** The work categories and "New". An archived one shows only for the record that came with it. */
export function WorkChips({ categories = [], value, onChange }: WorkChipsProps): ReactElement {
  const t = useTranslate()
  const [cameWith] = useState(value)
  const options = (useQuery(readWorkCategories) ?? categories)
    .filter(({ id, archived }) => !archived || id === cameWith)
    .map((category) => ({ value: category.id, label: workLabel(t, category) }))

  async function add(): Promise<void> {
    const id = await askWorkName()
    if (id !== null) onChange(id)
  }

  return (
    <Chips label={t('common.workCategory')} options={options} value={value} onChange={onChange}>
      <Chip label={t('attendance.work.new')} icon="plus" onPress={add} />
    </Chips>
  )
}
