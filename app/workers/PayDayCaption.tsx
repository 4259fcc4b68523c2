import type { ReactElement } from 'react'

import type { PayDayLine } from '@/app/workers/usePayDay'
import { STANDING_TONES } from '@/components/text/Money'
import { Txt } from '@/components/text/Txt'
import { balanceWith, standingOf } from '@/domain/accounts/accounts'
import { yearOf, type Day } from '@/domain/days'
import { formatMoney, formatMoneyShort, paise, unsigned, ZERO } from '@/domain/money'
import type { Owed } from '@/domain/workers/payDay'
import { hasLeft } from '@/domain/workers/roster'
import { useTranslate } from '@/hooks/useLanguage'
import { measuresLabel } from '@/i18n/accountWording'
import { dayLabel, shortDayLabel } from '@/i18n/dates'
import { daysLabel, joined, workLabel } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'
import { kindLabel } from '@/i18n/workerLabels'
import { useToday } from '@/store/today'

function sinceLabel(t: Translate, { worker, lastPaidOn, daysWorked, counted }: Owed, today: Day): string {
  const works = counted.flatMap(({ work, measures }) => [work && workLabel(t, work), measuresLabel(t, measures)])
  const date = lastPaidOn && (yearOf(lastPaidOn) === yearOf(today) ? shortDayLabel : dayLabel)(t, lastPaidOn)
  if (worker.kind === 'daily' && daysWorked > 0) {
    const days = daysLabel(t, daysWorked)
    return joined(
      date ? t('workers.payDay.workedSince', { days, date }) : t('workers.payDay.workedUnpaid', { days }),
      ...works,
    )
  }
  // With the last payment's date beside them, heads or weights would take a second line.
  if (worker.kind === 'daily' && works.length > 0 && date) return joined(...works)
  const paid = date ? t('workers.payDay.lastPaid', { date }) : t('workers.payDay.neverPaid')
  return joined(worker.kind !== 'daily' && kindLabel(t, worker), ...works, paid)
}

/** What a line says under the name: what is wrong with it, else what its amount leaves, else what it is for. */
export function PayDayCaption({ owed, read }: PayDayLine): ReactElement {
  const t = useTranslate()
  const today = useToday()
  const { ticked, recovery } = read.line
  if (ticked && read.problem) {
    return (
      <Txt variant="small" ink="red" role="alert">
        {t(`problems.${read.problem}`)}
      </Txt>
    )
  }
  const paidPaise = read.paise ?? ZERO
  if (recovery && paidPaise <= recovery.earnedPaise) {
    const [earned, keep, pay] = [recovery.earnedPaise, paise(recovery.earnedPaise - paidPaise), paidPaise].map(
      formatMoneyShort,
    )
    return (
      <Txt variant="small" ink={STANDING_TONES.advance}>
        {t('workers.payDay.recovery', { earned, keep, pay })}
      </Txt>
    )
  }
  const left = balanceWith(owed.balancePaise, { part: 'paid', amountPaise: paidPaise })
  const standing = standingOf(left)
  if (!ticked || standing === 'settled') {
    return (
      <Txt variant="small" ink="secondary">
        {joined(hasLeft(owed.worker, today) && t('workers.left'), sinceLabel(t, owed, today))}
      </Txt>
    )
  }
  const amounts = { amount: formatMoney(paidPaise), left: formatMoney(unsigned(left)) }
  return (
    <Txt variant="small" ink={STANDING_TONES[standing]}>
      {t(standing === 'due' ? 'workers.payDay.leavesDue' : 'workers.payDay.leavesAdvance', amounts)}
    </Txt>
  )
}
