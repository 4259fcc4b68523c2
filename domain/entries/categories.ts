import sortBy from 'lodash/sortBy'
import uniq from 'lodash/uniq'

import {
  CATEGORY_SCOPES,
  isOneOf,
  SEEDED_CATEGORIES,
  type Category,
  type CategoryScope,
  type EntryKind,
  type Scope,
  type SeededCategory,
} from '@/domain/choices'
import type { EntryCategory } from '@/domain/schema/entryCategories'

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

/** What decides the categories that a form offers. */
export interface CategoryFacts {
  own: readonly EntryCategory[]
  uses: readonly CategoryUse[]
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
