import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useCallback, useEffect, useId, useState, type ReactElement, type ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton, type Action } from '@/components/controls/Button'
import type { IconName } from '@/components/icons/icons'
import { AboveToasts } from '@/components/layout/AboveToasts'
import { AccentContext, shownScreen, useAccent } from '@/components/layout/accent'
import { AddButton } from '@/components/layout/AddButton'
import { ContentScrollView, contentStyle } from '@/components/layout/ContentScrollView'
import { AboveKeyboard } from '@/components/layout/keyboard'
import { SCROLLING } from '@/components/layout/scrollProps'
import { Txt } from '@/components/text/Txt'
import { colors, opacities, radii, sizes, space, tones, type Accent } from '@/constants/tokens'
import { useTranslate } from '@/hooks/useLanguage'
import { claimToasts } from '@/store/toasts'

export interface ScreenProps {
  title: string
  subtitle?: string
  /** Stands in the title's place: a switch that says as much, say. */
  titleControl?: ReactNode
  accent?: Accent
  /** One of the five tabs: a large title, no back button, and room for the dock. */
  tab?: boolean
  /** Round buttons at the right of the title. */
  actions?: readonly (Action & { icon: IconName })[]
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode
  /** The plus pill, last in the header. */
  add?: Action
  /** A lower header and footer, for a list that needs every row. */
  dense?: boolean
  /** False when the content scrolls by itself, as a `List` does. */
  scroll?: boolean
  testID?: string
  /** Nothing yet shows as loading. */
  children?: ReactNode
}

// The header does not scroll away, and a long name at full size would fill a third of the screen.
const MOST_TITLE_SCALE = 1.15

function Header({ title, subtitle, titleControl, tab, actions, add, dense }: ScreenProps): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  return (
    <View style={[styles.header, dense && styles.denseHeader]}>
      {!tab && (
        <IconButton label={t('common.back')} icon="back" testID="back" repeats onPress={() => navigation.goBack()} />
      )}
      <View style={[styles.fill, dense && !titleControl && styles.denseTitle]}>
        {titleControl ?? (
          <Txt variant={tab ? 'title' : 'heading'} role="heading" maxFontSizeMultiplier={MOST_TITLE_SCALE}>
            {title}
          </Txt>
        )}
        {subtitle ? (
          <Txt variant="caption" maxFontSizeMultiplier={MOST_TITLE_SCALE}>
            {subtitle}
          </Txt>
        ) : null}
      </View>
      {actions?.map((action) => (
        <IconButton key={action.icon} {...action} />
      ))}
      {add && (
        <AddButton
          {...add}
          round={Boolean(titleControl) || (!tab && Boolean(actions?.length))}
          mostScale={MOST_TITLE_SCALE}
        />
      )}
    </View>
  )
}

function Body({ scroll = true, children }: ScreenProps): ReactNode {
  const t = useTranslate()
  const { ink } = tones[useAccent()]
  if (!children) return <ActivityIndicator aria-label={t('common.loading')} color={ink} style={styles.fill} />
  if (!scroll) return <View style={styles.fill}>{children}</View>
  return (
    <ContentScrollView {...SCROLLING} contentContainerStyle={[contentStyle, styles.stack]}>
      {children}
    </ContentScrollView>
  )
}

/** A screen whose figures come sooner than this is drawn once, with them, and never flashes a spinner. */
const BLANK_MS = 200

function useIsBlank(isLoading: boolean): boolean {
  const [hasBegun, setHasBegun] = useState(false)
  useEffect(() => {
    const timer = isLoading ? setTimeout(() => setHasBegun(true), BLANK_MS) : undefined
    return () => clearTimeout(timer)
  }, [isLoading])
  return isLoading && !hasBegun
}

export function Screen(props: ScreenProps): ReactElement {
  const { accent = 'green', tab, footer, dense, testID, children } = props
  const strip = useId()
  useFocusEffect(useCallback(() => claimToasts(strip), [strip]))
  const insets = useSafeAreaInsets()
  useFocusEffect(useCallback(() => void (shownScreen.accent = accent), [accent]))
  if (useIsBlank(!children)) return <View style={styles.page} />

  const underContent = footer ? 0 : insets.bottom + (tab ? sizes.dock + space.sm : 0)
  const pinned = footer ? (
    <View
      testID="footer"
      style={[
        styles.footer,
        dense && styles.denseFooter,
        { paddingBottom: insets.bottom + (dense ? space.xs : space.sm) },
      ]}
    >
      {footer}
    </View>
  ) : null
  return (
    <AccentContext value={accent}>
      <View testID={testID} style={[styles.page, { paddingTop: insets.top }]}>
        <View style={[styles.circle, { backgroundColor: tones[accent].wash }]} />
        <AboveKeyboard inset={footer ? insets.bottom : 0} style={styles.fill} footer={pinned}>
          <Header {...props} />
          <AboveToasts strip={strip} floor={underContent}>
            <Body {...props} />
          </AboveToasts>
        </AboveKeyboard>
      </View>
    </AccentContext>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page, overflow: 'hidden' },
  fill: { flex: 1 },
  circle: {
    position: 'absolute',
    top: -sizes.circle / 2,
    right: -sizes.circle / 3,
    width: sizes.circle,
    height: sizes.circle,
    borderRadius: radii.round,
    opacity: opacities.circle,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xxs,
    minHeight: sizes.touch + space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  denseHeader: { gap: space.xs, minHeight: sizes.bigTouch, paddingHorizontal: space.sm, paddingVertical: 0 },
  denseTitle: { paddingLeft: space.xs },
  denseFooter: { gap: space.xs, paddingHorizontal: space.md, paddingTop: space.xs - sizes.hairline },
  stack: { gap: space.md },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
})
