import type { Screens, TabScreens } from '@/app/routes'

export const reportsTab: TabScreens = {}

export const reportsScreens: Screens = {}
