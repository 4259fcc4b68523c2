import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold'
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular'
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold'
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold'
import { loadAsync } from 'expo-font'
import { createContext, useContext } from 'react'
import { Platform, StyleSheet, type TextStyle } from 'react-native'

import { lineHeights, textStyles, type TextVariant, type Weight } from '@/constants/tokens'
import { textScale, UNAPPLIED_TEXT_SCALE } from '@/device/textScale'
import type { Language } from '@/domain/choices'

type Script = keyof typeof lineHeights

export const scriptOf = (language: Language): Script => (language === 'en' ? 'latin' : 'devanagari')

// One family for each weight and no `fontWeight`: Android drops a loaded font when it is asked for bold.
const FILES: Record<Script, Record<Weight, number>> = {
  latin: { regular: Inter_400Regular, strong: Inter_600SemiBold, heavy: Inter_800ExtraBold },
  devanagari: { regular: Poppins_400Regular, strong: Poppins_600SemiBold, heavy: Poppins_700Bold },
}

/** Never rejects: the system font serves if ours will not load. */
export async function loadFonts(script: Script): Promise<void> {
  const files = Object.entries(FILES[script]).map(([weight, file]) => [`${script}-${weight}`, file])
  const loading = loadAsync(Object.fromEntries(files)).catch(() => undefined)
  // A browser lays text out again when its font arrives. A phone would keep the system font's measures.
  if (Platform.OS !== 'web') await loading
}

// A phone falls back to its system font by itself, for letters that ours lack.
const FALLBACK = Platform.OS === 'web' ? ', sans-serif' : ''

const made = new Map<string, Record<TextVariant, TextStyle>>()

function stylesFor(script: Script, scale: number): Record<TextVariant, TextStyle> {
  const kept = made.get(script + scale)
  if (kept) return kept
  const variants = Object.entries(textStyles).map(([variant, { size, weight }]) => [
    variant,
    {
      fontFamily: `${script}-${weight}${FALLBACK}`,
      fontSize: size * scale,
      lineHeight: Math.round(size * lineHeights[script]) * scale,
    },
  ])
  const styles = StyleSheet.create(Object.fromEntries(variants))
  made.set(script + scale, styles)
  return styles
}

export const ScriptContext = createContext<Script>('latin')

/** With a `mostScale` the style is already enlarged, up to that limit, and the platform must not enlarge it again. */
export function useTextStyle(variant: TextVariant, mostScale?: number | null): TextStyle {
  const script = useContext(ScriptContext)
  return stylesFor(script, mostScale ? Math.min(textScale(), mostScale) : UNAPPLIED_TEXT_SCALE)[variant]
}
