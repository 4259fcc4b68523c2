import { paise, ZERO } from '@/domain/money'
import { NO_PLACE } from '@/domain/schema/farms'
import * as field from '@/domain/schema/fields'
import { Invalid, recordParser, type FormValues, type Parsed, type Problems, type Source } from '@/domain/schema/parser'
import { SCHEMA } from '@/domain/schema/tables'
import type { EarlierRate, Worker, WorkerAdjustment } from '@/domain/schema/workers'
import { openingKindFor, type OpeningKind } from '@/domain/workers/adjustments'
import { isAway, type DatedRate } from '@/domain/workers/rates'

export interface WorkerValues extends FormValues<Worker> {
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

/** What was typed for another kind of worker is left out, mistakes and all. */
export function parseWorkerForm(
  values: WorkerValues,
  source: Source,
): { ok: true; record: TypedWorker } | { ok: false; problems: Problems<WorkerValues> } {
  const isDaily = values.kind === 'daily'
  const unused = { [isDaily ? 'salaryPaise' : 'dailyRatePaise']: null, ...(values.kind !== 'contract' && NO_PLACE) }
  const parsed = SCHEMA.workers.parse({ ...values, ...unused }, source)
  const amount = openingAmount(values.openingPaise, source)
  const problems = parsed.ok ? {} : parsed.problems
  if (amount instanceof Invalid) return { ok: false, problems: { ...problems, openingPaise: amount.problem } }
  if (!parsed.ok) return { ok: false, problems }

  const worker = parsed.record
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
    note: null,
    categoryId: null,
    ...NO_PLACE,
    createdAt: null,
  }
  return { ok: true, record: { worker, opening } }
}

/** A corrected earlier rate stays between its neighbours, and time away stays unpaid. */
export function parseRateCorrection(rate: DatedRate, values: object, source: Source): Parsed<EarlierRate> {
  return recordParser<EarlierRate>(
    { ratePaise: isAway(rate) ? () => ZERO : field.amount, lastDay: field.anyDay },
    ({ lastDay }) => {
      if (!lastDay || lastDay === rate.lastDay) return null
      if (rate.firstDay && lastDay < rate.firstDay) return { lastDay: 'endBeforeStart' }
      return lastDay > rate.latestLastDay ? { lastDay: 'badValue' } : null
    },
  )(values, source)
}
