// The database as the browser stores it: files in the origin's private file system, written by SQLite's worker.
import type { Page } from '@playwright/test'

/** Each file starts with a block that holds the name SQLite knows it by. */
const HEADER_BYTES = 4096
const DEAD = 'The worker is dead'

export async function storedFiles(page: Page): Promise<{ name: string; bytes: Buffer }[]> {
  const urls = await page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite')
    const found: string[] = []
    for await (const handle of folder.values()) {
      const reader = new FileReader()
      reader.readAsDataURL(await (handle as FileSystemFileHandle).getFile())
      await new Promise((resolve) => (reader.onloadend = resolve))
      found.push(reader.result as string)
    }
    return found
  })
  return urls.map((url) => {
    const file = Buffer.from(url.slice(url.indexOf(',') + 1), 'base64')
    return { name: file.toString('utf8', 0, file.indexOf(0)), bytes: file.subarray(HEADER_BYTES) }
  })
}

/**
 * Lets SQLite's worker make this many more writes to its files. After that none lands and it answers nothing, as if
 * the app were killed there. Closing the page alone would let the running statement finish.
 */
export async function killAfterWrites(page: Page, writes: number) {
  const worker = page.workers()[0]
  const died = new Promise<void>((resolve) => page.on('console', (message) => message.text() === DEAD && resolve()))
  await worker.evaluate(
    ({ writes, dead }) => {
      const { prototype } = globalThis.FileSystemSyncAccessHandle
      const { write } = prototype
      globalThis.writesMade = 0
      prototype.write = function (data, options) {
        if (globalThis.writesMade++ < writes) return write.call(this, data, options)
        prototype.write = (lost) => lost.byteLength
        prototype.truncate = globalThis.postMessage = console.error = console.warn = () => {}
        console.log(dead)
        return data.byteLength
      }
    },
    { writes, dead: DEAD },
  )
  return { died, writesMade: (): Promise<number> => worker.evaluate(() => globalThis.writesMade) }
}
