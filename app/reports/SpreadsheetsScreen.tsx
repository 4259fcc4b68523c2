import { useState, type ReactElement } from 'react'

import { Chips } from '@/components/controls/Chips'
import { PeriodPicker } from '@/components/controls/PeriodPicker'
import { Shortcuts } from '@/components/controls/Shortcuts'
import { Card } from '@/components/layout/Card'
import { Screen } from '@/components/layout/Screen'
import { ShareFooter } from '@/components/reports/ShareFooter'
import { Txt } from '@/components/text/Txt'
import { writeExportFile } from '@/device/files/exportFiles'
import { CSV_TYPE } from '@/documents/csv'
import { SPREADSHEET_COLUMNS, type Spreadsheet } from '@/documents/spreadsheets'
import { PERIOD_KINDS, periodAround } from '@/domain/periods'
import { useFileActions } from '@/hooks/useFileActions'
import { useTranslate } from '@/hooks/useLanguage'
import { spreadsheetFileName, writeSpreadsheet } from '@/services/reports/spreadsheets'
import { currentDay } from '@/store/today'

const SHEETS = Object.keys(SPREADSHEET_COLUMNS) as Spreadsheet[]

/** A spreadsheet goes by dates, which a season's figures do not. Each row names its season instead. */
const PERIODS = PERIOD_KINDS.filter((kind) => kind !== 'season')

export function SpreadsheetsScreen(): ReactElement {
  const t = useTranslate()
  const [sheet, setSheet] = useState<Spreadsheet>('dayBook')
  const [period, setPeriod] = useState(() => periodAround('financialYear', currentDay()))
  const [wrongDates, setWrongDates] = useState(false)
  const choice = { sheet, period }
  const shareLabel = t('reports.sheets.share')
  const { progress, share, save } = useFileActions({
    shareLabel,
    failure: t('reports.sheets.failed'),
    make: (book, onProgress) =>
      writeExportFile(spreadsheetFileName(t, choice), CSV_TYPE, (append) =>
        book.read((db) => writeSpreadsheet(db, choice, { t, today: currentDay(), append, onProgress })),
      ),
  })
  const disabled = wrongDates || progress !== null

  return (
    <Screen
      title={t('reports.sheets.title')}
      subtitle={t('reports.sheets.subtitle')}
      footer={
        <ShareFooter
          label={shareLabel}
          making={t('reports.sheets.making')}
          progress={progress}
          disabled={disabled}
          onPress={share}
        />
      }
    >
      <PeriodPicker kinds={PERIODS} value={period} onChange={setPeriod} onWrongDates={setWrongDates} />
      <Card>
        <Chips
          label={t('reports.sheets.which')}
          options={SHEETS.map((value) => ({ value, label: t(`reports.sheets.names.${value}`) }))}
          value={sheet}
          onChange={setSheet}
        />
        <Txt variant="caption">{t(`reports.sheets.holds.${sheet}`)}</Txt>
      </Card>
      <Shortcuts
        items={[{ label: t('common.saveToFolder'), icon: 'folder', tone: 'amber', onPress: save, disabled }]}
      />
    </Screen>
  )
}
