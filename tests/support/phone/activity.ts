// Android's activity: whether the app is in front, its window, and the calendar that opens over it.
import { Dimensions } from 'react-native'

import { state } from './state'

export function addAppStateListener(event: string, listener: (appState: string) => void) {
  const { appStateListeners } = state
  if (event === 'change') appStateListeners.add(listener)
  return { remove: () => void appStateListeners.delete(listener) }
}

export function moveAppTo(appState: 'active' | 'background' | 'inactive') {
  state.appState = appState
  for (const listener of [...state.appStateListeners]) listener(appState)
}

export function setTextScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale }, screen: Dimensions.get('screen') })
}

export function newWindow() {
  state.isWindowSecure = false
}

export function newProcess() {
  newWindow()
  state.captureKeys.clear()
}

export const screenCapture = {
  /** A key that is held already does not reach the window, even if that is a new one. */
  async preventScreenCaptureAsync(key = 'default') {
    if (!state.captureKeys.has(key)) state.isWindowSecure = true
    state.captureKeys.add(key)
  },
  async allowScreenCaptureAsync(key = 'default') {
    state.captureKeys.delete(key)
    if (state.captureKeys.size === 0) state.isWindowSecure = false
  },
}

function closeCalendar() {
  const { calendar } = state
  state.calendar = null
  return calendar
}

export const dateTimePickerAndroid = {
  /** While the fragment of an earlier calendar is there, it is only updated, and the new callbacks are never called. */
  open(options) {
    if (!state.calendar && !state.isCalendarStuck) state.calendar = options
  },
  /** Once the activity has stopped, this hides the calendar, throws, and leaves its fragment behind for good. */
  async dismiss() {
    const calendar = closeCalendar()
    calendar?.onDismiss?.()
    if (calendar && state.appState !== 'active') {
      state.isCalendarStuck = true
      throw new Error('Can not perform this action after onSaveInstanceState')
    }
    return calendar !== null
  },
}

/** Taps a day and OK. Days outside the calendar's limits are grey, and the result keeps the starting time of day. */
export function chooseInCalendar(day: string) {
  const calendar = closeCalendar()
  if (!calendar) throw new Error('No calendar is open')
  const [year, month, date] = day.split('-').map(Number)
  const onDay = (moment: Date) => new Date(new Date(moment).setFullYear(year, month - 1, date))
  const { value, minimumDate, maximumDate } = calendar
  if (onDay(minimumDate) < minimumDate || onDay(maximumDate) > maximumDate) {
    throw new Error(`The calendar does not offer ${day}`)
  }
  calendar.onValueChange({}, onDay(value))
}
