import type { PickerSheet } from '@/components/overlays/PickerSheet'

/** The sheet's libraries are a third of all the code, so the browser's first load leaves them out. */
export const loadPickerSheet = async (): Promise<typeof PickerSheet> =>
  (await import('@/components/overlays/PickerSheet')).PickerSheet
