import ThemedSwitch from '@rneui/themed/dist/Switch'
import type { ReactElement } from 'react'
import { Platform, StyleSheet, View } from 'react-native'

import { Touch } from '@/components/controls/Touch'
import { useAccent } from '@/components/layout/accent'
import { Txt } from '@/components/text/Txt'
import { colors, space, tones } from '@/constants/tokens'
import { tapFeedback } from '@/device/haptics'
import type { FieldProps } from '@/hooks/useForm'

/** The whole line is the switch, since the platform's own is too small for a thumb. */
export function SwitchField({ label, hint, value, onChange }: FieldProps<boolean> & { hint?: string }): ReactElement {
  const { ink } = tones[useAccent()]
  function flip(): void {
    tapFeedback()
    onChange(!value)
  }
  return (
    <Touch role="switch" aria-label={label} aria-checked={value} onPress={flip} style={styles.line}>
      <View style={styles.words}>
        <Txt variant="strong">{label}</Txt>
        {hint ? <Txt variant="caption">{hint}</Txt> : null}
      </View>
      <View aria-hidden {...(Platform.OS === 'web' && { inert: true })} style={styles.picture}>
        <ThemedSwitch
          value={value}
          color={ink}
          trackColor={{ true: ink, false: colors.outline }}
          thumbColor={colors.card}
        />
      </View>
    </Touch>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  picture: { pointerEvents: 'none' },
})
