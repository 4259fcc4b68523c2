import type { SelectorFaceProps } from '@/components/controls/Selector'
import type { Day } from '@/domain/days'

/** What the phone's day picker and its browser twin both take. */
export interface DayPickerProps {
  face: SelectorFaceProps
  /** Where the calendar opens. */
  day: Day
  latest: Day
  onPick: (day: Day) => void
}
