import type { lock as english } from '@/i18n/en/lock'

export const lock: typeof english = {}
