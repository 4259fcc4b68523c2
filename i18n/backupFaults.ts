import type { BackupFault } from '@/domain/backup/readBackup'
import type { Translate } from '@/i18n/translator'

export function backupFaultMessage(t: Translate, fault: BackupFault): string {
  return t(`backup.faults.${fault.cause}`, {
    ...fault,
    table: 'table' in fault ? t(`backup.tables.${fault.table}`) : '',
  })
}
