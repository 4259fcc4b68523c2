import { useNavigation } from '@react-navigation/native'
import sortBy from 'lodash/sortBy'
import { useState, type ReactElement } from 'react'

import { Button } from '@/components/controls/Button'
import { Row, RowGroup } from '@/components/layout/Row'
import { Heading } from '@/components/text/Heading'
import { LAST_DAY, type Day } from '@/domain/days'
import { allHeads, type AnimalHistory, type Departure } from '@/domain/livestock/history'
import { formatMoney } from '@/domain/money'
import { formatQuantity } from '@/domain/numbers'
import type { Entry } from '@/domain/schema/entries'
import { useTranslate } from '@/hooks/useLanguage'
import { nearDayLabel } from '@/i18n/dates'
import { joined } from '@/i18n/labels'
import { useToday } from '@/store/today'

const FIRST_EVENTS = 3
const MORE_EVENTS = 20

interface EventLine {
  /** That of a purchase's entry, or of a departure. */
  id: string
  what: 'bought' | Departure['status']
  count: number
  date: Day | null
  entry: Entry | null
}

function latestEventsFirst({ purchases, departures }: AnimalHistory): EventLine[] {
  const lines = [
    ...purchases.map(({ entry, count }): EventLine => ({
      id: entry.id,
      what: 'bought',
      count,
      date: entry.date,
      entry,
    })),
    ...departures.map(({ status, sale, ...rest }): EventLine => ({ ...rest, what: status, entry: sale })),
  ]
  return sortBy(lines, ({ date }) => date ?? LAST_DAY).reverse()
}

const LOOKS = {
  bought: { icon: 'plus', tone: 'terracotta' },
  sold: { icon: 'tag', tone: 'green' },
  dead: { icon: 'close', tone: 'slate' },
} as const

/** An animal's or group's purchases, sales and deaths. Each opens the form that corrects it. */
export function AnimalEvents({ history }: { history: AnimalHistory }): ReactElement | null {
  const t = useTranslate()
  const navigation = useNavigation()
  const today = useToday()
  const [most, setMost] = useState(FIRST_EVENTS)
  const events = latestEventsFirst(history)
  if (events.length === 0) return null
  const isGroup = allHeads(history) > 1
  return (
    <>
      <Heading title={t('livestock.events')} />
      <RowGroup>
        {events.slice(0, most).map(({ id, what, count, date, entry }) => (
          <Row
            key={`${what} ${id}`}
            flat
            {...LOOKS[what]}
            testID="animal-event"
            title={joined(t(`livestock.statuses.${what}`), isGroup && formatQuantity(count))}
            caption={joined(date && nearDayLabel(t, date, today), entry && formatMoney(entry.amountPaise))}
            onPress={() =>
              what === 'bought'
                ? navigation.navigate('EntryForm', { id })
                : navigation.navigate('DepartureForm', { animalId: history.animal.id, id })
            }
          />
        ))}
      </RowGroup>
      {events.length > most && (
        <Button
          look="soft"
          icon="down"
          label={t('livestock.earlierEvents')}
          onPress={() => setMost(most + MORE_EVENTS)}
        />
      )}
    </>
  )
}
