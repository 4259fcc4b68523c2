import type { BackupFault } from '@/domain/backup/faults'
import type { Translate } from '@/i18n/translator'

type NextStep = 'otherFile' | 'getAgain' | 'earlier' | 'update'

const NEXT_STEPS: Record<BackupFault['cause'], NextStep> = {
  empty: 'getAgain',
  unreadable: 'getAgain',
  cutShort: 'getAgain',
  tooLarge: 'otherFile',
  notText: 'otherFile',
  notOurs: 'otherFile',
  newer: 'update',
  badSettings: 'earlier',
  missingTable: 'earlier',
  badValue: 'earlier',
  danglingReference: 'earlier',
  repeatedId: 'earlier',
  repeatedValues: 'earlier',
}

/** A field's own name means nothing to a farmer, but its ending says what kind of value it holds. */
function wordsFor(fault: BackupFault): BackupFault['cause'] | 'badAmount' | 'badDate' {
  if (fault.cause !== 'badValue') return fault.cause
  return fault.field.endsWith('Paise') ? 'badAmount' : /date$/i.test(fault.field) ? 'badDate' : 'badValue'
}

export function backupFaultMessage(t: Translate, fault: BackupFault): string {
  return t(`backup.faults.${wordsFor(fault)}`, {
    ...fault,
    table: 'table' in fault ? t(`backup.tables.${fault.table}`) : '',
  })
}

/** What to do about a file that was refused. */
export const backupFaultAdvice = (t: Translate, { cause }: BackupFault): string =>
  t(`backup.nextSteps.${NEXT_STEPS[cause]}`)
