import { useNavigation } from '@react-navigation/native'
import { useCallback, useLayoutEffect, useRef, type ReactElement } from 'react'
import { Animated, StyleSheet, View, type ScrollView } from 'react-native'

import { DaysLine, WorkerLine } from '@/app/work/MonthLines'
import { useSidewaysScroll } from '@/app/work/useSidewaysScroll'
import { List } from '@/components/layout/List'
import type { Day } from '@/domain/days'
import type { MonthRow } from '@/domain/work/monthSheet'
import { useTranslate } from '@/hooks/useLanguage'
import { workerLabel } from '@/i18n/workerLabels'
import type { MonthFacts } from '@/services/work/monthSheet'

const keyOf = ({ worker }: MonthRow): string => worker.id

/** Workers down and days across. Only the rows and columns near the screen are drawn. */
export function MonthGrid({ rows, columns, workers }: MonthFacts): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const sideways = useRef<ScrollView>(null)
  const { band, width, farthest, onScroll } = useSidewaysScroll(columns.length)

  // A phone starts at `contentOffset`, which a browser ignores.
  useLayoutEffect(() => void sideways.current?.scrollTo({ x: farthest, animated: false }), [farthest])

  const openSheet = useCallback((date: Day) => navigation.navigate('Attendance', { date }), [navigation])
  const openDay = useCallback(
    (workerId: string, date: Day) => navigation.navigate('MarkForm', { workerId, date }),
    [navigation],
  )

  return (
    <Animated.ScrollView
      ref={sideways}
      horizontal
      keyboardShouldPersistTaps="handled"
      bounces={false}
      overScrollMode="never"
      scrollEventThrottle={1}
      contentOffset={{ x: farthest, y: 0 }}
      onScroll={onScroll}
      testID="month-grid"
      style={styles.fill}
    >
      <View style={{ width }}>
        <DaysLine band={band} columns={columns} onOpen={openSheet} />
        <List
          flush
          data={rows}
          keyExtractor={keyOf}
          renderItem={({ item }) => (
            <WorkerLine
              row={item}
              name={workerLabel(t, item.worker, workers)}
              band={band}
              columns={columns}
              onOpen={openDay}
            />
          )}
          initialNumToRender={7}
          maxToRenderPerBatch={4}
          style={styles.fill}
        />
      </View>
    </Animated.ScrollView>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
