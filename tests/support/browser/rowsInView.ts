import type { Locator } from '@playwright/test'

/** How many of these rows are whole on the screen, with nothing over their top or bottom edge. */
export function rowsInView(rows: Locator): Promise<number> {
  return rows.evaluateAll(
    (all) =>
      all.filter((row) => {
        const { left, top, bottom } = row.getBoundingClientRect()
        return [top + 1, bottom - 1].every((y) => row.contains(document.elementFromPoint(left + 20, y)))
      }).length,
  )
}
