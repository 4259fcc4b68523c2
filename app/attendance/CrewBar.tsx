import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { askCrewWage } from '@/app/attendance/sheetDialogs'
import type { SheetActions } from '@/app/attendance/useSheetActions'
import { pickPlace } from '@/components/PlaceSelector'
import { Icon } from '@/components/ui/Icon'
import type { IconName } from '@/components/ui/icons'
import { Touch } from '@/components/ui/Touch'
import { Txt } from '@/components/ui/Txt'
import { WorkChips } from '@/components/work/WorkChips'
import { colors, radii, sizes, space, tones } from '@/constants/tokens'
import type { Work } from '@/domain/marks'
import { formatMoneyShort } from '@/domain/money'
import { placeLabel } from '@/i18n/labels'
import { rateLabel } from '@/i18n/workerLabels'
import type { SheetFacts } from '@/services/attendance'

interface TileProps {
  label: string
  icon: IconName
  /** `empty` is something optional that is not set yet; `action` marks many rows at once. */
  look: 'empty' | 'set' | 'action'
  testID?: string
  onPress: () => void
}

function Tile({ label, icon, look, ...touch }: TileProps): ReactElement {
  const tone = look === 'empty' ? 'slate' : 'teal'
  return (
    <Touch {...touch} aria-label={label} style={[styles.tile, styles[look]]}>
      <Icon name={icon} size={sizes.iconSmall} color={tones[tone].ink} />
      <Txt variant="label" ink={tone} style={styles.label}>
        {label}
      </Txt>
    </Touch>
  )
}

interface CrewBarProps {
  facts: SheetFacts
  crew: Work
  actions: SheetActions
}

/** The work, place and wage that the next marks take, and the two ways to mark many at once. */
export const CrewBar = memo(function CrewBar({ facts, crew, actions }: CrewBarProps): ReactElement {
  const { t } = useTranslation()
  const { directory, lastWages, lastTime } = facts
  const lastWage = lastWages.find(({ categoryId }) => categoryId === crew.categoryId)?.ratePaise

  function change(chosen: Partial<Work> | null): void {
    if (chosen) actions.changeCrew(chosen)
  }

  return (
    <View style={styles.bar}>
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
      {lastWage && crew.ratePaise === null ? (
        <Tile
          label={t('attendance.sheet.useLastWage', { amount: formatMoneyShort(lastWage) })}
          icon="clock"
          look="empty"
          onPress={() => change({ ratePaise: lastWage })}
        />
      ) : null}
      <View style={styles.line}>
        {lastTime.length > 0 && (
          <Tile label={t('attendance.sheet.sameAsLast')} icon="repeat" look="action" onPress={actions.sameAsLastTime} />
        )}
        <Tile label={t('attendance.sheet.allPresent')} icon="checkAll" look="action" onPress={actions.allPresent} />
      </View>
    </View>
  )
})

const GAP = space.xs + space.xxs

const styles = StyleSheet.create({
  bar: { gap: GAP },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    paddingHorizontal: space.sm,
    borderRadius: radii.chip,
    borderWidth: sizes.hairline,
  },
  empty: { borderStyle: 'dashed', borderColor: colors.outline },
  set: { borderColor: tones.teal.ink, backgroundColor: colors.card },
  action: { borderColor: tones.teal.border, backgroundColor: tones.teal.wash },
  label: { flexShrink: 1 },
})
