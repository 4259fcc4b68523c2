import type { Step } from '@/db/migrations/steps'

const belongsTo = (table: string, where: string): string =>
  `json_object('table', '${table}', 'where', json_object(${where}))`

const OWN_ID = "'id', json ->> 'id'"
const OWN_DATE = "'date', json ->> 'date'"

/** Each draft learns the record or day that it belongs to, and goes if its worker is gone. A key is `[screen, params]`. */
export const DRAFT_STEPS: readonly Step[] = [
  `ALTER TABLE drafts ADD COLUMN belongsTo TEXT NOT NULL DEFAULT 'null';
   UPDATE drafts SET belongsTo = CASE key ->> 0
     WHEN 'EntryForm' THEN ${belongsTo('transactions', OWN_ID)}
     WHEN 'PaymentForm' THEN ${belongsTo('workerPayments', `${OWN_ID}, 'workerId', json ->> 'workerId'`)}
     WHEN 'AdjustmentForm' THEN ${belongsTo('workerAdjustments', `${OWN_ID}, 'workerId', json ->> 'workerId'`)}
     WHEN 'Attendance' THEN ${belongsTo('attendance', OWN_DATE)}
     WHEN 'DayForm' THEN ${belongsTo('attendance', `${OWN_DATE}, 'workerId', key ->> '$[1].workerId'`)}
     WHEN 'DepartureForm' THEN ${belongsTo('animals', "'id', json ->> 'animalId'")}
     ELSE 'null' END
   WHERE json_valid(key);
   DELETE FROM drafts WHERE belongsTo ->> '$.where.workerId' IS NOT NULL
     AND belongsTo ->> '$.where.workerId' NOT IN (SELECT id FROM workers);
   UPDATE drafts SET key = replace(key, '["DayForm",', '["MarkForm",');`,
]
