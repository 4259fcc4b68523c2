import type { PaymentDirection, PaymentMode } from '@/domain/choices'
import { CATEGORY_HEADING, type PartyDetail } from '@/domain/parties/movements'
import { ownPartyHint } from '@/domain/parties/namesakes'
import type { Party } from '@/domain/schema/parties'
import type { LineWords, Wording } from '@/i18n/accountWording'
import { entriesQuantityLabel, linksLabel } from '@/i18n/dayBookLines'
import { categoryLabel, joined, type Directory } from '@/i18n/labels'
import { partyBalanceLabel, partyHint, partyPaymentLabel } from '@/i18n/partyLabels'
import type { Translate } from '@/i18n/translator'

function partyLineWords(t: Translate, directory: Directory, line: PartyDetail): LineWords {
  switch (line.type) {
    case 'opening':
      return { title: t('documents.fromNotebook'), detail: '' }
    case 'entries': {
      const { entries } = line
      return {
        title: categoryLabel(t, directory, entries[0].category),
        detail: joined(entriesQuantityLabel(t, entries), linksLabel(t, directory, entries), entries[0].note),
      }
    }
    case 'payment': {
      const { payment } = line
      return { title: joined(partyPaymentLabel(t, payment), t(`modes.${payment.mode}`)), detail: payment.note ?? '' }
    }
  }
}

function headingLabel(t: Translate, directory: Directory, heading: string): string {
  if (heading.startsWith(CATEGORY_HEADING)) return categoryLabel(t, directory, heading.slice(CATEGORY_HEADING.length))
  const [direction, mode] = heading.split(' ') as [PaymentDirection, PaymentMode | 'loan']
  return joined(partyPaymentLabel(t, { direction, isLoan: mode === 'loan' }), mode !== 'loan' && t(`modes.${mode}`))
}

export function partyWording(
  t: Translate,
  directory: Directory,
  everyone: readonly Party[],
): Wording<Party, PartyDetail> {
  return {
    labels: {
      holder: t('parties.party'),
      holders: t('parties.parties'),
      allHolders: t('parties.allParties'),
      statement: t('parties.statement'),
      signs: t('parties.signs'),
      nothingYet: t('parties.nothingYet'),
    },
    parts: {
      earned: t('parties.parts.earned'),
      paid: t('parties.parts.paid'),
      earnedInAll: t('parties.parts.earnedInAll'),
      paidInAll: t('parties.parts.paidInAll'),
      openingDue: t('parties.opening.dueAtStart'),
      openingAdvance: t('parties.opening.advanceAtStart'),
    },
    standing: (standing) => t(`parties.standings.${standing}`),
    balance: (balancePaise) => partyBalanceLabel(t, balancePaise),
    hint: (party) => partyHint(t, party, everyone),
    caption: (party) => partyHint(t, party, everyone) || ownPartyHint(party),
    // A statement is read by the other side too, who must be told whose "to pay" it is.
    about: (party) => joined(party.phone, t('parties.viewpoint')),
    postscript: () => [t('parties.viewpoint')],
    line: (_, line) => partyLineWords(t, directory, line),
    heading: (_, heading) => headingLabel(t, directory, heading),
    caveat: () => '',
  }
}
