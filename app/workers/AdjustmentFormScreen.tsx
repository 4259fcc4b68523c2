import { useState, type ReactElement } from 'react'

import type { RouteProps } from '@/app/routes'
import { adjustmentWords } from '@/app/workers/adjustmentChoices'
import { PieceWorkFields, PricingSwitch, UnitSelector, WorkAndPlaceFields } from '@/app/workers/ExtraWorkFields'
import { BalanceBefore } from '@/components/accounts/BalanceBefore'
import { BalanceAfter } from '@/components/accounts/BalanceFact'
import { Segments } from '@/components/controls/Chips'
import { DayField } from '@/components/forms/DayField'
import { ChoiceField } from '@/components/forms/Field'
import { FormScreen, PendingScreen } from '@/components/forms/FormScreen'
import { AmountField, NumberField, TextField } from '@/components/forms/TextField'
import { Card } from '@/components/layout/Card'
import { confirmDelete } from '@/components/overlays/ask'
import { Txt } from '@/components/text/Txt'
import { newId } from '@/device/crypto'
import { balanceWith } from '@/domain/accounts/balances'
import type { AdjustmentKind } from '@/domain/choices'
import { draftOf } from '@/domain/drafts'
import { formatMoney } from '@/domain/money'
import type { WorkerAdjustment } from '@/domain/schema/workers'
import {
  adjustmentAmount,
  adjustmentValues,
  EVERYDAY_KINDS,
  isOpening,
  newAdjustmentValues,
  OPENING_KINDS,
  parseAdjustmentValues,
} from '@/domain/workers/adjustments'
import { useForm } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { useQueryOnce } from '@/hooks/useQuery'
import { dayLabel } from '@/i18n/dates'
import { joined } from '@/i18n/labels'
import { workerLabel } from '@/i18n/workerLabels'
import {
  deleteAdjustment,
  readAdjustmentStart,
  saveAdjustment,
  type AdjustmentStart,
} from '@/services/workers/adjustments'
import { currentDay, useToday } from '@/store/today'

function AdjustmentForm(props: AdjustmentStart & { newKind: AdjustmentKind }): ReactElement {
  const { worker, everyone, adjustment, balancePaise, directory, newKind } = props
  const t = useTranslate()
  const today = useToday()
  const form = useForm({
    initial: () =>
      adjustment
        ? adjustmentValues(adjustment)
        : newAdjustmentValues(worker, newKind, {
            id: newId(),
            today: currentDay(),
            createdAt: new Date().toISOString(),
          }),
    labels: {
      quantity: t('common.quantity'),
      ratePaise: t('ledger.extra.rate'),
      unit: t('common.unit'),
      amountPaise: t('common.amount'),
      note: t('common.note'),
      date: t('common.date'),
      kind: t('ledger.adjustment.kind'),
    },
    parse: parseAdjustmentValues,
    draft: (values) => draftOf('workerAdjustments', values, ['id', 'workerId']),
  })
  const { kind, pricing } = form.values
  const isExtra = kind === 'extra'
  const amount = adjustmentAmount(form.values, { from: 'form', today })
  const amountPaise = amount.ok ? amount.record.amountPaise : null
  const words = adjustmentWords(t, worker, kind)

  const save = (): Promise<void> => form.submit((record) => ({ plan: saveAdjustment(record) }))

  const remove = (stored: WorkerAdjustment): Promise<void> =>
    form.finish(async () => {
      const which = joined(
        t(`adjustmentKinds.${stored.kind}`),
        formatMoney(stored.amountPaise),
        dayLabel(t, stored.date),
      )
      if (!(await confirmDelete(t('common.deleteEntry'), which))) return null
      return { plan: deleteAdjustment(stored.id), message: t('ledger.adjustment.deleted'), undoable: true }
    })

  return (
    <FormScreen
      form={form}
      accent="teal"
      title={adjustment && !isOpening(kind) ? t(`adjustmentKinds.${kind}`) : words.title}
      subtitle={workerLabel(t, worker, everyone)}
      actions={
        adjustment ? [{ label: t('common.delete'), icon: 'delete', onPress: () => remove(adjustment) }] : undefined
      }
      summary={amountPaise !== null && <BalanceAfter balance={balanceWith(balancePaise, { kind, amountPaise })} />}
      onSave={save}
    >
      <Card>
        <BalanceBefore balance={balancePaise} correcting={adjustment !== null} />
        {isExtra && <PricingSwitch form={form} />}
        {isOpening(kind) && (
          <Segments
            {...form.field('kind')}
            options={OPENING_KINDS.map((value) => ({ value, label: t(`ledger.opening.${value}`) }))}
          />
        )}
        {isExtra && pricing === 'piece' ? (
          <PieceWorkFields form={form} amountPaise={amountPaise} />
        ) : (
          <AmountField large autoFocus={!adjustment} {...form.field('amountPaise')} />
        )}
        <Txt variant="caption">{t(`ledger.effects.${kind}`)}</Txt>
        {isExtra && pricing === 'measured' && (
          <>
            <NumberField optional {...form.field('quantity')} />
            <UnitSelector form={form} />
          </>
        )}
        <TextField optional hint={isExtra ? words.caption : undefined} {...form.field('note')} />
        <DayField {...form.field('date')} />
        {isExtra && <WorkAndPlaceFields form={form} directory={directory} />}
        {adjustment && !isOpening(kind) && (
          <ChoiceField
            {...form.field('kind')}
            options={EVERYDAY_KINDS.map((value) => ({ value, label: t(`adjustmentKinds.${value}`) }))}
          />
        )}
      </Card>
    </FormScreen>
  )
}

export function AdjustmentFormScreen({ route }: RouteProps<'AdjustmentForm'>): ReactElement {
  const { workerId, id = null, kind = 'extra' } = route.params
  const t = useTranslate()
  // Fixed, so that midnight does not start the form again.
  const [openedOn] = useState(currentDay)
  const start = useQueryOnce(readAdjustmentStart, workerId, id, openedOn)
  if (!start) return <PendingScreen record={start} accent="teal" title={t('ledger.otherEntry')} />
  return <AdjustmentForm {...start} newKind={kind} />
}
