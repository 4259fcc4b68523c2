import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'

import { CreditLine } from '@/app/home/CreditLine'
import { DraftNotices } from '@/app/home/DraftNotices'
import { HomeTiles } from '@/app/home/HomeTiles'
import { QuickAdds } from '@/app/home/QuickAdds'
import { RecentLines } from '@/app/home/RecentLines'
import { SeasonCard } from '@/app/home/SeasonCard'
import { useLikelyScreens } from '@/app/home/useLikelyScreens'
import { BackupReminder } from '@/components/backup/BackupReminder'
import { Notice } from '@/components/layout/Notice'
import { Row } from '@/components/layout/Row'
import { Screen } from '@/components/layout/Screen'
import { useIsLargeText } from '@/components/text/fonts'
import { stepPeriod, type NamedPeriod } from '@/domain/periods'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { dayLabel, weekdayLabel } from '@/i18n/dates'
import { readHome } from '@/services/home'
import { useToday } from '@/store/today'

export function HomeScreen(): ReactElement {
  const t = useTranslate()
  const isLargeText = useIsLargeText()
  const navigation = useNavigation()
  const today = useToday()
  // Null follows the leading season, also into a new one at midnight.
  const [chosen, setChosen] = useState<NamedPeriod | null>(null)
  const home = useQuery(readHome, chosen, today)
  useLikelyScreens()

  function step(by: -1 | 1): void {
    if (!home) return
    const next = stepPeriod(chosen ?? home.leading, by)
    if (next.from <= home.latestSeason.from) setChosen(next.from === home.leading.from ? null : next)
  }

  return (
    <Screen
      tab
      title={t('common.appName')}
      subtitle={`${weekdayLabel(t, today)}, ${dayLabel(t, today)}`}
      actions={[{ label: t('common.settings'), icon: 'settings', onPress: () => navigation.navigate('Settings') }]}
    >
      {home?.hasFarm === false && (
        <Row icon="sprout" title={t('home.firstFarm')} onPress={() => navigation.navigate('FarmForm')} />
      )}
      {home?.futureDay && (
        <Notice
          tone="red"
          icon="clock"
          title={t('home.wrongDateTitle')}
          message={t('home.wrongDateMessage', { latest: dayLabel(t, home.futureDay), today: dayLabel(t, today) })}
        />
      )}
      {isLargeText && <QuickAdds />}
      <SeasonCard home={home} onStep={step} />
      {!isLargeText && <QuickAdds />}
      {home && (
        <>
          <HomeTiles {...home.dues} livestockNetPaise={home.livestockNetPaise} />
          {home.credit && <CreditLine {...home.credit} />}
          <DraftNotices />
          <BackupReminder />
          <RecentLines />
        </>
      )}
    </Screen>
  )
}
