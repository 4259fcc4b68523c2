import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { askCrewWage } from '@/app/work/sheetDialogs'
import type { SheetActions } from '@/app/work/useSheetActions'
import { pickPlace } from '@/components/farms/PlaceSelector'
import { useIsLargeText } from '@/components/text/fonts'
import { LastWageOffer } from '@/components/work/LastWageOffer'
import { Tile } from '@/components/work/Tile'
import { WorkChips } from '@/components/work/WorkChips'
import { space } from '@/constants/tokens'
import type { Work } from '@/domain/work/marks'
import { useTranslate } from '@/hooks/useLanguage'
import { placeLabel } from '@/i18n/labels'
import { rateLabel } from '@/i18n/workerLabels'
import type { SheetFacts } from '@/services/work/attendance'

interface CrewBarProps {
  facts: SheetFacts
  crew: Work
  actions: SheetActions
}

/** The work, place and wage that the next marks take, and the two ways to mark many at once. */
export const CrewBar = memo(function CrewBar({ facts, crew, actions }: CrewBarProps): ReactElement {
  const t = useTranslate()
  const isLargeText = useIsLargeText()
  const { directory, lastWages, lastTime } = facts

  function change(chosen: Partial<Work> | null): void {
    if (chosen) actions.changeCrew(chosen)
  }

  const markMany = (
    <View style={styles.line}>
      {lastTime.length > 0 && (
        <Tile label={t('attendance.sheet.sameAsLast')} icon="repeat" look="action" onPress={actions.sameAsLastTime} />
      )}
      <Tile label={t('attendance.sheet.allPresent')} icon="checkAll" look="action" onPress={actions.allPresent} />
    </View>
  )
  return (
    <View style={styles.bar}>
      {isLargeText && markMany}
      <WorkChips
        categories={directory.workCategories}
        value={crew.categoryId}
        onChange={(categoryId) => change({ categoryId })}
      />
      <View style={styles.line}>
        {directory.farms.length > 0 && (
          <Tile
            label={placeLabel(directory, crew) || t('common.farmAndCrop')}
            icon="place"
            look={crew.farmId ? 'set' : 'empty'}
            testID="crew-place"
            onPress={async () => change(await pickPlace(t, directory, crew))}
          />
        )}
        <Tile
          label={crew.ratePaise ? rateLabel(t, 'daily', crew.ratePaise) : t('attendance.sheet.wage')}
          icon="cash"
          look={crew.ratePaise ? 'set' : 'empty'}
          testID="crew-wage"
          onPress={async () => change(await askCrewWage(crew.ratePaise))}
        />
      </View>
      <LastWageOffer
        lastWages={lastWages}
        categoryId={crew.categoryId}
        hasWage={crew.ratePaise !== null}
        onUse={(ratePaise) => change({ ratePaise })}
      />
      {!isLargeText && markMany}
    </View>
  )
})

const GAP = space.xs + space.xxs

const styles = StyleSheet.create({
  bar: { gap: GAP },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
})
