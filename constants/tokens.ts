// Every colour, and every measure of the screens. docs/look.md says how they are used.

export const colors = {
  page: '#F8FAF7',
  card: '#FFFFFF',
  field: '#F9FAFB',
  track: '#F1F5F9',
  border: '#E2E8F0',
  /** The outline of something that can be typed in or switched. */
  outline: '#8793A5',
  text: '#1B1B1B',
  heading: '#1F2937',
  secondary: '#526074',
  onDark: '#FFFFFF',
  onDarkSoft: '#E6F4EA',
  lime: '#AEEA00',
  glass: 'rgba(255, 255, 255, 0.12)',
  shade: 'rgba(0, 0, 0, 0.16)',
  scrim: 'rgba(0, 0, 0, 0.4)',
  toast: '#1F2937',
  clear: 'transparent',
} as const

/** `ink` has a contrast of 4.5 or more on white and on its own `wash`. */
export const tones = {
  green: { ink: '#1B5E20', wash: '#EDF8EF', border: '#BBF7D0' },
  teal: { ink: '#00695C', wash: '#E6F5F2', border: '#A7DED4' },
  terracotta: { ink: '#8A4516', wash: '#FCF1E7', border: '#F1CFAE' },
  red: { ink: '#991B1B', wash: '#FEF2F2', border: '#FECACA' },
  amber: { ink: '#78350F', wash: '#FFFBEB', border: '#FDE68A' },
  blue: { ink: '#1D4ED8', wash: '#EEF3FF', border: '#C3D4FE' },
  violet: { ink: '#6D28D9', wash: '#F4F0FF', border: '#D9CCFD' },
  cyan: { ink: '#0E6B85', wash: '#E8F8FC', border: '#AEE4F2' },
  slate: { ink: '#475569', wash: '#F1F5F9', border: '#E2E8F0' },
} as const

export type Tone = keyof typeof tones

/** The stripe of a notice, where the ink would look muddy. */
export const stripes: Partial<Record<Tone, string>> = { amber: '#F59E0B', red: '#DC2626' }

/** White text reads on every stop. */
export const gradients = {
  green: { lead: ['#065F46', '#047857'], button: ['#2E7D32', '#1B5E20'] },
  teal: { lead: ['#004D43', '#00695C', '#0F766E'], button: ['#0F766E', '#00594E'] },
  terracotta: { lead: ['#47260F', '#6E3A16', '#9A5220'], button: ['#9A5220', '#6E3A16'] },
  blue: { lead: ['#172554', '#1E3A8A', '#1E40AF'], button: ['#1D4ED8', '#1E3A8A'] },
  red: { lead: ['#7F1D1D', '#B91C1C'], button: ['#DC2626', '#B91C1C'] },
} as const

export type Accent = keyof typeof gradients

/** A pie's slices from the largest down; any further ones take the last. White text reads on each. */
export const sliceColors = ['#2E7D32', '#1D4ED8', '#B45309', '#7C3AED', '#0E7490', '#BE185D', '#64748B'] as const

export const chartSizes = {
  height: 160,
  /** Above the highest rule. */
  headroom: 10,
  pie: 92,
  line: 2.5,
  marker: 10,
  widestBar: 36,
  /** So that a small amount beside a huge one still shows. */
  lowestBar: 3,
  badge: 28,
  tableLabel: 76,
  tableColumn: 72,
} as const

/** Below these, columns go one under another. */
export const columnWidths = { narrow: 100, usual: 130, wide: 170 } as const

/** About how wide small text is, for laying it out before it is drawn. `figure` is a sign of a large amount, `box` a typed one. */
export const signWidths = { letter: 8, digit: 9, comma: 4, figure: 13, box: 11 } as const

/** A label beside a figure: the width of a wide letter, how many never wrap, and the fewest on a wrapped line. */
export const labelSizes = { letter: 11, shortLetters: 10, fewestLetters: 8 } as const

/** `day` is enough for a weekday, before the text is scaled. */
export const monthSheetSizes = { name: 108, widestName: 144, day: 36 } as const

/** What a picker's height is reckoned from. */
export const pickerSizes = { header: 100, tallRow: 74 } as const

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const

export const radii = {
  icon: 12,
  chip: 12,
  field: 14,
  row: 16,
  button: 18,
  tile: 20,
  card: 24,
  lead: 30,
  sheet: 32,
  round: 999,
} as const

export const sizes = {
  touch: 48,
  /** Buttons pinned at the foot, and the attendance switch. */
  bigTouch: 56,
  iconSmall: 16,
  icon: 22,
  iconLarge: 26,
  iconSquare: 40,
  dock: 72,
  dockDisc: 40,
  /** The pale circle in a page's corner. */
  circle: 260,
  stripe: 4,
  hairline: 1,
  outline: 1.5,
  /** The app stays phone-shaped on a tablet or in a desktop browser. */
  maxWidth: 640,
} as const

export const opacities = { pressed: 0.75, disabled: 0.35, disabledButton: 0.5, circle: 0.6 } as const

export const shadows = {
  row: '0 1px 6px rgba(0, 0, 0, 0.05)',
  card: '0 6px 20px rgba(0, 0, 0, 0.05)',
  lead: '0 12px 28px rgba(6, 60, 44, 0.22)',
  floating: '0 6px 28px rgba(27, 94, 32, 0.2)',
} as const

export type Weight = 'regular' | 'strong' | 'heavy'

export const textStyles = {
  title: { size: 26, weight: 'heavy' },
  lead: { size: 28, weight: 'heavy' },
  figure: { size: 20, weight: 'heavy' },
  heading: { size: 18, weight: 'heavy' },
  amount: { size: 16, weight: 'heavy' },
  strong: { size: 16, weight: 'strong' },
  body: { size: 16, weight: 'regular' },
  label: { size: 14, weight: 'strong' },
  caption: { size: 14, weight: 'regular' },
  small: { size: 13, weight: 'strong' },
} as const satisfies Record<string, { size: number; weight: Weight }>

/** What leads a list grows no more than this with the system's text size, so that its rows stay in view. */
export const MOST_LEAD_SCALE = 1.2

export type TextVariant = keyof typeof textStyles

/** Devanagari's vowel marks are clipped below about 1.55. */
export const lineHeights = { latin: 1.4, devanagari: 1.6 } as const
