import type { farms as english } from '@/i18n/en/farms'

export const farms: typeof english = {}
