import type { CSSProperties, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { DayPickerProps } from '@/components/controls/dayPickerProps'
import { SelectorFace } from '@/components/controls/Selector'
import { Later } from '@/components/layout/Later'
import { FIRST_DAY, isDay } from '@/domain/days'

/** The browser's own date input lies unseen over the selector. It is slow to build, so the screen comes first. */
export function DayPicker({ face, day, latest, onPick }: DayPickerProps): ReactElement {
  return (
    <View style={styles.frame}>
      <SelectorFace {...face} />
      <Later>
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
      </Later>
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
