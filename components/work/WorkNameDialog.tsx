import { useState, type ReactElement } from 'react'

import { TextField } from '@/components/forms/TextField'
import { Question } from '@/components/overlays/Question'
import { Txt } from '@/components/text/Txt'
import { newId } from '@/device/crypto'
import type { Problem } from '@/domain/schema/parser'
import { SCHEMA } from '@/domain/schema/tables'
import type { WorkCategory } from '@/domain/schema/workCategories'
import { useLanguage, useTranslate } from '@/hooks/useLanguage'
import { useWrite, type Write } from '@/hooks/useWrite'
import { workLabel } from '@/i18n/labels'
import type { Book } from '@/services/book'
import { archiveWorkCategory, findNamesake, saveWorkCategory } from '@/services/work/workCategories'
import { present } from '@/store/overlays'
import { currentDay } from '@/store/today'

interface WorkNameDialogProps {
  /** The category to rename. Without it, one is added. */
  category?: WorkCategory
  close: (id: string | null) => void
}

function WorkNameDialog({ category, close }: WorkNameDialogProps): ReactElement {
  const t = useTranslate()
  const language = useLanguage()
  const [name, setName] = useState(category ? workLabel(t, category) : '')
  const [problem, setProblem] = useState<Problem>()
  const [failed, setFailed] = useState(false)
  const write = useWrite({
    onFailure: () => setFailed(true),
    onRefused: (reason) => setProblem(reason.cause === 'badFields' ? reason.problems.name : 'badValue'),
  })

  // Adding a name that is already known gives that category, and brings it back if it was archived.
  async function prepare(book: Book, record: WorkCategory): Promise<Write> {
    const known = category ? undefined : await book.read((db) => findNamesake(db, record))
    const next = (): void => close((known ?? record).id)
    if (!known) {
      const message = category ? undefined : t('attendance.work.added')
      return { plan: saveWorkCategory(record, language), message, undoable: category !== undefined, next }
    }
    const message = t(known.archived ? 'attendance.work.broughtBack' : 'attendance.work.alreadyListed')
    return { plan: archiveWorkCategory(known, false), message, next }
  }

  async function submit(): Promise<void> {
    const values = { id: newId(), archived: false, ...category, name }
    const parsed = SCHEMA.workCategories.parse(values, { from: 'form', today: currentDay() })
    if (!parsed.ok) return setProblem(parsed.problems.name)
    await write((book) => prepare(book, parsed.record))
  }

  function change(text: string): void {
    setName(text)
    setProblem(undefined)
  }

  return (
    <Question
      title={t(category ? 'attendance.work.rename' : 'attendance.work.add')}
      answer={{ label: t(category ? 'common.save' : 'common.add'), onPress: submit }}
      reveal={problem || failed ? 'end' : undefined}
      onCancel={() => close(null)}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('attendance.work.name')}
        hint={t(category ? 'attendance.work.renameHint' : 'attendance.work.nameHint')}
        value={name}
        problem={problem}
        onChange={change}
        onSubmitEditing={submit}
      />
      {failed && (
        <Txt variant="label" ink="red" role="alert">
          {t('common.writeFailed')}
        </Txt>
      )}
    </Question>
  )
}

/** Adds a category, or renames the one given. Resolves to its id, or null when the farmer backs out. */
export function askWorkName(category?: WorkCategory): Promise<string | null> {
  return present<string>((close) => <WorkNameDialog category={category} close={close} />)
}
