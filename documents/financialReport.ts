import sortBy from 'lodash/sortBy'

import type { Html } from '@/documents/html'
import { paper, type Context, type Printable } from '@/documents/page'
import { figures, letterhead, noEntries, periodWithDates, sideBySide } from '@/documents/parts'
import { longTable, table, type Column, type TableRow } from '@/documents/table'
import { totalDues, type Dues } from '@/domain/accounts/accounts'
import type { Category, EntryKind } from '@/domain/choices'
import type { Day } from '@/domain/days'
import { spokenUnit } from '@/domain/entries/categories'
import { formatMoney, sumPaise } from '@/domain/money'
import type { PartyAccount } from '@/domain/parties/balances'
import type { NamedPeriod } from '@/domain/periods'
import type { KindSum, Totals } from '@/domain/reports/totals'
import type { Entry } from '@/domain/schema/entries'
import type { Farm } from '@/domain/schema/farms'
import type { Party } from '@/domain/schema/parties'
import type { LabourReport } from '@/domain/work/labourReport'
import { dayLabel, periodLabel } from '@/i18n/dates'
import { totalsFigures } from '@/i18n/figures'
import { categoryLabel, farmLabel, joined, linkLabel, quantityLabel } from '@/i18n/labels'
import { labourLabel, workDoneLabel } from '@/i18n/labourLabels'
import { partyLabel } from '@/i18n/partyLabels'

interface FinancialReport {
  period: NamedPeriod
  /** Null for the whole book. */
  farm: Farm | null
  totals: Totals
  byCategory: readonly (KindSum & { category: Category })[]
  labour: LabourReport
  /** Null for one farm, since a balance belongs to no farm. */
  balances: { day: Day; workers: Dues; parties: readonly PartyAccount[] } | null
  /** From `entryRow`, oldest first. */
  entryRows: readonly TableRow[]
}

export function entryRow({ t, directory }: Context, parties: readonly Party[], entry: Entry): TableRow {
  const { quantity, unit, note } = entry
  const detail = joined(
    quantity !== null && quantityLabel(t, quantity, spokenUnit(entry.category, unit)),
    linkLabel(t, directory, entry),
    partyLabel(t, parties, entry.partyId),
    note,
  )
  const amount = formatMoney(entry.amountPaise)
  const amounts = entry.kind === 'income' ? [amount, ''] : ['', amount]
  return {
    cells: [dayLabel(t, entry.date), { title: categoryLabel(t, directory, entry.category), detail }, ...amounts],
  }
}

/** A season holds its crops' records from before and after its dates, so it goes by name alone. */
const periodText = ({ t }: Context, period: NamedPeriod): string =>
  period.kind === 'season' ? periodLabel(t, period) : periodWithDates(t, period)

function categoryTable(context: Context, report: FinancialReport, kind: EntryKind): Html {
  const { t } = context
  const { incomePaise, expensePaise, wagesPaise } = report.totals
  const sums = report.byCategory.filter((sum) => sum.kind === kind)
  const wages = { cells: [t('common.wages'), formatMoney(wagesPaise)] }
  return table({
    columns: [
      { heading: t(`kinds.${kind}`), kind: 'words' },
      { heading: t('common.amount'), kind: 'money' },
    ],
    rows: [
      ...sortBy(sums, (sum) => -sum.amountPaise).map(({ category, amountPaise }) => ({
        cells: [categoryLabel(t, context.directory, category), formatMoney(amountPaise)],
      })),
      ...(kind === 'expense' ? [wages] : []),
      { look: 'total', cells: [t('common.total'), formatMoney(kind === 'income' ? incomePaise : expensePaise)] },
    ],
  })
}

function wagesTable({ t, directory }: Context, { labour }: FinancialReport): Html {
  return table({
    columns: [
      { heading: t('reports.labour.byWork'), kind: 'words' },
      { heading: t('common.amount'), kind: 'money' },
    ],
    rows: [
      ...labour.lines.map((line) => ({
        cells: [
          { title: labourLabel(t, directory, line), detail: workDoneLabel(t, line) },
          formatMoney(line.earnedPaise),
        ],
      })),
      { look: 'total', cells: [t('common.total'), formatMoney(labour.totalPaise)] },
    ],
  })
}

/** All workers on one line, and each party that is not settled. Nothing when nobody is owed or owes. */
function balancesTable({ t }: Context, { balances }: FinancialReport): Html | null {
  if (!balances) return null
  const everyone = balances.parties.map(({ party }) => party)
  const lines = [
    { name: t('tabs.Workers'), ...balances.workers },
    ...sortBy(balances.parties, ({ balancePaise }) => -balancePaise).map((account) => ({
      name: partyLabel(t, everyone, account.party.id),
      ...totalDues([account]),
    })),
  ].filter(({ owedPaise, advancesPaise }) => owedPaise > 0 || advancesPaise > 0)
  if (lines.length === 0) return null
  const sides = ['owedPaise', 'advancesPaise'] as const
  return table({
    columns: [
      { heading: t('documents.balanceOn', { day: dayLabel(t, balances.day) }), kind: 'words' },
      { heading: t('parties.standings.due'), kind: 'money' },
      { heading: t('parties.standings.advance'), kind: 'money' },
    ],
    rows: [
      ...lines.map((line) => ({
        cells: [line.name, ...sides.map((side) => (line[side] > 0 ? formatMoney(line[side]) : ''))],
      })),
      {
        look: 'total',
        cells: [t('common.total'), ...sides.map((side) => formatMoney(sumPaise(lines, (line) => line[side])))],
      },
    ],
  })
}

function entriesTable(context: Context, report: FinancialReport, title: string): Html {
  const { t } = context
  const { incomePaise, expensePaise, wagesPaise } = report.totals
  const columns: Column[] = [
    { heading: t('common.date'), kind: 'date' },
    { heading: t('documents.details'), kind: 'words' },
    { heading: t('kinds.income'), kind: 'money' },
    { heading: t('kinds.expense'), kind: 'money' },
  ]
  // Wages are no entry, but the columns would not add up to the totals without them.
  const rows: TableRow[] = [
    ...report.entryRows,
    { look: 'strong', cells: ['', t('common.wages'), '', formatMoney(wagesPaise)] },
    { look: 'total', cells: ['', t('common.total'), formatMoney(incomePaise), formatMoney(expensePaise)] },
  ]
  return longTable(
    { caption: joined(title, periodText(context, report.period)), columns, rows },
    context.repeatsHeaders,
  )
}

export function financialDocument(context: Context, report: FinancialReport): Printable {
  const { t } = context
  const { period, totals } = report
  const kind = t('documents.financialReport')
  const title = report.farm ? farmLabel(t, report.farm, context.directory.farms) : t('common.allFarms')
  const hasEntries = report.entryRows.length > 0
  const hasWages = report.labour.lines.length > 0
  const section = [
    letterhead(context, { kind, title, period, periodText: periodText(context, period) }),
    figures(totalsFigures(t, totals)),
    hasEntries || hasWages
      ? sideBySide([categoryTable(context, report, 'income'), categoryTable(context, report, 'expense')])
      : noEntries(t),
    hasWages && wagesTable(context, report),
    balancesTable(context, report),
    hasEntries && entriesTable(context, report, title),
  ]
  return paper(context, [title, kind, periodLabel(t, period)], [section])
}
