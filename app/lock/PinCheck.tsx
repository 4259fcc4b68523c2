import { useEffect, useState, type ReactElement } from 'react'

import { useLock } from '@/app/lock/lockState'
import { PinPad } from '@/app/lock/PinPad'
import { logError } from '@/device/errors/errorLog'
import { useTranslate } from '@/hooks/useLanguage'

interface PinCheckProps {
  title: string
  onRight: () => void | Promise<void>
  /** Secure storage failed. */
  onFailure: () => void
}

const TICK_MS = 250

/** Asks for the PIN. The lock, a change and a removal all draw on the same five tries. */
export function PinCheck({ title, onRight, onFailure }: PinCheckProps): ReactElement {
  const t = useTranslate()
  const { keeper } = useLock()
  const [tries, setTries] = useState(0)
  const [seconds, setSeconds] = useState(keeper.secondsToWait)
  const waiting = seconds > 0

  useEffect(() => {
    if (!waiting) return undefined
    const timer = setInterval(() => {
      const left = keeper.secondsToWait()
      setSeconds(left)
      // If this is not stored, the only cost is another wait after a restart.
      if (left === 0) keeper.endWait().catch(() => undefined)
    }, TICK_MS)
    return () => clearInterval(timer)
  }, [keeper, waiting])

  async function judge(pin: string): Promise<void> {
    const verdict = await keeper.attempt(pin).catch((error) => void logError('pin', error))
    setSeconds(keeper.secondsToWait())
    setTries(verdict?.right === false ? verdict.triesLeft : 0)
    if (!verdict) onFailure()
    else if (verdict.right) await onRight()
  }

  const problem = waiting ? t('lock.wait', { seconds }) : tries > 0 ? t('lock.wrong', { tries }) : null
  return <PinPad title={title} problem={problem} waiting={waiting} onEntered={judge} />
}
