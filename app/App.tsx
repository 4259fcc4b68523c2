import { ThemeProvider } from '@rneui/themed/dist/config/ThemeProvider'
import { hide as hideSplash } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'

import { BookGate } from '@/app/BookGate'
import { loadLanguage, useLanguageStage } from '@/app/language'
import { LockGate } from '@/app/lock/LockGate'
import { createLock, LockContext, startLock } from '@/app/lock/lockState'
import { Navigator } from '@/app/Navigator'
import { FirstRunScreen } from '@/app/settings/FirstRunScreen'
import { WatchKeyboard } from '@/components/layout/keyboard'
import { theme } from '@/components/layout/theme'
import { ErrorBoundary } from '@/components/layout/Trouble'
import { Overlays } from '@/components/overlays/Overlays'
import { TextSettings } from '@/components/text/TextSettings'
import { colors, sizes } from '@/constants/tokens'
import { logUncaughtErrors } from '@/device/errors/uncaughtErrors'
import { clearExportFiles } from '@/device/files/exportFiles'
import { BookContext, useBook } from '@/hooks/useBook'
import type { Book } from '@/services/book'
import { tidyAfterLaunch } from '@/services/launch'
import { useTimesReplaced } from '@/store/bookReplaced'
import { watchDailyBackup } from '@/store/dailyBackup'
import { watchToday } from '@/store/today'

function Screens(): ReactElement {
  const book = useBook()
  const edition = useTimesReplaced()
  const isFirstRun = useLanguageStage() === 'unchosen'
  useEffect(() => void tidyAfterLaunch(book, clearExportFiles), [book])
  useEffect(() => watchDailyBackup(book), [book])
  return <Overlays>{isFirstRun ? <FirstRunScreen /> : <Navigator key={edition} />}</Overlays>
}

function Pages(): ReactElement | null {
  const book = useBook()
  const [lock] = useState(() => createLock(book))
  const loading = useLanguageStage() === 'loading'

  useEffect(() => logUncaughtErrors(), [])
  useEffect(() => void loadLanguage(), [])
  useEffect(() => startLock(lock), [lock])
  useEffect(() => watchToday(), [])
  useEffect(() => {
    if (!loading) hideSplash()
  }, [loading])

  if (loading) return null
  return (
    <TextSettings>
      <LockContext value={lock}>
        <ErrorBoundary>
          <BookGate>
            <LockGate>
              <Screens />
            </LockGate>
          </BookGate>
        </ErrorBoundary>
      </LockContext>
    </TextSettings>
  )
}

export function App({ book }: { book: Book }): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.window}>
      <StatusBar style="dark" />
      <ThemeProvider theme={theme}>
        <BookContext value={book}>
          <WatchKeyboard>
            <View style={styles.app}>
              <Pages />
            </View>
          </WatchKeyboard>
        </BookContext>
      </ThemeProvider>
    </SafeAreaProvider>
  )
}

const styles = StyleSheet.create({
  window: { backgroundColor: colors.page },
  app: { flex: 1, width: '100%', maxWidth: sizes.maxWidth, alignSelf: 'center', overflow: 'hidden' },
})
