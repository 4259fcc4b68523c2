import { useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { EntryRow } from '@/components/entries/EntryRow'
import { EmptyState } from '@/components/layout/EmptyState'
import { List } from '@/components/layout/List'
import { Txt } from '@/components/text/Txt'
import { PAGE_SIZE } from '@/constants/limits'
import { space } from '@/constants/tokens'
import type { Day } from '@/domain/days'
import { underDays, type EntryFilter } from '@/domain/entries/entries'
import type { Entry } from '@/domain/schema/entries'
import { useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { nearDayLabel } from '@/i18n/dates'
import { linkLabel } from '@/i18n/labels'
import { readDirectory } from '@/services/directory'
import { readEntries } from '@/services/entries/entryList'
import { useToday } from '@/store/today'

interface EntryListProps {
  rowFilter: EntryFilter
  /** Scrolls away above the rows. */
  header?: ReactNode
  /** In place of the usual "No entries". */
  empty?: ReactElement
}

const keyOf = (item: Day | Entry): string => (typeof item === 'string' ? `day ${item}` : `entry ${item.id}`)

/** Entries under their days, newest first, loaded as they are scrolled to. Give the `Screen` `scroll={false}`. */
export function EntryList({ rowFilter, header, empty }: EntryListProps): ReactElement {
  const t = useTranslate()
  const today = useToday()
  const directory = useQuery(readDirectory)
  const [most, setMost] = useState(PAGE_SIZE)
  const entries = useQuery(readEntries, rowFilter, most)
  const items = useMemo(() => entries && underDays(entries), [entries])
  const sharedLink = rowFilter.animalId !== undefined

  function draw({ item }: { item: Day | Entry }): ReactElement | null {
    if (!directory) return null
    return typeof item === 'string' ? (
      <Txt variant="label" ink="secondary" role="heading" style={styles.day}>
        {nearDayLabel(t, item, today)}
      </Txt>
    ) : (
      <EntryRow entry={item} directory={directory} context={sharedLink ? '' : linkLabel(t, directory, item)} />
    )
  }

  const nothing = empty ?? <EmptyState icon="notebook" title={t('common.noEntries')} message={t('money.emptyHint')} />
  return (
    <List
      testID="entries"
      header={header}
      data={directory && items}
      keyExtractor={keyOf}
      renderItem={draw}
      ListEmptyComponent={directory && items ? nothing : null}
      onEndReached={() => setMost(Math.max(PAGE_SIZE, 2 * (entries?.length ?? 0)))}
    />
  )
}

const styles = StyleSheet.create({ day: { paddingTop: space.xs, paddingHorizontal: space.xs } })
