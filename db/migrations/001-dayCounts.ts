// Balances need every day that anyone ever worked. Triggers keep a count of those days, in the same transaction as
// the rows that they count, so reading all balances takes no longer after ten years. They hold no money rule:
// days are grouped by what decides their price, and the domain prices them.

/** The last day of the rate that covers an attendance row. Days with a wage of their own all share one group. */
const rateEnd = (row: string): string => `coalesce(
  iif(${row}.ratePaise IS NULL,
    (SELECT min(lastDay) FROM rateEnds WHERE rateEnds.workerId = ${row}.workerId AND lastDay >= ${row}.date), NULL),
  '9999-12-31')`

const countDay = (row: 'NEW' | 'OLD', step: 1 | -1): string => `
  INSERT INTO dayCounts
  SELECT ${row}.workerId, ${rateEnd(row)}, ${row}.status, coalesce(${row}.ratePaise, 0), ${step}
  WHERE ${row}.status <> 'absent'
  ON CONFLICT DO UPDATE SET count = count + excluded.count;`

const forgetWorker = (row: 'NEW' | 'OLD'): string => `
  DELETE FROM rateEnds WHERE workerId = ${row}.id;
  DELETE FROM dayCounts WHERE workerId = ${row}.id;`

const RECOUNT_WORKER = `
  ${forgetWorker('NEW')}
  INSERT INTO rateEnds SELECT NEW.id, value ->> 'lastDay' FROM json_each(NEW.earlierRates);
  INSERT INTO dayCounts
  SELECT workerId, rateEnd, status, coalesce(ratePaise, 0), count(*) FROM workedDays
  WHERE workerId = NEW.id GROUP BY rateEnd, status, ratePaise;`

export const DAY_COUNTS = `
CREATE TABLE rateEnds (workerId TEXT, lastDay TEXT, PRIMARY KEY (workerId, lastDay)) STRICT, WITHOUT ROWID;

CREATE VIEW workedDays AS
SELECT *, ${rateEnd('attendance')} AS rateEnd FROM attendance WHERE status <> 'absent';

-- ownPaise is 0 for days that have no wage of their own.
CREATE TABLE dayCounts (
  workerId TEXT, rateEnd TEXT, status TEXT, ownPaise INTEGER, count INTEGER NOT NULL,
  PRIMARY KEY (workerId, rateEnd, status, ownPaise)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER dayAdded AFTER INSERT ON attendance BEGIN ${countDay('NEW', 1)} END;
CREATE TRIGGER dayChanged AFTER UPDATE ON attendance BEGIN ${countDay('OLD', -1)} ${countDay('NEW', 1)} END;
CREATE TRIGGER dayRemoved AFTER DELETE ON attendance BEGIN ${countDay('OLD', -1)} END;

CREATE TRIGGER workerAdded AFTER INSERT ON workers BEGIN ${RECOUNT_WORKER} END;
CREATE TRIGGER ratesChanged AFTER UPDATE OF earlierRates ON workers WHEN OLD.earlierRates <> NEW.earlierRates
BEGIN ${RECOUNT_WORKER} END;
CREATE TRIGGER workerRemoved AFTER DELETE ON workers BEGIN ${forgetWorker('OLD')} END;
`
