import { act } from '@testing-library/react-native'

import { App } from '@/app/App'
import { afterLeaving } from '@/domain/workers/leaving'
import { deleteUnused } from '@/services/deleteUnused'
import { deleteEntry } from '@/services/entries/entries'
import { setFarmArchived } from '@/services/farms/farms'
import { archiveWorkCategory } from '@/services/work/workCategories'
import { changeWorker, deleteWorker } from '@/services/workers/workers'
import { openApp, screen, see, seeIn, tap, type, wait } from '@/tests/support/app'
import { committed } from '@/tests/support/book'
import { openLedger } from '@/tests/support/ledger'
import { aFarm, anAnimal, anEntry, aWorker, rupees, TODAY } from '@/tests/support/records'

const asha = aWorker({ id: 'asha', name: 'Asha', startDate: TODAY })
const babu = aWorker({ id: 'babu', name: 'Babu', dailyRatePaise: rupees(500) })
const north = aFarm()
const weeding = { id: 'weeding', name: 'Weeding', archived: false }

const taps = async (...names) => {
  for (const name of names) await tap(name)
}
const mark = (id, status) => tap(status, screen.getByTestId(`mark-${id}`))
const drafts = (disk) => disk.memory.all('SELECT key FROM drafts')

/** Kills the app once the form has had time to write its draft. */
async function kill(app) {
  await wait(1500)
  await app.restart()
}

/** A write from some other screen. */
async function elsewhere(plan) {
  const { book } = screen.UNSAFE_root.findByType(App).props
  await act(() => committed(book, plan))
}

async function leaveOneMark(records = {}) {
  const app = await openApp({ records: { workers: [asha], ...records } })
  await taps('Workers', 'Month sheet', /^Asha · 10 Jul/, 'Present', 'Weeding')
  await kill(app)
  return app
}

test('a day drafted for a daily worker is refused once he is on a salary', async () => {
  const { disk } = await leaveOneMark()
  await elsewhere(
    changeWorker('asha', (stored) => ({ ...stored, kind: 'annual', salaryPaise: rupees(120_000) }), TODAY),
  )
  await taps('Continue', 'Save')
  await seeIn('complaint', 'no longer on a daily wage')
  expect(await disk.rows('attendance')).toEqual([])
  expect(await drafts(disk)).toHaveLength(1)
})

test('a day drafted for a worker is refused once they have left before it', async () => {
  const { disk } = await leaveOneMark({ workers: [{ ...asha, startDate: '2025-07-01' }] })
  await elsewhere(changeWorker('asha', (stored) => afterLeaving(stored, '2025-07-05'), TODAY))
  await taps('Continue', 'Save')
  await seeIn('complaint', 'had left by this date')
  expect(await disk.rows('attendance')).toEqual([])
})

describe('an unsaved sheet', () => {
  async function leaveSheet() {
    const app = await openApp({ records: { workers: [asha, babu] } })
    await taps('Attendance', 'Weeding')
    await mark('asha', 'Half day')
    await kill(app)
    await seeIn('draft', 'Attendance')
    return app
  }

  test('opens for its date from the month sheet too, and goes when that is saved', async () => {
    const { disk } = await leaveSheet()
    await taps('Workers', 'Month sheet', 'Thu 10 Jul')
    await seeIn('wage-bill', '₹200')
    await mark('babu', 'Present')
    await taps('Save', 'Back', 'Home')
    await see('₹700')
    expect(screen.queryByTestId('draft')).toBeNull()
    expect(await drafts(disk)).toEqual([])
  })

  test('goes when one square of its date is saved, and stays when another date is', async () => {
    const { disk } = await leaveSheet()
    await taps('Workers', 'Month sheet', /^Babu · 9 Jul/, 'Present', 'Weeding', 'Save')
    expect(await drafts(disk)).toHaveLength(1)
    await taps(/^Asha · 10 Jul/, 'Present', 'Weeding', 'Save')
    expect(await drafts(disk)).toEqual([])
  })

  test('says that its work was archived, and saves only once another is chosen', async () => {
    const { disk } = await leaveSheet()
    await elsewhere(archiveWorkCategory(weeding, true))
    await tap('Continue')
    await seeIn('form-draft', '“Weeding” has been archived')
    expect(screen.queryByRole('radio', { name: 'Weeding' })).toBeNull()
    await tap('Save')
    expect(await disk.rows('attendance')).toEqual([])
    await taps('Sowing', 'Save')
    expect(await disk.rows('attendance')).toContainEqual(
      expect.objectContaining({ status: 'half', categoryId: 'sowing' }),
    )
  })

  test('says that one of its workers was deleted', async () => {
    await leaveSheet()
    await elsewhere(deleteWorker('asha'))
    await tap('Continue')
    await seeIn('form-draft', 'A worker named here has been deleted')
  })
})

