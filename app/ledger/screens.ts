import { AdjustmentFormScreen } from '@/app/ledger/AdjustmentFormScreen'
import { LedgerScreen } from '@/app/ledger/LedgerScreen'
import { PaymentFormScreen } from '@/app/ledger/PaymentFormScreen'
import type { Screens } from '@/app/routes'

export const ledgerScreens: Screens = {
  Ledger: () => LedgerScreen,
  PaymentForm: () => PaymentFormScreen,
  AdjustmentForm: () => AdjustmentFormScreen,
}
