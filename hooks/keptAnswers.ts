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

/** Each query's latest answer. All of them go when the book is written. */
const shelves = new WeakMap<Book, { revision: number; answers: Map<object, Answer<unknown>> }>()

function shelfOf(book: Book): Map<object, Answer<unknown>> {
  const revision = book.revision()
  const shelf = shelves.get(book)
  if (shelf?.revision === revision) return shelf.answers
  const answers = new Map<object, Answer<unknown>>()
  shelves.set(book, { revision, answers })
  return answers
}

export function keptAnswer<Result>(book: Book, asking: Asking): Answer<Result> | undefined {
  const kept = shelfOf(book).get(asking.query)
  return isSameAsking(kept, asking) ? (kept as Answer<Result>) : undefined
}

/** Gives the kept answer, or else runs the query and keeps its result. A failure is an answer too, but is not kept. */
export async function answerTo<Result>(
  book: Book,
  asking: Asking,
  run: () => Promise<Result>,
): Promise<Answer<Result>> {
  try {
    const answer = keptAnswer<Result>(book, asking) ?? { ...asking, result: await run() }
    shelfOf(book).set(asking.query, answer)
    return answer
  } catch (error) {
    return { ...asking, error }
  }
}

/** Answers a query that a screen is likely to ask soon. If it fails, that screen asks again and shows why. */
export function readAhead<Args extends unknown[]>(book: Book, query: Query<Args, unknown>, ...args: Args): void {
  void answerTo(book, askingOf(book, query, JSON.stringify(args)), () => book.read((db) => query(db, ...args)))
}
