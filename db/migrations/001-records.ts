// A released migration never changes, so this file spells out its own lists and limits.

const day = (column: string): string => `${column} TEXT CHECK (${column} IS date(${column}))`
const amount = (column: string): string => `${column} INTEGER CHECK (${column} BETWEEN 1 AND 1000000000)`
const flag = (column: string): string => `${column} INTEGER NOT NULL CHECK (${column} IN (0, 1))`
const choice = (column: string, values: string): string =>
  `${column} TEXT CHECK (${column} IN ('${values.split(' ').join("', '")}'))`

// Checked at commit, so that the changes of one commit may come in any order.
const refers = (target: string): string => `REFERENCES ${target} DEFERRABLE INITIALLY DEFERRED`

const SPECIES = 'cow buffalo poultry goat sheep pig'

/** Ends a table: its last columns and their constraints. */
const PLACE = `
  farmId TEXT ${refers('farms')},
  cropCycleId TEXT,
  CHECK (cropCycleId IS NULL OR farmId IS NOT NULL),
  FOREIGN KEY (cropCycleId, farmId) ${refers('cropCycles (id, farmId)')}`

export const RECORDS = `
CREATE TABLE farms (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  area REAL NOT NULL CHECK (area > 0),
  ${choice('areaUnit', 'acre hectare guntha bigha')} NOT NULL,
  note TEXT,
  ${flag('archived')},
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE cropCycles (
  id TEXT PRIMARY KEY,
  farmId TEXT NOT NULL ${refers('farms')},
  crop TEXT NOT NULL CHECK (crop <> ''),
  variety TEXT,
  ${choice('season', 'kharif rabi zaid perennial')} NOT NULL,
  year INTEGER NOT NULL,
  ${day('sowingDate')},
  expectedYield REAL CHECK (expectedYield >= 0),
  actualYield REAL CHECK (actualYield >= 0),
  ${choice('yieldUnit', 'kg quintal tonne count')} NOT NULL,
  ${choice('status', 'planned growing harvested closed')} NOT NULL,
  UNIQUE (id, farmId)
) STRICT;

CREATE TABLE animals (
  id TEXT PRIMARY KEY,
  ${choice('species', SPECIES)} NOT NULL,
  tag TEXT,
  name TEXT,
  count INTEGER NOT NULL CHECK (count >= 1),
  breed TEXT,
  ${choice('sex', 'male female mixed unknown')} NOT NULL,
  ${day('acquiredDate')},
  ${amount('purchasePaise')},
  ${choice('status', 'active sold dead')} NOT NULL,
  ${day('statusDate')},
  notes TEXT,
  UNIQUE (id, species)
) STRICT;

CREATE TABLE transactions (
  id TEXT PRIMARY KEY,
  ${choice('kind', 'income expense')} NOT NULL,
  ${choice('scope', 'crop livestock general')} NOT NULL,
  ${choice(
    'category',
    'seed fertilizer pesticide machinery labour irrigation cropSale milk manure animalSale feed vet transport animalPurchase other',
  )} NOT NULL,
  ${amount('amountPaise')} NOT NULL,
  ${day('date')} NOT NULL,
  quantity REAL CHECK (quantity > 0),
  unit TEXT,
  note TEXT,
  createdAt TEXT NOT NULL,
  animalId TEXT,
  ${choice('species', SPECIES)},
  ${PLACE},
  CHECK (species IS NOT NULL OR (animalId IS NULL AND scope <> 'livestock')),
  CHECK (farmId IS NOT NULL OR scope <> 'crop'),
  FOREIGN KEY (animalId, species) ${refers('animals (id, species)')}
) STRICT;
CREATE INDEX transactionsByDate ON transactions (date, createdAt, kind, scope, category, species, amountPaise);
CREATE INDEX transactionsByFarm ON transactions (farmId, date, createdAt, kind, category, amountPaise) WHERE farmId IS NOT NULL;
CREATE INDEX transactionsByCrop ON transactions (cropCycleId, kind, amountPaise) WHERE cropCycleId IS NOT NULL;
CREATE INDEX transactionsByAnimal ON transactions (animalId, date, createdAt, kind, amountPaise) WHERE animalId IS NOT NULL;

CREATE TABLE workers (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  ${choice('kind', 'annual contract daily')} NOT NULL,
  ${amount('salaryPaise')},
  ${amount('dailyRatePaise')},
  earlierRates TEXT NOT NULL CHECK (json_type(earlierRates) = 'array'),
  ${day('startDate')} NOT NULL,
  ${day('endDate')} CHECK (endDate >= startDate),
  phone TEXT,
  note TEXT,
  ${flag('active')},
  ${PLACE},
  CHECK (iif(kind = 'daily', dailyRatePaise, salaryPaise) IS NOT NULL)
) STRICT;

CREATE TABLE workCategories (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  ${flag('archived')}
) STRICT;
INSERT INTO workCategories VALUES
  ('harvesting', 'Harvesting', 0), ('sowing', 'Sowing', 0), ('spraying', 'Spraying', 0), ('weeding', 'Weeding', 0);

-- Stored in date order, so a day, a month or a season is one stretch of the file.
CREATE TABLE attendance (
  id TEXT NOT NULL UNIQUE,
  workerId TEXT NOT NULL ${refers('workers')},
  ${day('date')} NOT NULL,
  categoryId TEXT NOT NULL ${refers('workCategories')},
  ${choice('status', 'present half absent')} NOT NULL,
  ${amount('ratePaise')},
  ${PLACE},
  PRIMARY KEY (date, workerId)
) STRICT, WITHOUT ROWID;
CREATE INDEX attendanceByWorker ON attendance (workerId, date, status, ratePaise);
CREATE INDEX attendanceByCrop ON attendance (cropCycleId, workerId, status, ratePaise) WHERE cropCycleId IS NOT NULL;
CREATE INDEX attendanceByOwnWage ON attendance (categoryId, date, ratePaise) WHERE ratePaise IS NOT NULL AND status <> 'absent';

CREATE TABLE workerPayments (
  id TEXT PRIMARY KEY,
  workerId TEXT NOT NULL ${refers('workers')},
  ${amount('amountPaise')} NOT NULL,
  ${day('date')} NOT NULL,
  ${choice('mode', 'cash gpay phonepe paytm')} NOT NULL,
  ${flag('isAdvance')},
  note TEXT,
  createdAt TEXT
) STRICT;
CREATE INDEX paymentsByWorker ON workerPayments (workerId, date, amountPaise);
CREATE INDEX paymentsByDate ON workerPayments (date, amountPaise);

CREATE TABLE workerAdjustments (
  id TEXT PRIMARY KEY,
  workerId TEXT NOT NULL ${refers('workers')},
  ${day('date')} NOT NULL,
  ${choice('kind', 'extra deduction repayment openingDue openingAdvance')} NOT NULL,
  ${amount('amountPaise')} NOT NULL,
  quantity REAL CHECK (quantity > 0),
  unit TEXT,
  ${amount('ratePaise')},
  note TEXT,
  categoryId TEXT ${refers('workCategories')},
  createdAt TEXT,
  ${PLACE}
) STRICT;
CREATE INDEX adjustmentsByWorker ON workerAdjustments (workerId, kind, date, amountPaise);
CREATE INDEX adjustmentsByKind ON workerAdjustments (kind, date, amountPaise);

CREATE TABLE preferences (key TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT;
CREATE TABLE drafts (key TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT;

-- The text of a backup, in pieces, so that it opens as any backup does whatever later migrations change.
CREATE TABLE safetyCopy (piece INTEGER PRIMARY KEY, text TEXT NOT NULL) STRICT;
`
