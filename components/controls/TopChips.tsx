import { useContext, useState, type ReactElement } from 'react'
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native'

import type { Action } from '@/components/controls/Button'
import { chipWidth, leadingOptions, rowsNeeded } from '@/components/controls/chipRows'
import { Chip, Chips, type ChipsProps, type Option } from '@/components/controls/Chips'
import { pick } from '@/components/overlays/pick'
import { ScriptContext, TextScaleContext } from '@/components/text/fonts'
import { sizes, space } from '@/constants/tokens'
import { useTranslate } from '@/hooks/useLanguage'

export interface TopChipsProps<Value> extends ChipsProps<Value> {
  /** The options are given most used first, and as many as fit in this many rows are shown. */
  rows: number
  /** How much narrower than the screen the chips' place is. It is measured too, but only after the first drawing. */
  inset?: number
  /** Offered in the picker before the options: "New", say. */
  actions?: readonly Pick<Action, 'label' | 'icon' | 'onPress'>[]
}

/** A card's padding and border inside a screen's gutters. */
const IN_CARD = 4 * space.lg + 2 * sizes.hairline

/** Poppins, which Hindi and Marathi are set in, runs wider than Inter. */
const FONT_WIDTHS = { latin: 1, devanagari: 1.1 }

/** The most used choices as chips, ending in "More", which lists them all. The chosen one is always a chip. */
export function TopChips<Value>({
  rows,
  inset = IN_CARD,
  actions = [],
  ...choice
}: TopChipsProps<Value>): ReactElement {
  const { label, options, value, onChange, dense } = choice
  const t = useTranslate()
  const scale = useContext(TextScaleContext) * FONT_WIDTHS[useContext(ScriptContext)]
  const screenWidth = Math.min(useWindowDimensions().width, sizes.maxWidth)
  const [measured, setMeasured] = useState<number>()
  const rowWidth = measured ?? screenWidth - inset
  // What came from the picker keeps its chip when another is tapped, so that the chips stay where they are.
  const [broughtOut, setBroughtOut] = useState(value)

  const more = { label: t('common.more') }
  const fit = (chips: readonly Pick<Option<Value>, 'label' | 'icon'>[]): boolean =>
    rowsNeeded(
      chips.map((chip) => chipWidth(chip, scale, dense)),
      rowWidth,
      dense,
    ) <= rows
  const keeping = (kept: Value | null): readonly Option<Value>[] =>
    leadingOptions(
      options,
      options.find((option) => option.value === kept),
      (some) => fit([...some, more]),
    )
  const needsMore = actions.length > 0 || !fit(options)
  const steady = needsMore ? keeping(broughtOut) : options
  const shown =
    !needsMore || value === null || steady.some((option) => option.value === value) ? steady : keeping(value)

  async function showAll(): Promise<void> {
    const choose = (next: Value) => (): void => {
      setBroughtOut(next)
      onChange(next)
    }
    const picked = await pick<() => void>({
      title: label,
      options: [
        ...actions.map(({ onPress, ...action }) => ({ ...action, value: onPress })),
        ...options.map((option) => ({ ...option, value: choose(option.value), chosen: option.value === value })),
      ],
    })
    picked?.value()
  }

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen measures 0 in the browser.
    if (layout.width > 0 && Math.abs(layout.width - rowWidth) >= 1) setMeasured(layout.width)
  }

  return (
    <View onLayout={measure}>
      <Chips {...choice} options={shown}>
        {needsMore && <Chip {...more} dense={dense} onPress={showAll} />}
      </Chips>
    </View>
  )
}
