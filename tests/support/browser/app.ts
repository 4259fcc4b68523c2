import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import type { BrowserContext, Locator, Page } from '@playwright/test'

import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from '@/constants/limits'
import type { Language } from '@/domain/choices'
import { LANGUAGE_NAMES, translator, type Translate } from '@/i18n/translator'

import { installClock, setClock } from './clock'
import { firstReachable } from './reach'

export type Name = string | RegExp

interface OpenOptions {
  language?: Language
  /** The day on the phone's clock, or null for the real one. */
  today?: string | null
  /** A backup, or the path of one, to restore on the first-run screen. */
  book?: object | string
}

export const TODAY = '2025-07-10'
/** React Navigation keeps the other tabs drawn, behind the current one. */
export const COVERED_SCREEN = '[style*="z-index: -1"] > [aria-hidden="true"]'

const ROLES = ['button', 'radio', 'tab', 'checkbox', 'switch', 'link'] as const
const DEEPEST = 10
const WAIT_MS = 15_000
const LONG_WAIT_MS = 300_000

/** Uses the exported app as a farmer would. The browser tests, the benchmark and the screenshots share it. */
export class App {
  page!: Page
  /** Set this after changing the language in Settings, so that `t` follows. */
  language: Language = 'en'
  taps = 0
  private readonly lastTap = { x: 0, y: 0, at: 0 }
  /** Console errors, uncaught errors, and requests to anywhere but the app's own address. */
  readonly problems: string[] = []

  constructor(
    private readonly context: BrowserContext,
    private readonly url: string,
  ) {
    context.setDefaultTimeout(WAIT_MS)
    context.on('weberror', (error) => this.problems.push(`Uncaught: ${error.error().stack}`))
    context.on('console', (message) => {
      if (message.type() === 'error') this.problems.push(`Console: ${message.text()}`)
    })
    context.on('request', (request) => {
      const address = request.url()
      if (!address.startsWith(url) && !/^(blob|data):/.test(address)) this.problems.push(`Request: ${address}`)
    })
  }

  /** Text in the app's current language. */
  get t(): Translate {
    return translator(this.language)
  }

  /** Starts a new install and goes through first run to Home. */
  async open({ language = 'en', today = TODAY, book }: OpenOptions = {}): Promise<void> {
    await this.launch(today)
    if (book) await this.restore(book)
    await this.tap(LANGUAGE_NAMES[language])
    this.language = language
    await this.byId('home-ready').waitFor({ timeout: 4 * WAIT_MS })
    this.resetTaps()
  }

  /** Starts a new install and stays on the first-run screen. */
  async launch(today: string | null = TODAY): Promise<void> {
    // tsx wraps named functions in this helper, also those that are sent to the page.
    await this.context.addInitScript('globalThis.__name = (named) => named')
    await installClock(this.context)
    if (today) await this.setToday(today)
    await this.reopen()
  }

  /** Closes the page, as when the app is killed, and opens another on the same stored data. */
  async reopen(beforeLoad?: (page: Page) => Promise<void>): Promise<void> {
    const old = this.context.pages()
    this.page = await this.context.newPage()
    for (const page of old) await page.close()
    await beforeLoad?.(this.page)
    await this.page.goto(this.url, { timeout: 4 * WAIT_MS })
  }

  async reload(): Promise<void> {
    await this.page.reload({ timeout: 4 * WAIT_MS })
  }

  /** Moves the running clock to a day and a time in India. */
  async setToday(day: string, time = '10:00'): Promise<void> {
    await setClock(this.context, this.url, new Date(`${day}T${time}+05:30`))
  }

  /** The controls on show with exactly this accessible name. */
  control(name: Name): Locator {
    const byRole = ROLES.map((role) => this.page.getByRole(role, { name, exact: true }))
    return this.onShow(byRole.reduce((any, next) => any.or(next)))
  }

  /** The elements on show that contain this text. */
  text(text: Name): Locator {
    return this.onShow(this.page.getByText(text))
  }

  byId(testID: string): Locator {
    return this.onShow(this.page.getByTestId(testID))
  }

  /** The dock's tabs, from Home onwards. */
  tabs(): Locator {
    return this.onShow(this.page.getByRole('tablist')).last().getByRole('tab')
  }

