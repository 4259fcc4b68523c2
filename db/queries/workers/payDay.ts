import type { Reader } from '@/db/engine/reader'
import type { Day } from '@/domain/days'

interface SincePayment {
  workerId: string
  lastPaidOn: Day | null
  present: number
  half: number
}

const countDays = (status: string): string => `(
  SELECT count(*) FROM attendance
  WHERE workerId = paid.workerId AND date > coalesce(lastPaidOn, '') AND date <= ?2 AND status = '${status}'
) AS ${status}`

/** Each worker's last payment through `day`, and the days marked after it. A day's work comes before its payments. */
export function tallySinceLastPayment(db: Reader, workerIds: readonly string[], day: Day): Promise<SincePayment[]> {
  return db.all(
    `WITH paid AS MATERIALIZED (
       SELECT value AS workerId,
         (SELECT max(date) FROM workerPayments WHERE workerId = value AND date <= ?2) AS lastPaidOn
       FROM json_each(?1))
     SELECT workerId, lastPaidOn, ${countDays('present')}, ${countDays('half')} FROM paid`,
    [JSON.stringify(workerIds), day],
  )
}
