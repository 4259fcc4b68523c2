// Balances need all the attendance that was ever marked. Triggers keep a count of it, in the same transaction as
// the rows that they count, so reading all balances takes no longer after ten years. They hold no money rule:
// rows are grouped by what decides their price, and the domain prices them.

/** SQL for each field of one half, or the whole, of an attendance row, and for whether the row has that part. */
type Part = Record<'categoryId' | 'farmId' | 'cropCycleId' | 'status' | 'ratePaise' | 'exists', string>

/** The same split as `workParts` makes in the domain: a day with a second work is two half days. */
const partsOf = (row: string): Part[] => [
  {
    categoryId: `${row}.categoryId`,
    farmId: `${row}.farmId`,
    cropCycleId: `${row}.cropCycleId`,
    status: `iif(${row}.second IS NULL, ${row}.status, 'half')`,
    ratePaise: `${row}.ratePaise`,
    exists: `${row}.status <> 'absent'`,
  },
  {
    // The casts give both parts the same column types, without which SQLite cannot take a filter into the view.
    categoryId: `CAST(${row}.second ->> 'categoryId' AS TEXT)`,
    farmId: `CAST(${row}.second ->> 'farmId' AS TEXT)`,
    cropCycleId: `CAST(${row}.second ->> 'cropCycleId' AS TEXT)`,
    status: `'half'`,
    ratePaise: `CAST(${row}.second ->> 'ratePaise' AS INTEGER)`,
    exists: `${row}.second IS NOT NULL`,
  },
]

/** The last day of the rate that covers a part. Those with a wage of their own all share one group. */
const rateEnd = (row: string, { ratePaise }: Part): string => `coalesce(
  iif(${ratePaise} IS NULL,
    (SELECT min(lastDay) FROM derived_rateEnds WHERE workerId = ${row}.workerId AND lastDay >= ${row}.date), NULL),
  '9999-12-31')`

const countRow = (row: 'NEW' | 'OLD', step: 1 | -1): string =>
  partsOf(row)
    .map(
      (part) => `
  INSERT INTO derived_attendanceCounts
  SELECT ${row}.workerId, ${rateEnd(row, part)}, ${part.status}, coalesce(${part.ratePaise}, 0), ${step}
  WHERE ${part.exists}
  ON CONFLICT DO UPDATE SET count = count + excluded.count;`,
    )
    .join('')

const WORKED_PARTS = partsOf('attendance').map(
  (part) => `
  SELECT workerId, date, ${part.categoryId} AS categoryId, ${part.farmId} AS farmId, ${part.cropCycleId} AS cropCycleId,
    ${part.status} AS status, ${part.ratePaise} AS ratePaise, ${rateEnd('attendance', part)} AS rateEnd
  FROM attendance WHERE ${part.exists}`,
)

const forgetWorker = (row: 'NEW' | 'OLD'): string => `
  DELETE FROM derived_rateEnds WHERE workerId = ${row}.id;
  DELETE FROM derived_attendanceCounts WHERE workerId = ${row}.id;`

/** Counts from the records, for the workers whose id passes `test`. */
const countWorkers = (test: string): string => `
  INSERT INTO derived_rateEnds
  SELECT workers.id, value ->> 'lastDay', value ->> 'ratePaise' FROM workers, json_each(earlierRates) WHERE workers.id ${test};
  INSERT INTO derived_attendanceCounts
  SELECT workerId, rateEnd, status, coalesce(ratePaise, 0), count(*) FROM derived_workedAttendance
  WHERE workerId ${test} GROUP BY workerId, rateEnd, status, ratePaise;`

const RECOUNT_WORKER = forgetWorker('NEW') + countWorkers('= NEW.id')

export const ATTENDANCE_COUNTS = {
  create: [
    `CREATE TABLE derived_rateEnds (
       workerId TEXT, lastDay TEXT, earlierPaise INTEGER, PRIMARY KEY (workerId, lastDay)
     ) STRICT, WITHOUT ROWID`,
    `CREATE VIEW derived_workedAttendance AS ${WORKED_PARTS.join(' UNION ALL ')}`,
    // ownPaise is 0 for rows that have no wage of their own.
    `CREATE TABLE derived_attendanceCounts (
       workerId TEXT, rateEnd TEXT, status TEXT, ownPaise INTEGER, count INTEGER NOT NULL,
       PRIMARY KEY (workerId, rateEnd, status, ownPaise)
     ) STRICT, WITHOUT ROWID`,
    `CREATE TRIGGER derived_attendanceAdded AFTER INSERT ON attendance BEGIN ${countRow('NEW', 1)} END`,
    `CREATE TRIGGER derived_attendanceChanged AFTER UPDATE ON attendance
     BEGIN ${countRow('OLD', -1)} ${countRow('NEW', 1)} END`,
    `CREATE TRIGGER derived_attendanceRemoved AFTER DELETE ON attendance BEGIN ${countRow('OLD', -1)} END`,
    `CREATE TRIGGER derived_workerAdded AFTER INSERT ON workers BEGIN ${RECOUNT_WORKER} END`,
    `CREATE TRIGGER derived_ratesChanged AFTER UPDATE OF earlierRates ON workers
     WHEN OLD.earlierRates <> NEW.earlierRates BEGIN ${RECOUNT_WORKER} END`,
    `CREATE TRIGGER derived_workerRemoved AFTER DELETE ON workers BEGIN ${forgetWorker('OLD')} END`,
  ],
  fill: countWorkers('IS NOT NULL'),
}
