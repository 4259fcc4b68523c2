import type { ReactElement } from 'react'

import type { DailyBackup } from '@/components/backup/useDailyBackup'
import { Notice } from '@/components/layout/Notice'
import { useTranslate } from '@/hooks/useLanguage'
import { nearDayLabel } from '@/i18n/dates'
import { useToday } from '@/store/today'

/** Offers the daily backup, says that it is on, or says why it is failing. */
export function DailyBackupNotice({ daily, mayDecline }: { daily: DailyBackup; mayDecline?: boolean }): ReactElement {
  const t = useTranslate()
  const today = useToday()
  const { folderName: folder, lastDay, problem } = daily
  const choose = {
    label: t(folder === null ? 'backup.daily.choose' : 'backup.daily.change'),
    onPress: daily.chooseFolder,
  }
  const turnOff = { label: t('backup.daily.turnOff'), onPress: daily.decline }

  if (folder === null) {
    return (
      <Notice
        testID="daily-backup-offer"
        tone="teal"
        icon="folder"
        title={t('backup.daily.offer')}
        message={t('backup.daily.offerMessage')}
        actions={mayDecline ? [choose, { label: t('backup.daily.notNow'), onPress: daily.decline }] : [choose]}
      />
    )
  }
  if (problem) {
    const retry = { label: t('common.retry'), onPress: daily.retry }
    return (
      <Notice
        testID="daily-backup-problem"
        tone="red"
        icon="warning"
        title={t('backup.daily.stopped')}
        message={t(`backup.daily.problems.${problem}`, { folder })}
        actions={problem === 'failed' ? [retry, choose] : problem === 'lostFolder' ? [choose, turnOff] : [turnOff]}
      />
    )
  }
  return (
    <Notice
      testID="daily-backup"
      tone="teal"
      icon="folder"
      title={t('backup.daily.isOn', { folder })}
      message={lastDay ? t('backup.daily.last', { date: nearDayLabel(t, lastDay, today) }) : undefined}
      actions={[choose, turnOff]}
    />
  )
}
