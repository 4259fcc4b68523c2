import type { RowProps } from '@/components/layout/Row'
import { Balance } from '@/components/text/Money'
import { standingOf } from '@/domain/accounts/accounts'
import type { PartyAccount } from '@/domain/parties/balances'
import { ownPartyHint } from '@/domain/parties/namesakes'
import type { Party } from '@/domain/schema/parties'
import { partyHint } from '@/i18n/partyLabels'
import type { Translate } from '@/i18n/translator'

/** What a list or a picker shows beside a party's name. */
export function partyRowParts(
  t: Translate,
  { party, balancePaise }: PartyAccount,
  everyone: readonly Party[],
): Pick<RowProps, 'icon' | 'tone' | 'caption' | 'trailing'> {
  return {
    icon: 'shop',
    tone: party.archived ? 'slate' : 'blue',
    caption: partyHint(t, party, everyone) || ownPartyHint(party),
    trailing: <Balance balance={balancePaise} words={t(`parties.standings.${standingOf(balancePaise)}`)} />,
  }
}
