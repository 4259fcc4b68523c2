import type { ReactElement } from 'react'

import type { RouteProps } from '@/app/routes'
import { askToDelete } from '@/components/forms/askToDelete'
import { ChoiceField } from '@/components/forms/Field'
import { FormScreen, PendingScreen } from '@/components/forms/FormScreen'
import { SwitchField } from '@/components/forms/SwitchField'
import { NumberField, TextField } from '@/components/forms/TextField'
import { Card } from '@/components/layout/Card'
import { Notice } from '@/components/layout/Notice'
import { confirm, explain } from '@/components/overlays/ask'
import { newId } from '@/device/crypto'
import { AREA_UNITS } from '@/domain/choices'
import { draftOf } from '@/domain/drafts'
import { farmsNamed } from '@/domain/farms/namesakes'
import { quantityText } from '@/domain/numbers'
import type { Farm } from '@/domain/schema/farms'
import type { FormValues } from '@/domain/schema/parser'
import { SCHEMA } from '@/domain/schema/tables'
import { useForm } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { useQueryOnce } from '@/hooks/useQuery'
import { farmLabel, joined, ownFarmHint } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'
import { readAllFarms, saveFarm } from '@/services/farms/farms'

type Navigation = Pick<RouteProps<'FarmForm'>, 'navigation'>

const NAMESAKES_SHOWN = 3

function startingValues(farm: Farm | null): FormValues<Farm> {
  if (farm) return { ...farm, area: quantityText(farm.area) }
  const createdAt = new Date().toISOString()
  return { id: newId(), name: '', area: '', areaUnit: 'acre', note: null, archived: false, createdAt }
}

async function confirmArchiving(t: Translate, farm: Farm): Promise<boolean> {
  const title = t('farms.cannotDelete')
  if (farm.archived) return Boolean(await explain(title, t('farms.inUse')))
  return confirm({ title, message: `${t('farms.inUse')}\n\n${t('farms.archiveHelp')}`, label: t('farms.archive') })
}

function NamesakeNotice({ namesakes }: { namesakes: readonly Farm[] }): ReactElement {
  const t = useTranslate()
  const lines = namesakes.slice(-NAMESAKES_SHOWN).map((farm) => joined(farm.name, ownFarmHint(t, farm)))
  return <Notice testID="namesakes" title={t('farms.namesake')} message={lines.join('\n')} />
}

function FarmForm({
  farm,
  farms,
  navigation,
}: Navigation & { farm: Farm | null; farms: readonly Farm[] }): ReactElement {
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
    draft: (values) => draftOf('farms', values, ['id']),
  })

  const save = (): Promise<void> =>
    form.submit((record) => ({
      plan: saveFarm(record),
      next: farm ? undefined : () => navigation.replace('Farm', { id: record.id }),
    }))

  // The farm's own page lies beneath this form, and goes with it.
  const next = (): void => navigation.popToTop()

  const archiveAsTyped = (): Promise<void> =>
    form.submit((record) => ({
      plan: saveFarm({ ...record, archived: true }),
      message: t('farms.archivedNamed', { name: record.name }),
      undoable: true,
      next,
    }))

  async function remove(stored: Farm): Promise<void> {
    let archives = false
    await form.finish(async (book) => {
      const title = t('common.deleteNamed', { name: farmLabel(t, stored, farms) })
      const plan = await askToDelete(book, { table: 'farms', id: stored.id, title, message: t('farms.deleteHelp') })
      if (plan !== 'inUse') return plan && { plan, message: t('farms.deleted'), undoable: true, next }
      archives = await confirmArchiving(t, stored)
      return null
    })
    if (archives) await archiveAsTyped()
  }

  const namesakes = farmsNamed(farms, form.values).filter(({ id }) => id !== form.values.id)

  return (
    <FormScreen
      form={form}
      title={t(farm ? 'farms.edit' : 'farms.new')}
      actions={farm ? [{ label: t('common.delete'), icon: 'delete', onPress: () => remove(farm) }] : undefined}
      onSave={save}
    >
      <Card>
        <TextField autoFocus={!farm} placeholder={t('farms.nameExample')} {...form.field('name')} />
        {namesakes.length > 0 && <NamesakeNotice namesakes={namesakes} />}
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

export function FarmFormScreen({ route, navigation }: RouteProps<'FarmForm'>): ReactElement {
  const t = useTranslate()
  const id = route.params?.id
  const farms = useQueryOnce(readAllFarms)
  const farm = farms?.find((one) => one.id === id) ?? null
  if (farms && (farm || !id)) return <FarmForm farm={farm} farms={farms} navigation={navigation} />
  return <PendingScreen title={t(id ? 'farms.edit' : 'farms.new')} record={farms && null} />
}
