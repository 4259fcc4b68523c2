import type { Screens } from '@/app/routes'

export const settingsScreens: Screens = {}
