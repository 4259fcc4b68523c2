import { useNavigation } from '@react-navigation/native'
import uniqBy from 'lodash/uniqBy'
import { useCallback, useEffect, useRef, useState } from 'react'

import { isDay } from '@/domain/days'
import type { Refusal } from '@/domain/refusals'
import { sameData } from '@/domain/sameData'
import type { Problem, Problems, Source } from '@/domain/schema/parser'
import type { RecordKey } from '@/domain/schema/references'
import { readBeneath, whileSaving } from '@/hooks/handOver'
import { useDraft, type ScopeOf } from '@/hooks/useDraft'
import { useTranslate } from '@/hooks/useLanguage'
import { useWrite, type PrepareWrite } from '@/hooks/useWrite'
import { refusalMessage } from '@/i18n/refusalMessage'
import type { Book } from '@/services/book'
import { holdToasts } from '@/store/toasts'
import { currentDay, useToday } from '@/store/today'

export interface FieldProps<Value> {
  label: string
  value: Value
  onChange: (value: Value) => void
  problem?: Problem
}

type Labels<Values> = { [Field in keyof Values]?: string }

interface FormOptions<Values, Row> {
  /** Called once, so the id made here stays with the form and a double tap saves one record. */
  initial: () => Values
  /** The fields' names, in the order in which they stand on the screen. */
  labels: Labels<Values> | ((values: Values) => Labels<Values>)
  /** `complaint` is for what stops a save and lies in no one field. */
  parse: (
    values: Values,
    source: Source,
  ) => { ok: true; record: Row } | { ok: false; problems: Problems<Values>; complaint?: string }
  /** Given this, the form keeps a draft, which survives the app being killed. */
  draft?: ScopeOf<Values>
  /** Called when a save is stopped, by the parser or for `reason`, so that the screen can scroll to the cause. */
  onStopped?: (values: Values, reason?: Refusal) => void
  /** Whether there is anything to lose. Unless given, any difference from the start counts. */
  isDirty?: (values: Values) => boolean
}

/** What a form's frame needs to know, whatever its fields. */
export interface FormState {
  dirty: boolean
  /** What stands in the way of saving, in words. */
  complaint: string | null
  fromDraft: boolean
  /** The records chosen in a found draft, to check that they can still be chosen. */
  draftNames: readonly RecordKey[]
  startAfresh: () => void
  /** Drops the draft, for leaving without saving. */
  abandon: () => void
  isFinished: () => boolean
}

export interface Form<Values, Row> extends FormState {
  values: Values
  /** What the form's parser is given, for a screen that reads the values as they are typed. */
  source: Source
  problems: Problems<Values>
  set: (change: Partial<Values> | ((values: Values) => Partial<Values>)) => void
  /** Starts again from `values`, which count as saved. A form that has been saved can then be used again. */
  reset: (values: Values) => void
  field: <Field extends keyof Values>(name: Field) => FieldProps<Values[Field]>
  /** Parses, then commits the write. A save ends the draft, shows a toast and goes back, unless the write has a `next`. */
  submit: <Question = never>(prepare: (record: Row, book: Book) => ReturnType<PrepareWrite<Question>>) => Promise<void>
  /** The same without parsing: for Delete. */
  finish: <Question = never>(prepare: PrepareWrite<Question>) => Promise<void>
}

/** What the last try at saving ran into. It shows until the form is changed. */
type Obstacle<Values> = { problems?: Problems<Values>; complaint?: string }

/** The records that `values` name and `start` does not. */
function chosenSince<Values>(scopeOf: ScopeOf<Values>, start: Values, values: Values): RecordKey[] {
  const keyOf = ({ table, id }: RecordKey): string => `${table} ${id}`
  const atStart = new Set(scopeOf(start).names.map(keyOf))
  return uniqBy(scopeOf(values).names, keyOf)
    .filter((key) => !atStart.has(keyOf(key)))
    .map(({ table, id }) => ({ table, id }))
}

