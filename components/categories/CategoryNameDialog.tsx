import { useState, type ReactElement } from 'react'

import { TextField } from '@/components/forms/TextField'
import { Question } from '@/components/overlays/Question'
import { Txt } from '@/components/text/Txt'
import { newId } from '@/device/crypto'
import type { Language } from '@/domain/choices'
import type { Problem, RecordParser } from '@/domain/schema/parser'
import { useLanguage, useTranslate } from '@/hooks/useLanguage'
import { useWrite, type Write } from '@/hooks/useWrite'
import type { Translate } from '@/i18n/translator'
import type { Book, Plan, Reader } from '@/services/book'
import type { NamedCategory } from '@/services/namedCategories'
import { present } from '@/store/overlays'
import { currentDay } from '@/store/today'

/** What adding, renaming and archiving need to know about one table of categories. */
export interface CategoryTable<Row> {
  /** Where its sentences are in the translation tables. */
  words: 'attendance.work' | 'money.categories'
  parse: RecordParser<Row>
  label: (t: Translate, category: Row) => string
  findNamesake: (db: Reader, category: Row) => Promise<Row | undefined>
  save: (category: Row, language: Language) => Plan
  archive: (category: Row, archived: boolean) => Plan
}

interface Naming<Row> {
  table: CategoryTable<Row>
  /** The category to rename. Without it, one is added. */
  category?: Row
  /** A new category's other fields. */
  fields?: Partial<Row>
}

function CategoryNameDialog<Row extends NamedCategory>({
  table,
  category,
  fields,
  close,
}: Naming<Row> & { close: (id: string | null) => void }): ReactElement {
  const { words } = table
  const t = useTranslate()
  const language = useLanguage()
  const [name, setName] = useState(category ? table.label(t, category) : '')
  const [problem, setProblem] = useState<Problem>()
  const [failure, setFailure] = useState<string | null>(null)
  const write = useWrite({
    onFailure: setFailure,
    onRefused: (reason) => setProblem(reason.cause === 'badFields' ? reason.problems.name : 'badValue'),
  })

  // Adding a name that is already known gives that category, and brings it back if it was archived.
  async function prepare(book: Book, record: Row): Promise<Write> {
    const known = category ? undefined : await book.read((db) => table.findNamesake(db, record))
    const next = (): void => close((known ?? record).id)
    if (!known) {
      const message = category ? undefined : t(`${words}.added`)
      return { plan: table.save(record, language), message, undoable: category !== undefined, next }
    }
    const message = t(known.archived ? `${words}.broughtBack` : `${words}.alreadyListed`)
    return { plan: table.archive(known, false), message, next }
  }

  async function submit(): Promise<void> {
    const values = { id: newId(), archived: false, ...fields, ...category, name }
    const parsed = table.parse(values, { from: 'form', today: currentDay() })
    if (!parsed.ok) return setProblem(parsed.problems.name)
    await write((book) => prepare(book, parsed.record))
  }

  function change(text: string): void {
    setName(text)
    setProblem(undefined)
  }

  return (
    <Question
      title={t(category ? 'attendance.work.rename' : `${words}.add`)}
      answer={{ label: t(category ? 'common.save' : 'common.add'), onPress: submit }}
      reveal={problem || failure ? 'end' : undefined}
      onCancel={() => close(null)}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t(`${words}.name`)}
        hint={t(category ? `${words}.renameHint` : `${words}.nameHint`)}
        value={name}
        problem={problem}
        onChange={change}
        onSubmitEditing={submit}
      />
      {failure && (
        <Txt variant="label" ink="red" role="alert">
          {failure}
        </Txt>
      )}
    </Question>
  )
}

/** Adds a category, or renames the one given. Resolves to its id, or null when the farmer backs out. */
export function askCategoryName<Row extends NamedCategory>(naming: Naming<Row>): Promise<string | null> {
  return present<string>((close) => <CategoryNameDialog {...naming} close={close} />)
}
