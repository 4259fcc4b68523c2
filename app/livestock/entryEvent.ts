// The entry form never writes or deletes the money of an animal's purchase or sale without its heads.
import type { EntryFormState } from '@/app/entries/useEntryForm'
import { askToTakeBackDeparture, askToTakeBackPurchase } from '@/app/livestock/askToTakeBack'
import { eventWrite, type EventWrite } from '@/app/livestock/eventWrite'
import type { RouteProps } from '@/app/routes'
import { animalOption } from '@/components/livestock/animalOption'
import { ask } from '@/components/overlays/ask'
import { pick } from '@/components/overlays/pick'
import type { Species } from '@/domain/choices'
import type { Bill } from '@/domain/entries/bills'
import { animalLink } from '@/domain/entries/links'
import { headsTyped, startsEvent } from '@/domain/livestock/entryHeads'
import { allHeads, firstPurchase, isPurchase, isSale, isTrade, type AnimalHistory } from '@/domain/livestock/history'
import type { Entry } from '@/domain/schema/entries'
import type { Animal } from '@/domain/schema/livestock'
import { animalLabel } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'
import type { Book } from '@/services/book'
import { readDirectory } from '@/services/directory'
import { readHistory } from '@/services/livestock/history'
import { readEventOf, saveTrade } from '@/services/livestock/trades'

interface EntryFormParts {
  t: Translate
  book: Book
  form: EntryFormState
  navigation: RouteProps<'EntryForm'>['navigation']
  /** The entry that the form corrects. */
  stored: Entry | null
}

/** For a sale that names only a species. Null when the sheet is closed; no animal for one that was never listed. */
async function askWhichWasSold(
  { t, book }: EntryFormParts,
  species: Species | null,
): Promise<{ value: Animal | null } | null> {
  const { animals } = await book.read(readDirectory)
  const kept = animals.filter((animal) => animal.species === species && animal.status === 'active')
  if (kept.length === 0) return { value: null }
  const options = kept.map((animal) => ({ ...animalOption(t, animal), value: animal }))
  const unlisted = { value: null, label: t('livestock.notListed'), icon: 'other', tone: 'slate' } as const
  return pick<Animal | null>({ title: t('livestock.whichSold'), options: [...options, unlisted] })
}

type Bought = 'itself' | 'more' | 'another'

/** A form often starts on the animal last used, so a purchase may well be of some other. */
async function askWhatWasBought(t: Translate, history: AnimalHistory, { date }: Entry): Promise<Bought | null> {
  const name = animalLabel(t, history.animal)
  const [isGroup, isBought] = [allHeads(history) > 1, firstPurchase(history) !== undefined]
  if (!isGroup && !isBought && (history.animal.acquiredDate ?? date) === date) return 'itself'
  const answers = (['itself', 'more', 'another'] as const)
    .filter((value) => (value === 'itself' ? !isBought : value === 'another' || isGroup))
    .map((value) => ({
      value,
      label: t(`livestock.bought.${value}`, { name }),
      caption: t(`livestock.bought.${value}Help`),
    }))
  return ask({
    title: t('livestock.bought.title'),
    message: isBought ? t('livestock.bought.already', { name }) : undefined,
    answers,
  })
}

/** The new animal's form takes this one's place, so that the same money cannot be saved twice. */
function addAnimalInstead({ form, navigation }: EntryFormParts, { entry }: Bill, count: string): null {
  const { amountPaise, partyId, spotPaise, spotMode } = form.values
  const bought = {
    purchasePaise: amountPaise,
    acquiredDate: entry.date,
    notes: entry.note,
    partyId,
    spotPaise,
    spotMode,
  }
  form.abandon()
  navigation.replace('AnimalForm', {
    typed: {
      ...bought,
      species: entry.species ?? 'cow',
      count: count || '1',
      purchaseId: entry.id,
      recordPurchase: true,
    },
  })
  return null
}

/** The write for a bill that is an animal's purchase or sale; 'plain' for any other. Null when the farmer backs out. */
export async function saveAsEvent(parts: EntryFormParts, typed: Bill): Promise<EventWrite | 'plain' | null> {
  const { t, book, form, stored } = parts
  const isSaved = stored !== null && isTrade(stored) && (await book.read((db) => readEventOf(db, stored))) !== null
  if (!isSaved && !startsEvent(typed.entry, stored)) return 'plain'

  let { entry } = typed
  if (!isSaved && entry.animalId === null) {
    const sold = isSale(entry) ? await askWhichWasSold(parts, entry.species) : { value: null }
    if (!sold?.value) return sold && 'plain'
    form.set(animalLink(sold.value))
    entry = { ...entry, ...animalLink(sold.value) }
  }
  const history = await book.read((db) => readHistory(db, entry.animalId))
  const count = history && allHeads(history) > 1 ? headsTyped(form.values, stored) : ''
  const bought = history && !isSaved && isPurchase(entry) ? await askWhatWasBought(t, history, entry) : 'itself'
  if (bought === 'another') return addAnimalInstead(parts, typed, count)
  const input = { bill: { ...typed, entry }, count, more: bought === 'more' }
  return bought && eventWrite(t, (saving) => saveTrade(input, { ...saving, now: new Date() }))
}

/** The write that takes back the event of the form's entry; 'plain' if it has none. Null when the farmer backs out. */
export async function takeBackEvent({
  t,
  book,
  navigation,
  stored,
}: EntryFormParts): Promise<EventWrite | 'plain' | null> {
  const found = await book.read((db) => readEventOf(db, stored))
  if (!found) return 'plain'
  const { history, event } = found
  if (!('entry' in event)) return askToTakeBackDeparture(t, history, event)
  return askToTakeBackPurchase(t, book, { history, purchase: event, onAnimalGone: () => navigation.popToTop() })
}
