import { LedgerScreen } from '@/app/accounts/LedgerScreen'
import { PaymentFormScreen } from '@/app/accounts/PaymentFormScreen'
import { StatementScreen } from '@/app/accounts/StatementScreen'
import type { Screens } from '@/app/routes'

export const accountsScreens: Screens = {
  Ledger: () => LedgerScreen,
  PaymentForm: () => PaymentFormScreen,
  Statement: () => StatementScreen,
}
