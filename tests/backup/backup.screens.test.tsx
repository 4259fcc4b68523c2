import { fireEvent } from '@testing-library/react-native'

import { useDayBookFilters } from '@/store/dayBookFilters'
import { control, openApp, screen, see, seeIn, setToday, tap, type, wait } from '@/tests/support/app'
import { checked, SAMPLE } from '@/tests/support/backup'
import { phone } from '@/tests/support/phone'
import { aFarm, anEntry, aWorker, backupOf } from '@/tests/support/records'

const records = { farms: [aFarm({ id: 'north' })], workers: [aWorker()], transactions: [anEntry()] }

async function addExpense() {
  await tap('Expense')
  await type('Amount', '250')
  await tap('Seed')
  await tap('Save')
}

async function openBackup() {
  await tap('Settings')
  await tap(/^Make a backup/)
}

async function chooseToRestore(content) {
  phone.willPick(content, 'DOC-20250710-WA0003.bin')
  await tap('Settings')
  await tap('Restore a backup')
  await tap('Choose a file')
}

test('a backup counts after a checked save to a folder, and not after a cancelled or short one', async () => {
  const { disk } = await openApp({ records })
  await openBackup()
  phone.willPickFolder(null)
  await tap('Save to a folder')
  phone.willPickFolder('android')
  for (const fault of ['shortWrite', 'writeCache']) {
    phone.fail(fault)
    await tap('Save to a folder')
    await see(/^No backup was made/)
    phone.mend(fault)
  }
  await seeIn('backup-status', 'No backup yet')
  expect(phone.saved).toEqual([])

  await tap('Save to a folder')
  await see('Saved to files')
  await tap('Back')
  await seeIn('settings-backup', 'Last backup: Today')
  expect(phone.saved).toMatchObject([{ name: 'khet-bahi-backup-2025-07-10.json', mimeType: 'application/json' }])
  expect(checked(phone.saved[0].text).tables).toEqual(await disk.dump())
})

test('a shared backup counts only when the farmer says that it was sent', async () => {
  await openApp({ records })
  await openBackup()
  await tap('Send the backup')
  await tap('No')
  await seeIn('backup-status', 'No backup yet')
  await tap('Send the backup')
  await tap('Yes, it was sent')
  await seeIn('backup-status', 'Last backup: Today')
  expect(phone.shared).toHaveLength(2)
})

test('with no share sheet the backup is saved, and the next launch clears the cache', async () => {
  const app = await openApp({ records })
  await openBackup()
  phone.fail('share')
  await tap('Send the backup')
  await see('Saved to files')
  expect(phone.cached).toHaveLength(1)
  await app.restart()
  expect([phone.cached.length, phone.saved.length]).toEqual([0, 1])
})

test('a backup too large to restore is handed over only after a warning, and does not count', async () => {
  await openApp({ records })
  const limit = jest.replaceProperty(jest.requireActual('@/constants/limits'), 'MAX_BACKUP_BYTES', 500)
  await openBackup()
  await tap('Save to a folder')
  await see('This backup is too large to restore')
  await tap('Keep the file anyway')
  limit.restore()
  expect(phone.saved).toHaveLength(1)
  await seeIn('backup-status', 'No backup yet')
})

test('Home reminds after 14 days, and only while some entry is in no backup', async () => {
  await openApp()
  await addExpense()
  await setToday('2025-07-23')
  expect(screen.queryByTestId('backup-reminder')).toBeNull()
  await setToday('2025-07-24')
  await seeIn('backup-reminder', 'No backup yet')
  await tap('Make a backup')
  await tap('Save to a folder')
  await tap('Back')
  await setToday('2025-09-01')
  expect(screen.queryByTestId('backup-reminder')).toBeNull()
  await addExpense()
  await seeIn('backup-reminder', 'Last backup: 24 Jul 2025')
})

test('restoring a corrupted file shows an error and leaves the data unchanged', async () => {
  const { disk } = await openApp({ records })
  const before = await disk.dump()
  await chooseToRestore(SAMPLE.slice(0, 2000))
  await seeIn('restore-refused', 'The file is cut short or damaged.Nothing on this phone was changed.')

  phone.willPick(SAMPLE.replace('"amountPaise":60000', '"amountPaise":-5'))
  await tap('Choose a file')
  await seeIn('restore-refused', 'Payments, number 1: its amount is missing or wrong.')
  await seeIn('restore-advice', 'Choose an earlier one')

  phone.willPick('')
  await tap('Choose a file')
  await seeIn('restore-refused', 'The file is empty.')

  phone.fail('pickFile')
  await tap('Choose a file')
  await seeIn('restore-refused', 'The file could not be read.')
  expect(await disk.dump()).toEqual(before)
  expect(phone.cached).toEqual([])
})

