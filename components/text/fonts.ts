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

export const ScriptContext = createContext<Script>('latin')

export const TextScaleContext = createContext(1)

/** How many times larger than usual the farmer has set the system's text. What reads it is redrawn when it changes. */
export const useTextScale = (): number => useContext(TextScaleContext)

const DEVANAGARI = /[\u0900-\u097f]/

/** A name typed in Marathi needs its tall lines in the English app too. */
const linesFor = (script: Script, text: unknown): Script =>
  script === 'latin' && typeof text === 'string' && DEVANAGARI.test(text) ? 'devanagari' : script

const made = new Map<string, TextStyle>()

/**
 * The style is already as large as the system's text setting asks, up to `mostScale`, and the platform must not enlarge
 * it again. Android 14 would enlarge the lines less than the letters, which clips vowel marks; a browser not at all.
 */
export function useTextStyle(variant: TextVariant, mostScale = Infinity, text?: unknown): TextStyle {
  const script = useContext(ScriptContext)
  const scale = Math.min(useTextScale(), mostScale)
  const lines = linesFor(script, text)
  const key = `${variant} ${script} ${lines} ${scale}`
  const kept = made.get(key)
  if (kept) return kept
  const { size, weight } = textStyles[variant]
  const { style } = StyleSheet.create({
    style: {
      fontFamily: `${script}-${weight}${FALLBACK}`,
      fontSize: size * scale,
      lineHeight: Math.round(size * lineHeights[lines]) * scale,
    },
  })
  made.set(key, style)
  return style
}

/** From here on a small phone's first screen holds little, so what is tapped most moves up. */
export const useIsLargeText = (): boolean => useTextScale() >= 1.3
