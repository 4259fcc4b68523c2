import {
  useCallback,
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react'
import { FlatList } from 'react-native'

import { ColumnWords } from '@/app/work/ColumnWords'
import { MarkRow } from '@/app/work/MarkRow'
import { SheetFoot } from '@/app/work/SheetFoot'
import { useNextBox } from '@/app/work/useNextBox'
import type { SheetActions } from '@/app/work/useSheetActions'
import { List } from '@/components/layout/List'
import { Txt } from '@/components/text/Txt'
import { sizes } from '@/constants/tokens'
import type { Crew } from '@/domain/work/crews'
import type { SheetRow } from '@/domain/work/savedSheet'
import { useTranslate } from '@/hooks/useLanguage'
import type { SheetFacts } from '@/services/work/attendance'

/** The pinned line is the list's first item, which is how it stays while the bar above it scrolls away. */
type Item = SheetRow | null

const keyOf = (item: Item): string => (item ? `row ${item.worker.id}` : 'columns')

// The list's header counts as 0.
const PINNED = [1]

/** No more rows than this are in view under the crew's bar, on most phones. */
const TOP_ROWS = 8

export interface SheetListHandle {
  showTop: () => void
  /** `index` is among the rows given. */
  showRow: (index: number) => void
}

interface SheetListProps {
  ref: Ref<SheetListHandle>
  rows: readonly SheetRow[]
  facts: SheetFacts
  crew: Crew
  actions: SheetActions
  header: ReactNode
}

export function SheetList({ ref, rows, facts, crew, actions, header }: SheetListProps): ReactElement {
  const t = useTranslate()
  const list = useRef<FlatList<Item>>(null)
  const boxes = useNextBox(rows)
  // A row is shown after the next drawing, since a search may hide it until then.
  const [wanted, setWanted] = useState<{ index: number }>()
  useImperativeHandle(
    ref,
    () => ({ showTop: () => list.current?.scrollToOffset({ offset: 0 }), showRow: (index) => setWanted({ index }) }),
    [],
  )
  useEffect(() => {
    if (wanted) list.current?.scrollToIndex({ index: wanted.index + 1, viewPosition: 0.5, animated: false })
  }, [wanted])
  const isCrewNew = useDeferredValue(crew) !== crew
  const renderItem = useCallback(
    ({ item, index }: { item: Item; index: number }) =>
      item ? (
        <MarkRow
          row={item}
          facts={facts}
          crew={crew}
          actions={actions}
          boxes={boxes}
          canWait={isCrewNew && index > TOP_ROWS}
        />
      ) : (
        <ColumnWords facts={facts} crew={crew} />
      ),
    [facts, crew, actions, boxes, isCrewNew],
  )
  return (
    <List
      ref={list}
      testID="sheet-list"
      flush
      strictMode
      data={[null, ...rows]}
      keyExtractor={keyOf}
      renderItem={renderItem}
      stickyHeaderIndices={PINNED}
      initialNumToRender={7}
      maxToRenderPerBatch={4}
      // A row that has never been drawn has no known place, but nearly all rows are of one height.
      onScrollToIndexFailed={({ index }) =>
        list.current?.scrollToOffset({ offset: index * sizes.bigTouch, animated: false })
      }
      header={header}
      ListFooterComponent={
        <>
          {rows.length === 0 && (
            <Txt variant="caption" align="center">
              {t('common.noMatches')}
            </Txt>
          )}
          <SheetFoot facts={facts} />
        </>
      }
    />
  )
}
