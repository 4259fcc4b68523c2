// Reads and taps the attendance sheet in screen tests.
import { screen, tap } from './app'
import { TODAY } from './records'

export const row = (id) => screen.getByTestId(`mark-${id}`)
export const mark = (id, status) => tap(status, row(id))

const words = (...parts) => parts.filter(Boolean).join(' ')
const workWords = ({ categoryId, cropCycleId, ratePaise }) => words(categoryId, cropCycleId, ratePaise / 100)

/** A day's saved rows, as `worker status category crop wage`, and `+ category crop wage` for a second work. */
export async function saved(disk, date = TODAY) {
  return (await disk.rows('attendance'))
    .filter((day) => day.date === date)
    .map((day) =>
      words(
        day.workerId,
        day.status,
        day.status !== 'absent' && workWords(day),
        day.second && `+ ${workWords(day.second)}`,
      ),
    )
    .sort()
}

/** A day's saved adjustments, as `worker category part quantity unit ₹amount`. */
export async function savedPieces(disk, date = TODAY) {
  return (await disk.rows('workerAdjustments', 'position'))
    .filter((one) => one.date === date)
    .map((one) =>
      words(one.workerId, one.categoryId, one.gangPart, one.quantity, one.unit, `₹${one.amountPaise / 100}`),
    )
}
