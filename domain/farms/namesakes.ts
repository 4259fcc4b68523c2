import groupBy from 'lodash/groupBy'

import { nameKey } from '@/domain/names'
import type { CropCycle, Farm } from '@/domain/schema/farms'

/** Finds the records of a list that share a key with `one`. Each list is grouped once, since every row of a screen asks. */
function alikeBy<Keyed>(keyOf: (one: Keyed) => string): <Row extends Keyed>(rows: readonly Row[], one: Keyed) => Row[] {
  const grouped = new WeakMap<readonly Keyed[], Record<string, Keyed[]>>()
  return <Row extends Keyed>(rows: readonly Row[], one: Keyed) => {
    const groups = grouped.get(rows) ?? groupBy(rows, keyOf)
    grouped.set(rows, groups)
    return (groups[keyOf(one)] ?? []) as Row[]
  }
}

/** The farms of this name, in the order added. */
export const farmsNamed = alikeBy<Pick<Farm, 'name'>>(({ name }) => `farm ${nameKey(name)}`)

/** The crops of this name on the same farm, in the order added. */
export const cropsNamed = alikeBy<CropCycle>(({ farmId, crop }) => `${farmId} ${nameKey(crop)}`)
