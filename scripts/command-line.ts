import { readdirSync } from 'node:fs'
import { createRequire } from 'node:module'
import { basename, resolve } from 'node:path'

/** The choices that a comma-separated option names, or all of them if it is absent. */
export function chosen<Choice extends string>(
  option: string,
  value: string | undefined,
  all: readonly Choice[],
): Choice[] {
  const names = value?.split(',') ?? all
  const unknown = names.find((name) => !all.includes(name as Choice))
  if (unknown !== undefined) throw new Error(`--${option} takes ${all.join(', ')}, not "${unknown}".`)
  return all.filter((choice) => names.includes(choice))
}

export function wholeNumber(option: string, value: string): number {
  if (!/^[1-9]\d*$/.test(value)) throw new Error(`--${option} takes a whole number above 0, not "${value}".`)
  return Number(value)
}

/** Loads a folder that has one file for each feature, or the files that `--only` names. */
export function loadFeatures<Exports>(folder: string, only: string | undefined): (Exports & { name: string })[] {
  const load = createRequire(resolve('package.json'))
  const names = readdirSync(folder).map((file) => basename(file, '.ts'))
  return chosen('only', only, names).map((name) => ({ ...load(resolve(folder, `${name}.ts`)), name }))
}

export const messageOf = (error: unknown): string => (error instanceof Error ? error.message : String(error))

/** Runs a command that answers with what went wrong, and fails if anything did. */
export function runCommand(command: () => Promise<string[]>): void {
  void command()
    .catch((error: unknown) => [messageOf(error)])
    .then((problems) => {
      for (const problem of problems) console.error(`✗ ${problem}`)
      process.exitCode = problems.length > 0 ? 1 : 0
    })
}
