import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touch } from '@/components/controls/Touch'
import { Txt } from '@/components/text/Txt'
import { STATUS_SIGNS } from '@/components/work/StatusSwitch'
import { colors, radii, sizes, space, tones } from '@/constants/tokens'
import { tapFeedback } from '@/device/haptics'
import { ATTENDANCE_STATUSES, type AttendanceStatus } from '@/domain/choices'
import type { Translate } from '@/i18n/translator'

interface StatusKeysProps {
  /** Handed down, so that the rows do not each subscribe to the language twice. */
  t: Translate
  /** Whose they are, for screen readers. */
  label: string
  value: AttendanceStatus
  onChange: (status: AttendanceStatus) => void
}

/** A line's three-way switch. Its words are in the pinned line above, so each key holds only a sign. */
export function StatusKeys({ t, label, value, onChange }: StatusKeysProps): ReactElement {
  function change(status: AttendanceStatus): void {
    tapFeedback()
    onChange(status)
  }
  return (
    <View role="radiogroup" aria-label={label} style={styles.keys}>
      {ATTENDANCE_STATUSES.map((status) => (
        <Touch
          key={status}
          role="radio"
          aria-checked={status === value}
          aria-label={t(`statuses.${status}`)}
          onPress={() => change(status)}
          style={status === value ? CHOSEN[status] : styles.key}
        >
          <Txt
            variant={status === value ? 'figure' : 'heading'}
            ink={status !== value ? 'secondary' : status === 'absent' ? 'text' : 'onDark'}
            align="center"
            maxFontSizeMultiplier={1}
          >
            {STATUS_SIGNS[status]}
          </Txt>
        </Touch>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row' },
  // The border is the colour of the row, so the keys look apart while all of the row's height takes the tap.
  key: {
    width: sizes.bigTouch,
    minHeight: sizes.bigTouch,
    justifyContent: 'center',
    borderRadius: radii.row,
    borderWidth: space.xs - sizes.hairline,
    borderColor: colors.card,
    backgroundColor: colors.field,
  },
  present: { backgroundColor: tones.teal.ink },
  half: { backgroundColor: tones.amber.ink },
  // Absent stays pale, so that those who came stand out in glare.
  absent: { backgroundColor: colors.border },
})

const CHOSEN = {
  present: [styles.key, styles.present],
  half: [styles.key, styles.half],
  absent: [styles.key, styles.absent],
}
