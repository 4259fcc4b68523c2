import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Preview } from '@/app/backup/useRestore'
import { Card } from '@/components/layout/Card'
import { Notice } from '@/components/layout/Notice'
import { Txt } from '@/components/text/Txt'
import { colors, sizes, space } from '@/constants/tokens'
import type { Contents } from '@/domain/backup/contents'
import { isOneOf } from '@/domain/choices'
import { formatQuantity } from '@/domain/numbers'
import { TABLES } from '@/domain/schema/tables'
import { useTranslate } from '@/hooks/useLanguage'
import { momentLabel } from '@/i18n/backupLabels'
import { dayLabel } from '@/i18n/dates'
import { joined } from '@/i18n/labels'

const NAMED = ['farms', 'workers'] as const

/** A farmer knows a book by its farms and workers, so they come first. */
const PREVIEW_ORDER = [...new Set([...NAMED, ...TABLES])]

function namesOf({ names, rows }: Contents, table: (typeof NAMED)[number]): string {
  return [...names[table], ...(rows[table] > names[table].length ? ['…'] : [])].join(', ')
}

interface LineProps {
  label: string
  cells: string[]
  /** Lines beneath the cells. */
  names?: string[]
  testID?: string
}

function Line({ label, cells, names, testID }: LineProps): ReactElement {
  return (
    <View accessible testID={testID} style={styles.line}>
      <View style={styles.cells}>
        <Txt variant="caption" style={styles.label}>
          {label}
        </Txt>
        {cells.map((cell, index) => (
          <Txt key={index} variant="label" align="right" style={styles.cell}>
            {cell}
          </Txt>
        ))}
      </View>
      {names?.map((line) => (
        <Txt key={line} variant="caption">
          {line}
        </Txt>
      ))}
    </View>
  )
}

/** What the backup holds beside what it would replace, and what becomes of that. */
export function RestorePreview({ preview }: { preview: Preview }): ReactElement {
  const t = useTranslate()
  const { backup, fileName, contents, replaced } = preview
  const sides = replaced ? [contents, replaced.contents] : [contents]
  const heads = [t(fileName === null ? 'backup.preview.safetyCopy' : 'backup.preview.file'), t('backup.preview.phone')]
  const isOlder = (replaced?.contents.lastDay ?? '') > (contents.lastDay ?? '')
  const warning = isOlder ? 'replacesNewer' : replaced?.behind ? 'replacesChanges' : 'replaces'
  const nameLines = (table: (typeof NAMED)[number]): string[] =>
    sides.flatMap((side, index) => (side.rows[table] > 0 ? joined(heads[index], namesOf(side, table)) : []))

  return (
    <>
      {replaced && (
        <Notice
          icon="warning"
          title={t(`backup.preview.${warning}`)}
          message={t(replaced.drafts > 0 ? 'backup.preview.copyWithDrafts' : 'backup.preview.copyTaken')}
        />
      )}
      <Card testID="restore-preview">
        {fileName ? (
          <Txt variant="caption" numberOfLines={2}>
            {fileName}
          </Txt>
        ) : null}
        {backup.exportedAt && (
          <Txt variant="strong">{t('backup.preview.made', { date: momentLabel(t, backup.exportedAt) })}</Txt>
        )}
        <View>
          {sides.length > 1 && <Line label="" cells={heads} />}
          <Line
            label={t('backup.preview.lastDay')}
            cells={sides.map(({ lastDay }) => (lastDay ? dayLabel(t, lastDay) : '—'))}
          />
          {PREVIEW_ORDER.filter((table) => sides.some(({ rows }) => rows[table] > 0)).map((table) => (
            <Line
              key={table}
              names={isOneOf(NAMED, table) ? nameLines(table) : undefined}
              testID={`preview-${table}`}
              label={t(`backup.tables.${table}`)}
              cells={sides.map(({ rows }) => formatQuantity(rows[table]))}
            />
          ))}
        </View>
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  line: {
    paddingVertical: space.xs,
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.track,
  },
  cells: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 7 },
  cell: { flex: 6 },
})
