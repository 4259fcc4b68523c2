import type { ReactElement } from 'react'

import { CategoryList } from '@/components/categories/CategoryList'
import { askWorkName, WORK_CATEGORIES } from '@/components/work/WorkNameDialog'
import { useQuery } from '@/hooks/useQuery'
import { readWorkCategories } from '@/services/work/workCategories'

export function WorkCategoriesScreen(): ReactElement {
  const categories = useQuery(readWorkCategories)
  return <CategoryList table={WORK_CATEGORIES} categories={categories} icon="work" onAdd={() => askWorkName()} />
}
