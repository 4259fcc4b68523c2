// What the entry form holds, and how a change to one field carries over to the others.
import type { Category } from '@/domain/choices'
import { draftOf, type DraftScope } from '@/domain/drafts'
import type { Bill } from '@/domain/entries/bills'
import {
  categoryScope,
  likelyUnit,
  offeredCategories,
  producerOf,
  usualMeasure,
  type CategoryFacts,
} from '@/domain/entries/categories'
import { creditValuesOf, NO_CREDIT, type CreditValues } from '@/domain/entries/credit'
import type { FirstLink } from '@/domain/entries/firstLink'
import { methodOf, type Land, type ShareMethod } from '@/domain/entries/shares'
import { amountText, parseAmount, priceOf } from '@/domain/money'
import { parseQuantity, quantityText } from '@/domain/numbers'
import { sameData } from '@/domain/sameData'
import type { Entry } from '@/domain/schema/entries'
import type { Place } from '@/domain/schema/farms'
import type { FormValues } from '@/domain/schema/parser'
import { namedBy } from '@/domain/schema/references'

/** The parts of the form that open with a tap. What is typed in a closed one is neither checked nor saved. */
export type FormPart = 'quantity' | 'cuts' | 'shares'

type ShareValues = Place & { amountPaise: string }
export interface CutValues {
  category: Category
  amountPaise: string
}

export interface EntryValues extends FormValues<Entry>, CreditValues, Pick<FirstLink, 'appChoseCrop'> {
  /** The parts that the farmer has opened or closed. Any other is open when it holds something. */
  opened: Partial<Record<FormPart, boolean>>
  /** The heads that a sale or purchase of part of a group is of. */
  count: string
  shareBy: ShareMethod
  shares: readonly ShareValues[]
  cuts: readonly CutValues[]
}

/** Only a sale has cuts, and only a purchase for the crops is shared. */
export function canHave({ kind, scope }: EntryValues, part: FormPart): boolean {
  if (part === 'quantity') return true
  return part === 'cuts' ? kind === 'income' : kind === 'expense' && scope !== 'livestock'
}

export function isOpen(values: EntryValues, part: FormPart): boolean {
  return canHave(values, part) && (values.opened[part] ?? values[part].length > 0)
}

/** The first cut is the market's own, and the next is most often the cart. */
export const newCut = (earlier: readonly CutValues[]): CutValues => ({
  category: earlier.length === 0 ? 'marketCharges' : earlier.length === 1 ? 'transport' : 'other',
  amountPaise: '',
})

/** Opens or closes a part. Sharing starts with the entry's own crop, and cuts with one empty line. */
export function toggled(values: EntryValues, part: FormPart): Partial<EntryValues> {
  const { farmId, cropCycleId, shares, cuts } = values
  return {
    opened: { ...values.opened, [part]: !isOpen(values, part) },
    shares:
      part === 'shares' && shares.length === 0 && cropCycleId ? [{ farmId, cropCycleId, amountPaise: '' }] : shares,
    cuts: part === 'cuts' && cuts.length === 0 ? [newCut(cuts)] : cuts,
  }
}

/** Quantity × rate as the amount box shows it; empty until both can be read. */
function pricedText(values: Pick<EntryValues, 'quantity' | 'ratePaise'>): string {
  const [quantity, rate] = [parseQuantity(values.quantity), parseAmount(values.ratePaise)]
  const price = quantity.ok && rate.ok ? priceOf(quantity.value, rate.paise) : null
  return price?.ok ? amountText(price.paise) : ''
}

/** A quantity and a rate fill in the amount. An amount that is typed in their place drops the rate. */
function reprice(old: EntryValues, next: EntryValues): EntryValues {
  if (next.amountPaise !== old.amountPaise) return { ...next, ratePaise: '' }
  if (next.quantity === old.quantity && next.ratePaise === old.ratePaise) return next
  const wasTyped = old.amountPaise !== pricedText(old)
  const amountPaise = pricedText(next) || (wasTyped ? old.amountPaise : '')
  return { ...next, amountPaise, opened: { ...next.opened, ...(next.quantity !== old.quantity && { quantity: true }) } }
}

