import partition from 'lodash/partition'
import uniq from 'lodash/uniq'

import { sumMeasures } from '@/domain/accounts/totals'
import { spokenUnit } from '@/domain/entries/categories'
import { lineAmount, type DayBookLine } from '@/domain/entries/dayBook'
import { formatMoneyShort, sumPaise, unsigned, type Paise } from '@/domain/money'
import type { Entry } from '@/domain/schema/entries'
import type { Party } from '@/domain/schema/parties'
import type { Worker } from '@/domain/schema/workers'
import type { LineWords } from '@/i18n/accountWording'
import { categoryLabel, joined, linkLabel, quantityLabel, type Directory } from '@/i18n/labels'
import { partyLabel, partyPaymentLabel } from '@/i18n/partyLabels'
import type { Translate } from '@/i18n/translator'
import { workerLabel } from '@/i18n/workerLabels'

/** All the records that the day book's lines can name. */
export interface DayBookNames extends Directory {
  workers: readonly Worker[]
  parties: readonly Party[]
}

const NOTE_LETTERS = 60

/** A long note is read in its own record. */
export function noteOpening(note: string | null): string {
  const letters = [...(note ?? '').replace(/\s+/g, ' ')]
  return letters.slice(0, NOTE_LETTERS).join('') + (letters.length > NOTE_LETTERS ? '…' : '')
}

/** The quantity of the entries, added up by unit, with their rate if they have one: 12 quintal × ₹4,600 */
export function entriesQuantityLabel(t: Translate, entries: readonly Entry[]): string {
  const measures = sumMeasures(
    entries.flatMap(({ quantity, category, unit }) =>
      quantity === null ? [] : { quantity, unit: spokenUnit(category, unit) },
    ),
  )
  const [rate, ...otherRates] = uniq(entries.map(({ ratePaise }) => ratePaise))
  return joined(
    ...measures.map(({ quantity, unit }) => {
      const label = quantityLabel(t, quantity, unit)
      if (rate && otherRates.length === 0) return `${label} × ${formatMoneyShort(rate)}`
      return unit ? label : t('money.bareQuantity', { quantity: label })
    }),
  )
}

/** What the entries are for. Several crops are named without their farms, unless two would then read alike. */
export function linksLabel(t: Translate, directory: Directory, entries: readonly Entry[]): string {
  const whole = uniq(entries.map((entry) => linkLabel(t, directory, entry)))
  const crops = uniq(entries.map(({ cropCycleId }) => directory.cropCycles.find(({ id }) => id === cropCycleId)?.crop))
  const short = whole.length > 1 && crops.length === whole.length && !crops.includes(undefined)
  return (short ? crops : whole).filter(Boolean).join(', ')
}

type EntriesLine = Extract<DayBookLine, { type: 'entries' }>

function entriesWords(t: Translate, names: DayBookNames, line: EntriesLine, withLink: boolean): LineWords {
  const [first] = line.entries
  const [main, cuts] = partition(line.entries, ({ kind }) => kind === first.kind)
  const amounts = (records: readonly { amountPaise: Paise }[]): { amount: string } => ({
    amount: formatMoneyShort(sumPaise(records, ({ amountPaise }) => amountPaise)),
  })
  const { bill } = line
  return {
    title: uniq(main.map(({ category }) => categoryLabel(t, names, category))).join(', '),
    detail: joined(
      partyLabel(t, names.parties, first.partyId),
      withLink && linksLabel(t, names, main),
      entriesQuantityLabel(t, main),
      cuts.length > 0 && t('dayBook.afterCuts', amounts(cuts)),
      bill !== null &&
        bill.netPaise !== lineAmount(line) &&
        t('dayBook.partOfBill', { amount: formatMoneyShort(unsigned(bill.netPaise)) }),
      ...line.payments.map((payment) => t(`dayBook.onTheSpot.${payment.direction}`, amounts([payment]))),
      noteOpening(main.find(({ note }) => note)?.note ?? null),
    ),
  }
}

/** A line's words, without its date and amount. `withLink` is false where all lines are for one crop or animal. */
export function dayBookWords(t: Translate, names: DayBookNames, line: DayBookLine, withLink = true): LineWords {
  if (line.type === 'entries') return entriesWords(t, names, line, withLink)
  const note = noteOpening(line.payment.note)
  if (line.type === 'partyPayment') {
    const { payment } = line
    return {
      title: partyLabel(t, names.parties, payment.partyId),
      detail: joined(partyPaymentLabel(t, payment), t(`modes.${payment.mode}`), note),
    }
  }
  const worker = names.workers.find(({ id }) => id === line.payment.workerId)
  const what =
    line.type === 'repayment'
      ? t('adjustmentKinds.repayment')
      : joined(t(line.payment.isAdvance ? 'common.advance' : 'dayBook.wagesPaid'), t(`modes.${line.payment.mode}`))
  return { title: worker ? workerLabel(t, worker, names.workers) : '', detail: joined(what, note) }
}
