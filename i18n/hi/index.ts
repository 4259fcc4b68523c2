import { attendance } from '@/i18n/hi/attendance'
import { backup } from '@/i18n/hi/backup'
import { dayBook } from '@/i18n/hi/dayBook'
import { documents } from '@/i18n/hi/documents'
import { farms } from '@/i18n/hi/farms'
import { general } from '@/i18n/hi/general'
import { home } from '@/i18n/hi/home'
import { ledger } from '@/i18n/hi/ledger'
import { livestock } from '@/i18n/hi/livestock'
import { lock } from '@/i18n/hi/lock'
import { money } from '@/i18n/hi/money'
import { parties } from '@/i18n/hi/parties'
import { refusals } from '@/i18n/hi/refusals'
import { reports } from '@/i18n/hi/reports'
import { settings } from '@/i18n/hi/settings'
import { terms } from '@/i18n/hi/terms'
import { workers } from '@/i18n/hi/workers'

export const hi = {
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
