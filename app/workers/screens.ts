import type { Screens, TabScreens } from '@/app/routes'

export const workersTab: TabScreens = {}

export const workersScreens: Screens = {}
