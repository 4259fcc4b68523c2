import { save } from '@/db/engine/changes'
import type { Plan } from '@/db/engine/commit'
import type { Reader } from '@/db/engine/reader'
import { partyAccounts } from '@/domain/parties/balances'
import { isToldApart } from '@/domain/parties/namesakes'
import { refuse } from '@/domain/refusals'
import type { Party } from '@/domain/schema/parties'
import { readPartyAccount } from '@/services/parties/accounts'

export const readParties = (db: Reader): Promise<readonly Party[]> => db.list('parties')

/** A second party of one name needs a note or phone number of its own. Only a settled account can be archived. */
export function saveParty(party: Party): Plan {
  return async (db) => {
    if (!isToldApart(party, await db.list('parties')))
      return refuse({ cause: 'badFields', problems: { name: 'nameTaken' } })
    const stored = await readPartyAccount(db, party.id)
    if (party.archived && !stored?.party.archived) {
      const [account] = partyAccounts([party], stored?.sums ?? [])
      if (account?.balancePaise !== 0) return refuse({ cause: 'notSettled' })
    }
    return [save('parties', party)]
  }
}
