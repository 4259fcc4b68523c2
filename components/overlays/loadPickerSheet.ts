import { PickerSheet } from '@/components/overlays/PickerSheet'

/** A phone has the sheet in its bundle. A browser fetches it apart. */
export const loadPickerSheet = async (): Promise<typeof PickerSheet> => PickerSheet
