import { PartiesScreen } from '@/app/parties/PartiesScreen'
import { PartyFormScreen } from '@/app/parties/PartyFormScreen'
import { PartyLedgerScreen } from '@/app/parties/PartyLedgerScreen'
import { PartyPaymentScreen } from '@/app/parties/PartyPaymentScreen'
import { PartyStatementScreen } from '@/app/parties/PartyStatementScreen'
import type { Screens } from '@/app/routes'

export const partiesScreens: Screens = {
  Parties: () => PartiesScreen,
  PartyForm: () => PartyFormScreen,
  PartyLedger: () => PartyLedgerScreen,
  PartyPaymentForm: () => PartyPaymentScreen,
  PartyStatement: () => PartyStatementScreen,
}
