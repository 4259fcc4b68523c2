import { useState, type ReactElement } from 'react'

import { TextField } from '@/components/forms/TextField'
import { Question } from '@/components/overlays/Question'
import { Txt } from '@/components/text/Txt'
import { newId } from '@/device/crypto'
import type { Problem } from '@/domain/schema/parser'
import { SCHEMA } from '@/domain/schema/tables'
import type { WorkCategory } from '@/domain/schema/workCategories'
import { useAction, type Done } from '@/hooks/useAction'
import { useLanguage, useTranslate } from '@/hooks/useLanguage'
import { workLabel } from '@/i18n/labels'
import type { Book } from '@/services/book'
import { addWorkCategory, renameWorkCategory } from '@/services/work/workCategories'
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
  const run = useAction(() => setFailed(true))

  async function write(book: Book, record: WorkCategory): Promise<(Done & { id: string }) | null> {
    if (!category) {
      const { id, how } = await addWorkCategory(book, record)
      return { id, message: t(`attendance.work.${how}`) }
    }
    const undo = await renameWorkCategory(book, record, language)
    if (!undo) setProblem('nameTaken')
    return undo && { id: record.id, undo }
  }

  async function submit(): Promise<void> {
    const values = { id: newId(), archived: false, ...category, name }
    const parsed = SCHEMA.workCategories.parse(values, { from: 'form', today: currentDay() })
    if (!parsed.ok) return setProblem(parsed.problems.name)
    const done = await run((book) => write(book, parsed.record))
    if (done) close(done.id)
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
