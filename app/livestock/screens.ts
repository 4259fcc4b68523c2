import type { Screens, TabScreens } from '@/app/routes'

export const livestockTab: TabScreens = {}

export const livestockScreens: Screens = {}
