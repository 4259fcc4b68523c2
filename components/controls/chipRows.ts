// Reckons which chips fit before any is drawn, so that none moves under the thumb once the form is open.
import sumBy from 'lodash/sumBy'

import type { Option } from '@/components/controls/Chips'
import { sizes, space, textStyles } from '@/constants/tokens'

/** Between two chips. */
export const CHIP_GAP = space.xs + space.xxs
export const DENSE_CHIP_GAP = space.xs

/** A sign's width in ems, by the first pattern that it matches. */
const EMS: readonly (readonly [signs: RegExp, ems: number])[] = [
  [/[\u0900-\u0902\u093c\u0941-\u0948\u200c\u200d]/, 0],
  // A virama halves the letter before it.
  [/\u094d/, -0.25],
  [/[ ilIj.,'\u093e-\u0940\u0949-\u094c]/, 0.29],
  [/[frt()-]/, 0.4],
  [/[रटठडढदह]/, 0.58],
  [/[mwMW]/, 0.92],
  [/[a-z\d]/, 0.6],
]
const OTHER_EMS = 0.76

export function chipWidth(
  { label, icon }: Pick<Option<unknown>, 'label' | 'icon'>,
  scale: number,
  dense = false,
): number {
  const ems = sumBy([...label], (sign) => EMS.find(([signs]) => signs.test(sign))?.[1] ?? OTHER_EMS)
  const around = icon ? 2 * space.sm + sizes.iconSmall + space.xs : 2 * (dense ? space.xs : space.sm + space.xxs)
  return Math.max(sizes.touch, ems * textStyles[dense ? 'small' : 'label'].size * scale + around + 2 * sizes.hairline)
}

export function rowsNeeded(widths: readonly number[], rowWidth: number, dense = false): number {
  let rows = 0
  let left = 0
  for (const width of widths) {
    if (width > left) {
      rows += 1
      left = rowWidth
    }
    left -= width + (dense ? DENSE_CHIP_GAP : CHIP_GAP)
  }
  return rows
}

/** The longest start of `options` that `fits`, with `kept` among them. There is always one. */
export function leadingOptions<Item>(
  options: readonly Item[],
  kept: Item | undefined,
  fits: (shown: readonly Item[]) => boolean,
): readonly Item[] {
  const first = (count: number): readonly Item[] => {
    const start = options.slice(0, count)
    return kept === undefined || start.includes(kept) ? start : [...start.slice(0, -1), kept]
  }
  let count = 1
  while (count < options.length && fits(first(count + 1))) count += 1
  return first(count)
}
