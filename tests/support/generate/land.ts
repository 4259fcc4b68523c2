import type { CropCycle, Farm } from './backup'
import { addDays, momentOn, type Plan } from './plan'

const FARM_NAMES = ['North plot', 'नदीकाठचे मोठे बागायती शेत (गट क्र. 142)', 'विहिरीचा मळा', 'Canal side', 'माळरान']
const AREA_UNITS = ['acre', 'acre', 'guntha', 'hectare', 'bigha']

const SEASONS = [
  { season: 'zaid', sown: '04-02', crops: ['Moong', 'भुईमूग'], percent: 25 },
  { season: 'kharif', sown: '06-08', crops: ['Soybean', 'कापूस', 'तूर'], percent: 100 },
  { season: 'rabi', sown: '11-02', crops: ['Wheat', 'हरभरा', 'उन्हाळी कांदा'], percent: 100 },
]
const VARIETIES = ['JS 335', 'फुले संगम', 'Lokwan', undefined, undefined]

export const GROWING_DAYS = 120

export function makeFarms({ counts, random, firstDay }: Plan): Farm[] {
  return Array.from({ length: counts.farms }, (_, index) => ({
    id: random.id(),
    name: FARM_NAMES[index] ?? `Gat no. ${100 + index * 7}`,
    area: random.int(3, 40) / 2,
    areaUnit: AREA_UNITS[index % AREA_UNITS.length],
    note: index % 2 ? 'गावाच्या पूर्वेला, कालव्याच्या पलीकडे' : undefined,
    archived: index % 8 === 7,
    createdAt: momentOn(firstDay),
  }))
}

/** A farm mostly grows the same crop in the same season, which gives Compare its years. */
export function makeCropCycles({ counts, random, firstDay, today }: Plan, farms: Farm[]): CropCycle[] {
  const years = Array.from({ length: counts.years + 1 }, (_, index) => Number(firstDay.slice(0, 4)) + index)
  const slots = farms.flatMap((farm, place) =>
    years.flatMap((year) => SEASONS.map((season) => ({ farm, place, year, ...season }))),
  )
  return slots.flatMap(({ farm, place, year, season, sown, crops, percent }) => {
    const sowingDate = addDays(`${year}-${sown}`, random.int(0, 14))
    const isOver = addDays(sowingDate, GROWING_DAYS) < today
    if (sowingDate < firstDay || sowingDate > today || !random.chance(percent)) return []
    if (farm.archived && !isOver) return []
    const expectedYield = Math.ceil(farm.area * random.int(6, 12))
    return {
      id: random.id(),
      farmId: farm.id,
      crop: place === 0 || random.chance(80) ? crops[place % crops.length] : random.pick(crops),
      variety: random.pick(VARIETIES),
      season,
      year,
      sowingDate,
      expectedYield,
      actualYield: isOver && random.chance(92) ? Math.round(expectedYield * random.int(6, 12)) / 10 : undefined,
      yieldUnit: 'quintal',
      status: isOver ? random.pick(['harvested', 'harvested', 'closed']) : 'growing',
    }
  })
}

/** The cycles that a day's work or spending can belong to: from sowing until the crop is sold. */
export function cyclesOn(cycles: CropCycle[], day: string): CropCycle[] {
  const earliest = addDays(day, -GROWING_DAYS - 45)
  return cycles.filter(({ sowingDate }) => earliest <= sowingDate && sowingDate <= day)
}

export const linkTo = (cycle?: CropCycle): { farmId?: string; cropCycleId?: string } => ({
  farmId: cycle?.farmId,
  cropCycleId: cycle?.id,
})
