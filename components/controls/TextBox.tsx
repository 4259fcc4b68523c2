import ThemedInput from '@rneui/themed/dist/Input'
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react'
import { Platform, StyleSheet, type TextInput, type TextInputProps } from 'react-native'

import { useAccent } from '@/components/layout/accent'
import { useTextStyle } from '@/components/text/fonts'
import { space, tones, type TextVariant } from '@/constants/tokens'
import { useStableCallback } from '@/hooks/useStableCallback'

export interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  'aria-label': string
  variant?: TextVariant
  before?: ReactElement<object>
  wrong?: boolean
  /** Centres the text with no padding, for a narrow box on a list's line. */
  tight?: boolean
  ref?: Ref<{ focus: () => void }>
  /** Each time this rises, the box takes the focus with the caret after its text. */
  resumeCount?: number
}

// `selectTextOnFocus` selects late: after a timer in the browser, and at the next layout on Android. By then the first
// digit may be in, and the second would replace it.
function select(input: TextInput, from: number, to: number): void {
  if (Platform.OS === 'web') (input as unknown as HTMLInputElement).setSelectionRange(from, to)
  else input.setSelection(from, to)
}

/** The bare box that text is typed in. Forms use the fields in `components/forms`, which add a label and a message. */
export function TextBox(props: TextBoxProps): ReactElement {
  const {
    variant = 'body',
    before,
    wrong,
    tight,
    ref,
    resumeCount,
    autoFocus,
    selectTextOnFocus,
    onFocus,
    onBlur,
    ...input
  } = props
  // With a line height, a one-line input sets its text too low on iOS.
  const { fontFamily, fontSize } = useTextStyle(variant)
  const [hasFocus, setHasFocus] = useState(false)
  const { ink } = tones[useAccent()]
  const box = useRef<{ input: TextInput }>(null)
  useImperativeHandle(ref, () => ({ focus: () => box.current?.input.focus() }), [])
  // The browser's box puts its caret back as it settles, which turns a quickly typed 480 into 804. So it settles first.
  const focusLate = useRef(autoFocus && Platform.OS === 'web')
  useEffect(() => {
    if (focusLate.current) box.current?.input.focus()
  }, [])

  const resume = useStableCallback(() => {
    const end = input.value?.length ?? 0
    box.current?.input.focus()
    if (box.current) select(box.current.input, end, end)
  })
  useEffect(() => {
    if (resumeCount) resume()
  }, [resumeCount, resume])

  const focused: TextInputProps['onFocus'] = (event) => {
    if (selectTextOnFocus && input.value && box.current) select(box.current.input, 0, input.value.length)
    setHasFocus(true)
    onFocus?.(event)
  }

  return (
    <ThemedInput
      autoComplete="off"
      allowFontScaling={false}
      {...input}
      ref={box as never}
      autoFocus={autoFocus && Platform.OS !== 'web'}
      onFocus={focused}
      onBlur={(event) => {
        setHasFocus(false)
        onBlur?.(event)
      }}
      leftIcon={before}
      inputStyle={[
        styles.input,
        { fontFamily, fontSize },
        tight && styles.tight,
        input.multiline && styles.lines,
        variant === 'lead' && styles.large,
      ]}
      // An undefined style would replace the theme's own.
      inputContainerStyle={[hasFocus && { borderColor: ink, boxShadow: `0 0 0 1px ${ink}` }, wrong && styles.wrong]}
    />
  )
}

const styles = StyleSheet.create({
  // The whole box shows the focus, the ₹ included, in place of the browser's ring.
  input: { outlineStyle: 'solid', outlineWidth: 0 },
  tight: { paddingHorizontal: 0, textAlign: 'center' },
  lines: { paddingVertical: space.md, textAlignVertical: 'top' },
  large: { paddingVertical: 0 },
  wrong: { borderColor: tones.red.ink, backgroundColor: tones.red.wash },
})
