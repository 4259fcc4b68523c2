import throttle from 'lodash/throttle'

import type { OnProgress } from '@/services/backup/progress'

const PAUSE_MS = 250

/** On a slow phone, drawing every step of the bar takes longer than the work. Nothing is drawn after the last call. */
export function throttleProgress(show: OnProgress): OnProgress {
  return throttle(show, PAUSE_MS, { trailing: false })
}
