import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { Notice } from '@/components/layout/Notice'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { lastBackupLabel } from '@/i18n/backupLabels'
import { readBackupStatus } from '@/services/backup/backup'
import { useToday } from '@/store/today'

/** Nothing, unless a backup is due. */
export function BackupReminder(): ReactElement | null {
  const t = useTranslate()
  const navigation = useNavigation()
  const today = useToday()
  const status = useQuery(readBackupStatus, today)
  if (!status?.due) return null
  return (
    <Notice
      testID="backup-reminder"
      icon="shield"
      title={t('backup.behind')}
      message={lastBackupLabel(t, status, today)}
      actions={[{ label: t('backup.make'), onPress: () => navigation.navigate('Backup') }]}
    />
  )
}
