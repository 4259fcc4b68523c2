import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useAccent } from '@/components/layout/accent'
import { ThemedCard } from '@/components/layout/ThemedCard'
import { Txt } from '@/components/text/Txt'
import { colors, gradients, radii, shadows, space } from '@/constants/tokens'

interface CardProps {
  children: ReactNode
  testID?: string
}

export function Card({ children, testID }: CardProps): ReactElement {
  return <ThemedCard {...{ testID }}>{children}</ThemedCard>
}

/** The one gradient card that leads a main screen, in the screen's accent. `short` leaves room for a list. */
export function LeadCard({ children, testID, short }: CardProps & { short?: boolean }): ReactElement {
  return (
    <LinearGradient
      colors={gradients[useAccent()].lead}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.lead, short && styles.short]}
      testID={testID}
    >
      {children}
    </LinearGradient>
  )
}

interface LeadFigureProps {
  label: string
  value: string
  testID?: string
}

/** A lead card's main figure. */
export function LeadFigure({ label, value, testID }: LeadFigureProps): ReactElement {
  return (
    <View accessible testID={testID}>
      <Txt variant="label" ink="onDarkSoft">
        {label}
      </Txt>
      {/* Already large, and any larger a crore would not fit the card. */}
      <Txt variant="lead" ink="onDark" maxFontSizeMultiplier={1} adjustsFontSizeToFit numberOfLines={1}>
        {value}
      </Txt>
    </View>
  )
}

/** A lead card's lesser figures. Each is as wide as its amount needs, so none is ever cut. */
export function LeadFigures({ figures }: { figures: readonly LeadFigureProps[] }): ReactElement {
  return (
    <View style={styles.figures}>
      {figures.map(({ label, value, testID }) => (
        <View key={label} accessible testID={testID} style={styles.figure}>
          <Txt variant="small" ink="onDarkSoft">
            {label}
          </Txt>
          <Txt variant="amount" ink="onDark">
            {value}
          </Txt>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  lead: { borderRadius: radii.lead, padding: space.lg, gap: space.md, boxShadow: shadows.lead },
  short: { borderRadius: radii.tile, paddingVertical: space.xs + space.xxs, gap: 0 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    borderRadius: radii.row,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.shade,
  },
})
