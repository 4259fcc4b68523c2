import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Txt } from '@/components/text/Txt'
import { STATUS_TONES } from '@/components/work/StatusSwitch'
import { sizes, space, tones } from '@/constants/tokens'
import { ATTENDANCE_STATUSES } from '@/domain/choices'
import type { Crew } from '@/domain/work/crews'
import { useTranslate } from '@/hooks/useLanguage'
import { workLabelOf } from '@/i18n/labels'
import { workPayLabel } from '@/i18n/workLabels'
import type { SheetFacts } from '@/services/work/attendance'

/** The words stay within their columns, whatever the text size. */
const MOST_SCALE = 1

/** Stays above the rows when they scroll: it names the work, and says what the columns under it are. */
export const ColumnWords = memo(function ColumnWords({ facts, crew }: { facts: SheetFacts; crew: Crew }): ReactElement {
  const t = useTranslate()
  return (
    <View testID="sheet-columns" style={styles.line}>
      <Txt variant="small" ink="teal" style={styles.work}>
        {workLabelOf(t, facts.directory, crew.categoryId) || t('attendance.sheet.worker')}
      </Txt>
      {crew.unit === null ? (
        ATTENDANCE_STATUSES.map((status) => (
          <Txt
            key={status}
            variant="small"
            ink={STATUS_TONES[status]}
            align="center"
            maxFontSizeMultiplier={MOST_SCALE}
            style={styles.column}
          >
            {t(`attendance.sheet.columns.${status}`)}
          </Txt>
        ))
      ) : (
        <Txt variant="small" ink="teal" align="right" style={styles.rate}>
          {workPayLabel(t, crew)}
        </Txt>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: space.xxl,
    paddingLeft: space.md,
    paddingRight: space.xs,
    backgroundColor: tones.teal.wash,
  },
  work: { flex: 1 },
  column: { width: sizes.bigTouch },
  rate: { flexShrink: 1, paddingRight: space.xs },
})