export function useForm<Values extends object, Row>(options: FormOptions<Values, Row>): Form<Values, Row> {
  const { initial, parse, draft: scopeOf, isDirty, onStopped } = options
  const t = useTranslate()
  const navigation = useNavigation()
  const today = useToday()
  const [start, setStart] = useState(initial)
  const draft = useDraft(start, scopeOf)
  const [values, setValues] = useState<Values>(() => (draft?.found ? { ...start, ...draft.found } : start))
  const [fromDraft, setFromDraft] = useState(Boolean(draft?.found))
  const [tried, setTried] = useState(false)
  const [obstacle, setObstacle] = useState<Obstacle<Values>>({})
  const finished = useRef(false)
  const saving = useRef(false)
  const write = useWrite({
    draftKey: draft?.key,
    onFailure: (complaint) => setObstacle({ complaint }),
    onRefused: (reason) => {
      const isAtFields = reason.cause === 'badFields'
      setObstacle(
        isAtFields ? { problems: reason.problems as Problems<Values> } : { complaint: refusalMessage(t, reason) },
      )
      onStopped?.(values, reason)
    },
  })

  useEffect(() => holdToasts(), [])

  const dirty = isDirty ? isDirty(values) : values !== start && !sameData(values, start)
  const drafted = useRef(fromDraft)
  useEffect(() => {
    // A draft written while the save is under way would outlive it, and Home would call the saved record unsaved.
    if (finished.current || saving.current || !(dirty || drafted.current)) return
    drafted.current = dirty
    draft?.keep(dirty ? values : null)
  }, [draft, dirty, values])

  const labels = typeof options.labels === 'function' ? options.labels(values) : options.labels
  const savedDays = Object.values(start).filter(isDay)
  const source: Source = { from: 'form', today, savedDays }
  const parsed = tried ? parse(values, source) : null
  const unparsed = parsed?.ok === false ? parsed : null
  const problems: Problems<Values> = { ...unparsed?.problems, ...obstacle.problems }
  const wrong = ([...Object.keys(labels), ...Object.keys(problems)] as (keyof Values)[]).find((name) => problems[name])
  const problem = wrong && t(`problems.${problems[wrong] as Problem}`)
  const label = wrong && labels[wrong]

  const set: Form<Values, Row>['set'] = useCallback((change) => {
    setValues((old) => ({ ...old, ...(typeof change === 'function' ? change(old) : change) }))
    setObstacle((old) => (old.problems || old.complaint ? {} : old))
  }, [])

  function reset(fresh: Values): void {
    finished.current = false
    setStart(fresh)
    setValues(fresh)
    setFromDraft(false)
    setTried(false)
    setObstacle({})
  }

  function leave(next: (() => void) | undefined): void {
    finished.current = true
    draft?.cancel()
    if (next) next()
    else if (navigation.isFocused()) navigation.goBack()
  }

  const finish: Form<Values, Row>['finish'] = async (prepare) => {
    if (finished.current || saving.current) return
    draft?.flush()
    saving.current = true
    await whileSaving(navigation, () =>
      write(async (book) => {
        const prepared = await prepare(book)
        if (!prepared) return null
        return { ...prepared, beforeNext: prepared.next ? undefined : readBeneath, next: () => leave(prepared.next) }
      }),
    )
    saving.current = false
  }

  return {
    values,
    source,
    problems,
    dirty,
    fromDraft,
    draftNames: fromDraft && scopeOf ? chosenSince(scopeOf, start, values) : [],
    complaint:
      obstacle.complaint ??
      unparsed?.complaint ??
      (label ? t('form.problemAt', { field: label, problem }) : (problem ?? null)),
    set,
    reset,
    finish,
    startAfresh: () => reset(start),
    isFinished: () => finished.current,
    abandon: () => {
      finished.current = true
      draft?.keep(null)
      draft?.flush()
    },
    field: (name) => ({
      label: labels[name] ?? '',
      value: values[name],
      problem: problems[name],
      onChange: (value) => set({ [name]: value } as unknown as Partial<Values>),
    }),
    submit: async (prepare) => {
      const result = parse(values, { ...source, today: currentDay() })
      if (result.ok) return finish((book) => prepare(result.record, book))
      setTried(true)
      onStopped?.(values)
    },
  }
}
