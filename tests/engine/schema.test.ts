import { SCHEMA, TABLES } from '@/domain/schema/tables'
import { openTestBook } from '@/tests/support/book'

let all

beforeAll(async () => {
  all = (await openTestBook()).disk.memory.all
})

describe.each(TABLES)('the definition of %s matches the migrated database', (table) => {
  const { fields, rules, references, unique, storedByUnique } = SCHEMA[table]

  test('in its columns', async () => {
    const columns = await all('SELECT name, "notnull" AS required FROM pragma_table_info(?)', [table])
    expect(columns.map(({ name }) => name).sort()).toEqual([...fields, ...(storedByUnique ? [] : ['position'])].sort())
    const mayBeNull = fields.filter((field) => rules[field](null, { from: 'backup' }) === null)
    expect(columns.filter(({ name, required }) => required && mayBeNull.includes(name))).toEqual([])
  })

  test('in its foreign keys', async () => {
    const keys = await all(
      `SELECT "table" || ': ' || group_concat("from" || '=' || "to") AS key FROM pragma_foreign_key_list(?) GROUP BY id`,
      [table],
    )
    // A foreign key cannot lie inside JSON, nor allow a built-in id that has no row.
    const defined = references
      .filter(({ path, builtIn }) => path.length === 1 && !builtIn)
      .map(({ path, target, shares }) => `${target.name}: ${path[0]}=id${shares ? `,${shares}=${shares}` : ''}`)
    expect(keys.map(({ key }) => key).sort()).toEqual(defined.sort())
  })

  test('in what is unique, and in never giving a position twice', async () => {
    const indexes = await all(
      `SELECT (SELECT group_concat(name) FROM pragma_index_info(list.name)) AS key
       FROM pragma_index_list(?) AS list WHERE "unique"`,
      [table],
    )
    const keys = indexes.map(({ key }) => key).filter((key) => !key.startsWith('id,'))
    expect(keys.sort()).toEqual(['id', ...(unique ? [unique.join()] : [])].sort())
    const [{ sql }] = await all('SELECT sql FROM sqlite_schema WHERE name = ?', [table])
    expect(sql.includes('AUTOINCREMENT')).toBe(!storedByUnique)
  })
})
