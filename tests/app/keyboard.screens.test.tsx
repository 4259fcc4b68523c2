import { act, fireEvent } from '@testing-library/react-native'
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller'

import { control, openApp, screen, tap, within } from '@/tests/support/app'
import { phone } from '@/tests/support/phone'
import { aWorker } from '@/tests/support/records'

const top = (type) => screen.UNSAFE_getAllByType(type).at(-1)

test('Save stays above the keyboard, outside the fields, which scroll clear of both', async () => {
  await openApp()
  await tap('Expense')
  fireEvent(screen.getByTestId('footer'), 'layout', { nativeEvent: { layout: { height: 72 } } })
  await act(async () => phone.setKeyboardHeight(280))

  const fields = top(KeyboardAwareScrollView)
  expect(await control('Save', top(KeyboardAvoidingView))).toBeOnTheScreen()
  expect(within(fields).queryByText('Save')).toBeNull()
  expect(within(fields).getByLabelText('Note')).toBeOnTheScreen()
  expect(fields.props).toMatchObject({ bottomOffset: 72 + 48, extraKeyboardSpace: -280 })
})

test('a field in a row of a list is scrolled clear of the keyboard too', async () => {
  await openApp({ records: { workers: [aWorker()] } })
  await tap('Attendance')

  expect(within(top(KeyboardAwareScrollView)).getAllByRole('radio', { name: 'Half day' })).toHaveLength(1)
})
