import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ListSelector } from '@/components/ui/ListSelector'
import type { Farm } from '@/domain/records'

interface FarmFilterProps {
  farms: readonly Farm[]
  /** Null for all farms. */
  value: string | null
  onChange: (farmId: string | null) => void
}

/** One farm or all of them. Archived farms are offered, since their past figures still count. */
export function FarmFilter({ farms, value, onChange }: FarmFilterProps): ReactElement {
  const { t } = useTranslation()
  const options = [
    { value: null, label: t('common.allFarms') },
    ...farms.map(({ id, name }) => ({ value: id, label: name })),
  ]
  return <ListSelector label={t('common.farm')} icon="farm" options={options} value={value} onChange={onChange} />
}
