import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'

import { DailyBackupNotice } from '@/components/backup/DailyBackupNotice'
import { useDailyBackup } from '@/components/backup/useDailyBackup'
import { Button } from '@/components/controls/Button'
import { Card } from '@/components/layout/Card'
import { Notice } from '@/components/layout/Notice'
import { ProgressBar } from '@/components/layout/ProgressBar'
import { Row } from '@/components/layout/Row'
import { Screen } from '@/components/layout/Screen'
import { confirm } from '@/components/overlays/ask'
import { Txt } from '@/components/text/Txt'
import { saveToFolder, shareFile, writeExportFile, type ExportFile } from '@/device/files/exportFiles'
import { throttleProgress } from '@/hooks/throttleProgress'
import { useAction, type Done } from '@/hooks/useAction'
import { useLanguage, useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { lastBackupLabel } from '@/i18n/backupLabels'
import { countBackup, readBackupStatus, writeBackup } from '@/services/backup/backup'
import { deliverFile, type Delivery } from '@/services/deliverFile'
import { useToday } from '@/store/today'

export function BackupScreen(): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const language = useLanguage()
  const today = useToday()
  const status = useQuery(readBackupStatus, today)
  const daily = useDailyBackup()
  const [progress, setProgress] = useState<number | null>(null)
  const [failed, setFailed] = useState(false)
  const run = useAction(() => setFailed(true))

  // A phone cannot tell a file that was sent from a share sheet that was closed, so the farmer is asked.
  async function outcomeOf(delivery: Delivery): Promise<Done | null> {
    if (delivery !== 'opened') return delivery === 'saved' ? { message: t('common.savedToFiles') } : null
    const wasSent = await confirm({
      title: t('backup.sentTitle'),
      message: t('backup.sentMessage'),
      label: t('backup.sent'),
      cancelLabel: t('backup.notSent'),
    })
    return wasSent ? { message: t('backup.made') } : null
  }

  const send = (file: ExportFile): Promise<Delivery> =>
    deliverFile({ shareFile, saveToFolder }, file, t('backup.title'))

  function backUp(deliver: typeof send): void {
    void run(async (book) => {
      setFailed(false)
      setProgress(0)
      const writing = writeBackup(book, writeExportFile, {
        now: new Date(),
        language,
        onProgress: throttleProgress(setProgress),
      })
      const snapshot = await writing.finally(() => setProgress(null))
      // No sheet may open over another screen.
      if (!navigation.isFocused()) return null
      if (snapshot.tooLarge) {
        // It cannot count as a backup, but it is still the only way to get the records out.
        const question = { title: t('backup.tooLargeTitle'), message: t('backup.tooLargeMessage') }
        if (await confirm({ ...question, label: t('backup.keepAnyway') })) await deliver(snapshot.file)
        return null
      }
      const done = await outcomeOf(await deliver(snapshot.file))
      // The backup is whole even if the phone is too full to note that it was made.
      return (
        done &&
        countBackup(book, snapshot).then(
          () => done,
          () => ({ message: t('backup.madeNotNoted') }),
        )
      )
    })
  }

  const footer =
    progress === null ? (
      <>
        {failed && (
          <Txt variant="label" ink="red" role="alert">
            {t('backup.failed')}
          </Txt>
        )}
        <Button label={t('backup.send')} icon="share" onPress={() => backUp(send)} />
        <Button label={t('common.saveToFolder')} icon="folder" look="soft" onPress={() => backUp(saveToFolder)} />
      </>
    ) : (
      <ProgressBar label={t('backup.writing')} done={progress} />
    )

  return (
    <Screen title={t('backup.title')} accent="teal" footer={footer}>
      {status && (
        <>
          <Row
            testID="backup-status"
            icon={status.behind ? 'warning' : status.lastDay ? 'shield' : 'info'}
            tone={status.behind ? 'amber' : 'teal'}
            title={lastBackupLabel(t, status, today)}
            caption={
              status.behind
                ? t(daily?.folder ? 'backup.onlyOnPhone' : 'backup.behind')
                : status.lastDay && t('backup.upToDate')
            }
          />
          {daily && <DailyBackupNotice daily={daily} />}
          <Card>
            <Txt>{t('backup.why')}</Txt>
            <Txt variant="caption">{t('backup.how')}</Txt>
          </Card>
          <Notice tone="slate" title={t('backup.notEncrypted')} />
        </>
      )}
    </Screen>
  )
}
