import type { ReactElement, ReactNode, Ref } from 'react'
import { FlatList, StyleSheet, View, type FlatListProps, type ScrollViewProps } from 'react-native'

import { ContentScrollView, contentStyle } from '@/components/layout/ContentScrollView'
import { ListCell } from '@/components/layout/ListCell'
import { space } from '@/constants/tokens'

interface ListProps<Item> extends FlatListProps<Item> {
  /** Scrolls away above the rows. */
  header?: ReactNode
  /** Sets the header's parts and the rows closer, so that more rows are in view. */
  dense?: boolean
  /** The header and the rows run from edge to edge, with nothing between them. */
  flush?: boolean
  ref?: Ref<FlatList<Item>>
  /** Redraws only the rows whose item changed, given a steady `renderItem`. FlatList has it, but its types do not. */
  strictMode?: boolean
}

const renderScrollView = (props: ScrollViewProps): ReactElement<ScrollViewProps> => <ContentScrollView {...props} />

/** A screen's virtualised list. Give the `Screen` `scroll={false}`. */
export function List<Item>({ header, dense, flush, ...list }: ListProps<Item>): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={6}
      maxToRenderPerBatch={6}
      windowSize={3}
      // On Android, clipping takes the focus from a text box in a row or in the header.
      removeClippedSubviews={false}
      renderScrollComponent={renderScrollView}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={flush ? null : ((dense ? DENSE_GAP : GAP) as never)}
      {...list}
      ListHeaderComponent={
        header ? <View style={!flush && (dense ? styles.denseHeader : styles.header)}>{header}</View> : null
      }
      contentContainerStyle={!flush && contentStyle}
    />
  )
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.md },
  gap: { height: space.sm },
  denseHeader: { gap: space.xs + space.xxs, paddingBottom: space.xs + space.xxs },
  denseGap: { height: space.xs },
})

// As an element, which FlatList takes though its types do not, it is never redrawn.
const GAP = <View style={styles.gap} />
const DENSE_GAP = <View style={styles.denseGap} />
