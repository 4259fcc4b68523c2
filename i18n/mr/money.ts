import type { money as english } from '@/i18n/en/money'

export const money: typeof english = {}
