import { writeFileSync } from 'node:fs'

import fc from 'fast-check'

import { openMemoryDriver } from '@/db/engine/memoryDriver'
import { SCHEMA, TABLES } from '@/domain/schema/tables'
import { TODAY } from '@/tests/support/browser/app'
import { firstCategory } from '@/tests/support/browser/categories'
import { killAfterWrites, storedFiles } from '@/tests/support/browser/disk'
import { expect, test } from '@/tests/support/browser/test'
import { generateBook } from '@/tests/support/generateBook'

const NEVER = Number.MAX_SAFE_INTEGER
const KILLS = 10

test.slow()

/** One moment in each ninth of the writes, and one after the app has confirmed, however many writes that takes. */
function moments(writes: number): number[] {
  const shares = fc.sample(fc.noBias(fc.nat(999)), { seed: 20250710, numRuns: KILLS - 1 })
  return [...shares.map((share, index) => Math.floor(((index + share / 1000) / (KILLS - 1)) * writes)), NEVER]
}

/** Starts the app again, and reads the file that it then has with another SQLite. */
async function recover(app) {
  await app.reopen()
  await app.byId('home-ready').waitFor()
  const { bytes } = (await storedFiles(app.page)).find(({ name }) => name.endsWith('.db'))
  const db = await openMemoryDriver(bytes)
  expect(await db.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }])
  expect(await db.all('PRAGMA foreign_key_check')).toEqual([])
  const rows = await Promise.all(
    TABLES.map((table) => db.all(`SELECT ${SCHEMA[table].fields.join()} FROM ${table} ORDER BY id`)),
  )
  await db.close()
  return Object.fromEntries(TABLES.map((table, index) => [table, rows[index]]))
}

/** Whether the farmer was told that it was done before the app died. */
async function tapAndDie(app, target, writes, confirmation) {
  const { died, writesMade } = await killAfterWrites(app.page, writes)
  await app.tap(target)
  const told = app.text(confirmation).waitFor({ timeout: 60_000 })
  const confirmed = await Promise.race([died.then(() => false), told.then(() => true)])
  return { confirmed, writes: await writesMade() }
}

test('killed at ten moments of a save, the app loses nothing that it confirmed', async ({ app }) => {
  await app.open({ book: generateBook({ size: 'small', seed: 1, today: TODAY }) })
  let before = await recover(app)

  async function saveAndDie(writes: number, rupees: number) {
    await app.tap('Expense')
    await app.type('Amount', String(rupees))
    await app.tap(firstCategory(app))
    // The draft is written first, so that the writes counted are the save's own.
    await app.page.waitForTimeout(500)
    const outcome = await tapAndDie(app, app.byId('save'), writes, /^Saved|saved$/)
    const after = await recover(app)

    const isNew = ({ id }) => !before.transactions.some((old) => old.id === id)
    const added = after.transactions.filter(isNew)
    if (outcome.confirmed || added.length > 0) expect(added).toMatchObject([{ amountPaise: rupees * 100 }])
    else await expect(app.byId('draft')).toHaveCount(1)
    const kept = { ...after, transactions: after.transactions.filter((entry) => !isNew(entry)) }
    expect(JSON.stringify(kept)).toBe(JSON.stringify(before))
    before = after
    return outcome
  }

  const { writes } = await saveAndDie(NEVER, 100)
  const outcomes = new Set()
  for (const [index, moment] of moments(writes).entries()) outcomes.add((await saveAndDie(moment, index + 1)).confirmed)
  expect(outcomes.size).toBe(2)
})

test('killed at ten moments of a restore, the app has the old records or the new', async ({ app }, testInfo) => {
  const paths = [1, 2].map((seed) => {
    const path = testInfo.outputPath(`${seed}.json`)
    writeFileSync(path, JSON.stringify(generateBook({ size: 'small', seed, today: TODAY })))
    return path
  })

  async function restoreAndDie(which: number, writes: number) {
    await app.tap('Settings')
    await app.tap('Restore a backup')
    await app.chooseFile('Choose a file', paths[which])
    const outcome = await tapAndDie(app, app.byId('restore-confirm'), writes, 'The backup is restored')
    return { ...outcome, records: JSON.stringify(await recover(app)) }
  }

  await app.open({ book: paths[0] })
  const books = [JSON.stringify(await recover(app)), (await restoreAndDie(1, NEVER)).records]
  const { writes } = await restoreAndDie(0, NEVER)
  let held = 0
  const outcomes = new Set()
  for (const moment of moments(writes)) {
    const wanted = 1 - held
    const { confirmed, records } = await restoreAndDie(wanted, moment)
    held = books.indexOf(records)
    expect(confirmed ? [wanted] : [0, 1]).toContain(held)
    outcomes.add(confirmed)
  }
  expect(outcomes.size).toBe(2)
})
