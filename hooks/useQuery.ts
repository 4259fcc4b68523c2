import { NavigationContext } from '@react-navigation/native'
import noop from 'lodash/noop'
import { startTransition, useContext, useEffect, useState } from 'react'

import { forgetCovered, noteCovered, unlessSaving, type Reread } from '@/hooks/handOver'
import { answerTo, askingOf, isSameAsking, keptAnswer, type Asking, type Query } from '@/hooks/keptAnswers'
import { useBook } from '@/hooks/useBook'
import { useStableCallback } from '@/hooks/useStableCallback'
import type { Book } from '@/services/book'

/** `isCurrent` is false while the result is still that of earlier arguments. */
type Answered<Result> = { result: Result; isCurrent: boolean } | undefined

/** A `long` query is as `live`, but no save waits for it. */
type Kind = 'once' | 'live' | 'long'

/** `run` follows from `query` and `args` alone. */
function useAnswer<Result>(
  query: object,
  args: unknown[],
  kind: Kind,
  run: (read: Book['read']) => Promise<Result>,
): Answered<Result> {
  const book = useBook()
  // Dialogs lie outside the navigator, and are always shown.
  const navigation = useContext(NavigationContext)
  const argsKey = JSON.stringify(args)
  const [answer, setAnswer] = useState(() => keptAnswer<Result>(book, askingOf(book, query, argsKey)))
  const latest = useStableCallback(() => ({ answer, run }))

  useEffect(() => {
    const { answer: shown, run: runQuery } = latest()
    let wanted: Asking | undefined = shown
    let isOver = false
    const isShown = (): boolean => navigation?.isFocused() ?? true

    const reread: Reread = async () => {
      const asking = askingOf(book, query, argsKey)
      if (isSameAsking(wanted, asking)) return noop
      wanted = asking
      const isWanted = (): boolean => !isOver && wanted === asking
      // A long run that nobody waits for any longer stops at its next read.
      const fresh = await answerTo(book, asking, () =>
        runQuery((step) => (isWanted() ? book.read(step) : new Promise(noop))),
      )
      return () => isWanted() && setAnswer(fresh)
    }
    // A screen that is built ahead, out of sight, is drawn in slices so that it never holds up a tap.
    const read = (): void => void reread().then((show) => (isShown() ? show() : startTransition(show)))
    const catchUp = (): void => unlessSaving(navigation, () => !isOver && isShown() && read())
    const cover = (): void => navigation && (kind === 'live' ? noteCovered(navigation, reread) : undefined)
    const uncover = (): void => navigation && forgetCovered(navigation, reread)

    read()
    const stops =
      kind === 'once'
        ? []
        : [
            book.subscribe(catchUp),
            navigation?.addListener('focus', catchUp),
            navigation?.addListener('focus', uncover),
            navigation?.addListener('blur', cover),
          ]
    return () => {
      isOver = true
      uncover()
      for (const stop of stops) stop?.()
    }
  }, [book, navigation, query, argsKey, kind, latest])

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
  return useAnswer(query, args, 'live', (read) => read((db) => query(db, ...args)))?.result
}

/** For what a form starts from: read once, and undefined until the answer to these very arguments arrives. */
export function useQueryOnce<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  const answer = useAnswer(query, args, 'once', (read) => read((db) => query(db, ...args)))
  return answer?.isCurrent ? answer.result : undefined
}

/** As `useQuery`, for work that no save waits for. It may read in several turns of the book's queue. */
export function useLongQuery<Args extends unknown[], Result>(
  query: (read: Book['read'], ...args: Args) => Promise<Result>,
  ...args: Args
): Answered<Result> {
  return useAnswer(query, args, 'long', (read) => query(read, ...args))
}
