export const LANGUAGES = ['en', 'hi', 'mr'] as const
export type Language = (typeof LANGUAGES)[number]

export const AREA_UNITS = ['acre', 'hectare', 'guntha', 'bigha'] as const
export type AreaUnit = (typeof AREA_UNITS)[number]

export const SEASONS = ['kharif', 'rabi', 'zaid', 'perennial'] as const
export type Season = (typeof SEASONS)[number]

export const YIELD_UNITS = ['kg', 'quintal', 'tonne', 'count'] as const
export type YieldUnit = (typeof YIELD_UNITS)[number]

/** Offered for an entry's or piece work's quantity. A record may hold any other text as its unit. */
export const QUANTITY_UNITS = ['kg', 'quintal', 'tonne', 'litre', 'bag', 'hour', 'acre', 'count'] as const

export const CROP_STATUSES = ['planned', 'growing', 'harvested', 'closed'] as const

export const ENTRY_KINDS = ['expense', 'income'] as const
export type EntryKind = (typeof ENTRY_KINDS)[number]

export const SCOPES = ['crop', 'livestock', 'general'] as const
export type Scope = (typeof SCOPES)[number]

export const SEEDED_CATEGORIES = [
  'seed',
  'fertilizer',
  'pesticide',
  'machinery',
  'labour',
  'irrigation',
  'cropSale',
  'milk',
  'manure',
  'animalSale',
  'feed',
  'vet',
  'transport',
  'animalPurchase',
  'diesel',
  'electricity',
  'rent',
  'marketCharges',
  'interest',
  'insurance',
  'subsidy',
  'eggs',
  'other',
] as const
export type SeededCategory = (typeof SEEDED_CATEGORIES)[number]

/** A seeded category, or the id of one of the farmer's own. `categoryLabel` and `categoryLook` show either. */
export type Category = string

/** An entry for no farm or animal takes the crops' categories. */
export const CATEGORY_SCOPES = ['crop', 'livestock'] as const
export type CategoryScope = (typeof CATEGORY_SCOPES)[number]

export const SPECIES = ['cow', 'buffalo', 'poultry', 'goat', 'sheep', 'pig'] as const
export type Species = (typeof SPECIES)[number]

export const SEXES = ['female', 'male', 'mixed', 'unknown'] as const

export const ANIMAL_STATUSES = ['active', 'sold', 'dead'] as const
export type AnimalStatus = (typeof ANIMAL_STATUSES)[number]

export const WORKER_KINDS = ['daily', 'annual', 'contract'] as const
export type WorkerKind = (typeof WORKER_KINDS)[number]

export const SALARY_PERIODS = ['year', 'month'] as const

export const ATTENDANCE_STATUSES = ['present', 'half', 'absent'] as const
export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number]

export const PAYMENT_MODES = ['cash', 'gpay', 'phonepe', 'paytm', 'bank'] as const
export type PaymentMode = (typeof PAYMENT_MODES)[number]

/** Which way money went between the farmer and a party, as the farmer would say it. */
export const PAYMENT_DIRECTIONS = ['paid', 'received'] as const
export type PaymentDirection = (typeof PAYMENT_DIRECTIONS)[number]

export const ADJUSTMENT_KINDS = ['extra', 'deduction', 'repayment', 'openingDue', 'openingAdvance'] as const
export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number]

/** What a line of a gang's day is for. The heads of a gang with one rate for all have no part. */
export const GANG_PARTS = ['women', 'men', 'commission', 'fare'] as const
export type GangPart = (typeof GANG_PARTS)[number]

export const COMMISSION_BASES = ['day', 'head'] as const

/** By id, with the stored name that marks each as not renamed, and so as following the language. */
export const SEEDED_WORK = {
  harvesting: 'Harvesting',
  sowing: 'Sowing',
  spraying: 'Spraying',
  weeding: 'Weeding',
} as const

export function isOneOf<Choice extends string>(choices: readonly Choice[], value: unknown): value is Choice {
  return choices.includes(value as Choice)
}
