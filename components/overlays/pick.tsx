import { PickerSheet, type Picker } from '@/components/overlays/PickerSheet'
import { present } from '@/store/overlays'

/** Opens a sheet of choices. Resolves to the option that was tapped, or null when the sheet is closed. */
export function pick<const Value>(picker: Picker<Value>): Promise<{ value: Value } | null> {
  return present<{ value: Value }>((close) => <PickerSheet {...picker} close={close} />)
}
