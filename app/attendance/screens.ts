import { WorkCategoriesScreen } from '@/app/attendance/WorkCategoriesScreen'
import type { Screens } from '@/app/routes'

export const attendanceScreens: Screens = { WorkCategories: () => WorkCategoriesScreen }
