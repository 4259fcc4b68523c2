import { logError } from '@/device/errors/errorLog'

export function logUncaughtErrors(): () => void {
  const listening = new AbortController()
  addEventListener('error', ({ error }) => void logError('crash', error), { signal: listening.signal })
  addEventListener('unhandledrejection', ({ reason }) => void logError('promise', reason), { signal: listening.signal })
  return () => listening.abort()
}
