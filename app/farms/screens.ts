import { CropFormScreen } from '@/app/farms/CropFormScreen'
import { CropScreen } from '@/app/farms/CropScreen'
import { FarmFormScreen } from '@/app/farms/FarmFormScreen'
import { FarmScreen } from '@/app/farms/FarmScreen'
import { FarmsScreen } from '@/app/farms/FarmsScreen'
import type { Screens, TabScreens } from '@/app/routes'

export const farmsTab: TabScreens = { Farms: () => FarmsScreen }

export const farmsScreens: Screens = {
  Farm: () => FarmScreen,
  FarmForm: () => FarmFormScreen,
  Crop: () => CropScreen,
  CropForm: () => CropFormScreen,
}
