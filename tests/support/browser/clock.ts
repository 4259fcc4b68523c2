import type { BrowserContext } from '@playwright/test'

// Playwright's own clock also replaces timers and `performance`, which the app and the benchmark need as they are.
// The shift lives in a cookie, which outlasts reloads and anything that the app erases.
const COOKIE = 'clockShiftMs'

function shiftDate(cookie: string): void {
  if (location.protocol !== 'http:') return
  const readShift = (): number => Number(new RegExp(`${cookie}=(-?\\d+)`).exec(document.cookie)?.[1] ?? 0)
  let shift = readShift()
  document.addEventListener('visibilitychange', () => (shift = readShift()))
  const realNow = Date.now
  Date.now = () => realNow() + shift
  globalThis.Date = new Proxy(Date, {
    construct: (target, args, newTarget) => Reflect.construct(target, args.length ? args : [Date.now()], newTarget),
  })
}

export async function installClock(context: BrowserContext): Promise<void> {
  await context.addInitScript(shiftDate, COOKIE)
}

/** Sets the running clock. An open page learns of it as an app does when it comes back to the front. */
export async function setClock(context: BrowserContext, url: string, moment: Date): Promise<void> {
  await context.addCookies([{ name: COOKIE, value: String(moment.getTime() - Date.now()), url }])
  for (const page of context.pages()) await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
}
