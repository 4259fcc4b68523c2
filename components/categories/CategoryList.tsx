import partition from 'lodash/partition'
import type { ReactElement } from 'react'

import { askCategoryName, type CategoryTable } from '@/components/categories/CategoryNameDialog'
import { useNameSearch } from '@/components/controls/useNameSearch'
import type { IconName } from '@/components/icons/icons'
import { List } from '@/components/layout/List'
import { Row } from '@/components/layout/Row'
import { Screen } from '@/components/layout/Screen'
import { ask } from '@/components/overlays/ask'
import { Heading } from '@/components/text/Heading'
import { Txt } from '@/components/text/Txt'
import { useTranslate } from '@/hooks/useLanguage'
import { useWrite } from '@/hooks/useWrite'
import type { NamedCategory } from '@/services/namedCategories'

interface CategoryListProps<One> {
  table: CategoryTable<One>
  /** Undefined while they are read. */
  categories: readonly One[] | undefined
  icon: IconName
  captionOf?: (category: One) => string
  /** One more thing that can be done with a category in use. */
  more?: { label: string; captionOf: (category: One) => string; onChoose: (category: One) => void }
  onAdd: () => void
}

/** A screen on which categories are added, renamed, archived and brought back. */
export function CategoryList<One extends NamedCategory>({
  table,
  categories,
  icon,
  captionOf,
  more,
  onAdd,
}: CategoryListProps<One>): ReactElement {
  const { words } = table
  const t = useTranslate()
  const write = useWrite()
  const search = useNameSearch(categories?.length ?? 0)
  const [archived, inUse] = partition(categories, (category) => category.archived)

  async function open(category: One): Promise<void> {
    const move = category.archived ? 'bringBack' : 'archive'
    const answer = await ask({
      title: table.label(t, category),
      answers: [
        ...(more && !category.archived
          ? [{ value: 'more', label: more.label, caption: more.captionOf(category) }]
          : []),
        { value: 'rename', label: t('attendance.work.rename'), caption: t(`${words}.renameHint`) },
        { value: 'move', label: t(`attendance.work.${move}`), caption: t(`${words}.${move}Hint`) },
      ],
    })
    if (answer === 'more') more?.onChoose(category)
    if (answer === 'rename') await askCategoryName({ table, category })
    if (answer === 'move') {
      await write(() => ({
        message: t(category.archived ? `${words}.broughtBack` : 'attendance.work.archived'),
        plan: table.archive(category, !category.archived),
        undoable: true,
      }))
    }
  }

  const found = (group: readonly One[]): readonly One[] =>
    group.filter((category) => search.matches?.(table.label(t, category)) ?? true)
  const [firstArchived] = found(archived)

  return (
    <Screen
      title={t(`${words}.title`)}
      titleControl={search.box}
      actions={search.actions}
      accent="teal"
      scroll={false}
      add={{ label: t(`${words}.add`), onPress: onAdd }}
    >
      {categories && (
        <List
          dense
          data={[...found(inUse), ...found(archived)]}
          keyExtractor={({ id }) => id}
          initialNumToRender={10}
          header={<Txt variant="caption">{t(inUse.length > 0 ? `${words}.intro` : `${words}.noneInUse`)}</Txt>}
          renderItem={({ item: category }) => (
            <>
              {category === firstArchived && <Heading title={t('attendance.work.archived')} />}
              <Row
                title={table.label(t, category)}
                icon={category.archived ? 'archive' : icon}
                caption={captionOf?.(category)}
                tone={category.archived ? 'slate' : 'teal'}
                onPress={() => open(category)}
              />
            </>
          )}
        />
      )}
    </Screen>
  )
}
