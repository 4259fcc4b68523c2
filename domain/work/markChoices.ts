import { NO_PLACE, type CropCycle, type Farm } from '@/domain/schema/farms'
import type { Tables } from '@/domain/schema/tables'
import type { WorkCategory } from '@/domain/schema/workCategories'
import { usualPay, type Pay } from '@/domain/work/crews'
import { ABSENT, tasksOf, type Mark, type Task } from '@/domain/work/marks'

type Nameable = { readonly [Name in 'farms' | 'cropCycles' | 'workCategories']: readonly Tables[Name][number][] }

/** The records that a mark can name, by id. */
export interface Choices {
  categoriesInUse: ReadonlyMap<string, WorkCategory>
  farms: ReadonlyMap<string, Farm>
  crops: ReadonlyMap<string, CropCycle>
}

const byId = <Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> =>
  new Map(rows.map((row) => [row.id, row]))

export function choicesOf({ farms, cropCycles, workCategories }: Nameable): Choices {
  const categoriesInUse = byId(workCategories.filter(({ archived }) => !archived))
  return { categoriesInUse, farms: byId(farms), crops: byId(cropCycles) }
}

/** Drops what has been archived or deleted since it was chosen. A saved day may keep its own archived category. */
export function usable<Own extends Task>(choices: Choices, task: Own, savedMark: Mark = ABSENT): Own {
  const { categoryId, farmId, cropCycleId } = task
  const categoryHolds =
    categoryId === null ||
    choices.categoriesInUse.has(categoryId) ||
    tasksOf(savedMark).some((saved) => saved.categoryId === categoryId)
  const placeHolds =
    cropCycleId === null
      ? farmId === null || choices.farms.has(farmId)
      : choices.crops.get(cropCycleId)?.farmId === farmId
  if (categoryHolds && placeHolds) return task
  const noWork = {
    categoryId: null,
    ...('ratePaise' in task && { ratePaise: null }),
    ...('unit' in task && { unit: null }),
  }
  return { ...task, ...(!categoryHolds && noWork), ...(!placeHolds && NO_PLACE) }
}

/** A saved work as a new mark may take it, with nothing that has been archived. */
export function offered<Own extends Task>(choices: Choices, task: Own): Own {
  const farmIsArchived = task.farmId !== null && choices.farms.get(task.farmId)?.archived
  return usable(choices, farmIsArchived ? { ...task, ...NO_PLACE } : task)
}

export function usualPayOf({ categoriesInUse }: Choices, categoryId: string | null): Pay {
  return usualPay(categoriesInUse.get(categoryId ?? ''))
}
