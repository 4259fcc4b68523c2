import { useCallback, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Boxes } from '@/app/work/useNextBox'
import { useSumKeys } from '@/components/controls/SumBox'
import { TextBox } from '@/components/controls/TextBox'
import { Txt } from '@/components/text/Txt'
import { columnWidths, sizes, space } from '@/constants/tokens'
import type { TypedQuantity } from '@/domain/work/attendanceSheet'
import { isHeads, type PieceLine } from '@/domain/work/pieceWork'
import { useTranslate } from '@/hooks/useLanguage'
import { joined, unitLabel } from '@/i18n/labels'
import { gangLineLabel } from '@/i18n/workLabels'

interface CountBoxProps {
  workerId: string
  name: string
  line: PieceLine
  index: number
  wrong: boolean
  boxes: Boxes
  onType: (typed: TypedQuantity) => void
  onFocusChange: (hasFocus: boolean) => void
}

/** A gang's head count or a picker's quantity. A quantity in use has + and × beside it, for a second weighing. */
export function CountBox({
  workerId,
  name,
  line,
  index,
  wrong,
  boxes,
  onType,
  onFocusChange,
}: CountBoxProps): ReactElement {
  const t = useTranslate()
  const sum = useSumKeys(
    line.quantity ?? '',
    (text) => onType({ workerId, index, text }),
    () => onFocusChange(true),
  )
  const hold = useCallback(
    (box: { focus: () => void } | null) => boxes.hold(workerId, index, box),
    [boxes, workerId, index],
  )
  const heads = isHeads(line)
  const label = heads ? gangLineLabel(t, line) : line.unit ? unitLabel(t, line.unit) : t('common.quantity')
  return (
    <>
      {heads ? (
        <Txt variant="small" ink="secondary" maxFontSizeMultiplier={1}>
          {label}
        </Txt>
      ) : (
        sum.inUse && sum.keys
      )}
      <View style={heads ? styles.heads : styles.quantity}>
        <TextBox
          {...sum.box}
          ref={hold}
          tight
          variant="strong"
          aria-label={joined(name, label)}
          placeholder={heads ? undefined : label}
          wrong={wrong}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => boxes.next(workerId, index)}
          onBlur={() => onFocusChange(false)}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  heads: { width: sizes.bigTouch - space.xs },
  quantity: { width: columnWidths.narrow },
})
