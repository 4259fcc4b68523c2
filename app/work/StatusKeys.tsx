import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touch } from '@/components/controls/Touch'
import { Txt } from '@/components/text/Txt'
import { STATUS_SIGNS } from '@/components/work/StatusSwitch'
import { colors, radii, sizes, space, tones } from '@/constants/tokens'
import { tapFeedback } from '@/device/haptics'
import { ATTENDANCE_STATUSES, type AttendanceStatus } from '@/domain/choices'
import { useTranslate } from '@/hooks/useLanguage'

interface StatusKeyProps {
  workerId: string
  status: AttendanceStatus
  isChosen: boolean
  onChoose: (workerId: string, status: AttendanceStatus) => void
}

const StatusKey = memo(function StatusKey({ workerId, status, isChosen, onChoose }: StatusKeyProps): ReactElement {
  const t = useTranslate()
  function choose(): void {
    tapFeedback()
    onChoose(workerId, status)
  }
  return (
    <Touch
      role="radio"
      aria-checked={isChosen}
      aria-label={t(`statuses.${status}`)}
      onPress={choose}
      style={[styles.key, isChosen && styles[status]]}
    >
      <Txt
        variant={isChosen ? 'figure' : 'heading'}
        ink={!isChosen ? 'secondary' : status === 'absent' ? 'text' : 'onDark'}
        align="center"
        maxFontSizeMultiplier={1}
      >
        {STATUS_SIGNS[status]}
      </Txt>
    </Touch>
  )
})

interface StatusKeysProps extends Pick<StatusKeyProps, 'workerId' | 'onChoose'> {
  /** Whose they are, for screen readers. */
  label: string
  value: AttendanceStatus
}

/** A line's three-way switch. Its words are in the pinned line above, so each key holds only a sign. */
export function StatusKeys({ label, value, ...key }: StatusKeysProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.keys}>
      {ATTENDANCE_STATUSES.map((status) => (
        <StatusKey key={status} {...key} status={status} isChosen={status === value} />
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
