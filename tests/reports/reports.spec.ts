import { TODAY, type App } from '@/tests/support/browser/app'
import { expect, test } from '@/tests/support/browser/test'
import { generateBook } from '@/tests/support/generateBook'
import { anEntry, backupOf, rupees } from '@/tests/support/records'

async function addSoybean(app: App, year: string, harvest: string, expense: string) {
  await app.tap('Add crop')
  await app.type('Crop', 'Soybean')
  await app.type('Year', year)
  await app.type(/^Actual yield/, harvest)
  await app.tap('Save')
  await app.see(`Kharif ${year}`)
  await app.tap('Expense')
  await app.type('Amount', expense)
  await app.tap('Seed')
  await app.tap('Save')
  await app.byId('farm-ready').waitFor()
}

async function openCompare(app: App) {
  await app.tap('Reports')
  await app.tap('Compare')
}

test('one year of soybean asks for another, and two show ₹500 a quintal each', async ({ app }) => {
  await app.open()
  await app.tap(/Create your first farm/)
  await app.type('Name', 'North plot')
  await app.type('Area', '2')
  await app.tap('Save')
  await addSoybean(app, '2024', '10', '5000')

  await app.reload()
  await openCompare(app)
  await app.see('Add another season to compare')

  await app.back()
  await app.tap('Farms')
  await app.tap(/North plot/)
  await addSoybean(app, '2025', '9', '4500')

  await app.reload()
  await openCompare(app)
  await expect(app.byId('cost-2024')).toHaveText('₹500')
  await expect(app.byId('cost-2025')).toHaveText('₹500')
  await expect(app.text('Add another season to compare')).toHaveCount(0)
})

test('the line chart puts each month over its name, at the height of its amount', async ({ app }) => {
  const sale = (date, amount) => anEntry({ kind: 'income', category: 'cropSale', date, amountPaise: rupees(amount) })
  await app.open({ book: backupOf({ transactions: [sale('2025-06-10', 1000), sale(TODAY, 3000)] }) })
  await app.tap('Reports')
  const chart = app.byId('trend').getByTestId('chart')
  const middleOf = async (part) => {
    const { x, y, width, height } = await part.boundingBox()
    return { x: x + width / 2, y: y + height / 2 }
  }
  for (const [at, month, amount] of [
    [0, 'Jun', '₹1,000'],
    [1, 'Jul', '₹3,000'],
  ] as const) {
    const dot = await middleOf(chart.locator('foreignObject > div').nth(at))
    expect(Math.abs(dot.x - (await middleOf(chart.getByText(month))).x)).toBeLessThan(3)
    expect(Math.abs(dot.y - (await middleOf(chart.getByText(amount))).y)).toBeLessThan(3)
  }
})

test('the chart library does not run until a chart is drawn', async ({ app }) => {
  await app.open({ book: generateBook({ size: 'small', seed: 1, today: TODAY }) })

  /** Starts the app, and counts the library's modules whose code has run by the end of `doMore`. */
  async function chartModulesRun(doMore: () => Promise<unknown>) {
    await app.reopen((page) => page.coverage.startJSCoverage())
    await app.byId('home-ready').waitFor()
    await doMore()
    const scripts = await app.page.coverage.stopJSCoverage()
    return scripts.flatMap(({ source, functions }) =>
      functions.filter(({ ranges: [{ startOffset, endOffset, count }] }) => {
        const isModule = source.startsWith('__d(', startOffset - 4) && startOffset >= 4
        return count > 0 && isModule && /noOfSectionsBelowXAxis|pieColors/.test(source.slice(startOffset, endOffset))
      }),
    ).length
  }

  expect(await chartModulesRun(() => app.control('Expense').waitFor())).toBe(0)
  const afterReports = await chartModulesRun(async () => {
    await app.tap('Reports')
    await app.byId('trend').locator('svg').first().waitFor()
  })
  expect(afterReports).toBeGreaterThan(0)
})
