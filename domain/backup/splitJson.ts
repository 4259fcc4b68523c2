/** A member of the object, or some more items of one that is an array. An array first comes as an empty `value`. */
type JsonPart = { name: string; value: unknown } | { name: string; items: unknown[] }

/** Both calls throw a SyntaxError for text that is not one JSON object. */
interface JsonSplitter {
  add(text: string): JsonPart[]
  end(): void
}

/** No record comes near this, and text that never ends one must not fill the memory. */
const LONGEST_PART = 4_000_000

const STRING = /"[^"\\]*(?:\\.[^"\\]*)*"/.source
const BETWEEN_STRINGS = /[^"[\]{}]*/.source
/** Nearly every record is one, and is passed over in one step. */
const FLAT_OBJECT = `\\{${BETWEEN_STRINGS}(?:${STRING}${BETWEEN_STRINGS}){0,64}\\}`
// A quote alone starts a string that goes on in the next piece.
const TOKEN = `${FLAT_OBJECT}|${STRING}|["[\\]{},]`

// The text is cut just before a comma. These stand for what came before it, so that the rest is JSON again.
const EARLIER_MEMBERS = '{"":null'
const EARLIER_ITEMS = '[null'

/**
 * Reads one JSON object that arrives in pieces, without ever holding a whole array. It only finds where to cut:
 * `JSON.parse` reads and judges all of the text.
 */
export function createJsonSplitter(): JsonSplitter {
  let pending = ''
  let opening: string | null = null
  let array: string | null = null
  let isClosed = false

  function members(text: string): { name: string; value: unknown }[] {
    const parsed: object = JSON.parse(opening + text)
    opening = EARLIER_MEMBERS
    return Object.entries(parsed).flatMap(([name, value]) => (name === '' ? [] : { name, value }))
  }

  function items(name: string, text: string): JsonPart {
    const parsed: unknown[] = JSON.parse(opening + text)
    if (opening === EARLIER_ITEMS) parsed.shift()
    opening = EARLIER_ITEMS
    return { name, items: parsed }
  }

  /** In the middle of a long array, the last `},` nearly always ends an item, and parsing up to it proves that. */
  function guessedItems(): JsonPart[] {
    const end = pending.lastIndexOf('},') + 1
    if (array === null || end === 0) return []
    try {
      const part = items(array, `${pending.slice(0, end)}]`)
      pending = pending.slice(end)
      return [part]
    } catch {
      return []
    }
  }

  function scannedParts(): JsonPart[] {
    const parts: JsonPart[] = []
    const tokens = new RegExp(TOKEN, 'g')
    let [start, depth, lastComma] = [0, 0, 0]
    for (let found; !isClosed && (found = tokens.exec(pending)) && found[0] !== '"';) {
      const [token, at] = [found[0], found.index]
      const closes = token === ']' || token === '}'
      if (token === '[' && depth === 0 && array === null) {
        const opened = members(`${pending.slice(start, at)}[]}`)
        parts.push(...opened)
        ;[array, opening, start] = [opened[0]?.name ?? '', '[', at + 1]
      } else if (token === '[' || token === '{') {
        depth += 1
      } else if (depth > 0) {
        if (closes) depth -= 1
      } else if (array !== null && closes) {
        parts.push(items(array, pending.slice(start, at + 1)))
        ;[array, opening, start] = [null, EARLIER_MEMBERS, at + 1]
      } else if (closes) {
        parts.push(...members(pending.slice(start, at + 1)))
        ;[isClosed, start] = [true, at + 1]
      } else if (token === ',' && array === null) {
        parts.push(...members(`${pending.slice(start, at)}}`))
        start = at
      } else if (token === ',') {
        lastComma = at
      }
    }
    if (array !== null && lastComma > start) {
      parts.push(items(array, `${pending.slice(start, lastComma)}]`))
      start = lastComma
    }
    pending = pending.slice(start)
    return parts
  }

  return {
    add(text) {
      pending += text
      if (opening === null) {
        pending = pending.trimStart()
        if (pending === '') return []
        if (!pending.startsWith('{')) throw new SyntaxError('Not an object')
        ;[opening, pending] = ['{', pending.slice(1)]
      }
      const parts = [...guessedItems(), ...scannedParts()]
      if (isClosed && pending.trim() !== '') throw new SyntaxError('Text after the object')
      if (pending.length > LONGEST_PART) throw new SyntaxError('A value without an end')
      return parts
    },
    end() {
      if (!isClosed) throw new SyntaxError('The object has no end')
    },
  }
}
