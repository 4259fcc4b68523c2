import type { Screens } from '@/app/routes'

export const moneyScreens: Screens = {}
