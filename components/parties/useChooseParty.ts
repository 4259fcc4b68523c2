import { pick } from '@/components/overlays/pick'
import { askPartyName } from '@/components/parties/PartyNameDialog'
import { partyRowParts } from '@/components/parties/partyRowParts'
import type { EntryKind } from '@/domain/choices'
import { mostUsedFirst } from '@/domain/parties/balances'
import { useTranslate } from '@/hooks/useLanguage'
import { useOpenPicker } from '@/hooks/useOpenPicker'
import type { Translate } from '@/i18n/translator'
import type { Book } from '@/services/book'
import { readPartyAccounts } from '@/services/parties/accounts'

interface PartyChoice {
  /** Those used most for this kind of entry come first. */
  kind?: EntryKind
  /** Ticked, and listed even if it is archived. */
  chosenId?: string | null
}

async function chooseParty(book: Book, t: Translate, { kind, chosenId }: PartyChoice): Promise<string | null> {
  const accounts = await book.read((db) => readPartyAccounts(db))
  const everyone = accounts.map(({ party }) => party)
  const offered = accounts.filter(({ party }) => !party.archived || party.id === chosenId)
  if (offered.length === 0) return askPartyName()
  const picked = await pick<string | null>({
    title: t('parties.choose'),
    options: [
      { value: null, label: t('parties.newName'), icon: 'plus' },
      ...mostUsedFirst(offered, kind).map((account) => ({
        ...partyRowParts(t, account, everyone),
        value: account.party.id,
        label: account.party.name,
        chosen: account.party.id === chosenId,
      })),
    ],
  })
  return picked && (picked.value ?? askPartyName())
}

/** Gives a function that lets the farmer pick a party or add one. It resolves to the id, or null when they back out. */
export function useChooseParty(): (choice?: PartyChoice) => Promise<string | null> {
  const t = useTranslate()
  const open = useOpenPicker()
  return (choice = {}) => open((book) => chooseParty(book, t, choice))
}
