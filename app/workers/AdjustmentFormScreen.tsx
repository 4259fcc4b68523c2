import { useState, type ReactElement } from 'react'

import type { RouteProps } from '@/app/routes'
import { adjustAsking, adjustmentWords } from '@/app/workers/adjustmentChoices'
import {
  DaysOffFields,
  PieceWorkFields,
  PricingSwitch,
  UnitSelector,
  WorkAndPlaceFields,
} from '@/app/workers/ExtraWorkFields'
import { BalanceAfter, BalanceBefore } from '@/components/accounts/BalanceFact'
import { Segments } from '@/components/controls/Chips'
import { DayField } from '@/components/forms/DayField'
import { ChoiceField } from '@/components/forms/Field'
import { FormScreen, PendingScreen } from '@/components/forms/FormScreen'
import { AmountField, NumberField, TextField } from '@/components/forms/TextField'
import { Card } from '@/components/layout/Card'
import { confirmDelete } from '@/components/overlays/ask'
import { Txt } from '@/components/text/Txt'
import { newId } from '@/device/crypto'
import { balanceWith } from '@/domain/accounts/accounts'
import type { AdjustmentKind } from '@/domain/choices'
import { draftOf } from '@/domain/drafts'
import { formatMoney } from '@/domain/money'
import type { WorkerAdjustment } from '@/domain/schema/workers'
import { isAlreadyPaid, movementOf } from '@/domain/workers/account'
import {
  adjustmentAmount,
  adjustmentValues,
  EVERYDAY_KINDS,
  isDaysOff,
  isOpening,
  newAdjustmentValues,
  OPENING_KINDS,
  parseAdjustmentValues,
  pricesDaysOff,
  type AdjustmentValues,
  type Pricing,
} from '@/domain/workers/adjustments'
import { adjustmentHeading, type AdjustmentSum } from '@/domain/workers/movements'
import { useForm } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { useQueryOnce } from '@/hooks/useQuery'
import { dayLabel } from '@/i18n/dates'
import { joined } from '@/i18n/labels'
import { workerLabel } from '@/i18n/workerLabels'
import { headingLabel } from '@/i18n/workerWording'
import { deleteAdjustment, readAdjustmentStart, type AdjustmentStart } from '@/services/workers/adjustments'
import { currentDay } from '@/store/today'

function AdjustmentForm(props: AdjustmentStart & { newKind: AdjustmentKind; newPricing?: Pricing }): ReactElement {
  const { worker, everyone, adjustment, balancePaise, directory, newKind, newPricing } = props
  const t = useTranslate()
  const form = useForm<AdjustmentValues, WorkerAdjustment>({
    initial: () =>
      adjustment
        ? adjustmentValues(adjustment, worker)
        : newAdjustmentValues(
            worker,
            newKind,
            {
              id: newId(),
              today: currentDay(),
              createdAt: new Date().toISOString(),
            },
            newPricing,
          ),
    labels: (values) => ({
      quantity: t(values.kind === 'deduction' ? 'ledger.daysOff.days' : 'common.quantity'),
      ratePaise: t('ledger.extra.rate'),
      unit: t('common.unit'),
      amountPaise: t('common.amount'),
      note: t('common.note'),
      date: t('common.date'),
      kind: t('ledger.adjustment.kind'),
    }),
    parse: (values, source) => parseAdjustmentValues(values, source, worker),
    draft: (values) => draftOf('workerAdjustments', values, ['id', 'workerId']),
  })
  const { kind, pricing } = form.values
  const isExtra = kind === 'extra'
  const amount = adjustmentAmount(form.values, form.source, worker)
  const amountPaise = amount.ok ? amount.record.amountPaise : null
  const words = adjustmentWords(t, worker, kind)
  const keepsDaysOff = pricing === 'measured' && isDaysOff(form.values)
  const nameOf = (sum: AdjustmentSum): string => headingLabel(t, directory, worker, adjustmentHeading(worker, sum))
  const title =
    adjustment && !isOpening(kind) ? nameOf({ ...adjustment, kind, categoryId: form.values.categoryId }) : words.title

  const save = (): Promise<void> => form.submit((record) => adjustAsking(t, record))

  const remove = (stored: WorkerAdjustment): Promise<void> =>
    form.finish(async () => {
      const which = joined(nameOf(stored), formatMoney(stored.amountPaise), dayLabel(t, stored.date))
      if (!(await confirmDelete(t('common.deleteEntry'), which))) return null
      return { plan: deleteAdjustment(stored.id), message: t('ledger.adjustment.deleted'), undoable: true }
    })

  return (
    <FormScreen
      form={form}
      accent="teal"
      title={pricesDaysOff(form.values) || keepsDaysOff ? t('ledger.lines.daysOff') : title}
      subtitle={workerLabel(t, worker, everyone)}
      actions={
        adjustment ? [{ label: t('common.delete'), icon: 'delete', onPress: () => remove(adjustment) }] : undefined
      }
      summary={
        amountPaise !== null && (
          <BalanceAfter balance={balanceWith(balancePaise, movementOf(worker, { kind, amountPaise }))} />
        )
      }
      onSave={save}
    >
      <Card>
        <BalanceBefore balance={balancePaise} correcting={adjustment !== null} />
        {isExtra && <PricingSwitch form={form} />}
        {isOpening(kind) && worker.kind === 'daily' && (
          <Segments
            {...form.field('kind')}
            options={OPENING_KINDS.map((value) => ({ value, label: t(`ledger.opening.${value}`) }))}
          />
        )}
        {isExtra && pricing === 'piece' ? (
          <PieceWorkFields form={form} amountPaise={amountPaise} />
        ) : pricesDaysOff(form.values) ? (
          <DaysOffFields form={form} amountPaise={amountPaise} />
        ) : (
          <AmountField large autoFocus={!adjustment} {...form.field('amountPaise')} />
        )}
        <Txt variant="caption">{isAlreadyPaid(worker, kind) ? words.caption : t(`ledger.effects.${kind}`)}</Txt>
        {keepsDaysOff && <NumberField {...form.field('quantity')} />}
        {isExtra && pricing === 'measured' && (
          <>
            <NumberField optional {...form.field('quantity')} />
            <UnitSelector form={form} />
          </>
        )}
        <TextField optional hint={isExtra ? words.caption : undefined} {...form.field('note')} />
        {!isOpening(kind) && <DayField {...form.field('date')} />}
        {isExtra && <WorkAndPlaceFields form={form} directory={directory} />}
        {adjustment && !isOpening(kind) && (
          <ChoiceField
            {...form.field('kind')}
            options={EVERYDAY_KINDS.map((value) => ({
              value,
              label: nameOf({ ...adjustment, kind: value, unit: null }),
            }))}
          />
        )}
      </Card>
    </FormScreen>
  )
}

export function AdjustmentFormScreen({ route }: RouteProps<'AdjustmentForm'>): ReactElement {
  const { workerId, id = null, kind = 'extra', pricing } = route.params
  const t = useTranslate()
  // Fixed, so that midnight does not start the form again.
  const [openedOn] = useState(currentDay)
  const start = useQueryOnce(readAdjustmentStart, workerId, id, openedOn)
  if (!start) return <PendingScreen record={start} accent="teal" title={t('ledger.otherEntry')} />
  return <AdjustmentForm {...start} newKind={kind} newPricing={pricing} />
}
