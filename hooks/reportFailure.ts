import { logError } from '@/device/errors/errorLog'
import { i18n } from '@/i18n/translator'
import { WriteFailedError } from '@/services/book'

/** Logs the error and gives what to tell the farmer. Only a failed write is put down to the phone's free space. */
export function reportFailure(error: unknown): string {
  void logError('action', error)
  return i18n.t(error instanceof WriteFailedError ? 'common.writeFailed' : 'settings.errors.unexpected')
}
