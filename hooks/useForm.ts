import { useNavigation } from '@react-navigation/native'
import { useCallback, useEffect, useRef, useState } from 'react'

import { sameData } from '@/domain/sameData'
import type { Problem, Problems, Source } from '@/domain/schema/parser'
import { useAction, type Done } from '@/hooks/useAction'
import { useDraft } from '@/hooks/useDraft'
import { useTranslate } from '@/hooks/useLanguage'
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
  parse: (values: Values, source: Source) => { ok: true; record: Row } | { ok: false; problems: Problems<Values> }
  /** Survives the app being killed. For money forms and the attendance sheet. */
  keepDraft?: boolean
  /** Whether there is anything to lose. Unless given, any difference from the start counts. */
  isDirty?: (values: Values) => boolean
}

/** `next` takes the place of going back. */
type Finished = Done & { next?: () => void }

/** Finished; or refused, with problems or a sentence to show; or null when the farmer backed out of a question. */
type Outcome<Values> = Finished | { problems: Problems<Values> } | { complaint: string } | null

/** What a form's frame needs to know, whatever its fields. */
export interface FormState {
  dirty: boolean
  /** What stands in the way of saving, in words. */
  complaint: string | null
  fromDraft: boolean
  startAfresh: () => void
  /** Drops the draft, for leaving without saving. */
  abandon: () => void
  isFinished: () => boolean
}

export interface Form<Values, Row> extends FormState {
  values: Values
  problems: Problems<Values>
  set: (change: Partial<Values> | ((values: Values) => Partial<Values>)) => void
  /** Starts again from `values`, which count as saved. A form that has been saved can then be used again. */
  reset: (values: Values) => void
  field: <Field extends keyof Values>(name: Field) => FieldProps<Values[Field]>
  /** Parses, then saves. A commit on the given book clears the draft. Ending well shows a toast and goes back. */
  submit: (save: (record: Row, book: Book) => Promise<Outcome<Values>>) => Promise<void>
  /** The same without parsing: for Delete. */
  finish: (action: (book: Book) => Promise<Outcome<Values>>) => Promise<void>
}

type Refused<Values> = { problems?: Problems<Values>; complaint?: string }

export function useForm<Values extends object, Row>(options: FormOptions<Values, Row>): Form<Values, Row> {
  const { initial, parse, keepDraft = false, isDirty } = options
  const t = useTranslate()
  const navigation = useNavigation()
  const today = useToday()
  const draft = useDraft<Values>(keepDraft)
  const [start, setStart] = useState(initial)
  const [values, setValues] = useState<Values>(() => (draft?.found ? { ...start, ...draft.found } : start))
  const [fromDraft, setFromDraft] = useState(Boolean(draft?.found))
  const [tried, setTried] = useState(false)
  const [refused, setRefused] = useState<Refused<Values>>({})
  const finished = useRef(false)
  const saving = useRef(false)
  const run = useAction(() => setRefused({ complaint: t('common.writeFailed') }))

  useEffect(() => holdToasts(), [])

  const dirty = isDirty ? isDirty(values) : values !== start && !sameData(values, start)
  const drafted = useRef(fromDraft)
  useEffect(() => {
    // A draft written behind the save would outlive it, and call the saved record unsaved.
    if (finished.current || saving.current || !(dirty || drafted.current)) return
    drafted.current = dirty
    draft?.keep(dirty ? values : null)
  }, [draft, dirty, values])

  const labels = typeof options.labels === 'function' ? options.labels(values) : options.labels
  const parsed = tried ? parse(values, { from: 'form', today }) : null
  const problems: Problems<Values> = { ...(parsed && !parsed.ok ? parsed.problems : null), ...refused.problems }
  const wrong = ([...Object.keys(labels), ...Object.keys(problems)] as (keyof Values)[]).find((name) => problems[name])
  const problem = wrong && t(`problems.${problems[wrong] as Problem}`)
  const label = wrong && labels[wrong]

  const set: Form<Values, Row>['set'] = useCallback((change) => {
    setValues((old) => ({ ...old, ...(typeof change === 'function' ? change(old) : change) }))
    setRefused((old) => (old.problems || old.complaint ? {} : old))
  }, [])

  function reset(fresh: Values): void {
    finished.current = false
    setStart(fresh)
    setValues(fresh)
    setFromDraft(false)
    setTried(false)
    setRefused({})
  }

  function leave({ next }: Finished): void {
    draft?.cancel()
    if (next) next()
    else if (navigation.isFocused()) navigation.goBack()
  }

  const finish: Form<Values, Row>['finish'] = async (action) => {
    if (finished.current) return
    draft?.flush()
    await run<Finished>(async (book) => {
      saving.current = true
      const outcome = await action({ ...book, commit: (plan) => book.commit(plan, draft?.key) }).finally(() => {
        saving.current = false
      })
      if (outcome && ('problems' in outcome || 'complaint' in outcome)) {
        setRefused(outcome)
        return null
      }
      finished.current = outcome !== null
      return outcome
    }, leave)
  }

  return {
    values,
    problems,
    dirty,
    fromDraft,
    complaint: refused.complaint ?? (label ? t('form.problemAt', { field: label, problem }) : (problem ?? null)),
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
    submit: async (save) => {
      const result = parse(values, { from: 'form', today: currentDay() })
      if (result.ok) await finish((book) => save(result.record, book))
      else setTried(true)
    },
  }
}
