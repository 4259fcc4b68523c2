import type { ReactElement } from 'react'

import { CategoryList } from '@/components/categories/CategoryList'
import { askPay } from '@/components/work/PayDialog'
import { askWorkName, WORK_CATEGORIES } from '@/components/work/WorkNameDialog'
import type { WorkCategory } from '@/domain/schema/workCategories'
import { usualPay } from '@/domain/work/crews'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { useWrite } from '@/hooks/useWrite'
import { workLabel } from '@/i18n/labels'
import { workPayLabel } from '@/i18n/workLabels'
import { readWorkCategories, saveUsualPay } from '@/services/work/workCategories'

export function WorkCategoriesScreen(): ReactElement {
  const t = useTranslate()
  const write = useWrite()
  const categories = useQuery(readWorkCategories)

  async function changePay(category: WorkCategory): Promise<void> {
    const answer = await askPay({
      title: workLabel(t, category),
      message: t('attendance.pay.usualHint'),
      pay: usualPay(category),
    })
    if (!answer) return
    await write(() => ({
      plan: saveUsualPay(category.id, answer.pay),
      message: t('attendance.pay.saved'),
      undoable: true,
    }))
  }

  return (
    <CategoryList
      table={WORK_CATEGORIES}
      categories={categories}
      icon="work"
      captionOf={(category) => (category.ratePaise === null ? '' : workPayLabel(t, category))}
      more={{
        label: t('attendance.pay.usual'),
        captionOf: (category) => workPayLabel(t, category),
        onChoose: changePay,
      }}
      onAdd={() => askWorkName()}
    />
  )
}
