import type { ReactElement } from 'react'

import { Segments } from '@/components/controls/Chips'
import type { Tone } from '@/constants/tokens'
import { tapFeedback } from '@/device/haptics'
import { ATTENDANCE_STATUSES, type AttendanceStatus } from '@/domain/choices'
import { useTranslate } from '@/hooks/useLanguage'

export const STATUS_TONES: Record<AttendanceStatus, Tone> = { present: 'teal', half: 'amber', absent: 'slate' }

/** Each has its own shape, so that it reads without colour. */
export const STATUS_SIGNS: Record<AttendanceStatus, string> = { present: '✓', half: '½', absent: '×' }

interface StatusSwitchProps {
  /** Whose switch it is, for screen readers. */
  label: string
  value: AttendanceStatus
  onChange: (status: AttendanceStatus) => void
}

export function StatusSwitch({ label, value, onChange }: StatusSwitchProps): ReactElement {
  const t = useTranslate()
  const options = ATTENDANCE_STATUSES.map((status) => ({
    value: status,
    label: t(`statuses.${status}`),
    tone: STATUS_TONES[status],
  }))
  function change(status: AttendanceStatus): void {
    tapFeedback()
    onChange(status)
  }
  return <Segments big label={label} options={options} value={value} onChange={change} />
}
