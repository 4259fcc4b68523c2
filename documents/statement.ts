import { html, type Html } from '@/documents/html'
import { paper, type Context, type Printable } from '@/documents/page'
import { figures, letterhead, noEntries, periodWithDates, sideBySide } from '@/documents/parts'
import { longTable, table, type Column, type TableRow } from '@/documents/table'
import { accountOf } from '@/domain/accounts/accounts'
import type { LedgerLine, WorkerLedger } from '@/domain/accounts/ledger'
import { formatMoney, type Paise } from '@/domain/money'
import type { NamedPeriod } from '@/domain/periods'
import { dayLabel, periodLabel } from '@/i18n/dates'
import { broughtForwardLabel, statementFigures } from '@/i18n/figures'
import { daysLabel, joined, workLabelOf } from '@/i18n/labels'
import { balanceLabel, lineWords } from '@/i18n/ledgerLines'

const moneyUnlessZero = (amount: Paise): string => (amount === 0 ? '' : formatMoney(amount))

function lineRow({ t, directory }: Context, { worker }: WorkerLedger, line: LedgerLine): TableRow {
  const { title, detail } = lineWords(t, directory, worker, line)
  const { openingPaise, earnedPaise, paidPaise } = accountOf([line])
  // A balance from the old notebook is neither earned nor paid, so it has no column.
  const words = { title: joined(title, openingPaise !== 0 && formatMoney(line.amountPaise)), detail }
  const amounts = [earnedPaise, paidPaise].map(moneyUnlessZero)
  return { cells: [dayLabel(t, line.date), words, ...amounts, balanceLabel(t, line.balancePaise)] }
}

function linesTable(context: Context, ledger: WorkerLedger, caption: string): Html {
  const { t } = context
  const { earnedPaise, paidPaise } = ledger.movement
  const columns: Column[] = [
    { heading: t('common.date'), kind: 'date' },
    { heading: t('documents.details'), kind: 'words' },
    { heading: t('common.earned'), kind: 'money' },
    { heading: t('common.paid'), kind: 'money' },
    { heading: t('documents.balance'), kind: 'money' },
  ]
  const totals = [formatMoney(earnedPaise), formatMoney(paidPaise), balanceLabel(t, ledger.closingPaise)]
  const rows: TableRow[] = [
    {
      look: 'strong',
      cells: ['', t('common.broughtForward'), '', '', broughtForwardLabel(t, ledger.broughtForwardPaise)],
    },
    ...ledger.lines.map((line) => lineRow(context, ledger, line)),
    { look: 'total', cells: ['', t('common.total'), ...totals] },
  ]
  return longTable({ caption, columns, rows }, context.repeatsHeaders)
}

function totalsTables({ t, directory }: Context, { byWork, byMode }: WorkerLedger): Html {
  const work = table({
    columns: [
      { heading: t('documents.daysByWork'), kind: 'words' },
      { heading: t('common.attendance'), kind: 'money' },
      { heading: t('common.earned'), kind: 'money' },
    ],
    rows: byWork.map(({ categoryId, days, earnedPaise }) => ({
      cells: [workLabelOf(t, directory, categoryId), daysLabel(t, days), formatMoney(earnedPaise)],
    })),
  })
  const modes = table({
    columns: [
      { heading: t('documents.paymentsByMode'), kind: 'words' },
      { heading: t('common.paid'), kind: 'money' },
    ],
    rows: byMode.map(({ mode, paidPaise }) => ({ cells: [t(`modes.${mode}`), formatMoney(paidPaise)] })),
  })
  return sideBySide([byWork.length > 0 && work, byMode.length > 0 && modes])
}

/** A signature is only ever on the same page as the name, the period and the balance that it agrees to. */
function signedBalance({ t }: Context, ledger: WorkerLedger, caption: string): Html {
  return html`<div class="together">
    <div class="across verdict">
      <div>
        <b>${t('documents.balanceOn', { day: dayLabel(t, ledger.period.to) })}</b>
        <p class="typed">${caption}</p>
      </div>
      <b>${balanceLabel(t, ledger.closingPaise)}</b>
    </div>
    <div class="across halves signatures">
      <p>${t('documents.workerSigns')}</p>
      <p>${t('documents.farmerSigns')}</p>
    </div>
  </div>`
}

/** One worker's pages, made from that worker's ledger alone. `name` tells them from any namesake. */
export function statementSection(context: Context, name: string, ledger: WorkerLedger, period: NamedPeriod): Html {
  const { t } = context
  const { worker } = ledger
  const caption = joined(name, periodWithDates(t, period))
  const about = joined(
    t(`workerKinds.${worker.kind}`),
    t('workers.since', { date: dayLabel(t, worker.startDate) }),
    worker.phone,
  )
  return html`${letterhead(context, { kind: t('documents.statement'), title: name, about, period })}
    ${figures(statementFigures(t, ledger))}
    ${ledger.lines.length > 0 ? linesTable(context, ledger, caption) : noEntries(t)}
    <div class="together">${totalsTables(context, ledger)}${signedBalance(context, ledger, caption)}</div>`
}

/** `title` is the worker's name, or the words for all of them. */
export function statementDocument(
  context: Context,
  title: string,
  period: NamedPeriod,
  sections: readonly Html[],
): Printable {
  const { t } = context
  const kind = t('documents.statement')
  const blank = [letterhead(context, { kind, title, period }), noEntries(t)]
  return paper(context, [title, kind, periodLabel(t, period)], sections.length > 0 ? sections : [blank])
}
