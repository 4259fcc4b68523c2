import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import type { Action } from '@/components/controls/Button'
import { Touch } from '@/components/controls/Touch'
import { Icon } from '@/components/icons/Icon'
import { useAccent } from '@/components/layout/accent'
import { Txt } from '@/components/text/Txt'
import { colors, radii, shadows, space, tones } from '@/constants/tokens'
import { useTranslate } from '@/hooks/useLanguage'

interface AddButtonProps extends Action {
  /** Only the plus, where the header has no room for a word. */
  round: boolean
  mostScale: number
}

/** The plus pill. It stands in the header, where it is always in view and lies over no row. */
export function AddButton({ label, onPress, testID, round, mostScale }: AddButtonProps): ReactElement {
  const t = useTranslate()
  const backgroundColor = tones[useAccent()].ink
  return (
    <Touch {...{ onPress, testID }} aria-label={label} style={[styles.pill, { backgroundColor }]}>
      <Icon name="plus" color={colors.onDark} />
      {!round && (
        <Txt variant="strong" ink="onDark" maxFontSizeMultiplier={mostScale} style={styles.word}>
          {t('common.add')}
        </Txt>
      )}
    </Touch>
  )
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radii.round,
    boxShadow: shadows.row,
  },
  word: { paddingRight: space.xs },
})
