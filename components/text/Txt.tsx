import memoize from 'lodash/memoize'
import { memo, type ReactElement } from 'react'
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native'

import { useTextStyle } from '@/components/text/fonts'
import { colors, tones, type TextVariant, type Tone } from '@/constants/tokens'

type Ink = Tone | 'text' | 'heading' | 'secondary' | 'onDark' | 'onDarkSoft' | 'lime'

export const inkColor = (ink: Ink): string =>
  ink in tones ? tones[ink as Tone].ink : colors[ink as Exclude<Ink, Tone>]

const inkStyle = memoize((ink: Ink): TextStyle => StyleSheet.create({ ink: { color: inkColor(ink) } }).ink)

const USUAL_INK: Partial<Record<TextVariant, Ink>> = { caption: 'secondary', title: 'heading', heading: 'heading' }

interface TxtProps extends TextProps {
  variant?: TextVariant
  ink?: Ink
  align?: 'center' | 'right'
}

/** All text goes through this, for the language's font and line height. */
export const Txt = memo(function Txt(props: TxtProps): ReactElement {
  const { variant = 'body', ink, align, style, maxFontSizeMultiplier, ...text } = props
  const color = inkStyle(ink ?? USUAL_INK[variant] ?? 'text')
  const font = useTextStyle(variant, maxFontSizeMultiplier ?? undefined, text.children)
  // iOS cannot fit a fixed line into less room, so it would go on shrinking the letters, down to 4 pt.
  const fitted = text.adjustsFontSizeToFit && { lineHeight: undefined, minHeight: font.lineHeight }
  return <Text {...text} allowFontScaling={false} style={[font, fitted, color, align && styles[align], style]} />
})

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
})
