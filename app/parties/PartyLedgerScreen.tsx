import type { ReactElement } from 'react'

import { AccountLedger } from '@/app/accounts/AccountLedger'
import type { LineLook } from '@/app/accounts/LineRow'
import { PartyButtons } from '@/app/parties/PartyButtons'
import type { RouteProps } from '@/app/routes'
import { KIND_TONES } from '@/components/icons/looks'
import { openPartyPayment } from '@/components/parties/openPartyPayment'
import type { Tone } from '@/constants/tokens'
import type { LedgerLine } from '@/domain/accounts/ledger'
import { changeOfOutstanding, type PartyDetail } from '@/domain/parties/movements'
import { namesakesOf } from '@/domain/parties/namesakes'
import { useTranslate } from '@/hooks/useLanguage'
import { noteOpening } from '@/i18n/dayBookLines'
import { partySource } from '@/services/parties/accountSource'

function toneOf(line: PartyDetail): Tone {
  if (line.type === 'entries') return KIND_TONES[line.entries[0].kind]
  return line.type === 'payment' ? 'blue' : 'slate'
}

function lookOf(line: LedgerLine<PartyDetail>): LineLook {
  const tone = toneOf(line)
  return { tone, changePaise: changeOfOutstanding(line), changeTone: tone }
}

export function PartyLedgerScreen({ route, navigation }: RouteProps<'PartyLedger'>): ReactElement {
  const { partyId } = route.params
  const t = useTranslate()
  const edit = (): void => navigation.navigate('PartyForm', { id: partyId })

  function open(line: PartyDetail): void {
    if (line.type === 'entries') navigation.navigate('EntryForm', { id: line.entries[0].id })
    else if (line.type === 'payment') openPartyPayment(navigation, line)
    else edit()
  }

  return (
    <AccountLedger
      source={partySource}
      holderId={partyId}
      accent="blue"
      terms={({ holder, everyone }) => [
        // A namesake's note is in the header already.
        namesakesOf(holder, everyone).length > 0 ? '' : noteOpening(holder.note),
        holder.archived ? t('parties.archived') : '',
      ]}
      lookOf={lookOf}
      onOpen={open}
      onShare={(period) => navigation.navigate('PartyStatement', { partyId, period })}
      onEdit={edit}
      footer={(party, { balancePaise }) => <PartyButtons party={party} balance={balancePaise} />}
    />
  )
}
