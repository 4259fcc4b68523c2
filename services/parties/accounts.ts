import type { Reader } from '@/db/engine/reader'
import { tallyDealings } from '@/db/queries/parties/dealings'
import { FIRST_DAY, LAST_DAY, type Day } from '@/domain/days'
import { partyAccounts, type PartyAccount } from '@/domain/parties/balances'

/** Every party's balance, in the order added: from all saved records, or from those dated up to `lastDay`. */
export function readPartyAccounts(db: Reader, lastDay: Day = LAST_DAY): Promise<PartyAccount[]> {
  const memo = { name: 'partyAccounts', variant: lastDay, from: ['parties', 'partyPayments', 'transactions'] } as const
  return db.remember(memo, async () => {
    const everyone = await db.list('parties')
    if (everyone.length === 0) return []
    return partyAccounts(everyone, await tallyDealings(db, { period: { from: FIRST_DAY, to: lastDay } }))
  })
}

export async function readPartyAccount(db: Reader, id: string): Promise<PartyAccount | null> {
  return (await readPartyAccounts(db)).find(({ party }) => party.id === id) ?? null
}
