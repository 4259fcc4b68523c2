// Refused by the FAT rules of Android's shared storage, or by the parser of file addresses.
const UNSAFE = /[\u0000-\u001f\u007f"*/:<>?\\|[\]^{}`]+/g

// File systems allow 255 bytes, and a Devanagari letter takes three. The rest is for the extension and a copy's number.
const MAX_STEM_BYTES = 230

function splitName(name: string): { stem: string; extension: string } {
  const extension = /\.\w{1,8}$/.exec(name)?.[0] ?? ''
  return { stem: name.slice(0, name.length - extension.length), extension }
}

/** Names hold what people typed, which must not become a path, a hidden file or a name too long to store. */
export function safeFileName(name: string): string {
  const { stem, extension } = splitName(name)
  const letters = [...stem.replace(UNSAFE, '-').replace(/^[.\s]+/, '')].slice(0, MAX_STEM_BYTES)
  const encoder = new TextEncoder()
  while (encoder.encode(letters.join('')).length > MAX_STEM_BYTES) letters.pop()
  return `${letters.join('') || '-'}${extension}`
}

export function withExtension(name: string, extension: string): string {
  return `${splitName(name).stem}${extension}`
}

/** `name`, or the first of "name (1)", "name (2)" and so on that is not taken. */
export function freeFileName(name: string, isTaken: (name: string) => boolean): string {
  const { stem, extension } = splitName(name)
  let candidate = name
  for (let copy = 1; isTaken(candidate); copy++) candidate = `${stem} (${copy})${extension}`
  return candidate
}
