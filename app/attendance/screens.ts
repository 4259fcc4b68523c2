import type { Screens } from '@/app/routes'

export const attendanceScreens: Screens = {}
