// A released migration never changes, so these spell out their own limits. A later migration may reuse them as they are.

/** Starts a table. SQLite never gives a position twice, so Undo can put a deleted record back in its place. */
export const KEYS = 'position INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL UNIQUE'

export const day = (column: string): string => `${column} TEXT CHECK (${column} IS date(${column}))`

export const amount = (column: string): string => `${column} INTEGER CHECK (${column} BETWEEN 1 AND 1000000000)`

export const flag = (column: string): string => `${column} INTEGER NOT NULL CHECK (${column} IN (0, 1))`

/** For a list that is complete. One that may grow, such as categories, modes or units, is plain TEXT. */
export const choice = (column: string, values: string): string =>
  `${column} TEXT CHECK (${column} IN ('${values.split(' ').join("', '")}'))`

/** Checked at commit, so that the changes of one commit may come in any order. */
export const refers = (table: string, columns = 'id'): string =>
  `REFERENCES ${table} (${columns}) DEFERRABLE INITIALLY DEFERRED`

/** Ends a table's columns and starts its constraints. */
export const PLACE = `
  farmId TEXT ${refers('farms')},
  cropCycleId TEXT,
  CHECK (cropCycleId IS NULL OR farmId IS NOT NULL),
  FOREIGN KEY (cropCycleId, farmId) ${refers('cropCycles', 'id, farmId')}`
