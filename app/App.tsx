import { ThemeProvider } from '@rneui/themed/dist/config/ThemeProvider'
import { hide as hideSplash } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, type ReactElement } from 'react'
import { I18nextProvider } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'

import { BookGate } from '@/app/BookGate'
import { loadLanguage, useLanguageStage } from '@/app/language'
import { Navigator } from '@/app/Navigator'
import { FirstRunScreen } from '@/app/settings/FirstRunScreen'
import { ErrorBoundary } from '@/components/Trouble'
import { ScriptContext, scriptOf } from '@/components/ui/fonts'
import { Overlays } from '@/components/ui/Overlays'
import { theme } from '@/components/ui/theme'
import { Toasts } from '@/components/ui/Toasts'
import { colors, sizes } from '@/constants/tokens'
import { BookContext } from '@/hooks/useBook'
import { useLanguage } from '@/hooks/useLanguage'
import { i18n } from '@/i18n/translator'
import type { Book } from '@/services/book'
import { useEdition } from '@/store/edition'
import { watchToday } from '@/store/today'

function Pages(): ReactElement | null {
  const stage = useLanguageStage()
  const edition = useEdition()
  const script = scriptOf(useLanguage())

  useEffect(() => void loadLanguage(), [])
  useEffect(() => watchToday(), [])
  useEffect(() => {
    if (stage !== 'loading') hideSplash()
  }, [stage])

  if (stage === 'loading') return null
  return (
    <ScriptContext value={script}>
      <ErrorBoundary>
        <BookGate>
          <Overlays>{stage === 'unchosen' ? <FirstRunScreen /> : <Navigator key={edition} />}</Overlays>
          <Toasts />
        </BookGate>
      </ErrorBoundary>
    </ScriptContext>
  )
}

export function App({ book }: { book: Book }): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.window}>
      <StatusBar style="dark" />
      <I18nextProvider i18n={i18n}>
        <ThemeProvider theme={theme}>
          <BookContext value={book}>
            <View style={styles.app}>
              <Pages />
            </View>
          </BookContext>
        </ThemeProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  )
}

const styles = StyleSheet.create({
  window: { backgroundColor: colors.page },
  app: { flex: 1, width: '100%', maxWidth: sizes.maxWidth, alignSelf: 'center', overflow: 'hidden' },
})
