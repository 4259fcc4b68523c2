import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { DefaultTheme, NavigationContainer, useNavigation } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement, ReactNode } from 'react'

import { entriesScreens } from '@/app/entries/screens'
import { farmsScreens, farmsTab } from '@/app/farms/screens'
import { HomeScreen } from '@/app/home/HomeScreen'
import { livestockScreens, livestockTab } from '@/app/livestock/screens'
import { partiesScreens } from '@/app/parties/screens'
import { reportsScreens, reportsTab } from '@/app/reports/screens'
import type { Screens, TabScreens } from '@/app/routes'
import { settingsScreens } from '@/app/settings/screens'
import { workScreens } from '@/app/work/screens'
import { workersScreens, workersTab } from '@/app/workers/screens'
import { ErrorBoundary } from '@/components/layout/Trouble'
import { Dock } from '@/components/navigation/Dock'
import { STACK_OPTIONS, Stacked } from '@/components/navigation/Stacked'
import { colors } from '@/constants/tokens'
import { useTranslate } from '@/hooks/useLanguage'

const TABS: TabScreens = { Home: () => HomeScreen, ...farmsTab, ...livestockTab, ...workersTab, ...reportsTab }

// Forms and detail screens lie in one stack above the tabs, which is how they hide the dock.
const SCREENS: Screens = {
  Tabs: () => TabNavigator,
  ...entriesScreens,
  ...partiesScreens,
  ...farmsScreens,
  ...livestockScreens,
  ...workersScreens,
  ...workScreens,
  ...reportsScreens,
  ...settingsScreens,
}

const Tabs = createBottomTabNavigator()
const Stack = createNativeStackNavigator()

const TAB_OPTIONS = { headerShown: false }
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }

/** However a screen breaks, the way back and the way to a backup stay open. */
function Guarded({ children }: { children: ReactNode }): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const back = { label: t('common.back'), onPress: () => navigation.goBack() }
  const settings = { label: t('common.settings'), onPress: () => navigation.navigate('Settings') }
  return <ErrorBoundary actions={navigation.canGoBack() ? [back, settings] : [settings]}>{children}</ErrorBoundary>
}

const guard = ({ children }: { children: ReactNode }): ReactElement => (
  <Stacked>
    <Guarded>{children}</Guarded>
  </Stacked>
)
const dock = (props: BottomTabBarProps): ReactElement => <Dock {...props} />

function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={TAB_OPTIONS} screenLayout={guard} tabBar={dock}>
      {Object.entries(TABS).map(([name, screen]) => (
        <Tabs.Screen key={name} name={name} getComponent={screen} />
      ))}
    </Tabs.Navigator>
  )
}

export function Navigator(): ReactElement {
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={guard}>
        {Object.entries(SCREENS).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} getComponent={screen as never} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
