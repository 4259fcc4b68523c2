import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native'
import { memo, useSyncExternalStore, type ReactElement } from 'react'

import type { Routes } from '@/app/routes'
import { confirmDiscard, draftTitle, useDraftCaption } from '@/components/forms/draftWords'
import { Notice } from '@/components/layout/Notice'
import { ENTRY_KINDS, isOneOf } from '@/domain/choices'
import { formatMoney, parseAmount } from '@/domain/money'
import { shownName } from '@/domain/names'
import { useAction, type Done } from '@/hooks/useAction'
import { useBook } from '@/hooks/useBook'
import type { DraftRoute } from '@/hooks/useDraft'
import { useTranslate } from '@/hooks/useLanguage'
import { joined } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'
import type { Book } from '@/services/book'

/** The fields by which a farmer knows a draft again, in the forms that have them. */
interface Glimpse {
  kind?: unknown
  amountPaise?: unknown
  name?: string | null
  crop?: string
}

function formName(t: Translate, screen: keyof Routes, { kind }: Glimpse): string {
  if (isOneOf(ENTRY_KINDS, kind)) return t(`kinds.${kind}`)
  if (screen === 'FarmForm') return t('common.farm')
  if (screen === 'CropForm') return t('common.crop')
  if (screen === 'AnimalForm') return t('livestock.species')
  if (screen === 'DepartureForm') return t('livestock.gone')
  if (screen === 'Attendance' || screen === 'MarkForm') return t('common.attendance')
  if (screen === 'WorkerForm' || screen === 'EarlierRateForm') return t('attendance.sheet.worker')
  if (screen === 'PayDay') return t('workers.payDay.title')
  if (screen === 'PartyForm') return t('parties.party')
  return screen === 'PaymentForm' || screen === 'PartyPaymentForm' ? t('common.payment') : t('common.ledger')
}

function UnfinishedForm({ draftKey, json }: { draftKey: string; json: string }): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const run = useAction()
  const [screen, params]: DraftRoute = JSON.parse(draftKey)
  const values: Glimpse = JSON.parse(json)
  const amount = parseAmount(typeof values.amountPaise === 'string' ? values.amountPaise : '')
  const caption = useDraftCaption(params, values)
  const name = shownName(values.name ?? values.crop ?? '')
  const form = joined(
    formName(t, screen as keyof Routes, values),
    name,
    amount.ok && formatMoney(amount.paise),
    caption,
  )

  async function discard(book: Book): Promise<Done | null> {
    if (!(await confirmDiscard(t, params))) return null
    await book.keepDraft(draftKey, null)
    return { message: t('home.discarded') }
  }

  return (
    <Notice
      testID="draft"
      icon="edit"
      title={draftTitle(t, params)}
      message={form}
      actions={[
        {
          label: t('home.continue'),
          onPress: () => navigation.dispatch(CommonActions.navigate(screen, params ?? undefined)),
        },
        { label: t('home.discard'), onPress: () => run(discard) },
      ]}
    />
  )
}

/** One notice for each form that was left half filled when the app was killed. */
export const DraftNotices = memo(function DraftNotices(): ReactElement[] {
  const book = useBook()
  // While a form lies over Home, the draft that it keeps writing is no news.
  const isShown = useIsFocused()
  const drafts = useSyncExternalStore(book.subscribe, () => (isShown ? book.drafts() : null))
  return [...(drafts ?? [])].map(([key, { json }]) => <UnfinishedForm key={key} draftKey={key} json={json} />)
})
