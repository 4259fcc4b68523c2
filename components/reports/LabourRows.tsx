import type { ReactElement } from 'react'

import type { Look } from '@/components/icons/looks'
import { FirstDozen } from '@/components/layout/FirstDozen'
import { Row, RowGroup } from '@/components/layout/Row'
import { Money } from '@/components/text/Money'
import type { WageSource } from '@/domain/work/labour'
import type { LabourLine } from '@/domain/work/labourReport'
import { useTranslate } from '@/hooks/useLanguage'
import type { Directory } from '@/i18n/labels'
import { labourLabel, workDoneLabel } from '@/i18n/labourLabels'

const LOOKS: Record<WageSource, Look> = {
  attendance: { icon: 'work', tone: 'teal' },
  extra: { icon: 'plus', tone: 'violet' },
  contract: { icon: 'notebook', tone: 'blue' },
  salary: { icon: 'workers', tone: 'green' },
  deduction: { icon: 'minus', tone: 'red' },
}

/** Wages by work, and then those that name no work. */
export function LabourRows({ lines, directory }: { lines: readonly LabourLine[]; directory: Directory }): ReactElement {
  const t = useTranslate()
  return (
    <FirstDozen items={lines}>
      {(shown) => (
        <RowGroup>
          {shown.map((line) => (
            <Row
              key={`${line.source} ${line.categoryId}`}
              flat
              {...LOOKS[line.source]}
              title={labourLabel(t, directory, line)}
              caption={workDoneLabel(t, line)}
              trailing={<Money amount={line.earnedPaise} />}
              testID={`labour-${line.categoryId ?? `${line.source}s`}`}
            />
          ))}
        </RowGroup>
      )}
    </FirstDozen>
  )
}
