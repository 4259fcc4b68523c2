import { AttendanceScreen } from '@/app/attendance/AttendanceScreen'
import { DayFormScreen } from '@/app/attendance/DayFormScreen'
import { MonthSheetScreen } from '@/app/attendance/MonthSheetScreen'
import { WorkCategoriesScreen } from '@/app/attendance/WorkCategoriesScreen'
import type { Screens } from '@/app/routes'

export const attendanceScreens: Screens = {
  Attendance: () => AttendanceScreen,
  DayForm: () => DayFormScreen,
  MonthSheet: () => MonthSheetScreen,
  WorkCategories: () => WorkCategoriesScreen,
}
