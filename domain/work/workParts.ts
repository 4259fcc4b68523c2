import type { AttendanceStatus } from '@/domain/choices'

/**
 * What a record or mark is priced as: nothing when it is absent, itself when it has one work, and else two half days,
 * each with its own work, place and wage. Every part keeps the other fields of `worked`, its id included.
 */
export function workParts<Worked extends { status: AttendanceStatus; second: object | null }>(
  worked: Worked,
): Worked[] {
  if (worked.status === 'absent') return []
  if (worked.status === 'half' || !worked.second) return [worked]
  const first: Worked = { ...worked, status: 'half', second: null }
  return [first, { ...first, ...worked.second }]
}
