import type { Page } from '@playwright/test'
import axe from 'axe-core'

import { COVERED_SCREEN } from '@/tests/support/browser/app'
import { SCREEN } from '@/tests/support/browser/chromium'
import { rowsInView } from '@/tests/support/browser/rowsInView'

import { hiddenHeight, layoutFaults, settle } from './in-page'
import { overlapFaults } from './overlaps'
import type { InView } from './walk'

/** A paged list has no end to reach. */
const TALLEST = 2_400

export interface Capture {
  screen: string
  /** The whole length of a screen that scrolls. */
  whole?: string
  findings: string[]
}

async function accessFaults(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source)
  return page.evaluate(async (exclude) => {
    const inPage = (window as unknown as { axe: typeof axe }).axe
    const { violations } = await inPage.run({ exclude }, { resultTypes: ['violations'], elementRef: true })
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ element, any, all, none }) => {
          const name = element?.ariaLabel ?? element?.textContent
          const reason = [...any, ...all, ...none][0]?.message.replace(/, font size.*/, ')')
          return `axe ${id}: <${element?.role ?? element?.localName}> "${name?.slice(0, 50)}". ${reason}`
        }),
      )
  }, COVERED_SCREEN)
}

export async function rowFaults({ rows, least, leastIfLarge }: InView, isLargeText: boolean): Promise<string[]> {
  await rows.first().waitFor()
  await rows.page().evaluate(settle)
  const wanted = isLargeText ? (leastIfLarge ?? Math.floor(least / 2)) : least
  const whole = await rowsInView(rows)
  return whole < wanted ? [`Only ${whole} of ${wanted} rows are whole in view`] : []
}

/** Writes PATH.png and, if the screen scrolls, PATH-whole.png. */
export async function capture(page: Page, path: string): Promise<Capture> {
  await page.evaluate(settle)
  const screen = `${path}.png`
  await page.screenshot({ path: screen })
  const layout = await page.evaluate(layoutFaults, { coveredScreen: COVERED_SCREEN, width: SCREEN.width })
  const overlaps = await page.evaluate(overlapFaults, COVERED_SCREEN)
  const findings = [...layout, ...overlaps, ...(await accessFaults(page))]

  const hidden = await page.evaluate(hiddenHeight)
  const whole = hidden > 1 ? `${path}-whole.png` : undefined
  if (whole) {
    await page.setViewportSize({ ...SCREEN, height: Math.min(SCREEN.height + hidden, TALLEST) })
    await page.evaluate(settle)
    await page.screenshot({ path: whole })
    await page.setViewportSize(SCREEN)
  }
  return { screen, whole, findings }
}
