import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touch } from '@/components/controls/Touch'
import { withSteadyPress } from '@/components/controls/withSteadyPress'
import { Icon } from '@/components/icons/Icon'
import type { IconName } from '@/components/icons/icons'
import { Txt } from '@/components/text/Txt'
import { colors, gradients, radii, shadows, sizes, space } from '@/constants/tokens'
import { useTranslate } from '@/hooks/useLanguage'

const TAB_ICONS = {
  Home: 'home',
  Farms: 'sprout',
  Livestock: 'livestock',
  Workers: 'workers',
  Reports: 'reports',
} satisfies Record<string, IconName>

export type TabName = keyof typeof TAB_ICONS

interface TabProps {
  name: TabName
  chosen: boolean
  onPress: () => void
}

const Tab = withSteadyPress(function Tab({ name, chosen, onPress }: TabProps): ReactElement {
  const t = useTranslate()
  const icon = <Icon name={TAB_ICONS[name]} color={chosen ? colors.onDark : colors.secondary} />
  return (
    <Touch role="tab" aria-selected={chosen} aria-label={t(`tabs.${name}`)} onPress={onPress} style={styles.slot}>
      {chosen ? (
        <LinearGradient colors={gradients.green.button} style={styles.disc}>
          {icon}
        </LinearGradient>
      ) : (
        <View style={styles.disc}>{icon}</View>
      )}
      {/* Five words must share one line, so these alone stay close to their size when system text is large. */}
      <Txt variant="small" ink={chosen ? 'green' : 'secondary'} align="center" maxFontSizeMultiplier={1.1}>
        {t(`tabs.${name}`)}
      </Txt>
    </Touch>
  )
})

/** The floating capsule that holds the tabs. */
export function Dock({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <>
      <View style={[styles.ground, { height: insets.bottom + space.sm + sizes.dock / 2 }]} />
      <View role="tablist" style={[styles.dock, { bottom: insets.bottom + space.sm }]}>
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            name={name as TabName}
            chosen={index === state.index}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  // So that no sliver of a row shows beneath the dock.
  ground: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.page },
  dock: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    minHeight: sizes.dock,
    flexDirection: 'row',
    paddingHorizontal: space.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
    // Android draws no shadow before version 9.
    borderWidth: sizes.hairline,
    borderColor: colors.border,
  },
  slot: { flexGrow: 1, minWidth: '17%', justifyContent: 'center' },
  disc: {
    alignSelf: 'center',
    width: sizes.dockDisc,
    height: sizes.dockDisc,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
