/** `done` runs from 0 to 1. */
export type OnProgress = (done: number) => void

/** Turns the size of each finished step, in rows or bytes, into the share of `total` that is done. */
export function progressCounter(total: number, onProgress?: OnProgress): (size: number) => void {
  let done = 0
  return (size) => {
    done += size
    onProgress?.(total === 0 ? 1 : done / total)
  }
}
