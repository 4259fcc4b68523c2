import type { Screens, TabScreens } from '@/app/routes'
import { AdjustmentFormScreen } from '@/app/workers/AdjustmentFormScreen'
import { EarlierRateScreen } from '@/app/workers/EarlierRateScreen'
import { PayDayScreen } from '@/app/workers/PayDayScreen'
import { WorkerFormScreen } from '@/app/workers/WorkerFormScreen'
import { WorkersScreen } from '@/app/workers/WorkersScreen'

export const workersTab: TabScreens = { Workers: () => WorkersScreen }

export const workersScreens: Screens = {
  WorkerForm: () => WorkerFormScreen,
  PayDay: () => PayDayScreen,
  EarlierRateForm: () => EarlierRateScreen,
  AdjustmentForm: () => AdjustmentFormScreen,
}
