import { shareText } from '@/device/documents/shareText'
import { errorReport, logError, readErrorLog } from '@/device/errors/errorLog'
import { i18n } from '@/i18n/translator'
import { showToast } from '@/store/toasts'

/** Opens the share sheet with the error log. The farmer chooses who gets it. */
export async function sendErrorReport(): Promise<void> {
  try {
    const outcome = await shareText(errorReport(await readErrorLog()))
    if (outcome === 'copied') showToast({ text: i18n.t('documents.copied') })
  } catch (error) {
    void logError('share', error)
    showToast({ text: i18n.t('documents.messageFailed'), bad: true })
  }
}
