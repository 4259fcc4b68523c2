// In a browser expo-sqlite keeps the database and its journal in a pool of files, which it makes only when it finds none.
const POOL = { folder: 'expo-sqlite', files: 6 }

/**
 * A reload during the very first start can leave the pool short for good. This adds the missing files, which the library
 * takes in when it next starts, and loads the page again. Call it once opening has ended, so that the pool is not in the making.
 */
export async function mendDatabaseFiles(): Promise<void> {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL.folder)
  const names: string[] = []
  for await (const name of folder.keys()) names.push(name)
  if (names.length >= POOL.files) return
  for (let made = names.length; made < POOL.files; made += 1)
    await folder.getFileHandle(crypto.randomUUID(), { create: true })
  window.location.reload()
}
