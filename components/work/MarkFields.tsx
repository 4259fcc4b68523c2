import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/controls/Button'
import { Later } from '@/components/layout/Later'
import { Heading } from '@/components/text/Heading'
import { Txt } from '@/components/text/Txt'
import { PieceFields } from '@/components/work/PieceFields'
import { StatusSwitch } from '@/components/work/StatusSwitch'
import { WorkFields, type DayOfWorker } from '@/components/work/WorkFields'
import { space } from '@/constants/tokens'
import { newQuantityOf, withDayChange, workValues, type MarkValues } from '@/domain/work/markForm'
import { hasWorked, NO_WORK } from '@/domain/work/marks'
import { hasHeads, newGangWork, type PieceWork } from '@/domain/work/pieceWork'
import { useTranslate } from '@/hooks/useLanguage'

interface MarkFieldsProps extends DayOfWorker {
  values: MarkValues
  onChange: (change: Partial<MarkValues>) => void
}

function SecondWork({ values: { second }, onChange, ...context }: MarkFieldsProps): ReactElement {
  const t = useTranslate()
  if (!second) {
    const add = (): void => onChange({ second: workValues(NO_WORK) })
    return <Button label={t('attendance.day.addSecond')} icon="plus" look="soft" onPress={add} />
  }
  return (
    <View testID="second-work" style={styles.part}>
      <Heading title={t('attendance.day.second')} />
      <Txt variant="caption">{t('attendance.day.secondHint')}</Txt>
      <WorkFields
        {...context}
        values={second}
        wageLabel={t('attendance.day.secondWage')}
        onChange={(change) => onChange({ second: { ...second, ...change } })}
      />
      <Button
        label={t('attendance.day.removeSecond')}
        look="plain"
        accent="red"
        onPress={() => onChange({ second: null })}
      />
    </View>
  )
}

/** All of one worker's day: the status, one or two works, and any heads or quantities. */
export function MarkFields(props: MarkFieldsProps): ReactElement {
  const { values, onChange, ...context } = props
  const { worker, facts } = context
  const { date, choices } = facts.saved
  const t = useTranslate()
  const isDaily = worker.kind === 'daily'
  // Heads and quantities are stored beside an Absent row, which they must never be shown as.
  const showsStatus = isDaily && (hasWorked(values) || values.pieces.every(({ isRemoved }) => isRemoved))
  const add = (piece: PieceWork): void => onChange({ pieces: [...values.pieces, piece] })
  const addQuantity = (): void => add(newQuantityOf(choices, worker, hasWorked(values) ? NO_WORK : values))

  return (
    <>
      {showsStatus && (
        <StatusSwitch
          label={t('common.attendance')}
          value={values.status}
          onChange={(status) => onChange({ status, ...(status !== 'present' && { second: null }) })}
        />
      )}
      {hasWorked(values) && (
        <WorkFields
          {...context}
          values={values}
          wageLabel={t('attendance.sheet.wage')}
          onChange={(change) => onChange(withDayChange(choices, worker, values, change))}
        />
      )}
      {values.status === 'present' && (
        <Later>
          <SecondWork {...props} />
        </Later>
      )}
      {values.pieces.map(
        (piece, index) =>
          !piece.isRemoved && (
            <View key={index} testID={`piece-${index}`} style={styles.part}>
              {(showsStatus || index > 0) && (
                <Heading title={t(hasHeads(piece) ? 'attendance.gang.title' : 'attendance.pay.byQuantity')} />
              )}
              <PieceFields
                {...context}
                piece={piece}
                onChange={(changed) =>
                  onChange({ pieces: values.pieces.map((one) => (one === piece ? changed : one)) })
                }
              />
            </View>
          ),
      )}
      <Later>
        {worker.gang && (
          <Button
            label={t('attendance.day.addHeads')}
            icon="plus"
            look="plain"
            onPress={() => add(newGangWork(values, worker, date, values.pieces))}
          />
        )}
        <Button label={t('attendance.day.addQuantity')} icon="plus" look="plain" onPress={addQuantity} />
        {isDaily && !showsStatus && (
          <Button
            label={t('attendance.day.addWage')}
            icon="plus"
            look="plain"
            onPress={() => onChange({ status: 'present' })}
          />
        )}
      </Later>
    </>
  )
}

const styles = StyleSheet.create({ part: { gap: space.md } })
