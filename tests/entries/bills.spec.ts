import { cropLink, speciesLink } from '@/domain/entries/links'
import { expect, test } from '@/tests/support/browser/test'
import { aCrop, aFarm, anAnimal, anEntry, aParty, backupOf, rupees } from '@/tests/support/records'

const farms = [aFarm({ name: 'Well', area: 3 }), aFarm({ name: 'Hill', area: 2 }), aFarm({ name: 'River', area: 1 })]
const cropCycles = ['Cotton', 'Soybean', 'Tur'].map((crop, at) => aCrop({ farmId: farms[at].id, crop }))
const transactions = [
  anEntry({ ...cropLink(cropCycles[0]), date: '2025-06-10' }),
  anEntry({
    ...speciesLink('cow'),
    kind: 'income',
    category: 'milk',
    quantity: 10,
    unit: 'litre',
    amountPaise: rupees(400),
  }),
]
const book = backupOf({ farms, cropCycles, transactions, animals: [anAnimal()], parties: [aParty()] })

test('the + and × keys keep the typing going, also after an amount that was selected', async ({ app }) => {
  await app.open({ book })
  const { keyboard } = app.page
  await app.tap('Expense')
  await expect(app.field('Amount')).toBeFocused()
  await keyboard.type('14')
  await app.tap('Multiply by')
  await keyboard.type('250')
  await app.tap('Seed')
  await app.tap(app.field('Amount'))
  await app.tap('Plus')
  await keyboard.type('85')
  await expect(app.field('Amount')).toHaveValue('14×250+85')
  await app.see('₹3,585.00')
})

for (const language of ['en', 'hi', 'mr'] as const) {
  test(`the categories take two rows, above a keyboard (${language})`, async ({ app }) => {
    await app.open({ book, language })
    await app.tap(app.t('kinds.expense'))
    const chips = await app.page.getByRole('radiogroup', { name: app.t('common.category') }).boundingBox()
    const footer = await app.byId('footer').boundingBox()
    expect(chips.height).toBeLessThan(3 * 48)
    expect(chips.y + chips.height + footer.height).toBeLessThanOrEqual(365)
  })
}

test('milk takes three taps, credit five, and a bill among three crops on credit eight', async ({ app }) => {
  await app.open({ book })
  const taps = async (first, typed, ...rest) => {
    app.resetTaps()
    for (const name of first) await app.tap(name)
    await expect(app.field(typed[0])).toBeFocused()
    await app.page.keyboard.type(typed[1])
    for (const name of [...rest, 'Save']) await app.tap(name)
    await app.byId('home-ready').waitFor()
    return app.taps
  }
  expect(await taps(['Income', 'Milk'], ['Quantity', '6.5'])).toBe(3)
  await expect(app.byId('home-income')).toContainText('₹660')

  const onCredit = ['On credit', /^Krishi Kendra/]
  expect(await taps(['Expense'], ['Amount', '1000'], 'Seed', ...onCredit)).toBe(5)
  const shared = ['Share among crops', /^Hill · Soybean/, /^River · Tur/]
  expect(await taps(['Expense'], ['Amount', '6000'], 'Fertilizer', ...shared, ...onCredit)).toBe(8)
  await expect(app.byId('home-expense')).toContainText('₹7,500')
  await app.tap('Farms')
  await expect(app.byId('crop-expense')).toContainText(['₹2,000', '₹1,000', '₹4,500'])
})
