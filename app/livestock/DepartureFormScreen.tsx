import type { ReactElement } from 'react'

import { askToTakeBackDeparture } from '@/app/livestock/askToTakeBack'
import { eventWrite } from '@/app/livestock/eventWrite'
import { stayingHint } from '@/app/livestock/headHints'
import { TradeCredit } from '@/app/livestock/TradeCredit'
import type { RouteProps } from '@/app/routes'
import { Segments } from '@/components/controls/Chips'
import { spotLabel } from '@/components/entries/CreditFields'
import { DayField } from '@/components/forms/DayField'
import { FormScreen, PendingScreen } from '@/components/forms/FormScreen'
import { AmountField, NumberField } from '@/components/forms/TextField'
import { Card } from '@/components/layout/Card'
import { newId } from '@/device/crypto'
import { creditValuesOf, NO_CREDIT } from '@/domain/entries/credit'
import { animalDraft } from '@/domain/livestock/animalForm'
import { parseDeparture, type DepartureInput, type DepartureValues } from '@/domain/livestock/departureForm'
import { allHeads, DEPARTURES } from '@/domain/livestock/history'
import { amountText } from '@/domain/money'
import { useForm } from '@/hooks/useForm'
import { useTranslate } from '@/hooks/useLanguage'
import { useQueryOnce } from '@/hooks/useQuery'
import { animalLabel } from '@/i18n/labels'
import { readDepartureStart, saveDeparture, type DepartureStart } from '@/services/livestock/departures'
import { currentDay } from '@/store/today'

function startingValues({ history, saved, bill }: DepartureStart): DepartureValues {
  return {
    ...(bill ? creditValuesOf(bill) : NO_CREDIT),
    animalId: history.animal.id,
    status: saved?.status ?? 'sold',
    // Offering the whole flock would let one hurried tap end it.
    count: saved ? String(saved.count) : history.kept > 1 ? '' : '1',
    date: saved?.date ?? currentDay(),
    salePaise: amountText(saved?.sale?.amountPaise ?? null),
    partId: saved?.id ?? newId(),
    saleId: saved?.sale?.id ?? newId(),
    createdAt: new Date().toISOString(),
  }
}

function DepartureForm(start: DepartureStart): ReactElement {
  const { history, saved, bill } = start
  const t = useTranslate()
  const form = useForm<DepartureValues, DepartureInput>({
    initial: () => startingValues(start),
    labels: {
      status: t('livestock.whatHappened'),
      count: t('livestock.count'),
      salePaise: t('livestock.salePrice'),
      spotPaise: spotLabel(t, 'income'),
      date: t('common.date'),
    },
    parse: parseDeparture,
    draft: ({ partyId }) => animalDraft((saved ?? history.animal).id, partyId),
  })
  const { status, count, salePaise } = form.values

  const save = (): Promise<void> =>
    form.submit((input) => eventWrite(t, (saving) => saveDeparture(input, saving, saved !== null)))

  return (
    <FormScreen
      form={form}
      title={t(saved ? 'livestock.gone' : 'livestock.markGone')}
      subtitle={animalLabel(t, history.animal)}
      accent="terracotta"
      actions={
        saved
          ? [
              {
                label: t('common.delete'),
                icon: 'delete',
                onPress: () => form.finish(() => askToTakeBackDeparture(t, history, saved)),
              },
            ]
          : []
      }
      onSave={save}
    >
      <Card>
        <Segments
          {...form.field('status')}
          options={DEPARTURES.map((value) => ({ value, label: t(`livestock.statuses.${value}`) }))}
        />
        {(allHeads(history) > 1 || count !== '1') && (
          <NumberField
            {...form.field('count')}
            label={t(`livestock.howMany.${status}`)}
            inputMode="numeric"
            hint={stayingHint(t, history.kept + (saved?.count ?? 0), count)}
          />
        )}
        {status === 'sold' && (
          <>
            <AmountField optional {...form.field('salePaise')} hint={t('livestock.salePriceHelp')} />
            <TradeCredit
              kind="income"
              price={salePaise}
              cuts={bill?.cuts}
              values={form.values}
              problems={form.problems}
              onChange={form.set}
            />
          </>
        )}
        <DayField {...form.field('date')} />
      </Card>
    </FormScreen>
  )
}

export function DepartureFormScreen({ route }: RouteProps<'DepartureForm'>): ReactElement {
  const t = useTranslate()
  const start = useQueryOnce(readDepartureStart, route.params)
  if (!start) return <PendingScreen title={t('livestock.markGone')} accent="terracotta" record={start} />
  return <DepartureForm {...start} />
}
