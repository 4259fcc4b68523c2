import type { ReactElement } from 'react'

import { Fact } from '@/components/layout/Fact'
import { STANDING_TONES } from '@/components/text/Money'
import { standingOf } from '@/domain/accounts/accounts'
import type { Paise } from '@/domain/money'
import { useTranslate } from '@/hooks/useLanguage'
import { balanceLabel } from '@/i18n/accountWording'

interface BalanceFactProps {
  label: string
  balance: Paise
  /** The balance as its own kind of account says it. Unless given, it is due, settled or an advance. */
  words?: string
  testID: string
}

/** A balance on one line, in words and colour. */
export function BalanceFact({ label, balance, words, testID }: BalanceFactProps): ReactElement {
  const t = useTranslate()
  return (
    <Fact label={label} variant="amount" ink={STANDING_TONES[standingOf(balance)]} testID={testID}>
      {words ?? balanceLabel(t, balance)}
    </Fact>
  )
}

type FormBalanceProps = Pick<BalanceFactProps, 'balance' | 'words'>

/** The balance that a form starts from. A correction starts from the balance without the line being corrected. */
export function BalanceBefore({ correcting, ...balance }: FormBalanceProps & { correcting: boolean }): ReactElement {
  const t = useTranslate()
  return <BalanceFact {...balance} label={t(correcting ? 'ledger.without' : 'ledger.now')} testID="balance-before" />
}

/** What a change would leave the balance at, shown before it is saved. */
export function BalanceAfter({
  testID = 'balance-after',
  ...balance
}: FormBalanceProps & { testID?: string }): ReactElement {
  const t = useTranslate()
  return <BalanceFact {...balance} label={t('ledger.after')} testID={testID} />
}
