import { useId, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { create } from 'zustand'

import { TextBox, type TextBoxProps } from '@/components/controls/TextBox'
import { Touch } from '@/components/controls/Touch'
import { withSteadyPress } from '@/components/controls/withSteadyPress'
import { Icon } from '@/components/icons/Icon'
import { useAccent } from '@/components/layout/accent'
import { columnWidths, radii, sizes, space, tones } from '@/constants/tokens'
import { endsInSign, withSign, type Sign } from '@/domain/numbers'
import { useTranslate } from '@/hooks/useLanguage'

// The keys stay with a box until another number is typed. If they went with the focus, the form would move under a tap.
const useBoxInUse = create<string | null>(() => null)

const Key = withSteadyPress(function Key({ sign, onPress }: { sign: Sign; onPress: () => void }): ReactElement {
  const t = useTranslate()
  const accent = useAccent()
  return (
    <Touch
      aria-label={t(sign === '+' ? 'common.plus' : 'common.times')}
      onPress={onPress}
      style={[styles.key, { backgroundColor: tones[accent].wash, borderColor: tones[accent].border }]}
    >
      <Icon name={sign === '+' ? 'plus' : 'close'} color={tones[accent].ink} />
    </Touch>
  )
})

export interface SumKeys {
  /** Spread these on the `TextBox`. */
  box: Partial<TextBoxProps>
  keys: ReactElement
  /** True for the number box that had the focus last. */
  inUse: boolean
}

/** The + and × that a phone's number pad lacks, for a row that places them itself. Other fields use `SumBox`. */
export function useSumKeys(
  value: string,
  onChangeText: (text: string) => void,
  onFocus?: TextBoxProps['onFocus'],
): SumKeys {
  const id = useId()
  const inUse = useBoxInUse((used) => used === id)
  const [resumeCount, setResumeCount] = useState(0)

  function press(sign: Sign): void {
    onChangeText(withSign(value, sign))
    setResumeCount(resumeCount + 1)
  }

  return {
    inUse,
    box: {
      value,
      onChangeText,
      resumeCount,
      inputMode: 'decimal',
      // Typing replaces an amount that the form offered, but goes on with a sum.
      selectTextOnFocus: !endsInSign(value),
      onFocus: (event) => {
        useBoxInUse.setState(id, true)
        onFocus?.(event)
      },
    },
    keys: (
      <View style={styles.keys}>
        <Key sign="+" onPress={() => press('+')} />
        <Key sign="×" onPress={() => press('×')} />
      </View>
    ),
  }
}

export interface SumBoxProps extends TextBoxProps {
  value: string
  onChangeText: (text: string) => void
  /** When the keys show. */
  keys?: 'always' | 'inUse'
}

/** A box for a number or a sum. Its keys stand beside it, or beneath it in a narrow column. */
export function SumBox({ keys: shown = 'inUse', value, onChangeText, onFocus, ...box }: SumBoxProps): ReactElement {
  const sum = useSumKeys(value, onChangeText, onFocus)
  return (
    <View style={styles.line}>
      <View style={styles.box}>
        <TextBox {...sum.box} {...box} />
      </View>
      {(shown === 'always' || sum.inUse) && sum.keys}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.xs },
  box: { flexGrow: 1, flexShrink: 1, flexBasis: columnWidths.usual },
  keys: { flexDirection: 'row', gap: space.xs },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.field, borderWidth: sizes.hairline },
})
