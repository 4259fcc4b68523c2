import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Txt } from '@/components/text/Txt'
import { radii, sizes, tones } from '@/constants/tokens'

// A letter with its vowel marks and the letters joined to it: सुनीता gives सु, and ज्ञानेश्वर gives ज्ञा.
const FIRST_LETTER = /[^\s\u093a-\u094f](?:\u093c?\u094d\u200d?[\u0915-\u0939])*[\u0900-\u0903\u093a-\u094c]*/u

function initialsOf(name: string): string {
  const words = name.trim().split(/\s+/)
  const letters = words.slice(0, /^[a-z]/i.test(name) ? 2 : 1).map((word) => FIRST_LETTER.exec(word)?.[0] ?? '')
  return letters.join('').toUpperCase()
}

export const Avatar = memo(function Avatar({ name, faded }: { name: string; faded?: boolean }): ReactElement {
  return (
    <View aria-hidden style={[styles.disc, faded && styles.faded]}>
      <Txt variant="label" ink="onDark" maxFontSizeMultiplier={1.2}>
        {initialsOf(name)}
      </Txt>
    </View>
  )
})

const styles = StyleSheet.create({
  disc: {
    minWidth: sizes.iconSquare,
    minHeight: sizes.iconSquare,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.teal.ink,
  },
  faded: { backgroundColor: tones.slate.ink },
})
