import fc from 'fast-check'

import { createJsonSplitter } from '@/domain/backup/splitJson'
import { checkBackupFile } from '@/services/backup/check'
import { checked, SAMPLE } from '@/tests/support/backup'
import { aWorker, backupOf } from '@/tests/support/records'

/** A file that gives at most `most` bytes at a time, and counts those read. */
function fileOf(content, most = Infinity) {
  const bytes = Buffer.from(content)
  const file = {
    size: bytes.length,
    bytesRead: 0,
    async readBytes(offset, length) {
      const piece = bytes.subarray(offset, offset + Math.min(length, most))
      file.bytesRead += piece.length
      return new Uint8Array(piece)
    },
  }
  return file
}

function splitInPieces(text, size) {
  const splitter = createJsonSplitter()
  const members = new Map()
  for (let at = 0; at < text.length; at += size) {
    for (const { name, value, items } of splitter.add(text.slice(at, at + size))) {
      members.set(name, items ? [...members.get(name), ...items] : value)
    }
  }
  splitter.end()
  return Object.fromEntries(members)
}

describe('JSON that arrives in pieces', () => {
  const tricky = fc.string({ unit: fc.constantFrom(...'},]["\\{ a'), maxLength: 6 })
  const item = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.record({ note: tricky, second: fc.record({ id: tricky }), n: fc.nat() }),
  )
  const anObject = fc.dictionary(
    tricky.map((name) => `k${name}`),
    fc.oneof(item, fc.array(item)),
    { maxKeys: 4 },
  )
  const aText = fc
    .tuple(anObject, fc.constantFrom(0, 1))
    .map(([object, indent]) => JSON.stringify(object, null, indent))
  const aSize = fc.integer({ min: 1, max: 200 })

  test('is read as JSON.parse reads it, wherever it is cut', () => {
    fc.assert(
      fc.property(aText, aSize, (text, size) => void expect(splitInPieces(text, size)).toEqual(JSON.parse(text))),
      { seed: 14, numRuns: 500 },
    )
  })

  test('is refused when its end is missing', () => {
    fc.assert(
      fc.property(aText, aSize, fc.nat(), (text, size, end) => {
        expect(() => splitInPieces(text.slice(0, end % text.length), size)).toThrow(SyntaxError)
      }),
      { seed: 14, numRuns: 300 },
    )
  })

  test.each([
    '{"a":[1,]}',
    '{"a":[1}}',
    '{"a":[]5}',
    '{"a":[],}',
    '{"a":1]',
    '{"a":[{},,{}]}',
    '{"a":[] "b":[]}',
    '{[]}',
  ])('is refused for %s', (text) => {
    for (const size of [1, 3, 100]) expect(() => splitInPieces(text, size)).toThrow(SyntaxError)
  })
})

test.each([1, 2, 7, 500])(
  'a file read %d bytes at a time is the same backup, and its progress ends at 1',
  async (most) => {
    const progress = []
    const reading = await checkBackupFile(fileOf(`\ufeff${SAMPLE}`, most), (done) => progress.push(done))
    expect(reading).toEqual({ ok: true, backup: checked(SAMPLE) })
    expect(progress).toEqual([...progress].sort((a, b) => a - b))
    expect(progress.at(-1)).toBe(1)
  },
)

test('a large backup opens with its version at the very end', async () => {
  const { schemaVersion, ...rest } = backupOf({
    workers: Array.from({ length: 3000 }, () => aWorker({ name: 'सुनीता' })),
  })
  const { backup } = await checkBackupFile(fileOf(JSON.stringify({ ...rest, schemaVersion })))
  expect(backup.tables.workers).toEqual(rest.workers)
})

test.each([
  ['empty rows', '{"schemaVersion":2,"farms":[', '{},', { cause: 'badValue', table: 'farms', row: 1 }],
  [
    'rows that are numbers',
    '{"schemaVersion":1,"attendance":[',
    '0,',
    { cause: 'badValue', table: 'attendance', row: 1 },
  ],
  ['brackets', '{"schemaVersion":2,"farms":', '[', { cause: 'cutShort' }],
  ['one endless text', '{"schemaVersion":2,"farms":[{"name":"', 'a', { cause: 'cutShort' }],
])('a 90 MB file of %s is refused after its first pieces', async (_, start, filling, fault) => {
  const file = fileOf(Buffer.concat([Buffer.from(start), Buffer.alloc(90_000_000, filling)]))
  expect(await checkBackupFile(file)).toMatchObject({ ok: false, fault })
  expect(file.bytesRead).toBeLessThan(5_000_000)
})
