import { confirmSpot } from '@/components/entries/confirmSpot'
import { ask } from '@/components/overlays/ask'
import { newId } from '@/device/crypto'
import type { EventAnswers, EventQuestion, Twin } from '@/domain/livestock/questions'
import { formatMoney } from '@/domain/money'
import { formatQuantity } from '@/domain/numbers'
import type { Entry } from '@/domain/schema/entries'
import type { Write } from '@/hooks/useWrite'
import { dayLabel } from '@/i18n/dates'
import { joined } from '@/i18n/labels'
import type { Translate } from '@/i18n/translator'
import type { SpotQuestion } from '@/services/entries/bills'
import type { EventPlan, EventSaving } from '@/services/livestock/history'

export type EventWrite = Write<EventQuestion | SpotQuestion>

export const moneyOn = (t: Translate, { amountPaise, date }: Entry): { amount: string; day: string } => ({
  amount: formatMoney(amountPaise),
  day: dayLabel(t, date),
})

function twinLabel(t: Translate, { date, amountPaise, count = 1 }: Twin): string {
  const sold = amountPaise ? formatMoney(amountPaise) : t('livestock.soldHeads', { heads: formatQuantity(count) })
  return joined(sold, date && dayLabel(t, date))
}

function askWhichTwin(t: Translate, twins: readonly Twin[]): Promise<EventAnswers | null> {
  const same = twins.map((twin) => ({
    value: { twinId: twin.id },
    label: twinLabel(t, twin),
    caption: t('livestock.twin.same'),
  }))
  const another = { value: { twinId: null }, label: t('livestock.twin.another'), caption: t('livestock.twin.both') }
  return ask<EventAnswers>({ title: t('livestock.twin.title'), answers: [...same, another] })
}

async function answer(t: Translate, question: EventQuestion | SpotQuestion): Promise<EventAnswers | null> {
  if (!('about' in question)) return (await confirmSpot(t, question)) ? { paysOver: true } : null
  if (question.about === 'twin') return askWhichTwin(t, question.twins)
  if (question.about === 'dropsSale') {
    return ask<EventAnswers>({
      title: t('livestock.dropSaleTitle'),
      message: t('livestock.saleGoes', moneyOn(t, question.sale)),
      answers: [{ value: { dropsSale: true }, label: t('livestock.dropSale'), danger: true }],
    })
  }
  const bought = (heads: number): string => t('livestock.recount.bought', { heads: formatQuantity(heads) })
  return ask<EventAnswers>({
    title: t('livestock.recount.title'),
    answers: [
      { value: { recounts: true }, label: t('livestock.recount.purchase'), caption: bought(question.recounted) },
      { value: { recounts: false }, label: t('livestock.recount.births'), caption: bought(question.bought) },
    ],
  })
}

/** The write of an event, with Undo. It puts each of the plan's questions to the farmer, and tries again with the answers. */
export function eventWrite(t: Translate, planFor: (saving: EventSaving) => EventPlan): EventWrite {
  let answers: EventAnswers = {}
  return {
    plan: planFor({ newId }),
    undoable: true,
    ask: async (question) => {
      const given = await answer(t, question)
      answers = { ...answers, ...given }
      return given && planFor({ newId, answers })
    },
  }
}
