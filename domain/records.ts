import type * as Choice from '@/domain/choices'
import type { Day } from '@/domain/days'
import type { Paise } from '@/domain/money'

/** An ISO 8601 moment. It orders the records of one day and dates backups; periods go by `Day`. */
export type Moment = string

/** Where money was spent or work was done. A crop always comes with its farm. */
export interface Place {
  farmId: string | null
  cropCycleId: string | null
}

export const NO_PLACE: Place = { farmId: null, cropCycleId: null }

export interface Farm {
  id: string
  name: string
  area: number
  areaUnit: Choice.AreaUnit
  note: string | null
  archived: boolean
  createdAt: Moment
}

export interface CropCycle {
  id: string
  farmId: string
  crop: string
  variety: string | null
  season: Choice.Season
  year: number
  sowingDate: Day | null
  expectedYield: number | null
  actualYield: number | null
  yieldUnit: Choice.YieldUnit
  status: Choice.CropStatus
}

/** What an entry is for. An animal always comes with its species. */
export interface Link extends Place {
  scope: Choice.Scope
  animalId: string | null
  species: Choice.Species | null
}

export interface Transaction extends Link {
  id: string
  kind: Choice.TransactionKind
  category: Choice.Category
  amountPaise: Paise
  date: Day
  quantity: number | null
  unit: string | null
  note: string | null
  createdAt: Moment
}

export interface Animal {
  id: string
  species: Choice.Species
  tag: string | null
  name: string | null
  count: number
  breed: string | null
  sex: Choice.Sex
  acquiredDate: Day | null
  purchasePaise: Paise | null
  status: Choice.AnimalStatus
  statusDate: Day | null
  notes: string | null
}

/** The daily rate or yearly salary that held through `lastDay`; 0 for an annual worker's time away. */
export interface EarlierRate {
  lastDay: Day
  ratePaise: Paise
}

export interface Worker extends Place {
  id: string
  name: string
  kind: Choice.WorkerKind
  /** The yearly salary, or a contract's total. */
  salaryPaise: Paise | null
  dailyRatePaise: Paise | null
  /** Oldest first. */
  earlierRates: EarlierRate[]
  startDate: Day
  endDate: Day | null
  phone: string | null
  note: string | null
  active: boolean
}

export interface WorkCategory {
  id: string
  name: string
  archived: boolean
}

export interface Attendance extends Place {
  id: string
  workerId: string
  date: Day
  categoryId: string
  status: Choice.AttendanceStatus
  /** That day's own wage, in place of the worker's rate. */
  ratePaise: Paise | null
}

export interface WorkerPayment {
  id: string
  workerId: string
  amountPaise: Paise
  date: Day
  mode: Choice.PaymentMode
  isAdvance: boolean
  note: string | null
  createdAt: Moment | null
}

export interface WorkerAdjustment extends Place {
  id: string
  workerId: string
  date: Day
  kind: Choice.AdjustmentKind
  amountPaise: Paise
  /** Piece work: `quantity` of `unit` at `ratePaise` each. */
  quantity: number | null
  unit: string | null
  ratePaise: Paise | null
  note: string | null
  categoryId: string | null
  createdAt: Moment | null
}

export interface Records {
  farms: Farm
  cropCycles: CropCycle
  animals: Animal
  transactions: Transaction
  workers: Worker
  workCategories: WorkCategory
  attendance: Attendance
  workerPayments: WorkerPayment
  workerAdjustments: WorkerAdjustment
}

export type Table = keyof Records

/** Each table refers only to those before it. */
export const TABLES: readonly Table[] = [
  'farms',
  'cropCycles',
  'animals',
  'transactions',
  'workers',
  'workCategories',
  'attendance',
  'workerPayments',
  'workerAdjustments',
]

export type Tables = { [Name in Table]: Records[Name][] }
