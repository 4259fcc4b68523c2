import type { BackupStatus } from '@/domain/backup/status'
import { dayAt, type Day, type Moment } from '@/domain/days'
import { dayLabel, nearDayLabel } from '@/i18n/dates'
import type { Translate } from '@/i18n/translator'

export function lastBackupLabel(t: Translate, { lastDay }: BackupStatus, today: Day): string {
  return lastDay ? t('backup.last', { date: nearDayLabel(t, lastDay, today) }) : t('backup.never')
}

/** 10 Jul 2025, 14:05. Two backups or restores of one day differ only by the time. */
export function momentLabel(t: Translate, moment: Moment): string {
  const date = new Date(moment)
  return `${dayLabel(t, dayAt(date))}, ${date.getHours()}:${String(date.getMinutes()).padStart(2, '0')}`
}
