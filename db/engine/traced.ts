/** The benchmark sets this to have each job's time recorded. */
const tracing = globalThis as { traceQueries?: boolean }

export async function traced<Result>(name: string, job: () => Promise<Result>): Promise<Result> {
  if (!tracing.traceQueries) return job()
  const start = performance.now()
  try {
    return await job()
  } finally {
    performance.measure(`db:${name}`, { start })
  }
}
