import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Bars } from '@/components/charts/Bars'
import { NumberBadge } from '@/components/charts/NumberBadge'
import { Row } from '@/components/layout/Row'
import { pick } from '@/components/overlays/pick'
import { Money } from '@/components/text/Money'
import { space, tones, type Tone } from '@/constants/tokens'
import type { Paise } from '@/domain/money'
import type { RankedDues } from '@/domain/reports/dues'
import { useTranslate } from '@/hooks/useLanguage'

interface RankedBalancesProps<Owed> {
  ranked: RankedDues<Owed>
  /** What the bars stand for. */
  label: string
  tone: Tone
  othersTitle: string
  testID: string
  describe: (account: Owed) => { id: string; name: string; caption: string }
  onOpen: (id: string) => void
}

/** The largest balances as numbered bars and rows, and one row that lists the rest. Each leads to its ledger. */
export function RankedBalances<Owed extends { balancePaise: Paise }>(props: RankedBalancesProps<Owed>): ReactElement {
  const { ranked, label, tone, othersTitle, testID, describe, onOpen } = props
  const t = useTranslate()
  const { largest, others } = ranked
  const rowOf = (account: Owed): ReturnType<typeof describe> & { trailing: ReactElement } => ({
    ...describe(account),
    trailing: <Money amount={account.balancePaise} tone={tone} />,
  })

  async function showOthers(): Promise<void> {
    const options = others.map(rowOf).map(({ id, name, ...facts }) => ({ value: id, label: name, ...facts }))
    const picked = await pick({ title: othersTitle, options })
    if (picked) onOpen(picked.value)
  }

  return (
    <>
      <Bars
        labels={largest.map((_, index) => String(index + 1))}
        series={[{ label, tone, values: largest.map((one) => one.balancePaise) }]}
      />
      <View style={styles.rows}>
        {largest.map(rowOf).map(({ id, name, ...facts }, index) => (
          <Row
            key={id}
            flat
            leading={<NumberBadge number={index + 1} color={tones[tone].ink} />}
            title={name}
            {...facts}
            onPress={() => onOpen(id)}
          />
        ))}
        {others.length > 0 && (
          <Row
            flat
            title={othersTitle}
            caption={t('common.seeAll')}
            trailing={<Money amount={ranked.othersPaise} tone={tone} />}
            testID={`${testID}-others`}
            onPress={showOthers}
          />
        )}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  // Cancels the rows' own padding, so that they line up with the card's text.
  rows: { margin: -space.md },
})
