import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useState, type ReactElement } from 'react'
import { AppState, Keyboard, Platform, type NativeEventSubscription } from 'react-native'

import { Button } from '@/components/controls/Button'
import type { DayPickerProps } from '@/components/controls/dayPickerProps'
import { Selector } from '@/components/controls/Selector'
import { Dialog } from '@/components/overlays/Dialog'
import { dayAt, FIRST_DAY, noonOf, type Day } from '@/domain/days'
import { useLanguage, useTranslate } from '@/hooks/useLanguage'
import { present } from '@/store/overlays'

const calendarOf = ({ day, latest }: DayPickerProps): { value: Date; minimumDate: Date; maximumDate: Date } => ({
  value: noonOf(day),
  minimumDate: noonOf(FIRST_DAY),
  maximumDate: noonOf(latest),
})

function IosCalendar({ close, ...picker }: DayPickerProps & { close: (day: Day | null) => void }): ReactElement {
  const t = useTranslate()
  const language = useLanguage()
  const [day, setDay] = useState(picker.day)
  return (
    <Dialog title={picker.face.label} onDismiss={() => close(null)}>
      <DateTimePicker
        {...calendarOf({ ...picker, day })}
        display="spinner"
        themeVariant="light"
        locale={`${language}_IN@numbers=latn`}
        onValueChange={(_, moment) => setDay(dayAt(moment))}
      />
      <Button label={t('common.ok')} onPress={() => close(day)} />
      <Button label={t('common.cancel')} look="plain" onPress={() => close(null)} />
    </Dialog>
  )
}

let waitingForReturn: NativeEventSubscription | undefined

/**
 * Android's calendar is a window of its own, which would stay on top of the lock. It is closed when the app comes back,
 * because closing it while the app is stopped throws, and after that no calendar opens until a restart.
 */
function closeCalendarOnReturn(): void {
  waitingForReturn?.remove()
  waitingForReturn = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return
    waitingForReturn?.remove()
    DateTimePickerAndroid.dismiss('date').catch(() => false)
  })
}

export function DayPicker(picker: DayPickerProps): ReactElement {
  const t = useTranslate()

  async function open(): Promise<void> {
    if (Platform.OS === 'android') {
      Keyboard.dismiss()
      closeCalendarOnReturn()
      DateTimePickerAndroid.open({
        ...calendarOf(picker),
        positiveButton: { label: t('common.ok') },
        negativeButton: { label: t('common.cancel') },
        onValueChange: (_, moment) => picker.onPick(dayAt(moment)),
      })
      return
    }
    const day = await present<Day>((close) => <IosCalendar {...picker} close={close} />)
    if (day) picker.onPick(day)
  }

  return <Selector {...picker.face} onPress={open} />
}
