import { AppState } from 'react-native'
import { create } from 'zustand'

import { dayAt, type Day } from '@/domain/days'

const CHECK_MS = 15_000

export const useToday = create<Day>(() => dayAt(new Date()))

/** Reads the clock, and moves every screen on if the day has changed. */
export function currentDay(): Day {
  const day = dayAt(new Date())
  useToday.setState(day)
  return day
}

/** Follows midnight and changes of the phone's date. Timers sleep in the background, so coming back checks too. */
export function watchToday(): () => void {
  currentDay()
  const timer = setInterval(currentDay, CHECK_MS)
  const appState = AppState.addEventListener('change', currentDay)
  return () => {
    clearInterval(timer)
    appState.remove()
  }
}
