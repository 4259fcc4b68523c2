import { NavigationContext } from '@react-navigation/native'
import { useContext, useEffect, useState } from 'react'

import { useBook } from '@/hooks/useBook'
import type { Reader } from '@/services/book'

/** A service function. Its arguments are plain data, compared as JSON. */
type Query<Args extends unknown[], Result> = (db: Reader, ...args: Args) => Promise<Result>

type Answer<Result> = { argsKey: string } & ({ result: Result } | { error: unknown })

function useAnswer<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  args: Args,
  live: boolean,
): { result: Result; isCurrent: boolean } | undefined {
  const book = useBook()
  // Dialogs lie outside the navigator, and are always shown.
  const navigation = useContext(NavigationContext)
  const argsKey = JSON.stringify(args)
  const [answer, setAnswer] = useState<Answer<Result>>()

  useEffect(() => {
    let wanted = true
    let readAt: number
    function read(): void {
      readAt = book.revision()
      book
        .read((db) => query(db, ...args))
        .then(
          (result) => wanted && setAnswer({ argsKey, result }),
          (error: unknown) => wanted && setAnswer({ argsKey, error }),
        )
    }
    function catchUp(): void {
      if (readAt !== book.revision() && (navigation?.isFocused() ?? true)) read()
    }
    read()
    const stops = live ? [book.subscribe(catchUp), navigation?.addListener('focus', catchUp)] : []
    return () => {
      wanted = false
      for (const stop of stops) stop?.()
    }
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `argsKey` stands for `args`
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
  return useAnswer(query, args, true)?.result
}

/** For what a form starts from: read once, and undefined until the answer to these very arguments arrives. */
export function useQueryOnce<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  const answer = useAnswer(query, args, false)
  return answer?.isCurrent ? answer.result : undefined
}
