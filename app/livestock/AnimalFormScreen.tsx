import type { ReactElement } from 'react'

import type { RouteProps } from '@/app/routes'
import { askToDelete } from '@/components/forms/askToDelete'
import { DayField } from '@/components/forms/DayField'
import { ChoiceField } from '@/components/forms/Field'
import { FormScreen, PendingScreen } from '@/components/forms/FormScreen'
import { SwitchField } from '@/components/forms/SwitchField'
import { AmountField, NumberField, TextField } from '@/components/forms/TextField'
import { SPECIES_LOOKS } from '@/components/icons/looks'
import { Card } from '@/components/layout/Card'
import { explain } from '@/components/overlays/ask'
import { Txt } from '@/components/text/Txt'
import { newId } from '@/device/crypto'
import { ANIMAL_STATUSES, SEXES, SPECIES, type AnimalStatus } from '@/domain/choices'
import { purchaseDay } from '@/domain/livestock/herd'
import { amountText } from '@/domain/money'
import type { Animal } from '@/domain/schema/livestock'
import type { FormValues } from '@/domain/schema/parser'
import { SCHEMA } from '@/domain/schema/tables'
import { useForm } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { useQueryOnce } from '@/hooks/useQuery'
import { dayLabel } from '@/i18n/dates'
import { animalLabel } from '@/i18n/labels'
import { readAnimalStart, saveAnimal, type AnimalStart } from '@/services/livestock/livestock'
import { useToday } from '@/store/today'

type Values = FormValues<Animal> & { recordPurchase: boolean }
type Navigation = Pick<RouteProps<'AnimalForm'>, 'navigation'>

function startingValues(animal: Animal | undefined): Values {
  const start = animal ?? {
    id: newId(),
    species: 'cow',
    name: null,
    tag: null,
    count: 1,
    breed: null,
    sex: 'unknown',
    acquiredDate: null,
    purchasePaise: null,
    status: 'active',
    statusDate: null,
    notes: null,
  }
  return { ...start, count: String(start.count), purchasePaise: amountText(start.purchasePaise), recordPurchase: false }
}

function AnimalForm({ animal, purchaseRecorded, navigation }: Navigation & Partial<AnimalStart>): ReactElement {
  const t = useTranslate()
  const today = useToday()
  const form = useForm<Values, Animal>({
    initial: () => startingValues(animal),
    labels: {
      species: t('livestock.species'),
      name: t('common.name'),
      tag: t('livestock.tag'),
      count: t('livestock.count'),
      breed: t('livestock.breed'),
      sex: t('livestock.sex'),
      acquiredDate: t('livestock.acquiredDate'),
      purchasePaise: t('livestock.price'),
      recordPurchase: t('livestock.recordPurchase'),
      status: t('common.status'),
      statusDate: t('common.date'),
      notes: t('common.note'),
    },
    parse: SCHEMA.animals.parse,
  })
  const { status, statusDate, purchasePaise, recordPurchase } = form.values
  const boughtOn = purchaseDay(form.values, today)

  const goneHelp = animal && animal.status !== 'active' ? t('livestock.goneCountHelp') : undefined

  function changeStatus(next: AnimalStatus): void {
    form.set({ status: next, statusDate: next === 'active' ? null : (statusDate ?? today) })
  }

  const save = (): Promise<void> =>
    form.submit((record) => {
      const purchase = { id: newId(), date: boughtOn, createdAt: new Date().toISOString() }
      return { plan: saveAnimal(record, recordPurchase ? purchase : null) }
    })

  const remove = (stored: Animal): Promise<void> =>
    form.finish(async (book) => {
      const title = t('common.deleteNamed', { name: animalLabel(t, stored) })
      const plan = await askToDelete(book, { table: 'animals', id: stored.id, title, message: goneHelp })
      if (plan === 'inUse') return explain(t('livestock.cannotDelete'), t('livestock.inUse'))
      // The animal's own page lies beneath this form, and goes with it.
      return plan && { plan, message: t('livestock.deleted'), undoable: true, next: () => navigation.popToTop() }
    })

  return (
    <FormScreen
      form={form}
      title={t(animal ? 'livestock.edit' : 'livestock.new')}
      accent="terracotta"
      actions={animal ? [{ label: t('common.delete'), icon: 'delete', onPress: () => remove(animal) }] : undefined}
      onSave={save}
    >
      <Card>
        <ChoiceField
          {...form.field('species')}
          options={SPECIES.map((value) => ({ value, label: t(`species.${value}`), ...SPECIES_LOOKS[value] }))}
        />
        <TextField optional {...form.field('name')} />
        <NumberField {...form.field('count')} inputMode="numeric" hint={goneHelp ?? t('livestock.countHelp')} />
        <TextField optional autoCapitalize="characters" {...form.field('tag')} />
        <TextField optional {...form.field('breed')} />
        <ChoiceField
          {...form.field('sex')}
          options={SEXES.map((value) => ({ value, label: t(`livestock.sexes.${value}`) }))}
        />
      </Card>
      <Card>
        <DayField {...form.field('acquiredDate')} onClear={() => form.set({ acquiredDate: null })} />
        <AmountField optional {...form.field('purchasePaise')} />
        {purchaseRecorded && <Txt variant="caption">{t('livestock.purchaseRecorded')}</Txt>}
        {!purchaseRecorded && purchasePaise.trim() !== '' && (
          <SwitchField
            {...form.field('recordPurchase')}
            hint={t('livestock.recordPurchaseHelp', { date: dayLabel(t, boughtOn) })}
          />
        )}
      </Card>
      <Card>
        <ChoiceField
          {...form.field('status')}
          onChange={changeStatus}
          options={ANIMAL_STATUSES.map((value) => ({ value, label: t(`livestock.statuses.${value}`) }))}
        />
        {(status !== 'active' || statusDate !== null) && <DayField {...form.field('statusDate')} />}
        <TextField optional multiline {...form.field('notes')} />
      </Card>
    </FormScreen>
  )
}

function SavedAnimalForm({ id, navigation }: Navigation & { id: string }): ReactElement {
  const t = useTranslate()
  const start = useQueryOnce(readAnimalStart, id)
  if (!start) return <PendingScreen title={t('livestock.edit')} accent="terracotta" record={start} />
  return <AnimalForm {...start} navigation={navigation} />
}

export function AnimalFormScreen({ route, navigation }: RouteProps<'AnimalForm'>): ReactElement {
  const id = route.params?.id
  return id ? <SavedAnimalForm id={id} navigation={navigation} /> : <AnimalForm navigation={navigation} />
}
