import type { ReactElement } from 'react'

import { PeriodPicker } from '@/components/controls/PeriodPicker'
import type { NamedPeriod } from '@/domain/periods'
import { useQuery } from '@/hooks/useQuery'
import { readSeasons } from '@/services/reports/seasons'
import { setReportPeriod, useChosenReportPeriod } from '@/store/reportPeriod'
import { useToday } from '@/store/today'

/** The period that the reports share: the season that Home leads with, until the farmer chooses another. */
export function useReportPeriod(): NamedPeriod | undefined {
  const seasons = useQuery(readSeasons, useToday())
  return useChosenReportPeriod() ?? seasons?.leading
}

export function ReportPeriodPicker({ period }: { period: NamedPeriod }): ReactElement {
  const seasons = useQuery(readSeasons, useToday())
  // Seed bought for next season's crop counts in next season.
  const lastDay = period.kind === 'season' ? seasons?.latest.from : undefined
  return <PeriodPicker value={period} onChange={setReportPeriod} lastDay={lastDay} />
}
