import { useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touch } from '@/components/controls/Touch'
import { Icon } from '@/components/icons/Icon'
import { Txt } from '@/components/text/Txt'
import { colors, radii, shadows, sizes, space, tones } from '@/constants/tokens'
import { tapFeedback } from '@/device/haptics'
import { PIN_LENGTH } from '@/domain/lock/lockRules'
import { useTranslate } from '@/hooks/useLanguage'

interface PinPadProps {
  title: string
  problem: string | null
  /** Takes no digits. */
  waiting?: boolean
  onEntered: (pin: string) => Promise<void>
}

const ROWS = ['123', '456', '789']

/** The app's own keypad: larger than a keyboard's, and no keyboard app sees the PIN. */
export function PinPad({ title, problem, waiting, onEntered }: PinPadProps): ReactElement {
  const t = useTranslate()
  // Two quick taps can arrive before a render.
  const digits = useRef('')
  const [entered, setEntered] = useState(0)

  function show(pin: string): void {
    digits.current = pin
    setEntered(pin.length)
  }

  function press(digit: string | null): void {
    if (digits.current.length === PIN_LENGTH) return
    const pin = digit === null ? digits.current.slice(0, -1) : digits.current + digit
    tapFeedback()
    show(pin)
    if (pin.length === PIN_LENGTH) void onEntered(pin).finally(() => show(''))
  }

  const key = (digit: string): ReactElement => (
    <Touch key={digit} disabled={waiting} onPress={() => press(digit)} style={[styles.slot, styles.key]}>
      <Txt variant="title">{digit}</Txt>
    </Touch>
  )

  return (
    <View testID="pin-pad" style={styles.pad}>
      <Txt variant="figure" ink="heading" align="center" role="heading">
        {title}
      </Txt>
      <View accessible role="img" aria-label={t('lock.digits', { entered })} style={styles.dots}>
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < entered && styles.filled]} />
        ))}
      </View>
      {/* The line is always there, so that the keys do not move under the thumb. A countdown is not read out. */}
      <View aria-live={waiting ? 'off' : 'polite'}>
        <Txt variant="label" ink="red" align="center">
          {problem ?? '\u00a0'}
        </Txt>
      </View>
      {ROWS.map((row) => (
        <View key={row} style={styles.row}>
          {[...row].map(key)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.slot} />
        {key('0')}
        <Touch aria-label={t('lock.backspace')} disabled={waiting} onPress={() => press(null)} style={styles.slot}>
          <Icon name="backspace" color={colors.heading} size={sizes.iconLarge} />
        </Touch>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  pad: { gap: space.sm, paddingHorizontal: space.sm },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.xl, paddingTop: space.md },
  dot: {
    width: space.xl,
    height: space.xl,
    borderRadius: radii.round,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
  },
  filled: { borderColor: tones.teal.ink, backgroundColor: tones.teal.ink },
  row: { flexDirection: 'row', gap: space.sm },
  // The empty slot needs a key's least width too, or Yoga gives it less than its third.
  slot: {
    flex: 1,
    minWidth: sizes.touch,
    minHeight: sizes.bigTouch + space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  key: {
    borderRadius: radii.tile,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.row,
  },
})
