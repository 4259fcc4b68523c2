import groupBy from 'lodash/groupBy'
import sortBy from 'lodash/sortBy'
import sumBy from 'lodash/sumBy'

import { sumMovements, type Movement } from '@/domain/accounts/accounts'
import type { EntryKind, PaymentDirection } from '@/domain/choices'
import { paise, sumPaise, type Paise } from '@/domain/money'
import { sortByName } from '@/domain/names'
import type { Party } from '@/domain/schema/parties'

/** An entry's kind or a payment's direction: the four ways in which a party's balance moves. */
type Dealing = EntryKind | PaymentDirection

/** Goods or money that the farmer takes add to what is owed, as wages earned do. What the farmer gives pays it off. */
export function dealingMovement(dealing: Dealing, amountPaise: Paise): Movement {
  return { part: dealing === 'expense' || dealing === 'received' ? 'earned' : 'paid', amountPaise }
}

/** All of one party's records of one dealing, added up. */
export interface DealingSum {
  partyId: string
  dealing: Dealing
  amountPaise: Paise
  count: number
}

export interface PartyAccount {
  party: Party
  /** Above zero when the farmer owes. */
  balancePaise: Paise
  sums: readonly DealingSum[]
}

export function partyAccounts(everyone: readonly Party[], allSums: readonly DealingSum[]): PartyAccount[] {
  const sumsOf = new Map(Object.entries(groupBy(allSums, 'partyId')))
  return everyone.map((party) => {
    const sums = sumsOf.get(party.id) ?? []
    const moved = sumMovements(sums.map(({ dealing, amountPaise }) => dealingMovement(dealing, amountPaise)))
    return { party, sums, balancePaise: paise((party.openingPaise ?? 0) + moved.balancePaise) }
  })
}

export interface Credit {
  toPayPaise: Paise
  toReceivePaise: Paise
}

/** Kept apart, so that what a trader owes never hides what a shop is owed. */
export function totalCredit(accounts: readonly Pick<PartyAccount, 'balancePaise'>[]): Credit {
  return {
    toPayPaise: sumPaise(accounts, ({ balancePaise }) => Math.max(balancePaise, 0)),
    toReceivePaise: sumPaise(accounts, ({ balancePaise }) => Math.max(-balancePaise, 0)),
  }
}

/** Those with the most entries of `kind` first, and then those with the most records of any sort. */
export function mostUsedFirst(accounts: readonly PartyAccount[], kind?: EntryKind): PartyAccount[] {
  return sortBy(
    sortByName(accounts, ({ party }) => party.name),
    ({ sums }) => -(sums.find(({ dealing }) => dealing === kind)?.count ?? 0),
    ({ sums }) => -sumBy(sums, 'count'),
  )
}
