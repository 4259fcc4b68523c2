import type { ReactElement } from 'react'

import { Tile } from '@/components/work/Tile'
import { formatMoneyShort, type Paise } from '@/domain/money'
import { useTranslate } from '@/hooks/useLanguage'
import type { MarkFacts } from '@/services/work/attendance'

export function lastWageOf(lastWages: MarkFacts['lastWages'], categoryId: string | null): Paise | null {
  return lastWages.find((last) => last.categoryId === categoryId)?.ratePaise ?? null
}

/** Offers the day's wage that was last used for a work, while none is set. */
export function LastWageOffer({ wage, onUse }: { wage: Paise; onUse: () => void }): ReactElement {
  const t = useTranslate()
  return (
    <Tile label={t('attendance.sheet.useLastWage', { amount: formatMoneyShort(wage) })} look="empty" onPress={onUse} />
  )
}
