/** A4 in points. A template's `@page` rule must state the same margin, since only iOS takes it as an option. */
export const PAPER = { width: 595, height: 842, margin: 36 } as const
