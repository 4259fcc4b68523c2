import type { attendance as english } from '@/i18n/en/attendance'

export const attendance: typeof english = {}
