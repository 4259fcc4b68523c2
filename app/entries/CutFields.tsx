import type { ReactElement } from 'react'

import type { EntryFormState } from '@/app/entries/useEntryForm'
import { Button } from '@/components/controls/Button'
import { Selector } from '@/components/controls/Selector'
import { categoryOptions } from '@/components/entries/options'
import { Field } from '@/components/forms/Field'
import { AmountField } from '@/components/forms/TextField'
import { categoryLook } from '@/components/icons/looks'
import { Card } from '@/components/layout/Card'
import { MoneyFact } from '@/components/layout/Fact'
import { Stack } from '@/components/layout/Layout'
import { pick } from '@/components/overlays/pick'
import type { Category } from '@/domain/choices'
import { cutCategories } from '@/domain/entries/categories'
import { newCut, type CutValues } from '@/domain/entries/entryValues'
import { isBlankLine, lineProblem, sumOfLines } from '@/domain/entries/parseBill'
import { paise } from '@/domain/money'
import { useTranslate } from '@/hooks/useLanguage'
import { categoryLabel } from '@/i18n/labels'

/** What the buyer takes off a sale. Each cut is saved as an expense of its own category. */
export function CutFields({ form }: { form: EntryFormState }): ReactElement {
  const t = useTranslate()
  const {
    values: { cuts, scope },
    problems,
    facts,
    totalPaise,
  } = form
  const own = { entryCategories: facts.own }
  const net = totalPaise === null ? null : paise(totalPaise - sumOfLines(cuts))
  const change = (at: number, some: Partial<CutValues>): void =>
    form.set((old) => ({ cuts: old.cuts.map((cut, index) => (index === at ? { ...cut, ...some } : cut)) }))

  async function chooseCategory(chosen?: Category): Promise<Category | undefined> {
    const options = categoryOptions(t, own, cutCategories(facts, scope)).map((option) => ({
      ...option,
      chosen: option.value === chosen,
    }))
    return (await pick({ title: t('money.cutFor'), options }))?.value
  }

  async function recategorise(at: number): Promise<void> {
    const category = await chooseCategory(cuts[at]?.category)
    if (category) change(at, { category })
  }

  return (
    <Card>
      {cuts.map((cut, index) => (
        <Stack key={index} gap="xs">
          <Selector
            short
            label={t('money.cutFor')}
            value={categoryLabel(t, own, cut.category)}
            icon={categoryLook(cut.category).icon}
            onPress={() => recategorise(index)}
          />
          <AmountField
            unlabelled
            label={categoryLabel(t, own, cut.category)}
            placeholder={t('common.amount')}
            autoFocus={isBlankLine(cut) && !form.fromDraft}
            value={cut.amountPaise}
            problem={problems.cuts && !isBlankLine(cut) ? lineProblem(cut) : undefined}
            onChange={(amountPaise) => change(index, { amountPaise })}
          />
        </Stack>
      ))}
      {!cuts.some(isBlankLine) && (
        <Button
          look="soft"
          icon="plus"
          label={t('money.anotherCut')}
          onPress={() => form.set({ cuts: [...cuts, newCut(cuts)] })}
        />
      )}
      <Field problem={problems.cuts === 'cutsAboveSale' ? problems.cuts : undefined}>
        {net !== null && <MoneyFact label={t('money.afterCuts')} testID="after-cuts" amount={net} tone="signed" />}
      </Field>
    </Card>
  )
}
