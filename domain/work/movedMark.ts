import { sameData } from '@/domain/sameData'
import { withCrew, type Crew } from '@/domain/work/crews'
import { hasWorked, type Mark, type Task } from '@/domain/work/marks'
import { hasHeads } from '@/domain/work/pieceWork'

/** The parts of a line that are paid as either crew is. Hours or bags are never taken for kilos. */
function movableParts(mark: Mark, from: Crew, to: Crew): Task[] {
  const pieces = mark.pieces.filter(({ isRemoved }) => !isRemoved)
  if (to.unit === null) return [...(hasWorked(mark) ? [mark] : []), ...pieces.filter(hasHeads)]
  return pieces.filter(({ lines }) => lines.some(({ unit }) => unit !== null && [from.unit, to.unit].includes(unit)))
}

/**
 * Moves a line along with a `change` that turns one crew into another. Of a line with several works, only the one
 * that it did with that crew moves, or else its first.
 */
export function movedMark(mark: Mark, change: Partial<Crew>, from: Crew, to: Crew): Mark {
  const parts = movableParts(mark, from, to)
  const own = parts.filter(({ categoryId }) => categoryId === from.categoryId)
  const moving = own.length > 0 ? own : parts.slice(0, 1)
  const whole = withCrew(mark, change, to)
  const pieces = mark.pieces.map((piece, index) => (moving.includes(piece) && whole.pieces[index]) || piece)
  const moved = { ...(moving.includes(mark) ? whole : mark), pieces }
  return sameData(moved, mark) ? mark : moved
}
