import { overlapFaults } from '@/scripts/screenshots/overlaps'
import { COVERED_SCREEN, TODAY } from '@/tests/support/browser/app'
import { expect, test } from '@/tests/support/browser/test'
import { generateBook } from '@/tests/support/generateBook'

const book = generateBook({ size: 'small', seed: 1, today: TODAY })
const overlaps = (app) => app.page.evaluate(overlapFaults, COVERED_SCREEN)

async function saveExpense(app) {
  await app.tap('Expense')
  await app.type('Amount', '300')
  await app.tap('Transport')
  await app.tap('Save')
}

test('a toast takes a strip above the dock, and nothing moves when it comes or goes', async ({ app }) => {
  await app.open({ book })
  const places = () => Promise.all([app.control('Expense').boundingBox(), app.tabs().first().boundingBox()])
  const before = await places()
  await saveExpense(app)
  await expect(app.byId('toast')).toBeInViewport({ ratio: 1 })
  const toast = await app.byId('toast').boundingBox()
  expect(toast.y + toast.height).toBeLessThanOrEqual(before[1].y)
  expect([await places(), await overlaps(app)]).toEqual([before, []])

  const last = app.byId('entry').last()
  await last.evaluate((row) => {
    for (let box = row; box; box = box.parentElement)
      if (getComputedStyle(box).overflowY === 'auto') box.scrollTop = 1e6
  })
  const atEnd = await last.boundingBox()
  await expect(app.byId('toast')).toBeHidden()
  expect(await last.boundingBox()).toEqual(atEnd)
})

test('the add button lies over no row, and the gallery would see one that did', async ({ app }) => {
  await app.open({ book })
  await app.tap('Workers')
  await app.page
    .getByTestId(/^worker-/)
    .first()
    .waitFor()
  expect(await overlaps(app)).toEqual([])

  const row = await app.page
    .getByTestId(/^worker-/)
    .first()
    .boundingBox()
  await app.control('Add worker').evaluate((button, { x, y, width }) => {
    const pill = button.cloneNode(true)
    pill.style.cssText += `position: fixed; pointer-events: none; top: ${y}px; left: ${x + width - 100}px`
    document.body.append(pill)
  }, row)
  expect((await overlaps(app)).join()).toMatch(/"₹[\d,.]+" is covered by "Add worker"/)
})
