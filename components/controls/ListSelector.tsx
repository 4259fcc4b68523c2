import type { ReactElement } from 'react'

import { Selector } from '@/components/controls/Selector'
import type { IconName } from '@/components/icons/icons'
import { pick } from '@/components/overlays/pick'
import type { PickerOption } from '@/components/overlays/PickerSheet'
import { useTranslate } from '@/hooks/useLanguage'

interface ListSelectorProps<Value> {
  label: string
  icon?: IconName
  /** Shows the choice alone, where height is scarce. */
  short?: boolean
  options: readonly PickerOption<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** A selector that opens a sheet of its options. */
export function ListSelector<Value>({
  label,
  icon,
  short,
  options,
  value,
  onChange,
}: ListSelectorProps<Value>): ReactElement {
  const t = useTranslate()
  async function choose(): Promise<void> {
    const picked = await pick({
      title: label,
      options: options.map((one) => ({ ...one, chosen: one.value === value })),
    })
    if (picked) onChange(picked.value)
  }
  const shown = options.find((option) => option.value === value)?.label ?? t('common.choose')
  return <Selector label={label} icon={icon} short={short} value={shown} onPress={choose} />
}
