import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { SheetActions } from '@/app/work/useSheetActions'
import { pickPlace } from '@/components/farms/PlaceSelector'
import { lastWageOf, LastWageOffer } from '@/components/work/LastWageOffer'
import { Tile } from '@/components/work/Tile'
import { ListedWorkChips } from '@/components/work/WorkChips'
import { space } from '@/constants/tokens'
import type { Crew } from '@/domain/work/crews'
import { useTranslate } from '@/hooks/useLanguage'
import { placeLabel } from '@/i18n/labels'
import { workPayLabel } from '@/i18n/workLabels'
import type { SheetFacts } from '@/services/work/attendance'

interface CrewBarProps {
  facts: SheetFacts
  crew: Crew
  /** The farmer chose the work in this visit. */
  isChosen: boolean
  actions: SheetActions
  onClear: () => void
}

const GUTTER = space.sm

/** The work, place and pay that the next marks take, and the ways to change many rows at once. */
export const CrewBar = memo(function CrewBar({ facts, crew, isChosen, actions, onClear }: CrewBarProps): ReactElement {
  const t = useTranslate()
  const { directory, categories, lastWages, lastTime, isSaved } = facts
  const byTheDay = crew.unit === null
  const lastWage = isChosen && crew.ratePaise === null ? lastWageOf(lastWages, crew.categoryId) : null

  async function choosePlace(): Promise<void> {
    const place = await pickPlace(t, directory, crew)
    if (place) actions.changeCrew(place)
  }

  return (
    <View style={styles.bar}>
      <ListedWorkChips
        dense
        rows={1}
        inset={2 * GUTTER}
        categories={categories}
        value={crew.categoryId}
        onChange={actions.chooseWork}
      />
      <View style={styles.line}>
        {directory.farms.length > 0 && (
          <Tile
            label={placeLabel(t, directory, crew) || t('common.farmAndCrop')}
            icon={lastWage ? undefined : 'place'}
            look={crew.farmId ? 'set' : 'empty'}
            testID="crew-place"
            onPress={choosePlace}
          />
        )}
        <Tile
          label={crew.ratePaise ? workPayLabel(t, crew) : t('attendance.sheet.wage')}
          icon={lastWage ? undefined : 'cash'}
          look={crew.ratePaise ? 'set' : 'empty'}
          testID="crew-wage"
          onPress={actions.choosePay}
        />
        {lastWage && (
          <LastWageOffer wage={lastWage} onUse={() => actions.changeCrew({ ratePaise: lastWage, unit: null })} />
        )}
      </View>
      <View style={styles.line}>
        {byTheDay && lastTime.length > 0 && (
          <Tile label={t('attendance.sheet.sameAsLast')} icon="repeat" look="action" onPress={actions.sameAsLastTime} />
        )}
        {byTheDay && (
          <Tile label={t('attendance.sheet.allPresent')} icon="checkAll" look="action" onPress={actions.allPresent} />
        )}
        {isSaved && <Tile label={t('attendance.clear.action')} icon="delete" look="empty" onPress={onClear} />}
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  bar: { gap: space.xs, paddingHorizontal: GUTTER, paddingBottom: space.xs },
  line: { flexDirection: 'row', gap: space.xs },
})
