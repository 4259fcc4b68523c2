import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Preview } from '@/app/backup/useRestore'
import { Card } from '@/components/layout/Card'
import { Notice } from '@/components/layout/Notice'
import { Txt } from '@/components/text/Txt'
import { colors, sizes, space } from '@/constants/tokens'
import { formatQuantity } from '@/domain/numbers'
import { TABLES } from '@/domain/schema/tables'
import { useTranslate } from '@/hooks/useLanguage'
import { momentLabel } from '@/i18n/backupLabels'
import { dayLabel } from '@/i18n/dates'
import type { RestoreSource } from '@/services/backup/restore'

function Line({ label, cells, testID }: { label: string; cells: string[]; testID?: string }): ReactElement {
  return (
    <View accessible testID={testID} style={styles.line}>
      <Txt variant="caption" style={styles.label}>
        {label}
      </Txt>
      {cells.map((cell, index) => (
        <Txt key={index} variant="label" align="right" style={styles.cell}>
          {cell}
        </Txt>
      ))}
    </View>
  )
}

/** What the backup holds beside what it would replace, and what becomes of that. */
export function RestorePreview({ preview, from }: { preview: Preview; from: RestoreSource }): ReactElement {
  const t = useTranslate()
  const { backup, contents, replaced } = preview
  const { copy, earlierCopy } = replaced
  const sides = copy === 'none' ? [contents] : [contents, replaced.contents]
  const heads = [t(`backup.preview.${from}`), t('backup.preview.phone')].slice(0, sides.length)
  const isOlder = (replaced.contents.lastDay ?? '') > (contents.lastDay ?? '')
  const warning = isOlder ? 'replacesNewer' : replaced.behind ? 'replacesChanges' : 'replaces'
  const earlier = earlierCopy && { date: momentLabel(t, earlierCopy.takenAt) }
  const fate =
    earlier && from === 'file'
      ? t(copy === 'kept' ? 'backup.preview.copyKept' : 'backup.preview.copyReplaced', earlier)
      : t('backup.preview.copyTaken')

  return (
    <>
      {copy !== 'none' && <Notice icon="warning" title={t(`backup.preview.${warning}`)} message={fate} />}
      <Card testID="restore-preview">
        {backup.exportedAt && (
          <Txt variant="strong">{t('backup.preview.made', { date: momentLabel(t, backup.exportedAt) })}</Txt>
        )}
        <View>
          {sides.length > 1 && <Line label="" cells={heads} />}
          <Line
            label={t('backup.preview.lastDay')}
            cells={sides.map(({ lastDay }) => (lastDay ? dayLabel(t, lastDay) : '—'))}
          />
          {TABLES.filter((table) => sides.some(({ rows }) => rows[table] > 0)).map((table) => (
            <Line
              key={table}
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
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.track,
  },
  label: { flex: 7 },
  cell: { flex: 6 },
})
