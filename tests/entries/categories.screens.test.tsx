import { speciesLink } from '@/domain/entries/links'
import { control, openApp, screen, see, tap, type, within } from '@/tests/support/app'
import { anAnimal, anEntry } from '@/tests/support/records'

const twine = { id: 'twine', name: 'Twine', kind: 'expense', scope: 'crop', archived: false }

const chips = () =>
  within(screen.getByLabelText('Category'))
    .getAllByRole('radio')
    .map(({ props }) => props.accessibilityLabel)

async function addFromForm(name) {
  for (const control of ['More', 'Add a category']) await tap(control)
  await type('Name of the category', name)
  await tap('Add')
}

test('a category added from the form is chosen, and comes first once it is used', async () => {
  const { disk } = await openApp()
  await tap('Expense')
  expect(chips().slice(0, 3)).toEqual(['Seed', 'Fertilizer', 'Pesticide'])
  await type('Amount', '240')
  await addFromForm('Twine')
  expect(await control('Twine')).toBeChecked()
  await tap('Save')
  expect(await disk.rows('entryCategories')).toEqual([{ ...twine, id: expect.any(String) }])
  await control(/^Twine/)
  await tap('Expense')
  expect(chips().slice(0, 2)).toEqual(['Twine', 'Seed'])
})

test.each([
  ['  डीज़ल', 'diesel'],
  ['TWINE', 'twine'],
])('adding %j gives the category that has that name, from any list', async (name, category) => {
  const transactions = [anEntry({ ...speciesLink('cow'), category: 'feed', date: '2025-07-01' })]
  const records = { entryCategories: [{ ...twine, archived: true }], animals: [anAnimal()], transactions }
  const { disk } = await openApp({ records })
  await tap('Expense')
  await type('Amount', '90')
  await addFromForm(name)
  await tap('Save')
  expect((await disk.rows('transactions', 'position'))[1]).toMatchObject({ scope: 'livestock', category })
  expect(await disk.rows('entryCategories')).toEqual([{ ...twine, archived: category !== 'twine' }])
})

test('a renamed and archived category stays on its entries, and is not offered for new ones', async () => {
  const { disk } = await openApp({
    records: { entryCategories: [twine], transactions: [anEntry({ category: 'twine' })] },
  })
  for (const name of ['Settings', 'Your own categories', /^Twine/, /^Rename/]) await tap(name)
  await type('Name of the category', 'Seed')
  await tap('Save')
  await see('This name is already in the list')
  await type('Name of the category', 'Rope')
  for (const name of ['Save', /^Rope/, /^Archive/, 'Back', 'Back', /^Rope/]) await tap(name)
  expect(await control('Rope')).toBeChecked()
  await type('Amount', '75')
  await tap('Save')
  expect(await disk.rows('transactions')).toMatchObject([{ category: 'twine', amountPaise: 7500 }])
  await tap('Expense')
  await tap('More')
  expect(screen.queryByRole('radio', { name: 'Rope' })).toBeNull()
})
