import { html, type Html } from '@/documents/html'
import { paper, type Context, type Printable } from '@/documents/page'
import { figures, letterhead, noEntries, periodWithDates, sideBySide } from '@/documents/parts'
import { longTable, table, type Column, type TableRow } from '@/documents/table'
import type { Part } from '@/domain/accounts/accounts'
import type { Ledger, LedgerLine } from '@/domain/accounts/ledger'
import type { LedgerTotals } from '@/domain/accounts/totals'
import type { Day } from '@/domain/days'
import { formatMoney, unsigned } from '@/domain/money'
import type { NamedPeriod } from '@/domain/periods'
import {
  broughtForwardLabel,
  closingLabel,
  holderLabel,
  lineWords,
  statementFigures,
  subtotalLabel,
  type Worded,
} from '@/i18n/accountWording'
import { dayLabel, periodLabel } from '@/i18n/dates'
import { joined } from '@/i18n/labels'

/** A document's context, with whose account it shows and in what words. */
type Statement<Holder, Detail> = Context & Worded<Holder, Detail>

function lineRow<Holder, Detail>(statement: Statement<Holder, Detail>, line: LedgerLine<Detail>): TableRow {
  const { t, today, wording } = statement
  const { title, detail } = lineWords(statement, line, today)
  const amountIn = (part: Part): string =>
    line.part === part && line.amountPaise !== 0 ? formatMoney(line.amountPaise) : ''
  // A balance from the old notebook is neither earned nor paid, so it has no column.
  const words = { title: joined(title, line.part === 'opening' && formatMoney(unsigned(line.amountPaise))), detail }
  const balance = wording.balance(line.balancePaise, line.undatedPaise)
  return { cells: [dayLabel(t, line.date), words, amountIn('earned'), amountIn('paid'), balance] }
}

function linesTable<Holder, Detail>(
  statement: Statement<Holder, Detail>,
  ledger: Ledger<Detail>,
  caption: string,
): Html {
  const { t, wording } = statement
  const { earnedPaise, paidPaise } = ledger.movement
  const columns: Column[] = [
    { heading: t('common.date'), kind: 'date' },
    { heading: t('documents.details'), kind: 'words' },
    { heading: wording.parts.earned, kind: 'money' },
    { heading: wording.parts.paid, kind: 'money' },
    { heading: t('documents.balance'), kind: 'money' },
  ]
  const totals = [formatMoney(earnedPaise), formatMoney(paidPaise), closingLabel(statement, ledger)]
  const rows: TableRow[] = [
    { look: 'strong', cells: ['', t('common.broughtForward'), '', '', broughtForwardLabel(statement, ledger)] },
    ...ledger.lines.map((line) => lineRow(statement, line)),
    { look: 'total', cells: ['', t('common.total'), ...totals] },
  ]
  return longTable({ caption, columns, rows }, statement.repeatsHeaders)
}

/** What makes up earned, or paid. */
function subtotalsTable<Holder, Detail>(
  statement: Statement<Holder, Detail>,
  { subtotals }: LedgerTotals,
  part: 'earned' | 'paid',
): Html | false {
  const rows = subtotals
    .filter((subtotal) => subtotal.part === part)
    .map((subtotal) => ({ cells: [subtotalLabel(statement, subtotal), formatMoney(subtotal.amountPaise)] }))
  const columns: Column[] = [
    { heading: statement.wording.parts[part], kind: 'words' },
    { heading: statement.t('common.amount'), kind: 'money' },
  ]
  return rows.length > 0 && table({ columns, rows })
}

/** A signature is only ever on the same page as the name, the period and the balance that it agrees to. */
function signedBalance<Holder, Detail>(
  statement: Statement<Holder, Detail>,
  totals: LedgerTotals,
  day: Day,
  caption: string,
): Html {
  const { t, holder, wording } = statement
  const caveat = wording.caveat(holder, totals)
  return html`<div class="together">
    <div class="across verdict">
      <div>
        <b>${t('documents.balanceOn', { day: dayLabel(t, day) })}</b>
        <p class="typed">${caption}</p>
      </div>
      <b>${closingLabel(statement, totals)}</b>
    </div>
    ${caveat ? html`<p>${caveat}</p>` : null}
    <div class="across halves signatures">
      <p>${wording.labels.signs}</p>
      <p>${t('documents.farmerSigns')}</p>
    </div>
  </div>`
}

/** One account's pages, made from its ledger alone. */
export function statementSection<Holder extends { name: string }, Detail>(
  statement: Statement<Holder, Detail>,
  ledger: Ledger<Detail>,
  period: NamedPeriod,
): Html {
  const { t, holder, wording } = statement
  const title = holderLabel(statement)
  const caption = joined(title, periodWithDates(t, period))
  const subtotals = sideBySide([subtotalsTable(statement, ledger, 'earned'), subtotalsTable(statement, ledger, 'paid')])
  return html`${letterhead(statement, { kind: wording.labels.statement, title, about: wording.about(holder), period })}
    ${figures(statementFigures(statement, ledger))}
    ${ledger.lines.length > 0 ? linesTable(statement, ledger, caption) : noEntries(t)}
    <div class="together">${subtotals}${signedBalance(statement, ledger, period.to, caption)}</div>`
}

/** `title` is the holder's name, or the words for all of them. */
export function statementDocument(
  context: Context,
  { kind, title, period }: { kind: string; title: string; period: NamedPeriod },
  sections: readonly Html[],
): Printable {
  const { t } = context
  const blank = [letterhead(context, { kind, title, period }), noEntries(t)]
  return paper(context, [title, kind, periodLabel(t, period)], sections.length > 0 ? sections : [blank])
}
