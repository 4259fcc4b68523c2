import type { Day } from '@/domain/days'
import type { NumberProblem } from '@/domain/numbers'

/** Each has its words under `problems` in the translation tables. */
export type Problem =
  | NumberProblem
  | 'amountTooLarge'
  | 'amountDecimals'
  | 'notWhole'
  | 'sharesDoNotAddUp'
  | 'areasUnlike'
  | 'tooLittleToShare'
  | 'cutsAboveSale'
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
  | 'fewerThanGone'
  | 'afterLeaving'
  | 'nameTaken'
  | 'notHeads'
  | 'noRate'
  | 'earnsNothing'
  | 'earnsTooMuch'
  | 'noSalary'
  | 'hasEarlierRates'
  | 'badValue'

export type Problems<Row> = { [Field in keyof Row]?: Problem }
export type Parsed<Row> = { ok: true; record: Row } | { ok: false; problems: Problems<Row> }

/**
 * A form gives numbers as typed text, and may not date things after today, but for the `savedDays` that it opened with.
 * A backup gives stored values.
 */
export type Source = { from: 'form'; today: Day; savedDays?: readonly Day[] } | { from: 'backup' }

/** A record while it is being typed: numbers are text, and a choice may not be made yet. */
export type FormValues<Row> = {
  [Field in keyof Row]: NonNullable<Row[Field]> extends number
    ? string
    : Field extends 'category'
      ? Row[Field] | null
      : Row[Field]
}

/** What a field rule gives in place of a value. */
export class Invalid {
  constructor(readonly problem: Problem) {}
}

/** A field that holds the id of a record in another table. */
export interface Reference {
  /** The field's name, after that of the nested field that holds it, if any. */
  path: readonly string[]
  target: { name: string; depth: number }
  /** A field beside it that must equal the target's field of the same name. */
  shares?: string
  /** Values that the app knows by itself, and that name no record. */
  builtIn?: readonly string[]
}

/** What storage needs to know about a field. Text and numbers are stored as they are. */
export interface FieldTraits {
  stored?: 'flag' | 'json'
  references?: readonly Reference[]
  /** Turns stored text into what screens and documents are given. Null when nothing is left of an optional text. */
  shown?: (stored: string) => string | null
}

/** Reads one field's value from a form or a backup. */
export interface FieldRule<Value> extends FieldTraits {
  (value: unknown, source: Source): Value | Invalid
}

export type FieldRules<Row> = { [Field in keyof Row]-?: FieldRule<Row[Field]> }

/** Checks fields against each other. It sees only those that passed alone. */
export type CrossCheck<Row> = (row: Partial<Row>, source: Source) => Problems<Row> | null

export type RecordParser<Row> = (input: object, source: Source) => Parsed<Row>

/** The one parser of a kind of record, for forms and backups alike. Fields that the rules do not name are dropped. */
export function recordParser<Row>(rules: FieldRules<Row>, together?: CrossCheck<Row>): RecordParser<Row> {
  const fields = Object.keys(rules) as (keyof Row & string)[]
  return (input, source) => {
    const record: Partial<Row> = {}
    let problems: Problems<Row> | undefined
    for (const field of fields) {
      const value = rules[field]((input as Record<string, unknown>)[field], source)
      if (value instanceof Invalid) problems = { ...problems, [field]: value.problem }
      else record[field] = value
    }
    const clashes = together?.(record, source)
    if (clashes) problems = { ...problems, ...clashes }
    return problems ? { ok: false, problems } : { ok: true, record: record as Row }
  }
}
