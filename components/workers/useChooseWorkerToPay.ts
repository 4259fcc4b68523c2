import { useNavigation } from '@react-navigation/native'
import partition from 'lodash/partition'

import { confirm } from '@/components/overlays/ask'
import { pick } from '@/components/overlays/pick'
import type { PickerOption } from '@/components/overlays/PickerSheet'
import { workerRowParts } from '@/components/workers/WorkerRow'
import { standingOf } from '@/domain/accounts/accounts'
import type { Day } from '@/domain/days'
import { isListed } from '@/domain/workers/roster'
import { useTranslate } from '@/hooks/useLanguage'
import { useOpenPicker } from '@/hooks/useOpenPicker'
import type { Translate } from '@/i18n/translator'
import type { Book } from '@/services/book'
import { readRoster, type Roster } from '@/services/workers/roster'
import { currentDay } from '@/store/today'

/** The listed workers for a picker: those who are owed, and the rest. */
export function workersToPay(t: Translate, { accounts, everyone }: Roster, today: Day): PickerOption<string>[][] {
  const listed = accounts.filter((account) => isListed(account, today))
  return partition(listed, ({ balancePaise }) => standingOf(balancePaise) === 'due').map((group) =>
    group.map((account) => ({
      ...workerRowParts(t, account, everyone, today),
      value: account.worker.id,
      label: account.worker.name,
    })),
  )
}

/** Asks which worker is being paid, and hands the answer to `openForm`. With no workers it offers to add one. */
export function useChooseWorkerToPay(openForm: (workerId: string) => void): () => void {
  const t = useTranslate()
  const navigation = useNavigation()
  const open = useOpenPicker()

  async function choose(book: Book): Promise<void> {
    const today = currentDay()
    const options = workersToPay(t, await book.read((db) => readRoster(db, today)), today).flat()
    if (options.length === 0) {
      const question = { title: t('workers.emptyTitle'), message: t('workers.emptyMessage'), label: t('workers.add') }
      if (await confirm(question)) navigation.navigate('WorkerForm')
      return
    }
    const picked = await pick({ title: t('workers.whoToPay'), options })
    if (picked) openForm(picked.value)
  }

  return () => void open(choose)
}
