type Queue = <Result>(job: () => Promise<Result>) => Promise<Result>

/** Runs one job at a time, in order, so that a query never sees half of a write or joins its transaction. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve()
  return (job) => {
    const result = last.then(job)
    last = result.catch(() => undefined)
    return result
  }
}
