import type { NavigationProp } from '@react-navigation/native'

import type { BillSum } from '@/domain/entries/dayBook'
import type { PartyPayment } from '@/domain/schema/parties'

/** Money that changed hands on the spot is corrected with its bill. */
export function openPartyPayment(
  navigation: Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>,
  { payment, bill }: { payment: PartyPayment; bill: BillSum | null },
): void {
  if (bill) navigation.navigate('EntryForm', { id: bill.entryId })
  else navigation.navigate('PartyPaymentForm', { partyId: payment.partyId, id: payment.id })
}
