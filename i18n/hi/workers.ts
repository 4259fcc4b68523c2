import type { workers as english } from '@/i18n/en/workers'

export const workers: typeof english = {}
