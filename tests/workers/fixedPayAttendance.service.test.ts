import { attendancePay } from '@/domain/workers/wages'
import { readCropTotals } from '@/services/reports/totals'
import { readMonthSheet } from '@/services/work/monthSheet'
import { readAccounts } from '@/services/workers/accounts'
import { openTestBook } from '@/tests/support/book'
import { aCrop, aFarm, anAttendance, aWorker, rupees, TODAY } from '@/tests/support/records'

test.each(['annual', 'contract'])('stored attendance of a worker who is %s earns nothing anywhere', async (kind) => {
  const worker = aWorker({ kind, dailyRatePaise: null, salaryPaise: rupees(120_000) })
  const land = { farms: [aFarm({ id: 'north' })], cropCycles: [aCrop({ id: 'soy', farmId: 'north' })] }
  const marked = { workerId: worker.id, farmId: 'north', cropCycleId: 'soy' }
  const attendance = [anAttendance(marked), anAttendance({ ...marked, date: '2025-07-09', ratePaise: rupees(700) })]
  const july = { from: '2025-07-01', to: TODAY }

  async function figures(records) {
    const { book } = await openTestBook({ ...land, workers: [worker], ...records })
    return book.read(async (db) => ({
      balance: (await readAccounts(db, TODAY))[0].balancePaise,
      crop: (await readCropTotals(db, ['soy'])).get('soy').expensePaise,
      month: (await readMonthSheet(db, july)).wagesPaise,
    }))
  }
  expect(await figures({ attendance })).toEqual(await figures({}))
  expect(attendance.map((row) => attendancePay(worker, row))).toEqual([0, 0])
})
