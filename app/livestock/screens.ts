import { AnimalFormScreen } from '@/app/livestock/AnimalFormScreen'
import { AnimalScreen } from '@/app/livestock/AnimalScreen'
import { DepartureFormScreen } from '@/app/livestock/DepartureFormScreen'
import { LivestockResultScreen } from '@/app/livestock/LivestockResultScreen'
import { LivestockScreen } from '@/app/livestock/LivestockScreen'
import type { Screens, TabScreens } from '@/app/routes'

export const livestockTab: TabScreens = { Livestock: () => LivestockScreen }

export const livestockScreens: Screens = {
  Animal: () => AnimalScreen,
  AnimalForm: () => AnimalFormScreen,
  DepartureForm: () => DepartureFormScreen,
  LivestockResult: () => LivestockResultScreen,
}
