// Records with ordinary values, so that a test spells out only what it is about.
import { BACKUP_VERSION } from '@/domain/backup/upgrade'
import { SEEDED_WORK } from '@/domain/choices'
import { addDays } from '@/domain/days'
import { paise } from '@/domain/money'
import { NO_PLACE } from '@/domain/schema/farms'
import { TABLES, type Records, type Tables } from '@/domain/schema/tables'

export const TODAY = '2025-07-10'
const CREATED = '2025-06-01T06:00:00.000Z'

export const rupees = (amount) => paise(Math.round(amount * 100))

let lastId = 0
const builder =
  <Name extends keyof Records>(table: Name, usual) =>
  (fields: Partial<Records[Name]> = {}): Records[Name] => ({ id: `${table}-${++lastId}`, ...usual, ...fields })

export const aFarm = builder('farms', {
  name: 'North plot',
  area: 2,
  areaUnit: 'acre',
  note: null,
  archived: false,
  createdAt: CREATED,
})

export const aCrop = builder('cropCycles', {
  crop: 'Soybean',
  variety: null,
  season: 'kharif',
  year: 2025,
  area: null,
  areaUnit: null,
  sowingDate: null,
  expectedYield: null,
  actualYield: null,
  yieldUnit: 'quintal',
  status: 'growing',
})

export const anAnimal = builder('animals', {
  species: 'cow',
  tag: null,
  name: 'Gauri',
  count: 1,
  breed: null,
  sex: 'female',
  acquiredDate: null,
  purchasePaise: null,
  status: 'active',
  statusDate: null,
  notes: null,
  groupId: null,
  tradeIds: null,
})

export const anEntry = builder('transactions', {
  kind: 'expense',
  scope: 'general',
  category: 'seed',
  amountPaise: rupees(500),
  date: TODAY,
  ...NO_PLACE,
  animalId: null,
  species: null,
  quantity: null,
  unit: null,
  note: null,
  partyId: null,
  billId: null,
  ratePaise: null,
  createdAt: CREATED,
})

export const aParty = builder('parties', {
  name: 'Krishi Kendra',
  phone: null,
  note: null,
  openingPaise: null,
  archived: false,
})

export const aPartyPayment = builder('partyPayments', {
  direction: 'paid',
  amountPaise: rupees(100),
  date: TODAY,
  mode: 'cash',
  isLoan: null,
  note: null,
  billId: null,
  createdAt: null,
})

export const aWorker = builder('workers', {
  name: 'Sunita',
  kind: 'daily',
  dailyRatePaise: rupees(400),
  salaryPaise: null,
  salaryPer: null,
  gang: null,
  earlierRates: [],
  startDate: '2025-06-01',
  endDate: null,
  phone: null,
  note: null,
  ...NO_PLACE,
  active: true,
})

/** Women at ₹250 and men at ₹400, with a commission of ₹10 a head and a fare of ₹300. */
export function aGang(fields = {}, terms = {}) {
  const usual = {
    menRatePaise: rupees(400),
    commissionPaise: rupees(10),
    commissionPer: 'head',
    farePaise: rupees(300),
  }
  return aWorker({ name: 'Gangubai', dailyRatePaise: rupees(250), gang: { ...usual, ...terms }, ...fields })
}

export const aWork = builder('workCategories', { renamed: null, ratePaise: null, unit: null, archived: false })

export const anAttendance = builder('attendance', {
  date: TODAY,
  categoryId: 'weeding',
  status: 'present',
  ratePaise: null,
  second: null,
  ...NO_PLACE,
})

/** A run of days worked that ends today. */
export const daysBack = (workerId: string, length: number) =>
  Array.from({ length }, (_, back) => anAttendance({ workerId, date: addDays(TODAY, -back) }))

export const aPayment = builder('workerPayments', {
  amountPaise: rupees(100),
  date: TODAY,
  mode: 'cash',
  isAdvance: false,
  keptPaise: null,
  note: null,
  createdAt: null,
})

export const anAdjustment = builder('workerAdjustments', {
  kind: 'extra',
  amountPaise: rupees(100),
  date: TODAY,
  quantity: null,
  unit: null,
  ratePaise: null,
  gangPart: null,
  note: null,
  categoryId: null,
  ...NO_PLACE,
  createdAt: null,
})

/** A whole book: the given tables, the seeded work categories beside any given, and nothing else. */
export function tablesOf(some: Partial<Tables> = {}): Tables {
  const own = some.workCategories ?? []
  const seeded = Object.entries(SEEDED_WORK)
    .filter(([id]) => !own.some((category) => category.id === id))
    .map(([id, name]) => aWork({ id, name }))
  const empty = Object.fromEntries(TABLES.map((table) => [table, []]))
  return { ...empty, ...some, workCategories: [...seeded, ...own] } as Tables
}

/** The same as a backup file's content, which browser tests open the app with. */
export function backupOf(some: Partial<Tables> = {}) {
  const settings = { language: 'en', pinHash: null, lastBackupAt: null }
  return { schemaVersion: BACKUP_VERSION, exportedAt: `${TODAY}T06:00:00.000Z`, ...tablesOf(some), settings }
}
