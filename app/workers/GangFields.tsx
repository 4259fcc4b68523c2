import { useState, type ReactElement, type ReactNode } from 'react'

import type { WorkerForm } from '@/app/workers/useWorkerForm'
import { Segments } from '@/components/controls/Chips'
import { SwitchField } from '@/components/forms/SwitchField'
import { AmountField } from '@/components/forms/TextField'
import { Txt } from '@/components/text/Txt'
import { COMMISSION_BASES } from '@/domain/choices'
import { parseGang, type GangValues } from '@/domain/workers/gangForm'
import { useTranslate } from '@/hooks/useLanguage'

const NO_TERMS: GangValues = { menRatePaise: '', commissionPaise: '', commissionPer: 'day', farePaise: '' }

/** Whether a daily worker leads a gang, and if so what it is usually given. */
export function GangFields({ form }: { form: WorkerForm }): ReactElement {
  const t = useTranslate()
  const { gang } = form.values
  // Kept, so that a slip on the switch loses nothing.
  const [lastTerms, setLastTerms] = useState(NO_TERMS)
  const parsed = gang && form.problems.gang ? parseGang(gang, form.source) : null
  const problems = parsed?.ok === false ? parsed.problems : {}

  function turn(isGang: boolean): void {
    if (gang) setLastTerms(gang)
    form.set({ gang: isGang ? lastTerms : null })
  }

  const toggle = <SwitchField label={t('attendance.gang.leads')} value={gang !== null} onChange={turn} />
  const amount = (name: 'menRatePaise' | 'commissionPaise' | 'farePaise', label: string, hint?: string): ReactNode =>
    gang && (
      <AmountField
        optional
        label={label}
        hint={hint}
        value={gang[name]}
        problem={problems[name]}
        onChange={(typed) => form.set({ gang: { ...gang, [name]: typed } })}
      />
    )
  return (
    <>
      {toggle}
      {gang && <Txt variant="caption">{t('attendance.gang.termsHint')}</Txt>}
      {amount('menRatePaise', t('attendance.gang.rateFor.men'), t('attendance.gang.menRateHint'))}
      {amount('commissionPaise', t('attendance.gang.commission'))}
      {gang && gang.commissionPaise !== '' && (
        <Segments
          label={t('attendance.gang.commission')}
          options={COMMISSION_BASES.map((value) => ({ value, label: t(`attendance.gang.commissionPer.${value}`) }))}
          value={gang.commissionPer}
          onChange={(commissionPer) => form.set({ gang: { ...gang, commissionPer } })}
        />
      )}
      {amount('farePaise', t('attendance.gang.fare'), t('attendance.gang.fareHint'))}
    </>
  )
}
