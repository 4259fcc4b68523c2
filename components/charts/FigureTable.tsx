import sumBy from 'lodash/sumBy'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Stack } from '@/components/layout/Layout'
import { useTextScale } from '@/components/text/fonts'
import { Txt } from '@/components/text/Txt'
import { chartSizes, colors, signWidths, sizes, space, type Tone } from '@/constants/tokens'

export interface TableRow {
  label: string
  /** One for each column. */
  cells: readonly { text: string; tone?: Tone; testID?: string }[]
  strong?: boolean
}

interface FigureTableProps {
  columns: readonly string[]
  rows: readonly TableRow[]
  /** The last columns matter most, so the first table is filled with them. */
  fromEnd?: boolean
}

/** The page's gutters and the card's padding. */
const MARGINS = 4 * space.lg + 2 * sizes.hairline

/** A little more than the text needs. */
const widthOf = (text: string): number =>
  sumBy([...text], (sign) => (',.'.includes(sign) ? signWidths.comma : signWidths.digit))

interface Column {
  at: number
  minWidth: number
}

function blocksWithin(room: number, columns: readonly Column[]): Column[][] {
  const blocks: Column[][] = []
  for (const column of columns) {
    const last = blocks.at(-1)
    if (last && sumBy([...last, column], ({ minWidth }) => minWidth + space.md) <= room) last.push(column)
    else blocks.push([column])
  }
  return blocks
}

/** A table in a card. Columns that do not fit go on in another table beneath, so nothing is cut or scrolls sideways. */
export function FigureTable({ columns, rows, fromEnd }: FigureTableProps): ReactElement {
  const { width } = useWindowDimensions()
  const fontScale = useTextScale()
  const label = [styles.label, { flexBasis: chartSizes.tableLabel * fontScale }]
  const measured = columns.map((title, at) => {
    const texts = [...title.split(' '), ...rows.map(({ cells }) => cells[at]?.text ?? '')]
    return { at, minWidth: Math.max(chartSizes.tableColumn, ...texts.map(widthOf)) * fontScale }
  })
  const room = Math.min(width, sizes.maxWidth) - MARGINS - chartSizes.tableLabel * fontScale
  const blocks = fromEnd
    ? blocksWithin(room, measured.reverse()).map((block) => block.reverse())
    : blocksWithin(room, measured)

  return (
    <Stack gap="xl">
      {blocks.map((block) => (
        <View key={block[0]?.at}>
          <View aria-hidden style={styles.row}>
            <View style={label} />
            {block.map(({ at, minWidth }) => (
              <Txt key={at} variant="label" ink="secondary" align="right" style={{ width: minWidth }}>
                {columns[at]}
              </Txt>
            ))}
          </View>
          {rows.map(({ label: name, cells, strong }) => (
            <View
              key={name}
              accessible
              role="group"
              aria-label={[name, ...block.map(({ at }) => `${columns[at]}: ${cells[at]?.text}`)].join(', ')}
              style={[styles.row, styles.ruled]}
            >
              <Txt variant={strong ? 'label' : 'caption'} style={label}>
                {name}
              </Txt>
              {block.map(({ at, minWidth }) => (
                <Txt
                  key={at}
                  variant="label"
                  ink={cells[at]?.tone}
                  align="right"
                  testID={cells[at]?.testID}
                  style={{ minWidth }}
                >
                  {cells[at]?.text}
                </Txt>
              ))}
            </View>
          ))}
        </View>
      ))}
    </Stack>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: space.md,
    paddingVertical: space.sm,
  },
  ruled: { borderTopWidth: sizes.hairline, borderTopColor: colors.border },
  label: { flexGrow: 1 },
})
