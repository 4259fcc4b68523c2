import { addDays } from '@/domain/days'
import { placeLink } from '@/domain/entries/links'
import { expect, test } from '@/tests/support/browser/test'
import { aCrop, aFarm, anAnimal, anEntry, backupOf, rupees, TODAY } from '@/tests/support/records'

const farm = aFarm()
const crop = aCrop({ farmId: farm.id })
const land = { farms: [farm], cropCycles: [crop], animals: [anAnimal()] }
const seed = anEntry({ ...placeLink({ farmId: farm.id, cropCycleId: crop.id }), amountPaise: rupees(3000) })

/** Types on the keyboard, so the amount must already have the focus. */
async function start(app, kind, amount) {
  await app.tap(kind)
  await expect(app.field('Amount')).toBeFocused()
  await app.page.keyboard.type(amount)
}

async function record(app, kind, amount, category) {
  await start(app, kind, amount)
  await app.tap(category)
  await app.tap('Save')
  await app.byId('home-ready').waitFor()
}

async function bottomOf(locator) {
  const { y, height } = await locator.boundingBox()
  return y + height
}

test('a fresh install in Marathi asks for the first farm, with the quick-adds above the dock', async ({ app }) => {
  await app.open({ language: 'mr' })
  await app.reload()
  await expect(app.control('तुमचे पहिले शेत जोडा')).toBeVisible()
  const dock = await app.tabs().first().boundingBox()
  for (const name of ['खर्च', 'उत्पन्न', 'हजेरी', 'पैसे द्या']) {
    expect(await bottomOf(app.control(name))).toBeLessThan(dock.y)
  }

  await app.tap('खर्च')
  const save = await app.byId('save').boundingBox()
  for (const control of [app.byId('link'), app.control('आणखी')]) expect(await bottomOf(control)).toBeLessThan(save.y)
})

test('two expenses on a new crop take three taps each and show on the farm’s card', async ({ app }) => {
  await app.open()
  await app.tap('Create your first farm')
  await app.type('Name', 'North plot')
  await app.type('Area', '2')
  await app.tap('Save')
  await app.tap('Add crop')
  await app.type('Crop', 'Soybean')
  await app.tap('Save')
  await app.goHome()

  app.resetTaps()
  await record(app, 'Expense', '3000', 'Seed')
  await record(app, 'Expense', '1,500', 'Fertilizer')
  await expect(app.byId('home-net')).toContainText('−₹4,500.00')
  expect(app.taps).toBe(6)

  await app.reload()
  await app.tap('Farms')
  await expect(app.byId('crop-expense')).toContainText('₹4,500.00')
  await expect(app.byId('crop-net')).toContainText('−₹4,500.00')
})

test('a milk sale takes five taps with a change of link, and three after that', async ({ app }) => {
  await app.open({ book: backupOf({ ...land, transactions: [seed] }) })
  await start(app, 'Income', '480')
  await app.tap(/^Farm or animal/)
  await app.tap(/^Gauri/)
  await app.tap('Milk')
  await app.tap('Save')
  await expect(app.byId('home-livestock')).toContainText('₹480')
  expect(app.taps).toBe(5)

  await app.reload()
  app.resetTaps()
  await record(app, 'Income', '520.50', 'Milk')
  await expect(app.byId('home-livestock')).toContainText('₹1,000.50')
  expect(app.taps).toBe(3)
})

test('Undo brings back a deleted entry with its totals', async ({ app }) => {
  await app.open({ book: backupOf({ ...land, transactions: [seed] }) })
  await app.tap(app.byId('entry'))
  await app.tap('Delete')
  await app.see('Delete this entry?')
  await app.tap('Delete')
  await expect(app.byId('home-expense')).toContainText('₹0.00')
  await app.tap('Undo')
  await expect(app.byId('home-expense')).toContainText('₹3,000.00')

  await app.reload()
  await expect(app.byId('home-expense')).toContainText('₹3,000.00')
  await expect(app.byId('entry')).toContainText('North plot · Soybean')
})

test('a half-filled form survives the app being closed, and a double tap saves it once', async ({ app }) => {
  await app.open()
  await start(app, 'Expense', '750')
  await app.tap('Pesticide')
  // A draft is written within a second of the last change.
  await app.page.waitForTimeout(2000)
  await app.reopen()

  await expect(app.byId('draft')).toContainText('₹750.00')
  await app.tap('Continue')
  await expect(app.field('Amount')).toHaveValue('750')
  await (await app.reach('Save')).dblclick()
  await expect(app.byId('toast')).toHaveText('Saved')
  await app.reload()
  await expect(app.byId('home-expense')).toContainText('₹750.00')
  await expect(app.byId('entry')).toHaveCount(1)
  await expect(app.byId('draft')).toHaveCount(0)
})

test('Home moves into the new season at midnight', async ({ app }) => {
  await app.open({ today: '2025-10-31', book: backupOf({ ...land, transactions: [seed] }) })
  await app.setToday('2025-11-01', '00:01')
  await expect(app.byId('home-ready')).toContainText('Rabi 2025–26', { timeout: 20_000 })
  await expect(app.byId('home-expense')).toContainText('₹0.00')
})

test('a long list loads as it scrolls, and keeps its place after a correction', async ({ app }) => {
  const transactions = Array.from({ length: 130 }, (_, index) =>
    anEntry({ date: addDays(TODAY, -index), amountPaise: rupees(10), note: `Bill ${index + 1}` }),
  )
  await app.open({ book: backupOf({ transactions }) })
  await app.tap('See all')
  await expect(app.byId('entries-expense')).toContainText('₹1,300.00')
  const oldest = app.byId('entry').filter({ hasText: 'Bill 130' })
  await expect(async () => {
    await app.byId('entries').evaluate((list) => (list.scrollTop = list.scrollHeight))
    await expect(oldest).toBeInViewport({ timeout: 100 })
  }).toPass({ intervals: [50], timeout: 30_000 })
  expect(await app.byId('entry').count()).toBeLessThan(60)

  await app.tap(oldest)
  await app.type('Amount', '25')
  await app.tap('Save')
  await expect(oldest).toContainText('−₹25.00')
  await expect(oldest).toBeInViewport()
})
