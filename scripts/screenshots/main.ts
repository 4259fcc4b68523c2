// npm run screenshots -- [--only FEATURE,…] [--language en,hi,mr] [--book empty,full] [--scale 100,150]
import { rmSync } from 'node:fs'
import { availableParallelism } from 'node:os'
import { join } from 'node:path'
import { parseArgs } from 'node:util'

import { chromium, type Browser } from '@playwright/test'
import groupBy from 'lodash/groupBy'

import { LANGUAGES, type Language } from '@/domain/choices'
import { chosen, loadFeatures, messageOf, runCommand } from '@/scripts/command-line'
import { App, TODAY } from '@/tests/support/browser/app'
import { launchOptions, PHONE } from '@/tests/support/browser/chromium'
import { serveBuild } from '@/tests/support/browser/server'
import { generateBook } from '@/tests/support/generateBook'

import { capture, rowFaults, type Capture } from './capture'
import { drawSheets } from './contact-sheets'
import type { Feature, InView } from './walk'

const USUAL_FONT_SIZE = 16
const FOLDER = join('out', 'gallery')
const BOOKS = { empty: undefined, full: generateBook({ size: 'small', seed: 1, today: TODAY }) }

interface Visit {
  feature: Feature
  language: Language
  book: keyof typeof BOOKS
  /** Text size, in per cent. */
  scale: string
}

interface Shot extends Capture {
  name: string
  /** Language, book and text size, such as mr-full-150. */
  variant: string
}

interface Visited {
  shots: Shot[]
  problems: string[]
}

async function visit(browser: Browser, url: string, { feature, language, book, scale }: Visit): Promise<Visited> {
  const variant = `${language}-${book}-${scale}`
  const label = `${feature.name}-${variant}`
  console.error(`${label}…`)
  const context = await browser.newContext(PHONE)
  const app = new App(context, url)
  const small = BOOKS[book]
  const records = small && feature.changeBook ? feature.changeBook(small) : small
  const shots: Shot[] = []
  const shot = async (screen: string, inView?: InView): Promise<void> => {
    const name = `${feature.name}-${screen}`
    const hidden = inView ? await rowFaults(inView, scale !== '100') : []
    const { findings, ...pictures } = await capture(app.page, join(FOLDER, variant, name))
    shots.push({ name, variant, ...pictures, findings: [...hidden, ...findings] })
  }
  try {
    await (feature.startsAtFirstRun ? app.launch() : app.open({ language, book: records }))
    app.language = language
    await feature.default({ app, book: records, shot })
  } catch (error) {
    app.problems.push(messageOf(error))
    await app.page.screenshot({ path: join(FOLDER, 'failed', `${label}.png`) })
  }
  await context.close()
  return { shots, problems: app.problems.map((problem) => `${label}: ${problem}`) }
}

/** Several at a time, in a browser whose font size setting is `scale` per cent of the usual. */
async function visitAll(url: string, scale: string, visits: Visit[]): Promise<Visited[]> {
  const options = launchOptions()
  const fontSize = `--blink-settings=defaultFontSize=${(USUAL_FONT_SIZE * Number(scale)) / 100}`
  const browser = await chromium.launch({ ...options, args: [...(options.args ?? []), fontSize] })
  const results: Visited[] = []
  const waiting = visits.entries()
  const work = async (): Promise<void> => {
    for (const [index, each] of waiting) results[index] = await visit(browser, url, each)
  }
  await Promise.all(Array.from({ length: Math.min(availableParallelism(), visits.length) }, work)).finally(() =>
    browser.close(),
  )
  return results
}

/** Each finding once, with the variants that have it. */
function findingsIn(shots: Shot[]): string[] {
  const all = shots.flatMap(({ name, variant, findings }) =>
    [...new Set(findings)].map((finding) => ({ finding: `${name}: ${finding}`, variant })),
  )
  return Object.entries(groupBy(all, 'finding')).map(
    ([finding, places]) => `${finding} (${places.map(({ variant }) => variant).join(', ')})`,
  )
}

runCommand(async () => {
  const list = { type: 'string' } as const
  const { values } = parseArgs({ options: { only: list, language: list, book: list, scale: list } })
  const features = loadFeatures<Feature>('tests/gallery', values.only)
  const languages = chosen('language', values.language, LANGUAGES)
  const books = chosen('book', values.book, ['empty', 'full'])
  const scales = chosen('scale', values.scale, ['100', '150'])
  const visitsAt = (scale: string): Visit[] =>
    languages.flatMap((language) =>
      books.flatMap((book) => features.map((feature): Visit => ({ feature, language, book, scale }))),
    )

  rmSync(FOLDER, { recursive: true, force: true })
  const browser = await chromium.launch(launchOptions())
  const site = await serveBuild()
  try {
    const results: Visited[] = []
    for (const scale of scales) results.push(...(await visitAll(site.url, scale, visitsAt(scale))))
    const shots = results.flatMap((result) => result.shots)
    for (const [variant, set] of Object.entries(groupBy(shots, 'variant'))) {
      const path = join(FOLDER, 'sheets', variant)
      await drawSheets(
        browser,
        set.map(({ screen }) => screen),
        2,
        path,
      )
      await drawSheets(
        browser,
        set.flatMap(({ whole }) => whole ?? []),
        1,
        `${path}-whole`,
      )
    }
    console.log(`${shots.length} screenshots are in ${FOLDER}, and contact sheets in ${join(FOLDER, 'sheets')}.`)
    return [...findingsIn(shots), ...results.flatMap(({ problems }) => problems)]
  } finally {
    site.close()
    await browser.close()
  }
})
