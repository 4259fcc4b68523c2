import type { IconName } from '@/components/icons/icons'
import type { Tone } from '@/constants/tokens'
import type { AdjustmentKind, Category, EntryKind, PaymentMode, Species } from '@/domain/choices'

export interface Look {
  icon: IconName
  tone: Tone
}

export const KIND_TONES: Record<EntryKind, Tone> = { expense: 'red', income: 'green' }

export const CATEGORY_LOOKS: Record<Category, Look> = {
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
  other: { icon: 'other', tone: 'slate' },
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
