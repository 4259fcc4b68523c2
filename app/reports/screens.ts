import { CompareScreen } from '@/app/reports/CompareScreen'
import { FinancialReportScreen } from '@/app/reports/FinancialReportScreen'
import { LabourByWorkScreen } from '@/app/reports/LabourByWorkScreen'
import { ReportsScreen } from '@/app/reports/ReportsScreen'
import { SpreadsheetsScreen } from '@/app/reports/SpreadsheetsScreen'
import type { Screens, TabScreens } from '@/app/routes'

export const reportsTab: TabScreens = { Reports: () => ReportsScreen }

export const reportsScreens: Screens = {
  Compare: () => CompareScreen,
  LabourByWork: () => LabourByWorkScreen,
  Spreadsheets: () => SpreadsheetsScreen,
  FinancialReport: () => FinancialReportScreen,
}
