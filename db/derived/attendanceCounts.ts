// Balances need all the attendance that was ever marked. Triggers keep a count of it, in the same transaction as
// the rows that they count, so reading all balances takes no longer after ten years. They hold no money rule:
// rows are grouped by what decides their price, and the domain prices them.

/** The last day of the rate that covers an attendance row. Rows with a wage of their own all share one group. */
const rateEnd = (row: string): string => `coalesce(
  iif(${row}.ratePaise IS NULL,
    (SELECT min(lastDay) FROM derived_rateEnds WHERE workerId = ${row}.workerId AND lastDay >= ${row}.date), NULL),
  '9999-12-31')`

const countRow = (row: 'NEW' | 'OLD', step: 1 | -1): string => `
  INSERT INTO derived_attendanceCounts
  SELECT ${row}.workerId, ${rateEnd(row)}, ${row}.status, coalesce(${row}.ratePaise, 0), ${step}
  WHERE ${row}.status <> 'absent'
  ON CONFLICT DO UPDATE SET count = count + excluded.count;`

const forgetWorker = (row: 'NEW' | 'OLD'): string => `
  DELETE FROM derived_rateEnds WHERE workerId = ${row}.id;
  DELETE FROM derived_attendanceCounts WHERE workerId = ${row}.id;`

/** Counts from the records, for the workers whose id passes `test`. */
const countWorkers = (test: string): string => `
  INSERT INTO derived_rateEnds
  SELECT workers.id, value ->> 'lastDay' FROM workers, json_each(earlierRates) WHERE workers.id ${test};
  INSERT INTO derived_attendanceCounts
  SELECT workerId, rateEnd, status, coalesce(ratePaise, 0), count(*) FROM derived_workedAttendance
  WHERE workerId ${test} GROUP BY workerId, rateEnd, status, ratePaise;`

const RECOUNT_WORKER = forgetWorker('NEW') + countWorkers('= NEW.id')

export const ATTENDANCE_COUNTS = {
  create: [
    'CREATE TABLE derived_rateEnds (workerId TEXT, lastDay TEXT, PRIMARY KEY (workerId, lastDay)) STRICT, WITHOUT ROWID',
    `CREATE VIEW derived_workedAttendance AS
     SELECT *, ${rateEnd('attendance')} AS rateEnd FROM attendance WHERE status <> 'absent'`,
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
