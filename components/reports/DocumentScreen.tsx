import { useState, type ReactElement, type ReactNode } from 'react'

import { PeriodPicker } from '@/components/controls/PeriodPicker'
import { Shortcuts, type Shortcut } from '@/components/controls/Shortcuts'
import { Card } from '@/components/layout/Card'
import { Fact } from '@/components/layout/Fact'
import { Stack } from '@/components/layout/Layout'
import { Notice } from '@/components/layout/Notice'
import { Screen } from '@/components/layout/Screen'
import { ShareFooter } from '@/components/reports/ShareFooter'
import { Txt } from '@/components/text/Txt'
import { MAX_PDF_ROWS } from '@/constants/limits'
import type { Accent } from '@/constants/tokens'
import { formatQuantity } from '@/domain/numbers'
import type { NamedPeriod } from '@/domain/periods'
import { useDocumentActions } from '@/hooks/useDocumentActions'
import { useTranslate } from '@/hooks/useLanguage'
import type { Figure } from '@/i18n/figures'
import type { Reader } from '@/services/book'
import { isTooLong, type WriteDocument } from '@/services/reports/documents'

interface DocumentScreenProps {
  title: string
  accent: Accent
  /** What will go out. */
  figures: readonly Figure[]
  /** What a reader must be told about the figures. */
  caveat?: string
  rows: number
  write: WriteDocument
  /** The same as a text message, where there is one. */
  readMessage?: (db: Reader) => Promise<string>
  period: NamedPeriod
  onPeriod: (period: NamedPeriod) => void
  /** The other choices that decide what the document holds. */
  children: ReactNode
}

/** What every document's screen is: its choices, a summary, and the ways to send it. */
export function DocumentScreen(props: DocumentScreenProps): ReactElement {
  const { title, accent, figures, caveat, rows, write, readMessage, period, onPeriod, children } = props
  const t = useTranslate()
  const { progress, share, print, save, sendMessage } = useDocumentActions(write)
  const tooLong = isTooLong(rows)
  const [wrongDates, setWrongDates] = useState(false)
  const disabled = tooLong || wrongDates || progress !== null

  const ways: Shortcut[] = [
    { label: t('common.print'), icon: 'print', tone: 'slate', onPress: print, disabled },
    { label: t('common.saveToFolder'), icon: 'folder', tone: 'amber', onPress: save, disabled },
  ]
  if (readMessage) {
    const onPress = (): void => sendMessage(readMessage)
    ways.push({ label: t('documents.sendMessage'), icon: 'message', tone: 'green', onPress, disabled })
  }

  const footer = (
    <ShareFooter
      label={t('documents.sharePdf')}
      making={t('documents.making')}
      progress={progress}
      disabled={disabled}
      onPress={share}
    />
  )

  return (
    <Screen title={title} accent={accent} footer={footer}>
      <Stack gap="sm">
        {children}
        <PeriodPicker value={period} onChange={onPeriod} onWrongDates={setWrongDates} />
      </Stack>
      {tooLong && (
        <Notice
          icon="warning"
          title={t('documents.tooLong')}
          message={t('documents.rowLimit', { rows: formatQuantity(rows), most: formatQuantity(MAX_PDF_ROWS) })}
        />
      )}
      <Card testID="paper-summary">
        <Stack gap="sm">
          <Fact label={t('common.entries')}>{formatQuantity(rows)}</Fact>
          {figures.map(({ label, value }) => (
            <Fact key={label} label={label}>
              {value}
            </Fact>
          ))}
          {caveat ? <Txt variant="caption">{caveat}</Txt> : null}
        </Stack>
      </Card>
      <Shortcuts items={ways} />
    </Screen>
  )
}
