// Gangs, picking and second works, made from days that the book already has, so that its size stays as stated.
import type { Adjustment, Attendance, Row, Worker } from './backup'
import { addDays, type Plan } from './plan'

export const PICKING = { name: 'कापूस वेचणी', unit: 'kg', ratePaise: 10_00 }

const GANG = { menRatePaise: 400_00, commissionPaise: 10_00, commissionPer: 'head', farePaise: 300_00 }
const WOMEN_RATE = 250_00

/** The sixth worker of each forty leads a gang. */
export function withGangs(workers: Worker[]): Worker[] {
  const leader = { dailyRatePaise: WOMEN_RATE, earlierRates: [], gang: GANG }
  return workers.map((worker, index) => (index % 40 === 5 ? { ...worker, ...leader } : worker))
}

type Line = Pick<Adjustment, 'amountPaise'> & Record<string, unknown>

const counted = (quantity: number, unit: string, ratePaise: number): Line => ({
  quantity,
  unit,
  ratePaise,
  amountPaise: quantity * ratePaise,
})

function gangLines({ random }: Plan): Line[] {
  const [women, men] = [random.int(6, 18), random.int(1, 4)]
  return [
    { gangPart: 'women', ...counted(women, 'person', WOMEN_RATE) },
    { gangPart: 'men', ...counted(men, 'person', GANG.menRatePaise) },
    { gangPart: 'commission', ratePaise: GANG.commissionPaise, amountPaise: (women + men) * GANG.commissionPaise },
    { gangPart: 'fare', amountPaise: GANG.farePaise },
  ]
}

/** A gang comes on about half of its leader's days. A third of the others pick on the 3rd, 13th and 23rd, but not yesterday. */
export function withPiecework(
  plan: Plan,
  workers: Worker[],
  categories: Row[],
  days: Attendance[],
): { attendance: Attendance[]; pieces: Adjustment[] } {
  const { random, today } = plan
  const leaders = new Set(workers.filter(({ gang }) => gang).map(({ id }) => id))
  const picking = categories.find(({ name }) => name === PICKING.name)?.id
  const pieces: Adjustment[] = []

  const attendance = days.map((day): Attendance => {
    const { id, workerId, date, status, categoryId, farmId, cropCycleId } = day
    if (status === 'absent') return day
    const insteadOfDay = (lines: Line[]): Attendance => {
      const work = { workerId, date, kind: 'extra', categoryId, farmId, cropCycleId } as const
      pieces.push(...lines.map((line) => ({ id: random.id(), ...work, ...line })))
      return { id, workerId, date, categoryId, status: 'absent' }
    }
    const isYesterday = date === addDays(today, -1)
    if (leaders.has(workerId)) return insteadOfDay(isYesterday || random.chance(50) ? gangLines(plan) : [])
    if (date.endsWith('3') && !isYesterday && random.chance(33)) {
      return insteadOfDay([
        { ...counted(random.int(40, 150) / 2, PICKING.unit, PICKING.ratePaise), categoryId: picking },
      ])
    }
    const isSplit = status === 'present' && categoryId !== 'weeding' && random.chance(3)
    return isSplit ? { ...day, second: { categoryId: 'weeding', farmId, cropCycleId } } : day
  })
  return { attendance, pieces }
}
