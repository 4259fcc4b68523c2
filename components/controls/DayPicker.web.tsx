import { useEffect, useState, type CSSProperties, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { DayPickerProps } from '@/components/controls/dayPickerProps'
import { SelectorFace } from '@/components/controls/Selector'
import { FIRST_DAY, isDay } from '@/domain/days'

/** The browser's own date input lies unseen over the selector. */
export function DayPicker({ face, day, latest, onPick }: DayPickerProps): ReactElement {
  // A phone's picker costs nothing until it is tapped. This one is slow to build, so it waits until the screen is up.
  const [isIdle, setIsIdle] = useState(false)
  useEffect(() => {
    const idle = requestIdleCallback(() => setIsIdle(true), { timeout: 500 })
    return () => cancelIdleCallback(idle)
  }, [])
  return (
    <View style={styles.frame}>
      <SelectorFace {...face} />
      {isIdle && (
        <input
          type="date"
          aria-label={face.label}
          value={day}
          min={FIRST_DAY}
          max={latest}
          onClick={(event) => event.currentTarget.showPicker()}
          onChange={({ target }) => isDay(target.value) && target.value <= latest && onPick(target.value)}
          style={cover}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ frame: { flexGrow: 1 } })

const cover: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
}
