import type { ReactElement } from 'react'

import { askToDeleteBill } from '@/app/entries/askToDeleteBill'
import { BillFields } from '@/app/entries/BillFields'
import { SharedAmong } from '@/app/entries/ShareFields'
import { useEntryForm } from '@/app/entries/useEntryForm'
import { saveAsEvent, takeBackEvent } from '@/app/livestock/entryEvent'
import type { EventWrite } from '@/app/livestock/eventWrite'
import { HeadsField } from '@/app/livestock/HeadsField'
import type { RouteProps } from '@/app/routes'
import { Button } from '@/components/controls/Button'
import { Segments } from '@/components/controls/Chips'
import { CategoryField } from '@/components/entries/CategoryField'
import { confirmSpot } from '@/components/entries/confirmSpot'
import { LinkSelector } from '@/components/entries/LinkSelector'
import { kindOptions } from '@/components/entries/options'
import { askWhichCrop } from '@/components/farms/askWhichCrop'
import { DayField } from '@/components/forms/DayField'
import { FormScreen } from '@/components/forms/FormScreen'
import { AmountField, TextField } from '@/components/forms/TextField'
import { Card } from '@/components/layout/Card'
import { Later } from '@/components/layout/Later'
import { Stack } from '@/components/layout/Layout'
import { Txt } from '@/components/text/Txt'
import { useChooseWorkerToPay } from '@/components/workers/useChooseWorkerToPay'
import { newId } from '@/device/crypto'
import type { Bill } from '@/domain/entries/bills'
import { isOpen, type EntryValues } from '@/domain/entries/entryValues'
import type { EventQuestion } from '@/domain/livestock/questions'
import { useTranslate } from '@/hooks/useLanguage'
import type { Write } from '@/hooks/useWrite'
import { deleteBill, saveBill, type SpotQuestion } from '@/services/entries/bills'
import { deleteEntry, saveEntryAlone, type EntryStart } from '@/services/entries/entries'

interface EntryFormProps extends Pick<RouteProps<'EntryForm'>, 'navigation'> {
  start: EntryStart
  /** Null for a new one. */
  bill: Bill | null
  /** Only this entry of its bill is corrected. */
  alone?: boolean
  initial: () => EntryValues
}

export function EntryForm({ start, bill, alone = false, initial, navigation }: EntryFormProps): ReactElement {
  const t = useTranslate()
  const { directory, records } = start
  const form = useEntryForm(start, initial, bill?.entry ?? null)
  const { values } = form
  const isShared = isOpen(values, 'shares')

  // The payment takes this form's place, so that the same money cannot be saved as an expense too.
  const payListedWorker = useChooseWorkerToPay((workerId) => {
    const { amountPaise, date, note } = values
    form.abandon()
    navigation.replace('PaymentForm', { workerId, typed: { date, note, ...(amountPaise ? { amountPaise } : null) } })
  })

  const stored = bill?.entry ?? null

  async function savePlain(typed: Bill): Promise<Write<SpotQuestion> | null> {
    if (alone) return { plan: saveEntryAlone(typed.entry) }
    const place =
      values.appChoseCrop && !isShared ? await askWhichCrop(t, directory, typed.entry, typed.entry.date) : {}
    if (!place) return null
    const plan = (confirmed: boolean): ReturnType<typeof saveBill> =>
      saveBill({ ...typed, entry: { ...typed.entry, ...place } }, { now: new Date(), newId, confirmed })
    return { plan: plan(false), ask: async (question) => ((await confirmSpot(t, question)) ? plan(true) : null) }
  }

  const save = (): Promise<void> =>
    form.submit<EventQuestion | SpotQuestion>(async (typed, book) => {
      const write = await saveAsEvent({ t, book, form, navigation, stored }, typed)
      // A plain save asks only its own kind of question.
      return write === 'plain' ? (savePlain(typed) as Promise<EventWrite | null>) : write
    })

  const remove = ({ entry: { id } }: Bill): Promise<void> =>
    form.finish<EventQuestion | SpotQuestion>(async (book) => {
      const write = await takeBackEvent({ t, book, form, navigation, stored })
      if (write !== 'plain') return write
      const plain = await askToDeleteBill(t, directory, records, alone ? deleteEntry(id) : deleteBill(id))
      return plain && { ...plain, ask: undefined }
    })

  return (
    <FormScreen
      dense
      form={form}
      title={t(`kinds.${values.kind}`)}
      titleControl={
        <Segments
          label={t('money.entry')}
          options={kindOptions(t)}
          value={values.kind}
          onChange={(kind) => form.set({ kind })}
        />
      }
      actions={bill ? [{ label: t('common.delete'), icon: 'delete', onPress: () => remove(bill) }] : []}
      summary={
        values.category === 'labour' &&
        !bill && (
          <Stack gap="xs">
            <Txt variant="caption">{t('money.listedWorkerHint')}</Txt>
            <Button
              look="soft"
              accent="teal"
              icon="payment"
              label={t('money.payListedWorker')}
              onPress={payListedWorker}
            />
          </Stack>
        )
      }
      onSave={save}
    >
      <Stack gap="xs">
        {isShared ? (
          <SharedAmong count={values.shares.length} />
        ) : (
          <LinkSelector
            directory={directory}
            value={values}
            onChange={(link) => form.set({ ...link, appChoseCrop: false })}
          />
        )}
        <AmountField
          large
          unlabelled
          placeholder={t('common.amount')}
          autoFocus={!bill}
          {...form.field('amountPaise')}
        />
        <CategoryField {...form.field('category')} facts={form.facts} scope={values.scope} kind={values.kind} />
      </Stack>
      <Later>
        <HeadsField form={form} stored={stored} />
        <BillFields form={form} directory={directory} alone={alone} />
        <Card>
          <DayField {...form.field('date')} />
          <TextField optional multiline {...form.field('note')} />
        </Card>
      </Later>
    </FormScreen>
  )
}
