import type { ReactElement } from 'react'

import { eventWrite } from '@/app/livestock/eventWrite'
import { PurchaseFields } from '@/app/livestock/PurchaseFields'
import type { RouteProps } from '@/app/routes'
import { spotLabel } from '@/components/entries/CreditFields'
import { askToDelete } from '@/components/forms/askToDelete'
import { DayField } from '@/components/forms/DayField'
import { ChoiceField } from '@/components/forms/Field'
import { FormScreen, PendingScreen } from '@/components/forms/FormScreen'
import { NumberField, TextField } from '@/components/forms/TextField'
import { SPECIES_LOOKS } from '@/components/icons/looks'
import { Card } from '@/components/layout/Card'
import { explain } from '@/components/overlays/ask'
import { newId } from '@/device/crypto'
import { ANIMAL_STATUSES, SEXES, SPECIES, type AnimalStatus } from '@/domain/choices'
import {
  animalDraft,
  animalValues,
  parseAnimal,
  recordsPurchase,
  type AnimalValues,
} from '@/domain/livestock/animalForm'
import type { CreditTerms } from '@/domain/livestock/credit'
import { eventEntries, recordIds } from '@/domain/livestock/history'
import { purchaseDay } from '@/domain/livestock/profile'
import type { Animal } from '@/domain/schema/livestock'
import { useForm } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { useQueryOnce } from '@/hooks/useQuery'
import { animalLabel } from '@/i18n/labels'
import { readAnimalStart, saveAnimal, type AnimalStart } from '@/services/livestock/animals'
import { useToday } from '@/store/today'

interface AnimalFormProps extends Pick<RouteProps<'AnimalForm'>, 'navigation'> {
  /** Missing for a new animal. */
  start?: AnimalStart
  /** What was already typed for it as an expense. */
  typed?: Partial<AnimalValues>
}

function AnimalForm({ start, typed, navigation }: AnimalFormProps): ReactElement {
  const t = useTranslate()
  const today = useToday()
  const { history = null, bill = null } = start ?? {}
  const form = useForm<AnimalValues, Animal & CreditTerms>({
    initial: () => ({ ...animalValues(history, bill, newId), ...typed }),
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
      spotPaise: spotLabel(t, 'expense'),
      status: t('common.status'),
      statusDate: t('common.date'),
      notes: t('common.note'),
    },
    parse: parseAnimal,
    draft: ({ id, partyId }) => animalDraft(id, partyId),
    isDirty: typed && (() => true),
  })
  const { status, statusDate, purchaseId } = form.values
  const hasParts = history !== null && recordIds(history).length > 1

  function changeStatus(next: AnimalStatus): void {
    form.set({ status: next, statusDate: next === 'active' ? null : (statusDate ?? today) })
  }

  const save = (): Promise<void> =>
    form.submit(({ partyId, spot, ...animal }) => {
      const date = purchaseDay(animal, today)
      const purchase = recordsPurchase(form.values)
        ? { id: purchaseId, date, partyId, spot, createdAt: new Date().toISOString() }
        : null
      const movesMoney = history !== null && eventEntries(history).length > 0
      return { ...eventWrite(t, (saving) => saveAnimal(animal, purchase, saving)), undoable: movesMoney }
    })

  const remove = (stored: Animal): Promise<void> =>
    form.finish(async (book) => {
      if (hasParts) return explain(t('livestock.cannotDelete'), t('livestock.hasParts'))
      const title = t('common.deleteNamed', { name: animalLabel(t, stored) })
      const plan = await askToDelete(book, { table: 'animals', id: stored.id, title })
      if (plan === 'inUse') return explain(t('livestock.cannotDelete'), t('livestock.inUse'))
      // The animal's own page lies beneath this form, and goes with it.
      return plan && { plan, message: t('livestock.deleted'), undoable: true, next: () => navigation.popToTop() }
    })

  return (
    <FormScreen
      form={form}
      title={t(history ? 'livestock.edit' : 'livestock.new')}
      accent="terracotta"
      actions={
        history ? [{ label: t('common.delete'), icon: 'delete', onPress: () => remove(history.animal) }] : undefined
      }
      onSave={save}
    >
      <Card>
        <ChoiceField
          {...form.field('species')}
          options={SPECIES.map((value) => ({ value, label: t(`species.${value}`), ...SPECIES_LOOKS[value] }))}
        />
        <TextField optional {...form.field('name')} />
        <NumberField
          {...form.field('count')}
          inputMode="numeric"
          hint={t(hasParts ? 'livestock.countAfterParts' : 'livestock.countHelp')}
        />
        <TextField optional autoCapitalize="characters" {...form.field('tag')} />
        <TextField optional {...form.field('breed')} />
        <ChoiceField
          {...form.field('sex')}
          options={SEXES.map((value) => ({ value, label: t(`livestock.sexes.${value}`) }))}
        />
      </Card>
      <PurchaseFields form={form} isRecorded={bill !== null} />
      <Card>
        <ChoiceField
          {...form.field('status')}
          onChange={changeStatus}
          options={ANIMAL_STATUSES.map((value) => ({ value, label: t(`livestock.statuses.${value}`) }))}
        />
        {status !== 'active' && <DayField {...form.field('statusDate')} />}
        <TextField optional multiline {...form.field('notes')} />
      </Card>
    </FormScreen>
  )
}

function SavedAnimalForm({ id, navigation }: Pick<AnimalFormProps, 'navigation'> & { id: string }): ReactElement {
  const t = useTranslate()
  const start = useQueryOnce(readAnimalStart, id)
  if (!start) return <PendingScreen title={t('livestock.edit')} accent="terracotta" record={start} />
  return <AnimalForm start={start} navigation={navigation} />
}

export function AnimalFormScreen({ route, navigation }: RouteProps<'AnimalForm'>): ReactElement {
  const { id, typed } = route.params ?? {}
  return id ? <SavedAnimalForm id={id} navigation={navigation} /> : <AnimalForm typed={typed} navigation={navigation} />
}
