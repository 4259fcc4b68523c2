import sumBy from 'lodash/sumBy'

import type { Reader } from '@/db/engine/reader'
import type { Html } from '@/documents/html'
import { statementDocument, statementSection } from '@/documents/statement'
import { statementMessage } from '@/documents/statementMessage'
import { totalDues, type Dues } from '@/domain/accounts/accounts'
import { coveredPeriod } from '@/domain/accounts/ledger'
import type { LedgerTotals } from '@/domain/accounts/totals'
import type { Language } from '@/domain/choices'
import { FIRST_DAY, laterDay, type Day } from '@/domain/days'
import { sortByName } from '@/domain/names'
import { periodAround, untilToday, type NamedPeriod } from '@/domain/periods'
import { holderLabel } from '@/i18n/accountWording'
import type { Directory } from '@/i18n/labels'
import { translator } from '@/i18n/translator'
import { readLedger, readLedgerTotals, type AccountQuery } from '@/services/accounts/ledger'
import type { AccountHolder, AccountSource } from '@/services/accounts/source'
import { readDirectory } from '@/services/directory'
import { isTooLong, readContext, type WriteDocument } from '@/services/reports/documents'

export interface StatementChoice {
  /** Null for everyone. */
  holderId: string | null
  /** Null for the latest season in which anything happened, which has lines and closes on today's balance. */
  period: NamedPeriod | null
}

/** What a statement will hold, worked out from counts and sums alone. */
type StatementOutline<Holder> = {
  period: NamedPeriod
  everyone: readonly Holder[]
  directory: Directory
  /** Those who get pages, in order. */
  holders: Holder[]
  rows: number
} & ({ holder: Holder; summary: LedgerTotals } | { holder: null; dues: Dues })

/** Everyone means those who have a line in the period or a balance at its end. */
export async function readStatementOutline<Holder extends AccountHolder, Detail>(
  db: Reader,
  source: AccountSource<Holder, Detail>,
  choice: StatementChoice,
  today: Day,
): Promise<StatementOutline<Holder>> {
  const [everyone, directory] = await Promise.all([source.list(db), readDirectory(db)])
  const holder = everyone.find(({ id }) => id === choice.holderId) ?? null
  if (choice.holderId !== null && !holder) throw new Error(`No account ${choice.holderId}`)
  const lastDate = choice.period ? null : await source.lastDate(db, holder, today)
  const period = choice.period ?? periodAround('season', lastDate && lastDate > FIRST_DAY ? lastDate : today)
  const rowsOf = await source.countLines(db, holder, period, today)
  const outline = { period, everyone, directory }

  if (holder) {
    const summary = await readLedgerTotals(db, { source, holder, today }, period)
    return { ...outline, holders: [holder], rows: rowsOf(holder), holder, summary }
  }
  const balances = await source.balances(db, period.to, today)
  const listed = everyone.filter((one, index) => balances[index]?.balancePaise !== 0 || rowsOf(one) > 0)
  const holders = sortByName(listed, ({ name }) => name)
  return { ...outline, holders, rows: sumBy(holders, rowsOf), holder, dues: totalDues(balances) }
}

export function statementWriter<Holder extends AccountHolder, Detail>(
  source: AccountSource<Holder, Detail>,
  choice: StatementChoice,
): WriteDocument {
  return async (db, job) => {
    const { today } = job
    const { holder, holders, everyone, rows, period } = await readStatementOutline(db, source, choice, today)
    if (isTooLong(rows)) return 'tooLong'
    const context = await readContext(db, job)
    const { t } = context
    const wording = source.wording(t, context.directory, everyone)
    const sections: Html[] = []
    for (const one of holders) {
      const ledger = await readLedger(db, { source, holder: one, today }, period)
      sections.push(
        statementSection({ ...context, holder: one, wording }, ledger, coveredPeriod(period, ledger.lines, today)),
      )
      job.onProgress(sections.length / holders.length)
    }
    const title = holder ? holderLabel({ t, holder, wording }) : wording.labels.allHolders
    return statementDocument(
      context,
      { kind: wording.labels.statement, title, period: untilToday(period, laterDay(today, period.from)) },
      sections,
    )
  }
}

export async function readStatementMessage<Holder extends AccountHolder, Detail>(
  db: Reader,
  account: AccountQuery<Holder, Detail>,
  period: NamedPeriod,
  language: Language,
): Promise<string> {
  const { source, holder, today } = account
  const [directory, everyone, ledger] = await Promise.all([
    readDirectory(db),
    source.list(db),
    readLedger(db, account, period),
  ])
  const t = translator(language)
  const wording = source.wording(t, directory, everyone)
  return statementMessage({ t, holder, wording }, ledger, coveredPeriod(period, ledger.lines, today))
}
