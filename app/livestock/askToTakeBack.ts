import { eventWrite, moneyOn, type EventWrite } from '@/app/livestock/eventWrite'
import { willBeHint } from '@/app/livestock/headHints'
import { ask, confirmDelete } from '@/components/overlays/ask'
import { allHeads, type AnimalHistory, type Departure, type Purchase } from '@/domain/livestock/history'
import type { Entry } from '@/domain/schema/entries'
import { animalLabel } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'
import type { Book } from '@/services/book'
import { takeBackDeparture } from '@/services/livestock/departures'
import { readHeadsBack, takeBackPurchase } from '@/services/livestock/trades'

const moneyGoes = (t: Translate, entry: Entry): string[] => [
  t(entry.kind === 'income' ? 'livestock.saleGoes' : 'livestock.purchaseGoes', moneyOn(t, entry)),
  ...(entry.billId ? [t('livestock.billGoes')] : []),
]

/** Asks, and gives the write that takes a sale or death back. Null when the farmer backs out. */
export async function askToTakeBackDeparture(
  t: Translate,
  history: AnimalHistory,
  { id, status, count, sale }: Departure,
): Promise<EventWrite | null> {
  const heads =
    allHeads(history) > 1
      ? willBeHint(t, history.kept + count)
      : t('livestock.keptAgain', { name: animalLabel(t, history.animal) })
  const lines = [heads, ...(sale ? moneyGoes(t, sale) : [])]
  if (!(await confirmDelete(t(`livestock.takeBack.${status}`), lines.join('\n')))) return null
  return { ...eventWrite(t, (saving) => takeBackDeparture(id, saving)), message: t('livestock.takenBack') }
}

/** The same for a purchase, whose animals may stay. `onAnimalGone` leaves the screens of an animal that goes with it. */
export async function askToTakeBackPurchase(
  t: Translate,
  book: Book,
  { history, purchase, onAnimalGone }: { history: AnimalHistory; purchase: Purchase; onAnimalGone: () => void },
): Promise<EventWrite | null> {
  const { entry, count, isFirst } = purchase
  const going = await book.read((db) => readHeadsBack(db, history, purchase))
  const after =
    going === 'animal'
      ? t('livestock.leavesList', { name: animalLabel(t, history.animal) })
      : willBeHint(t, history.kept - count)
  const whole = { value: 'whole', label: t('livestock.takeBack.whole'), caption: after }
  const money = { value: 'money', label: t('livestock.takeBack.money'), caption: t('livestock.takeBack.headsStay') }
  const answer = await ask({
    title: t('livestock.takeBack.bought'),
    message: [...moneyGoes(t, entry), ...(going ? [] : [t('livestock.takeBack.headsNamed')])].join('\n'),
    // The animals on a profile are there whether or not their price counts. Later heads came only with their money.
    answers: going ? (isFirst ? [whole, money] : [whole]) : [money],
  })
  if (!answer) return null
  return {
    ...eventWrite(t, (saving) => takeBackPurchase(entry.id, answer === 'whole', saving)),
    message: t('livestock.takenBack'),
    next: answer === 'whole' && going === 'animal' ? onAnimalGone : undefined,
  }
}
