import { confirmDelete } from '@/components/overlays/ask'
import { leadEntry, type BillRecords } from '@/domain/entries/bills'
import { formatMoney, sumPaise } from '@/domain/money'
import type { Write } from '@/hooks/useWrite'
import { dayLabel } from '@/i18n/dates'
import { categoryLabel, joined, linkLabel, type Directory } from '@/i18n/labels'
import { partyPaymentLabel } from '@/i18n/partyLabels'
import type { Translate } from '@/i18n/translator'
import type { Plan } from '@/services/book'

/** Asks, and gives the write that deletes these records as one. Null when the farmer backs out. */
export async function askToDeleteBill(
  t: Translate,
  directory: Directory,
  records: BillRecords,
  plan: Plan,
): Promise<Write | null> {
  const { entries, payments } = records
  const lead = leadEntry(records)
  if (!lead) return null
  const total = sumPaise(entries, ({ kind, amountPaise }) => (kind === lead.kind ? amountPaise : 0))
  const name = joined(categoryLabel(t, directory, lead.category), formatMoney(total))
  const isSingle = entries.length + payments.length === 1
  const lines = [
    ...entries.map((entry) =>
      joined(
        categoryLabel(t, directory, entry.category),
        formatMoney(entry.amountPaise),
        entry === lead && dayLabel(t, entry.date),
        linkLabel(t, directory, entry),
      ),
    ),
    ...payments.map((payment) => joined(partyPaymentLabel(t, payment), formatMoney(payment.amountPaise))),
  ]
  if (!(await confirmDelete(t(isSingle ? 'common.deleteEntry' : 'money.deleteBill'), lines.join('\n')))) return null
  return { plan, message: t('money.deleted', { entry: name }), undoable: true }
}
