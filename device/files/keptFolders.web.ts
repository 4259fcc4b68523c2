import type { KeptFolders } from '@/device/types'

/** A browser asks again on each visit before a page may write to a folder. */
export const keptFolders: KeptFolders | null = null
