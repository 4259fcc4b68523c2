import { asNamed, selectAsJson } from '@/db/engine/selectAsJson'
import { createDisk } from '@/tests/support/book'

async function connect() {
  const { memory } = await createDisk()
  const all = jest.fn(memory.all)
  return { all, select: (sql, values?) => selectAsJson({ all }, asNamed(['n']), sql, values) }
}

test('queries asked side by side share a statement, and each gets its own values and rows in order', async () => {
  const { all, select } = await connect()
  const answers = await Promise.all([
    select('SELECT ? + ? AS n', [1, 2]),
    select('SELECT ? AS n WHERE false', [4]),
    select('SELECT ?2 * ?2 - ?1 AS n', [5, 6]),
    select('SELECT value AS n FROM json_each(?) ORDER BY n DESC', ['[7, 9, 8]']),
  ])
  expect(answers).toEqual([[{ n: 3 }], [], [{ n: 31 }], [{ n: 9 }, { n: 8 }, { n: 7 }]])
  expect(all).toHaveBeenCalledTimes(1)
})

test('more queries than one statement can hold are all answered', async () => {
  const { select } = await connect()
  const numbers = Array.from({ length: 600 }, (_, n) => n)
  expect(await Promise.all(numbers.map((n) => select('SELECT ? AS n', [n])))).toEqual(numbers.map((n) => [{ n }]))
})

test('a failure reaches every query of its statement, and none that comes later', async () => {
  const { select } = await connect()
  const outcomes = await Promise.allSettled([select('SELECT 1 AS n'), select('SELECT n FROM nowhere')])
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected'])
  expect(await select('SELECT 1 AS n')).toEqual([{ n: 1 }])
})
