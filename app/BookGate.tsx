import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { Platform } from 'react-native'

import { Trouble } from '@/components/layout/Trouble'
import { logError } from '@/device/errors/errorLog'
import { mendDatabaseFiles } from '@/device/files/databaseFiles'
import { useBook } from '@/hooks/useBook'
import { useTranslate } from '@/hooks/useLanguage'
import { NewerDatabaseError } from '@/services/book'

/** Shows the app while the database opens, and an error with Retry if it will not. */
export function BookGate({ children }: { children: ReactNode }): ReactElement {
  const t = useTranslate()
  const book = useBook()
  const [failure, setFailure] = useState<{ error: unknown } | null>(null)

  useEffect(() => {
    book
      .open()
      .finally(() => mendDatabaseFiles().catch((error) => logError('open', error)))
      .catch((error: unknown) => setFailure({ error }))
  }, [book])

  useEffect(() => {
    if (failure) void logError('open', failure.error)
  }, [failure])

  function retry(): void {
    // A browser's SQLite worker that failed, as it does in a second tab, recovers only with the page.
    if (Platform.OS === 'web') return window.location.reload()
    book.open().then(
      () => setFailure(null),
      (error: unknown) => setFailure({ error }),
    )
  }

  if (!failure) return <>{children}</>
  const message = failure.error instanceof NewerDatabaseError ? t('trouble.newerDatabase') : t('trouble.nothingChanged')
  return <Trouble title={t('trouble.cannotOpen')} message={message} onRetry={retry} />
}
