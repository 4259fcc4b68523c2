import type { Screens, TabScreens } from '@/app/routes'
import { AdjustmentFormScreen } from '@/app/workers/AdjustmentFormScreen'
import { EarlierRateScreen } from '@/app/workers/EarlierRateScreen'
import { PayDayScreen } from '@/app/workers/PayDayScreen'
import { WorkerFormScreen } from '@/app/workers/WorkerFormScreen'
import { WorkerLedgerScreen } from '@/app/workers/WorkerLedgerScreen'
import { WorkerPaymentScreen } from '@/app/workers/WorkerPaymentScreen'
import { WorkersScreen } from '@/app/workers/WorkersScreen'
import { WorkerStatementScreen } from '@/app/workers/WorkerStatementScreen'

export const workersTab: TabScreens = { Workers: () => WorkersScreen }

export const workersScreens: Screens = {
  WorkerForm: () => WorkerFormScreen,
  Ledger: () => WorkerLedgerScreen,
  PaymentForm: () => WorkerPaymentScreen,
  Statement: () => WorkerStatementScreen,
  PayDay: () => PayDayScreen,
  EarlierRateForm: () => EarlierRateScreen,
  AdjustmentForm: () => AdjustmentFormScreen,
}
