import type { ReactElement } from 'react'

import { ModeChips } from '@/components/accounts/ModeChips'
import { Chip } from '@/components/controls/Chips'
import { AmountField } from '@/components/forms/TextField'
import { MoneyFact } from '@/components/layout/Fact'
import { Stack } from '@/components/layout/Layout'
import { PartySelector } from '@/components/parties/PartySelector'
import { useChooseParty } from '@/components/parties/useChooseParty'
import type { EntryKind } from '@/domain/choices'
import type { CreditValues } from '@/domain/entries/credit'
import { paise, parseAmount, unsigned, type Paise } from '@/domain/money'
import type { Problems } from '@/domain/schema/parser'
import { useTranslate } from '@/hooks/useLanguage'
import type { Translate } from '@/i18n/translator'

interface CreditProps {
  /** An expense is paid on the spot, and an income received. */
  kind: EntryKind
  values: CreditValues
  onChange: (change: Partial<CreditValues>) => void
}

/** Picks or adds a name. A second tap takes the bill off credit. */
export function CreditChip({ kind, values, onChange }: CreditProps): ReactElement {
  const t = useTranslate()
  const chooseParty = useChooseParty()
  const isOn = values.partyId !== null

  async function toggle(): Promise<void> {
    onChange({ partyId: isOn ? null : await chooseParty({ kind }) })
  }

  return (
    <Chip label={t('parties.onCredit')} icon="shop" pill tone="blue" role="switch" chosen={isOn} onPress={toggle} />
  )
}

interface CreditFieldsProps extends CreditProps {
  /** What the bill comes to; null until that can be read. */
  totalPaise: Paise | null
  problems: Problems<CreditValues>
}

export const spotLabel = (t: Translate, kind: EntryKind): string => t(`money.spot.${kind}`)

/** The party, what changed hands on the spot, and what that leaves. Nothing until `CreditChip` has chosen a party. */
export function CreditFields({ kind, values, totalPaise, problems, onChange }: CreditFieldsProps): ReactElement | null {
  const t = useTranslate()
  if (values.partyId === null) return null
  const spot = parseAmount(values.spotPaise)
  const left = totalPaise === null ? null : totalPaise - (spot.ok ? spot.paise : 0)
  return (
    <Stack>
      <PartySelector kind={kind} value={values.partyId} onChange={(partyId) => onChange({ partyId })} />
      <AmountField
        optional
        label={spotLabel(t, kind)}
        value={values.spotPaise}
        problem={problems.spotPaise}
        onChange={(spotPaise) => onChange({ spotPaise })}
      />
      {values.spotPaise !== '' && (
        <ModeChips
          label={t(kind === 'expense' ? 'ledger.payment.mode' : 'money.receivedBy')}
          value={values.spotMode}
          onChange={(spotMode) => onChange({ spotMode })}
        />
      )}
      {left !== null && (
        <MoneyFact
          label={t(left < 0 ? 'money.aboveBill' : `money.left.${kind}`)}
          testID="credit-left"
          amount={unsigned(paise(left))}
          tone={left === 0 ? 'green' : 'amber'}
        />
      )}
    </Stack>
  )
}
