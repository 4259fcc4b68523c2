import { useNavigation } from '@react-navigation/native'
import partition from 'lodash/partition'
import { useRef } from 'react'

import { confirm } from '@/components/overlays/ask'
import { pick } from '@/components/overlays/pick'
import { workerRowParts } from '@/components/workers/WorkerRow'
import { standingOf } from '@/domain/accounts/accounts'
import { isListed } from '@/domain/workers/roster'
import { useBook } from '@/hooks/useBook'
import { useTranslate } from '@/hooks/useLanguage'
import { readRoster } from '@/services/workers/roster'
import { showToast } from '@/store/toasts'
import { currentDay } from '@/store/today'

/** Asks who is being paid, those who are owed first, and opens the payment form. With no workers it offers to add one. */
export function useChooseWorkerToPay(openForm?: (workerId: string) => void): () => void {
  const t = useTranslate()
  const navigation = useNavigation()
  const book = useBook()
  const choosing = useRef(false)

  async function choose(): Promise<void> {
    const today = currentDay()
    const { accounts, everyone } = await book.read((db) => readRoster(db, today))
    const listed = accounts.filter((account) => isListed(account, today))
    if (listed.length === 0) {
      const question = { title: t('workers.emptyTitle'), message: t('workers.emptyMessage'), label: t('workers.add') }
      if (await confirm(question)) navigation.navigate('WorkerForm')
      return
    }
    const options = partition(listed, ({ balancePaise }) => standingOf(balancePaise) === 'due')
      .flat()
      .map((account) => ({
        ...workerRowParts(t, account, everyone, today),
        value: account.worker.id,
        label: account.worker.name,
      }))
    const picked = await pick({ title: t('workers.whoToPay'), options })
    if (!picked) return
    if (openForm) openForm(picked.value)
    else navigation.navigate('PaymentForm', { workerId: picked.value })
  }

  return () => {
    if (choosing.current) return
    choosing.current = true
    choose()
      .catch(() => showToast({ text: t('trouble.cannotOpen'), bad: true }))
      .finally(() => (choosing.current = false))
  }
}
