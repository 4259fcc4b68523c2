import { FinancialReportScreen } from '@/app/documents/FinancialReportScreen'
import { StatementScreen } from '@/app/documents/StatementScreen'
import type { Screens } from '@/app/routes'

export const documentsScreens: Screens = {
  Statement: () => StatementScreen,
  FinancialReport: () => FinancialReportScreen,
}
