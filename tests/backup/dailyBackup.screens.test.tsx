import { moveAppTo, openApp, screen, see, seeIn, setToday, tap, type, wait } from '@/tests/support/app'
import { checked } from '@/tests/support/backup'
import { phone } from '@/tests/support/phone'

async function addExpense() {
  await tap('Expense')
  await type('Amount', '250')
  await tap('Seed')
  await tap('Save')
}

const entriesSaved = () => phone.saved.map(({ text }) => checked(text).tables.transactions.length)

async function openWithDailyBackup() {
  const app = await openApp()
  await addExpense()
  await tap('Choose a folder')
  await see('Today’s backup is in the folder')
  return app
}

test('Home offers it once there are records, and after a no only the backup screen does', async () => {
  const app = await openApp()
  expect(screen.queryByTestId('daily-backup-offer')).toBeNull()
  await addExpense()
  await seeIn('daily-backup-offer', 'They have no lock')
  phone.willPickFolder(null)
  await tap('Choose a folder')
  await tap('Not now')
  await app.restart()
  expect(screen.queryByTestId('daily-backup-offer')).toBeNull()

  phone.willPickFolder('android')
  await tap('Settings')
  await tap(/^Make a backup/)
  await tap('Save to a folder')
  await tap('Choose a folder')
  await seeIn('daily-backup', 'A daily backup is saved in DocumentsNewest: Today')
  await tap('Turn off')
  await seeIn('daily-backup-offer', 'Save a backup every day')
  expect(entriesSaved()).toEqual([1, 1])
})

test('it follows a pause, leaving the app, or a launch after a kill', async () => {
  const app = await openWithDailyBackup()
  await addExpense()
  expect(entriesSaved()).toEqual([1])
  await wait(31_000)
  expect(entriesSaved()).toEqual([2])

  await setToday('2025-07-11')
  await addExpense()
  await moveAppTo('background')
  await wait()
  expect(entriesSaved()).toEqual([2, 3])

  await moveAppTo('active')
  await setToday('2025-07-12')
  await addExpense()
  await app.restart()
  await wait(6000)
  expect(entriesSaved()).toEqual([2, 3, 4])
})

test('a lost folder shows on Home with nothing entered, until a folder is chosen again', async () => {
  const app = await openWithDailyBackup()
  phone.fail('folderPermission')
  await app.restart()
  await wait(6000)
  await seeIn('daily-backup-problem', 'The folder Documents is gone')
  await tap('Choose another folder')
  expect(screen.queryByTestId('daily-backup-problem')).toBeNull()
  expect(entriesSaved()).toEqual([1])
})

test('a full disk shows on Home, is not tried over and over, and Retry mends it', async () => {
  await openWithDailyBackup()
  phone.fail('writeFolder')
  await addExpense()
  await wait(31_000)
  await seeIn('daily-backup-problem', 'Check that the phone has free space')
  phone.mend('writeFolder')
  await wait(120_000)
  expect(entriesSaved()).toEqual([1])
  await tap('Retry')
  expect(screen.queryByTestId('daily-backup-problem')).toBeNull()
  expect(entriesSaved()).toEqual([2])
})

test('it does not stop the reminder to send a copy off the phone', async () => {
  await openWithDailyBackup()
  await setToday('2025-07-24')
  await seeIn('backup-reminder', 'New entries are only on this phone')
})

test('a farmer who has let the reminder stand for weeks is offered it too', async () => {
  await openApp()
  await addExpense()
  await setToday('2025-08-24')
  await seeIn('backup-reminder', 'No backup yet')
  await seeIn('daily-backup-offer', 'Save a backup every day')
})
