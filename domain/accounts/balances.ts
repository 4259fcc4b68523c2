import { accountOf, type Movement } from '@/domain/accounts/accounts'
import type { Day } from '@/domain/days'
import { paise, type Paise } from '@/domain/money'

export function balanceWith(balance: Paise, movement: Movement): Paise {
  return paise(balance + accountOf([movement]).balancePaise)
}

/** Today's balance had a stored line never been made. A line dated after today is not in it to begin with. */
export function balanceWithout(balance: Paise, line: Movement & { date: Day }, today: Day): Paise {
  return line.date > today ? balance : paise(balance - accountOf([line]).balancePaise)
}
