import { NavigationContext } from '@react-navigation/native'
import { useContext, useEffect, useState } from 'react'

import { useBook } from '@/hooks/useBook'
import type { Book, Reader } from '@/services/book'

/** A service function. Its arguments are plain data, compared as JSON. */
type Query<Args extends unknown[], Result> = (db: Reader, ...args: Args) => Promise<Result>

type Answer<Result> = { argsKey: string } & ({ result: Result } | { error: unknown })

/** `isCurrent` is false while the result is still that of earlier arguments. */
type Answered<Result> = { result: Result; isCurrent: boolean } | undefined

/** `run` follows from `query` and `args` alone. */
function useAnswer<Result>(
  query: object,
  args: unknown[],
  live: boolean,
  run: (read: Book['read']) => Promise<Result>,
): Answered<Result> {
  const book = useBook()
  // Dialogs lie outside the navigator, and are always shown.
  const navigation = useContext(NavigationContext)
  const argsKey = JSON.stringify(args)
  const [answer, setAnswer] = useState<Answer<Result>>()

  useEffect(() => {
    let latestRun = 0
    let readAt: number
    function read(): void {
      readAt = book.revision()
      const thisRun = ++latestRun
      const isWanted = (): boolean => thisRun === latestRun
      // A run that nobody waits for any longer stops at its next read.
      run((step) => (isWanted() ? book.read(step) : new Promise(() => undefined))).then(
        (result) => isWanted() && setAnswer({ argsKey, result }),
        (error: unknown) => isWanted() && setAnswer({ argsKey, error }),
      )
    }
    function catchUp(): void {
      if (readAt !== book.revision() && (navigation?.isFocused() ?? true)) read()
    }
    read()
    const stops = live ? [book.subscribe(catchUp), navigation?.addListener('focus', catchUp)] : []
    return () => {
      latestRun += 1
      for (const stop of stops) stop?.()
    }
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `query` and `argsKey` stand for `run`
  }, [book, navigation, query, argsKey, live])

  // The screen's error boundary shows it, with Retry.
  if (answer && 'error' in answer) throw answer.error
  return answer && { result: answer.result, isCurrent: answer.argsKey === argsKey }
}

/**
 * Reads again whenever the screen is shown and the book has been written since it last read.
 * Undefined until the first answer; after the arguments change, the last answer stays until the next arrives.
 */
export function useQuery<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  return useAnswer(query, args, true, (read) => read((db) => query(db, ...args)))?.result
}

/** For what a form starts from: read once, and undefined until the answer to these very arguments arrives. */
export function useQueryOnce<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  const answer = useAnswer(query, args, false, (read) => read((db) => query(db, ...args)))
  return answer?.isCurrent ? answer.result : undefined
}

/** As `useQuery`, for work that is too long for one turn in the book's queue, and so reads in several. */
export function useLongQuery<Args extends unknown[], Result>(
  query: (read: Book['read'], ...args: Args) => Promise<Result>,
  ...args: Args
): Answered<Result> {
  return useAnswer(query, args, true, (read) => query(read, ...args))
}
