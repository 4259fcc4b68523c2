// Steps through the workers' screens that the ledger's tests share.
import { fireEvent } from '@testing-library/react-native'

import { pickDay, screen, seeIn, tap, type, wait, within } from './app'

export async function addWorker(name: string, fields: Record<string, string>, kind = 'Daily wage') {
  await tap('Workers')
  await tap('Add worker')
  await tap(kind)
  await type('Name', name)
  for (const [label, text] of Object.entries(fields)) await type(label, text)
  await tap('Save')
}

/** From the Workers tab and back to it, for a book with one daily worker. */
export async function markDays(work: string, statuses: Record<string, string>) {
  for (const [day, status] of Object.entries(statuses)) {
    await tap('Attendance')
    await pickDay('Attendance', day)
    await tap(work)
    await tap(status)
    await tap('Save')
    if (screen.queryByTestId('sheet-date')) await tap('Back')
  }
}

export async function openLedger(name: string) {
  await tap('Workers')
  await tap(new RegExp(name))
  await seeIn('ledger', name)
}

/** Writes an adjustment of a plain amount from the ledger. */
export async function addOther(kind: string, amount: string) {
  await tap('Other entry')
  await tap(new RegExp(`^${kind}`))
  await type('Amount', amount)
  await tap('Save')
}

export async function seeAccount({ balance, earned, paid }: Record<'balance' | 'earned' | 'paid', string>) {
  await seeIn('balance', balance.replace(' ₹', '₹'))
  await seeIn('earned', `Earned, all time${earned}`)
  await seeIn('paid', `Paid, all time${paid}`)
}

/** The lines from the top, each as its texts. The list is given a screen tall enough to draw them all. */
export async function ledgerLines() {
  const list = screen.getByTestId('ledger-lines')
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 360, height: 5000 } } })
  fireEvent(list, 'contentSizeChange', 360, 5000)
  await wait(500)
  return screen.getAllByTestId('ledger-line').map((line) =>
    within(line)
      .getAllByText(/./)
      .map((text) => text.props.children)
      .join(' | ')
      .replace(/\u00a0/g, ' '),
  )
}
