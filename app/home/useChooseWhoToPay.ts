import { useNavigation } from '@react-navigation/native'
import partition from 'lodash/partition'

import { pick } from '@/components/overlays/pick'
import { askPartyName } from '@/components/parties/PartyNameDialog'
import { partyRowParts } from '@/components/parties/partyRowParts'
import { workersToPay } from '@/components/workers/useChooseWorkerToPay'
import { listParties } from '@/domain/parties/partyList'
import { useTranslate } from '@/hooks/useLanguage'
import { useOpenPicker } from '@/hooks/useOpenPicker'
import type { Book } from '@/services/book'
import { readPartyAccounts } from '@/services/parties/accounts'
import { readRoster } from '@/services/workers/roster'
import { currentDay } from '@/store/today'

/** Offers the workers, the parties, and a new one of either, and opens the payment form of whoever is chosen. */
export function useChooseWhoToPay(): () => void {
  const t = useTranslate()
  const navigation = useNavigation()
  const open = useOpenPicker()

  const payWorker = (workerId: string): void => navigation.navigate('PaymentForm', { workerId })
  const payParty = (partyId: string): void => navigation.navigate('PartyPaymentForm', { partyId })

  async function addParty(): Promise<void> {
    const partyId = await askPartyName()
    if (partyId !== null) payParty(partyId)
  }

  async function choose(book: Book): Promise<void> {
    const today = currentDay()
    const [roster, accounts] = await book.read((db) => Promise.all([readRoster(db, today), readPartyAccounts(db)]))
    const everyone = accounts.map(({ party }) => party)
    const workers = workersToPay(t, roster, today).map((group) =>
      group.map((option) => ({ ...option, value: () => payWorker(option.value) })),
    )
    const offered = listParties(accounts.filter(({ party }) => !party.archived))
    const parties = partition(offered, ({ balancePaise }) => balancePaise !== 0).map((group) =>
      group.map((account) => ({
        ...partyRowParts(t, account, everyone),
        label: account.party.name,
        value: () => payParty(account.party.id),
      })),
    )
    const picked = await pick<() => void>({
      title: t(offered.some(({ balancePaise }) => balancePaise < 0) ? 'parties.whosePayment' : 'workers.whoToPay'),
      options: [
        // Whoever has something to settle comes first.
        ...[workers[0], parties[0], workers[1], parties[1]].flatMap((group) => group ?? []),
        { label: t('workers.add'), icon: 'addWorker', tone: 'teal', value: () => navigation.navigate('WorkerForm') },
        { label: t('parties.addAny'), icon: 'plus', tone: 'blue', value: addParty },
      ],
    })
    picked?.value()
  }

  return () => void open(choose)
}
