import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import { chooseLanguage } from '@/app/language'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { Txt } from '@/components/ui/Txt'
import { space } from '@/constants/tokens'
import { pickFile } from '@/device/pickFile'
import type { BackupReading } from '@/domain/backup'
import { LANGUAGES } from '@/domain/choices'
import { useBook } from '@/hooks/useBook'
import { backupFaultMessage } from '@/i18n/backupFaults'
import { LANGUAGE_NAMES } from '@/i18n/translator'
import { checkBackupFile, restoreBackup } from '@/services/restore'

export function FirstRunScreen(): ReactElement {
  const { t } = useTranslation()
  const book = useBook()
  const [reading, setReading] = useState<BackupReading | 'restored'>()

  async function check(): Promise<void> {
    const file = await pickFile()
    if (file) setReading(await checkBackupFile(file).finally(file.discard))
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Txt variant="title">{t('settings.chooseLanguage')}</Txt>
      {LANGUAGES.map((language) => (
        <Button key={language} label={LANGUAGE_NAMES[language]} onPress={() => chooseLanguage(language)} />
      ))}
      <Button label={t('backup.restore')} look="plain" testID="restore-backup" onPress={check} />
      {reading === 'restored' ? (
        <Notice tone="green" title={t('backup.restored')} testID="restore-done" />
      ) : reading?.ok ? (
        <Button
          label={t('common.ok')}
          testID="restore-confirm"
          onPress={() => restoreBackup(book, reading.backup).then(() => setReading('restored'))}
        />
      ) : (
        reading && <Notice tone="red" title={backupFaultMessage(t, reading.fault)} />
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: space.xl, gap: space.md },
})
