// @ts-check
// The commands behind package.json's scripts. They need no shell, so they work alike on every system.
import { spawnSync } from 'node:child_process'
import { copyFileSync, existsSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs'
import { join } from 'node:path'

import { installIfNeeded } from './install.mjs'
import { reportSize } from './size.mjs'

const ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
const WEB_BUILD = 'dist/index.html'
const PHONE_BUILD = 'out/phones'
const NOT_BUNDLED = /^(\..*|node_modules|dist|out|android|ios|tests|bench|scripts|docs|.*\.md|playwright\.config\.ts)$/

/**
 * Runs a package's program, and ends this process if it fails.
 * @type {(packageName: string, program: string, args: string[]) => void}
 */
function run(packageName, program, args) {
  const folder = join('node_modules', packageName)
  const { bin } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'))
  const file = join(folder, typeof bin === 'string' ? bin : bin[program])
  const { status } = spawnSync(process.execPath, [file, ...args], { stdio: 'inherit', env: ENVIRONMENT })
  if (status !== 0) process.exit(status ?? 1)
}

/** @type {(path: string) => number} */
function lastChange(path) {
  const stats = statSync(path)
  const inside = stats.isDirectory() ? readdirSync(path).map((name) => lastChange(join(path, name))) : []
  return Math.max(stats.mtimeMs, ...inside)
}

/** @type {(args?: string[]) => void} */
const buildWeb = (args = []) => run('expo', 'expo', ['export', '--platform', 'web', '--output-dir', 'dist', ...args])

/** @type {() => void} */
function buildWebIfStale() {
  const sources = readdirSync('.').filter((name) => !NOT_BUNDLED.test(name))
  if (!existsSync(WEB_BUILD) || Math.max(...sources.map(lastChange)) > lastChange(WEB_BUILD)) buildWeb()
}

/** @type {Record<string, (args: string[]) => void>} */
const TASKS = {
  start: (args) => run('expo', 'expo', ['start', ...args]),
  test: (args) => {
    run('prettier', 'prettier', ['--check', '.'])
    run('eslint', 'eslint', ['--max-warnings', '0', '.'])
    run('typescript', 'tsc', [])
    run('jest', 'jest', args)
  },
  'test:browser': (args) => {
    buildWebIfStale()
    run('@playwright/test', 'playwright', ['test', ...args])
  },
  'build:web': buildWeb,
  'build:phones': (args) => {
    // The Hermes compiler has no build for Linux on Arm.
    const bytecode = process.platform === 'linux' && process.arch.startsWith('arm') ? ['--no-bytecode'] : []
    const platforms = ['--platform', 'android', '--platform', 'ios']
    run('expo', 'expo', ['export', ...platforms, '--output-dir', PHONE_BUILD, '--source-maps', ...bytecode, ...args])
    reportSize(PHONE_BUILD)
  },
  bench: (args) => {
    buildWebIfStale()
    run('tsx', 'tsx', ['bench/main.ts', ...args])
  },
  screenshots: (args) => {
    buildWebIfStale()
    run('tsx', 'tsx', ['scripts/screenshots/main.ts', ...args])
  },
  'screenshots:docs': () => {
    buildWebIfStale()
    run('tsx', 'tsx', ['scripts/guide-pictures/main.ts'])
  },
  format: () => run('prettier', 'prettier', ['--write', '--log-level', 'warn', '.']),
  icons: () => run('tsx', 'tsx', ['scripts/draw-icons.ts']),
  inspect: (args) => run('tsx', 'tsx', ['scripts/inspect.ts', ...args]),
}

/**
 * `npm pack` drops package-lock.json but keeps npm-shrinkwrap.json, so the tarball installs the tested versions.
 * @type {Record<string, () => void>}
 */
const PACKING = {
  prepack: () => existsSync('package-lock.json') && copyFileSync('package-lock.json', 'npm-shrinkwrap.json'),
  postpack: () => existsSync('package-lock.json') && rmSync('npm-shrinkwrap.json'),
}

const [name = '', ...args] = process.argv.slice(2)
const task = TASKS[name] ?? PACKING[name]
if (!task) throw new Error(`No such task: ${name}`)
if (name in TASKS) installIfNeeded()
task(args)
