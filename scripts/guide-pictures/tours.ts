import type { App } from '@/tests/support/browser/app'

/** Goes from Home to some of the screens that docs/guide.md shows. */
export type Tour = (app: App, shot: (file: `${string}.${'png' | 'webp'}`) => Promise<void>) => Promise<void>

const money: Tour = async (app, shot) => {
  await shot('home.png')
  await app.tap('Farms')
  await shot('farms.webp')
  await app.tap('Compare with earlier years')
  await shot('compare.webp')
  await app.back()
  await app.tap('Livestock')
  await shot('livestock.webp')
  await app.tap('Reports')
  await app
    .byId('trend')
    .getByTestId('chart')
    .evaluate((chart) => chart.scrollIntoView({ block: 'center' }))
  await shot('reports.webp')
  await app.tap('Farms')
  await app.tap(/Well field/)
  await app.tap('Expense')
  await app.type('Amount', '1250')
  await app.tap('Pesticide')
  await shot('expense.webp')
}

const attendance: Tour = async (app, shot) => {
  await app.tap('Workers')
  await shot('workers.webp')
  await app.tap('Month sheet')
  await shot('month-sheet.webp')
  await app.back()
  await app.tap('Attendance')
  await app.tap('Same as last time')
  await app.tap(app.byId('mark-ganesh').getByRole('radio', { name: 'Half day' }))
  await shot('attendance.png')
}

const paying: Tour = async (app, shot) => {
  await app.tap('Workers')
  await app.tap(/^Sunita Pawar/)
  await shot('ledger.png')
  await app.tap('Share')
  await shot('send-ledger.webp')
  await app.back()
  await app.tap('Pay')
  await app.type('Amount', '1000')
  await app.tap('GPay')
  await shot('payment.webp')
}

const payDay: Tour = async (app, shot) => {
  await app.tap('Workers')
  await app.tap('Pay day')
  await shot('pay-day.webp')
}

const raise: Tour = async (app, shot) => {
  for (const name of ['Workers', /^Sunita Pawar/, 'Edit']) await app.tap(name)
  await app.type('Daily rate', '450')
  await app.tap('Save')
  await app.tap(/^New rate from a date/)
  await shot('raise.webp')
}

const picking: Tour = async (app, shot) => {
  await app.tap('Attendance')
  await app.tap('More')
  await app.tap(app.page.getByRole('dialog').getByRole('radio', { name: 'Picking' }))
  for (const [id, weight] of Object.entries({ anita: '37.5', kavita: '12.5+14', sunita: '41' })) {
    await app.byId(`mark-${id}`).getByRole('textbox').fill(weight)
  }
  await shot('picking.webp')
}

const credit: Tour = async (app, shot) => {
  await app.tap(/To pay/)
  await app.tap(/^Krishi Seva Kendra/)
  await shot('shop.png')
  await app.goHome()
  await app.tap('See all')
  await shot('day-book.webp')
  await app.goHome()
  await app.tap('Farms')
  await app.tap(/North plot/)
  await app.tap(/^Soybean/)
  await shot('crop.webp')
}

export const TOURS: readonly Tour[] = [money, attendance, paying, payDay, raise, picking, credit]