  field(label: Name): Locator {
    return this.onShow(
      this.page.getByLabel(label, { exact: true }).and(this.page.locator(':is(input, textarea):not([inert] *)')),
    ).last()
  }

  /** Waits for a control that nothing covers, scrolling to it if need be. */
  async reach(target: Name | Locator): Promise<Locator> {
    const controls = typeof target === 'string' || target instanceof RegExp ? this.control(target) : target
    for (const deadline = Date.now() + WAIT_MS; Date.now() < deadline; await this.page.waitForTimeout(50)) {
      const index = await controls.evaluateAll(firstReachable)
      if (index >= 0) return controls.nth(index)
    }
    throw new Error(`Cannot tap ${target}. The screen has:\n${await this.page.locator('body').ariaSnapshot()}`)
  }

  async tap(target: Name | Locator): Promise<void> {
    const control = await this.reach(target)
    await this.pauseIfSameSpot(control)
    await control.tap()
    this.lastTap.at = Date.now()
    this.taps += 1
  }

  resetTaps(): void {
    this.taps = 0
  }

  /** Replaces what the field holds. */
  async type(label: Name, text: string): Promise<void> {
    await this.field(label).fill(text)
  }

  /** Taps digits on the app's keypad, and waits until a whole PIN has been taken. */
  async enterPin(digits: string): Promise<void> {
    for (const digit of digits) await this.tap(digit)
    await this.page.getByRole('img', { name: this.t('lock.digits', { entered: 4 }) }).waitFor({ state: 'detached' })
  }

  /** Waits until the screen shows this text, alone or as part of a longer one. */
  async see(text: Name): Promise<void> {
    try {
      await this.text(text).first().waitFor()
    } catch (cause) {
      throw new Error(`Cannot see ${text}. The screen has:\n${await this.page.locator('body').ariaSnapshot()}`, {
        cause,
      })
    }
  }

  async back(): Promise<void> {
    await this.tap(this.byId('back'))
  }

  /** Goes back through every open screen, then to the first tab. */
  async goHome(): Promise<void> {
    const [back, home] = [this.byId('back'), this.byId('home-ready')]
    // A screen may still be closing by itself after a save.
    await this.page.waitForTimeout(300)
    for (let screens = 0; screens < DEEPEST && (await back.count()) > 0; screens += 1) await this.back()
    if ((await home.count()) === 0) await this.tap(this.tabs().first())
    await home.waitFor()
  }

  /** Taps a control that opens the file chooser, and picks this file. */
  async chooseFile(target: Name | Locator, path: string): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(target)])
    await chooser.setFiles(path)
  }

  async screenshot(name: string): Promise<void> {
    await this.page.screenshot({ path: join('out', 'shots', `${name}.png`) })
  }

  /** The app takes two quick taps at one spot for a double tap. */
  private async pauseIfSameSpot(control: Locator): Promise<void> {
    // A sheet may still be sliding in.
    await (await control.elementHandle())?.waitForElementState('stable')
    const { x = 0, y = 0, width = 0, height = 0 } = (await control.boundingBox()) ?? {}
    const spot = { x: x + width / 2, y: y + height / 2 }
    if (Math.hypot(spot.x - this.lastTap.x, spot.y - this.lastTap.y) < 2 * DOUBLE_TAP_REACH) {
      await this.page.waitForTimeout(Math.max(0, this.lastTap.at + DOUBLE_TAP_MS - Date.now()))
    }
    Object.assign(this.lastTap, spot)
  }

  private onShow(locator: Locator): Locator {
    return locator.and(this.page.locator(`:not(${COVERED_SCREEN} *)`)).filter({ visible: true })
  }

  private async restore(book: object | string): Promise<void> {
    const folder = await mkdtemp(join(tmpdir(), 'khet-bahi-'))
    try {
      const path = typeof book === 'string' ? book : join(folder, 'backup.json')
      if (typeof book !== 'string') await writeFile(path, JSON.stringify(book))
      await this.chooseFile(this.byId('restore-backup'), path)
      await this.byId('restore-confirm').waitFor({ timeout: LONG_WAIT_MS })
      await this.tap(this.byId('restore-confirm'))
      await this.byId('restore-done').waitFor({ timeout: LONG_WAIT_MS })
    } finally {
      await rm(folder, { recursive: true })
    }
  }
}
