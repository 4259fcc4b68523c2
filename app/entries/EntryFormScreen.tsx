import type { ReactElement } from 'react'

import type { RouteProps } from '@/app/routes'
import { Button } from '@/components/controls/Button'
import { Segments } from '@/components/controls/Chips'
import { CategoryField } from '@/components/entries/CategoryField'
import { LinkSelector } from '@/components/entries/LinkSelector'
import { kindOptions } from '@/components/entries/options'
import { askWhichCrop } from '@/components/farms/askWhichCrop'
import { DayField } from '@/components/forms/DayField'
import { ChoiceField } from '@/components/forms/Field'
import { FormScreen, PendingScreen } from '@/components/forms/FormScreen'
import { AmountField, NumberField, TextField } from '@/components/forms/TextField'
import { Card } from '@/components/layout/Card'
import { Stack } from '@/components/layout/Layout'
import { Notice } from '@/components/layout/Notice'
import { confirmDelete } from '@/components/overlays/ask'
import { Txt } from '@/components/text/Txt'
import { useChooseWorkerToPay } from '@/components/workers/useChooseWorkerToPay'
import { newId } from '@/device/crypto'
import { dayAt } from '@/domain/days'
import { draftOf } from '@/domain/drafts'
import { blankValues, refit, valuesOf, type EntryValues } from '@/domain/entries/entries'
import { isOldCrop } from '@/domain/farms/crops'
import { formatMoney } from '@/domain/money'
import type { Entry } from '@/domain/schema/entries'
import { SCHEMA } from '@/domain/schema/tables'
import { useForm } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery, useQueryOnce } from '@/hooks/useQuery'
import type { Write } from '@/hooks/useWrite'
import { dayLabel } from '@/i18n/dates'
import { categoryLabel, joined, linkLabel, unitOptions } from '@/i18n/labels'
import { readCategoryFacts } from '@/services/entries/categories'
import { deleteEntry, readEntryStart, saveEntry, type EntryStart } from '@/services/entries/entries'

interface EntryFormProps extends EntryStart, Pick<RouteProps<'EntryForm'>, 'navigation'> {
  initial: () => EntryValues
}

function EntryForm({ directory, categories, entry, initial, navigation }: EntryFormProps): ReactElement {
  const t = useTranslate()
  const form = useForm<EntryValues, Entry>({
    initial,
    labels: {
      amountPaise: t('common.amount'),
      category: t('common.category'),
      date: t('common.date'),
      quantity: t('common.quantity'),
      unit: t('common.unit'),
      note: t('common.note'),
    },
    parse: SCHEMA.transactions.parse,
    draft: (typed) => draftOf('transactions', typed, ['id']),
  })
  const { values } = form
  const facts = useQuery(readCategoryFacts) ?? categories
  const change = (some: Partial<EntryValues>): void => form.set((old) => refit(old, some, facts))

  // The payment takes this form's place, so that the same money cannot be saved as an expense too.
  const payListedWorker = useChooseWorkerToPay((workerId) => {
    const { amountPaise, date, note } = values
    form.abandon()
    navigation.replace('PaymentForm', { workerId, typed: { date, note, ...(amountPaise ? { amountPaise } : null) } })
  })

  async function save(record: Entry): Promise<Write | null> {
    const place = values.appChoseCrop ? await askWhichCrop(t, directory, record, record.date) : {}
    return place && { plan: saveEntry({ ...record, ...place }, new Date()) }
  }

  async function remove(stored: Entry): Promise<Write | null> {
    const name = joined(categoryLabel(t, directory, stored.category), formatMoney(stored.amountPaise))
    const details = joined(name, dayLabel(t, stored.date), linkLabel(t, directory, stored))
    if (!(await confirmDelete(t('common.deleteEntry'), details))) return null
    return { plan: deleteEntry(stored.id), message: t('money.deleted', { entry: name }), undoable: true }
  }

  return (
    <FormScreen
      form={form}
      title={t(`kinds.${values.kind}`)}
      titleControl={
        <Segments
          label={t('money.entry')}
          options={kindOptions(t)}
          value={values.kind}
          onChange={(kind) => change({ kind })}
        />
      }
      actions={
        entry ? [{ label: t('common.delete'), icon: 'delete', onPress: () => form.finish(() => remove(entry)) }] : []
      }
      summary={
        values.category === 'labour' &&
        !entry && (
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
      onSave={() => form.submit(save)}
    >
      <Card>
        <LinkSelector
          directory={directory}
          value={values}
          onChange={(link) => change({ ...link, appChoseCrop: false })}
        />
        {!entry && isOldCrop(directory.cropCycles, values.cropCycleId, values.date) && (
          <Notice title={t('money.oldCrop')} />
        )}
        <AmountField large autoFocus={!entry} {...form.field('amountPaise')} />
        <CategoryField {...form.field('category')} facts={facts} scope={values.scope} kind={values.kind} />
        <DayField {...form.field('date')} />
        <NumberField optional {...form.field('quantity')} />
        {values.quantity !== '' && (
          <ChoiceField
            optional
            {...form.field('unit')}
            options={unitOptions(t, entry?.unit ?? null)}
            onChange={(unit) => form.set({ unit: unit === values.unit ? null : unit })}
          />
        )}
        <TextField optional multiline {...form.field('note')} />
      </Card>
    </FormScreen>
  )
}

export function EntryFormScreen({ route: { params }, navigation }: RouteProps<'EntryForm'>): ReactElement {
  const t = useTranslate()
  const start = useQueryOnce(readEntryStart, params)
  if (!start) return <PendingScreen title={t('money.entry')} record={undefined} />

  const { entry, first } = start
  if (entry) return <EntryForm {...start} navigation={navigation} initial={() => valuesOf(entry)} />
  if ('id' in params || !first) return <PendingScreen title={t('money.entry')} record={null} />

  const blank = (): EntryValues =>
    blankValues({ id: newId(), kind: params.kind, date: dayAt(new Date()), createdAt: new Date().toISOString() }, first)
  return <EntryForm {...start} navigation={navigation} initial={blank} />
}
