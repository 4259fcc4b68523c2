import sortBy from 'lodash/sortBy'
import uniq from 'lodash/uniq'

import { MAX_AMOUNT_PAISE } from '@/constants/limits'
import {
  CATEGORY_SCOPES,
  isOneOf,
  SEEDED_CATEGORIES,
  type Category,
  type CategoryScope,
  type EntryKind,
  type Scope,
  type SeededCategory,
  type Species,
} from '@/domain/choices'
import { speciesLink } from '@/domain/entries/links'
import { paise, priceOf, type Paise } from '@/domain/money'
import type { Entry, Link } from '@/domain/schema/entries'
import type { EntryCategory } from '@/domain/schema/entryCategories'
import { PERSON } from '@/domain/work/labour'

/** In the order in which a form offers them until some have been used. */
const SEEDED_LISTS: Record<CategoryScope, Record<EntryKind, readonly SeededCategory[]>> = {
  crop: {
    expense: [
      'seed',
      'fertilizer',
      'pesticide',
      'machinery',
      'labour',
      'irrigation',
      'other',
      'diesel',
      'electricity',
      'rent',
      'transport',
      'marketCharges',
      'interest',
      'insurance',
    ],
    income: ['cropSale', 'other', 'subsidy'],
  },
  livestock: {
    expense: ['feed', 'vet', 'transport', 'animalPurchase', 'other'],
    income: ['milk', 'manure', 'animalSale', 'eggs', 'other'],
  },
}

export const categoryScope = (scope: Scope): CategoryScope => (scope === 'livestock' ? 'livestock' : 'crop')

export function seededCategories(scope: Scope, kind: EntryKind): readonly SeededCategory[] {
  return SEEDED_LISTS[categoryScope(scope)][kind]
}

/** The seeded categories and then the farmer's own, archived ones too. `kind` narrows them. */
export function allCategories(own: readonly EntryCategory[], kind: EntryKind | null = null): Category[] {
  const isOfKind = (category: SeededCategory): boolean =>
    kind === null || CATEGORY_SCOPES.some((scope) => seededCategories(scope, kind).includes(category))
  const added = own.filter((category) => kind === null || category.kind === kind)
  return uniq([...SEEDED_CATEGORIES.filter(isOfKind), ...added.map(({ id }) => id)])
}

/** Each once: the seeded ones in their order, then the farmer's own. */
export function inCategoryOrder(categories: readonly Category[]): Category[] {
  const place = (category: Category): number =>
    isOneOf(SEEDED_CATEGORIES, category) ? SEEDED_CATEGORIES.indexOf(category) : SEEDED_CATEGORIES.length
  return sortBy(uniq(categories), [place, String])
}

/** How many of the latest entries have this category. */
export interface CategoryUse {
  scope: CategoryScope
  kind: EntryKind
  category: Category
  count: number
}

/** Sold day after day at one rate, each in this unit until the farmer uses another. */
export const DAILY_PRODUCE = { milk: 'litre', eggs: 'count' } as const

/** The latest sale of one kind of daily produce by one species. It names its animal only while that is kept. */
export interface LastSale extends Pick<
  Entry,
  'category' | 'species' | 'animalId' | 'amountPaise' | 'unit' | 'ratePaise'
> {
  quantity: number
}

/** What decides the categories that a form offers, and what they bring with them. */
export interface CategoryFacts {
  own: readonly EntryCategory[]
  uses: readonly CategoryUse[]
  /** The latest first. */
  lastSales: readonly LastSale[]
}

/** The most used first. One from the other scope's list, such as diesel for the cows, is offered once it is in use. */
export function offeredCategories({ own, uses }: CategoryFacts, scope: Scope, kind: EntryKind): Category[] {
  const fits = (one: Pick<CategoryUse, 'scope' | 'kind'>): boolean =>
    one.scope === categoryScope(scope) && one.kind === kind
  const counts = new Map(uses.filter(fits).map(({ category, count }) => [category, count]))
  const archived = new Set(own.filter((category) => category.archived).map(({ id }) => id))
  const listed = uniq([...seededCategories(scope, kind), ...own.filter(fits).map(({ id }) => id), ...counts.keys()])
  return sortBy(
    listed.filter((category) => !archived.has(category)),
    (category) => -(counts.get(category) ?? 0),
  )
}

/** What a buyer most often takes off a sale comes first. */
export function cutCategories(facts: CategoryFacts, scope: Scope): Category[] {
  return uniq(['marketCharges', 'transport', ...offeredCategories(facts, scope, 'expense')]).filter(
    (category) => category !== 'animalPurchase',
  )
}

const isDailyProduce = (category: Category | null): category is keyof typeof DAILY_PRODUCE =>
  isOneOf(Object.keys(DAILY_PRODUCE), category)

/** A sale that was entered by its amount still shows its rate, if a whole number of paise gives that amount. */
function rateOf({ amountPaise, quantity, ratePaise }: LastSale): Paise | null {
  const rate = ratePaise ?? Math.round(amountPaise / quantity)
  const price = rate >= 1 && rate <= MAX_AMOUNT_PAISE ? priceOf(quantity, paise(rate)) : null
  return price?.ok && price.paise === amountPaise ? paise(rate) : null
}

/** The unit and rate that milk or eggs were last sold at. Cow's and buffalo's milk each have their own. */
export function usualMeasure(
  { lastSales }: CategoryFacts,
  { category, species }: { category: Category | null; species: Species | null },
): Pick<Entry, 'unit' | 'ratePaise'> | null {
  if (!isDailyProduce(category)) return null
  const last = lastSales.find((sale) => sale.category === category && sale.species === species)
  return { unit: last?.unit ?? DAILY_PRODUCE[category], ratePaise: last ? rateOf(last) : null }
}

/** Where milk goes from a form that is on the hens, and eggs from one that is on other animals. Null when they fit. */
export function producerOf(
  { lastSales }: CategoryFacts,
  { category, species }: { category: Category | null; species: Species | null },
): Link | null {
  const gives = (one: Species | null): boolean => one !== null && (one === 'poultry') === (category === 'eggs')
  if (!isDailyProduce(category) || species === null || gives(species)) return null
  const last = lastSales.find((sale) => sale.category === category && gives(sale.species))
  if (last?.species) return { ...speciesLink(last.species), animalId: last.animalId }
  return category === 'eggs' ? speciesLink('poultry') : null
}

const LIKELY_UNITS = new Map<Category | null, string>([
  ...Object.entries(DAILY_PRODUCE),
  ['cropSale', 'quintal'],
  ['fertilizer', 'bag'],
  ['feed', 'bag'],
  ['diesel', 'litre'],
  ['machinery', 'hour'],
  ['labour', 'count'],
])

/** The unit to word an entry's quantity in. A count of outside labour is people, and never pieces. */
export const spokenUnit = <Unit extends string | null>(category: string | null, unit: Unit): Unit | typeof PERSON =>
  category === 'labour' && unit === 'count' ? PERSON : unit

/** The unit that is offered first. */
export const likelyUnit = (category: Category | null): string | undefined => LIKELY_UNITS.get(category)
