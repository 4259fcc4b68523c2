import type { ReactElement } from 'react'

import type { RouteProps } from '@/app/routes'
import { askToDelete } from '@/components/forms/askToDelete'
import { ChoiceField } from '@/components/forms/Field'
import { FormScreen, PendingScreen } from '@/components/forms/FormScreen'
import { SwitchField } from '@/components/forms/SwitchField'
import { NumberField, TextField } from '@/components/forms/TextField'
import { Card } from '@/components/layout/Card'
import { confirm, explain } from '@/components/overlays/ask'
import { newId } from '@/device/crypto'
import { AREA_UNITS } from '@/domain/choices'
import { quantityText } from '@/domain/numbers'
import type { Farm } from '@/domain/schema/farms'
import type { FormValues } from '@/domain/schema/parser'
import { SCHEMA } from '@/domain/schema/tables'
import { useForm } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { useQueryOnce } from '@/hooks/useQuery'
import type { Write } from '@/hooks/useWrite'
import type { Translate } from '@/i18n/translator'
import type { Book } from '@/services/book'
import { readFarm, saveFarm, setFarmArchived } from '@/services/farms/farms'

type Navigation = Pick<RouteProps<'FarmForm'>, 'navigation'>

function startingValues(farm: Farm | null): FormValues<Farm> {
  if (farm) return { ...farm, area: quantityText(farm.area) }
  const createdAt = new Date().toISOString()
  return { id: newId(), name: '', area: '', areaUnit: 'acre', note: null, archived: false, createdAt }
}

async function offerArchiving(t: Translate, farm: Farm): Promise<Write | null> {
  const title = t('farms.cannotDelete')
  if (farm.archived) return explain(title, t('farms.inUse'))
  const message = `${t('farms.inUse')}\n\n${t('farms.archiveHelp')}`
  if (!(await confirm({ title, message, label: t('farms.archive') }))) return null
  return {
    message: t('farms.archivedNamed', { name: farm.name }),
    plan: setFarmArchived(farm.id, true),
    undoable: true,
  }
}

async function deleteOrArchive(t: Translate, book: Book, farm: Farm): Promise<Write | null> {
  const title = t('common.deleteNamed', { name: farm.name })
  const plan = await askToDelete(book, { table: 'farms', id: farm.id, title, message: t('farms.deleteHelp') })
  return plan === 'inUse' ? offerArchiving(t, farm) : plan && { plan, message: t('farms.deleted'), undoable: true }
}

function FarmForm({ farm, navigation }: Navigation & { farm: Farm | null }): ReactElement {
  const t = useTranslate()
  const form = useForm<FormValues<Farm>, Farm>({
    initial: () => startingValues(farm),
    labels: {
      name: t('common.name'),
      area: t('farms.area'),
      areaUnit: t('common.unit'),
      note: t('farms.location'),
      archived: t('farms.archive'),
    },
    parse: SCHEMA.farms.parse,
  })

  const save = (): Promise<void> =>
    form.submit((record) => ({
      plan: saveFarm(record),
      next: farm ? undefined : () => navigation.replace('Farm', { id: record.id }),
    }))

  const remove = (stored: Farm): Promise<void> =>
    form.finish(async (book) => {
      const write = await deleteOrArchive(t, book, stored)
      // The farm's own page lies beneath this form, and goes with it.
      return write && { ...write, next: () => navigation.popToTop() }
    })

  return (
    <FormScreen
      form={form}
      title={t(farm ? 'farms.edit' : 'farms.new')}
      actions={farm ? [{ label: t('common.delete'), icon: 'delete', onPress: () => remove(farm) }] : undefined}
      onSave={save}
    >
      <Card>
        <TextField autoFocus={!farm} placeholder={t('farms.nameExample')} {...form.field('name')} />
        <NumberField {...form.field('area')} />
        <ChoiceField
          {...form.field('areaUnit')}
          options={AREA_UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
        />
        <TextField optional multiline {...form.field('note')} />
        {farm && <SwitchField {...form.field('archived')} hint={t('farms.archiveHelp')} />}
      </Card>
    </FormScreen>
  )
}

function SavedFarmForm({ id, navigation }: Navigation & { id: string }): ReactElement {
  const t = useTranslate()
  const farm = useQueryOnce(readFarm, id)
  return farm ? (
    <FarmForm farm={farm} navigation={navigation} />
  ) : (
    <PendingScreen title={t('farms.edit')} record={farm} />
  )
}

export function FarmFormScreen({ route, navigation }: RouteProps<'FarmForm'>): ReactElement {
  const id = route.params?.id
  return id ? <SavedFarmForm id={id} navigation={navigation} /> : <FarmForm farm={null} navigation={navigation} />
}