/** Milk and eggs bring their last rate and unit, so that only the quantity is typed. Another category takes them away. */
function recall(old: EntryValues, next: EntryValues, facts: CategoryFacts): EntryValues {
  const [before, usual] = [usualMeasure(facts, old), usualMeasure(facts, next)]
  if (sameData(before, usual)) return next
  const isOffered = before !== null && next.ratePaise === amountText(before.ratePaise)
  if (next.quantity !== '') {
    // A saved sale keeps its rate, whichever animal it is moved to.
    const follows = isOffered && next.ratePaise !== '' && next.opened.quantity && usual?.ratePaise
    return follows ? { ...next, ratePaise: amountText(usual.ratePaise) } : next
  }
  // A rate must not overrule an amount that is already typed.
  const rate = next.amountPaise === '' ? (usual?.ratePaise ?? null) : null
  const ratePaise = isOffered || next.ratePaise === '' ? amountText(rate) : next.ratePaise
  return { ...next, unit: usual?.unit ?? null, ratePaise, opened: { ...next.opened, quantity: usual !== null } }
}

/** A change of kind or link drops a category that no longer fits. */
function refit(old: EntryValues, next: EntryValues, facts: CategoryFacts): EntryValues {
  if (next.kind === old.kind && categoryScope(next.scope) === categoryScope(old.scope)) return next
  const fits = next.category !== null && offeredCategories(facts, next.scope, next.kind).includes(next.category)
  return fits ? next : { ...next, category: null }
}

/** Once a form first has both a quantity and a category, it shows that category's likely unit as chosen. */
function offerUnit(old: EntryValues, next: EntryValues): EntryValues {
  const hasBoth = ({ quantity, category }: EntryValues): boolean => quantity !== '' && category !== null
  return next.unit === null && hasBoth(next) && !hasBoth(old)
    ? { ...next, unit: likelyUnit(next.category) ?? null }
    : next
}

/** The form's values after the farmer has made `change`. */
export function withChange(old: EntryValues, change: Partial<EntryValues>, facts: CategoryFacts): EntryValues {
  const typed = { ...old, ...change }
  const next = typed.category === old.category ? typed : { ...typed, ...producerOf(facts, typed) }
  return reprice(old, offerUnit(old, recall(old, refit(old, next, facts), facts)))
}

export function billValues(bill: Bill, land: Land): EntryValues {
  const { entry, shares, cuts } = bill
  const typed = { quantity: quantityText(entry.quantity), ratePaise: amountText(entry.ratePaise) }
  const amountPaise = amountText(entry.amountPaise)
  return {
    ...entry,
    ...creditValuesOf(bill),
    amountPaise,
    quantity: typed.quantity,
    // A backup's rate may not give its amount, and the amount is what counts.
    ratePaise: pricedText(typed) === amountPaise ? typed.ratePaise : '',
    note: entry.note ?? '',
    appChoseCrop: false,
    count: '',
    opened: {},
    shareBy: shares.length > 0 ? methodOf(shares, land) : 'area',
    shares: shares.map((share) => ({ ...share, amountPaise: amountText(share.amountPaise) })),
    cuts: cuts.map((cut) => ({ ...cut, amountPaise: amountText(cut.amountPaise) })),
  }
}

export function blankValues(
  start: Pick<EntryValues, 'id' | 'kind' | 'date' | 'createdAt'>,
  { link, appChoseCrop }: FirstLink,
): EntryValues {
  return {
    ...start,
    ...link,
    ...NO_CREDIT,
    appChoseCrop,
    category: null,
    amountPaise: '',
    quantity: '',
    unit: null,
    ratePaise: '',
    note: '',
    billId: null,
    count: '',
    opened: {},
    shareBy: 'area',
    shares: [],
    cuts: [],
  }
}

/** A bill's draft belongs to its first record, and names its crops and its cuts' categories too. */
export function billDraft(values: EntryValues): DraftScope {
  const { belongsTo, names } = draftOf('transactions', values, ['id'])
  const parts = [...(isOpen(values, 'shares') ? values.shares : []), ...(isOpen(values, 'cuts') ? values.cuts : [])]
  return { belongsTo, names: [...names, ...parts.flatMap((part) => namedBy('transactions', part))] }
}
