import { useState, type ReactElement } from 'react'

import { PinPad } from '@/app/lock/PinPad'
import { useTranslate } from '@/hooks/useLanguage'

/** Takes a PIN twice. */
export function NewPin({ onChosen }: { onChosen: (pin: string) => Promise<void> }): ReactElement {
  const t = useTranslate()
  const [first, setFirst] = useState<string | null>(null)
  const [mismatch, setMismatch] = useState(false)

  async function enter(pin: string): Promise<void> {
    if (pin === first) await onChosen(pin)
    setMismatch(first !== null && pin !== first)
    setFirst(first === null ? pin : null)
  }

  const title = t(first === null ? 'lock.enterNew' : 'lock.enterAgain')
  return <PinPad title={title} problem={mismatch ? t('lock.mismatch') : null} onEntered={enter} />
}
