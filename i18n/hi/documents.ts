import type { documents as english } from '@/i18n/en/documents'

export const documents: typeof english = {}
