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
