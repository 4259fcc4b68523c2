import { expect, test } from '@/tests/support/browser/test'
import { aCrop, aFarm, backupOf } from '@/tests/support/records'

test('a farm can be deleted until an entry names it, and is then archived instead', async ({ app }) => {
  const farm = aFarm()
  await app.open({ book: backupOf({ farms: [farm], cropCycles: [aCrop({ farmId: farm.id })] }) })
  await app.tap('Farms')
  await app.tap(/^North plot/)
  await app.tap('Edit farm')
  await app.tap('Delete')
  await app.see('Delete “North plot”?')
  await app.tap('Delete')
  await app.see('No farms yet')
  await app.tap('Undo')

  await app.tap(/^North plot/)
  await app.tap('Expense')
  await app.type('Amount', '3000')
  await app.tap('Seed')
  await app.tap('Save')
  await expect(app.byId('crop-card')).toContainText('−₹3,000.00')
  await app.tap('Edit farm')
  await app.tap('Delete')
  await app.see('This farm cannot be deleted')
  await app.tap(app.page.getByRole('button', { name: 'Archive this farm' }))
  await app.see('Archived farms')

  await app.reload()
  await app.tap('Farms')
  await app.tap(/^North plot/)
  await app.tap('Bring back')
  await app.back()
  await expect(app.byId('farm-card')).toContainText('−₹3,000.00')
})
