import type { AttendanceStatus } from '@/domain/choices'

/**
 * What a record or mark is priced as: nothing when it is absent, itself when it has one work, and else two half days,
 * each with its own work, place and wage. Every part keeps the other fields of `day`, its id included.
 */
export function workParts<Worked extends { status: AttendanceStatus; second: object | null }>(day: Worked): Worked[] {
  if (day.status === 'absent') return []
  if (day.status === 'half' || !day.second) return [day]
  const first: Worked = { ...day, status: 'half', second: null }
  return [first, { ...first, ...day.second }]
}
