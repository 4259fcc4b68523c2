import { act } from '@testing-library/react-native'
import { BackHandler } from 'react-native'

import { confirm } from '@/components/overlays/ask'
import { showToast } from '@/store/toasts'
import { control, moveAppTo, openApp, screen, see, tap, type, wait } from '@/tests/support/app'
import { phone } from '@/tests/support/phone'
import { aFarm, aWorker, tablesOf } from '@/tests/support/records'

const MINUTE = 60_000
const records = { farms: [aFarm()], workers: [aWorker()] }

/** The phone sleeps meanwhile, so only the wall clock moves. */
async function leaveFor(ms) {
  await moveAppTo('background')
  jest.setSystemTime(Date.now() + ms)
  await moveAppTo('active')
}

async function enter(pin) {
  for (const digit of pin) await tap(digit)
}

async function setPin(pin) {
  await tap('Settings')
  await tap(/^Set a PIN/)
  await tap('Choose the PIN')
  await enter(pin + pin)
  await see('The PIN is set')
  await tap('Back')
}

async function openLocked() {
  const app = await openApp({ records })
  await setPin('2580')
  await app.restart()
  await see('Enter your PIN')
  return app
}

const isOpen = () => screen.queryByTestId('home-ready') !== null
const isDrawn = () => screen.queryByTestId('home-ready', { includeHiddenElements: true }) !== null

test('setting a PIN warns, offers a backup, asks twice, and stores only a salted hash', async () => {
  const { disk } = await openApp({ records })
  await tap('Settings')
  await tap(/^Set a PIN/)
  await see('A forgotten PIN cannot be recovered')
  await tap('Make a backup first')
  await tap('Save to a folder')
  await tap('Back')
  await tap('Choose the PIN')
  await enter('25802581')
  await see(/did not match/)
  expect(phone.secrets.size).toBe(0)
  await enter('259')
  await tap('Delete the last digit')
  await enter('802580')
  await see('The app is locked with a PIN')

  const { hash, salt } = JSON.parse(phone.secrets.get('pin'))
  expect(hash).toMatch(/^[0-9a-f]{64}$/)
  await tap(/^Make a backup/)
  await tap('Save to a folder')
  const elsewhere = JSON.stringify([
    phone.saved,
    [...phone.storage],
    await disk.memory.all('SELECT * FROM preferences'),
  ])
  expect(phone.saved).toHaveLength(2)
  expect(elsewhere).not.toContain(hash)
  expect(elsewhere).not.toContain(salt)
})

test('nothing of the app is drawn at launch until the right PIN is entered', async () => {
  await openLocked()
  await enter('0000')
  await see('Wrong PIN. Tries left: 4')
  expect(isDrawn()).toBe(false)
  await enter('2580')
  expect(isOpen()).toBe(true)
})

test('five wrong tries lock entry for 60 seconds, which neither a restart nor the clock shortens', async () => {
  const app = await openLocked()
  await enter('000011112222')
  await app.restart()
  await enter('33334444')
  await see('Too many wrong tries. Wait 60 sec.')
  await enter('2580')
  expect(isDrawn()).toBe(false)

  await wait(30_000)
  await leaveFor(24 * 60 * MINUTE)
  await wait(1000)
  await see(/Wait 2\d sec/)
  await app.restart()
  await wait(59_000)
  expect(await control('2')).toBeDisabled()
  await wait(1500)
  await app.restart()
  await enter('2580')
  expect(isOpen()).toBe(true)
})

test('the app is covered while away, and locks after five minutes or when the clock went back', async () => {
  await openLocked()
  await enter('2580')
  await moveAppTo('inactive')
  expect(isOpen()).toBe(false)
  await moveAppTo('active')
  await leaveFor(5 * MINUTE - 1)
  expect(isOpen()).toBe(true)

  for (const ms of [5 * MINUTE, -MINUTE]) {
    await leaveFor(ms)
    expect(isOpen()).toBe(false)
    await enter('2580')
    expect(isOpen()).toBe(true)
  }
})

test('with no PIN, time away locks nothing', async () => {
  await openApp({ records })
  await leaveFor(60 * MINUTE)
  expect(isOpen()).toBe(true)
})