test('a drafted day says that its work was archived, and is not saved to it', async () => {
  const { disk } = await leaveOneMark()
  await elsewhere(archiveWorkCategory(weeding, true))
  await tap('Continue')
  await seeIn('form-draft', '“Weeding” has been archived')
  await tap('Save')
  await seeIn('complaint', '“Weeding” has been archived')
  expect(await disk.rows('attendance')).toEqual([])
})

test('a refused sale keeps its draft', async () => {
  const app = await openApp({ records: { animals: [anAnimal({ species: 'poultry', name: 'Hens', count: 50 })] } })
  await taps('Livestock', /^Hens/, 'Mark sold / died')
  await type('How many were sold', '60')
  await tap('Save')
  await seeIn('complaint', 'more than there are')
  await kill(app)
  await tap('Continue')
  expect(await screen.findByDisplayValue('60')).toBeTruthy()
})

test('a payment’s draft outlives a change to its worker, and goes when the worker is deleted', async () => {
  const app = await openApp({ records: { workers: [babu] } })
  await taps('Payment', /Babu/)
  await type('Amount', '250')
  await kill(app)
  await elsewhere(changeWorker('babu', (stored) => ({ ...stored, name: 'Baburao' }), TODAY))
  await seeIn('draft', 'Baburao')
  await elsewhere(deleteWorker('babu'))
  expect(screen.queryByTestId('draft')).toBeNull()
  expect(await drafts(app.disk)).toEqual([])
})

test('the draft of a correction goes when its entry is deleted', async () => {
  const entry = anEntry()
  const app = await openApp({ records: { transactions: [entry] } })
  await tap(/^Seed/)
  await type('Amount', '900')
  await kill(app)
  await seeIn('draft', '₹900.00')
  await elsewhere(deleteEntry(entry.id))
  expect(await drafts(app.disk)).toEqual([])
})

test.each([
  ['archived', setFarmArchived(north.id, true), '“North plot” has been archived'],
  ['deleted', deleteUnused('farms', north.id), 'This farm is no longer there'],
])('an expense’s draft says that its farm was %s, and is not saved to it', async (_, plan, words) => {
  const app = await openApp({ records: { farms: [north] } })
  await tap('Expense')
  await taps(/^Farm or animal/, /^North plot/, 'Seed')
  await type('Amount', '900')
  await kill(app)
  await elsewhere(plan)
  await tap('Continue')
  await seeIn('form-draft', words)
  await tap('Save')
  await seeIn('complaint', words)
  expect(await app.disk.rows('transactions')).toEqual([])
})

test('a half-filled new worker survives a kill, and Home says who it is', async () => {
  const app = await openApp()
  await taps('Workers', 'Add worker')
  await type('Name', 'Ganpat')
  await type('Daily rate', '350')
  await kill(app)
  await seeIn('draft', 'Worker · Ganpat')
  await taps('Continue', 'Save')
  expect(await app.disk.rows('workers')).toMatchObject([{ name: 'Ganpat', dailyRatePaise: rupees(350) }])
  expect(await drafts(app.disk)).toEqual([])
})

test('a change to a worker survives a kill, and goes when that worker is saved from elsewhere', async () => {
  const app = await openApp({ records: { workers: [asha] } })
  await openLedger('Asha')
  await tap('Edit')
  await type('Daily rate', '450')
  await kill(app)
  await seeIn('draft', 'Worker · Asha')
  await elsewhere(changeWorker('asha', (stored) => ({ ...stored, name: 'Asha Patil' }), TODAY))
  expect(await drafts(app.disk)).toEqual([])
})

test('the correction of an earlier rate survives a kill', async () => {
  const raised = { ...babu, earlierRates: [{ lastDay: '2025-07-04', ratePaise: rupees(300) }] }
  const app = await openApp({ records: { workers: [raised] } })
  await taps('Workers', /Babu/, 'Edit', /₹300 a day/)
  await type('Daily rate', '325')
  await kill(app)
  await seeIn('draft', 'Babu')
  await taps('Continue', 'Save')
  expect(await app.disk.rows('workers')).toMatchObject([{ earlierRates: [{ ratePaise: rupees(325) }] }])
  expect(await drafts(app.disk)).toEqual([])
})
