import type { ReactElement } from 'react'

import { RestorePreview } from '@/app/backup/RestorePreview'
import type { Restore } from '@/app/backup/useRestore'
import { Button } from '@/components/controls/Button'
import { Card } from '@/components/layout/Card'
import { EmptyState } from '@/components/layout/EmptyState'
import { Notice } from '@/components/layout/Notice'
import { ProgressBar } from '@/components/layout/ProgressBar'
import { Txt } from '@/components/text/Txt'
import { useTranslate } from '@/hooks/useLanguage'
import { backupFaultAdvice, backupFaultMessage } from '@/i18n/backupFaults'

/** Where a restore stands. The first run and Settings show the same, each in its own frame. */
export function RestoreBody({ restore: { step, isFromFile } }: { restore: Restore }): ReactElement {
  const t = useTranslate()
  switch (step.at) {
    case 'start':
      return <EmptyState icon="download" title={t('backup.startTitle')} message={t('backup.startMessage')} />
    case 'checking':
      return (
        <Card>
          <ProgressBar label={t('backup.checking')} done={step.done} />
        </Card>
      )
    case 'refused':
      return (
        <>
          <Notice
            testID="restore-refused"
            tone="red"
            icon="warning"
            title={backupFaultMessage(t, step.fault)}
            message={t('backup.unchanged')}
          />
          {isFromFile && (
            <Card testID="restore-advice">
              <Txt>{backupFaultAdvice(t, step.fault)}</Txt>
            </Card>
          )}
        </>
      )
    case 'preview':
      return <RestorePreview preview={step.preview} />
    case 'restoring':
      return (
        <Card>
          <ProgressBar label={t('backup.restoring')} done={step.done} />
          <Txt variant="caption">{t('backup.keepOpen')}</Txt>
        </Card>
      )
  }
}

export const isWorking = ({ step }: Restore): boolean => step.at === 'checking' || step.at === 'restoring'

/** The next thing to tap, while no work is under way. */
export function RestoreButton({ restore: { step, isFromFile, check, confirm } }: { restore: Restore }): ReactElement {
  const t = useTranslate()
  if (step.at !== 'preview') {
    const label = t(isFromFile ? 'backup.chooseFile' : 'common.retry')
    return <Button label={label} icon="folder" testID="restore-backup" onPress={check} />
  }
  const replaces = step.preview.replaced !== null
  return (
    <>
      {step.failed && (
        <Txt variant="label" ink="red" role="alert">
          {t('backup.restoreFailed')}
        </Txt>
      )}
      <Button
        label={t(replaces ? 'backup.replace' : 'backup.confirm')}
        accent={replaces ? 'red' : undefined}
        testID="restore-confirm"
        onPress={confirm}
      />
      {isFromFile && <Button label={t('backup.chooseAnother')} look="plain" onPress={check} />}
    </>
  )
}
