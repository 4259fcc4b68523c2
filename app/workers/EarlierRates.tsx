import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { FirstDozen } from '@/components/layout/FirstDozen'
import { Row, RowGroup } from '@/components/layout/Row'
import { Heading } from '@/components/text/Heading'
import { addDays } from '@/domain/days'
import type { Worker } from '@/domain/schema/workers'
import { datedRates, isAway } from '@/domain/workers/rates'
import { payKindOf } from '@/domain/workers/wages'
import { useTranslate } from '@/hooks/useLanguage'
import { afterTodayLabel } from '@/i18n/dates'
import { joined } from '@/i18n/labels'
import { rateDatesLabel, rateLabel } from '@/i18n/workerLabels'
import { useToday } from '@/store/today'

/** Newest first. Each opens to be corrected or removed. */
export function EarlierRates({ worker }: { worker: Worker }): ReactElement | null {
  const t = useTranslate()
  const navigation = useNavigation()
  const today = useToday()
  const rates = datedRates(worker, today).reverse()
  if (rates.length === 0) return null
  return (
    <>
      <Heading title={t('workers.earlier.heading')} />
      <FirstDozen items={rates}>
        {(shown) => (
          <RowGroup>
            {shown.map((rate) => (
              <Row
                key={rate.lastDay}
                flat
                icon={isAway(rate) ? 'clock' : 'rupee'}
                tone={isAway(rate) ? 'slate' : 'teal'}
                title={isAway(rate) ? t('common.away') : rateLabel(t, payKindOf(worker), rate.ratePaise)}
                caption={joined(rateDatesLabel(t, rate), afterTodayLabel(t, addDays(rate.lastDay, 1), today))}
                onPress={() => navigation.navigate('EarlierRateForm', { workerId: worker.id, lastDay: rate.lastDay })}
              />
            ))}
          </RowGroup>
        )}
      </FirstDozen>
    </>
  )
}
