import truncate from 'lodash/truncate'

import { MAX_NAME_LENGTH } from '@/constants/limits'
import { nameKey, thoseNamed } from '@/domain/names'
import type { Party } from '@/domain/schema/parties'

type Named = Pick<Party, 'id' | 'name' | 'note' | 'phone'>

/** The other parties that go by this party's name, in the order given. */
export function namesakesOf<Other extends Named>(
  party: Pick<Named, 'id' | 'name'>,
  everyone: readonly Other[],
): Other[] {
  return thoseNamed(everyone, party.name).filter(({ id }) => id !== party.id)
}

/** What can tell a party from its namesakes: the start of its note, else its phone number. Empty with neither. */
export function ownPartyHint({ note, phone }: Named): string {
  return note ? truncate(note.replace(/\s+/g, ' '), { length: MAX_NAME_LENGTH, omission: '…' }) : (phone ?? '')
}

/** A party that takes a name already in use needs a hint that no namesake has. The first may go on without one. */
export function isToldApart(party: Named, everyone: readonly Named[]): boolean {
  const stored = everyone.find(({ id }) => id === party.id)
  const keptName = stored !== undefined && nameKey(stored.name) === nameKey(party.name)
  if (keptName && ownPartyHint(stored) === ownPartyHint(party)) return true
  const hint = nameKey(ownPartyHint(party))
  return namesakesOf(party, everyone).every(
    (other) => nameKey(ownPartyHint(other)) !== hint && (keptName || hint !== ''),
  )
}
