import union from 'lodash/union'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { EntryFormState } from '@/app/entries/useEntryForm'
import { Button } from '@/components/controls/Button'
import { Segments } from '@/components/controls/Chips'
import { Tick } from '@/components/controls/Tick'
import { Touch } from '@/components/controls/Touch'
import { fullPlaceLabel } from '@/components/farms/PlaceSelector'
import { Field } from '@/components/forms/Field'
import { AmountField } from '@/components/forms/TextField'
import { Icon } from '@/components/icons/Icon'
import { Card } from '@/components/layout/Card'
import { MoneyFact } from '@/components/layout/Fact'
import { Spread } from '@/components/layout/Layout'
import { pick } from '@/components/overlays/pick'
import { Money } from '@/components/text/Money'
import { Txt } from '@/components/text/Txt'
import { sizes, space, tones } from '@/constants/tokens'
import { lineProblem, sumOfLines } from '@/domain/entries/parseBill'
import { SHARE_METHODS, shareableCrops, sharedAreas, shareOut, type ShareMethod } from '@/domain/entries/shares'
import { amountText, paise, unsigned, ZERO } from '@/domain/money'
import type { CropCycle, Place } from '@/domain/schema/farms'
import type { Problem } from '@/domain/schema/parser'
import { useTranslate } from '@/hooks/useLanguage'
import { placeLabel, quantityLabel, type Directory } from '@/i18n/labels'

/** More crops than this are behind "Another crop". */
const LISTED_CROPS = 6

const SHARE_PROBLEMS: readonly (Problem | undefined)[] = [
  'notChosen',
  'sharesDoNotAddUp',
  'areasUnlike',
  'tooLittleToShare',
]

/** Stands in the link's place, at its height, while the bill is shared. */
export function SharedAmong({ count }: { count: number }): ReactElement {
  const t = useTranslate()
  return (
    <View style={[styles.crop, styles.among]}>
      <Icon name="split" color={tones.blue.ink} />
      <Txt variant="label" style={styles.words}>
        {t('money.shares.among', { count })}
      </Txt>
    </View>
  )
}

/** The crops that a purchase is shared among, each with its part. */
export function ShareFields({ form, directory }: { form: EntryFormState; directory: Directory }): ReactElement {
  const t = useTranslate()
  const {
    values: { shares, shareBy },
    problems,
    totalPaise,
  } = form
  const crops = shareableCrops(directory)
  // A crop stays listed when it is unticked, so that the rows do not move.
  const [listedIds, setListedIds] = useState(() => {
    const usual = crops.filter(({ status }) => status !== 'closed').slice(0, LISTED_CROPS)
    return union(
      usual.map(({ id }) => id),
      shares.map(({ cropCycleId }) => cropCycleId),
    )
  })
  const listed = union(
    listedIds,
    shares.map(({ cropCycleId }) => cropCycleId),
  ).flatMap((id) => directory.cropCycles.find((cycle) => cycle.id === id) ?? [])
  const others = crops.filter((cycle) => !listed.includes(cycle))
  const parts =
    shareBy === 'typed' || shares.length === 0 ? [] : shareOut(totalPaise ?? ZERO, shareBy, shares, directory)
  const left = totalPaise === null ? null : paise(totalPaise - sumOfLines(shares))
  const problem =
    parts === null ? 'areasUnlike' : SHARE_PROBLEMS.includes(problems.shares) ? problems.shares : undefined

  const placeOf = ({ id, farmId }: CropCycle): Place => ({ farmId, cropCycleId: id })
  const areaOf = (cycle: CropCycle): string => {
    const ticked = shares.filter(({ cropCycleId }) => cropCycleId !== cycle.id)
    const [area] = sharedAreas(directory, [placeOf(cycle), ...ticked])
    return area ? quantityLabel(t, area.area, area.areaUnit) : ''
  }

  // A draft may hold a crop that has been deleted since. It has no row, so it goes at the first change.
  function toggle(cycle: CropCycle): void {
    const rest = shares.filter(
      ({ cropCycleId }) => cropCycleId !== cycle.id && listed.some(({ id }) => id === cropCycleId),
    )
    const wasTicked = shares.some(({ cropCycleId }) => cropCycleId === cycle.id)
    setListedIds(union(listedIds, [cycle.id]))
    form.set({ shares: wasTicked ? rest : [...rest, { ...placeOf(cycle), amountPaise: '' }] })
  }

  // Typing starts from the amounts that were in view.
  function shareAnew(by: ShareMethod): void {
    const offered = by === 'typed' && totalPaise !== null && parts?.length === shares.length
    form.set({
      shareBy: by,
      shares: offered ? shares.map((share, at) => ({ ...share, amountPaise: amountText(parts[at] ?? null) })) : shares,
    })
  }

  async function addAnother(): Promise<void> {
    const options = others.map((cycle) => ({
      value: cycle,
      label: fullPlaceLabel(t, directory, placeOf(cycle)),
      caption: areaOf(cycle),
    }))
    const picked = await pick({ title: t('money.shares.another'), options })
    if (picked) toggle(picked.value)
  }

  function row(cycle: CropCycle): ReactElement {
    const at = shares.findIndex(({ cropCycleId }) => cropCycleId === cycle.id)
    const [share, part] = [shares[at], parts?.[at]]
    const name = placeLabel(t, directory, placeOf(cycle))
    return (
      <View key={cycle.id}>
        <Touch
          testID={`share-${cycle.id}`}
          role="checkbox"
          aria-checked={share !== undefined}
          onPress={() => toggle(cycle)}
          style={styles.crop}
        >
          <Tick ticked={share !== undefined} />
          <View style={styles.words}>
            <Txt variant="label">{name}</Txt>
            <Spread
              left={<Txt variant="caption">{areaOf(cycle)}</Txt>}
              right={part !== undefined && totalPaise !== null && <Money amount={part} variant="strong" />}
            />
          </View>
        </Touch>
        {share && shareBy === 'typed' && (
          <AmountField
            unlabelled
            label={name}
            value={share.amountPaise}
            problem={problems.shares && lineProblem(share)}
            onChange={(amountPaise) =>
              form.set({ shares: shares.map((one) => (one === share ? { ...one, amountPaise } : one)) })
            }
          />
        )}
      </View>
    )
  }

  return (
    <Card>
      <Segments
        label={t('money.parts.shares')}
        options={SHARE_METHODS.map((value) => ({ value, label: t(`money.shares.${value}`) }))}
        value={shareBy}
        onChange={shareAnew}
      />
      <Field problem={problem}>
        {listed.map(row)}
        {others.length > 0 && <Button look="soft" icon="plus" label={t('money.shares.another')} onPress={addAnother} />}
        {shareBy === 'typed' && left !== null && (
          <MoneyFact
            label={t(left < 0 ? 'money.aboveBill' : 'money.shares.left')}
            testID="shares-left"
            amount={unsigned(left)}
            tone={left === 0 ? 'green' : 'red'}
          />
        )}
      </Field>
    </Card>
  )
}

const styles = StyleSheet.create({
  crop: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  among: { minHeight: sizes.touch, paddingHorizontal: space.md },
  words: { flex: 1 },
})
