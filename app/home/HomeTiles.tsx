import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touch } from '@/components/controls/Touch'
import { Icon } from '@/components/icons/Icon'
import type { Look } from '@/components/icons/looks'
import { useTextScale } from '@/components/text/fonts'
import { STANDING_TONES } from '@/components/text/Money'
import { Txt } from '@/components/text/Txt'
import { colors, columnWidths, radii, shadows, signWidths, sizes, space, tones, type Tone } from '@/constants/tokens'
import { standingOf, type Dues } from '@/domain/accounts/accounts'
import { formatMoneyShort, type Paise } from '@/domain/money'
import { useTranslate } from '@/hooks/useLanguage'
import { monthLabel } from '@/i18n/dates'
import { setLivestockPeriod } from '@/store/livestockPeriod'
import { useToday } from '@/store/today'
import { showAllWorkers } from '@/store/workerList'

interface TileProps extends Look {
  label: string
  amount: Paise
  ink: Tone
  caption: string
  testID: string
  onPress: () => void
}

function Tile({ label, icon, tone, amount, ink, caption, ...touch }: TileProps): ReactElement {
  const figure = formatMoneyShort(amount)
  const flexBasis = Math.max(columnWidths.usual, figure.length * signWidths.figure + 2 * space.md) * useTextScale()
  return (
    <Touch {...touch} style={[styles.tile, { flexBasis }]}>
      <View style={styles.label}>
        <Icon name={icon} size={sizes.iconSmall} color={tones[tone].ink} />
        <Txt variant="small" ink="heading" style={styles.words}>
          {label}
        </Txt>
      </View>
      <Txt variant="figure" ink={ink}>
        {figure}
      </Txt>
      <Txt variant="small" ink="secondary">
        {caption}
      </Txt>
    </Touch>
  )
}

export const HomeTiles = memo(function HomeTiles(figures: Dues & { livestockNetPaise: Paise }): ReactElement {
  const { owedPaise, advancesPaise, livestockNetPaise } = figures
  const t = useTranslate()
  const navigation = useNavigation()
  const today = useToday()
  return (
    <View style={styles.tiles}>
      <Tile
        testID="home-dues"
        label={t('home.dues')}
        icon="workers"
        tone="teal"
        amount={owedPaise}
        ink={STANDING_TONES[standingOf(owedPaise)]}
        caption={t('home.advances', { amount: formatMoneyShort(advancesPaise) })}
        onPress={() => {
          showAllWorkers()
          navigation.navigate('Tabs', { screen: 'Workers' })
        }}
      />
      <Tile
        testID="home-livestock"
        label={t(livestockNetPaise < 0 ? 'home.livestockLoss' : 'home.livestockNet')}
        icon="livestock"
        tone="terracotta"
        amount={livestockNetPaise}
        ink={livestockNetPaise < 0 ? 'red' : 'green'}
        caption={monthLabel(t, today)}
        onPress={() => {
          setLivestockPeriod(null)
          navigation.navigate('LivestockResult')
        }}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  // Each tile is as wide as its amount needs, and takes a line of its own rather than cut it. Its words wrap.
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
    boxShadow: shadows.row,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
})
