import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { Row, RowGroup } from '@/components/layout/Row'
import { Heading } from '@/components/text/Heading'
import type { Worker } from '@/domain/schema/workers'
import { datedRates, isAway } from '@/domain/workers/rates'
import { useTranslate } from '@/hooks/useLanguage'
import { rateDatesLabel, rateLabel } from '@/i18n/workerLabels'
import { useToday } from '@/store/today'

/** Newest first. Each opens to be corrected or removed. */
export function EarlierRates({ worker }: { worker: Worker }): ReactElement | null {
  const t = useTranslate()
  const navigation = useNavigation()
  const rates = datedRates(worker, useToday()).reverse()
  if (rates.length === 0) return null
  return (
    <>
      <Heading title={t('workers.earlier.heading')} />
      <RowGroup>
        {rates.map((rate) => (
          <Row
            key={rate.lastDay}
            flat
            icon={isAway(rate) ? 'clock' : 'rupee'}
            tone={isAway(rate) ? 'slate' : 'teal'}
            title={isAway(rate) ? t('common.away') : rateLabel(t, worker.kind, rate.ratePaise)}
            caption={rateDatesLabel(t, rate)}
            onPress={() => navigation.navigate('EarlierRateForm', { workerId: worker.id, lastDay: rate.lastDay })}
          />
        ))}
      </RowGroup>
    </>
  )
}
