import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { DayBookRow } from '@/components/entries/DayBookRow'
import { useEntryLines, type EntryLines } from '@/components/entries/useEntryLines'
import { EmptyState } from '@/components/layout/EmptyState'
import { List } from '@/components/layout/List'
import { Txt } from '@/components/text/Txt'
import { space } from '@/constants/tokens'
import type { Day } from '@/domain/days'
import { underDays, type DayBookFilter, type DayBookLine } from '@/domain/entries/dayBook'
import { useTranslate } from '@/hooks/useLanguage'
import { nearDayLabel } from '@/i18n/dates'
import { useToday } from '@/store/today'

interface LinesByDayProps {
  found: EntryLines | undefined
  /** The filter that found them. */
  rowFilter: DayBookFilter
  /** Scrolls away above the rows. */
  header?: ReactNode
  /** In place of the usual "No entries". */
  empty?: ReactElement
}

const keyOf = (item: Day | DayBookLine): string => (typeof item === 'string' ? item : item.key)

/** The day book's lines under their days, loaded as they are scrolled to. Give the `Screen` `scroll={false}`. */
export function LinesByDay({ found, rowFilter, header, empty }: LinesByDayProps): ReactElement {
  const t = useTranslate()
  const today = useToday()
  const { lines, names } = found ?? {}
  const items = useMemo(() => lines && underDays(lines), [lines])
  const withLink = rowFilter.animalId === undefined && rowFilter.cropCycleId === undefined

  const draw = useCallback(
    ({ item }: { item: Day | DayBookLine }): ReactElement | null => {
      if (typeof item !== 'string') return names ? <DayBookRow line={item} names={names} withLink={withLink} /> : null
      return (
        <Txt variant="label" ink="secondary" role="heading" style={styles.day}>
          {nearDayLabel(t, item, today)}
        </Txt>
      )
    },
    [t, names, today, withLink],
  )

  const nothing = empty ?? <EmptyState icon="notebook" title={t('common.noEntries')} message={t('money.emptyHint')} />
  return (
    <List
      strictMode
      testID="entries"
      header={header}
      data={items}
      keyExtractor={keyOf}
      renderItem={draw}
      ListEmptyComponent={found?.isCurrent ? nothing : null}
      onEndReached={found?.showEarlier}
    />
  )
}

/** The lines of a farm, crop or animal. It reads them itself, so that their arrival does not redraw the header. */
export function EntryList(props: Omit<LinesByDayProps, 'found' | 'empty'>): ReactElement {
  return <LinesByDay {...props} found={useEntryLines(props.rowFilter)} />
}

const styles = StyleSheet.create({ day: { paddingTop: space.xs, paddingHorizontal: space.xs } })
