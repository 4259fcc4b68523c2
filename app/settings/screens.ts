import { BackupScreen } from '@/app/backup/BackupScreen'
import { RestoreScreen } from '@/app/backup/RestoreScreen'
import type { Screens } from '@/app/routes'
import { SettingsScreen } from '@/app/settings/SettingsScreen'

export const settingsScreens: Screens = {
  Settings: () => SettingsScreen,
  Backup: () => BackupScreen,
  Restore: () => RestoreScreen,
}
