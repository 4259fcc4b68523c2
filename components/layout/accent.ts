import { createContext, useContext } from 'react'

import type { Accent } from '@/constants/tokens'

/** A screen's own colour, which its buttons, chips and selectors take. */
export const AccentContext = createContext<Accent>('green')

export const useAccent = (): Accent => useContext(AccentContext)

/** Dialogs lie outside the navigator, and take their colour from here. */
export const shownScreen: { accent: Accent } = { accent: 'green' }
