import {
  NavigationContext,
  NavigationRouteContext,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native'
import { useContext, useEffect, useState } from 'react'

import { useBook } from '@/hooks/useBook'
import type { Reader } from '@/services/book'

/** A service function. Its arguments are plain data, compared as JSON. */
type Query<Args extends unknown[], Result> = (db: Reader, ...args: Args) => Promise<Result>

type Answer<Result> = { argsKey: string } & ({ result: Result } | { error: unknown })

/** In view, or what going back would show. A form's save is then already on that screen when the form closes. */
function isInReach(navigation: NavigationProp<ParamListBase>, routeKey: string): boolean {
  const { routes, index } = navigation.getState()
  const stack = navigation.getParent()
  // The tabs lie at the bottom of the stack.
  if (stack) return routes[index]?.key === routeKey && stack.getState().index <= 1
  return routes.slice(-2).some(({ key }) => key === routeKey)
}

const rereads = { running: 0, answers: [] as (() => void)[] }

/** Hands over the answers that one write calls for all at once, so that they cost one redraw and always agree. */
async function answerTogether(reread: Promise<() => void>): Promise<void> {
  rereads.running += 1
  rereads.answers.push(await reread)
  rereads.running -= 1
  if (rereads.running === 0) for (const answer of rereads.answers.splice(0)) answer()
}

function useAnswer<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  args: Args,
  live: boolean,
): { result: Result; isCurrent: boolean } | undefined {
  const book = useBook()
  const navigation = useContext(NavigationContext)
  const routeKey = useContext(NavigationRouteContext)?.key
  const argsKey = JSON.stringify(args)
  const [answer, setAnswer] = useState<Answer<Result>>()

  useEffect(() => {
    let wanted = true
    let askedAt: number | undefined
    function refresh(): void {
      if (askedAt === book.revision()) return
      const isFirst = askedAt === undefined
      if (!isFirst && navigation && routeKey && !isInReach(navigation, routeKey)) return
      askedAt = book.revision()
      const reading = book
        .read((db) => query(db, ...args), query.name)
        .then(
          (result) => () => wanted && setAnswer({ argsKey, result }),
          (error: unknown) => () => wanted && setAnswer({ argsKey, error }),
        )
      void (isFirst ? reading.then((answer) => answer()) : answerTogether(reading))
    }
    refresh()
    const stops = live ? [book.subscribe(refresh), navigation?.addListener('focus', refresh)] : []
    return () => {
      wanted = false
      for (const stop of stops) stop?.()
    }
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `argsKey` stands for `args`
  }, [book, navigation, routeKey, query, argsKey, live])

  // The screen's error boundary shows it, with Retry.
  if (answer && 'error' in answer) throw answer.error
  return answer && { result: answer.result, isCurrent: answer.argsKey === argsKey }
}

/**
 * Reads again after each write while the screen is in reach, and otherwise catches up when it is shown.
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
