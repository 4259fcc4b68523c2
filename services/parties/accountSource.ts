import sumBy from 'lodash/sumBy'

import { tallyDealings } from '@/db/queries/parties/dealings'
import { findPartyDateBehind, selectPartyRecords, tallyPartyLedger } from '@/db/queries/parties/ledgerRecords'
import { partyMovements, partySums, type PartyDetail } from '@/domain/parties/movements'
import { ALL_TIME } from '@/domain/periods'
import type { Party } from '@/domain/schema/parties'
import { partyWording } from '@/i18n/partyWording'
import type { AccountSource } from '@/services/accounts/source'
import { readPartyAccounts } from '@/services/parties/accounts'
import { readParties } from '@/services/parties/parties'

/** How the shared ledger, payment form and statement read a party's account. */
export const partySource: AccountSource<Party, PartyDetail> = {
  list: readParties,
  movements: async (db, party, period, today) =>
    partyMovements(party, await selectPartyRecords(db, party.id, period), period, today),
  sums: async (db, party, period) => partySums(party, await tallyPartyLedger(db, party.id, period), period),
  dateBehind: findPartyDateBehind,
  lastDate: (db, party) => findPartyDateBehind(db, party?.id, ALL_TIME, 0),
  async countLines(db, party, period) {
    const sums = await tallyDealings(db, { partyId: party?.id, period })
    return ({ id }) => sumBy(sums, ({ partyId, count }) => (partyId === id ? count : 0))
  },
  balances: (db, day) => readPartyAccounts(db, day),
  wording: partyWording,
}
