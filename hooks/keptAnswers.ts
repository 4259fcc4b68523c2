// A screen that opens on an answer that is kept here is drawn once, with no blank frame first.
import type { Book, Reader } from '@/services/book'

/** A service function. Its arguments are plain data, compared as JSON. */
export type Query<Args extends unknown[], Result> = (db: Reader, ...args: Args) => Promise<Result>

export interface Asking {
  query: object
  argsKey: string
  /** The book's, when the query was asked. */
  revision: number
}

type Answer<Result> = Asking & ({ result: Result } | { error: unknown })

export const askingOf = (book: Book, query: object, argsKey: string): Asking => ({
  query,
  argsKey,
  revision: book.revision(),
})

export const isSameAsking = (a: Asking | undefined, b: Asking): boolean =>
  a?.query === b.query && a.argsKey === b.argsKey && a.revision === b.revision

interface Shelf {
  revision: number
  /** Each query's latest answer. */
  answers: Map<object, Answer<unknown>>
  /** Each query's latest reading ahead, which a screen joins and does not repeat. */
  ahead: Map<object, Asking & { done: Promise<unknown> }>
}

/** All that is on a shelf goes when the book is written. */
const shelves = new WeakMap<Book, Shelf>()

function shelfOf(book: Book): Shelf {
  const revision = book.revision()
  const kept = shelves.get(book)
  if (kept?.revision === revision) return kept
  const shelf: Shelf = { revision, answers: new Map(), ahead: new Map() }
  shelves.set(book, shelf)
  return shelf
}

export function keptAnswer<Result>(book: Book, asking: Asking): Answer<Result> | undefined {
  const kept = shelfOf(book).answers.get(asking.query)
  return isSameAsking(kept, asking) ? (kept as Answer<Result>) : undefined
}

/** Gives the kept answer, or else runs the query and keeps its result. A failure is an answer too, but is not kept. */
export async function answerTo<Result>(
  book: Book,
  asking: Asking,
  run: () => Promise<Result>,
): Promise<Answer<Result>> {
  const ahead = shelfOf(book).ahead.get(asking.query)
  if (isSameAsking(ahead, asking)) await ahead?.done
  try {
    const answer = keptAnswer<Result>(book, asking) ?? { ...asking, result: await run() }
    shelfOf(book).answers.set(asking.query, answer)
    return answer
  } catch (error) {
    return { ...asking, error }
  }
}

/** Answers a query that a screen is likely to ask soon. If it fails, that screen asks again and shows why. */
export function readAhead<Args extends unknown[]>(book: Book, query: Query<Args, unknown>, ...args: Args): void {
  const asking = askingOf(book, query, JSON.stringify(args))
  const done = answerTo(book, asking, () => book.read((db) => query(db, ...args)))
  shelfOf(book).ahead.set(query, { ...asking, done })
}
