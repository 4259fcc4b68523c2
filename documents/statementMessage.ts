import type { Context } from '@/documents/page'
import { periodWithDates } from '@/documents/parts'
import type { WorkerLedger } from '@/domain/accounts/ledger'
import { formatMoney } from '@/domain/money'
import type { NamedPeriod } from '@/domain/periods'
import { statementFigures } from '@/i18n/figures'
import { daysLabel, joined, workLabelOf } from '@/i18n/labels'

/** The statement without its lines, for a worker whose phone cannot open a PDF. */
export function statementMessage(
  { t, directory }: Pick<Context, 't' | 'directory'>,
  name: string,
  ledger: WorkerLedger,
  period: NamedPeriod,
): string {
  const days = ledger.byWork.map(
    ({ categoryId, days }) => `${workLabelOf(t, directory, categoryId)} ${daysLabel(t, days)}`,
  )
  const modes = ledger.byMode.map(({ mode, paidPaise }) => `${t(`modes.${mode}`)} ${formatMoney(paidPaise)}`)
  const paragraphs = [
    [joined(name, t('documents.statement')), periodWithDates(t, period)],
    statementFigures(t, ledger).map(({ label, value }) => `${label}: ${value}`),
    [joined(...days), joined(...modes), ledger.lines.length === 0 && t('common.noEntries')],
  ]
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n')
}
