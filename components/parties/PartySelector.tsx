import type { ReactElement } from 'react'

import { Selector } from '@/components/controls/Selector'
import { useChooseParty } from '@/components/parties/useChooseParty'
import type { EntryKind } from '@/domain/choices'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { partyLabel } from '@/i18n/partyLabels'
import { readParties } from '@/services/parties/parties'

/** The party that an entry is on credit with. Tapping it picks or adds another. */
export function PartySelector({
  kind,
  value,
  onChange,
}: {
  kind?: EntryKind
  value: string | null
  onChange: (partyId: string) => void
}): ReactElement {
  const t = useTranslate()
  const everyone = useQuery(readParties) ?? []
  const chooseParty = useChooseParty()

  async function choose(): Promise<void> {
    const id = await chooseParty({ kind, chosenId: value })
    if (id !== null) onChange(id)
  }

  return (
    <Selector
      testID="party"
      label={t('parties.party')}
      icon="shop"
      value={partyLabel(t, everyone, value) || t('common.choose')}
      onPress={choose}
    />
  )
}
