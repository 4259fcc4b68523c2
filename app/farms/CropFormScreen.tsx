import { StackActions, useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'

import type { RouteProps } from '@/app/routes'
import { Chips } from '@/components/controls/Chips'
import { askToDelete } from '@/components/forms/askToDelete'
import { DayField } from '@/components/forms/DayField'
import { ChoiceField } from '@/components/forms/Field'
import { FormScreen, PendingScreen } from '@/components/forms/FormScreen'
import { NumberField, TextField } from '@/components/forms/TextField'
import { Card } from '@/components/layout/Card'
import { explain } from '@/components/overlays/ask'
import { newId } from '@/device/crypto'
import { AREA_UNITS, CROP_STATUSES, SEASONS, YIELD_UNITS, type Season } from '@/domain/choices'
import type { Day } from '@/domain/days'
import { draftOf } from '@/domain/drafts'
import type { MissingCrop } from '@/domain/farms/compare'
import { likelyYear } from '@/domain/farms/crops'
import { nameMatches } from '@/domain/names'
import { parseCount, quantityText } from '@/domain/numbers'
import { seasonAt } from '@/domain/periods'
import type { CropCycle } from '@/domain/schema/farms'
import type { FormValues } from '@/domain/schema/parser'
import { SCHEMA } from '@/domain/schema/tables'
import { useForm, type FieldProps } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { useQueryOnce } from '@/hooks/useQuery'
import { seasonLabel } from '@/i18n/dates'
import { farmLabel } from '@/i18n/labels'
import { readCropStart, saveCrop, type CropStart } from '@/services/farms/farms'
import { currentDay } from '@/store/today'

const MOST_NAMES = 6

type CropFormProps = CropStart & { like?: MissingCrop }

function startingValues({ farm, cycle, like }: CropFormProps, today: Day): FormValues<CropCycle> {
  const start = cycle ?? {
    id: newId(),
    farmId: farm.id,
    crop: '',
    variety: null,
    ...seasonAt(today),
    area: null,
    areaUnit: null,
    sowingDate: null,
    expectedYield: null,
    actualYield: null,
    yieldUnit: 'quintal',
    status: 'growing',
    ...like,
  }
  return {
    ...start,
    year: String(start.year),
    area: quantityText(start.area),
    areaUnit: start.areaUnit ?? farm.areaUnit,
    expectedYield: quantityText(start.expectedYield),
    actualYield: quantityText(start.actualYield),
  }
}

/** Compare matches crops by name, so a name that was used before is one tap away. */
function EarlierNames({ names, value, onChange }: FieldProps<string> & { names: string[] }): ReactElement | null {
  const t = useTranslate()
  const offered = names.filter((name) => name !== value && nameMatches(name, value)).slice(0, MOST_NAMES)
  if (offered.length === 0) return null
  return (
    <Chips
      label={t('farms.grownBefore')}
      options={offered.map((name) => ({ value: name, label: name }))}
      value={value}
      onChange={onChange}
    />
  )
}

function CropForm(start: CropFormProps): ReactElement {
  const { farm, cycle, earlierNames } = start
  const t = useTranslate()
  const navigation = useNavigation()
  const form = useForm<FormValues<CropCycle>, CropCycle>({
    initial: () => startingValues(start, currentDay()),
    labels: {
      crop: t('common.crop'),
      variety: t('farms.variety'),
      season: t('periods.season'),
      year: t('periods.year'),
      status: t('common.status'),
      area: t('farms.cropArea'),
      areaUnit: t('farms.cropAreaUnit'),
      sowingDate: t('farms.sowingDate'),
      expectedYield: t('farms.expectedYield'),
      actualYield: t('farms.actualYield'),
      yieldUnit: t('farms.yieldUnit'),
    },
    parse: SCHEMA.cropCycles.parse,
    draft: (values) => draftOf('cropCycles', values, ['id', 'farmId']),
  })
  const year = parseCount(form.values.year)
  const [yearChosen, setYearChosen] = useState(Boolean(cycle ?? start.like) || form.fromDraft)

  function changeSeason(season: Season): void {
    form.set(yearChosen ? { season } : { season, year: String(likelyYear(season, currentDay())) })
  }

  function changeYear(typed: string): void {
    setYearChosen(true)
    form.set({ year: typed })
  }

  const save = (): Promise<void> => form.submit((record) => ({ plan: saveCrop(record) }))

  // The crop's own page lies beneath this form, and goes with it.
  const leaveCrop = (): void => navigation.dispatch(StackActions.pop(2))

  const remove = ({ id, crop }: CropCycle): Promise<void> =>
    form.finish(async (book) => {
      const plan = await askToDelete(book, { table: 'cropCycles', id, title: t('common.deleteNamed', { name: crop }) })
      if (plan === 'inUse') return explain(t('farms.cannotDeleteCrop'), t('farms.cropInUse'))
      return plan && { plan, message: t('farms.cropDeleted'), undoable: true, next: leaveCrop }
    })

  return (
    <FormScreen
      form={form}
      title={t(cycle ? 'farms.editCrop' : 'farms.newCrop')}
      subtitle={farmLabel(t, farm, start.farms)}
      actions={cycle ? [{ label: t('common.delete'), icon: 'delete', onPress: () => remove(cycle) }] : undefined}
      onSave={save}
    >
      <Card>
        <TextField autoFocus={earlierNames.length === 0} placeholder={t('farms.cropExample')} {...form.field('crop')} />
        <EarlierNames names={earlierNames} {...form.field('crop')} />
        <TextField optional {...form.field('variety')} />
        <ChoiceField
          {...form.field('season')}
          onChange={changeSeason}
          options={SEASONS.map((value) => ({ value, label: t(`seasons.${value}`) }))}
        />
        <TextField
          {...form.field('year')}
          onChange={changeYear}
          inputMode="numeric"
          selectTextOnFocus
          hint={year.ok ? seasonLabel(t, { season: form.values.season, year: year.value }) : undefined}
        />
        <ChoiceField
          {...form.field('status')}
          options={CROP_STATUSES.map((value) => ({ value, label: t(`farms.statuses.${value}`) }))}
        />
        <DayField {...form.field('sowingDate')} onClear={() => form.set({ sowingDate: null })} />
      </Card>
      <Card>
        <NumberField optional {...form.field('expectedYield')} />
        <NumberField optional {...form.field('actualYield')} />
        <ChoiceField
          {...form.field('yieldUnit')}
          options={YIELD_UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
        />
      </Card>
      <Card>
        <NumberField optional {...form.field('area')} hint={t('farms.cropAreaHint')} />
        {form.values.area.trim() !== '' && (
          <ChoiceField
            {...form.field('areaUnit')}
            options={AREA_UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
          />
        )}
      </Card>
    </FormScreen>
  )
}

export function CropFormScreen({ route }: RouteProps<'CropForm'>): ReactElement {
  const t = useTranslate()
  const start = useQueryOnce(readCropStart, route.params)
  return start ? <CropForm {...route.params} {...start} /> : <PendingScreen title={t('common.crop')} record={start} />
}
