import type { ReactElement } from 'react'

import { Notice } from '@/components/layout/Notice'
import type { Party } from '@/domain/schema/parties'
import { useTranslate } from '@/hooks/useLanguage'
import { partyLabel } from '@/i18n/partyLabels'

interface NamesakesProps {
  namesakes: readonly Party[]
  everyone: readonly Party[]
  /** What tapping a namesake does: it is chosen for the form, or its ledger opens. */
  offer: 'useExisting' | 'openExisting'
  onChoose: (party: Party) => void
}

/** Shown under a name that is already in use: the way to those who have it, and how to add another. */
export function Namesakes({ namesakes, everyone, offer, onChoose }: NamesakesProps): ReactElement {
  const t = useTranslate()
  return (
    <Notice
      testID="namesakes"
      title={t('problems.nameTaken')}
      message={t('parties.namesake')}
      actions={namesakes.map((party) => ({
        label: t(`parties.${offer}`, { name: partyLabel(t, everyone, party.id) }),
        onPress: () => onChoose(party),
      }))}
    />
  )
}
