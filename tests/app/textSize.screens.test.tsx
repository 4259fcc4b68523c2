import { act } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'

import { confirm } from '@/components/overlays/ask'
import { openApp, screen, see, tap } from '@/tests/support/app'
import { phone } from '@/tests/support/phone'
import { aFarm } from '@/tests/support/records'

const records = { farms: [aFarm()] }
const everyStyle = () =>
  screen.root.findAll(({ type }) => typeof type === 'string').map(({ props }) => StyleSheet.flatten(props.style))
const widths = () => everyStyle().flatMap((style) => (typeof style?.flexBasis === 'number' ? [style.flexBasis] : []))

beforeEach(() => phone.setTextScale(1))

test('after a change of text size, a screen is laid out as if the app had started with that size', async () => {
  const app = await openApp({ records })
  const usual = widths()
  await act(async () => phone.setTextScale(1.5))
  const followed = widths()
  await app.restart()

  expect(followed).toEqual(widths())
  expect(followed).not.toEqual(usual)
})

test('a question does not outlive its screen when Android builds the app anew', async () => {
  const app = await openApp({ records })
  await tap('Settings')
  let answer
  await act(async () => void (answer = confirm({ title: 'Pay Sunita?', label: 'Pay' })))
  await see('Pay Sunita?')
  await app.recreateActivity()

  expect(screen.queryByText('Pay Sunita?')).toBeNull()
  expect(await answer).toBe(false)
  expect(screen.getByTestId('home-ready')).toBeOnTheScreen()
})

test('a figure that shrinks to fit has no fixed line height, with which iOS would shrink it to 4 pt', async () => {
  await openApp({ records })
  const fitted = screen.root.findAll(({ type, props }) => type === 'Text' && props.adjustsFontSizeToFit)

  expect(fitted.map(({ props }) => StyleSheet.flatten(props.style).lineHeight)).toEqual([undefined])
})
