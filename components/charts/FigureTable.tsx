import chunk from 'lodash/chunk'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Stack } from '@/components/ui/Layout'
import { Txt } from '@/components/ui/Txt'
import { colors, sizes, space, type Tone } from '@/constants/tokens'

export interface TableRow {
  label: string
  /** One for each column. */
  cells: readonly { text: string; tone?: Tone; testID?: string }[]
  strong?: boolean
}

interface FigureTableProps {
  columns: readonly string[]
  rows: readonly TableRow[]
}

const LABEL_WIDTH = 80
const DIGIT_WIDTH = 8.5
/** The page's gutters and the card's padding. */
const MARGINS = 4 * space.lg + 2 * sizes.hairline

/** A table in a card. Columns that do not fit go on in another table beneath, so nothing is cut or scrolls sideways. */
export function FigureTable({ columns, rows }: FigureTableProps): ReactElement {
  const { width, fontScale } = useWindowDimensions()
  const texts = [
    ...columns.flatMap((title) => title.split(' ')),
    ...rows.flatMap(({ cells }) => cells.map(({ text }) => text)),
  ]
  const cellWidth = Math.max(...texts.map((text) => text.length)) * DIGIT_WIDTH * fontScale
  const label = [styles.label, { flexBasis: LABEL_WIDTH * fontScale }]
  const room = Math.min(width, sizes.maxWidth) - MARGINS - LABEL_WIDTH * fontScale
  const fitting = Math.max(1, Math.floor(room / (cellWidth + space.sm)))
  const across = Math.min(fitting, columns.length)
  // The figures leave the labels any room that they do not need, up to an equal share.
  const cell = { minWidth: Math.max(cellWidth, (room * 0.8) / across - space.sm) }

  return (
    <Stack gap="xl">
      {chunk([...columns.keys()], across).map((block) => (
        <View key={block[0]}>
          <View aria-hidden style={styles.row}>
            <View style={label} />
            {block.map((at) => (
              <Txt key={at} variant="label" ink="secondary" align="right" style={cell}>
                {columns[at]}
              </Txt>
            ))}
          </View>
          {rows.map(({ label: name, cells, strong }) => (
            <View
              key={name}
              accessible
              role="group"
              aria-label={[name, ...block.map((at) => `${columns[at]}: ${cells[at]?.text}`)].join(', ')}
              style={[styles.row, styles.ruled]}
            >
              <Txt variant={strong ? 'label' : 'caption'} style={label}>
                {name}
              </Txt>
              {block.map((at) => (
                <Txt
                  key={at}
                  variant="label"
                  ink={cells[at]?.tone}
                  align="right"
                  testID={cells[at]?.testID}
                  style={cell}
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
    columnGap: space.sm,
    paddingVertical: space.sm,
  },
  ruled: { borderTopWidth: sizes.hairline, borderTopColor: colors.border },
  label: { flexGrow: 1 },
})
