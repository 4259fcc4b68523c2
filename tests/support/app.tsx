// Drives the whole app through its screens, on real SQL. Controls are found as a screen reader finds them.
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native'

import { App } from '@/app/App'
import { useLanguageStage } from '@/app/language'
import { writeLanguageChoice } from '@/device/languageChoice'
import { noonOf } from '@/domain/days'
import type { Tables } from '@/domain/schema/tables'
import { clearToasts } from '@/store/toasts'
import { currentDay } from '@/store/today'

import { openTestBook } from './book'
import { phone } from './phone'
import { TODAY } from './records'

export { screen, within }

const CONTROLS = /^(button|radio|tab|switch|checkbox|link)$/

/** Lets the app finish what it is doing, and moves the clock on by `ms`. */
export async function wait(ms = 50) {
  await act(() => jest.advanceTimersByTimeAsync(ms))
}

/** Starts the app on a disk, as a launch does. */
export async function launch(disk) {
  useLanguageStage.setState('loading')
  clearToasts()
  currentDay()
  const book = disk.openBook()
  render(<App book={book} />)
  await wait()
  await wait()
  return book
}

/** `language: null` is a first run. Time stands still except in `wait` and while something is looked for. */
export async function openApp(options: { records?: Partial<Tables>; language?: string | null; today?: string } = {}) {
  const { records, language = 'en', today = TODAY } = options
  jest.useRealTimers()
  const { disk } = await openTestBook(records)
  jest.useFakeTimers({ now: noonOf(today) })
  if (language) await writeLanguageChoice(language)
  let book = await launch(disk)
  return {
    disk,
    book: () => book,
    /** Kills the app and starts it again. Only what was written to the database or the phone is left. */
    async restart() {
      disk.failWhen(() => true)
      screen.unmount()
      await wait()
      disk.failWhen(null)
      phone.newProcess()
      book = await launch(disk)
    },
    /** Android builds the screens anew, as after a change of text size. The modules and the open book live on. */
    async recreateActivity() {
      screen.unmount()
      phone.newWindow()
      render(<App book={book} />)
      await wait()
      await wait()
    },
  }
}

/** Moves the phone's date, with the app left open. */
export async function setToday(day) {
  jest.setSystemTime(noonOf(day))
  await act(async () => void currentDay())
}

/** The last control in view with this accessible name. `scope` narrows the search to one part of the screen. */
export const control = (name: string | RegExp, scope?) =>
  waitFor(() => (scope ? within(scope) : screen).getAllByRole(CONTROLS, { name }).at(-1))

export async function tap(name: string | RegExp, scope?) {
  fireEvent.press(await control(name, scope))
  await wait()
}

export async function type(label: string, text: string) {
  const box = await waitFor(() => {
    const found = screen.getAllByLabelText(label).find((element) => element.type === 'TextInput')
    if (!found) throw new Error(`No text box is labelled ${label}`)
    return found
  })
  fireEvent.changeText(box, text)
  await wait()
}

/** Chooses a day in the calendar of the date field with this label. */
export async function pickDay(label: string, day: string) {
  await tap(new RegExp(`^${label}: `))
  act(() => phone.chooseInCalendar(day))
  await wait()
}

/** Sends the app to the background, or brings it back. */
export const moveAppTo = (appState: 'active' | 'background' | 'inactive') => act(async () => phone.moveAppTo(appState))

export async function see(text: string | RegExp) {
  await waitFor(() => screen.getAllByText(text))
}

/** Waits until the element with this test id holds `text` somewhere in it. */
export async function seeIn(testID: string, text: string | RegExp) {
  await waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text, { exact: false }))
}
