import type { IconName } from '@/components/icons/icons'
import type { Tone } from '@/constants/tokens'
import {
  isOneOf,
  SEEDED_CATEGORIES,
  type AdjustmentKind,
  type Category,
  type EntryKind,
  type PaymentMode,
  type SeededCategory,
  type Species,
} from '@/domain/choices'

export interface Look {
  icon: IconName
  tone: Tone
}

export const KIND_TONES: Record<EntryKind, Tone> = { expense: 'red', income: 'green' }

const CATEGORY_LOOKS: Record<SeededCategory, Look> = {
  seed: { icon: 'sprout', tone: 'green' },
  fertilizer: { icon: 'flask', tone: 'violet' },
  pesticide: { icon: 'spray', tone: 'red' },
  machinery: { icon: 'tractor', tone: 'terracotta' },
  labour: { icon: 'workers', tone: 'blue' },
  irrigation: { icon: 'water', tone: 'cyan' },
  cropSale: { icon: 'wheat', tone: 'green' },
  milk: { icon: 'milk', tone: 'blue' },
  manure: { icon: 'manure', tone: 'terracotta' },
  animalSale: { icon: 'tag', tone: 'green' },
  feed: { icon: 'leaf', tone: 'green' },
  vet: { icon: 'vet', tone: 'red' },
  transport: { icon: 'truck', tone: 'amber' },
  animalPurchase: { icon: 'cart', tone: 'violet' },
  diesel: { icon: 'fuel', tone: 'amber' },
  electricity: { icon: 'power', tone: 'blue' },
  rent: { icon: 'farm', tone: 'terracotta' },
  marketCharges: { icon: 'shop', tone: 'violet' },
  interest: { icon: 'percent', tone: 'red' },
  insurance: { icon: 'umbrella', tone: 'cyan' },
  subsidy: { icon: 'bank', tone: 'blue' },
  eggs: { icon: 'egg', tone: 'amber' },
  other: { icon: 'other', tone: 'slate' },
}

const OWN_CATEGORY_LOOK: Look = { icon: 'tag', tone: 'teal' }

export function categoryLook(category: Category): Look {
  return isOneOf(SEEDED_CATEGORIES, category) ? CATEGORY_LOOKS[category] : OWN_CATEGORY_LOOK
}

export const MODE_LOOKS: Record<PaymentMode, Look> = {
  cash: { icon: 'cash', tone: 'green' },
  gpay: { icon: 'mobile', tone: 'blue' },
  phonepe: { icon: 'mobile', tone: 'violet' },
  paytm: { icon: 'mobile', tone: 'cyan' },
  bank: { icon: 'bank', tone: 'slate' },
}

export const ADJUSTMENT_LOOKS: Record<AdjustmentKind, Look> = {
  extra: { icon: 'work', tone: 'teal' },
  deduction: { icon: 'minus', tone: 'red' },
  repayment: { icon: 'undo', tone: 'violet' },
  openingDue: { icon: 'notebook', tone: 'slate' },
  openingAdvance: { icon: 'notebook', tone: 'slate' },
}

export const SPECIES_LOOKS: Record<Species, Look> = {
  cow: { icon: 'cow', tone: 'terracotta' },
  buffalo: { icon: 'buffalo', tone: 'terracotta' },
  poultry: { icon: 'hen', tone: 'terracotta' },
  goat: { icon: 'goat', tone: 'terracotta' },
  sheep: { icon: 'sheep', tone: 'terracotta' },
  pig: { icon: 'pig', tone: 'terracotta' },
}
