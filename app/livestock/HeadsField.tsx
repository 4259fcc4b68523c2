import type { ReactElement } from 'react'

import type { EntryFormState } from '@/app/entries/useEntryForm'
import { stayingHint, willBeHint } from '@/app/livestock/headHints'
import { Field } from '@/components/forms/Field'
import { NumberField } from '@/components/forms/TextField'
import { Txt } from '@/components/text/Txt'
import { countsHeads, headsTyped, startsEvent } from '@/domain/livestock/entryHeads'
import { allHeads, eventOf, isTrade } from '@/domain/livestock/history'
import { parseCount } from '@/domain/numbers'
import type { Entry } from '@/domain/schema/entries'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { animalLabel } from '@/i18n/labels'
import { readHistory } from '@/services/livestock/history'

interface HeadsFieldProps {
  form: EntryFormState
  stored: Entry | null
}

function TradeHeads({ form, stored }: HeadsFieldProps): ReactElement | null {
  const t = useTranslate()
  const { values } = form
  const history = useQuery(readHistory, values.animalId)
  if (!history) return null
  const saved = eventOf(history, values.id)
  const sells = values.kind === 'income'
  if (!saved && (!startsEvent(values, stored) || (sells && history.kept === 0))) return null
  if (allHeads(history) === 1) {
    const name = animalLabel(t, history.animal)
    return sells && !saved ? <Txt variant="caption">{t('livestock.willBeSold', { name })}</Txt> : null
  }

  const typed = headsTyped(values, stored) || String(saved?.count ?? '')
  const heads = parseCount(typed)
  const keptAfter = saved && heads.ok ? history.kept + heads.value - saved.count : -1
  const hint = sells
    ? stayingHint(t, history.kept + (saved?.count ?? 0), typed)
    : keptAfter >= 0
      ? willBeHint(t, keptAfter)
      : undefined
  // A quantity that is a count is the number of heads, so it is not asked for twice.
  if (countsHeads(values))
    return (
      <Field problem={form.problems.count} hint={hint}>
        {null}
      </Field>
    )
  return (
    <NumberField
      {...form.field('count')}
      label={t(sells ? 'livestock.howMany.sold' : 'livestock.howMany.bought')}
      placeholder={saved && String(saved.count)}
      inputMode="numeric"
      hint={hint}
    />
  )
}

/** In the entry form: how many animals a sale or purchase is of, and what that leaves. */
export function HeadsField(props: HeadsFieldProps): ReactElement | null {
  const { values } = props.form
  return values.animalId !== null && isTrade(values) ? <TradeHeads {...props} /> : null
}
