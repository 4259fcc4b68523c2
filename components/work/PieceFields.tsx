import type { ReactElement } from 'react'

import { Button } from '@/components/controls/Button'
import { ListSelector } from '@/components/controls/ListSelector'
import { AmountField, NumberField } from '@/components/forms/TextField'
import { Columns } from '@/components/layout/Layout'
import { TaskFields, type DayOfWorker } from '@/components/work/WorkFields'
import { withPieceWork } from '@/domain/work/markForm'
import { needsWork } from '@/domain/work/marks'
import { piecePay, type LinePay } from '@/domain/work/piecePay'
import { hasHeads, isHeads, isMeasured, withLine, type PieceLine, type PieceWork } from '@/domain/work/pieceWork'
import { useTranslate } from '@/hooks/useLanguage'
import { unitOptions } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'
import { gangLineLabel } from '@/i18n/workLabels'

interface LineFieldsProps {
  line: PieceLine
  problems: LinePay['problems']
  onChange: (change: Partial<PieceLine>) => void
}

function priceLabel(t: Translate, line: PieceLine): string {
  if (line.per === 'head') return t('attendance.gang.commissionPerHead')
  if (line.per === 'line')
    return gangLineLabel(t, { gangPart: line.quantity === null ? line.gangPart : null, unit: null })
  if (isMeasured(line)) return t('attendance.pay.rate')
  return t(`attendance.gang.rateFor.${line.gangPart === 'women' || line.gangPart === 'men' ? line.gangPart : 'all'}`)
}

function LineFields({ line, problems, onChange }: LineFieldsProps): ReactElement {
  const t = useTranslate()
  const price = (
    <AmountField
      optional={line.quantity === null}
      label={priceLabel(t, line)}
      value={line.price}
      problem={problems.price}
      onChange={(typed) => onChange({ price: typed })}
    />
  )
  if (line.quantity === null) return price
  return (
    <>
      <Columns>
        <NumberField
          label={isHeads(line) ? gangLineLabel(t, line) : t('common.quantity')}
          value={line.quantity}
          problem={problems.quantity}
          onChange={(quantity) => onChange({ quantity })}
        />
        {price}
      </Columns>
      {isMeasured(line) && (
        <ListSelector
          label={t('common.unit')}
          options={unitOptions(t, line.unit)}
          value={line.unit}
          onChange={(unit) => onChange({ unit })}
        />
      )}
    </>
  )
}

interface PieceFieldsProps extends Omit<DayOfWorker, 'worker'> {
  piece: PieceWork
  onChange: (piece: PieceWork) => void
}

/** A gang's heads with its commission and fare, or a quantity, and the work that they are for. */
export function PieceFields({ facts, tried, piece, onChange }: PieceFieldsProps): ReactElement {
  const t = useTranslate()
  const { lines } = piecePay(piece)
  return (
    <>
      {piece.lines.map((line, index) => (
        <LineFields
          key={index}
          line={line}
          problems={tried ? (lines[index]?.problems ?? {}) : {}}
          onChange={(change) => onChange(withLine(piece, index, change))}
        />
      ))}
      <TaskFields
        facts={facts}
        task={piece}
        problem={tried && needsWork(piece) ? 'notChosen' : undefined}
        onWork={(categoryId) => onChange(withPieceWork(facts.saved.choices, piece, categoryId))}
        onPlace={(place) => onChange({ ...piece, ...place })}
      />
      <Button
        label={t(hasHeads(piece) ? 'attendance.day.removeHeads' : 'attendance.day.removeQuantity')}
        look="plain"
        accent="red"
        onPress={() => onChange({ ...piece, isRemoved: true })}
      />
    </>
  )
}
