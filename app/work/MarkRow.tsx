import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { SheetActions } from '@/app/work/useSheetActions'
import { Touch } from '@/components/controls/Touch'
import { Icon } from '@/components/icons/Icon'
import { Spread } from '@/components/layout/Layout'
import { Txt } from '@/components/text/Txt'
import { StatusSwitch } from '@/components/work/StatusSwitch'
import { colors, radii, sizes, space, tones } from '@/constants/tokens'
import { formatMoneyShort } from '@/domain/money'
import type { SheetRow } from '@/domain/work/attendanceSheet'
import { hasWorked, lacksWork, markPay } from '@/domain/work/marks'
import { rateOn } from '@/domain/workers/wages'
import { useTranslate } from '@/hooks/useLanguage'
import { joined, placeLabel, workLabelOf } from '@/i18n/labels'
import { rateLabel, workerLabel } from '@/i18n/workerLabels'
import type { SheetFacts } from '@/services/work/attendance'

interface MarkRowProps extends SheetRow {
  facts: SheetFacts
  actions: SheetActions
}

/** While its work fits one line it is as tall Absent as worked, so that a mark does not move the next row. */
export const MarkRow = memo(function MarkRow({ worker, mark, facts, actions }: MarkRowProps): ReactElement {
  const t = useTranslate()
  const { directory, saved } = facts
  const worked = hasWorked(mark)
  const name = workerLabel(t, worker, facts.workers)
  const pay = formatMoneyShort(markPay(worker, saved.date, mark))
  const work = workLabelOf(t, directory, mark.categoryId) || t('attendance.sheet.chooseWork')
  const caption = worked ? joined(work, placeLabel(directory, mark)) : rateLabel(t, 'daily', rateOn(worker, saved.date))

  const title = <Txt variant="strong">{name}</Txt>
  const detail = (
    <Txt variant="caption" ink={lacksWork(mark) ? 'red' : worked ? 'teal' : undefined}>
      {caption}
    </Txt>
  )
  return (
    <View testID={`mark-${worker.id}`} style={[styles.card, worked && styles.worked]}>
      {worked ? (
        <Touch onPress={() => actions.editRow({ worker, mark })} style={styles.words}>
          <Spread
            left={title}
            right={
              <View style={styles.pay}>
                <Txt variant="amount">{pay}</Txt>
                <Icon name="edit" size={sizes.iconSmall} color={tones.teal.ink} />
              </View>
            }
          />
          {detail}
        </Touch>
      ) : (
        <View style={styles.words}>
          {title}
          {detail}
        </View>
      )}
      <StatusSwitch label={name} value={mark.status} onChange={(status) => actions.setStatus(worker.id, status)} />
    </View>
  )
})

const styles = StyleSheet.create({
  card: {
    gap: space.xxs,
    padding: space.xs,
    borderRadius: radii.button,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  worked: { borderColor: tones.teal.ink },
  words: { minHeight: sizes.touch, justifyContent: 'center', paddingHorizontal: space.sm },
  pay: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
})
