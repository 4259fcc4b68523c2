import { expect, test } from '@/tests/support/browser/test'
import { anAnimal, backupOf } from '@/tests/support/records'

test('milk, feed and a vet give the cow a net of ₹3,500 for March, also after a reload', async ({ app }) => {
  await app.open({ today: '2025-03-20' })
  await app.tap('Livestock')
  await app.tap('Add animal')
  await app.type('Name', 'Gauri')
  await app.tap('Save')
  await app.byId('animal-row').waitFor()
  await app.goHome()

  for (const [kind, category, amount] of [
    ['Income', 'Milk', '6000'],
    ['Expense', 'Feed and fodder', '2000'],
    ['Expense', 'Vet and medical', '500'],
  ]) {
    app.resetTaps()
    await app.tap(kind)
    await app.type('Amount', amount)
    await app.tap(category)
    await app.tap('Save')
    await app.byId('home-ready').waitFor()
    expect(app.taps).toBe(3)
  }

  await app.setToday('2025-04-05')
  await app.reload()
  await app.tap('Livestock')
  await app.tap('Profit and loss')
  await app.tap('Earlier')
  await app.see('March 2025')
  await expect(app.byId('net-cow')).toHaveText('₹3,500.00')
  await expect(app.byId('livestock-net')).toContainText('₹3,500.00')
})

test('of 50 hens 3 die and 10 are sold, which leaves 37, also after a reload', async ({ app }) => {
  await app.open({ book: backupOf({ animals: [anAnimal({ species: 'poultry', name: 'Hens', count: 50 })] }) })
  await app.tap('Livestock')
  await app.tap(/^Hens/)
  await app.tap('Mark sold / died')
  await app.tap('Died')
  await app.type('How many died', '3')
  await app.tap('Save')

  await app.tap('Mark sold / died')
  await app.type('How many were sold', '48')
  await app.type('Total sale price', '4500')
  await app.tap('Save')
  await app.see('That is more than there are in this group')
  await app.type('How many were sold', '10')
  await app.tap('Save')
  await expect(app.byId('animal-count')).toContainText('37')

  await app.reload()
  await app.tap('Livestock')
  await app.see('Poultry · 37')
  await app.see('Group of 10 · Sold')
  await app.see('Group of 3 · Died')
  await expect(app.byId('herd-net')).toContainText('₹4,500.00')
})
