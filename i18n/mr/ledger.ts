import type { ledger as english } from '@/i18n/en/ledger'

export const ledger: typeof english = {}
