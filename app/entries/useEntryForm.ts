import { spotLabel } from '@/components/entries/CreditFields'
import type { Bill } from '@/domain/entries/bills'
import type { CategoryFacts } from '@/domain/entries/categories'
import { billDraft, withChange, type EntryValues } from '@/domain/entries/entryValues'
import { parseBill } from '@/domain/entries/parseBill'
import { parseAmount, type Paise } from '@/domain/money'
import type { Entry } from '@/domain/schema/entries'
import { useForm, type Form } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { readCategoryFacts } from '@/services/entries/categories'
import type { EntryStart } from '@/services/entries/entries'

export interface EntryFormState extends Form<EntryValues, Bill> {
  facts: CategoryFacts
  /** The amount as it stands; null until it can be read. */
  totalPaise: Paise | null
}

/** Holds the entry form. Every change passes through `withChange`, so that the fields stay in step. */
export function useEntryForm(
  { directory, categories }: EntryStart,
  initial: () => EntryValues,
  stored: Entry | null,
): EntryFormState {
  const t = useTranslate()
  const facts = useQuery(readCategoryFacts) ?? categories
  const form = useForm<EntryValues, Bill>({
    initial,
    labels: ({ kind }) => ({
      amountPaise: t('common.amount'),
      category: t('common.category'),
      count: t('livestock.count'),
      quantity: t('common.quantity'),
      ratePaise: t('money.rate'),
      unit: t('common.unit'),
      cuts: t('money.parts.cuts'),
      shares: t('money.parts.shares'),
      spotPaise: spotLabel(t, kind),
      date: t('common.date'),
      note: t('common.note'),
    }),
    parse: (values, source) => parseBill(values, source, directory, stored),
    draft: billDraft,
  })
  const set: EntryFormState['set'] = (change) =>
    form.set((old) => withChange(old, typeof change === 'function' ? change(old) : change, facts))
  const total = parseAmount(form.values.amountPaise)
  return {
    ...form,
    facts,
    set,
    totalPaise: total.ok ? total.paise : null,
    field: (name) => ({ ...form.field(name), onChange: (value) => set({ [name]: value }) }),
  }
}
