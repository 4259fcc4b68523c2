import { useState, type ReactElement } from 'react'

import { TextField } from '@/components/forms/TextField'
import { Question } from '@/components/overlays/Question'
import { Namesakes } from '@/components/parties/Namesakes'
import { Txt } from '@/components/text/Txt'
import { newId } from '@/device/crypto'
import { namesakesOf } from '@/domain/parties/namesakes'
import type { Problems } from '@/domain/schema/parser'
import type { Party } from '@/domain/schema/parties'
import { SCHEMA } from '@/domain/schema/tables'
import type { FieldProps } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { useWrite } from '@/hooks/useWrite'
import { readParties, saveParty } from '@/services/parties/parties'
import { present } from '@/store/overlays'
import { currentDay } from '@/store/today'

function PartyNameDialog({ close }: { close: (id: string | null) => void }): ReactElement {
  const t = useTranslate()
  const everyone = useQuery(readParties) ?? []
  const [values, setValues] = useState(() => ({ id: newId(), name: '', note: '', archived: false }))
  const [problems, setProblems] = useState<Problems<Party>>({})
  const [failure, setFailure] = useState<string | null>(null)
  const write = useWrite({ onFailure: setFailure, onRefused: () => setProblems({ name: 'nameTaken' }) })
  const namesakes = namesakesOf(values, everyone)

  async function submit(): Promise<void> {
    const note = namesakes.length > 0 ? values.note : null
    const parsed = SCHEMA.parties.parse({ ...values, note }, { from: 'form', today: currentDay() })
    if (!parsed.ok) return setProblems(parsed.problems)
    const { id, name } = parsed.record
    await write(() => ({
      plan: saveParty(parsed.record),
      message: t('parties.added', { name }),
      next: () => close(id),
    }))
  }

  async function chooseExisting(party: Party): Promise<void> {
    const { id, archived } = party
    if (!archived) return close(id)
    await write(() => ({
      plan: saveParty({ ...party, archived: false }),
      message: t('parties.broughtBack'),
      next: () => close(id),
    }))
  }

  const field = (name: 'name' | 'note'): FieldProps<string> => ({
    label: t(`common.${name}`),
    value: values[name],
    problem: problems[name],
    onChange(text) {
      setValues({ ...values, [name]: text })
      setProblems({})
    },
  })

  return (
    <Question
      title={t('parties.newName')}
      answer={{ label: t('common.add'), onPress: submit }}
      reveal={problems.name ? 'start' : problems.note || failure ? 'end' : undefined}
      onCancel={() => close(null)}
    >
      <TextField
        autoFocus
        autoCapitalize="words"
        hint={t('parties.nameHint')}
        {...field('name')}
        onSubmitEditing={submit}
      />
      {namesakes.length > 0 && (
        <>
          <Namesakes namesakes={namesakes} everyone={everyone} offer="useExisting" onChoose={chooseExisting} />
          <TextField hint={t('parties.noteHint')} {...field('note')} onSubmitEditing={submit} />
        </>
      )}
      {failure && (
        <Txt variant="label" ink="red" role="alert">
          {failure}
        </Txt>
      )}
    </Question>
  )
}

/** Adds a party by its name. Resolves to its id, or null when the farmer backs out. */
export function askPartyName(): Promise<string | null> {
  return present<string>((close) => <PartyNameDialog close={close} />)
}
