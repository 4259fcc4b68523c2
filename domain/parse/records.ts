import * as Choice from '@/domain/choices'
import { ZERO } from '@/domain/money'
import * as field from '@/domain/parse/fields'
import { optional } from '@/domain/parse/fields'
import { recordParser, Refusal, type FieldRule, type RecordParser } from '@/domain/parse/parser'
import type * as Row from '@/domain/records'

const place = { farmId: optional(field.id), cropCycleId: optional(field.id) }

export const parseFarm = recordParser<Row.Farm>({
  id: field.id,
  name: field.farmName,
  area: field.quantity,
  areaUnit: field.oneOf(Choice.AREA_UNITS),
  note: optional(field.note),
  archived: field.flag,
  createdAt: field.moment,
})

export const parseCropCycle = recordParser<Row.CropCycle>({
  id: field.id,
  farmId: field.id,
  crop: field.name,
  variety: optional(field.name),
  season: field.oneOf(Choice.SEASONS),
  year: field.year,
  sowingDate: optional(field.pastDay),
  expectedYield: optional(field.orZero(field.quantity)),
  actualYield: optional(field.orZero(field.quantity)),
  yieldUnit: field.oneOf(Choice.YIELD_UNITS),
  status: field.oneOf(Choice.CROP_STATUSES),
})

export const parseAnimal = recordParser<Row.Animal>(
  {
    id: field.id,
    species: field.oneOf(Choice.SPECIES),
    tag: optional(field.name),
    name: optional(field.name),
    count: field.count,
    breed: optional(field.name),
    sex: field.oneOf(Choice.SEXES),
    acquiredDate: optional(field.pastDay),
    purchasePaise: optional(field.amount),
    status: field.oneOf(Choice.ANIMAL_STATUSES),
    statusDate: optional(field.pastDay),
    notes: optional(field.note),
  },
  ({ acquiredDate, statusDate }, { from }) =>
    from === 'form' && acquiredDate && statusDate && statusDate < acquiredDate
      ? { statusDate: 'endBeforeStart' }
      : null,
)

export const parseTransaction = recordParser<Row.Transaction>(
  {
    id: field.id,
    kind: field.oneOf(Choice.TRANSACTION_KINDS),
    amountPaise: field.amount,
    category: field.oneOf(Choice.CATEGORIES),
    date: field.pastDay,
    scope: field.oneOf(Choice.SCOPES),
    ...place,
    animalId: optional(field.id),
    species: optional(field.oneOf(Choice.SPECIES)),
    quantity: optional(field.quantity),
    unit: optional(field.name),
    note: optional(field.note),
    createdAt: field.moment,
  },
  ({ scope, kind, category, species, animalId, farmId, cropCycleId }, { from }) => {
    if (scope === 'livestock' && species === null && animalId === null) return { species: 'notChosen' }
    if (scope === 'crop' && farmId === null && cropCycleId === null) return { farmId: 'notChosen' }
    const offList =
      from === 'form' && scope && kind && category && !Choice.categoriesFor(scope, kind).includes(category)
    return offList ? { category: 'notChosen' } : null
  },
)

const parseEarlierRate = recordParser<Row.EarlierRate>({
  lastDay: field.anyDay,
  ratePaise: (value, source) => (value === 0 ? ZERO : field.amount(value, source)),
})

const earlierRates: FieldRule<Row.EarlierRate[]> = (value, source) => {
  if (value === undefined || value === null) return []
  if (!Array.isArray(value)) return new Refusal('badValue')
  const rates = new Map<string, Row.EarlierRate>()
  for (const item of value) {
    const parsed = parseEarlierRate(Object(item), source)
    if (!parsed.ok || rates.has(parsed.record.lastDay)) return new Refusal('badValue')
    rates.set(parsed.record.lastDay, parsed.record)
  }
  return [...rates.values()].sort((a, b) => (a.lastDay < b.lastDay ? -1 : 1))
}

export const parseWorker = recordParser<Row.Worker>(
  {
    id: field.id,
    name: field.name,
    kind: field.oneOf(Choice.WORKER_KINDS),
    salaryPaise: optional(field.amount),
    dailyRatePaise: optional(field.amount),
    earlierRates,
    startDate: field.pastDay,
    endDate: optional(field.anyDay),
    phone: optional(field.phone),
    note: optional(field.note),
    ...place,
    active: field.flag,
  },
  ({ kind, salaryPaise, dailyRatePaise, startDate, endDate }) => {
    if (kind === 'daily' && dailyRatePaise === null) return { dailyRatePaise: 'required' }
    if (kind && kind !== 'daily' && salaryPaise === null) return { salaryPaise: 'required' }
    return startDate && endDate && endDate < startDate ? { endDate: 'endBeforeStart' } : null
  },
)

export const parseWorkCategory = recordParser<Row.WorkCategory>({
  id: field.id,
  name: field.name,
  archived: field.flag,
})

const parseAttendance = recordParser<Row.Attendance>({
  id: field.id,
  workerId: field.id,
  date: field.pastDay,
  categoryId: field.id,
  status: field.oneOf(Choice.ATTENDANCE_STATUSES),
  ...place,
  ratePaise: optional(field.amount),
})

export const parsePayment = recordParser<Row.WorkerPayment>({
  id: field.id,
  workerId: field.id,
  amountPaise: field.amount,
  date: field.pastDay,
  mode: field.oneOf(Choice.PAYMENT_MODES),
  isAdvance: field.flag,
  note: optional(field.note),
  createdAt: optional(field.moment),
})

export const parseAdjustment = recordParser<Row.WorkerAdjustment>({
  id: field.id,
  workerId: field.id,
  kind: field.oneOf(Choice.ADJUSTMENT_KINDS),
  quantity: optional(field.quantity),
  unit: optional(field.name),
  ratePaise: optional(field.amount),
  amountPaise: field.amount,
  date: field.pastDay,
  note: optional(field.note),
  categoryId: optional(field.id),
  ...place,
  createdAt: optional(field.moment),
})

export const PARSERS: { [Name in Row.Table]: RecordParser<Row.Records[Name]> } = {
  farms: parseFarm,
  cropCycles: parseCropCycle,
  animals: parseAnimal,
  transactions: parseTransaction,
  workers: parseWorker,
  workCategories: parseWorkCategory,
  attendance: parseAttendance,
  workerPayments: parsePayment,
  workerAdjustments: parseAdjustment,
}
