import { useState, type ReactElement } from 'react'

import { CutFields } from '@/app/entries/CutFields'
import { QuantityFields } from '@/app/entries/QuantityFields'
import { ShareFields } from '@/app/entries/ShareFields'
import type { EntryFormState } from '@/app/entries/useEntryForm'
import { Chip } from '@/components/controls/Chips'
import { CreditChip, CreditFields } from '@/components/entries/CreditFields'
import type { IconName } from '@/components/icons/icons'
import { Card } from '@/components/layout/Card'
import { Wrap } from '@/components/layout/Layout'
import { PartySelector } from '@/components/parties/PartySelector'
import { canHave, isOpen, toggled, type FormPart } from '@/domain/entries/entryValues'
import { sumOfLines } from '@/domain/entries/parseBill'
import { shareableCrops } from '@/domain/entries/shares'
import { paise } from '@/domain/money'
import { useTranslate } from '@/hooks/useLanguage'
import type { Directory } from '@/i18n/labels'

const ICONS = { quantity: 'compare', cuts: 'cut', shares: 'split' } as const satisfies Record<FormPart, IconName>

interface BillFieldsProps {
  form: EntryFormState
  directory: Directory
  /** One entry of a larger bill takes no cuts, shares or payment of its own. */
  alone: boolean
}

/** The chips that open the rest of a bill, and the parts that are open. */
export function BillFields({ form, directory, alone }: BillFieldsProps): ReactElement {
  const t = useTranslate()
  const { values, totalPaise } = form
  const { kind, partyId } = values
  const [lastTapped, setLastTapped] = useState<FormPart>()
  const credit = { kind, values, onChange: form.set }
  const cutPaise = isOpen(values, 'cuts') ? sumOfLines(values.cuts) : 0
  const canShare = values.shares.length > 0 || shareableCrops(directory).length > 1

  function toggle(part: FormPart): void {
    setLastTapped(part)
    form.set((old) => toggled(old, part))
  }

  const chip = (part: FormPart): ReactElement | false =>
    canHave(values, part) && (
      <Chip
        label={t(`money.parts.${part}`)}
        icon={ICONS[part]}
        pill
        tone="blue"
        role="switch"
        chosen={isOpen(values, part)}
        onPress={() => toggle(part)}
      />
    )

  return (
    <>
      <Wrap gap="xs">
        <CreditChip {...credit} />
        {chip('quantity')}
        {!alone && chip('cuts')}
        {!alone && canShare && chip('shares')}
      </Wrap>
      {isOpen(values, 'quantity') && (
        <QuantityFields
          form={form}
          autoFocus={values.quantity === '' && (lastTapped === 'quantity' || values.ratePaise !== '')}
        />
      )}
      {isOpen(values, 'cuts') && <CutFields form={form} />}
      {isOpen(values, 'shares') && <ShareFields form={form} directory={directory} />}
      {partyId !== null && alone && (
        <PartySelector kind={kind} value={partyId} onChange={(id) => form.set({ partyId: id })} />
      )}
      {partyId !== null && !alone && (
        <Card>
          <CreditFields
            {...credit}
            problems={form.problems}
            totalPaise={totalPaise === null || cutPaise > totalPaise ? null : paise(totalPaise - cutPaise)}
          />
        </Card>
      )}
    </>
  )
}
