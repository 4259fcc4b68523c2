import type { ReactElement } from 'react'

import { ListSelector } from '@/components/controls/ListSelector'
import type { Farm } from '@/domain/schema/farms'
import { useTranslate } from '@/hooks/useLanguage'
import { farmLabel } from '@/i18n/labels'

interface FarmFilterProps {
  farms: readonly Farm[]
  /** Null for all farms. */
  value: string | null
  onChange: (farmId: string | null) => void
}

/** One farm or all of them. Archived farms are offered, since their past figures still count. */
export function FarmFilter({ farms, value, onChange }: FarmFilterProps): ReactElement {
  const t = useTranslate()
  const options = [
    { value: null, label: t('common.allFarms') },
    ...farms.map((farm) => ({ value: farm.id, label: farmLabel(t, farm, farms) })),
  ]
  return <ListSelector label={t('common.farm')} icon="farm" options={options} value={value} onChange={onChange} />
}
