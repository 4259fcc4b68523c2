import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import {
  aCrop,
  aFarm,
  anAdjustment,
  anAttendance,
  anEntry,
  aPayment,
  aWorker,
  backupOf,
  rupees,
  TODAY,
} from '@/tests/support/records'

const folder = mkdtempSync(join(tmpdir(), 'khet-bahi-'))
afterAll(() => rmSync(folder, { recursive: true }))

function inspect(text, ...args) {
  const file = join(folder, 'my backup.txt')
  writeFileSync(file, text)
  return spawnSync(process.execPath, ['scripts/run.mjs', 'inspect', file, ...args], { encoding: 'utf8' })
}

const here = { farmId: 'north', cropCycleId: 'soybean' }
const backup = JSON.stringify(
  backupOf({
    farms: [aFarm({ id: 'north' })],
    cropCycles: [aCrop({ id: 'soybean', farmId: 'north', actualYield: 4 })],
    transactions: [
      anEntry({ scope: 'crop', ...here, amountPaise: rupees(3000), date: '2025-06-15' }),
      anEntry({ scope: 'livestock', species: 'goat', kind: 'income', category: 'milk', amountPaise: rupees(900) }),
    ],
    workers: [
      aWorker({ id: 'sunita' }),
      aWorker({ id: 'diggers', kind: 'contract', salaryPaise: rupees(5000), ...here }),
    ],
    attendance: [
      anAttendance({ workerId: 'sunita', ...here }),
      anAttendance({ workerId: 'sunita', date: '2025-07-09', status: 'half' }),
    ],
    workerPayments: [aPayment({ workerId: 'sunita', amountPaise: rupees(1000) })],
    workerAdjustments: [anAdjustment({ workerId: 'sunita', amountPaise: rupees(120), ...here })],
  }),
)

test("prints a backup's figures, with the wages earned in the period and on the crop", () => {
  const { stdout, status } = inspect(`\ufeff${backup}`, '--today', TODAY, '--from', '2025-07-01')
  expect(status).toBe(0)
  expect(JSON.parse(stdout)).toMatchObject({
    period: {
      incomePaise: rupees(900),
      expensePaise: rupees(720),
      wagesPaise: rupees(720),
      wagesPaidPaise: rupees(1000),
      netPaise: rupees(180),
    },
    dues: { owedPaise: rupees(5000), advancesPaise: rupees(280) },
    workers: { sunita: { earnedPaise: rupees(720), paidPaise: rupees(1000), balancePaise: rupees(-280) } },
    work: { weeding: { days: 1.5, earnedPaise: rupees(600) } },
    crops: { soybean: { expensePaise: rupees(3000 + 400 + 120 + 5000), costPerUnitPaise: rupees(2130) } },
    livestock: { goat: { netPaise: rupees(900) } },
  })
})

test('prints a season, and refuses one that is given with dates', () => {
  const { period, categories } = JSON.parse(inspect(backup, '--today', TODAY, '--season', 'kharif-2025').stdout)
  expect(period).toMatchObject({ wagesPaise: rupees(5720), expensePaise: rupees(8720) })
  expect(categories.seed).toEqual({ incomePaise: 0, expensePaise: rupees(3000) })
  expect(inspect(backup, '--season', 'kharif-2025', '--to', TODAY).stderr).toContain('Usage')
})

test("a file that the app would refuse gets the app's message", () => {
  expect(inspect(backup.slice(0, -40))).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('cut short'),
  })
})
