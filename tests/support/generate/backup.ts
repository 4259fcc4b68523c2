// The backup file as JSON holds it, stated apart from the app's own types so that it checks the app's reader.
export type Row = { id: string } & Record<string, unknown>

export interface Farm extends Row {
  area: number
}

export interface CropCycle extends Row {
  farmId: string
  sowingDate: string
}

export interface Animal extends Row {
  species: string
  count: number
  acquiredDate: string
  statusDate?: string
}

export interface Worker extends Row {
  name: string
  kind: 'daily' | 'annual' | 'contract'
  dailyRatePaise?: number
  salaryPaise?: number
  earlierRates?: { lastDay: string; ratePaise: number }[]
  startDate: string
  endDate?: string
  active: boolean
}

export interface Attendance extends Row {
  workerId: string
  date: string
  status: 'present' | 'half' | 'absent'
  ratePaise?: number
}

export interface Payment extends Row {
  workerId: string
  date: string
  amountPaise: number
}

export interface Adjustment extends Payment {
  kind: 'extra' | 'deduction' | 'repayment' | 'openingDue' | 'openingAdvance'
}

export interface Entry extends Row {
  date: string
  amountPaise: number
}

export interface Party extends Row {
  name: string
}

export interface PartyPayment extends Entry {
  partyId: string
}

export interface Backup {
  schemaVersion: 2
  exportedAt: string
  farms: Farm[]
  cropCycles: CropCycle[]
  transactions: Entry[]
  animals: Animal[]
  workers: Worker[]
  workCategories: Row[]
  attendance: Attendance[]
  workerPayments: Payment[]
  workerAdjustments: Adjustment[]
  parties: Party[]
  partyPayments: PartyPayment[]
  settings: Record<string, unknown>
}
