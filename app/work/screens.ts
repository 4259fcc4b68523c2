import type { Screens } from '@/app/routes'
import { AttendanceScreen } from '@/app/work/AttendanceScreen'
import { MarkFormScreen } from '@/app/work/MarkFormScreen'
import { MonthSheetScreen } from '@/app/work/MonthSheetScreen'
import { WorkCategoriesScreen } from '@/app/work/WorkCategoriesScreen'

export const workScreens: Screens = {
  Attendance: () => AttendanceScreen,
  MarkForm: () => MarkFormScreen,
  MonthSheet: () => MonthSheetScreen,
  WorkCategories: () => WorkCategoriesScreen,
}
