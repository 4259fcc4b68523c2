/** What can be told of an error without telling anything of the farmer's book. */
interface ErrorTrace {
  /** The error's class, its code, and the known phrase in its message. */
  kind: string
  /** The innermost calls, each as a function's name and its place in the bundle. */
  calls: string[]
}

// A message may quote a name, a note, an amount or a file's name, so only these phrases are ever taken from one.
const KNOWN_PHRASES = [
  'database or disk is full',
  'database is locked',
  'database disk image is malformed',
  'disk I/O error',
  'readonly database',
  'unable to open database',
  'cannot create file',
  'FOREIGN KEY constraint failed',
  'UNIQUE constraint failed',
  'CHECK constraint failed',
  'NOT NULL constraint failed',
  'no such table',
  'no such column',
  'syntax error',
  'already released',
  'No space left',
  'Permission denied',
  'out of memory',
  'not ready in time',
  'is not a function',
  'Cannot read propert',
  "doesn't exist",
  'Maximum call stack',
  'Maximum update depth',
  'Not whole paise',
]

const MOST_CALLS = 8
const CLASS_NAME = /^[A-Za-z]*Error$/
const CODE = /^E[A-Z_]+$/
const CALL = /^\s*at (?:async |new )?([\w$.<>]+ )?.*:(\d+:\d+)\)?$/

function callsIn(stack: string, message: string): string[] {
  // A stack begins with the message, whose lines could look like calls.
  const lines = stack.split('\n').filter((line) => !message.includes(line.trim()))
  const calls = lines.flatMap((line) => {
    const [, name = '', place] = CALL.exec(line) ?? []
    return place ? [`${name}${place}`] : []
  })
  return calls.slice(0, MOST_CALLS)
}

export function errorTrace(thrown: unknown): ErrorTrace {
  const { name, code, message, stack, cause } = Object(thrown) as Record<string, unknown>
  const text = typeof message === 'string' ? message : ''
  const kind = [
    typeof name === 'string' && CLASS_NAME.test(name) ? name : typeof thrown,
    typeof code === 'string' && CODE.test(code) && code,
    KNOWN_PHRASES.find((phrase) => text.toLowerCase().includes(phrase.toLowerCase())),
    cause instanceof Error && cause !== thrown && errorTrace(cause).kind,
  ]
  return { kind: kind.filter(Boolean).join(': '), calls: typeof stack === 'string' ? callsIn(stack, text) : [] }
}
