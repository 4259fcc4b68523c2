// @ts-check
import { readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'

const BYTECODE_TARGET = 5_250_000

/** @type {(bytes: number) => string} */
const inBytes = (bytes) => `${bytes.toLocaleString('en-US')} bytes`

/**
 * Prints the size of the code and fonts in an Android export.
 * @type {(folder: string) => void}
 */
export function reportSize(folder) {
  /** @type {{ bundle: string, assets: { path: string, ext: string }[] }} */
  const { bundle, assets } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8')).fileMetadata.android
  /** @type {(path: string) => number} */
  const sizeOf = (path) => statSync(join(folder, path)).size
  const fonts = assets.filter(({ ext }) => ext === 'ttf' || ext === 'otf')
  const fontBytes = fonts.reduce((sum, { path }) => sum + sizeOf(path), 0)

  console.log(
    bundle.endsWith('.hbc')
      ? `Android bytecode: ${inBytes(sizeOf(bundle))} (target: at most ${inBytes(BYTECODE_TARGET)})`
      : `Android JavaScript, not compiled to bytecode: ${inBytes(sizeOf(bundle))}`,
  )
  console.log(`Fonts: ${inBytes(fontBytes)} in ${fonts.length} files`)
}
