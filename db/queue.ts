type Queue = <Result>(name: string, job: () => Promise<Result>) => Promise<Result>

/** The benchmark sets this to have each job's time recorded. */
const tracing = globalThis as { traceQueries?: boolean }

async function traced<Result>(name: string, job: () => Promise<Result>): Promise<Result> {
  if (!tracing.traceQueries) return job()
  const start = performance.now()
  try {
    return await job()
  } finally {
    performance.measure(`db:${name}`, { start })
  }
}

/** Runs one job at a time, in order, so that a query never sees half of a write or joins its transaction. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve()
  return (name, job) => {
    const result = last.then(() => traced(name, job))
    last = result.catch(() => undefined)
    return result
  }
}
