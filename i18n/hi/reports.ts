import type { reports as english } from '@/i18n/en/reports'

export const reports: typeof english = {}
