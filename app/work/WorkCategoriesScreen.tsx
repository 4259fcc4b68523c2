import partition from 'lodash/partition'
import type { ReactElement } from 'react'

import { Row, RowGroup } from '@/components/layout/Row'
import { Screen } from '@/components/layout/Screen'
import { ask } from '@/components/overlays/ask'
import { Heading } from '@/components/text/Heading'
import { Txt } from '@/components/text/Txt'
import { askWorkName } from '@/components/work/WorkNameDialog'
import type { WorkCategory } from '@/domain/schema/workCategories'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { useWrite } from '@/hooks/useWrite'
import { workLabel } from '@/i18n/labels'
import { archiveWorkCategory, readWorkCategories } from '@/services/work/workCategories'

export function WorkCategoriesScreen(): ReactElement {
  const t = useTranslate()
  const write = useWrite()
  const categories = useQuery(readWorkCategories)
  const [archived, inUse] = partition(categories, (category) => category.archived)

  async function open(category: WorkCategory): Promise<void> {
    const [move, moved] = category.archived
      ? (['bringBack', 'broughtBack'] as const)
      : (['archive', 'archived'] as const)
    const answer = await ask({
      title: workLabel(t, category),
      answers: [
        { value: 'rename', label: t('attendance.work.rename'), caption: t('attendance.work.renameHint') },
        { value: 'move', label: t(`attendance.work.${move}`), caption: t(`attendance.work.${move}Hint`) },
      ],
    })
    if (answer === 'rename') await askWorkName(category)
    if (answer === 'move') {
      await write(() => ({
        message: t(`attendance.work.${moved}`),
        plan: archiveWorkCategory(category, !category.archived),
        undoable: true,
      }))
    }
  }

  const rows = (group: readonly WorkCategory[]): ReactElement => (
    <RowGroup>
      {group.map((category) => (
        <Row
          key={category.id}
          flat
          title={workLabel(t, category)}
          icon={category.archived ? 'archive' : 'work'}
          tone={category.archived ? 'slate' : 'teal'}
          onPress={() => open(category)}
        />
      ))}
    </RowGroup>
  )

  return (
    <Screen
      title={t('attendance.work.title')}
      accent="teal"
      add={{ label: t('attendance.work.add'), onPress: () => askWorkName() }}
    >
      {categories && (
        <>
          <Txt variant="caption">{t(inUse.length > 0 ? 'attendance.work.intro' : 'attendance.work.noneInUse')}</Txt>
          {rows(inUse)}
          {archived.length > 0 && <Heading title={t('attendance.work.archived')} />}
          {rows(archived)}
        </>
      )}
    </Screen>
  )
}
