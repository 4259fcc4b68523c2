import { useEffect, useState, type ReactElement } from 'react'

import { Selector } from '@/components/controls/Selector'
import { Stepper } from '@/components/controls/Stepper'
import { DayField } from '@/components/forms/DayField'
import { Field } from '@/components/forms/Field'
import { Columns, Stack } from '@/components/layout/Layout'
import { pick } from '@/components/overlays/pick'
import { earlierDay, type Day } from '@/domain/days'
import { PERIOD_KINDS, periodAround, stepPeriod, type NamedPeriod, type Period } from '@/domain/periods'
import { useTranslate } from '@/hooks/useLanguage'
import { periodLabel, rangeLabel } from '@/i18n/dates'
import { useToday } from '@/store/today'

interface PeriodPickerProps {
  value: NamedPeriod
  /** Never given a period that ends before it starts. */
  onChange: (period: NamedPeriod) => void
  /** Told whether the dates in view end before they start, and so are not `value`. */
  onWrongDates?: (wrong: boolean) => void
  /** The arrows stop at the period that holds this day; today unless given. */
  lastDay?: Day
  /** The kinds of period on offer; all unless given. */
  kinds?: readonly NamedPeriod['kind'][]
  /** Shows the period's name alone, where height is scarce. */
  short?: boolean
}

function CustomDates({ value, onChange, onWrongDates }: PeriodPickerProps): ReactElement {
  const t = useTranslate()
  const [dates, setDates] = useState<Period>(value)
  const [given, setGiven] = useState<Period>(value)
  if (given.from !== value.from || given.to !== value.to) {
    setGiven(value)
    setDates(value)
  }
  const wrong = dates.to < dates.from
  useEffect(() => {
    onWrongDates?.(wrong)
    return () => onWrongDates?.(false)
  }, [wrong, onWrongDates])

  function change(next: Period): void {
    setDates(next)
    if (next.from <= next.to) onChange({ ...next, kind: 'custom' })
  }
  return (
    <Field problem={wrong ? 'endBeforeStart' : undefined}>
      <Columns least="wide">
        <DayField label={t('periods.from')} value={dates.from} onChange={(from) => change({ ...dates, from })} />
        <DayField label={t('periods.to')} value={dates.to} onChange={(to) => change({ ...dates, to })} />
      </Columns>
    </Field>
  )
}

/** A month, season or year with arrows, any two dates, or all time. It always shows the dates that it means. */
export function PeriodPicker(props: PeriodPickerProps): ReactElement {
  const { value, onChange, lastDay, short, kinds = PERIOD_KINDS } = props
  const t = useTranslate()
  const today = useToday()
  const steps = value.kind !== 'custom' && value.kind !== 'all'

  async function chooseKind(): Promise<void> {
    const options = kinds.map((kind) => ({
      value: kind,
      label: t(`periods.${kind}`),
      chosen: kind === value.kind,
    }))
    const picked = await pick({ title: t('periods.label'), options })
    if (picked && picked.value !== value.kind) onChange(periodAround(picked.value, earlierDay(value.to, today)))
  }

  const selector = (
    <Selector
      label={steps ? rangeLabel(t, value) : t('periods.label')}
      value={periodLabel(t, value)}
      short={short}
      testID="period"
      onPress={chooseKind}
    />
  )
  return steps ? (
    <Stepper atLatest={value.to >= (lastDay ?? today)} onStep={(step) => onChange(stepPeriod(value, step))}>
      {selector}
    </Stepper>
  ) : (
    <Stack gap="sm">
      {selector}
      {value.kind === 'custom' && <CustomDates {...props} />}
    </Stack>
  )
}
