import type { ReactElement, ReactNode } from 'react'

import { chooseLanguage } from '@/app/language'
import { useLock } from '@/app/lock/lockState'
import type { RouteProps } from '@/app/routes'
import { showErrorReport } from '@/app/settings/showErrorReport'
import { Stack } from '@/components/layout/Layout'
import { Row, RowGroup } from '@/components/layout/Row'
import { Screen } from '@/components/layout/Screen'
import { pick } from '@/components/overlays/pick'
import { Txt } from '@/components/text/Txt'
import { LANGUAGES } from '@/domain/choices'
import { useLanguage, useTranslate } from '@/hooks/useLanguage'
import { useQuery } from '@/hooks/useQuery'
import { lastBackupLabel, momentLabel } from '@/i18n/backupLabels'
import { LANGUAGE_NAMES } from '@/i18n/translator'
import { readBackupStatus } from '@/services/backup/backup'
import { readSafetyCopies } from '@/services/backup/restore'
import { useToday } from '@/store/today'

function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm">
      <Txt variant="label" ink="teal" role="heading">
        {title}
      </Txt>
      <RowGroup>{children}</RowGroup>
    </Stack>
  )
}

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactElement {
  const t = useTranslate()
  const language = useLanguage()
  const { hasPin } = useLock()
  const today = useToday()
  const status = useQuery(readBackupStatus, today)
  const safetyCopies = useQuery(readSafetyCopies)

  async function changeLanguage(): Promise<void> {
    const options = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value], chosen: value === language }))
    const picked = await pick({ title: t('settings.chooseLanguage'), options })
    if (picked) await chooseLanguage(picked.value)
  }

  return (
    <Screen title={t('common.settings')} accent="teal" testID="settings">
      <Group title={t('settings.general')}>
        <Row
          flat
          icon="language"
          title={t('common.language')}
          caption={LANGUAGE_NAMES[language]}
          testID="settings-language"
          onPress={changeLanguage}
        />
        <Row
          flat
          icon="work"
          title={t('backup.tables.workCategories')}
          onPress={() => navigation.navigate('WorkCategories')}
        />
        <Row
          flat
          icon="tag"
          title={t('money.categories.title')}
          onPress={() => navigation.navigate('EntryCategories')}
        />
        <Row flat icon="shop" title={t('parties.parties')} onPress={() => navigation.navigate('Parties')} />
      </Group>
      <Group title={t('backup.title')}>
        <Row
          flat
          icon="upload"
          tone={status?.due ? 'amber' : undefined}
          title={t('backup.make')}
          caption={status && lastBackupLabel(t, status, today)}
          testID="settings-backup"
          onPress={() => navigation.navigate('Backup')}
        />
        <Row
          flat
          icon="download"
          title={t('backup.restore')}
          testID="settings-restore"
          onPress={() => navigation.navigate('Restore', { from: 'file' })}
        />
        {safetyCopies?.map(({ number, takenAt, behind }) => (
          <Row
            key={number}
            flat
            icon="undo"
            title={t('backup.safetyCopy')}
            caption={t('backup.safetyCopyOf', { date: momentLabel(t, takenAt) })}
            detail={behind ? t('backup.safetyCopyBehind') : undefined}
            testID="settings-safety-copy"
            onPress={() => navigation.navigate('Restore', { from: number })}
          />
        ))}
      </Group>
      <Group title={t('settings.privacy')}>
        <Row
          flat
          icon="lock"
          title={t(hasPin ? 'lock.change' : 'lock.set')}
          caption={t(hasPin ? 'lock.isOn' : 'lock.isOff')}
          testID="settings-pin"
          onPress={() => navigation.navigate('Pin', { to: hasPin ? 'change' : 'set' })}
        />
        {hasPin && (
          <Row
            flat
            icon="close"
            title={t('lock.remove')}
            onPress={() => navigation.navigate('Pin', { to: 'remove' })}
          />
        )}
        <Row
          flat
          icon="delete"
          tone="red"
          title={t('settings.erase.title')}
          onPress={() => navigation.navigate('Erase')}
        />
      </Group>
      <Group title={t('settings.help')}>
        <Row
          flat
          icon="message"
          title={t('settings.errors.title')}
          caption={t('settings.errors.hint')}
          testID="settings-errors"
          onPress={showErrorReport}
        />
      </Group>
      <Txt variant="caption" align="center">
        {t('settings.onThisPhone')}
      </Txt>
    </Screen>
  )
}
