import type { Screens, TabScreens } from '@/app/routes'

export const farmsTab: TabScreens = {}

export const farmsScreens: Screens = {}
