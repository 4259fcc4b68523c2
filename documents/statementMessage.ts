import { periodWithDates } from '@/documents/parts'
import type { Ledger } from '@/domain/accounts/ledger'
import { formatMoney } from '@/domain/money'
import type { NamedPeriod } from '@/domain/periods'
import { holderLabel, statementFigures, subtotalLabel, type Worded } from '@/i18n/accountWording'
import { joined } from '@/i18n/labels'

/** The statement in sums, for someone whose phone cannot open a PDF. Under each figure stands what makes it up. */
export function statementMessage<Holder extends { name: string }, Detail>(
  worded: Worded<Holder, Detail>,
  ledger: Ledger<Detail>,
  period: NamedPeriod,
): string {
  const { t, holder, wording } = worded
  const sums = statementFigures(worded, ledger).flatMap(({ label, value, part }) => [
    `${label}: ${value}`,
    ...ledger.subtotals
      .filter((subtotal) => subtotal.part === part)
      .map((subtotal) => `• ${subtotalLabel(worded, subtotal)}: ${formatMoney(subtotal.amountPaise)}`),
  ])
  const paragraphs = [
    [joined(holderLabel(worded), wording.labels.statement), periodWithDates(t, period)],
    sums,
    [wording.caveat(holder, ledger)],
    ledger.lines.length > 0 ? wording.postscript(ledger.lines) : [t('common.noEntries')],
  ]
  return paragraphs
    .map((lines) => lines.join('\n'))
    .filter(Boolean)
    .join('\n\n')
}
