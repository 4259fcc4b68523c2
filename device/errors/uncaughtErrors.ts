import { logError } from '@/device/errors/errorLog'

interface Hermes {
  enablePromiseRejectionTracker?: (options: {
    allRejections: boolean
    onUnhandled: (id: number, error: unknown) => void
  }) => void
}

/** Logs what no code catches. The result puts the earlier handler back. */
export function logUncaughtErrors(): () => void {
  const handle = ErrorUtils.getGlobalHandler()
  // React Native's handler ends the app, so it waits until the log is written.
  ErrorUtils.setGlobalHandler((error, isFatal) => void logError('crash', error).then(() => handle(error, isFatal)))
  // React Native tracks rejected promises only in development, where it shows them on screen.
  if (!__DEV__) {
    const { HermesInternal } = globalThis as { HermesInternal?: Hermes }
    HermesInternal?.enablePromiseRejectionTracker?.({
      allRejections: true,
      onUnhandled: (_id, error) => void logError('promise', error),
    })
  }
  return () => ErrorUtils.setGlobalHandler(handle)
}
