import type { Day } from '@/domain/days'
import type { NumberProblem } from '@/domain/numbers'

/** Each has its words under `problems` in the translation tables. */
export type Problem =
  | NumberProblem
  | 'amountTooLarge'
  | 'amountDecimals'
  | 'notWhole'
  | 'notChosen'
  | 'nameTooLong'
  | 'noteTooLong'
  | 'notAPhone'
  | 'notADay'
  | 'futureDay'
  | 'endBeforeStart'
  | 'notAYear'
  | 'moreThanKept'
  | 'beforeAcquired'
  | 'nameTaken'
  | 'badValue'

export type Problems<Row> = { [Field in keyof Row]?: Problem }
export type Parsed<Row> = { ok: true; record: Row } | { ok: false; problems: Problems<Row> }

/** A form gives numbers as typed text and may not date things after today. A backup gives stored values. */
export type Source = { from: 'form'; today: Day } | { from: 'backup' }

/** A record while it is being typed: numbers are text, and a choice may not be made yet. */
export type FormValues<Row> = {
  [Field in keyof Row]: NonNullable<Row[Field]> extends number
    ? string
    : Field extends 'category'
      ? Row[Field] | null
      : Row[Field]
}

export class Refusal {
  constructor(readonly problem: Problem) {}
}

export type FieldRule<Value> = (value: unknown, source: Source) => Value | Refusal

export interface RecordParser<Row> {
  (input: object, source: Source): Parsed<Row>
  fields: readonly (keyof Row & string)[]
}

/**
 * The one parser of a kind of record, for forms and backups alike. Fields that the rules do not name are dropped.
 * `together` checks fields against each other, and sees only those that passed alone.
 */
export function recordParser<Row>(
  rules: { [Field in keyof Row]-?: FieldRule<Row[Field]> },
  together?: (row: Partial<Row>, source: Source) => Problems<Row> | null,
): RecordParser<Row> {
  const fields = Object.keys(rules) as (keyof Row & string)[]
  const parse = (input: object, source: Source): Parsed<Row> => {
    const record: Partial<Row> = {}
    let problems: Problems<Row> | undefined
    for (const field of fields) {
      const value = rules[field]((input as Record<string, unknown>)[field], source)
      if (value instanceof Refusal) problems = { ...problems, [field]: value.problem }
      else record[field] = value
    }
    const clashes = together?.(record, source)
    if (clashes) problems = { ...problems, ...clashes }
    return problems ? { ok: false, problems } : { ok: true, record: record as Row }
  }
  return Object.assign(parse, { fields })
}
