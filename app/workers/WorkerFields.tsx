import type { ReactElement } from 'react'

import { GangFields } from '@/app/workers/GangFields'
import type { WorkerForm } from '@/app/workers/useWorkerForm'
import { Segments } from '@/components/controls/Chips'
import { PlaceSelector } from '@/components/farms/PlaceSelector'
import { DayField } from '@/components/forms/DayField'
import { Field } from '@/components/forms/Field'
import { AmountField, TextField } from '@/components/forms/TextField'
import { Card } from '@/components/layout/Card'
import { Fact } from '@/components/layout/Fact'
import { Notice } from '@/components/layout/Notice'
import { SALARY_PERIODS, WORKER_KINDS } from '@/domain/choices'
import { LAST_DAY } from '@/domain/days'
import { thoseNamed } from '@/domain/names'
import type { Worker } from '@/domain/schema/workers'
import { hasLeft } from '@/domain/workers/roster'
import { isKindLocked } from '@/domain/workers/workerEdits'
import { useTranslate } from '@/hooks/useLanguage'
import { joined } from '@/i18n/labels'
import { ownHint, payLabel } from '@/i18n/workerLabels'
import type { WorkerFormFacts } from '@/services/workers/workers'
import { useToday } from '@/store/today'

const NAMESAKES_SHOWN = 3

function NamesakeNotice({ namesakes }: { namesakes: readonly Worker[] }): ReactElement {
  const t = useTranslate()
  const today = useToday()
  const lines = namesakes.slice(-NAMESAKES_SHOWN).map((worker) => {
    const pay = payLabel(t, worker, today)
    return joined(worker.name, pay, ownHint(t, worker), hasLeft(worker, today) && t('workers.left'))
  })
  return <Notice testID="namesakes" title={t('workers.namesake')} message={lines.join('\n')} />
}

function OpeningFields({ form }: { form: WorkerForm }): ReactElement {
  const t = useTranslate()
  return (
    <>
      <AmountField optional {...form.field('openingPaise')} />
      {form.values.kind === 'daily' && (
        <Segments
          {...form.field('openingKind')}
          options={[
            { value: 'openingDue', label: t('standings.due') },
            { value: 'openingAdvance', label: t('common.advance') },
          ]}
        />
      )}
    </>
  )
}

type FieldsProps = WorkerFormFacts & { form: WorkerForm }

const namesakesIn = ({ form: { values }, everyone }: FieldsProps): Worker[] =>
  thoseNamed(everyone, values.name).filter(({ id }) => id !== values.id)

/** The note comes up to the first card when it matters: it says what a contract is for, and tells namesakes apart. */
const noteLeads = (props: FieldsProps): boolean =>
  props.form.values.kind === 'contract' || namesakesIn(props).length > 0

function NoteField({ form }: { form: WorkerForm }): ReactElement {
  const t = useTranslate()
  const hint = t(form.values.kind === 'contract' ? 'workers.contractNoteHint' : 'workers.noteHint')
  return <TextField optional multiline hint={hint} {...form.field('note')} />
}

/** All that a daily labourer needs. */
export function MainFields(props: FieldsProps): ReactElement {
  const { form, file, directory } = props
  const t = useTranslate()
  const { kind } = form.values
  const today = useToday()
  const namesakes = namesakesIn(props)
  return (
    <Card>
      {file && isKindLocked(file.worker, file.history, today) ? (
        <Fact label={t('workers.kind')}>{t(`workerKinds.${kind}`)}</Fact>
      ) : (
        <Segments
          {...form.field('kind')}
          options={WORKER_KINDS.map((value) => ({ value, label: t(`workerKinds.${value}`) }))}
        />
      )}
      <TextField autoFocus={!file} autoCapitalize="words" autoCorrect={false} {...form.field('name')} />
      {namesakes.length > 0 && <NamesakeNotice namesakes={namesakes} />}
      {kind === 'annual' && (
        <Field problem={form.problems.salaryPer}>
          <Segments
            {...form.field('salaryPer')}
            value={form.values.salaryPer ?? 'year'}
            options={SALARY_PERIODS.map((value) => ({ value, label: t(`workers.salaryPer.${value}`) }))}
          />
        </Field>
      )}
      <AmountField {...form.field(kind === 'daily' ? 'dailyRatePaise' : 'salaryPaise')} />
      {noteLeads(props) && <NoteField form={form} />}
      {kind === 'daily' && <GangFields form={form} />}
      {kind === 'contract' && directory.farms.length > 0 && (
        <PlaceSelector directory={directory} value={form.values} onChange={form.set} />
      )}
    </Card>
  )
}

export function OtherFields(props: FieldsProps): ReactElement {
  const { form, file } = props
  const t = useTranslate()
  const { kind } = form.values
  return (
    <Card>
      <DayField {...form.field('startDate')} hint={kind === 'annual' ? t('workers.salaryStarts') : undefined} />
      {!file && <OpeningFields form={form} />}
      <TextField optional inputMode="tel" {...form.field('phone')} />
      {!noteLeads(props) && <NoteField form={form} />}
      <DayField {...form.field('endDate')} latest={LAST_DAY} onClear={() => form.set({ endDate: null })} />
    </Card>
  )
}
