import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'

import { withSteadyPress } from '@/components/controls/withSteadyPress'
import { categoryLook, KIND_TONES, type Look } from '@/components/icons/looks'
import { Row } from '@/components/layout/Row'
import { openPartyPayment } from '@/components/parties/openPartyPayment'
import { Txt } from '@/components/text/Txt'
import { lineAmount, type DayBookLine } from '@/domain/entries/dayBook'
import { formatMoney, type Paise } from '@/domain/money'
import { useTranslate } from '@/hooks/useLanguage'
import { dayBookWords, type DayBookNames } from '@/i18n/dayBookLines'
import { joined } from '@/i18n/labels'

interface DayBookRowProps {
  line: DayBookLine
  names: DayBookNames
  /** The line's day in words, where no heading above it says so. */
  day?: string
  /** False where every line is for the same crop or animal. */
  withLink?: boolean
}

function lookOf(line: DayBookLine): Look {
  if (line.type === 'entries') return categoryLook(line.entries[0].category)
  return line.type === 'partyPayment' ? { icon: 'shop', tone: 'blue' } : { icon: 'workers', tone: 'teal' }
}

interface LineFaceProps extends Look, ReturnType<typeof dayBookWords> {
  amount: Paise
  isOnCredit: boolean
  onPress: () => void
}

/** The sign says which way the amount goes without the colour. */
const LineFace = withSteadyPress(function LineFace({ amount, isOnCredit, ...row }: LineFaceProps): ReactElement {
  const t = useTranslate()
  const trailing = (
    <>
      <Txt variant="amount" ink={KIND_TONES[amount < 0 ? 'expense' : 'income']} align="right">
        {(amount > 0 ? '+' : '') + formatMoney(amount)}
      </Txt>
      {isOnCredit && (
        <Txt variant="small" ink="amber" align="right">
          {t('parties.onCredit')}
        </Txt>
      )}
    </>
  )
  return <Row {...row} testID="entry" trailing={trailing} />
})

/** Opens the line's record or bill. After a save it is redrawn only if its words have changed. */
export const DayBookRow = memo(function DayBookRow({ line, names, day, withLink }: DayBookRowProps): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const { title, detail } = dayBookWords(t, names, line, withLink)

  function open(): void {
    if (line.type === 'entries') return navigation.navigate('EntryForm', { id: line.entries[0].id })
    if (line.type === 'partyPayment') return openPartyPayment(navigation, line)
    const { workerId, id } = line.payment
    if (line.type === 'repayment') navigation.navigate('AdjustmentForm', { workerId, id })
    else navigation.navigate('PaymentForm', { workerId, id })
  }

  return (
    <LineFace
      {...lookOf(line)}
      title={title}
      detail={joined(day, detail)}
      amount={lineAmount(line)}
      isOnCredit={line.type === 'entries' && line.entries[0].partyId !== null}
      onPress={open}
    />
  )
})
