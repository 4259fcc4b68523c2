import { fireEvent } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { noonOf } from '@/domain/days'
import { control, moveAppTo, openApp, pickDay, screen, tap } from '@/tests/support/app'
import { phone } from '@/tests/support/phone'

async function openCalendar() {
  await openApp()
  await tap('Expense')
  await tap(/^Date: /)
}

test('after the screen goes off with the calendar open, the calendar is closed and date fields still open', async () => {
  await openCalendar()
  expect(phone.showsCalendar).toBe(true)
  await moveAppTo('background')
  await moveAppTo('active')
  expect(phone.showsCalendar).toBe(false)

  await pickDay('Date', '2025-07-02')
  expect(await control(/^Date: .*2 Jul/)).toBeOnTheScreen()
})

test('the calendar offers no future day', async () => {
  await openCalendar()
  expect(() => phone.chooseInCalendar('2025-07-11')).toThrow('does not offer')
})

test('on an iPhone the day on the wheel is taken with OK, and not with Cancel', async () => {
  const ios = jest.replaceProperty(Platform, 'OS', 'ios')
  const turnTo = (day) => fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, noonOf(day))
  await openCalendar()
  turnTo('2025-07-02')
  await tap('OK')
  await tap(/^Date: .*2 Jul/)
  turnTo('2025-07-03')
  await tap('Cancel')
  expect(await control(/^Date: .*2 Jul/)).toBeOnTheScreen()
  ios.restore()
})
