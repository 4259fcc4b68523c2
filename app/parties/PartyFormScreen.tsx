import type { ReactElement } from 'react'

import type { RouteProps } from '@/app/routes'
import { Segments } from '@/components/controls/Chips'
import { askToDelete } from '@/components/forms/askToDelete'
import { FormScreen, PendingScreen } from '@/components/forms/FormScreen'
import { SwitchField } from '@/components/forms/SwitchField'
import { AmountField, TextField } from '@/components/forms/TextField'
import { Card } from '@/components/layout/Card'
import { confirm, explain } from '@/components/overlays/ask'
import { Namesakes } from '@/components/parties/Namesakes'
import { newId } from '@/device/crypto'
import { draftOf } from '@/domain/drafts'
import { nameKey } from '@/domain/names'
import type { PartyAccount } from '@/domain/parties/balances'
import { namesakesOf } from '@/domain/parties/namesakes'
import { blankParty, parseParty, partyValues, type PartyValues } from '@/domain/parties/partyForm'
import type { Party } from '@/domain/schema/parties'
import { useForm } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { useQueryOnce } from '@/hooks/useQuery'
import type { Write } from '@/hooks/useWrite'
import type { Translate } from '@/i18n/translator'
import type { Book } from '@/services/book'
import { readPartyAccounts } from '@/services/parties/accounts'
import { saveParty } from '@/services/parties/parties'

type Navigation = Pick<RouteProps<'PartyForm'>, 'navigation'>

async function deleteOrArchive(t: Translate, book: Book, { party, balancePaise }: PartyAccount): Promise<Write | null> {
  const { id, name } = party
  const plan = await askToDelete(book, { table: 'parties', id, title: t('common.deleteNamed', { name }) })
  if (plan !== 'inUse') return plan && { plan, message: t('parties.deleted', { name }), undoable: true }
  const [title, message] = [t('parties.inUseTitle'), t('parties.inUseMessage')]
  if (party.archived || balancePaise !== 0) return explain(title, message)
  if (!(await confirm({ title, message, label: t('parties.archive') }))) return null
  return { plan: saveParty({ ...party, archived: true }), message: t('parties.archived'), undoable: true }
}

interface PartyFormProps extends Navigation {
  /** Null for a new party. */
  account: PartyAccount | null
  everyone: readonly Party[]
}

function PartyForm({ account, everyone, navigation }: PartyFormProps): ReactElement {
  const t = useTranslate()
  const form = useForm<PartyValues, Party>({
    initial: () => partyValues(account?.party ?? blankParty(newId())),
    labels: {
      name: t('common.name'),
      note: t('common.note'),
      phone: t('parties.phone'),
      openingPaise: t('parties.opening.amount'),
      openingSide: t('parties.opening.side'),
      archived: t('parties.archive'),
    },
    parse: parseParty,
    draft: (values) => draftOf('parties', values, ['id']),
  })
  const { values } = form
  const isNewName = !account || nameKey(account.party.name) !== nameKey(values.name)
  const namesakes = isNewName || form.problems.name ? namesakesOf(values, everyone) : []

  const save = (): Promise<void> =>
    form.submit((record) => ({
      plan: saveParty(record),
      next: account ? undefined : () => navigation.replace('PartyLedger', { partyId: record.id }),
    }))

  const remove = (stored: PartyAccount): Promise<void> =>
    form.finish(async (book) => {
      const write = await deleteOrArchive(t, book, stored)
      // The party's ledger lies beneath this form, and goes with it.
      return write && { ...write, next: () => navigation.popTo('Parties') }
    })

  return (
    <FormScreen
      form={form}
      accent="blue"
      title={t(account ? 'parties.party' : 'parties.newName')}
      actions={account ? [{ label: t('common.delete'), icon: 'delete', onPress: () => remove(account) }] : undefined}
      onSave={save}
    >
      <Card>
        <TextField autoFocus={!account} autoCapitalize="words" hint={t('parties.nameHint')} {...form.field('name')} />
        {namesakes.length > 0 && (
          <Namesakes
            namesakes={namesakes}
            everyone={everyone}
            offer="openExisting"
            onChoose={({ id }) => navigation.push('PartyLedger', { partyId: id })}
          />
        )}
        <TextField optional hint={t('parties.noteHint')} {...form.field('note')} />
        <TextField optional inputMode="tel" {...form.field('phone')} />
        <AmountField optional hint={t('parties.opening.hint')} {...form.field('openingPaise')} />
        {values.openingPaise.trim() !== '' && (
          <Segments
            {...form.field('openingSide')}
            options={(['due', 'advance'] as const).map((value) => ({ value, label: t(`parties.opening.${value}`) }))}
          />
        )}
        {account && (account.party.archived || account.balancePaise === 0) && (
          <SwitchField {...form.field('archived')} hint={t('parties.archiveHint')} />
        )}
      </Card>
    </FormScreen>
  )
}

export function PartyFormScreen({ route, navigation }: RouteProps<'PartyForm'>): ReactElement {
  const t = useTranslate()
  const id = route.params?.id
  const accounts = useQueryOnce(readPartyAccounts)
  const account = accounts?.find(({ party }) => party.id === id) ?? null
  if (!accounts || (id && !account))
    return <PendingScreen accent="blue" title={t('parties.party')} record={accounts && null} />
  return <PartyForm account={account} everyone={accounts.map(({ party }) => party)} navigation={navigation} />
}
