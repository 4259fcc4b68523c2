import { readBackup } from '@/domain/backup/readBackup'
import { backupStatus } from '@/domain/backup/status'
import { locksOnReturn } from '@/domain/lock/lockRules'
import { NO_PREFERENCES } from '@/domain/preferences'
import { checked, SAMPLE } from '@/tests/support/backup'

function changed(change) {
  const file = JSON.parse(SAMPLE)
  change(file)
  return JSON.stringify(file)
}

test.each([
  ['an empty file', '', { cause: 'empty' }],
  ['a blank file', ' \r\n', { cause: 'empty' }],
  ['two files in one', SAMPLE + SAMPLE, { cause: 'cutShort' }],
  ['half a file', SAMPLE.slice(0, 900), { cause: 'cutShort' }],
  ['a PDF', '%PDF-1.7', { cause: 'notOurs' }],
  ['a list', '[]', { cause: 'notOurs' }],
  ['another app’s JSON', '{"schemaVersion":1,"notes":[]}', { cause: 'notOurs' }],
  ['another app’s later version', '{"schemaVersion":7,"transactions":[{"id":1}],"settings":{}}', { cause: 'notOurs' }],
  ['a newer version', changed((file) => (file.schemaVersion = 3)), { cause: 'newer' }],
  ['no settings', changed((file) => delete file.settings), { cause: 'badSettings' }],
  ['a missing table', changed((file) => delete file.animals), { cause: 'missingTable', table: 'animals' }],
  [
    'a fraction of a paisa',
    changed((file) => (file.workerPayments[1].amountPaise = 10.5)),
    { cause: 'badValue', table: 'workerPayments', row: 2, field: 'amountPaise' },
  ],
  [
    'a day that never was',
    changed((file) => (file.attendance[0].date = '2025-02-29')),
    { cause: 'badValue', table: 'attendance', row: 1, field: 'date' },
  ],
  [
    'a crop on another farm',
    changed((file) => (file.transactions[0].farmId = 'hill')),
    { cause: 'badValue', table: 'transactions', row: 1, field: 'farmId' },
  ],
  [
    'a repeated id',
    changed((file) => (file.workerPayments[2].id = 'p1')),
    { cause: 'repeatedId', table: 'workerPayments', row: 3 },
  ],
  [
    'a repeated day',
    changed((file) => (file.attendance[1].date = file.attendance[0].date)),
    { cause: 'repeatedValues', table: 'attendance', row: 2 },
  ],
  [
    'a reference to nothing',
    changed((file) => file.workers.shift()),
    { cause: 'danglingReference', table: 'attendance', row: 1, field: 'workerId' },
  ],
])('%s is refused with its cause', (_, text, fault) => {
  expect(readBackup(text)).toEqual({ ok: false, fault })
})

test('line ends, indentation and the order of keys make no difference', () => {
  const backwards = (_, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value
  const text = JSON.stringify(JSON.parse(SAMPLE), backwards, '\t').replaceAll('\n', '\r\n')
  expect(checked(text)).toEqual(checked(SAMPLE))
})

test.each(['0001-01-01', 'yesterday', 7])('a backup stamped %s opens without its stamp', (stamp) => {
  expect(checked(changed((file) => (file.exportedAt = stamp))).exportedAt).toBeNull()
})

test('future dates do not refuse a backup', () => {
  expect(readBackup(changed((file) => (file.attendance[0].date = '2150-01-01'))).ok).toBe(true)
})

test.each`
  lastBackupAt              | firstChangeAt             | backedUpCount | due
  ${null}                   | ${'2025-06-27T06:00:00Z'} | ${0}          | ${false}
  ${null}                   | ${'2025-06-26T06:00:00Z'} | ${0}          | ${true}
  ${'2025-06-26T19:00:00Z'} | ${'2025-01-01T06:00:00Z'} | ${4}          | ${false}
  ${'2025-06-26T06:00:00Z'} | ${'2025-01-01T06:00:00Z'} | ${4}          | ${true}
  ${'2025-01-26T06:00:00Z'} | ${'2025-01-01T06:00:00Z'} | ${5}          | ${false}
  ${'2026-07-10T06:00:00Z'} | ${'2025-01-01T06:00:00Z'} | ${4}          | ${true}
`('on 10 July, with $backedUpCount of 5 changes backed up at $lastBackupAt, due is $due', ({ due, ...some }) => {
  expect(backupStatus({ ...NO_PREFERENCES, changeCount: 5, ...some }, '2025-07-10').due).toBe(due)
})

test.each`
  wall   | steady | locks
  ${299} | ${299} | ${false}
  ${300} | ${0}   | ${true}
  ${10}  | ${300} | ${true}
  ${10}  | ${120} | ${true}
  ${-60} | ${0}   | ${true}
  ${9}   | ${10}  | ${false}
`('$wall s away by the wall clock and $steady s by the steady one: locks is $locks', ({ wall, steady, locks }) => {
  expect(locksOnReturn({ wall: 0, steady: 0 }, { wall: wall * 1000, steady: steady * 1000 })).toBe(locks)
})
