import type { Screens } from '@/app/routes'

export const ledgerScreens: Screens = {}
