import { attendance } from '@/i18n/en/attendance'
import { backup } from '@/i18n/en/backup'
import { dayBook } from '@/i18n/en/dayBook'
import { documents } from '@/i18n/en/documents'
import { farms } from '@/i18n/en/farms'
import { general } from '@/i18n/en/general'
import { home } from '@/i18n/en/home'
import { ledger } from '@/i18n/en/ledger'
import { livestock } from '@/i18n/en/livestock'
import { lock } from '@/i18n/en/lock'
import { money } from '@/i18n/en/money'
import { parties } from '@/i18n/en/parties'
import { refusals } from '@/i18n/en/refusals'
import { reports } from '@/i18n/en/reports'
import { settings } from '@/i18n/en/settings'
import { terms } from '@/i18n/en/terms'
import { workers } from '@/i18n/en/workers'

export const en = {
  ...general,
  ...terms,
  attendance,
  backup,
  dayBook,
  documents,
  farms,
  home,
  ledger,
  livestock,
  lock,
  money,
  parties,
  refusals,
  reports,
  settings,
  workers,
}
