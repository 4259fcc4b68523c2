import type { livestock as english } from '@/i18n/en/livestock'

export const livestock: typeof english = {}
