import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'

import { categoryLook, KIND_TONES } from '@/components/icons/looks'
import { Row } from '@/components/layout/Row'
import { Txt } from '@/components/text/Txt'
import { signedAmount } from '@/domain/entries/entries'
import { formatMoney } from '@/domain/money'
import { sameData } from '@/domain/sameData'
import type { Entry } from '@/domain/schema/entries'
import { useTranslate } from '@/hooks/useLanguage'
import { categoryLabel, joined, quantityLabel, type Directory } from '@/i18n/labels'

interface EntryRowProps {
  entry: Entry
  directory: Directory
  /** What the screen around it does not say already: its day, or its farm or animal. */
  context: string
}

const NOTE_LETTERS = 60

/** A long note is read in the entry itself. */
function opening(note: string): string {
  const letters = [...note.replace(/\s+/g, ' ')]
  return letters.slice(0, NOTE_LETTERS).join('') + (letters.length > NOTE_LETTERS ? '…' : '')
}

/** Opens the entry. The sign says income or expense without the colour. */
export const EntryRow = memo(function EntryRow({ entry, directory, context }: EntryRowProps): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const { id, kind, category, quantity, unit, note } = entry
  const measure = quantity !== null && quantityLabel(t, quantity, unit)
  return (
    <Row
      {...categoryLook(category)}
      testID="entry"
      title={categoryLabel(t, directory, category)}
      detail={joined(
        context,
        measure && (unit ? measure : t('money.bareQuantity', { quantity: measure })),
        note && opening(note),
      )}
      trailing={
        <Txt variant="amount" ink={KIND_TONES[kind]} align="right">
          {(kind === 'income' ? '+' : '') + formatMoney(signedAmount(entry))}
        </Txt>
      }
      onPress={() => navigation.navigate('EntryForm', { id })}
    />
  )
}, sameData)
