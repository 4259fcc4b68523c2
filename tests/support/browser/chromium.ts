import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test'

export const HOST = '127.0.0.1'
export const SCREEN = { width: 360, height: 640 }

/** A small, cheap Android phone in India. */
export const PHONE = {
  viewport: SCREEN,
  deviceScaleFactor: 2,
  isMobile: true,
  hasTouch: true,
  locale: 'en-IN',
  timezoneId: 'Asia/Kolkata',
} satisfies BrowserContextOptions

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe']

function findChromium(): string {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter)
  const onPath = PROGRAMS.flatMap((program) => folders.map((folder) => join(folder, program))).find(existsSync)
  const path = process.env.CHROMIUM_PATH ?? onPath
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to Chromium or Chrome.')
  return path
}

export function launchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      // Blocks every other host without intercepting requests, which would slow what the benchmark times.
      '--no-proxy-server',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
    ],
  }
}