test('a restore shows both sides, keeps the language, drops filters, and can be taken back', async () => {
  const { disk } = await openApp({ records })
  const before = await disk.dump()
  useDayBookFilters.setState({ farmId: 'north' })
  await chooseToRestore(`\ufeff${SAMPLE}`)
  await seeIn('preview-workers', 'Workers31Backup · मीरा, Dattu, Bagging gangThis phone · Sunita')
  await seeIn('restore-preview', 'DOC-20250710-WA0003.bin')
  await see(/some of them are newer/)
  expect(await disk.dump()).toEqual(before)

  await tap('Replace my records')
  await see('The backup is restored')
  await seeIn('home-dues', '₹5,405')
  expect(useDayBookFilters.getState().farmId).toBeNull()

  await tap('Settings')
  await tap(/^Bring back the safety copy/)
  await seeIn('preview-workers', 'Workers13')
  await tap('Replace my records')
  await see('The safety copy is back')
  expect(await disk.dump()).toEqual(before)
})

test('a restore that fails at any statement says so, changes nothing, and can be tried again', async () => {
  const { disk } = await openApp({ records })
  const before = await disk.dump()
  await chooseToRestore(SAMPLE)
  for (let failing = 0; screen.queryByTestId('restore-confirm'); failing += 1) {
    expect(await disk.dump()).toEqual(before)
    if (failing > 0) await see(/^Not restored, and nothing was changed/)
    let statement = 0
    let inside = false
    disk.failWhen((sql) => {
      const fails = (inside ||= sql.startsWith('BEGIN')) && statement++ === failing
      if (fails || sql === 'COMMIT') inside = false
      return fails
    })
    await tap('Replace my records')
  }
  await seeIn('home-dues', '₹5,405')
})

test('a backup with a damaged byte inside a name is refused', async () => {
  const bytes = Buffer.from(JSON.stringify(backupOf({ workers: [aWorker({ name: 'सुनीता' })] })))
  bytes[bytes.indexOf('नी') + 1] = 0xff
  await openApp({ records })
  await chooseToRestore(bytes)
  await see(/some of its letters cannot be read/)
})

test('the preview warns of a correction that no backup holds', async () => {
  await openApp({ records })
  await tap(/Seed/)
  await type('Amount', '650')
  await tap('Save')
  await chooseToRestore(JSON.stringify(backupOf(records)))
  await see(/some changes are in no backup/)
})

test('leaving while the backup is written opens no share sheet', async () => {
  await openApp({ records })
  await openBackup()
  const [send, back] = [await control('Send the backup'), await control('Back')]
  fireEvent.press(send)
  fireEvent.press(back)
  await wait(1000)
  expect(phone.cached).toHaveLength(1)
  expect(phone.shared).toEqual([])
})

test('a backup that was saved whole is reported as made, though the phone is too full to note it', async () => {
  const { disk } = await openApp({ records })
  await openBackup()
  disk.failWhen((sql) => sql.startsWith('BEGIN'))
  await tap('Save to a folder')
  await see(/^The backup is made, but the phone is too full/)
  expect(screen.queryByText(/^No backup was made/)).toBeNull()
  expect(checked(phone.saved[0].text).tables).toEqual(await disk.dump())
})

test('the preview leads to another file, and stays if none is chosen', async () => {
  await openApp({ records })
  await chooseToRestore(SAMPLE)
  phone.willPick(null)
  await tap('Choose another file')
  await seeIn('preview-farms', 'विहिरीचे शेत, Hill plot')
  phone.willPick(JSON.stringify(backupOf({ farms: [aFarm({ name: 'River plot' })] })), 'second.json')
  await tap('Choose another file')
  await seeIn('restore-preview', /second\.json.*River plot/)
})

test('a restore says that drafts go into the safety copy, and they come back with it', async () => {
  const app = await openApp({ records })
  await tap('Expense')
  await type('Amount', '640')
  await wait(1000)
  await app.restart()
  await chooseToRestore(SAMPLE)
  await see(/with the forms that you have not saved yet/)
  await tap('Replace my records')
  await seeIn('home-dues', '₹5,405')
  expect(screen.queryByTestId('draft')).toBeNull()

  await tap('Settings')
  await tap(/^Bring back the safety copy/)
  await tap('Replace my records')
  await seeIn('draft', '₹640.00')
})

test('a fourth restore asks before it drops changes that are in no backup', async () => {
  const { disk } = await openApp({ records })
  await addExpense()
  for (let restores = 0; restores < 4; restores += 1) {
    await chooseToRestore(JSON.stringify(backupOf({ farms: [aFarm({ name: `File ${restores}` })] })))
    await tap('Replace my records')
  }
  await see(/The one from 10 Jul 2025, 12:00 has changes that are in no backup you made/)
  await tap('Cancel')
  expect(await disk.rows('farms')).toMatchObject([{ name: 'File 2' }])

  await tap('Replace my records')
  await tap('Delete it and restore')
  await see('The backup is restored')
  expect(await disk.rows('farms')).toMatchObject([{ name: 'File 3' }])
  await tap('Settings')
  expect(screen.getAllByTestId('settings-safety-copy')).toHaveLength(3)
})
