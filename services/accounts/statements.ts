import sumBy from 'lodash/sumBy'

import type { Reader } from '@/db/engine/reader'
import { findDateBehind } from '@/db/queries/workers/ledgerRecords'
import { countLedgerRecords, selectSalaryMoneyDays } from '@/db/queries/workers/statementRows'
import type { Html } from '@/documents/html'
import { statementDocument, statementSection } from '@/documents/statement'
import { statementMessage } from '@/documents/statementMessage'
import { totalDues, type Dues } from '@/domain/accounts/accounts'
import type { LedgerTotals } from '@/domain/accounts/ledgerTotals'
import type { Language } from '@/domain/choices'
import { FIRST_DAY, type Day } from '@/domain/days'
import { sortByName } from '@/domain/names'
import { untilToday, type NamedPeriod } from '@/domain/periods'
import type { Worker } from '@/domain/schema/workers'
import { byWorker } from '@/domain/workers/roster'
import { countFixedLines, latestSeason } from '@/domain/workers/statementPeriod'
import { translator } from '@/i18n/translator'
import { workerLabel } from '@/i18n/workerLabels'
import { readAccounts } from '@/services/accounts/accounts'
import { readLedger, readLedgerTotals } from '@/services/accounts/ledger'
import { readDirectory } from '@/services/directory'
import { isTooLong, readContext, type WriteDocument } from '@/services/reports/documents'

export interface StatementChoice {
  /** Null for all workers. */
  workerId: string | null
  /** Null for the latest season in which anything happened. */
  period: NamedPeriod | null
}

/** What a statement will hold, worked out from counts and sums alone. */
export type StatementOutline = {
  period: NamedPeriod
  /** Those who get pages, in order. */
  workers: Worker[]
  rows: number
} & ({ worker: Worker; summary: LedgerTotals } | { worker: null; dues: Dues })

async function readLatestSeason(db: Reader, worker: Worker | null, today: Day): Promise<NamedPeriod> {
  const lastRecordDay = await findDateBehind(db, worker?.id, { from: FIRST_DAY, to: today }, 0)
  return latestSeason(worker ? [worker] : await db.list('workers'), lastRecordDay, today)
}

/** All workers means those who have a line in the period or a balance at its end. */
export async function readStatementOutline(db: Reader, choice: StatementChoice, today: Day): Promise<StatementOutline> {
  const everyone = await db.list('workers')
  const worker = everyone.find(({ id }) => id === choice.workerId) ?? null
  if (choice.workerId !== null && !worker) throw new Error(`No worker ${choice.workerId}`)
  const period = choice.period ?? (await readLatestSeason(db, worker, today))
  const covered = untilToday(period, today)
  const rowFilter = { workerId: worker?.id, period: covered }
  const countsOf = byWorker(await countLedgerRecords(db, rowFilter))
  const moneyDaysOf = byWorker(await selectSalaryMoneyDays(db, rowFilter))
  const rowsOf = (one: Worker): number =>
    sumBy(countsOf(one), 'count') + countFixedLines(one, covered, moneyDaysOf(one))

  if (worker) {
    const summary = await readLedgerTotals(db, worker, covered, today)
    return { period, workers: [worker], rows: rowsOf(worker), worker, summary }
  }
  const accounts = await readAccounts(db, covered.to)
  const listed = accounts.filter((account) => account.balancePaise !== 0 || rowsOf(account.worker) > 0)
  const workers = sortByName(
    listed.map((account) => account.worker),
    ({ name }) => name,
  )
  return { period, workers, rows: sumBy(workers, rowsOf), worker, dues: totalDues(accounts) }
}

export async function readStatementPage(
  db: Reader,
  choice: StatementChoice,
  today: Day,
): Promise<{ everyone: readonly Worker[]; outline: StatementOutline }> {
  return { everyone: await db.list('workers'), outline: await readStatementOutline(db, choice, today) }
}

export function statementWriter(choice: StatementChoice): WriteDocument {
  return async (db, job) => {
    const { worker, workers, rows, period } = await readStatementOutline(db, choice, job.today)
    if (isTooLong(rows)) return 'tooLong'
    const context = await readContext(db, job)
    const covered = untilToday(period, job.today)
    const everyone = await db.list('workers')
    const nameOf = (one: Worker): string => workerLabel(context.t, one, everyone)
    const sections: Html[] = []
    for (const one of workers) {
      sections.push(statementSection(context, nameOf(one), await readLedger(db, one, covered, job.today), covered))
      job.onProgress(sections.length / workers.length)
    }
    return statementDocument(context, worker ? nameOf(worker) : context.t('documents.allWorkers'), covered, sections)
  }
}

export async function readStatementMessage(
  db: Reader,
  worker: Worker,
  period: NamedPeriod,
  { language, today }: { language: Language; today: Day },
): Promise<string> {
  const [directory, everyone, ledger] = await Promise.all([
    readDirectory(db),
    db.list('workers'),
    readLedger(db, worker, period, today),
  ])
  const t = translator(language)
  return statementMessage({ t, directory }, workerLabel(t, worker, everyone), ledger, untilToday(period, today))
}
