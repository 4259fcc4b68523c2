import type { Screens, TabScreens } from '@/app/routes'
import { EarlierRateScreen } from '@/app/workers/EarlierRateScreen'
import { WorkerFormScreen } from '@/app/workers/WorkerFormScreen'
import { WorkersScreen } from '@/app/workers/WorkersScreen'

export const workersTab: TabScreens = { Workers: () => WorkersScreen }

export const workersScreens: Screens = {
  WorkerForm: () => WorkerFormScreen,
  EarlierRateForm: () => EarlierRateScreen,
}
