import { SPECIES, type Category, type Species } from '@/domain/choices'
import { inCategoryOrder } from '@/domain/entries/categories'
import { sumPaise } from '@/domain/money'
import { totalsOf, type KindSum, type Totals } from '@/domain/reports/totals'

interface CategorySum extends KindSum {
  category: Category
}

export interface Result {
  totals: Totals
  /** One for each kind and category that has any money. */
  lines: CategorySum[]
}

export interface LivestockResult {
  all: Result
  /** Only the species that have any entry. */
  bySpecies: (Result & { species: Species })[]
}

function resultOf(sums: readonly CategorySum[]): Result {
  const lines = (['income', 'expense'] as const).flatMap((kind) =>
    inCategoryOrder(sums.map((sum) => sum.category)).map((category) => ({
      kind,
      category,
      amountPaise: sumPaise(sums, (sum) => (sum.kind === kind && sum.category === category ? sum.amountPaise : 0)),
    })),
  )
  return { totals: totalsOf(sums), lines: lines.filter(({ amountPaise }) => amountPaise > 0) }
}

export function livestockResult(sums: readonly (CategorySum & { species: Species })[]): LivestockResult {
  const bySpecies = SPECIES.map((species) => ({ species, ...resultOf(sums.filter((sum) => sum.species === species)) }))
  return { all: resultOf(sums), bySpecies: bySpecies.filter(({ lines }) => lines.length > 0) }
}
