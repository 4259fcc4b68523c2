import type { ReactElement } from 'react'

import { CreditChip, CreditFields } from '@/components/entries/CreditFields'
import { Fact } from '@/components/layout/Fact'
import { Wrap } from '@/components/layout/Layout'
import type { EntryKind } from '@/domain/choices'
import type { Cut } from '@/domain/entries/bills'
import type { CreditValues } from '@/domain/entries/credit'
import { formatMoney, paise, parseAmount, sumPaise } from '@/domain/money'
import type { Problems } from '@/domain/schema/parser'
import { useTranslate } from '@/hooks/useLanguage'

interface TradeCreditProps {
  kind: EntryKind
  /** As it is typed. */
  price: string
  /** Those of a saved sale, which its entry's form corrects. */
  cuts?: readonly Cut[]
  values: CreditValues
  problems: Problems<CreditValues>
  onChange: (change: Partial<CreditValues>) => void
}

/** "On credit", beneath an animal's price. */
export function TradeCredit({ price, cuts = [], problems, ...credit }: TradeCreditProps): ReactElement {
  const t = useTranslate()
  const read = parseAmount(price)
  const totalPaise = read.ok ? paise(read.paise - sumPaise(cuts, ({ amountPaise }) => amountPaise)) : null
  return (
    <>
      {cuts.length > 0 && totalPaise !== null && <Fact label={t('money.afterCuts')}>{formatMoney(totalPaise)}</Fact>}
      <Wrap>
        <CreditChip {...credit} />
      </Wrap>
      <CreditFields {...credit} problems={problems} totalPaise={totalPaise} />
    </>
  )
}
