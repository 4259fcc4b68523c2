import type { ReactElement } from 'react'

import { BillParts } from '@/app/entries/BillParts'
import { EntryForm } from '@/app/entries/EntryForm'
import type { RouteProps } from '@/app/routes'
import { PendingScreen } from '@/components/forms/FormScreen'
import { newId } from '@/device/crypto'
import { dayAt } from '@/domain/days'
import { asBill, leadEntry } from '@/domain/entries/bills'
import { billValues, blankValues, withChange, type EntryValues } from '@/domain/entries/entryValues'
import { useTranslate } from '@/hooks/useLanguage'
import { useQueryOnce } from '@/hooks/useQuery'
import { readEntryStart } from '@/services/entries/entries'

export function EntryFormScreen({ route: { params }, navigation }: RouteProps<'EntryForm'>): ReactElement {
  const t = useTranslate()
  const start = useQueryOnce(readEntryStart, params)
  if (!start) return <PendingScreen title={t('money.entry')} record={undefined} />

  const { directory, categories, records, first } = start
  if (first && 'kind' in params) {
    const { kind, partyId = null, category = null } = params
    const blank = (): EntryValues => {
      const now = new Date()
      const values = blankValues({ id: newId(), kind, date: dayAt(now), createdAt: now.toISOString() }, first)
      return withChange(values, { partyId, category }, categories)
    }
    return <EntryForm start={start} bill={null} navigation={navigation} initial={blank} />
  }

  const bill = asBill(records)
  const alone = 'alone' in params && params.alone
  if (bill)
    return (
      <EntryForm
        start={start}
        bill={bill}
        alone={alone}
        navigation={navigation}
        initial={() => billValues(bill, directory)}
      />
    )
  const billId = leadEntry(records)?.billId
  return billId ? (
    <BillParts billId={billId} navigation={navigation} />
  ) : (
    <PendingScreen title={t('money.entry')} record={null} />
  )
}
