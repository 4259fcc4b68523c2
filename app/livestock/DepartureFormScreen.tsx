import type { ReactElement } from 'react'

import type { RouteProps } from '@/app/routes'
import { Segments } from '@/components/controls/Chips'
import { DayField } from '@/components/forms/DayField'
import { FormScreen, PendingScreen } from '@/components/forms/FormScreen'
import { AmountField, NumberField } from '@/components/forms/TextField'
import { Card } from '@/components/layout/Card'
import { Notice } from '@/components/layout/Notice'
import { newId } from '@/device/crypto'
import { draftOf } from '@/domain/drafts'
import { DEPARTURES, parseDeparture, type Departure } from '@/domain/livestock/herd'
import { formatQuantity, parseCount } from '@/domain/numbers'
import type { Animal } from '@/domain/schema/livestock'
import type { FormValues } from '@/domain/schema/parser'
import { useForm } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { useQueryOnce } from '@/hooks/useQuery'
import { animalLabel } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'
import { readAnimalStart, saveDeparture, type AnimalStart } from '@/services/livestock/livestock'
import { currentDay } from '@/store/today'

function countHint(t: Translate, animal: Animal, typed: string): string {
  const going = parseCount(typed)
  const heads = formatQuantity(animal.count)
  if (!going.ok || going.value > animal.count) return t('livestock.outOf', { heads })
  return t('livestock.staying', { heads, staying: formatQuantity(animal.count - going.value) })
}

function DepartureForm({ animal, saleRecorded }: AnimalStart): ReactElement {
  const t = useTranslate()
  const isGroup = animal.count > 1
  const form = useForm<FormValues<Departure>, Departure>({
    initial: () => ({
      animalId: animal.id,
      status: 'sold',
      // Offering the whole flock would let one hurried tap end it.
      count: isGroup ? '' : '1',
      date: currentDay(),
      salePaise: '',
      partId: newId(),
      saleId: newId(),
      createdAt: new Date().toISOString(),
    }),
    labels: {
      status: t('livestock.whatHappened'),
      count: t('livestock.count'),
      salePaise: t('livestock.salePrice'),
      date: t('common.date'),
    },
    parse: (values, source) => parseDeparture(values.status === 'sold' ? values : { ...values, salePaise: '' }, source),
    draft: () => draftOf('animals', animal, ['id']),
  })

  const save = (): Promise<void> => form.submit((departure) => ({ plan: saveDeparture(departure), undoable: true }))

  return (
    <FormScreen
      form={form}
      title={t('livestock.markGone')}
      subtitle={animalLabel(t, animal)}
      accent="terracotta"
      onSave={save}
    >
      <Card>
        <Segments
          {...form.field('status')}
          options={DEPARTURES.map((value) => ({ value, label: t(`livestock.statuses.${value}`) }))}
        />
        {isGroup && (
          <NumberField
            {...form.field('count')}
            label={t(`livestock.howMany.${form.values.status}`)}
            inputMode="numeric"
            hint={countHint(t, animal, form.values.count)}
          />
        )}
        {saleRecorded && <Notice icon="warning" title={t('livestock.saleRecorded')} />}
        {form.values.status === 'sold' && (
          <AmountField optional {...form.field('salePaise')} hint={t('livestock.salePriceHelp')} />
        )}
        <DayField {...form.field('date')} />
      </Card>
    </FormScreen>
  )
}

export function DepartureFormScreen({ route }: RouteProps<'DepartureForm'>): ReactElement {
  const t = useTranslate()
  const start = useQueryOnce(readAnimalStart, route.params.animalId)
  if (!start) return <PendingScreen title={t('livestock.markGone')} accent="terracotta" record={start} />
  return <DepartureForm {...start} />
}
