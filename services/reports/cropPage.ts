import sortBy from 'lodash/sortBy'

import type { Reader } from '@/db/engine/reader'
import { tallyEntries, tallySales } from '@/db/queries/tallies'
import type { Category } from '@/domain/choices'
import { cropArea } from '@/domain/farms/area'
import { costPerUnit } from '@/domain/farms/crops'
import type { Paise } from '@/domain/money'
import { byArea, soldOf, type ByArea, type Sold } from '@/domain/reports/cropFigures'
import { totalsOf, type KindSum, type Totals } from '@/domain/reports/totals'
import type { CropCycle, Farm } from '@/domain/schema/farms'
import { totalWages } from '@/domain/work/labour'
import { labourReport, type LabourReport } from '@/domain/work/labourReport'
import type { Directory } from '@/i18n/labels'
import { readDirectory } from '@/services/directory'
import { readPlacedWages } from '@/services/reports/wages'

export interface CropPage {
  cycle: CropCycle
  farm: Farm
  directory: Directory
  totals: Totals
  /** The entries by category, the largest first. */
  categories: (KindSum & { category: Category })[]
  labour: LabourReport
  sold: Sold[]
  byArea: ByArea
  /** For one unit of its yield. */
  costPerUnitPaise: Paise | null
}

/** All of one crop's figures, whatever their dates. */
export async function readCropPage(db: Reader, id: string): Promise<CropPage | null> {
  const directory = await readDirectory(db)
  const cycle = directory.cropCycles.find((one) => one.id === id)
  const farm = directory.farms.find((one) => one.id === cycle?.farmId)
  if (!cycle || !farm) return null
  const filter = { cropCycleId: [id] }
  const [sums, wages, sales] = await Promise.all([
    tallyEntries(db, filter, ['category']),
    readPlacedWages(db, filter, ['categoryId']),
    tallySales(db, id),
  ])
  const totals = totalsOf(sums, totalWages(wages))
  return {
    cycle,
    farm,
    directory,
    totals,
    categories: sortBy(sums, ({ amountPaise }) => -amountPaise),
    labour: labourReport(wages),
    sold: soldOf(sales, cycle.yieldUnit),
    byArea: byArea(cropArea(cycle, farm), cycle, totals),
    costPerUnitPaise: costPerUnit(totals.expensePaise, cycle.actualYield),
  }
}
