import { laterDay } from '@/domain/days'
import { paise } from '@/domain/money'
import type { Period } from '@/domain/periods'
import { NO_PLACE } from '@/domain/schema/farms'
import * as field from '@/domain/schema/fields'
import { Invalid, recordParser, type FormValues, type Parsed, type Problems, type Source } from '@/domain/schema/parser'
import { SCHEMA } from '@/domain/schema/tables'
import type { EarlierRate, Worker, WorkerAdjustment } from '@/domain/schema/workers'
import { openingKindFor, type OpeningKind } from '@/domain/workers/adjustments'
import { parseGang, type GangValues } from '@/domain/workers/gangForm'
import { startDateFor } from '@/domain/workers/leaving'
import type { DatedRate } from '@/domain/workers/rates'
import { isMonthly } from '@/domain/workers/wages'
import { breaksEarlierRates, type WorkerFile } from '@/domain/workers/workerEdits'

export interface WorkerValues extends Omit<FormValues<Worker>, 'gang'> {
  gang: GangValues | null
  openingId: string
  openingPaise: string
  openingKind: OpeningKind
}

export interface TypedWorker {
  worker: Worker
  /** The balance carried over from the old notebook. */
  opening: WorkerAdjustment | null
}

const openingAmount = field.optional(field.orZero(field.amount))

/** What was typed for another kind of worker is left out, mistakes and all. `file` is the saved worker's. */
export function parseWorkerForm(
  values: WorkerValues,
  source: Source,
  file: WorkerFile | null = null,
): { ok: true; record: TypedWorker } | { ok: false; problems: Problems<WorkerValues> } {
  const isDaily = values.kind === 'daily'
  const unused = { [isDaily ? 'salaryPaise' : 'dailyRatePaise']: null, ...(values.kind !== 'contract' && NO_PLACE) }
  const startDate =
    file && values.endDate ? startDateFor({ ...file, worker: values }, values.endDate) : values.startDate
  const parsed = SCHEMA.workers.parse(
    {
      ...values,
      ...unused,
      startDate,
      salaryPer: isMonthly(values) ? 'month' : null,
      gang: isDaily ? values.gang : null,
    },
    source,
  )
  const amount = openingAmount(values.openingPaise, source)
  const gang = isDaily && values.gang ? parseGang(values.gang, source) : null
  const problems = {
    ...(!parsed.ok && parsed.problems),
    ...(gang?.ok === false && { gang: Object.values(gang.problems)[0] }),
  }
  if (amount instanceof Invalid) return { ok: false, problems: { ...problems, openingPaise: amount.problem } }
  if (!parsed.ok) return { ok: false, problems }

  const worker = parsed.record
  if (file && breaksEarlierRates(file.worker, worker)) return { ok: false, problems: { salaryPer: 'hasEarlierRates' } }
  if (!amount) return { ok: true, record: { worker, opening: null } }
  const opening: WorkerAdjustment = {
    id: values.openingId,
    workerId: worker.id,
    date: worker.startDate,
    kind: openingKindFor(worker, values.openingKind),
    amountPaise: paise(amount),
    quantity: null,
    unit: null,
    ratePaise: null,
    gangPart: null,
    note: null,
    categoryId: null,
    ...NO_PLACE,
    createdAt: null,
  }
  return { ok: true, record: { worker, opening } }
}

/** A corrected earlier rate stays between its neighbours. */
export function parseRateCorrection(rate: DatedRate, values: object, source: Source): Parsed<EarlierRate> {
  return recordParser<EarlierRate>({ ratePaise: field.amount, lastDay: field.anyDay }, ({ lastDay }) => {
    if (!lastDay || lastDay === rate.lastDay) return null
    if (rate.firstDay && lastDay < rate.firstDay) return { lastDay: 'endBeforeStart' }
    return lastDay > laterDay(rate.lastDay, rate.latestLastDay) ? { lastDay: 'badValue' } : null
  })(values, source)
}

/** A corrected time away may lie anywhere from the start date on. */
export function parseTimeAway({ startDate }: Worker, values: object, source: Source): Parsed<Period> {
  return recordParser<Period>({ from: field.pastDay, to: field.pastDay }, ({ from, to }) => {
    if (from && from < startDate) return { from: 'endBeforeStart' }
    return from && to && to < from ? { to: 'endBeforeStart' } : null
  })(values, source)
}
