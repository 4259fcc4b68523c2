import { FIRST_YEAR } from '@/constants/limits'
import { PAYMENT_MODES, SPECIES, type Season } from '@/domain/choices'
import { monthOf, yearOf, type Day } from '@/domain/days'
import { allCategories } from '@/domain/entries/categories'
import { amountsMeant, datePattern, phraseTest, type DatePattern, type SearchTerm } from '@/domain/entries/search'
import { parseAmount } from '@/domain/money'
import { nameKey } from '@/domain/names'
import { tidyTyped } from '@/domain/numbers'
import { seasonPeriod, splitByMonth } from '@/domain/periods'
import type { CropCycle } from '@/domain/schema/farms'
import { datesMeant, seasonMeant } from '@/i18n/dateSearch'
import type { DayBookNames } from '@/i18n/dayBookLines'
import { animalLabel, categoryLabel, joined } from '@/i18n/labels'
import { partyLabel } from '@/i18n/partyLabels'
import type { Translate } from '@/i18n/translator'

/** No date, amount or name is looked for in more words than this. */
const MOST_WORDS = 5

/** What a search is read against. */
interface Searching {
  t: Translate
  names: DayBookNames
  today: Day
}

function seasonDates(season: Season, year: number | null): DatePattern[] {
  if (season === 'perennial') return []
  return splitByMonth(seasonPeriod({ season, year: year ?? FIRST_YEAR })).map(({ from }) =>
    datePattern({ year: year === null ? undefined : yearOf(from), month: monthOf(from) }),
  )
}

function termOf({ t, names, today }: Searching, phrase: string): SearchTerm {
  const holdsPhrase = phraseTest(phrase)
  const holding = <Value>(values: readonly Value[], labelOf: (value: Value) => string): Value[] =>
    values.filter((value) => holdsPhrase(labelOf(value)))
  const ids = (records: readonly { id: string }[]): string[] => records.map(({ id }) => id)
  const amount = parseAmount(phrase)
  const meant = seasonMeant(phrase)
  const isOfSeason = ({ season, year }: CropCycle): boolean => season === meant?.season && year === (meant.year ?? year)
  const crops = holding(names.cropCycles, ({ crop, variety }) => joined(crop, variety))
  const fields = {
    category: holding(allCategories(names.entryCategories), (category) => categoryLabel(t, names, category)),
    species: holding(SPECIES, (species) => t(`species.${species}`)),
    farmId: ids(holding(names.farms, ({ name }) => name)),
    cropCycleId: ids([...crops, ...names.cropCycles.filter(isOfSeason)]),
    animalId: ids(holding(names.animals, (animal) => animalLabel(t, animal))),
    partyId: ids(holding(names.parties, ({ id }) => partyLabel(t, names.parties, id))),
    workerId: ids(holding(names.workers, ({ name }) => name)),
    mode: holding(PAYMENT_MODES, (mode) => t(`modes.${mode}`)),
    kind: holding(['repayment'], () => t('adjustmentKinds.repayment')),
    isAdvance: holding([1], () => t('common.advance')),
    isLoan: holding([1], () => t('parties.payment.loan')),
  }
  return {
    inNote: phrase,
    amounts: amount.ok ? amountsMeant(amount.paise) : null,
    dates: datesMeant(t, phrase, today),
    season: meant && {
      dates: seasonDates(meant.season, meant.year),
      exceptCrops: ids(names.cropCycles.filter(({ season }) => season !== 'perennial')),
    },
    fields: Object.fromEntries(Object.entries(fields).filter(([, values]) => values.length > 0)),
  }
}

/** Alone, the 2 of "Plot 2" or the A of "Block A" would match almost anything. */
const isTooPlain = (word: string): boolean => word.length <= 2 || /^\d+$/.test(tidyTyped(word))

/** The term for several words that belong together: a date, a season, an amount, or a name with a number in it. */
function phraseTerm(searching: Searching, words: readonly string[]): SearchTerm | null {
  const term = termOf(searching, words.join(' '))
  const isName = words.some(isTooPlain) && Object.keys(term.fields).length > 0
  return isName || term.amounts || term.season || term.dates.length > 0 ? term : null
}

/** Reads a search against the names that the farmer sees. Each word is a term, but for those that belong together. */
export function searchTerms(t: Translate, names: DayBookNames, text: string, today: Day): SearchTerm[] {
  const searching = { t, names, today }
  const words = text.split(/\s+/).filter((word) => nameKey(word) !== '')
  const terms: SearchTerm[] = []
  while (words.length > 0) {
    let [term, length]: [SearchTerm | null, number] = [null, Math.min(MOST_WORDS, words.length)]
    while (length > 1 && !(term = phraseTerm(searching, words.slice(0, length)))) length -= 1
    const taken = words.splice(0, length)
    terms.push(term ?? termOf(searching, taken.join(' ')))
  }
  return terms
}
