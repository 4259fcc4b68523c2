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

const NAMED = ['farms', 'workers'] as const

/** A farmer knows a book by its farms and workers, so they come first. */
const PREVIEW_ORDER = [...new Set([...NAMED, ...TABLES])]

function namesOf({ names, rows }: Contents, table: (typeof NAMED)[number]): string {
  return [...names[table], ...(rows[table] > names[table].length ? ['…'] : [])].join(', ')
}

interface LineProps {
  label: string
  cells: string[]
  /** Beneath each cell. */
  names?: string[]
  testID?: string
}

function Line({ label, cells, names, testID }: LineProps): ReactElement {
  return (
    <View accessible testID={testID} style={styles.line}>
      <Txt variant="caption" style={styles.label}>
        {label}
      </Txt>
      {cells.map((cell, index) => (
        <View key={index} style={styles.cell}>
          <Txt variant="label" align="right">
            {cell}
          </Txt>
          {names?.[index] ? (
            <Txt variant="caption" align="right" numberOfLines={3}>
              {names[index]}
            </Txt>
          ) : null}
        </View>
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
              names={isOneOf(NAMED, table) ? sides.map((side) => namesOf(side, table)) : undefined}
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
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingVertical: space.xs,
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.track,
  },
  label: { flex: 6 },
  cell: { flex: 6 },
})
