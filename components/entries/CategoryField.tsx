import type { ReactElement } from 'react'

import { askCategoryName } from '@/components/categories/CategoryNameDialog'
import { TopChips } from '@/components/controls/TopChips'
import { ENTRY_CATEGORIES } from '@/components/entries/entryCategoryTable'
import { categoryOptions } from '@/components/entries/options'
import { Field } from '@/components/forms/Field'
import { space } from '@/constants/tokens'
import type { Category } from '@/domain/choices'
import { categoryScope, offeredCategories, type CategoryFacts } from '@/domain/entries/categories'
import type { Entry } from '@/domain/schema/entries'
import type { FieldProps } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'

interface CategoryFieldProps extends FieldProps<Category | null>, Pick<Entry, 'scope' | 'kind'> {
  facts: CategoryFacts
}

/** The most used categories in two rows. "More" has the rest, and adds the farmer's own. */
export function CategoryField({ facts, scope, kind, problem, ...chips }: CategoryFieldProps): ReactElement {
  const t = useTranslate()
  const { value, onChange } = chips
  const offered = offeredCategories(facts, scope, kind)
  // An archived category shows only for the entry that has it.
  const categories = value === null || offered.includes(value) ? offered : [...offered, value]

  async function add(): Promise<void> {
    const id = await askCategoryName({ table: ENTRY_CATEGORIES, fields: { scope: categoryScope(scope), kind } })
    if (id !== null) onChange(id)
  }

  return (
    <Field problem={problem}>
      <TopChips
        {...chips}
        rows={2}
        inset={2 * space.lg}
        options={categoryOptions(t, { entryCategories: facts.own }, categories)}
        actions={[{ label: t('money.categories.add'), icon: 'plus', onPress: add }]}
      />
    </Field>
  )
}
