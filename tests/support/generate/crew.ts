import type { Attendance, CropCycle, Row, Worker } from './backup'
import { cyclesOn, linkTo } from './land'
import { PICKING } from './piecework'
import { addDays, dayBetween, daysFrom, type Plan } from './plan'

const FIRST_WORKERS = ['Sunita Pawar', 'सौ. लक्ष्मीबाई विठ्ठलराव देशमुख-पाटील', 'Ramchandra Dnyaneshwar Suryawanshi Patil']
const NAMES = [
  {
    given: 'रमेश गणपत विठ्ठल कमल शांताबाई ज्ञानेश्वर मंगल भाऊसाहेब रेखा तुकाराम संगीता अर्जुन',
    family: 'जाधव शिंदे कांबळे गायकवाड मोरे वाघमारे चव्हाण राठोड',
  },
  {
    given: 'Anita Balu Kavita Suresh Meena Raju Savita Imran Pooja Dattu Asha Mohan',
    family: 'Yadav Kale Shaikh Bhosale Kumar Mane Thorat Salunke',
  },
]
const RECENT_DAYS = 30

export const SEEDED_WORK: Row[] = ['Harvesting', 'Sowing', 'Spraying', 'Weeding'].map((name) => ({
  id: name.toLowerCase(),
  name,
  archived: false,
}))

export function makeWorkCategories({ random }: Plan): Row[] {
  const own = [PICKING, { name: 'Irrigation' }, { name: 'ठिबक सिंचनाच्या नळ्या अंथरणे' }, { name: 'Stone picking' }]
  return [
    ...SEEDED_WORK,
    ...own.map((work, index) => ({ id: random.id(), ...work, archived: index === own.length - 1 })),
  ]
}

/** The present rate, and one lower rate for each raise since the start. */
function rates({ random }: Plan, first: string, last: string, ratePaise: number): Worker['earlierRates'] {
  const raises = daysFrom(addDays(first, 200), addDays(last, -20)).filter((day) => day.endsWith('-05-31'))
  const lastDays = raises.filter(() => random.chance(45))
  const lowered = (steps: number): number => Math.round((ratePaise * 0.94 ** steps) / 500) * 500
  return lastDays.map((lastDay, index) => ({ lastDay, ratePaise: lowered(lastDays.length - index) }))
}

export function makeWorkers(plan: Plan, cycles: CropCycle[]): Worker[] {
  const { counts, random, firstDay, today } = plan
  return Array.from({ length: counts.workers }, (_, index): Worker => {
    const { given, family } = random.pick(NAMES)
    const startDate = index < 3 || random.chance(40) ? firstDay : dayBetween(random, firstDay, addDays(today, -90))
    const hasLeft = index >= counts.workers - counts.left
    const endDate = hasLeft ? dayBetween(random, addDays(startDate, 45), addDays(today, -RECENT_DAYS)) : undefined
    const person = {
      id: random.id(),
      name: FIRST_WORKERS[index] ?? `${random.pick(given.split(' '))} ${random.pick(family.split(' '))}`,
      startDate,
      endDate,
      phone: random.chance(60) ? `90000${random.int(10_000, 99_999)}` : undefined,
      active: !hasLeft,
    }
    if (index % 10 === 7) {
      const link = linkTo(random.pick(cyclesOn(cycles, startDate)))
      const note = random.pick(['विहीर खोल करणे आणि बांधकाम', 'Fencing the east boundary'])
      return { ...person, kind: 'contract', salaryPaise: random.rupees(15_000, 90_000, 1_000), note, ...link }
    }
    const isAnnual = index % 10 === 4
    const rate = isAnnual ? random.rupees(84_000, 1_56_000, 6_000) : random.rupees(300, 550, 25)
    const earlierRates = rates(plan, startDate, endDate ?? today, rate)
    return isAnnual
      ? { ...person, kind: 'annual', salaryPaise: rate, earlierRates }
      : { ...person, kind: 'daily', dailyRatePaise: rate, earlierRates }
  })
}

/** One sheet a day, with a row for everyone listed: nearly every recent day, and a scatter of the earlier ones. */
export function makeAttendance(plan: Plan, workers: Worker[], categories: Row[], cycles: CropCycle[]): Attendance[] {
  const { counts, random, firstDay, today } = plan
  const days = daysFrom(firstDay, addDays(today, -1))
  const recent = days
    .slice(-RECENT_DAYS)
    .reverse()
    .filter((_, index) => index % 7 !== 6)
  const byTheDay = categories.filter(({ unit }) => !unit)
  const inUse = byTheDay.filter(({ archived }) => !archived)
  const rows: Attendance[] = []

  for (const date of [...recent, ...random.shuffled(days.slice(0, -RECENT_DAYS))]) {
    if (rows.length >= counts.attendance) break
    const crews = Array.from({ length: random.int(1, 3) }, () => {
      const categoryId = random.pick(recent.includes(date) ? inUse : byTheDay).id
      const cycle = random.chance(80) ? random.pick(cyclesOn(cycles, date)) : undefined
      return {
        categoryId,
        ...linkTo(cycle),
        ratePaise: categoryId === 'spraying' ? random.rupees(500, 650, 50) : undefined,
      }
    })
    const turnout = random.int(55, 92)
    for (const { id: workerId, kind, startDate, endDate } of workers) {
      if (kind !== 'daily' || date < startDate || date > (endDate ?? date)) continue
      const crew = random.pick(crews)
      const row = { id: random.id(), workerId, date }
      if (random.chance(turnout)) rows.push({ ...row, ...crew, status: random.chance(10) ? 'half' : 'present' })
      else rows.push({ ...row, categoryId: crew.categoryId, status: 'absent' })
    }
  }
  return rows.slice(0, counts.attendance)
}
