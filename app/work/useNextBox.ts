import { useState } from 'react'
import { Keyboard } from 'react-native'

import type { SheetRow } from '@/domain/work/savedSheet'
import { useStableCallback } from '@/hooks/useStableCallback'

type Box = { focus: () => void }

export interface Boxes {
  /** A line tells of each of its boxes, and gives null when one goes. */
  hold: (workerId: string, index: number, box: Box | null) => void
  /** Moves to the line's next box, else to the first one further down, else puts the keyboard away. */
  next: (workerId: string, index: number) => void
}

/** Lets the keyboard's next key walk down the heads and quantities of the rows that are `shown`. */
export function useNextBox(shown: readonly SheetRow[]): Boxes {
  const rows = useStableCallback(() => shown)
  const [boxes] = useState((): Boxes => {
    const held = new Map<string, (Box | null)[]>()
    return {
      hold(workerId, index, box) {
        const own = held.get(workerId) ?? []
        own[index] = box
        held.set(workerId, own)
      },
      next(workerId, index) {
        const ids = rows().map(({ worker }) => worker.id)
        const below = ids.slice(ids.indexOf(workerId) + 1).flatMap((id) => held.get(id) ?? [])
        const box = [...(held.get(workerId) ?? []).slice(index + 1), ...below].find(Boolean)
        if (box) box.focus()
        else Keyboard.dismiss()
      },
    }
  })
  return boxes
}
