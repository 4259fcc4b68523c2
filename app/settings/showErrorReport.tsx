import { sendErrorReport } from '@/components/layout/sendErrorReport'
import { Question } from '@/components/overlays/Question'
import { Txt } from '@/components/text/Txt'
import { errorReport, readErrorLog } from '@/device/errors/errorLog'
import { i18n } from '@/i18n/translator'
import { present } from '@/store/overlays'

/** Shows the farmer all that the report holds, and sends it if they agree. */
export async function showErrorReport(): Promise<void> {
  const { t } = i18n
  const errors = await readErrorLog()
  const agreed = await present<true>((close) => (
    <Question
      long={errors.length > 0}
      title={t('settings.errors.title')}
      message={t(errors.length > 0 ? 'settings.errors.holds' : 'settings.errors.none')}
      answer={{ label: t('settings.errors.send'), icon: 'share', onPress: () => close(true) }}
      onCancel={() => close(null)}
    >
      <Txt variant="caption" testID="error-report">
        {errorReport(errors)}
      </Txt>
    </Question>
  ))
  if (agreed) await sendErrorReport()
}
