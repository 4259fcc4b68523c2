import { memo, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { shallow } from 'zustand/vanilla/shallow'

import { CountBox } from '@/app/work/CountBox'
import { StatusKeys } from '@/app/work/StatusKeys'
import type { Boxes } from '@/app/work/useNextBox'
import type { SheetActions } from '@/app/work/useSheetActions'
import { Touch } from '@/components/controls/Touch'
import { Txt } from '@/components/text/Txt'
import { colors, columnWidths, sizes, space } from '@/constants/tokens'
import { sumMeasures } from '@/domain/accounts/totals'
import { formatMoneyShort } from '@/domain/money'
import { linePiece } from '@/domain/work/attendanceSheet'
import type { Crew } from '@/domain/work/crews'
import { hasCome, lacksWork, markPay, markProblem } from '@/domain/work/marks'
import { measuresOf, piecePay } from '@/domain/work/piecePay'
import { hasHeads, type PieceWork } from '@/domain/work/pieceWork'
import type { SheetRow } from '@/domain/work/savedSheet'
import { rateOn } from '@/domain/workers/wages'
import { useTranslate } from '@/hooks/useLanguage'
import { measuresLabel } from '@/i18n/accountWording'
import { joined, workLabelOf } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'
import { ownRateLabel, workerLabel } from '@/i18n/workerLabels'
import { markWorksLabel, workPayLabel } from '@/i18n/workLabels'
import type { SheetFacts } from '@/services/work/attendance'

interface MarkRowProps {
  row: SheetRow
  facts: SheetFacts
  crew: Crew
  actions: SheetActions
  boxes: Boxes
  /** A new crew changes every line, and those that are out of view follow the rest. */
  canWait: boolean
}

const staysAsDrawn = (drawn: MarkRowProps, next: MarkRowProps): boolean =>
  (next.canWait && next.facts === drawn.facts) || shallow(drawn, next)

/** A name has half of the line, so a long one is set smaller, and none grows as far as other text. */
const LONG_NAME = 18
const MOST_SCALE = 1.25

function caption(t: Translate, { row: { worker, mark }, facts, crew }: MarkRowProps, piece: PieceWork | null): string {
  const { date } = facts.saved
  if (lacksWork(mark)) return t('attendance.sheet.chooseWork')
  if (hasCome(mark)) {
    const measures = measuresLabel(t, sumMeasures(mark.pieces.flatMap(measuresOf)))
    return joined(
      formatMoneyShort(markPay(worker, date, mark)),
      measures,
      markWorksLabel(t, facts.directory, mark, crew),
    )
  }
  if (piece && !hasHeads(piece)) return workLabelOf(t, facts.directory, piece.categoryId)
  // A gang keeps its own rates, whatever the work pays.
  if (!worker.gang && crew.ratePaise) return workPayLabel(t, crew)
  // Two rates would not fit beside two boxes.
  return worker.gang?.menRatePaise ? t('attendance.gang.title') : ownRateLabel(t, worker, rateOn(worker, date))
}

/** One worker's line: the name over what the day earns, and beside it the switch, the heads or the quantity. */
export const MarkRow = memo(function MarkRow(props: MarkRowProps): ReactElement {
  const { row, facts, crew, actions, boxes } = props
  const { worker, mark } = row
  const t = useTranslate()
  const [isTyping, setIsTyping] = useState(false)
  const name = workerLabel(t, worker, facts.workers)
  const piece = linePiece(row, crew, facts.saved.date)
  const found = markProblem(mark)?.problem
  // The second weighing is still to come.
  const problem = isTyping && found === 'unfinishedSum' ? undefined : found

  return (
    <View testID={`mark-${worker.id}`} style={styles.row}>
      <Touch onPress={() => actions.editRow(row)} style={styles.words}>
        <Txt variant={name.length > LONG_NAME ? 'label' : 'strong'} maxFontSizeMultiplier={MOST_SCALE}>
          {name}
        </Txt>
        <Txt
          variant="small"
          maxFontSizeMultiplier={MOST_SCALE}
          ink={lacksWork(mark) ? 'red' : hasCome(mark) ? 'teal' : 'secondary'}
        >
          {caption(t, props, piece)}
        </Txt>
      </Touch>
      {piece ? (
        <View style={styles.boxes}>
          {piece.lines.map(
            (line, index) =>
              line.quantity !== null && (
                <CountBox
                  key={index}
                  workerId={worker.id}
                  name={name}
                  line={line}
                  index={index}
                  wrong={problem !== undefined && piecePay(piece).lines[index]?.problems.quantity !== undefined}
                  boxes={boxes}
                  onType={actions.setQuantity}
                  onFocusChange={setIsTyping}
                />
              ),
          )}
        </View>
      ) : (
        <StatusKeys workerId={worker.id} label={name} value={mark.status} onChoose={actions.setStatus} />
      )}
      {problem && (
        <Txt variant="label" ink="red" role="alert" style={styles.problem}>
          {t(`problems.${problem}`)}
        </Txt>
      )}
    </View>
  )
}, staysAsDrawn)

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: space.md,
    paddingRight: space.xs,
    backgroundColor: colors.card,
  },
  words: {
    flexGrow: 1,
    flexBasis: columnWidths.narrow,
    alignSelf: 'stretch',
    minHeight: sizes.bigTouch,
    justifyContent: 'center',
    marginRight: space.xs,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.border,
  },
  boxes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    maxWidth: '100%',
    gap: space.xs,
    paddingRight: space.xs,
  },
  problem: { width: '100%', paddingBottom: space.xs },
})
