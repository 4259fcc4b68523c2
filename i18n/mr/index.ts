import { attendance } from '@/i18n/mr/attendance'
import { backup } from '@/i18n/mr/backup'
import { dayBook } from '@/i18n/mr/dayBook'
import { documents } from '@/i18n/mr/documents'
import { farms } from '@/i18n/mr/farms'
import { general } from '@/i18n/mr/general'
import { home } from '@/i18n/mr/home'
import { ledger } from '@/i18n/mr/ledger'
import { livestock } from '@/i18n/mr/livestock'
import { lock } from '@/i18n/mr/lock'
import { money } from '@/i18n/mr/money'
import { parties } from '@/i18n/mr/parties'
import { refusals } from '@/i18n/mr/refusals'
import { reports } from '@/i18n/mr/reports'
import { settings } from '@/i18n/mr/settings'
import { terms } from '@/i18n/mr/terms'
import { workers } from '@/i18n/mr/workers'

export const mr = {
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
