import { FIRST_DAY } from '@/domain/days'

/**
 * The adjustments under the date on which a ledger counts them, to select from in place of their table. An opening
 * balance comes before every other line, and what was already paid of a salary or contract follows the start date.
 */
export const LEDGER_ADJUSTMENTS = `(
  SELECT id, workerId, kind, amountPaise, quantity, unit, categoryId, gangPart,
    CASE kind
      WHEN 'openingDue' THEN '${FIRST_DAY}'
      WHEN 'openingAdvance' THEN
        (SELECT iif(workers.kind = 'daily', '${FIRST_DAY}', startDate) FROM workers WHERE workers.id = workerId)
      ELSE date
    END AS date
  FROM workerAdjustments)`
