import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import sumBy from 'lodash/sumBy'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@/components/controls/Button'
import { SearchBox } from '@/components/controls/SearchBox'
import { Icon } from '@/components/icons/Icon'
import { useKeyboardHeight } from '@/components/layout/keyboard'
import { Row, type RowProps } from '@/components/layout/Row'
import { Scrim } from '@/components/overlays/Scrim'
import { useTextScale } from '@/components/text/fonts'
import { Txt } from '@/components/text/Txt'
import { SEARCH_FROM } from '@/constants/limits'
import { colors, pickerSizes, radii, sizes, space, tones } from '@/constants/tokens'
import { nameMatches } from '@/domain/names'
import { useTranslate } from '@/hooks/useLanguage'

export interface PickerOption<Value> extends Pick<RowProps, 'caption' | 'icon' | 'tone' | 'leading' | 'trailing'> {
  value: Value
  label: string
  chosen?: boolean
}

export interface Picker<Value> {
  title: string
  options: readonly PickerOption<Value>[]
}

const SURELY_OPEN_MS = 600
const OPENING = { duration: 220 }

export function PickerSheet<Value>(
  props: Picker<Value> & { close: (picked: { value: Value } | null) => void },
): ReactElement {
  const { title, options, close } = props
  const t = useTranslate()
  const { top, bottom } = useSafeAreaInsets()
  const { height } = useWindowDimensions()
  const keyboard = useKeyboardHeight()
  const [search, setSearch] = useState('')
  const shown = options.filter(({ label, caption }) => nameMatches(`${label} ${caption ?? ''}`, search))
  // A sheet with a search box is at full height, where the keyboard cannot cover the box.
  const rowsHeight = sumBy(options, (option) => (option.caption || option.icon ? pickerSizes.tallRow : sizes.bigTouch))
  const needed = (pickerSizes.header + rowsHeight) * useTextScale() + bottom
  // The library can miss its own opening when the phone is busy, which would leave only the scrim.
  const sheet = useRef<BottomSheet>(null)
  useEffect(() => {
    const timer = setTimeout(() => sheet.current?.snapToIndex(0), SURELY_OPEN_MS)
    return () => clearTimeout(timer)
  }, [])
  const tick = <Icon name="check" color={tones.green.ink} />

  return (
    <GestureHandlerRootView style={styles.dialog}>
      <Scrim onPress={() => close(null)} />
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={title}
        snapPoints={[Math.min(needed, (height - top) * 0.9)]}
        enableDynamicSizing={false}
        enablePanDownToClose
        animationConfigs={OPENING}
        onClose={() => close(null)}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
          <View style={styles.header}>
            <Txt variant="figure" ink="heading" role="heading" style={styles.title}>
              {title}
            </Txt>
            <IconButton label={t('common.close')} icon="close" onPress={() => close(null)} />
          </View>
          {options.length >= SEARCH_FROM && (
            <View style={styles.search}>
              <SearchBox value={search} onChange={setSearch} />
            </View>
          )}
          <BottomSheetFlatList
            data={shown}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              paddingHorizontal: space.sm,
              paddingBottom: Math.max(bottom, keyboard) + space.lg,
            }}
            keyExtractor={(option: PickerOption<Value>) => String(options.indexOf(option))}
            ListEmptyComponent={
              <Txt variant="caption" align="center">
                {t('common.noMatches')}
              </Txt>
            }
            renderItem={({ item: { value, label, chosen, trailing, ...row } }: { item: PickerOption<Value> }) => (
              <Row
                {...row}
                flat
                title={label}
                role={chosen === undefined ? 'button' : 'radio'}
                aria-checked={chosen}
                trailing={chosen ? tick : (trailing ?? null)}
                onPress={() => close({ value })}
              />
            )}
          />
        </View>
      </BottomSheet>
    </GestureHandlerRootView>
  )
}

// The library's own background and handle announce themselves to screen readers in English.
function SheetBackground(): ReactElement {
  return <View style={[StyleSheet.absoluteFill, styles.background]} />
}

function SheetHandle(): ReactElement {
  return <View style={styles.handle} />
}

const styles = StyleSheet.create({
  background: { backgroundColor: colors.card, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: {
    alignSelf: 'center',
    width: sizes.iconSquare,
    height: sizes.stripe,
    marginVertical: space.sm,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  dialog: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingBottom: space.sm,
  },
  title: { flex: 1 },
  search: { paddingHorizontal: space.xl, paddingBottom: space.sm },
})
