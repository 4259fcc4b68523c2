import { readFileSync, writeFileSync } from 'node:fs'

import { storedFiles } from '@/tests/support/browser/disk'
import { expect, test } from '@/tests/support/browser/test'

const SAMPLE = 'tests/fixtures/version-1.json'
const DUES = '₹5,405'

/** What a browser tells a page when its tab is hidden or shown. */
function setVisibility(app, state) {
  return app.page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true })
    document.dispatchEvent(new Event('visibilitychange'))
  }, state)
}

test('restoring a corrupted file shows an error and leaves the data unchanged', async ({ app }, testInfo) => {
  const broken = testInfo.outputPath('broken.json')
  writeFileSync(broken, readFileSync(SAMPLE).subarray(0, 2000))
  await app.open({ book: SAMPLE })
  const before = await storedFiles(app.page)

  await app.tap('Settings')
  await app.tap('Restore a backup')
  await app.chooseFile('Choose a file', broken)

  await expect(app.byId('restore-refused')).toContainText('The file is cut short or damaged.')
  await app.reload()
  await expect(app.byId('home-dues')).toContainText(DUES)
  expect((await storedFiles(app.page)).every(({ bytes }, index) => bytes.equals(before[index].bytes))).toBe(true)
})

test('a backup made in three taps brings everything back after all data is deleted', async ({ app }, testInfo) => {
  const traced = async () => (await storedFiles(app.page)).some(({ bytes }) => bytes.includes('Kapila'))
  await app.open({ book: SAMPLE })
  await app.tap('Settings')
  await app.tap(app.byId('settings-backup'))
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('Save to a folder')])
  expect(app.taps).toBe(3)
  expect(download.suggestedFilename()).toBe('khet-bahi-backup-2025-07-10.json')
  const saved = testInfo.outputPath('forwarded.bin')
  await download.saveAs(saved)
  await expect(app.byId('backup-status')).toContainText('Last backup: Today')
  expect(await traced()).toBe(true)

  await app.back()
  await app.tap('Delete all data')
  await app.type('Type DELETE to confirm', 'delete')
  await app.tap('Delete everything')
  await app.byId('restore-backup').waitFor()
  expect(await traced()).toBe(false)

  await app.reload()
  await app.chooseFile(app.byId('restore-backup'), saved)
  await app.tap(app.byId('restore-confirm'))
  await app.byId('restore-done').waitFor()
  await app.tap('English')
  await expect(app.byId('home-dues')).toContainText(DUES)
})

test('the PIN is asked after a reload and after five minutes away, over a form that is kept', async ({ app }) => {
  await app.open({ book: SAMPLE })
  await app.tap('Settings')
  await app.tap(/^Set a PIN/)
  await app.tap('Choose the PIN')
  await app.enterPin('2580')
  await app.enterPin('2580')
  await app.see('The PIN is set')

  await app.reload()
  await app.see('Enter your PIN')
  expect(await app.page.content()).not.toContain('₹')
  await app.enterPin('2580')
  await app.tap('Expense')
  await app.type('Amount', '4321')
  await setVisibility(app, 'hidden')
  await app.setToday('2025-07-10', '10:10')
  await setVisibility(app, 'visible')

  await app.see('Enter your PIN')
  expect(await app.page.locator('body').ariaSnapshot()).not.toMatch(/4,?321|Amount/)
  await app.enterPin('2580')
  await expect(app.field('Amount')).toHaveValue('4321')
})
