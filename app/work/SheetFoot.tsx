import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/controls/Button'
import { FirstDozen } from '@/components/layout/FirstDozen'
import { Row } from '@/components/layout/Row'
import { Heading } from '@/components/text/Heading'
import { Money } from '@/components/text/Money'
import { space } from '@/constants/tokens'
import { NO_PLACE } from '@/domain/schema/farms'
import { hasWorked, markPay } from '@/domain/work/marks'
import { measuresOf } from '@/domain/work/piecePay'
import { useTranslate } from '@/hooks/useLanguage'
import { measuresLabel } from '@/i18n/accountWording'
import { joined } from '@/i18n/labels'
import { workerLabel } from '@/i18n/workerLabels'
import { markWorksLabel } from '@/i18n/workLabels'
import type { SheetFacts } from '@/services/work/attendance'

/** Under the rows: those who count in the bill without being listed, and the ways to add to the sheet. */
export const SheetFoot = memo(function SheetFoot({ facts }: { facts: SheetFacts }): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const { date, listed, hidden } = facts.saved
  return (
    <View style={styles.foot}>
      {hidden.length > 0 && <Heading title={t('attendance.sheet.alsoWorked')} />}
      <FirstDozen items={hidden}>
        {(shown) =>
          shown.map(({ worker, mark }) => (
            <Row
              key={worker.id}
              title={workerLabel(t, worker, facts.workers)}
              caption={joined(
                hasWorked(mark) && t(`statuses.${mark.status}`),
                measuresLabel(t, mark.pieces.flatMap(measuresOf)),
                markWorksLabel(t, facts.directory, mark, NO_PLACE),
              )}
              trailing={<Money amount={markPay(worker, date, mark)} />}
              onPress={() => navigation.navigate('MarkForm', { workerId: worker.id, date })}
            />
          ))
        }
      </FirstDozen>
      <Button
        label={t('workers.add')}
        icon="addWorker"
        look={listed.length > 0 ? 'soft' : 'main'}
        onPress={() => navigation.navigate('WorkerForm', { startDate: date })}
      />
      <Button label={t('attendance.work.title')} look="plain" onPress={() => navigation.navigate('WorkCategories')} />
    </View>
  )
})

const styles = StyleSheet.create({ foot: { gap: space.sm, padding: space.md } })