test('a form, a dialog and a toast behind the lock are out of reach, and the form is as it was', async () => {
  const backListeners = []
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.unshift(listener)
    return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) }
  })
  await openLocked()
  await enter('2580')
  await tap('Expense')
  await type('Amount', '4321')
  await leaveFor(5 * MINUTE)
  await act(async () => {
    void confirm({ title: 'Pay Sunita?', label: 'Pay' })
    showToast({ text: 'Paid Sunita' })
  })
  await act(async () => void backListeners.some((listener) => listener()))

  expect(screen.queryByText(/Sunita|4,321/)).toBeNull()
  expect(screen.queryByText('Paid Sunita', { includeHiddenElements: true })).toBeNull()
  expect(screen.getAllByRole('button')).toHaveLength(12)
  await enter('2580')
  await see('Pay Sunita?')
  await tap('Cancel')
  expect(screen.getByDisplayValue('4321')).toBeOnTheScreen()
})

test('changing and removing the PIN need the present one, under the same limit of tries', async () => {
  const app = await openLocked()
  await enter('2580')
  await tap('Settings')
  await tap(/^Change the PIN/)
  await enter('258013571357')
  await tap('Remove the PIN')
  await enter('2580'.repeat(5))
  await see(/Wait 60 sec/)
  await app.restart()
  await see(/Wait 60 sec/)
  await wait(61_000)
  await enter('1357')
  await tap('Settings')
  await tap('Remove the PIN')
  await enter('1357')
  await see('The PIN is removed')
  expect(phone.secrets.size).toBe(0)
  await app.restart()
  expect(isOpen()).toBe(true)
})

test('when secure storage fails the app stays locked, judges no guess, and offers Retry', async () => {
  const app = await openLocked()
  phone.fail('readSecret')
  await app.restart()
  await tap('Retry')
  await see('The PIN could not be checked')
  phone.mend('readSecret')
  await tap('Retry')

  phone.fail('writeSecret')
  await enter('2580')
  await see('The PIN could not be checked')
  expect(isDrawn()).toBe(false)
  phone.mend('writeSecret')
  await tap('Retry')
  await enter('2580')
  expect(isOpen()).toBe(true)
})

test('a PIN left by an earlier install does not lock a new one, even if it cannot be cleared', async () => {
  await openLocked()
  screen.unmount()
  phone.fail('deleteSecret')
  const app = await openApp({ records })
  expect(isOpen()).toBe(true)
  await app.restart()
  expect(isOpen()).toBe(true)
  phone.mend('deleteSecret')
  await app.restart()
  expect(phone.secrets.size).toBe(0)
})

test('a forgotten PIN leads only to erasing, and stays if the records could not be deleted', async () => {
  const app = await openLocked()
  await tap('Forgot PIN')
  expect(screen.getAllByRole('button')).toHaveLength(2)
  await type('Type DELETE to confirm', 'DELETE')
  app.disk.failWhen((sql) => sql === 'COMMIT')
  await tap('Delete everything')
  await see(/^Nothing was deleted/)
  await app.restart()
  expect(await app.disk.rows('workers')).toHaveLength(1)

  await tap('Forgot PIN')
  await type('Type DELETE to confirm', 'DELETE')
  await tap('Delete everything')
  await tap('English')
  expect(isOpen()).toBe(true)
  expect(await app.disk.dump()).toEqual(tablesOf())
  expect(phone.secrets.size).toBe(0)
})

test('Android’s recent apps show nothing for as long as a PIN is set, also in a new activity', async () => {
  const app = await openApp({ records })
  expect(phone.showsInRecentApps).toBe(true)
  await setPin('2580')
  expect(phone.showsInRecentApps).toBe(false)
  await app.restart()
  expect(phone.showsInRecentApps).toBe(false)
  await app.recreateActivity()
  expect(phone.showsInRecentApps).toBe(false)

  await enter('2580')
  await tap('Settings')
  await tap('Remove the PIN')
  await enter('2580')
  expect(phone.showsInRecentApps).toBe(true)
})

describe('when Android has lost the PIN’s key', () => {
  async function openWithLostPin() {
    const app = await openLocked()
    phone.secrets.clear()
    await app.restart()
    await see('This phone has lost your PIN')
    return app
  }

  test('the app says so at each start, until a PIN is set again', async () => {
    const app = await openWithLostPin()
    await app.restart()
    await tap('Set the PIN again')
    phone.fail('writeSecret')
    await enter('13571357')
    await see(/The PIN was not changed/)
    phone.mend('writeSecret')
    await enter('13571357')
    expect([isOpen(), phone.showsInRecentApps]).toEqual([true, false])

    await app.restart()
    expect(isOpen()).toBe(false)
    await enter('1357')
    expect(isOpen()).toBe(true)
  })

  test('going on without one is asked only once', async () => {
    const app = await openWithLostPin()
    await tap('Go on without a PIN')
    expect(isOpen()).toBe(true)
    await app.restart()
    expect(isOpen()).toBe(true)
  })
})
