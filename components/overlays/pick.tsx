import { loadPickerSheet } from '@/components/overlays/loadPickerSheet'
import type { Picker } from '@/components/overlays/PickerSheet'
import { present } from '@/store/overlays'

/** Opens a sheet of choices. Resolves to the option that was tapped, or null when the sheet is closed. */
export async function pick<const Value>(picker: Picker<Value>): Promise<{ value: Value } | null> {
  const Sheet = await loadPickerSheet()
  return present<{ value: Value }>((close) => <Sheet {...picker} close={close} />)
}
