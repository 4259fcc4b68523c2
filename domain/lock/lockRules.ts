export const PIN_LENGTH = 4
export const MAX_TRIES = 5
export const LOCK_OUT_MS = 60_000

const AWAY_MS = 5 * 60_000
/** The network corrects a phone's clock by a moment now and then. */
const DRIFT_MS = 2000

/** `wall` can be set by whoever holds the phone. `steady` cannot, but may stand still while the phone sleeps. */
export interface Clocks {
  wall: number
  steady: number
}

/** After five minutes away by either clock, or when the wall clock was turned back meanwhile. */
export function locksOnReturn(left: Clocks, back: Clocks): boolean {
  const wall = back.wall - left.wall
  const steady = back.steady - left.steady
  return Math.max(wall, steady) >= AWAY_MS || wall < steady - DRIFT_MS
}
