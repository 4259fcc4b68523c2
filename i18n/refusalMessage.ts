import type { Refusal } from '@/domain/refusals'
import type { WorkCategory } from '@/domain/schema/workCategories'
import { workLabel } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'

/** Why a write was refused, or why a draft can no longer be saved as it is. */
export function refusalMessage(t: Translate, reason: Refusal): string {
  switch (reason.cause) {
    case 'badFields':
      return t(`problems.${Object.values(reason.problems)[0] ?? 'badValue'}`)
    case 'gone':
      return t('refusals.gone', { context: reason.table })
    case 'archived': {
      const { table, record } = reason
      return t('refusals.archived', {
        name: table === 'workCategories' ? workLabel(t, record as WorkCategory) : record.name,
      })
    }
    default:
      return t(`refusals.${reason.cause}`)
  }
}
