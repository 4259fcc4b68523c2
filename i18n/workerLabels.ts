import truncate from 'lodash/truncate'

import { MAX_NAME_LENGTH } from '@/constants/limits'
import { addDays, type Day } from '@/domain/days'
import { formatMoneyShort, type Paise } from '@/domain/money'
import { thoseNamed } from '@/domain/names'
import type { Worker } from '@/domain/schema/workers'
import { isAway, type DatedRate } from '@/domain/workers/rates'
import { isMonthly, payKindOf, stepsOf, type PayKind } from '@/domain/workers/wages'
import { dayLabel, rangeLabel } from '@/i18n/dates'
import { joined } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'

/** ₹400 a day */
export function rateLabel(t: Translate, kind: PayKind, rate: Paise): string {
  return t(`workers.rateOf.${kind}`, { amount: formatMoneyShort(rate) })
}

/** The same for one worker. A gang's is by the head: ₹250 a head, or Women ₹250, men ₹400 */
export function ownRateLabel(t: Translate, worker: Worker, rate: Paise): string {
  if (!worker.gang) return rateLabel(t, payKindOf(worker), rate)
  const [amount, { menRatePaise }] = [formatMoneyShort(rate), worker.gang]
  return menRatePaise
    ? t('attendance.gang.twoRates', { amount, men: formatMoneyShort(menRatePaise) })
    : t('attendance.gang.oneRate', { amount })
}

export const kindLabel = (t: Translate, worker: Worker): string =>
  worker.gang ? t('attendance.gang.title') : isMonthly(worker) ? t('workers.monthly') : t(`workerKinds.${worker.kind}`)

/** Today's rate, and any that a wrong clock has dated later: ₹400 a day · ₹450 a day from 11 Jul 2026 · After today */
export function payLabel(t: Translate, worker: Worker, today: Day): string {
  const steps = stepsOf(worker).filter(({ lastDay }) => lastDay >= today)
  const labels = steps.map((step, index) => {
    const rate = isAway(step) ? t('common.away') : ownRateLabel(t, worker, step.ratePaise)
    const before = steps[index - 1]
    return before ? t('workers.rateFrom', { rate, date: dayLabel(t, addDays(before.lastDay, 1)) }) : rate
  })
  return joined(...labels, steps.length > 1 && t('common.afterToday'))
}

/** The note, else the phone number, else the start date. */
export function ownHint(t: Translate, { note, phone, startDate }: Worker): string {
  if (note) return truncate(note.replace(/\s+/g, ' '), { length: MAX_NAME_LENGTH, omission: '…' })
  return phone ?? t('workers.since', { date: dayLabel(t, startDate) })
}

/** What tells a worker from others of the same name; empty when there are none. `everyone` is in the order added. */
export function namesakeHint(t: Translate, worker: Worker, everyone: readonly Worker[]): string {
  const namesakes = thoseNamed(everyone, worker.name)
  if (namesakes.length < 2) return ''
  const mark = ownHint(t, worker)
  // Start dates are compared as they are stored, which spares a translation for each namesake in each row.
  const isAlike = (other: Worker): boolean =>
    (other.note ?? other.phone) === null
      ? (worker.note ?? worker.phone) === null && other.startDate === worker.startDate
      : ownHint(t, other) === mark
  const alike = namesakes.filter(isAlike)
  const number = alike.findIndex(({ id }) => id === worker.id) + 1
  return joined(mark, alike.length > 1 && t('workers.number', { number }))
}

/** The name, and for a namesake what tells them apart. */
export function workerLabel(t: Translate, worker: Worker, everyone: readonly Worker[]): string {
  return joined(worker.name, namesakeHint(t, worker, everyone))
}

/** ₹400 a day, and for a namesake what tells them apart. */
export function workerCaption(t: Translate, worker: Worker, everyone: readonly Worker[], today: Day): string {
  return joined(payLabel(t, worker, today), namesakeHint(t, worker, everyone))
}

/** 1 Jun – 4 Jul 2025, or for the oldest rate: Until 31 May 2025 */
export function rateDatesLabel(t: Translate, { firstDay, lastDay }: DatedRate): string {
  return firstDay ? rangeLabel(t, { from: firstDay, to: lastDay }) : t('workers.until', { date: dayLabel(t, lastDay) })
}
