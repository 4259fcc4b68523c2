import { BackupScreen } from '@/app/backup/BackupScreen'
import { RestoreScreen } from '@/app/backup/RestoreScreen'
import { PinScreen } from '@/app/lock/PinScreen'
import type { Screens } from '@/app/routes'
import { EraseScreen } from '@/app/settings/EraseScreen'
import { SettingsScreen } from '@/app/settings/SettingsScreen'

export const settingsScreens: Screens = {
  Settings: () => SettingsScreen,
  Backup: () => BackupScreen,
  Restore: () => RestoreScreen,
  Pin: () => PinScreen,
  Erase: () => EraseScreen,
}
