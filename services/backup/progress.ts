/** `done` runs from 0 to 1. */
export type OnProgress = (done: number) => void

/** Turns the rows of each finished step into the share of `total` that is done. */
export function rowCounter(total: number, onProgress?: OnProgress): (rows: number) => void {
  let done = 0
  return (rows) => {
    done += rows
    onProgress?.(total === 0 ? 1 : done / total)
  }
}
