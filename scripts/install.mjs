// @ts-check
// Plain JavaScript on Node's own modules, because it runs before anything is installed.
import { spawnSync } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'

/** A tarball from `npm pack` carries its lockfile under the second name. */
const LOCKFILES = ['package-lock.json', 'npm-shrinkwrap.json']
const INSTALLED = 'node_modules/.package-lock.json'

/** @type {(lockfile: string) => Record<string, { version?: string, optional?: boolean }>} */
const packagesIn = (lockfile) => JSON.parse(readFileSync(lockfile, 'utf8')).packages

/** @type {(lockfile: string | undefined) => boolean} */
function isInstalled(lockfile) {
  if (!lockfile || !existsSync(INSTALLED)) return false
  const installed = packagesIn(INSTALLED)
  return Object.entries(packagesIn(lockfile)).every(
    ([path, { version, optional }]) => path === '' || optional || installed[path]?.version === version,
  )
}

/**
 * Installs the dependencies if they are missing or differ from the lockfile.
 * @returns {void}
 */
export function installIfNeeded() {
  const lockfile = LOCKFILES.find((name) => existsSync(name))
  if (isInstalled(lockfile)) return
  console.error('Installing dependencies…')
  // The shell finds npm.cmd on Windows. npm's output goes to stderr, as stdout belongs to the command that follows.
  const { status } = spawnSync(`npm ${lockfile ? 'ci' : 'install'} --include=dev --no-audit --no-fund`, {
    shell: true,
    stdio: ['ignore', process.stderr, process.stderr],
  })
  if (status !== 0) process.exit(status ?? 1)
}
