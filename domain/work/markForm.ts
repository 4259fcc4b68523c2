import type { Day } from '@/domain/days'
import { amountText } from '@/domain/money'
import * as field from '@/domain/schema/fields'
import { optional } from '@/domain/schema/fields'
import { recordParser, type FormValues, type Parsed, type Source } from '@/domain/schema/parser'
import { ABSENT, workOf, type Mark, type Work } from '@/domain/work/marks'

export const workValues = (work: Work): FormValues<Work> => ({ ...workOf(work), ratePaise: amountText(work.ratePaise) })

const wage = { ratePaise: optional(field.amount) }

export const parseWage = recordParser<Pick<Work, 'ratePaise'>>(wage)

/** The work of one person who came. */
export const parseWork = recordParser<Work>({
  categoryId: field.id,
  farmId: optional(field.id),
  cropCycleId: optional(field.id),
  ...wage,
})

export const parseSheetDate = recordParser<{ date: Day }>({ date: field.pastDay })

/** One worker's day. What was typed for its work does not matter once it is Absent. */
export function parseMark(values: FormValues<Mark> & { date: Day }, source: Source): Parsed<Mark & { date: Day }> {
  const day = parseSheetDate(values, source)
  if (!day.ok) return day
  if (values.status === 'absent') return { ok: true, record: { ...ABSENT, ...day.record } }
  const work = parseWork(values, source)
  return work.ok ? { ok: true, record: { ...work.record, ...day.record, status: values.status } } : work
}
