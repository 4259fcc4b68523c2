import type { ReactElement } from 'react'

import { askToDeleteBill } from '@/app/entries/askToDeleteBill'
import type { RouteProps } from '@/app/routes'
import { PendingScreen } from '@/components/forms/FormScreen'
import { categoryLook, MODE_LOOKS } from '@/components/icons/looks'
import { Row } from '@/components/layout/Row'
import { Screen } from '@/components/layout/Screen'
import { Money } from '@/components/text/Money'
import { Txt } from '@/components/text/Txt'
import { leadEntry } from '@/domain/entries/bills'
import { signedAmount } from '@/domain/entries/entries'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { useWrite } from '@/hooks/useWrite'
import { dayLabel } from '@/i18n/dates'
import { categoryLabel, joined, linkLabel } from '@/i18n/labels'
import { partyLabel, partyPaymentLabel } from '@/i18n/partyLabels'
import { readDirectory } from '@/services/directory'
import { readBill } from '@/services/entries/bills'
import { deleteBillWithoutEvent } from '@/services/livestock/trades'
import { readParties } from '@/services/parties/parties'

/** A bill that the form could not have made, from a backup. Its records are corrected one by one, and deleted as one. */
export function BillParts({
  billId,
  navigation,
}: { billId: string } & Pick<RouteProps<'EntryForm'>, 'navigation'>): ReactElement {
  const t = useTranslate()
  const write = useWrite()
  const directory = useQuery(readDirectory)
  const everyone = useQuery(readParties) ?? []
  const records = useQuery(readBill, billId)
  const lead = records && leadEntry(records)
  if (!directory || !records || !lead)
    return <PendingScreen title={t('money.bill')} record={directory && records && null} />

  const remove = (): Promise<boolean> =>
    write(async () => {
      const asked = await askToDeleteBill(t, directory, records, deleteBillWithoutEvent(lead.id))
      return asked && { ...asked, next: () => navigation.goBack() }
    })

  return (
    <Screen title={t('money.bill')} actions={[{ label: t('common.delete'), icon: 'delete', onPress: remove }]}>
      <Txt variant="caption">{t('money.billParts')}</Txt>
      {records.entries.map((entry) => (
        <Row
          key={`entry ${entry.id}`}
          {...categoryLook(entry.category)}
          title={categoryLabel(t, directory, entry.category)}
          detail={joined(
            dayLabel(t, entry.date),
            linkLabel(t, directory, entry),
            partyLabel(t, everyone, entry.partyId),
          )}
          trailing={<Money amount={signedAmount(entry)} tone="signed" />}
          onPress={() => navigation.push('EntryForm', { id: entry.id, alone: true })}
        />
      ))}
      {records.payments.map((payment) => (
        <Row
          key={`payment ${payment.id}`}
          {...MODE_LOOKS[payment.mode]}
          title={partyPaymentLabel(t, payment)}
          detail={joined(
            dayLabel(t, payment.date),
            partyLabel(t, everyone, payment.partyId),
            t(`modes.${payment.mode}`),
          )}
          trailing={<Money amount={payment.amountPaise} />}
          onPress={() => navigation.push('PartyPaymentForm', { partyId: payment.partyId, id: payment.id })}
        />
      ))}
    </Screen>
  )
}
