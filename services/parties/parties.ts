import { save } from '@/db/engine/changes'
import type { Plan } from '@/db/engine/commit'
import type { Reader } from '@/db/engine/reader'
import { isToldApart } from '@/domain/parties/namesakes'
import { refuse } from '@/domain/refusals'
import type { Party } from '@/domain/schema/parties'
import { readPartyAccount } from '@/services/parties/accounts'

export const readParties = (db: Reader): Promise<readonly Party[]> => db.list('parties')

/** A second party of one name is refused until its note or phone number tells it apart. */
export function saveParty(party: Party): Plan {
  return async (db) =>
    isToldApart(party, await db.list('parties'))
      ? [save('parties', party)]
      : refuse({ cause: 'badFields', problems: { name: 'nameTaken' } })
}

/** Only a settled account can be archived. */
export function archiveParty(id: string, archived: boolean): Plan {
  return async (db) => {
    const account = await readPartyAccount(db, id)
    if (!account) return refuse({ cause: 'gone', table: 'parties' })
    if (archived && account.balancePaise !== 0) return refuse({ cause: 'notSettled' })
    return [save('parties', { ...account.party, archived })]
  }
}
