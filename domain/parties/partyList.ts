import sortBy from 'lodash/sortBy'

import { standingOf } from '@/domain/accounts/accounts'
import { nameMatches, sortByName } from '@/domain/names'
import type { PartyAccount } from '@/domain/parties/balances'

export const PARTY_FILTERS = ['all', 'due', 'advance', 'archived'] as const
export type PartyFilter = (typeof PARTY_FILTERS)[number]

/** An archived party comes back into the lists if a correction unsettles its account. */
const isPartyListed = ({ party, balancePaise }: PartyAccount): boolean => !party.archived || balancePaise !== 0

/** Unsettled accounts first, each group by name. A search also finds archived ones, since they are asked for by name. */
export function listParties(
  accounts: readonly PartyAccount[],
  filter: PartyFilter = 'all',
  search = '',
): PartyAccount[] {
  const searching = search.trim() !== ''
  const listed = accounts.filter((account) => {
    const { name, note, phone, archived } = account.party
    if (searching && ![name, note, phone].some((text) => text && nameMatches(text, search))) return false
    if (filter === 'all') return searching || isPartyListed(account)
    return filter === 'archived' ? archived : standingOf(account.balancePaise) === filter
  })
  return sortBy(
    sortByName(listed, ({ party }) => party.name),
    ({ balancePaise }) => balancePaise === 0,
  )
}
