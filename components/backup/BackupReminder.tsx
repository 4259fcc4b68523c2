import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { DailyBackupNotice } from '@/components/backup/DailyBackupNotice'
import { useDailyBackup } from '@/components/backup/useDailyBackup'
import { Notice } from '@/components/layout/Notice'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { lastBackupLabel } from '@/i18n/backupLabels'
import { readBackupStatus } from '@/services/backup/backup'
import { useToday } from '@/store/today'

/** Home's notices: the daily backup while it is on offer or failing, and the reminder when one by hand is due. */
export function BackupReminder(): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const today = useToday()
  const status = useQuery(readBackupStatus, today)
  const daily = useDailyBackup()
  return (
    <>
      {(daily?.problem || daily?.isOffered) && <DailyBackupNotice daily={daily} mayDecline />}
      {status?.due && (
        <Notice
          testID="backup-reminder"
          icon="shield"
          title={t(daily?.folder ? 'backup.onlyOnPhone' : 'backup.behind')}
          message={lastBackupLabel(t, status, today)}
          actions={[{ label: t('backup.make'), onPress: () => navigation.navigate('Backup') }]}
        />
      )}
    </>
  )
}
