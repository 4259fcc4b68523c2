import type { ReactElement } from 'react'

import { Tile } from '@/components/work/Tile'
import { formatMoneyShort, type Paise } from '@/domain/money'
import { useTranslate } from '@/hooks/useLanguage'
import type { MarkFacts } from '@/services/work/attendance'

interface LastWageOfferProps extends Pick<MarkFacts, 'lastWages'> {
  categoryId: string | null
  hasWage: boolean
  onUse: (wage: Paise) => void
}

/** Offers the day's wage last used for this work, while none is set. */
export function LastWageOffer({ lastWages, categoryId, hasWage, onUse }: LastWageOfferProps): ReactElement | null {
  const t = useTranslate()
  const wage = lastWages.find((last) => last.categoryId === categoryId)?.ratePaise
  if (!wage || hasWage) return null
  const label = t('attendance.sheet.useLastWage', { amount: formatMoneyShort(wage) })
  return <Tile label={label} look="empty" onPress={() => onUse(wage)} />
}
