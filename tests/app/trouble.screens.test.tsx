import { writeLanguageChoice } from '@/device/languageChoice'
import { launch, openApp, screen, see, seeIn, tap } from '@/tests/support/app'
import { checked, fixture, SAMPLE } from '@/tests/support/backup'
import { createDisk } from '@/tests/support/book'
import { phone } from '@/tests/support/phone'

async function storedDisk() {
  jest.useRealTimers()
  const disk = await createDisk(fixture('version-1.db'))
  jest.useFakeTimers({ now: new Date('2025-03-31T12:00') })
  await writeLanguageChoice('en')
  return disk
}

test('a database that cannot open offers Retry, and is whole once it does', async () => {
  const disk = await storedDisk()
  disk.failWhen(() => true)
  await launch(disk)
  await tap('Retry')
  await see('Your records could not be opened')
  disk.failWhen(null)
  await tap('Retry')
  await seeIn('home-dues', '₹5,405')
})

test('a database that opens on Retry is still behind its PIN', async () => {
  const { disk } = await openApp()
  for (const name of ['Settings', /^Set a PIN/, 'Choose the PIN', ...'25802580']) await tap(name)
  screen.unmount()
  disk.failWhen(() => true)
  await launch(disk)
  disk.failWhen(null)
  await tap('Retry')
  await see('Enter your PIN')
})

test('a database from a newer version is left untouched, with a message', async () => {
  const disk = await storedDisk()
  await disk.memory.exec('PRAGMA user_version = 999')
  const before = Buffer.from(disk.memory.bytes())
  await launch(disk)
  await tap('Retry')
  await see(/saved by a newer version/)
  expect(before.equals(disk.memory.bytes())).toBe(true)
})

test('a broken screen offers Retry, and does not hide the backup', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {})
  const disk = await storedDisk()
  await disk.openBook().open()
  disk.failWhen((sql) => sql.includes('derived_attendanceCounts'))
  await launch(disk)
  await see('This page could not be shown')
  await tap('Settings')
  await tap(/^Make a backup/)
  await tap('Save to a folder')
  expect(checked(phone.saved[0].text).tables).toEqual(checked(SAMPLE).tables)

  disk.failWhen(null)
  await tap('Back')
  await tap('Back')
  await tap('Retry')
  await seeIn('home-dues', '₹5,405')
  logged.mockRestore()
})
