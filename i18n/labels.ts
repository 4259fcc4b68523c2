import { AREA_UNITS, isOneOf, QUANTITY_UNITS, SEEDED_CATEGORIES, SEEDED_WORK, type Category } from '@/domain/choices'
import type { Day } from '@/domain/days'
import { cropsNamed, farmsNamed } from '@/domain/farms/namesakes'
import { nameKey, shownName } from '@/domain/names'
import { formatQuantity } from '@/domain/numbers'
import { seasonAt } from '@/domain/periods'
import type { Link } from '@/domain/schema/entries'
import type { EntryCategory } from '@/domain/schema/entryCategories'
import type { CropCycle, Farm, Place } from '@/domain/schema/farms'
import type { Animal } from '@/domain/schema/livestock'
import type { WorkCategory } from '@/domain/schema/workCategories'
import { PERSON } from '@/domain/work/labour'
import { seasonLabel } from '@/i18n/dates'
import type { Translate } from '@/i18n/translator'

/** Sets labels side by side, leaving out the missing ones. It is for lists of facts, never for a sentence. */
export function joined(...labels: (string | null | undefined | false)[]): string {
  return labels.filter(Boolean).join(' · ')
}

/** A seeded category follows the language until it is renamed. */
export function workLabel(t: Translate, { id, name, renamed }: WorkCategory): string {
  const seededId = id as keyof typeof SEEDED_WORK
  return SEEDED_WORK[seededId] === name && !renamed ? t(`seededWork.${seededId}`) : name
}

/** A unit from a backup can be any text, and sums by unit come from SQL as it is stored. */
export function unitLabel(t: Translate, unit: string): string {
  if (unit === PERSON) return t('attendance.gang.people')
  return isOneOf([...QUANTITY_UNITS, ...AREA_UNITS], unit) ? t(`units.${unit}`) : shownName(unit)
}

/** The usual units, and a record's `own` if a backup brought another. */
export function unitOptions(t: Translate, own: string | null): { value: string; label: string }[] {
  const units = new Set([...QUANTITY_UNITS, ...(own === null ? [] : [own])])
  return [...units].map((value) => ({ value, label: unitLabel(t, value) }))
}

/** 42 kg */
export function quantityLabel(t: Translate, quantity: number, unit: string | null): string {
  if (unit === PERSON) return t('attendance.sheet.people', { count: quantity, heads: formatQuantity(quantity) })
  return unit ? `${formatQuantity(quantity)} ${unitLabel(t, unit)}` : formatQuantity(quantity)
}

/** 3.5 days */
export function daysLabel(t: Translate, days: number): string {
  return t('common.days', { count: days, days: formatQuantity(days) })
}

/** Soybean · JS 335 · Kharif 2025 */
export const cropLabel = (t: Translate, cycle: CropCycle): string =>
  joined(cycle.crop, cycle.variety, seasonLabel(t, cycle))

export const animalLabel = (t: Translate, animal: Animal): string =>
  joined(animal.name, animal.tag) || t(`species.${animal.species}`)

/** The records that others name by id. */
export interface Directory {
  farms: readonly Farm[]
  cropCycles: readonly CropCycle[]
  animals: readonly Animal[]
  workCategories: readonly WorkCategory[]
  entryCategories: readonly EntryCategory[]
}

function find<Row extends { id: string }>(rows: readonly Row[], id: string | null): Row | undefined {
  return id === null ? undefined : rows.find((row) => row.id === id)
}

/** A seeded category follows the language, and the farmer's own has the name that it was given. */
export function categoryLabel(
  t: Translate,
  { entryCategories }: Pick<Directory, 'entryCategories'>,
  category: Category,
): string {
  return isOneOf(SEEDED_CATEGORIES, category)
    ? t(`categories.${category}`)
    : (find(entryCategories, category)?.name ?? '')
}

/** "No. 2", by the order of adding, for one of several that nothing else tells apart. */
function numberAmong(t: Translate, alike: readonly { id: string }[], id: string): string | false {
  return alike.length > 1 && t('workers.number', { number: alike.findIndex((one) => one.id === id) + 1 })
}

/** Where the farm is, else its area. */
export function ownFarmHint(t: Translate, { note, area, areaUnit }: Farm): string {
  return note ? shownName(note) : quantityLabel(t, area, areaUnit)
}

/** What tells a farm from others of its name; empty when there are none. */
function farmHint(t: Translate, farm: Farm, farms: readonly Farm[]): string {
  const namesakes = farmsNamed(farms, farm)
  if (namesakes.length < 2) return ''
  const hint = ownFarmHint(t, farm)
  const alike = namesakes.filter((other) => ownFarmHint(t, other) === hint)
  return joined(hint, numberAmong(t, alike, farm.id))
}

export const farmLabel = (t: Translate, farm: Farm, farms: readonly Farm[]): string =>
  joined(farm.name, farmHint(t, farm, farms))

/** The farm's area, and for a namesake what tells it apart. */
export function farmCaption(t: Translate, farm: Farm, farms: readonly Farm[]): string {
  const [area, hint] = [quantityLabel(t, farm.area, farm.areaUnit), farmHint(t, farm, farms)]
  return farm.note ? joined(area, hint) : hint || area
}

/** What tells a crop from others of its name on its farm: its variety, else its season, else both and a number. */
function cropHint(t: Translate, cycle: CropCycle, cycles: readonly CropCycle[]): string {
  const namesakes = cropsNamed(cycles, cycle)
  if (namesakes.length < 2) return ''
  const ofVariety = (other: CropCycle): boolean => nameKey(other.variety ?? '') === nameKey(cycle.variety ?? '')
  if (cycle.variety && namesakes.filter(ofVariety).length === 1) return cycle.variety
  const ofSeason = namesakes.filter(({ season, year }) => season === cycle.season && year === cycle.year)
  const number = numberAmong(t, ofSeason.filter(ofVariety), cycle.id)
  return joined(ofSeason.length > 1 && cycle.variety, seasonLabel(t, cycle), number)
}

function isInSeason(cycle: CropCycle, date: Day): boolean {
  const { season, year } = seasonAt(date)
  return cycle.season === season && cycle.year === year
}

/**
 * North plot · Soybean, with whatever tells either from its namesakes; empty for no place.
 * A line that shows a `date` in the crop's own season has said that season already.
 */
export function placeLabel(t: Translate, directory: Directory, { farmId, cropCycleId }: Place, date?: Day): string {
  const { farms, cropCycles } = directory
  const [farm, cycle] = [find(farms, farmId), find(cropCycles, cropCycleId)]
  const inSeason = date && cycle && isInSeason(cycle, date)
  const others = inSeason ? cropsNamed(cropCycles, cycle).filter((other) => isInSeason(other, date)) : cropCycles
  return joined(farm && farmLabel(t, farm, farms), cycle?.crop, cycle && cropHint(t, cycle, others))
}

/** An entry's place, animal or species; empty for none. */
export function linkLabel(t: Translate, directory: Directory, link: Link): string {
  const animal = find(directory.animals, link.animalId)
  if (animal) return animalLabel(t, animal)
  return link.species ? t(`species.${link.species}`) : placeLabel(t, directory, link)
}

export function workLabelOf(t: Translate, directory: Directory, categoryId: string | null): string {
  const category = find(directory.workCategories, categoryId)
  return category ? workLabel(t, category) : ''
}
