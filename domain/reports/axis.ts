const MOST_SECTIONS = 4

interface Axis {
  /** Round values at equal steps, the lowest first. Zero is always one of them. */
  ticks: number[]
  /** Where a value lies, from 0 at the lowest tick to 1 at the highest. */
  place: (value: number) => number
}

/** An axis that holds all of `values`. Its step is 1, 2 or 5 times a power of ten, and at least `leastStep`. */
export function axisFor(values: readonly number[], leastStep: number): Axis {
  const low = Math.min(0, ...values)
  const high = Math.max(low < 0 ? 0 : leastStep, ...values)
  for (let power = leastStep; ; power *= 10) {
    for (const step of [power, power * 2, power * 5]) {
      const first = Math.floor(low / step)
      const sections = Math.ceil(high / step) - first
      if (sections > MOST_SECTIONS) continue
      return {
        ticks: Array.from({ length: sections + 1 }, (_, index) => (first + index) * step),
        place: (value) => (value / step - first) / sections,
      }
    }
  }
}
